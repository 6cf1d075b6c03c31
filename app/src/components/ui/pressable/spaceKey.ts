import type { KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

const TOGGLES: Role[] = ['checkbox', 'radio', 'switch', 'tab', 'menuitem'];

function onKeyDown(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** react-native-web answers the space bar on buttons only, but ARIA expects it on toggles too. */
export const spaceKeyProps = (role: Role): object | null =>
  Platform.OS === 'web' && TOGGLES.includes(role) ? { onKeyDown } : null;
