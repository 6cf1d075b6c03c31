import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceStorage } from '@sync/deviceStorage';
import { anItem, aRecipe } from '../../../domain/test/builders';
import { answerWith } from '../../test/answers';
import { refreshCatalogue, useCatalogue } from './catalogue';

const catalogue = {
  content: Array.from({ length: 250 }, () => anItem()),
  recipes: [aRecipe()],
  trainers: [],
  affirmations: [],
};

const publish = (etag, edition) =>
  answerWith(({ headers }) =>
    headers['If-None-Match'] === etag
      ? { status: 304 }
      : { data: JSON.stringify(edition), headers: { etag } },
  );

async function relaunch() {
  useCatalogue.setState(useCatalogue.getInitialState());
  await refreshCatalogue();
  return useCatalogue.getState();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  publish('"1"', catalogue);
  await relaunch();
});

test('with no network the cached pieces make the whole catalogue', async () => {
  answerWith(() => null);
  expect(await relaunch()).toMatchObject({ status: 'ready', ...catalogue });
});

test('a cache that lacks a piece is not shown, and is downloaded again', async () => {
  await AsyncStorage.removeItem('catalogue:0001');
  answerWith(() => null);
  expect(await relaunch()).toMatchObject({ status: 'failed', content: [] });
  publish('"1"', catalogue);
  await refreshCatalogue();
  expect(useCatalogue.getState()).toMatchObject({ status: 'ready', ...catalogue });
});

test('what has not changed keeps its identity', async () => {
  const before = useCatalogue.getState();
  await refreshCatalogue();
  expect(useCatalogue.getState()).toBe(before);

  publish('"2"', { ...catalogue, recipes: [] });
  await refreshCatalogue();
  expect(useCatalogue.getState().recipeById.size).toBe(0);
  expect(useCatalogue.getState().contentById).toBe(before.contentById);
});

test('when storage is full the catalogue makes room for a write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
  await deviceStorage.setItem('outbox:ana:1', '{}');
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox:ana:1']);
});
