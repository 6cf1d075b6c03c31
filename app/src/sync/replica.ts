import type { Entitlement, Snapshot, User } from '@fernhour/domain';
import type { LibraryApi } from '../api/library';
import { retryDelay } from './backOff';
import { createLedger } from './ledger';
import type { Operation } from './operations';
import type { Entry } from './outbox';
import { sendOrDrop } from './refusals';
import type { Storage } from './storage';

/** The cache is rewritten once for each batch. After a kill, the server ignores the repeats. */
const BATCH = 50;

export interface ReplicaState {
  status: 'loading' | 'ready' | 'failed';
  snapshot: Snapshot;
  unsent: number;
  /** The last attempt to reach the server failed. */
  stalled: boolean;
}

export interface ReplicaOptions {
  user: User;
  api: LibraryApi;
  storage: Storage;
  /** Runs one task at a time among all that share `storage`. */
  lock: (task: () => Promise<void>) => Promise<void>;
  newId: () => string;
  onChange: (state: ReplicaState) => void;
  notify: (message: string) => void;
}

/** Keeps one account's ledger in step with the server. */
export function createReplica({
  user,
  api,
  storage,
  lock,
  newId,
  onChange,
  notify,
}: ReplicaOptions) {
  let open = true;
  let stale = false;
  let refreshWanted = false;
  let failures = 0;
  let atRisk = false;
  let warned = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let queued: Promise<void> | null = null;
  const ledger = createLedger(user, {
    storage,
    newId,
    onUnstored() {
      atRisk = true;
      publish();
    },
  });

  function publish() {
    if (!open) return;
    const unsent = ledger.pending().length;
    const stalled = failures > 0;
    if (unsent === 0) atRisk = warned = false;
    if (atRisk && stalled && !warned) {
      warned = true;
      notify('This device is out of space. Keep Fernhour open until your changes have been sent.');
    }
    const unloaded = stalled ? 'failed' : 'loading';
    onChange({
      status: ledger.loaded() ? 'ready' : unloaded,
      snapshot: ledger.shown(),
      unsent,
      stalled,
    });
  }

  /** After sign-out nobody can be told of a refusal, so its entry waits for the next sign-in. */
  function tell(message: string) {
    if (!open) throw new Error('The account has signed out');
    notify(message);
  }

  async function sendBatch() {
    const done: Entry[] = [];
    const accepted: Operation[] = [];
    try {
      for (const entry of ledger.pending().slice(0, BATCH)) {
        const op = await sendOrDrop(entry, {
          api,
          notify: tell,
          playlists: ledger.shown().playlists,
        });
        done.push(entry);
        if (op) accepted.push(op);
        // A refusal, or a repeat that the server ignored, leaves our picture of it in doubt.
        if (op !== entry.op || failures > 0) stale = true;
        // The server forgets refusals, so one must not be repeated after later writes have gone.
        if (!op) break;
      }
    } finally {
      if (done.length > 0) await ledger.settle(done, accepted);
    }
  }

  async function push() {
    await ledger.reload();
    while (ledger.pending().length > 0) {
      await sendBatch();
      publish();
    }
  }

  async function pull() {
    while (open && stale) {
      const { entitlement } = ledger.shown().user;
      const snapshot = await api.getSnapshot();
      // A purchase confirmed meanwhile may be newer than this reply.
      stale = ledger.shown().user.entitlement !== entitlement;
      if (!stale) await ledger.replace(snapshot);
    }
  }

  async function exchange() {
    clearTimeout(retry);
    try {
      await push().finally(pull);
      failures = 0;
    } catch {
      if (open) retry = setTimeout(flush, retryDelay(++failures));
    }
    publish();
  }

  function flush(): Promise<void> {
    return (queued ??= lock(async () => {
      queued = null;
      stale ||= refreshWanted;
      refreshWanted = false;
      if (open) await exchange();
    }));
  }

  function publishAndSend() {
    publish();
    if (failures === 0 && ledger.pending().length > 0) void flush();
  }

  return {
    /** Reads the device's storage: at launch, and when another tab has changed it. */
    load: (): Promise<void> => ledger.reload().then(publishAndSend, publish),

    write(ops: readonly Operation[]): void {
      ops.forEach(ledger.write);
      publishAndSend();
    },

    /** Sends what is pending and fetches the server's state, without waiting out a back-off. */
    refresh(): Promise<void> {
      refreshWanted = true;
      return flush();
    },

    setEntitlement(entitlement: Entitlement): void {
      void ledger.amendUser({ entitlement });
      publish();
    },

    getSessions: api.getSessions,

    close(): Promise<void> {
      open = false;
      clearTimeout(retry);
      return ledger.forget();
    },

    /** After `close`: one last try. What stays unsent waits for this account's next sign-in. */
    sendRest: (): Promise<void> => lock(push).catch(() => undefined),

    /** After `close`, for an account that has been deleted. */
    erase: ledger.eraseOutbox,
  };
}

export type Replica = ReturnType<typeof createReplica>;
