import AsyncStorage from '@react-native-async-storage/async-storage';
import { aRecipe } from '../../../domain/test/builders';
import { cachedRecipe, cacheRecipe, evictRecipe } from './recipeCache';

const longRecipe = () => ({ ...aRecipe(), ingredients: [], stepsMd: 'Stir. '.repeat(3000) });

beforeEach(() => AsyncStorage.clear());

test('stays within its bound by dropping what was opened longest ago', async () => {
  const [favourite, oldest, ...others] = Array.from({ length: 30 }, longRecipe);
  await Promise.all(
    [oldest, ...others].flatMap((recipe) => [cacheRecipe(recipe), cacheRecipe(favourite)]),
  );

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join('').length).toBeLessThan(210_000);
  expect(await cachedRecipe(oldest.id)).toBeUndefined();
  expect(await cachedRecipe(favourite.id)).toEqual(favourite);
  expect(await cachedRecipe(others.at(-1).id)).toEqual(others.at(-1));
});

test('forgets one recipe and keeps the rest', async () => {
  const [gone, kept] = [longRecipe(), longRecipe()];
  await Promise.all([cacheRecipe(gone), cacheRecipe(kept), evictRecipe(gone.id)]);
  expect([await cachedRecipe(gone.id), await cachedRecipe(kept.id)]).toEqual([undefined, kept]);
});

test('full storage costs only the new copy', async () => {
  const [kept, unstored] = [longRecipe(), longRecipe()];
  await cacheRecipe(kept);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
  await cacheRecipe(unstored);
  expect([await cachedRecipe(unstored.id), await cachedRecipe(kept.id)]).toEqual([undefined, kept]);
});
