import { onForeground } from './foreground';

/**
 * One timer for any number of listeners, running only while there are some. It also fires on
 * return to the foreground, because timers stall while a device sleeps.
 */
export function sharedTimer(nextDelayMs: () => number) {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function arm() {
    clearTimeout(timer);
    if (listeners.size > 0) timer = setTimeout(fire, nextDelayMs());
  }

  function fire() {
    listeners.forEach((listener) => listener());
    arm();
  }

  function subscribe(listener: () => void) {
    if (listeners.add(listener).size === 1) arm();
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearTimeout(timer);
    };
  }

  onForeground(fire);
  return { subscribe, fire };
}

const MINUTE_MS = 60_000;

/** Fires on the minute, which catches midnight, a change of clocks and travel alike. */
export const eachMinute = sharedTimer(() => MINUTE_MS - (Date.now() % MINUTE_MS));
