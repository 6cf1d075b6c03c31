import { useEffect, useSyncExternalStore } from 'react';
import type { FullScreen } from './useFullScreen';

const isOn = () => Boolean(document.fullscreenElement);

function subscribe(onChange: () => void) {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

/** The whole page, since the video alone would leave the countdown and the menus behind. */
function toggle() {
  const change = isOn() ? document.exitFullscreen() : document.documentElement.requestFullscreen();
  // When a browser refuses, the video still fills its window.
  change.catch(() => undefined);
}

function onKeyDown({ key, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent) {
  if (key.toLowerCase() === 'f' && !(repeat || altKey || ctrlKey || metaKey)) toggle();
}

/** Null in an iPhone's browser, which has no full screen for pages. */
export function useFullScreen(): FullScreen | null {
  const on = useSyncExternalStore(subscribe, isOn);
  useEffect(() => {
    if (!document.fullscreenEnabled) return;
    addEventListener('keydown', onKeyDown);
    return () => {
      removeEventListener('keydown', onKeyDown);
      if (isOn()) toggle();
    };
  }, []);
  return document.fullscreenEnabled ? { on, toggle } : null;
}
