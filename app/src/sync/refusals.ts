import { freePlaylistName, type Playlist } from '@fernhour/domain';
import { isRefusal } from '../api/errors';
import type { LibraryApi } from '../api/library';
import type { Operation } from './operations';
import type { Entry } from './outbox';

interface Surroundings {
  api: LibraryApi;
  notify: (message: string) => void;
  /** The playlists on screen, some of which the server has not heard of yet. */
  playlists: readonly Playlist[];
}

/** Sends an entry and deals with a refusal. Gives the operation that the server took, if any. */
export async function sendOrDrop(entry: Entry, around: Surroundings): Promise<Operation | null> {
  const { op, id } = entry;
  const { api, notify } = around;
  try {
    await api.send(op, id);
    return op;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (op.kind !== 'playlist.save' || error.code !== 'name_taken') {
      notify(`A change wasn't saved. ${error.message}`);
      return null;
    }
    const { playlists } = await api.getSnapshot();
    const others = [...playlists, ...around.playlists].filter((playlist) => playlist.id !== op.id);
    const name = freePlaylistName(op.name, [op.name, ...others.map((playlist) => playlist.name)]);
    notify(`You already have a playlist called “${op.name}”, so this one is now “${name}”.`);
    return sendOrDrop({ ...entry, op: { ...op, name } }, around);
  }
}
