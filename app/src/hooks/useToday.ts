import { localDateOf, type LocalDate } from '@fernhour/domain';
import { useSyncExternalStore } from 'react';
import { eachMinute } from '@helper/sharedTimer';
import { deviceTimeZone } from '@helper/timeZone';

const today = () => localDateOf(Date.now(), deviceTimeZone());

export const useToday = (): LocalDate => useSyncExternalStore(eachMinute.subscribe, today);
