import type { Snapshot } from '@fernhour/domain';
import { parseStored } from '../helper/json';
import type { Storage } from './storage';

const VERSION = 1;

interface Cached {
  snapshot: Snapshot;
  /** False while the snapshot holds only this device's accepted writes. */
  loaded: boolean;
  /** Outbox entries that the snapshot already accounts for, in case a kill left them in storage. */
  settled: string[];
}

/** The last known server state of one account. Losing it costs a download and nothing else. */
export function createSnapshotCache(userId: string, storage: Storage) {
  const key = `library:${userId}`;
  let lastSeen: string | null = null;

  return {
    /** Null unless an earlier launch or another tab has stored something that we have not seen. */
    async readNews(): Promise<Cached | null> {
      const text = await storage.getItem(key).catch(() => null);
      if (text === lastSeen) return null;
      lastSeen = text;
      const cached = parseStored<Cached & { version: number }>(text);
      return cached?.version === VERSION ? cached : null;
    },

    async write(cached: Cached): Promise<void> {
      const text = JSON.stringify({ version: VERSION, ...cached });
      try {
        await storage.setItem(key, text);
        lastSeen = text;
      } catch {
        // The server has it all, and the app carries on from memory.
      }
    },

    clear: () => storage.multiRemove([key]),
  };
}
