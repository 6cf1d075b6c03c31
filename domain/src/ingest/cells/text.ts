/** A cell that cannot be read. The message says how to write it. */
export class CellError extends Error {}

export const excerpt = (text: string, max: number): string =>
  text.length > max ? `${text.slice(0, max - 1)}…` : text;

export const quoted = (text: string): string => `“${excerpt(text, 60)}”`;

/** Text as every kind of sheet can hold it: one kind of line break, and no other control codes. */
export const tidy = (text: string): string =>
  text
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[^\P{Cc}\n\t\0]/gu, '')
    .normalize('NFC')
    .trim();

/** A name without what people vary when they type it again: case, spacing, the apostrophe's shape. */
export const nameKey = (name: string): string =>
  tidy(name).toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");

/** A header or a choice as bare letters and digits: "Warm-up", "warm up" and "WARMUP" are one. */
export const wordKey = (word: string): string =>
  word
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

// Apostrophes count too, so that guarding and unguarding are exact opposites.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/** Stops a spreadsheet from running the text as a formula. */
export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

export function refuseFailedFormula(cell: string): void {
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(cell))
    throw new CellError(`A formula gives ${cell} here. Fix it, or type the value`);
}

/** Empty, or one of the things that people write to say so. */
export const isNothing = (cell: string): boolean => /^(|none|null|n\/?a|[-–—]+)$/i.test(cell);

export function readYesNo(cell: string): boolean {
  if (/^(y|yes|true|1|x|✓|✔|free)$/i.test(cell)) return true;
  if (isNothing(cell) || /^(n|no|false|0|paid)$/i.test(cell)) return false;
  throw new CellError(`Write yes or no instead of ${quoted(cell)}`);
}

/** Takes a value by its label, singular or plural. */
export function readChoice<Value extends string>(
  cell: string,
  values: readonly Value[],
  labels: Record<Value, string>,
): Value {
  const key = wordKey(cell);
  const found = values.find((value) =>
    ['', 's', 'es'].some((end) => wordKey(labels[value]) + end === key),
  );
  if (found) return found;
  const choices = values.map((value) => labels[value]).join(', ');
  throw new CellError(
    cell ? `${quoted(cell)} is not one of: ${choices}` : `Choose one of: ${choices}`,
  );
}

const partsOf = (cell: string, separator: RegExp | string) =>
  cell
    .split(separator)
    .map((part) => part.trim().replace(/^(•|[-*–]\s)\s*/, ''))
    .filter((part) => !isNothing(part));

export const readList = (cell: string): string[] => partsOf(cell, /[,;|\n]/);

/** One entry to a line or, in a cell of one line, entries between semicolons. */
export const readLines = (cell: string): string[] =>
  partsOf(cell, cell.includes('\n') ? '\n' : ';');
