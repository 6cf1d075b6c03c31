import { countOf, type User } from '@fernhour/domain';
import { useState, useTransition } from 'react';
import { Banner } from '@components/Banner';
import { Row, RowGroup } from '@components/Rows';
import { Dialog } from '@components/ui/dialog';
import { Spinner } from '@components/ui/spinner';
import { messageOf } from '@helper/errors';
import { toast } from '@helper/toast';
import { deleteAccount, signOut } from '@store/account';
import { downloadMyData } from '@store/dataExport';
import { refreshLibrary, useLibrary } from '@store/library';

function DownloadRow() {
  const [busy, start] = useTransition();
  const download = () =>
    // Unsent changes go first, so that the file holds them.
    start(() =>
      refreshLibrary()
        .then(downloadMyData)
        .catch((error: unknown) => toast(messageOf(error), { tone: 'problem' })),
    );
  return (
    <Row
      title="Download my data"
      subtitle="Everything that we hold on you, as one file"
      icon="download-outline"
      trailing={busy ? <Spinner /> : null}
      onPress={() => busy || download()}
    />
  );
}

function SignOutRow() {
  const unsent = useLibrary((state) => state.unsent);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        title="Sign out"
        icon="log-out-outline"
        trailing={null}
        onPress={() => (unsent > 0 ? setAsking(true) : void signOut())}
      />
      <Dialog
        open={asking}
        icon="cloud-offline-outline"
        title={
          unsent > 0 ? `${countOf(unsent, 'change')} not sent yet` : 'Everything has been sent'
        }
        message="Unsent changes stay on this device and go out when you next sign in here. Until then, your other devices won't have them."
        confirmLabel="Sign out"
        onConfirm={() => void signOut()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function DeleteRow() {
  const [asking, setAsking] = useState<{ problem?: string } | null>(null);
  const [busy, start] = useTransition();
  const confirm = () =>
    start(() =>
      deleteAccount().then(
        () => toast('Your account has been deleted.'),
        (error: unknown) => setAsking({ problem: messageOf(error) }),
      ),
    );
  return (
    <>
      <Row
        destructive
        title="Delete account"
        icon="trash-outline"
        trailing={null}
        onPress={() => setAsking({})}
      />
      <Dialog
        destructive
        open={asking !== null}
        icon="trash-outline"
        title="Delete your account?"
        message="Your profile, playlists, favourites, reminders, shopping list and sessions are erased within 30 days. This cannot be undone."
        confirmLabel="Delete"
        busy={busy}
        onConfirm={confirm}
        onClose={() => setAsking(null)}>
        <Banner
          icon="card-outline"
          message="A subscription must be cancelled separately, in the App Store or Google Play."
        />
        {asking?.problem && <Banner tone="danger" message={asking.problem} />}
      </Dialog>
    </>
  );
}

export function AccountRows({ user }: { user: User }) {
  return (
    <RowGroup>
      <Row
        title={user.email}
        subtitle={`Time zone: ${user.timezone.replaceAll('_', ' ')}`}
        icon="person-outline"
      />
      <DownloadRow />
      <SignOutRow />
      <DeleteRow />
    </RowGroup>
  );
}
