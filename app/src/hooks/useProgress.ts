import {
  streakDays,
  weekDays,
  weekTotals,
  type LocalDate,
  type Progress,
  type WeekDay,
} from '@fernhour/domain';
import { useMemo } from 'react';
import { useLibrary } from '@store/library';
import { useToday } from './useToday';

/** Worked out on the device by the server's own rules, so it is right offline too. */
export function useProgress(): Progress & { today: LocalDate; days: WeekDay[] } {
  const sessions = useLibrary((library) => library.sessions);
  const completedRuns = useLibrary((library) => library.completedRuns);
  const today = useToday();
  return useMemo(
    () => ({
      today,
      streakDays: streakDays(completedRuns, today),
      days: weekDays(sessions, today),
      ...weekTotals(sessions, today),
    }),
    [sessions, completedRuns, today],
  );
}
