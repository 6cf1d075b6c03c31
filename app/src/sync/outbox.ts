import { parseStored } from '../helper/json';
import { isKnownKind, type Operation } from './operations';
import { keysUnder, type Storage } from './storage';

export interface Entry {
  id: string;
  /** Milliseconds since 1970, raised where needed to follow the entry before it. */
  order: number;
  op: Operation;
}

export interface OutboxOptions {
  storage: Storage;
  newId: () => string;
  /** An entry could not be stored, so it lasts only as long as the app runs. */
  onUnstored: () => void;
}

const supersedes = (next: Operation, earlier: Operation) =>
  next.kind === 'session.save' &&
  earlier.kind === 'session.save' &&
  next.session.clientId === earlier.session.clientId &&
  next.session.secondsPlayed >= earlier.session.secondsPlayed;

/** One account's unsent writes. Each has a key of its own, so no tab ever overwrites another's. */
export function createOutbox(userId: string, { storage, newId, onUnstored }: OutboxOptions) {
  const prefix = `outbox:${userId}:`;
  const keyOf = ({ id }: Entry) => prefix + id;
  let entries: Entry[] = [];
  /** Keys known to have reached storage. One that is no longer there was sent by another tab. */
  const stored = new Set<string>();

  function remove(done: readonly Entry[]): Promise<void> {
    const keys = done.map(keyOf);
    entries = entries.filter((entry) => !done.includes(entry));
    return storage.multiRemove(keys);
  }

  return {
    entries: (): readonly Entry[] => entries,
    remove,

    /** Storage is called before anything is awaited, so this also works while a page is closing. */
    add(op: Operation): void {
      const entry = {
        id: newId(),
        order: Math.max(Date.now(), (entries.at(-1)?.order ?? 0) + 1),
        op,
      };
      const superseded = entries.filter((earlier) => supersedes(op, earlier.op));
      entries = [...entries.filter((earlier) => !superseded.includes(earlier)), entry];
      storage
        .setItem(keyOf(entry), JSON.stringify(entry))
        .then(async () => {
          stored.add(keyOf(entry));
          if (superseded.length > 0) await remove(superseded);
        })
        .catch(onUnstored);
    },

    /** Takes in what earlier launches and other tabs have added or sent. */
    async reload(): Promise<void> {
      const vanished = new Set(entries.map(keyOf).filter((key) => stored.has(key)));
      const keys = await keysUnder(storage, prefix);
      for (const key of keys) vanished.delete(key);
      const unseen = keys.filter((key) => !stored.has(key));
      const found = unseen.length > 0 ? await storage.multiGet(unseen) : [];

      const merged = new Map(entries.map((entry) => [keyOf(entry), entry]));
      for (const key of vanished) merged.delete(key);
      for (const [key, text] of found) {
        const entry = parseStored<Entry>(text);
        // An entry that this release cannot read is left for the newer one that wrote it.
        if (!entry?.op || !isKnownKind(entry.op.kind) || stored.has(key) || merged.has(key))
          continue;
        stored.add(key);
        merged.set(key, entry);
      }
      entries = [...merged.values()].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
    },

    async erase(): Promise<void> {
      entries = [];
      await storage.multiRemove(await keysUnder(storage, prefix));
    },
  };
}
