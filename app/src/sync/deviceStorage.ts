import AsyncStorage from '@react-native-async-storage/async-storage';
import { evictCatalogue } from './catalogueCache';
import { evictRecipes } from './recipeCache';
import type { Storage } from './storage';

/** When storage is full the catalogue and recipes give way, since they can be downloaded again. */
export const makingRoom = (write: () => Promise<void>): Promise<void> =>
  write().catch(() => Promise.all([evictCatalogue(), evictRecipes()]).then(write));

export const deviceStorage: Storage = {
  ...AsyncStorage,
  setItem: (key, value) => makingRoom(() => AsyncStorage.setItem(key, value)),
};
