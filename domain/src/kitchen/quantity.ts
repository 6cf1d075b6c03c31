import type { Ingredient } from '../schemas/catalogue';
import { NUMERAL, readNumeral, writeNumeral } from './numerals';
import { agreeUnit, unitAtStartOf } from './units';

/** A number or a range, and the text from there to the next amount. */
interface Amount {
  low: number;
  high: number;
  /** One of its numerals as it was typed. */
  like: string;
  /** What joins the ends of a range. */
  dash?: string;
  after: string;
}

/** A quantity's text, cut at each amount that grows with the servings. */
export interface Quantity {
  before: string;
  amounts: Amount[];
}

export const AMOUNT = String.raw`(${NUMERAL})(?:(\s*[-–—]\s*|\s+(?:to|or)\s+)(${NUMERAL}))?`;

const isMeasure = (text: string) => ['mass', 'volume'].includes(unitAtStartOf(text)?.type ?? '');

/** Tells an amount of food from a size, as in "2 x 400 g tins", or from a strength, as in "70%". */
function grows(before: string, after: string, first: Amount | undefined): boolean {
  if (/^\s*[%°]/.test(after)) return false;
  if (!first) return true;
  if (/\beach\b/i.test(before + after) || unitAtStartOf(after)?.type === 'length') return false;
  // More of it or something in its place: "1 large or 2 small".
  if (/(\b(or|plus|and)|\+)\s*$/i.test(before)) return true;
  const restated = /(\b(about|approx\.?|roughly)|~)\s*$/i.test(before);
  // The same amount in other words: "1 cup (240 ml)", "2 (about 300 g)", "300 g (about 2)".
  return [isMeasure(first.after), isMeasure(after), restated].filter(Boolean).length >= 2;
}

export function readQuantity(qty: string): Quantity {
  const quantity: Quantity = { before: qty, amounts: [] };
  let from = 0;
  for (const match of qty.matchAll(new RegExp(AMOUNT, 'g'))) {
    const [typed, low = '', dash, high = low] = match;
    const before = qty.slice(from, match.index);
    const after = qty.slice(match.index + typed.length);
    if (!grows(before, after, quantity.amounts[0])) continue;
    const previous = quantity.amounts.at(-1);
    if (previous) previous.after = before;
    else quantity.before = before;
    const like = /\D/.test(low) ? low : high;
    quantity.amounts.push({ low: readNumeral(low), high: readNumeral(high), like, dash, after });
    from = match.index + typed.length;
  }
  return quantity;
}

function writeAmount({ low, high, like, dash = '–', after }: Amount) {
  const metric = unitAtStartOf(after)?.metric ?? false;
  const ends = new Set([low, high].map((value) => writeNumeral(value, like, metric)));
  return [...ends].join(dash) + after;
}

const writeQuantity = ({ before, amounts }: Quantity) => before + amounts.map(writeAmount).join('');

/** With "cup" or "cups" to suit each amount. */
export const writeAgreed = ({ before, amounts }: Quantity): string =>
  writeQuantity({
    before,
    amounts: amounts.map((amount) => ({ ...amount, after: agreeUnit(amount.after, amount.high) })),
  });

function scale(qty: string, factor: number, write: (quantity: Quantity) => string) {
  if (!Number.isFinite(factor) || factor <= 0)
    throw new RangeError(`A quantity scales by a positive number, not ${factor}.`);
  if (factor === 1) return qty;
  const { before, amounts } = readQuantity(qty);
  return write({
    before,
    amounts: amounts.map((amount) => ({
      ...amount,
      low: amount.low * factor,
      high: amount.high * factor,
    })),
  });
}

/** Multiplies the amounts in a quantity such as "1½ cups" or "2-3", and keeps the rest of its text. */
export const scaleQuantity = (qty: string, factor: number): string =>
  scale(qty, factor, writeQuantity);

/** Ingredients as a cook should read them: scaled, with units that agree. */
export const scaleIngredients = (
  ingredients: readonly Ingredient[],
  factor: number,
): Ingredient[] =>
  ingredients.map(({ qty, item }) => ({ qty: scale(qty, factor, writeAgreed), item }));
