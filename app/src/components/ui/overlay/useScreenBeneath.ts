import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useSyncExternalStore } from 'react';

/**
 * Ties an overlay to its screen, if it has one: a browser's Back closes the overlay and keeps the
 * screen. Says whether that screen is in front, since Forward or a reminder's tap can cover it.
 */
export function useScreenBeneath(open: boolean, onClose: () => void): boolean {
  const screen = use(NavigationContext);

  useEffect(() => {
    if (!open) return;
    return screen?.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      onClose();
    });
  }, [screen, open, onClose]);

  return useSyncExternalStore(
    (onChange) => {
      const stops = [screen?.addListener('focus', onChange), screen?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => screen?.isFocused() ?? true,
  );
}
