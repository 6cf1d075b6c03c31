import { MEAL_LABELS } from '@fernhour/domain';
import type { RecipeRow } from '@fernhour/domain/editor';
import { ListPage } from '../lists/ListPage';
import { SHARED_FILTERS, UPDATED_COLUMN, type ListLayout } from '../lists/view';
import { optionsOf } from '../ui/Select';

const LAYOUT: ListLayout<RecipeRow> = {
  iconOf: () => 'restaurant',
  summaryOf: (recipe) => MEAL_LABELS[recipe.mealType],
  filters: [
    {
      key: 'meal',
      label: 'Meal',
      anyLabel: 'Any meal',
      options: optionsOf(MEAL_LABELS),
      read: (recipe) => recipe.mealType,
    },
    ...SHARED_FILTERS,
  ],
  columns: [
    {
      key: 'prep',
      label: 'Prep time',
      className: 'w-28 @max-lg:hidden',
      sortBy: (recipe) => recipe.prepMin,
      cell: (recipe) => `${recipe.prepMin} min`,
    },
    {
      key: 'servings',
      label: 'Servings',
      className: 'w-28 @max-xl:hidden',
      sortBy: (recipe) => recipe.servings,
      cell: (recipe) => recipe.servings,
    },
    UPDATED_COLUMN,
  ],
};

export function RecipesPage() {
  return (
    <ListPage
      kind="recipe"
      title="Recipes"
      about="Breakfasts, lunches, dinners and snacks."
      icon="restaurant"
      layout={LAYOUT}
    />
  );
}
