import type { Recipe } from '@fernhour/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseStored } from '@helper/json';
import { takeTurns } from '@helper/turns';

const KEY = 'recipes:1';
/** Room for about 150 ordinary recipes, and a small share of the device's storage. */
const MOST_CHARACTERS = 200_000;

const inTurn = takeTurns();

const readAll = async () =>
  parseStored<Recipe[]>(await AsyncStorage.getItem(KEY).catch(() => null)) ?? [];

function thoseThatFit(recipes: Recipe[]) {
  let size = 0;
  return recipes.filter((recipe) => (size += JSON.stringify(recipe).length) <= MOST_CHARACTERS);
}

/** A write that fails costs only the offline copy. */
const replace = (id: string, newest: Recipe[]) =>
  inTurn(async () => {
    const others = (await readAll()).filter((recipe) => recipe.id !== id);
    await AsyncStorage.setItem(KEY, JSON.stringify(thoseThatFit([...newest, ...others])));
  }).catch(() => undefined);

export const cachedRecipe = async (id: string): Promise<Recipe | undefined> =>
  (await readAll()).find((recipe) => recipe.id === id);

/** Those opened longest ago make way. */
export const cacheRecipe = (recipe: Recipe): Promise<void> => replace(recipe.id, [recipe]);

export const evictRecipe = (id: string): Promise<void> => replace(id, []);

export const evictRecipes = (): Promise<void> => inTurn(() => AsyncStorage.removeItem(KEY));
