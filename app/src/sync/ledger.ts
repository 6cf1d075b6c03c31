import type { Snapshot, User } from '@fernhour/domain';
import { keepUnchanged } from '../helper/json';
import { applyOperation, type Operation } from './operations';
import { createOutbox, type Entry, type OutboxOptions } from './outbox';
import { createSnapshotCache } from './snapshotCache';

/** What the device knows of one account: the server's last word, and the writes made since. */
export function createLedger(user: User, options: OutboxOptions) {
  const outbox = createOutbox(user.id, options);
  const cache = createSnapshotCache(user.id, options.storage);
  let confirmed: Snapshot = {
    user,
    playlists: [],
    favorites: [],
    reminders: [],
    shoppingList: [],
    sessions: { items: [], nextCursor: null },
    completedRuns: [],
  };
  let shown = confirmed;
  let loaded = false;
  let caching = true;

  function replay() {
    const next = outbox.entries().reduce((state, { op }) => applyOperation(state, op), confirmed);
    shown = keepUnchanged(shown, next);
  }

  /** The cache is written before the entries go, so that a kill in between hides nothing. */
  async function confirm(snapshot: Snapshot, done: readonly Entry[] = []) {
    confirmed = snapshot;
    if (done.length === 0) replay();
    if (caching) await cache.write({ snapshot, loaded, settled: done.map(({ id }) => id) });
    if (done.length === 0) return;
    await outbox.remove(done);
    replay();
  }

  return {
    shown: () => shown,
    /** False until the server's state has been fetched, in this launch or an earlier one. */
    loaded: () => loaded,
    pending: outbox.entries,
    eraseOutbox: outbox.erase,

    write(op: Operation): void {
      outbox.add(op);
      shown = keepUnchanged(shown, applyOperation(shown, op));
    },

    async reload(): Promise<void> {
      await outbox.reload();
      const news = await cache.readNews();
      if (news) {
        confirmed = news.snapshot;
        loaded = news.loaded;
        const leftOver = outbox.entries().filter(({ id }) => news.settled.includes(id));
        if (leftOver.length > 0) await outbox.remove(leftOver);
      }
      replay();
    },

    /** Takes `done` out of the outbox. Of those, the server has applied `accepted`. */
    settle: (done: readonly Entry[], accepted: readonly Operation[]) =>
      confirm(accepted.reduce<Snapshot>(applyOperation, confirmed), done),

    replace(snapshot: Snapshot): Promise<void> {
      loaded = true;
      return confirm(snapshot);
    },

    amendUser: (fields: Partial<User>) =>
      confirm({ ...confirmed, user: { ...confirmed.user, ...fields } }),

    /** Removes all but the outbox from the device. */
    forget(): Promise<void> {
      caching = false;
      return cache.clear();
    },
  };
}
