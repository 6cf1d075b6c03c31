import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { usePlayer } from '@player/state';

const IDLE_MS = 3500;

const useAttention = create(() => ({ recent: true, holds: 0 }));
let idle: ReturnType<typeof setTimeout> | undefined;

const rest = () => useAttention.setState({ recent: false });

function wake() {
  clearTimeout(idle);
  idle = setTimeout(rest, IDLE_MS);
  useAttention.setState({ recent: true });
}

/** Keeps the controls in view. Returns the way to let go. */
export function holdControls(): () => void {
  const add = (step: number) => useAttention.setState(({ holds }) => ({ holds: holds + step }));
  add(1);
  return () => {
    wake();
    add(-1);
  };
}

/** A phone's screen reader skips what is transparent. A browser's does not. */
function usePhoneScreenReader(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => subscription.remove();
  }, []);
  return on;
}

function wakeForMouseAndKeys() {
  if (Platform.OS !== 'web') return;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener('pointermove', ({ pointerType }) => pointerType === 'mouse' && wake(), options);
  addEventListener('keydown', wake, options);
  return () => listening.abort();
}

/** Controls that lie over the picture leave while it plays. `surface` goes on the view round both. */
export function useFading(): { shown: boolean; surface: ViewProps } {
  const moving = usePlayer(({ playing, waiting }) => playing && !waiting);
  const screenReader = usePhoneScreenReader();
  const fades = moving && !screenReader;
  const shown = useAttention(({ recent, holds }) => recent || holds > 0) || !fades;

  useEffect(wake, [fades]);
  useEffect(wakeForMouseAndKeys, []);

  const surface: ViewProps = {
    // The first tap only brings the controls back, whatever lies unseen beneath it.
    onStartShouldSetResponderCapture() {
      if (shown) wake();
      return !shown;
    },
    onStartShouldSetResponder: () => fades,
    onTouchMove: () => shown && wake(),
    onResponderRelease(event) {
      event.preventDefault();
      if (shown) rest();
      else wake();
    },
  };
  return { shown, surface };
}
