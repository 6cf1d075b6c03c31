import { dayNumber, mondayOf, shiftDate, type LocalDate } from './calendar';
import type { DayRun, Progress, Session } from './schemas/session';
import type { Category } from './vocabulary';

export const isCompleted = (secondsPlayed: number, durationSec: number): boolean =>
  secondsPlayed * 10 >= durationSec * 9;

/** Joins runs that overlap or touch, oldest first. */
export function mergeRuns(runs: readonly DayRun[]): DayRun[] {
  const merged: DayRun[] = [];
  for (const run of [...runs].sort((a, b) => dayNumber(a.from) - dayNumber(b.from))) {
    const last = merged.at(-1);
    if (!last || dayNumber(run.from) > dayNumber(last.to) + 1) merged.push({ ...run });
    else if (run.to > last.to) last.to = run.to;
  }
  return merged;
}

/** The latest run of completed days, unless it ended before yesterday: today is not missed yet. */
export function streakDays(completedRuns: readonly DayRun[], today: LocalDate): number {
  const latest = mergeRuns(completedRuns).at(-1);
  if (!latest || dayNumber(latest.to) < dayNumber(today) - 1) return 0;
  return dayNumber(latest.to) - dayNumber(latest.from) + 1;
}

export const wholeMinutes = (seconds: number): number => Math.floor(seconds / 60);

type Played = Pick<Session, 'localDate' | 'category' | 'secondsPlayed'>;

/** Minutes from Monday to Sunday of today's week. The total is rounded once, from all its seconds. */
export function weekTotals(
  played: readonly Played[],
  today: LocalDate,
): Omit<Progress, 'streakDays'> {
  const monday = mondayOf(today);
  const sunday = shiftDate(monday, 6);
  const seconds: Record<Category, number> = { meditate: 0, breathe: 0, sleep: 0, move: 0 };
  for (const { localDate, category, secondsPlayed } of played) {
    if (localDate >= monday && localDate <= sunday) seconds[category] += secondsPlayed;
  }
  const { meditate, breathe, sleep, move } = seconds;
  return {
    weekMinutes: wholeMinutes(meditate + breathe + sleep + move),
    weekMinutesByCategory: {
      meditate: wholeMinutes(meditate),
      breathe: wholeMinutes(breathe),
      sleep: wholeMinutes(sleep),
      move: wholeMinutes(move),
    },
  };
}
