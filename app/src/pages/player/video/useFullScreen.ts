import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { usePicture } from '@player/video/picture';

export interface FullScreen {
  on: boolean;
  toggle(): void;
}

/** Tablets stay as they are held. */
const TABLET_FROM = 600;

/** Outlives the view, so that someone who prefers to hold the phone upright says so once. */
const useWanted = create(() => true);
const toggle = () => useWanted.setState((wanted) => !wanted);

// The system refuses in split screen, and the layout then follows the window as it is.
const ignore = () => undefined;

/** Turns a phone on its side for a wide video. Null where turning would gain nothing. */
export function useFullScreen(): FullScreen | null {
  const { width, height } = useWindowDimensions();
  const { aspect, known } = usePicture();
  const wanted = useWanted();
  const turns = aspect > 1 && Math.min(width, height) < TABLET_FROM;
  const on = turns && wanted;

  useEffect(() => {
    if (known) (on ? lockAsync(OrientationLock.LANDSCAPE) : unlockAsync()).catch(ignore);
  }, [known, on]);
  useEffect(() => () => void unlockAsync().catch(ignore), []);

  return turns ? { on, toggle } : null;
}
