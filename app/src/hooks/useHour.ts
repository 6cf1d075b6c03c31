import { useSyncExternalStore } from 'react';
import { eachMinute } from '@helper/sharedTimer';

/** The hour on the device's clock, from 0 to 23. */
export const useHour = (): number =>
  useSyncExternalStore(eachMinute.subscribe, () => new Date().getHours());
