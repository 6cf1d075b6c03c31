import type { LocalDate } from '@fernhour/domain';
import { affirmationInputSchema } from '@fernhour/domain/editor';
import { addMonths, eachDayOfInterval, endOfMonth, parseISO } from 'date-fns';
import { localDate } from '../dates';

/** YYYY-MM. */
export type Month = string;

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);

export const monthPath = (month: Month) => `/affirmations?month=${month}`;

export const isCalendarDate = (text: string) =>
  affirmationInputSchema.shape.date.safeParse(text).success;

export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(localDate(addMonths(parseISO(month), months)));

export function daysOf(month: Month): LocalDate[] {
  const start = parseISO(month);
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map(localDate);
}
