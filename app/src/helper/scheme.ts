import { Appearance } from 'react-native';
import { colorScheme } from 'react-native-css';
import type { Scheme } from '@constants/tokens';

/** Makes classes and the system's own controls follow a scheme, or the device again for `null`. */
export function forceScheme(scheme: Scheme | null): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
  // setColorScheme emits no change event of its own, and classes listen only for that event.
  colorScheme.set(scheme ?? Appearance.getColorScheme() ?? 'light');
}
