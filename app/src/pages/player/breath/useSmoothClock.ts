import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { usePlayer } from '@player/state';

/** Further than the next report, so that a late one causes no stutter. */
const AHEAD_SEC = 2;
const DRIFT_SEC = 0.3;

/** The session's clock, with the frames between its reports filled in. Each report corrects it. */
export function useSmoothClock(gliding: boolean): SharedValue<number> {
  const positionSec = usePlayer((state) => state.positionSec);
  const clock = useSharedValue(positionSec);
  useEffect(() => {
    if (!gliding || Math.abs(clock.get() - positionSec) > DRIFT_SEC) clock.set(positionSec);
    if (!gliding) return;
    clock.set(
      withTiming(positionSec + AHEAD_SEC, {
        duration: AHEAD_SEC * 1000,
        easing: Easing.linear,
        // The caller decides: Reanimated reads the setting only once, at launch.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [clock, gliding, positionSec]);
  return clock;
}
