import { localDateOf, type LocalDate } from '@fernhour/domain';
import { useSyncExternalStore } from 'react';
import { sharedTimer } from '@helper/sharedTimer';
import { deviceTimeZone } from '@helper/timeZone';

const MINUTE_MS = 60_000;

// Looking on each minute catches midnight, a change of clocks and travel alike.
const minutes = sharedTimer(() => MINUTE_MS - (Date.now() % MINUTE_MS));

const today = () => localDateOf(Date.now(), deviceTimeZone());

export const useToday = (): LocalDate => useSyncExternalStore(minutes.subscribe, today);
