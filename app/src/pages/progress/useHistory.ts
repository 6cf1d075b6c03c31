import { newestFirst, type Session, type SessionPage } from '@fernhour/domain';
import { useMemo, useState } from 'react';
import { currentReplica, useLibrary } from '@store/library';

/** Newest first and once each. Of two copies, the one later in `sessions` wins. */
const distinct = (sessions: Session[]) =>
  newestFirst(new Map(sessions.map((session) => [session.clientId, session])).values());

/** The sessions on the device, then older pages from the server for as long as the screen is open. */
export function useHistory() {
  const recent = useLibrary((library) => library.sessions);
  const firstCursor = useLibrary((library) => library.olderSessions);
  const [loaded, setLoaded] = useState<SessionPage | null>(null);
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');
  const sessions = useMemo(() => distinct([...(loaded?.items ?? []), ...recent]), [loaded, recent]);
  const cursor = loaded ? loaded.nextCursor : firstCursor;

  async function loadMore() {
    const replica = currentReplica();
    if (!cursor || !replica || status === 'loading') return;
    setStatus('loading');
    try {
      const { items, nextCursor } = await replica.getSessions(cursor);
      // The recent ones are kept too, since a new session pushes the oldest of them off the device.
      setLoaded({ items: [...items, ...sessions], nextCursor });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { sessions, status, loadMore };
}
