import Fraction from 'fraction.js';
import { numericQuantity } from 'numeric-quantity';

const FRACTION = String.raw`(?:\d+ ?[/⁄] ?[1-9]\d*|[¼-¾⅐-⅞])`;
const MIXED = String.raw`\d+(?:(?:\s+|-| and )${FRACTION}|[¼-¾⅐-⅞])`;
/** A comma before exactly three digits groups thousands. Any other is a decimal comma. */
const GROUPED = String.raw`[1-9]\d{0,2}(?:,\d{3}| 000)+(?!\d)(?:\.\d+)?`;
const DECIMAL = String.raw`\d+(?:[.,]\d+)?|\B\.\d+`;

/** The source of a pattern for one number, however a cook writes it. */
export const NUMERAL = `(?:${MIXED}|${FRACTION}|${GROUPED}|${DECIMAL})`;

const isFraction = (numeral: string) => new RegExp(FRACTION).test(numeral);
const isGrouped = (numeral: string) => new RegExp(`^${GROUPED}$`).test(numeral);

export const readNumeral = (numeral: string): number =>
  numericQuantity(
    isGrouped(numeral)
      ? numeral.replace(/[, ]/g, '')
      : numeral.replace(',', '.').replace(/-| and /, ' '),
    { round: false },
  );

const GLYPHS = new Map(
  [...'¼½¾⅓⅔⅛⅜⅝⅞'].map((glyph) => [glyph.normalize('NFKD').replace('⁄', '/'), glyph]),
);

function asFraction(value: number, like: string) {
  const text = new Fraction(value).simplify(Math.min(value, 1) / 200).toFraction(true);
  if (like.includes('/')) return text;
  return text.replace(/ ?(\d+\/\d+)/, (typed, fraction: string) => GLYPHS.get(fraction) ?? typed);
}

function asDecimal(value: number, like: string) {
  const rounded = Number(value < 1 ? value.toPrecision(3) : value.toFixed(value < 10 ? 2 : 1));
  if (isGrouped(like)) return rounded.toLocaleString('en-GB');
  return String(rounded).replace('.', like.includes(',') ? ',' : '.');
}

/** Writes a value in the manner of the numeral that it replaces. Metric amounts split into decimals. */
export function writeNumeral(value: number, like: string, metric: boolean): string {
  const decimal = !isFraction(like) && (metric || /\D/.test(like));
  return decimal || value === 0 ? asDecimal(value, like) : asFraction(value, like);
}
