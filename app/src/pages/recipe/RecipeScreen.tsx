import { countOf, MEAL_LABELS, type RecipeSummary } from '@fernhour/domain';
import { View } from 'react-native';
import { DetailLayout } from '@components/catalogue/DetailLayout';
import { Facts } from '@components/catalogue/Facts';
import { NotListed } from '@components/catalogue/NotListed';
import { useListing } from '@components/catalogue/useListing';
import { FavoriteButton } from '@components/library/FavoriteButton';
import { Button } from '@components/ui/button';
import { useRecipe } from '@hooks/useRecipe';
import { openPaywall } from '@navigation/gates';
import { go } from '@navigation/navigate';
import type { ScreenProps } from '@navigation/routes';
import { useCatalogue } from '@store/catalogue';
import { RecipeBody } from './RecipeBody';
import { RecipeWithheld } from './RecipeWithheld';
import { servingsOf } from './servings';

function ListedRecipe({ listed, ...screen }: ScreenProps<'Recipe'> & { listed: RecipeSummary }) {
  const { recipe, retry } = useRecipe(listed);
  const { length } = useListing(listed);
  const servings = servingsOf(listed, screen);
  const locked = recipe === 'locked';

  const summary = (
    <>
      <Facts
        facts={[
          { icon: 'time-outline', text: length },
          { icon: 'people-outline', text: `Serves ${servings.count}` },
          typeof recipe === 'object' && {
            icon: 'basket-outline',
            text: countOf(recipe.ingredients.length, 'ingredient'),
          },
        ]}
      />
      <View className="flex-row items-center gap-3">
        <Button
          className="flex-1"
          icon={locked ? 'lock-closed' : 'restaurant'}
          label={locked ? 'Unlock' : 'Start cooking'}
          disabled={recipe === 'failed'}
          onPress={() => (locked ? openPaywall(listed) : go('Cook', screen.route.params))}
        />
        <FavoriteButton itemKind="recipe" itemId={listed.id} size={52} />
      </View>
    </>
  );

  return (
    <DetailLayout item={listed} kind={MEAL_LABELS[listed.mealType]} summary={summary}>
      {typeof recipe === 'object' ? (
        <RecipeBody recipe={recipe} servings={servings} />
      ) : (
        <RecipeWithheld why={recipe} onRetry={retry} />
      )}
    </DetailLayout>
  );
}

export function RecipeScreen(screen: ScreenProps<'Recipe'>) {
  const listed = useCatalogue(({ recipeById }) => recipeById.get(screen.route.params.id));
  if (!listed) return <NotListed title="Recipe" />;
  return <ListedRecipe key={listed.id} listed={listed} {...screen} />;
}
