import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

/** By the family names in global.css. On the website each is an address. */
export const FONT_FILES = {
  Jakarta400: PlusJakartaSans_400Regular,
  Jakarta600: PlusJakartaSans_600SemiBold,
  Jakarta700: PlusJakartaSans_700Bold,
};
