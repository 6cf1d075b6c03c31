import {
  formatLength,
  isPlayable,
  MEAL_LABELS,
  STYLE_LABELS,
  TYPE_LABELS,
  type ContentSummary,
  type RecipeSummary,
} from '@fernhour/domain';
import { useSubscribed } from '@hooks/useSubscribed';
import { useCatalogue } from '@store/catalogue';

export type Listed = ContentSummary | RecipeSummary;

function describe(item: Listed, trainer: string | undefined) {
  if ('mealType' in item) {
    const length = item.prepMin > 0 ? formatLength(item.prepMin * 60) : 'No prep';
    const byline = `${MEAL_LABELS[item.mealType]} · Serves ${item.servings}`;
    return { length, byline, card: { badge: length, caption: byline } };
  }
  const kind =
    item.type === 'workout' && item.style && item.style !== 'other'
      ? STYLE_LABELS[item.style]
      : TYPE_LABELS[item.type];
  const length = item.type === 'sound' ? 'Loops' : formatLength(item.durationSec);
  return {
    length,
    byline: trainer ? `${kind} · ${trainer}` : kind,
    // A card is too narrow for the whole byline.
    card: {
      badge: item.mediaKind === 'video' ? `${length} · ${kind}` : length,
      caption: trainer ?? kind,
    },
  };
}

/** What a card or row says about an item or recipe. */
export function useListing(item: Listed) {
  const trainer = useCatalogue(({ trainerById }) =>
    'trainerId' in item && item.trainerId ? trainerById.get(item.trainerId)?.name : undefined,
  );
  const locked = !isPlayable(item, useSubscribed());
  const { length, byline, card } = describe(item, trainer);
  return {
    length,
    byline,
    card,
    locked,
    spoken: `${item.title}, ${byline}, ${length}${locked ? ', locked' : ''}`,
  };
}
