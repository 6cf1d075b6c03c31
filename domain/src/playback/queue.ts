import { isPlayable } from '../access';
import type { ContentSummary } from '../schemas/catalogue';
import type { MediaKind } from '../vocabulary';

export const SKIP_SEC = 15;

export type PlayerKind = MediaKind | 'breath';

export const playerKindOf = (item: ContentSummary): PlayerKind =>
  item.type === 'breathwork' ? 'breath' : item.mediaKind;

/** A sound plays once on the way through a queue, and loops when it is last. */
export const loopsAt = (queue: readonly ContentSummary[], index: number): boolean =>
  index === queue.length - 1 && queue[index]?.type === 'sound';

/** The items that can be played, and the place among them of the first from `startIndex` on. */
export function playableQueue(
  items: readonly ContentSummary[],
  startIndex: number,
  subscribed: boolean,
): { queue: ContentSummary[]; index: number } {
  const playable = (item: ContentSummary) => isPlayable(item, subscribed);
  const queue = items.filter(playable);
  const before = items.slice(0, startIndex).filter(playable).length;
  return { queue, index: before < queue.length ? before : 0 };
}
