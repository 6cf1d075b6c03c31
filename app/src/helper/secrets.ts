import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Audio goes on behind a locked screen, and a backup must not carry a sign-in to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app. This mark does not, so a reinstalled app starts signed out.
const INSTALLED = 'installed';

export async function readSecret(key: string): Promise<string | null> {
  return (await AsyncStorage.getItem(INSTALLED)) && SecureStore.getItemAsync(key, OPTIONS);
}

export async function writeSecret(key: string, value: string | null): Promise<void> {
  if (value === null) return SecureStore.deleteItemAsync(key, OPTIONS);
  await SecureStore.setItemAsync(key, value, OPTIONS);
  await AsyncStorage.setItem(INSTALLED, 'true');
}
