import type { RecipeSummary } from '@fernhour/domain';
import type { ScreenProps } from '@navigation/routes';

export const SERVINGS_RANGE = { least: 1, most: 100, step: 1 };

export interface Servings {
  count: number;
  /** What the recipe's quantities are multiplied by. */
  factor: number;
  change: (count: number) => void;
}

/** The servings that the screen's parameters ask for, or else the recipe's own. */
export function servingsOf(
  recipe: RecipeSummary,
  { route, navigation }: ScreenProps<'Recipe' | 'Cook'>,
): Servings {
  const asked = Number(route.params.servings);
  const valid =
    Number.isInteger(asked) && asked >= SERVINGS_RANGE.least && asked <= SERVINGS_RANGE.most;
  const count = valid ? asked : recipe.servings;
  return {
    count,
    factor: count / recipe.servings,
    change: (next) =>
      navigation.setParams({ servings: next === recipe.servings ? undefined : String(next) }),
  };
}
