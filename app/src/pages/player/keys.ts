import { SKIP_SEC } from '@fernhour/domain';
import { Platform } from 'react-native';
import { seekBy, togglePlaying } from '@player/controls';

const ACTIONS: Record<string, () => void> = {
  ' ': togglePlaying,
  ArrowLeft: () => seekBy(-SKIP_SEC),
  ArrowRight: () => seekBy(SKIP_SEC),
};

function onKeyDown(event: KeyboardEvent) {
  const action = ACTIONS[event.key];
  if (!action || event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey) return;
  // A dialog keeps every key, and a focused button keeps the space bar.
  const keepers = event.key === ' ' ? '[role=dialog], button' : '[role=dialog]';
  if (event.target instanceof Element && event.target.closest(keepers)) return;
  event.preventDefault();
  if (!event.repeat || event.key !== ' ') action();
}

/** Space and the arrows, as in other players on the web. Returns the way to stop. */
export function listenForKeys(): (() => void) | undefined {
  if (Platform.OS !== 'web') return;
  addEventListener('keydown', onKeyDown);
  return () => removeEventListener('keydown', onKeyDown);
}
