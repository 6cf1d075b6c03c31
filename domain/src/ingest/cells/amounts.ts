import { LIMITS } from '../../limits';
import { CellError, quoted } from './text';

const UNIT_SEC: Record<string, number> = { h: 3600, m: 60, s: 1 };
const AMOUNT =
  /(\d{1,6}(?:[.,]\d{1,2})?)[\s-]*(h(?:ours?|rs?)?|m(?:inutes?|ins?)?|s(?:econds?|ecs?)?)\.?,?\s*/giy;

/** "20", "7.5", "7,5" or "1,200". Three digits after a mark are thousands: nothing here is that fine. */
function plainNumber(cell: string): number | null {
  if (/^[1-9]\d?[,.'’\s]\d{3}$/.test(cell)) return Number(cell.replace(/\D/g, ''));
  return /^\d+([.,]\d{1,2})?$/.test(cell) ? Number(cell.replace(',', '.')) : null;
}

/** "7:05" or "1:07:05", in seconds. */
export function clockSeconds(text: string): number | null {
  if (!/^\d{1,3}(:[0-5]\d){1,2}$/.test(text)) return null;
  const seconds = text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  // A spreadsheet takes a typed 25:00 for hours, and saves it as 25:00:00.
  return seconds > LIMITS.sessionSec && /:\d\d:00$/.test(text) ? seconds / 60 : seconds;
}

/** "20 min" or "1 h 5 min", in seconds. */
function wordedSeconds(cell: string): number | null {
  const amounts = [...cell.matchAll(AMOUNT)];
  if (!cell || amounts.map(([text]) => text).join('') !== cell) return null;
  return amounts.reduce(
    (total, [, count = '', unit = '']) =>
      total + (plainNumber(count) ?? NaN) * (UNIT_SEC[unit.charAt(0).toLowerCase()] ?? NaN),
    0,
  );
}

/** A length in seconds. A bare number takes its unit from the header, as in "durationSec". */
export function readLength(cell: string, header: string): number {
  const count = plainNumber(cell);
  if (count === null) {
    const seconds = clockSeconds(cell) ?? wordedSeconds(cell);
    if (seconds !== null) return Math.round(seconds);
    throw new CellError(`Write a length such as 20:00 or 20 min instead of ${quoted(cell)}`);
  }
  if (/min/i.test(header)) return Math.round(count * 60);
  if (/sec|\bs\b/i.test(header) || count * 60 > LIMITS.sessionSec) return Math.round(count);
  throw new CellError(
    `Is ${cell} minutes or seconds? Write “${cell} min” or “${cell} sec”, or call the column “minutes” or “seconds”`,
  );
}

/** A bare number is minutes, unless the header speaks of another unit. */
export function readMinutes(cell: string, header = ''): number {
  // In a kitchen, 1:30 may as well be an hour and a half.
  const clock = /^0?[0-4]:\d\d$/.test(cell) ? null : clockSeconds(cell);
  const seconds = clock ?? wordedSeconds(cell);
  const bare = /\b(h|hrs?|hours?|s|secs?|seconds?)\b/i.test(header) ? null : plainNumber(cell);
  const minutes = seconds === null ? bare : seconds / 60;
  if (minutes === null) throw new CellError('Write the time as 20 min or 1 h 30 min');
  return minutes;
}

/** A number, with or without the words for what it counts. */
export function readCount(cell: string, words: RegExp): number {
  const count = plainNumber(cell.replace(words, '').trim());
  if (count !== null) return count;
  throw new CellError(
    cell ? `Write a whole number instead of ${quoted(cell)}` : 'Write a whole number',
  );
}
