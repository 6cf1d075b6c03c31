import { useRef } from 'react';
import { Dialog as AriaDialog, DialogTrigger, Modal, ModalOverlay } from 'react-aria-components';
import { Outlet, ScrollRestoration } from 'react-router';
import { useSession } from '../api/session';
import { SignInForm } from '../signIn/SignInForm';
import { SignInPage } from '../signIn/SignInPage';
import { Button, IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Toasts } from '../ui/toast';
import { Brand } from './Brand';
import { Sidebar } from './Sidebar';

function TopBar({ email }: { email: string }) {
  return (
    <header className="sticky top-0 z-20 flex items-center gap-1 border-b bg-card p-2 lg:hidden">
      <DialogTrigger>
        <IconButton label="Menu" icon="menu" />
        <ModalOverlay isDismissable className="fixed inset-0 z-30 bg-black/50">
          <Modal className="h-full w-68">
            <AriaDialog aria-label="Menu" className="h-full outline-none">
              {({ close }) => <Sidebar email={email} onLeave={close} />}
            </AriaDialog>
          </Modal>
        </ModalOverlay>
      </DialogTrigger>
      <Brand />
    </header>
  );
}

export function Frame() {
  const session = useSession();
  const main = useRef<HTMLElement>(null);
  if (!session) return <SignInPage />;
  return (
    <div className="flex min-h-dvh flex-col lg:pl-62">
      <Button
        variant="primary"
        className="fixed top-2 left-2 z-30 not-focus:-top-20"
        onPress={() => main.current?.focus()}>
        Skip to content
      </Button>
      <TopBar email={session.email} />
      <header className="fixed inset-y-0 left-0 w-62 border-r max-lg:hidden">
        <Sidebar email={session.email} />
      </header>
      <main ref={main} tabIndex={-1} className="flex grow flex-col outline-none">
        <Outlet />
      </main>
      {!session.token && (
        <Dialog title="Sign in again">
          <p className="text-muted">You were signed out. Anything that you typed is still here.</p>
          <SignInForm knownEmail={session.email} />
        </Dialog>
      )}
      <Toasts />
      <ScrollRestoration />
    </div>
  );
}
