import { TYPE_LABELS, type ContentSummary } from '@fernhour/domain';
import { useCatalogue } from '@store/catalogue';
import { usePlayer } from '../state';

/** What a lock screen or a browser's media panel says about an item. */
export function nowPlaying(item: ContentSummary) {
  const trainer = useCatalogue.getState().trainerById.get(item.trainerId ?? '');
  return {
    title: item.title,
    artist: trainer?.name ?? TYPE_LABELS[item.type],
    album: usePlayer.getState().label ?? 'Fernhour',
    artwork: item.coverUrl ?? undefined,
  };
}
