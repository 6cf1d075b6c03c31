import { REFUSALS, type Playlist } from '@fernhour/domain';
import { useState } from 'react';
import { haptics } from '@helper/haptics';
import { placePlaylistItem, removePlaylistItem } from '@store/writes';

/** Ticks items in and out of playlists. A sheet shows `problem` itself, since it covers the toasts. */
export function useMembership() {
  const [problem, setProblem] = useState<string | null>(null);

  function choiceOf({ id, items }: Playlist, contentId: string) {
    const checked = items.some((item) => item.contentId === contentId);
    function onPress() {
      haptics.light();
      if (checked) removePlaylistItem(id, contentId);
      const refusal = checked ? null : placePlaylistItem(id, contentId);
      setProblem(refusal && REFUSALS[refusal]);
    }
    return { checked, onPress };
  }

  return { problem, choiceOf };
}
