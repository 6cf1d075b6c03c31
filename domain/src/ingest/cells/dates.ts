import type { LocalDate } from '../../calendar';
import { localDateSchema } from '../../schemas/common';
import type { DateOrder } from '../report';
import { CellError, quoted } from './text';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s/;
const TIME = /[\st]\d\d?:\d\d(:\d\d(\.\d+)?)?\s?([ap]m|z|[+-]\d\d:?\d\d)?$/;

/** A date's three parts as they are written, without its weekday and time. */
function partsOf(cell: string): string[] {
  const text = cell.toLowerCase().replace(WEEKDAY, '').replace(TIME, '');
  const parts = text
    .replace(/^(2\d{3})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[\s,./-]+/)
    .filter(Boolean);
  return parts.length === 3 ? parts : [];
}

const monthNamed = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;

function dateOf(year: string, month: string, day: string): LocalDate | undefined {
  const pad = (part: string) => part.padStart(2, '0');
  const date = `${year.length === 2 ? '20' : ''}${year}-${pad(String(monthNamed(month) || month))}-${pad(day)}`;
  return localDateSchema.safeParse(date).data;
}

/** The date that a cell means under each order. Most forms mean the same under both. */
function readingsOf(cell: string): Record<DateOrder, LocalDate | undefined> {
  const [first = '', second = '', third = ''] = partsOf(cell);
  const both = (date?: LocalDate) => ({ dmy: date, mdy: date });
  if (/^\d{4}$/.test(first)) return both(dateOf(first, second, third));
  const [dmy, mdy] = [dateOf(third, second, first), dateOf(third, first, second)];
  return monthNamed(first) || monthNamed(second) ? both(dmy ?? mdy) : { dmy, mdy };
}

/** The order that a column's dates show, as 25/01/2027 does, or else a date that needs one. */
export function findDateOrder(cells: string[]): { order?: DateOrder; ambiguous?: string } {
  const readings = cells.map((cell) => ({ cell, ...readingsOf(cell) }));
  const dayFirst = readings.some(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = readings.some(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirst !== monthFirst) return { order: dayFirst ? 'dmy' : 'mdy' };
  return { ambiguous: readings.find(({ dmy, mdy }) => dmy && mdy && dmy !== mdy)?.cell };
}

export function readDate(cell: string, order: DateOrder | undefined): LocalDate {
  const readings = readingsOf(cell);
  const { dmy, mdy } = readings;
  if (!order && dmy && mdy && dmy !== mdy) {
    throw new CellError(
      `${quoted(cell)} can be read two ways. Say whether the day or the month comes first`,
    );
  }
  const date = order ? readings[order] : (dmy ?? mdy);
  if (date) return date;
  if (!cell) throw new CellError('Give it a date, such as 2027-01-31');
  const how = dmy || mdy ? ` with the ${order === 'dmy' ? 'day' : 'month'} first` : '';
  throw new CellError(`${quoted(cell)} is not a date${how}. Write it as 2027-01-31`);
}
