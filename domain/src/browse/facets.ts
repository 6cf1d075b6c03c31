import { capitalise, MEAL_LABELS, STYLE_LABELS, TYPE_LABELS } from '../labels';
import type { ContentSummary, RecipeSummary } from '../schemas/catalogue';
import {
  CATEGORY_OF,
  MEAL_TYPES,
  WORKOUT_STYLES,
  type Category,
  type ContentType,
} from '../vocabulary';
import type { Facet, FilterChip } from './filter';

export type FilteredItem = Pick<
  ContentSummary,
  'type' | 'durationSec' | 'style' | 'equipment' | 'tags' | 'free'
>;
export type FilteredRecipe = Pick<RecipeSummary, 'mealType' | 'prepMin' | 'free'>;

/** These tags steer routines and recommendations; they are not areas of life. */
const NOT_TOPICS = new Set(['morning', 'evening', 'energy', 'calm', 'fitness', 'nutrition']);

const FREE: Facet<{ free: boolean }> = {
  key: 'free',
  chips: [{ value: 'yes', label: 'Free', matches: (item) => item.free }],
};

const EQUIPMENT: Facet<FilteredItem> = {
  key: 'equipment',
  chips: [
    { value: 'no', label: 'No equipment', matches: (item) => item.equipment.length === 0 },
    { value: 'yes', label: 'With equipment', matches: (item) => item.equipment.length > 0 },
  ],
};

const upTo = <Timed>(limits: number[], minutesOf: (item: Timed) => number): Facet<Timed> => ({
  key: 'minutes',
  chips: limits.map((limit) => ({
    value: String(limit),
    label: `Up to ${limit} min`,
    matches: (item) => minutesOf(item) <= limit,
  })),
});

const lengths = (...limits: number[]) =>
  upTo<FilteredItem>(limits, (item) => item.durationSec / 60);

const typeChip = (type: ContentType, label = TYPE_LABELS[type]): FilterChip<FilteredItem> => ({
  value: type,
  label,
  matches: (item) => item.type === type,
});

const STYLE_CHIPS = WORKOUT_STYLES.map((style): FilterChip<FilteredItem> => ({
  value: style,
  label: STYLE_LABELS[style],
  matches: (item) => item.style === style,
}));

/** A chip for each of the items' own tags, the most used first. */
function topics(items: readonly FilteredItem[]): Facet<FilteredItem> {
  const uses = new Map<string, number>();
  for (const tag of items.flatMap((item) => item.tags)) {
    if (!NOT_TOPICS.has(tag)) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  return {
    key: 'topic',
    chips: [...uses]
      .sort(([a, usesOfA], [b, usesOfB]) => usesOfB - usesOfA || a.localeCompare(b))
      .map(([tag]) => ({
        value: tag,
        label: capitalise(tag),
        matches: (item) => item.tags.includes(tag),
      })),
  };
}

const FACETS: Record<Category, (items: readonly FilteredItem[]) => Facet<FilteredItem>[]> = {
  meditate: (items) => [topics(items), lengths(5, 10, 15), FREE],
  breathe: () => [lengths(1, 3, 5), FREE],
  sleep: () => [
    {
      key: 'kind',
      chips: [typeChip('sleep_meditation', 'Meditations'), typeChip('sound', 'Sounds')],
    },
    lengths(5, 10, 15),
    FREE,
  ],
  move: () => [
    { key: 'kind', chips: [...STYLE_CHIPS, typeChip('warmup'), typeChip('cooldown')] },
    EQUIPMENT,
    lengths(15, 20, 30),
    FREE,
  ],
};

export const RECIPE_FACETS: Facet<FilteredRecipe>[] = [
  {
    key: 'meal',
    chips: MEAL_TYPES.map((meal) => ({
      value: meal,
      label: MEAL_LABELS[meal],
      matches: (recipe) => recipe.mealType === meal,
    })),
  },
  upTo<FilteredRecipe>([10, 20, 30], (recipe) => recipe.prepMin),
  FREE,
];

/** A category's items, and the chips that narrow them. */
export function categoryList<Listed extends FilteredItem>(
  category: Category,
  content: readonly Listed[],
): { items: Listed[]; facets: Facet<FilteredItem>[] } {
  const items = content.filter((item) => CATEGORY_OF[item.type] === category);
  return { items, facets: FACETS[category](items).filter(({ chips }) => chips.length > 0) };
}
