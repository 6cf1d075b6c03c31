import { dayNumber, localDateOf, mondayOf, shiftDate, weekOf, type LocalDate } from './calendar';
import type { ContentSummary } from './schemas/catalogue';
import type { DayRun, Progress, Session, SessionCheckpoint } from './schemas/session';
import { CATEGORY_OF, type Category } from './vocabulary';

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

/** The day that a session belongs to. */
export const startDateOf = ({ startedAt, timezone }: SessionCheckpoint): LocalDate =>
  localDateOf(Date.parse(startedAt), timezone);

/** The session that the server will make of a checkpoint. Until then its `clientId` serves as its id. */
export const sessionOf = (checkpoint: SessionCheckpoint, item: ContentSummary): Session => ({
  ...checkpoint,
  id: checkpoint.clientId,
  completed: isCompleted(checkpoint.secondsPlayed, item.durationSec),
  localDate: startDateOf(checkpoint),
  title: item.title,
  category: CATEGORY_OF[item.type],
  durationSec: item.durationSec,
});

export const newestFirst = (sessions: Iterable<Session>): Session[] =>
  [...sessions].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));

type Played = Pick<Session, 'localDate' | 'category' | 'secondsPlayed'>;

function addUp(played: readonly Played[]) {
  const seconds: Record<Category, number> = { meditate: 0, breathe: 0, sleep: 0, move: 0 };
  for (const { category, secondsPlayed } of played) seconds[category] += secondsPlayed;
  const { meditate, breathe, sleep, move } = seconds;
  return { seconds, minutes: wholeMinutes(meditate + breathe + sleep + move) };
}

/** Minutes from Monday to Sunday of today's week. The total is rounded once, from all its seconds. */
export function weekTotals(
  played: readonly Played[],
  today: LocalDate,
): Omit<Progress, 'streakDays'> {
  const monday = mondayOf(today);
  const sunday = shiftDate(monday, 6);
  const { seconds, minutes } = addUp(
    played.filter(({ localDate }) => localDate >= monday && localDate <= sunday),
  );
  return {
    weekMinutes: minutes,
    weekMinutesByCategory: {
      meditate: wholeMinutes(seconds.meditate),
      breathe: wholeMinutes(seconds.breathe),
      sleep: wholeMinutes(seconds.sleep),
      move: wholeMinutes(seconds.move),
    },
  };
}

export interface WeekDay {
  date: LocalDate;
  minutes: number;
  seconds: Record<Category, number>;
  /** 1 if the day holds a completed session, or else the share played of the one that got furthest. */
  completion: number;
}

const completionOf = ({ completed, secondsPlayed, durationSec }: Session) =>
  completed ? 1 : secondsPlayed / durationSec;

/** Today's week, Monday first. */
export const weekDays = (sessions: readonly Session[], today: LocalDate): WeekDay[] =>
  weekOf(today).map((date) => {
    const played = sessions.filter(({ localDate }) => localDate === date);
    return { date, ...addUp(played), completion: Math.max(0, ...played.map(completionOf)) };
  });
