import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getRecipe } from '@api/content';
import { ApiError } from '@api/errors';
import { useCatalogue } from '@store/catalogue';
import { cachedRecipe, cacheRecipe } from '@sync/recipeCache';
import { aRecipe } from '../../../../domain/test/builders';
import { CookScreen } from './CookScreen';

jest.mock('@api/content');
jest.mock('@api/catalogue');
jest.mock('expo-keep-awake');

const recipe = { ...aRecipe({ free: true }), ingredients: [], stepsMd: '1. Chop.\n2. Fry.' };
const navigation = { isFocused: () => true, addListener: () => () => {} };

async function cookCachedRecipe(serverError) {
  useCatalogue.setState({ status: 'ready', recipeById: new Map([[recipe.id, recipe]]) });
  await cacheRecipe(recipe);
  getRecipe.mockRejectedValue(new ApiError(serverError));
  render(
    <NavigationContext value={navigation}>
      <CookScreen route={{ params: { id: recipe.id } }} navigation={navigation} />
    </NavigationContext>,
  );
}

test('a phone with no signal cooks from its own copy, and stays awake until it leaves', async () => {
  await cookCachedRecipe({ code: 'unreachable' });
  fireEvent.press(await screen.findByLabelText('Next step', {}, { timeout: 30_000 }));
  expect(screen.getByText('Fry.')).toBeOnTheScreen();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  screen.unmount();
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('a copy that the server says is now locked is taken away', async () => {
  await cookCachedRecipe({ code: 'locked', status: 403 });
  await screen.findByText('This recipe is for subscribers', {}, { timeout: 30_000 });
  await waitFor(async () => expect(await cachedRecipe(recipe.id)).toBeUndefined());
});
