import type { Storage } from '../src/sync/storage';

/** A device's storage, in a Map. `beforeWrite` may throw, as a full disk or a kill would. */
export const memoryStorage = (
  disk = new Map<string, string>(),
  beforeWrite?: () => void,
): Storage => ({
  getAllKeys: async () => [...disk.keys()],
  getItem: async (key) => disk.get(key) ?? null,
  multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
  async setItem(key, value) {
    beforeWrite?.();
    disk.set(key, value);
  },
  async multiRemove(keys) {
    for (const key of keys) {
      beforeWrite?.();
      disk.delete(key);
    }
  },
});
