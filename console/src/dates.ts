import type { LocalDate } from '@fernhour/domain';
import { format, isThisYear, isToday, isYesterday, parseISO } from 'date-fns';

export const localDate = (day: Date): LocalDate => format(day, 'yyyy-MM-dd');

export const today = (): LocalDate => localDate(new Date());

export const formatDate = (date: LocalDate, pattern: string) => format(parseISO(date), pattern);

export function formatDay(instant: string): string {
  if (isToday(instant)) return 'Today';
  if (isYesterday(instant)) return 'Yesterday';
  return format(instant, isThisYear(instant) ? 'd MMM' : 'd MMM yyyy');
}

export const formatMoment = (instant: string) =>
  `${formatDay(instant)}, ${format(instant, 'HH:mm')}`;
