import { isPlayable } from '../access';
import { bestFirst } from '../lists';
import type { ContentSummary } from '../schemas/catalogue';
import type { ContentType } from '../vocabulary';

const RELATED_SHOWN = 6;

function closestTo(
  item: ContentSummary,
  type: ContentType,
  content: readonly ContentSummary[],
  subscribed: boolean,
) {
  // Each counts for more than all those after it.
  const merits = (other: ContentSummary) => [
    isPlayable(other, subscribed),
    other.equipment.every((piece) => item.equipment.includes(piece)),
    other.style === item.style,
    other.tags[0] === item.tags[0],
    other.trainerId === item.trainerId,
  ];
  return bestFirst(
    content.filter((other) => other.type === type && other.id !== item.id),
    (other) => merits(other).reduce((score, met) => score * 2 + Number(met), 0),
  );
}

/** The warm-up and cool-down that suit a workout best. Anything else has neither. */
export function companionsOf(
  item: ContentSummary,
  content: readonly ContentSummary[],
  subscribed: boolean,
): { warmup?: ContentSummary; cooldown?: ContentSummary } {
  if (item.type !== 'workout') return {};
  return {
    warmup: closestTo(item, 'warmup', content, subscribed)[0],
    cooldown: closestTo(item, 'cooldown', content, subscribed)[0],
  };
}

/** A few other items of the same type, led by those that the member can play. */
export const relatedTo = (
  item: ContentSummary,
  content: readonly ContentSummary[],
  subscribed: boolean,
): ContentSummary[] => closestTo(item, item.type, content, subscribed).slice(0, RELATED_SHOWN);
