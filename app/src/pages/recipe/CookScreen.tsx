import type { RecipeSummary } from '@fernhour/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { NotListed } from '@components/catalogue/NotListed';
import { Screen, ScrollBody } from '@components/Screen';
import { Button } from '@components/ui/button';
import { Sheet } from '@components/ui/sheet';
import { useRecipe } from '@hooks/useRecipe';
import { useScreenAwake } from '@hooks/useScreenAwake';
import { openPaywall } from '@navigation/gates';
import type { ScreenProps } from '@navigation/routes';
import { useCatalogue } from '@store/catalogue';
import { CookSteps } from './CookSteps';
import { Ingredients } from './Ingredients';
import { RecipeWithheld } from './RecipeWithheld';
import { servingsOf } from './servings';

function Cooking({ listed, ...screen }: ScreenProps<'Cook'> & { listed: RecipeSummary }) {
  const { recipe, retry } = useRecipe(listed);
  const [checking, setChecking] = useState(false);
  const focused = useIsFocused();
  useScreenAwake(focused);

  return (
    <Screen title={listed.title} measure="reading">
      {typeof recipe === 'object' ? (
        <>
          <CookSteps source={recipe.stepsMd} keysOn={focused && !checking}>
            <Button
              size="sm"
              variant="secondary"
              icon="list"
              label="Ingredients"
              onPress={() => setChecking(true)}
            />
          </CookSteps>
          <Sheet open={checking} title="Ingredients" onClose={() => setChecking(false)}>
            <Ingredients recipe={recipe} servings={servingsOf(listed, screen)} />
          </Sheet>
        </>
      ) : (
        <ScrollBody measure="reading">
          <RecipeWithheld why={recipe} onRetry={retry}>
            <Button label="Unlock" onPress={() => openPaywall(listed)} />
          </RecipeWithheld>
        </ScrollBody>
      )}
    </Screen>
  );
}

export function CookScreen(screen: ScreenProps<'Cook'>) {
  const listed = useCatalogue(({ recipeById }) => recipeById.get(screen.route.params.id));
  if (!listed) return <NotListed title="Recipe" />;
  return <Cooking key={listed.id} listed={listed} {...screen} />;
}
