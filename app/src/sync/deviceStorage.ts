import AsyncStorage from '@react-native-async-storage/async-storage';
import { evictCatalogue } from './catalogueCache';
import type { Storage } from './storage';

/** When storage is full the catalogue gives way, since it can be downloaded again. */
export const makingRoom = (write: () => Promise<void>): Promise<void> =>
  write().catch(() => evictCatalogue().then(write));

export const deviceStorage: Storage = {
  ...AsyncStorage,
  setItem: (key, value) => makingRoom(() => AsyncStorage.setItem(key, value)),
};
