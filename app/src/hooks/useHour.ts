import { useSyncExternalStore } from 'react';
import { sharedTimer } from '@helper/sharedTimer';

const minutes = sharedTimer(() => 60_000);

/** The hour on the device's clock, from 0 to 23. */
export const useHour = (): number =>
  useSyncExternalStore(minutes.subscribe, () => new Date().getHours());
