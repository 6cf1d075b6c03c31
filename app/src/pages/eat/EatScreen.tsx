import { RECIPE_FACETS } from '@fernhour/domain';
import { FilterBar } from '@components/catalogue/FilterBar';
import { FilteredCards } from '@components/catalogue/FilteredCards';
import { NothingListed } from '@components/catalogue/NothingListed';
import { useFilters } from '@components/catalogue/useFilters';
import { Screen } from '@components/Screen';
import { Button, IconButton } from '@components/ui/button';
import { useWide } from '@hooks/useWide';
import { go } from '@navigation/navigate';
import type { ScreenProps } from '@navigation/routes';
import { useCatalogue } from '@store/catalogue';
import { MealShelves } from './MealShelves';

const SHOPPING = {
  icon: 'basket-outline',
  label: 'Shopping list',
  onPress: () => go('ShoppingList'),
} as const;

export function EatScreen({ route, navigation }: ScreenProps<'Eat'>) {
  const recipes = useCatalogue((state) => state.recipes);
  const filters = useFilters(
    { items: recipes, facets: RECIPE_FACETS },
    route.params,
    navigation.setParams,
  );
  const wide = useWide();

  return (
    <Screen
      title="Eat"
      leading="menu"
      actions={
        wide ? <Button size="sm" variant="tinted" {...SHOPPING} /> : <IconButton {...SHOPPING} />
      }>
      {recipes.length === 0 ? (
        <NothingListed what="recipes" icon="restaurant-outline" />
      ) : (
        <>
          <FilterBar {...filters} />
          {filters.chosen.length > 0 ? (
            <FilteredCards filters={filters} noun="recipe" />
          ) : (
            <MealShelves recipes={recipes} onMeal={(meal) => navigation.setParams({ meal })} />
          )}
        </>
      )}
    </Screen>
  );
}
