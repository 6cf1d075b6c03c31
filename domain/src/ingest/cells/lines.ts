import { parseIngredient } from 'parse-ingredient';
import { formatClock } from '../../labels';
import { LIMITS } from '../../limits';
import type { Ingredient, Segment } from '../../schemas/catalogue';
import { clockSeconds } from './amounts';
import { CellError, quoted } from './text';

export const writeSegment = ({ startSec, label }: Segment): string =>
  `${formatClock(startSec)} ${label}`;

export function readSegment(line: string): Segment {
  const [, clock = '', label = ''] = /^(\d[\d:]*\d)[\s:|–—-]+(.*)/s.exec(line) ?? [];
  const startSec = clockSeconds(clock);
  if (startSec !== null) return { startSec, label };
  throw new CellError(`Write each marker as “0:00 Squats” instead of ${quoted(line)}`);
}

export const writeIngredient = ({ qty, item }: Ingredient): string =>
  `${qty} | ${item}`.trimStart();

/** "1 1/2 cups | rolled oats", or the same without the bar. The amount stays as it was written. */
export function readIngredient(line: string): Ingredient {
  const bar = line.indexOf('|');
  if (bar >= 0) return { qty: line.slice(0, bar).trim(), item: line.slice(bar + 1).trim() };

  const whole = { qty: '', item: line.replace(/\s+/g, ' ') };
  if (whole.item.length > LIMITS.ingredientQty + LIMITS.ingredientItem) return whole;
  const [found] = parseIngredient(whole.item, { ignoreUOMs: ['small', 'medium', 'large'] });
  if (!found?.quantity || !found.description || !whole.item.endsWith(` ${found.description}`))
    return whole;
  const qty = whole.item.slice(0, -found.description.length).replace(/( of)? $/i, '');
  return { qty, item: found.description };
}
