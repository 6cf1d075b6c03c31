import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { onForeground } from '@helper/foreground';
import { takeTurns } from '@helper/turns';

const inTurn = takeTurns();

// A browser may refuse, on a low battery for one, and the screen then dims as usual.
const attempt = (change: () => Promise<void>) => void inTurn(change).catch(() => undefined);

/** Keeps the screen on. Unlike Expo's own hook it asks again on return, as browsers require. */
export function useScreenAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    const release = () => attempt(() => deactivateKeepAwake(tag));
    const hold = () => attempt(() => activateKeepAwakeAsync(tag));
    hold();
    const stop = onForeground(hold);
    return () => {
      stop();
      release();
    };
  }, [tag, wanted]);
}
