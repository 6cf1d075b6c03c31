import type { Reminder } from './schemas/library';
import type { ReminderKind } from './vocabulary';

/** Weekday 1 is Monday. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const NAMED_SETS: Record<string, string> = {
  1234567: 'Every day',
  12345: 'Weekdays',
  67: 'Weekends',
};

export function describeWeekdays(weekdays: readonly number[]): string {
  const days = EVERY_DAY.filter((day) => weekdays.includes(day));
  return (
    NAMED_SETS[days.join('')] ?? days.map((day) => WEEKDAY_NAMES[day - 1]?.slice(0, 3)).join(', ')
  );
}

export const clockOf = (time: string) => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3)),
});

const NUDGES: Record<ReminderKind, { title: string; body: string }> = {
  meditate: { title: 'Time to meditate', body: 'A few quiet minutes are waiting for you.' },
  move: { title: 'Time to move', body: 'Even a short session counts.' },
  affirmation: { title: 'Today’s affirmation', body: 'A thought to carry through the day.' },
  custom: { title: 'A moment for you', body: 'This is the time that you set aside.' },
};

/** What a reminder's notification says. */
export const nudgeOf = ({ kind, label }: Pick<Reminder, 'kind' | 'label'>) => ({
  ...NUDGES[kind],
  ...(label ? { title: label } : {}),
});
