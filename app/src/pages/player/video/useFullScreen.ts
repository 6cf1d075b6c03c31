import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { restOrientation, TABLET_FROM } from '@helper/orientation';
import { usePicture } from '@player/video/picture';

export interface FullScreen {
  on: boolean;
  toggle(): void;
}

/** Outlives the view, so that someone who prefers to hold the phone upright says so once. */
const useWanted = create(() => true);
const toggle = () => useWanted.setState((wanted) => !wanted);

/** Turns a phone on its side for a wide video. Null where turning would gain nothing. */
export function useFullScreen(): FullScreen | null {
  const { width, height } = useWindowDimensions();
  const { aspect, known } = usePicture();
  const wanted = useWanted();
  const turns = aspect > 1 && Math.min(width, height) < TABLET_FROM;
  const on = turns && wanted;

  useEffect(() => {
    if (!known) return;
    // A refusal leaves the upright layout, which works too.
    if (on) lockAsync(OrientationLock.LANDSCAPE).catch(() => undefined);
    else restOrientation();
  }, [known, on]);
  useEffect(() => restOrientation, []);

  return turns ? { on, toggle } : null;
}
