import type { Session, SignedIn, Snapshot, User } from '@fernhour/domain';
import { create } from 'zustand';
import { client } from '@api/client';
import { libraryApi } from '@api/library';
import { newId } from '@helper/ids';
import { withLock } from '@helper/lock';
import { toast } from '@helper/toast';
import { deviceStorage } from '@sync/deviceStorage';
import { createReplica, type Replica, type ReplicaState } from '@sync/replica';

interface LibraryState extends Omit<Snapshot, 'user' | 'sessions'>, Omit<ReplicaState, 'snapshot'> {
  /** The start of the history, newest first, with unsent sessions included once. */
  sessions: Session[];
  /** Where the server's history goes on, if it does. */
  olderSessions: string | null;
}

/** The member's own things: the server's last state with every unsent write applied. */
export const useLibrary = create<LibraryState>(() => ({
  status: 'loading',
  playlists: [],
  favorites: [],
  reminders: [],
  shoppingList: [],
  sessions: [],
  olderSessions: null,
  completedRuns: [],
  unsent: 0,
  stalled: false,
}));

let replica: Replica | null = null;

export const currentReplica = (): Replica | null => replica;

export function openLibrary(
  { token, user }: SignedIn,
  onUser: (user: User) => void,
): Promise<void> {
  replica = createReplica({
    user,
    api: libraryApi(client, token),
    storage: deviceStorage,
    lock: (task) => withLock(`outbox:${user.id}`, task),
    newId,
    notify: (message) => toast(message, { tone: 'problem' }),
    onChange({ snapshot: { user: shownUser, sessions, ...lists }, ...state }) {
      useLibrary.setState({
        ...state,
        ...lists,
        sessions: sessions.items,
        olderSessions: sessions.nextCursor,
      });
      onUser(shownUser);
    },
  });
  return replica.load();
}

export async function closeLibrary(): Promise<void> {
  const closing = replica?.close();
  replica = null;
  useLibrary.setState(useLibrary.getInitialState());
  await closing;
}

/** Sends what is waiting and fetches the server's state. Never rejects. */
export async function refreshLibrary(): Promise<void> {
  if (useLibrary.getState().status === 'failed') useLibrary.setState({ status: 'loading' });
  await replica?.refresh();
}
