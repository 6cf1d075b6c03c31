import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

/** The shorter side of the smallest tablet. */
export const TABLET_FROM = 600;

/** Keeps a phone upright, and lets a tablet or a browser turn freely. */
export function restOrientation(): void {
  const { width, height } = Dimensions.get('screen');
  const upright = Platform.OS !== 'web' && Math.min(width, height) < TABLET_FROM;
  // The system refuses in split screen, and the layout then follows the window as it is.
  (upright ? lockAsync(OrientationLock.PORTRAIT_UP) : unlockAsync()).catch(() => undefined);
}
