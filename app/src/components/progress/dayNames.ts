import { shiftDate, type LocalDate } from '@fernhour/domain';

const formatter = (options: Intl.DateTimeFormatOptions) => {
  const format = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  return (date: LocalDate) => format.format(new Date(date));
};

export const weekdayName = formatter({ weekday: 'long' });
export const longDate = formatter({ weekday: 'long', day: 'numeric', month: 'long' });
const otherYear = formatter({ day: 'numeric', month: 'long', year: 'numeric' });

export function dayName(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return date.slice(0, 4) === today.slice(0, 4) ? longDate(date) : otherYear(date);
}
