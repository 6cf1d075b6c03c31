import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Menu } from './Menu';
import { closeMenu } from './navigate';

/** Takes the keyboard into the open drawer. What it returns gives the focus back. */
function holdKeyboard(panel: View | null) {
  const opener = document.activeElement;
  const closeOnEscape = ({ key }: KeyboardEvent) => key === 'Escape' && closeMenu();
  panel?.focus();
  document.addEventListener('keydown', closeOnEscape);
  return () => {
    document.removeEventListener('keydown', closeOnEscape);
    if (opener instanceof HTMLElement) opener.focus();
  };
}

export function MenuPanel({ permanent }: { permanent: boolean }) {
  const open = useDrawerStatus() === 'open';
  const shown = open || permanent;
  const panel = useRef<View>(null);

  useEffect(() => {
    if (!open) return;
    // The window grew, or the tablet turned, while the drawer was out.
    if (permanent) return closeMenu();
    if (Platform.OS === 'web') return holdKeyboard(panel.current);
  }, [open, permanent]);

  return (
    // Off screen is not enough for a browser, whose Tab key would still reach the links.
    <View
      ref={panel}
      tabIndex={-1}
      aria-hidden={!shown}
      className={`flex-1 ${shown ? '' : 'web:invisible web:transition-[visibility] web:duration-300'}`}>
      <Menu />
    </View>
  );
}

/** Keeps a browser's Tab key out of the page while the drawer covers it. */
export function UnderMenu({ children }: { children: ReactNode }) {
  const inert = useDrawerStatus() === 'open';
  return (
    <View className="flex-1" {...Platform.select<object>({ web: { inert } })}>
      {children}
    </View>
  );
}
