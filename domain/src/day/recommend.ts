import { isPlayable } from '../access';
import type { LocalDate } from '../calendar';
import { bestFirst } from '../lists';
import type { ContentSummary, RecipeSummary } from '../schemas/catalogue';
import { GOALS, type Goal, type MealType } from '../vocabulary';
import { luckOn, type DayPart } from './variety';

const SHELF_SIZE = 8;

const MEAL_AT: Record<DayPart, MealType> = {
  morning: 'breakfast',
  afternoon: 'lunch',
  evening: 'dinner',
};

type Listed = ContentSummary | RecipeSummary;

export interface Taste {
  /** None means all of them. */
  goals: readonly Goal[];
  preferredMinutes: number;
  subscribed: boolean;
  today: LocalDate;
  dayPart: DayPart;
}

function fit(item: Listed, { dayPart, preferredMinutes }: Taste): number {
  if ('mealType' in item) return item.mealType === MEAL_AT[dayPart] ? 1 : 0.3;
  const meantFor = item.tags.filter((tag) => tag === 'morning' || tag === 'evening');
  const timing = meantFor.some((tag) => tag === dayPart) ? 0.3 : meantFor.length * -0.6;
  const minutesOff =
    item.type === 'workout' ? Math.abs(item.durationSec / 60 - preferredMinutes) : 10;
  return timing - minutesOff / 10;
}

/** Playable and locked items take turns, a playable one first: something to do now, and a look at the rest. */
function byTurns(ranked: Listed[], { subscribed }: Taste): Listed[] {
  const playable = ranked.filter((item) => isPlayable(item, subscribed));
  const locked = ranked.filter((item) => !isPlayable(item, subscribed));
  return Array.from({ length: SHELF_SIZE }, (_, turn) => [playable[turn], locked[turn]])
    .flat()
    .filter((item) => item !== undefined);
}

/** A shelf for each goal. In the evening, sleep comes first. */
export function recommend(
  library: { content: readonly ContentSummary[]; recipes: readonly RecipeSummary[] },
  taste: Taste,
): { goal: Goal; items: Listed[] }[] {
  const luck = luckOn(taste.today);
  const goals = GOALS.filter((goal) => taste.goals.length === 0 || taste.goals.includes(goal));
  const sleepRank = taste.dayPart === 'evening' ? 1 : -1;
  const shown = new Set<Listed>();

  return bestFirst(goals, (goal) => (goal === 'sleep' ? sleepRank : 0)).flatMap((goal) => {
    const tagged = library.content.filter((item) => item.tags.includes(goal) && !shown.has(item));
    const ranked = bestFirst<Listed>(
      goal === 'nutrition' ? [...library.recipes, ...tagged] : tagged,
      (item) => fit(item, taste) + luck(item.id),
    );
    const items = byTurns(ranked, taste).slice(0, SHELF_SIZE);
    for (const item of items) shown.add(item);
    return items.length > 0 ? [{ goal, items }] : [];
  });
}
