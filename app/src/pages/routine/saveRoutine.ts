import { freePlaylistName, REFUSALS, type ContentSummary } from '@fernhour/domain';
import { haptics } from '@helper/haptics';
import { newId } from '@helper/ids';
import { toast } from '@helper/toast';
import { requireMember } from '@navigation/gates';
import { go } from '@navigation/navigate';
import { useLibrary } from '@store/library';
import { placePlaylistItem, savePlaylist } from '@store/writes';

export function saveRoutine(label: string, parts: readonly ContentSummary[]): void {
  if (!requireMember()) return;
  const id = newId();
  const taken = useLibrary.getState().playlists.map((playlist) => playlist.name);
  const name = freePlaylistName(label, taken);
  const refusal = savePlaylist(id, name);
  if (refusal) return toast(REFUSALS[refusal], { tone: 'problem' });

  for (const part of parts) placePlaylistItem(id, part.id);
  haptics.success();
  toast(`Saved as “${name}”`, { action: { label: 'Open', onPress: () => go('Playlist', { id }) } });
}
