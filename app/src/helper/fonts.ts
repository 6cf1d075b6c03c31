import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

const face = (uri: number) => ({ uri, display: FontDisplay.SWAP });

/** Resolves when text can be drawn. A browser swaps fonts in as they arrive, so it need not wait. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({
    Jakarta400: face(PlusJakartaSans_400Regular),
    Jakarta600: face(PlusJakartaSans_600SemiBold),
    Jakarta700: face(PlusJakartaSans_700Bold),
    // The system's font stands in for one that fails to load.
  }).catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
