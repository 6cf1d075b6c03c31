import { countOf, type Recipe } from '@fernhour/domain';
import { scaleIngredients } from '@fernhour/domain/kitchen';
import { Banner } from '@components/Banner';
import { Button } from '@components/ui/button';
import { haptics } from '@helper/haptics';
import { toast } from '@helper/toast';
import { requireMember } from '@navigation/gates';
import { go } from '@navigation/navigate';
import { useLibrary } from '@store/library';
import { addToList } from '../shopping/edits';

export function AddToListButton({ recipe, factor }: { recipe: Recipe; factor: number }) {
  const listed = useLibrary(({ shoppingList }) =>
    shoppingList.some(({ recipeId, checked }) => recipeId === recipe.id && !checked),
  );

  function add() {
    if (!requireMember(recipe)) return;
    if (!addToList(scaleIngredients(recipe.ingredients, factor), recipe.id)) return;
    haptics.success();
    if (listed) toast(`Added ${countOf(recipe.ingredients.length, 'ingredient')} again`);
  }

  return (
    <>
      {listed && (
        <Banner
          tone="accent"
          icon="checkmark-circle"
          message="On your shopping list"
          action={{ label: 'View list', onPress: () => go('ShoppingList') }}
        />
      )}
      <Button
        variant={listed ? 'link' : 'tinted'}
        icon={listed ? 'add' : 'basket-outline'}
        label={listed ? 'Add again' : 'Add to shopping list'}
        onPress={add}
      />
    </>
  );
}
