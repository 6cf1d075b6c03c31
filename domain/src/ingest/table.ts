import { quoted, tidy, unguardFormula, wordKey } from './cells/text';
import { AFFIRMATION_SHEET } from './formats/affirmations';
import type { ColumnName } from './formats/format';
import { ITEM_SHEET } from './formats/items';
import { RECIPE_SHEET } from './formats/recipes';
import { SHEET_KINDS, SHEET_LIMITS, SheetError, type SheetKind } from './report';

/** A sheet's cells as text, row by row from its very first. */
export type Grid = string[][];

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** By clean column name. A column that the sheet lacks has no entry. */
  cells: Map<string, string>;
  /** Text to the right of the last column, as an unquoted comma leaves it. */
  overflow: string | undefined;
}

export interface Table {
  kind: SheetKind;
  /** Each clean column name, and how the sheet spells it. */
  headers: Map<string, string>;
  unknownColumns: string[];
  rows: TableRow[];
}

/** How far down a header is looked for, below titles and notes. */
export const HEADER_ROWS = 20;

export const ID_COLUMN = 'id';

const COLUMNS: Record<SheetKind, ColumnName[]> = {
  items: ITEM_SHEET.columns,
  recipes: RECIPE_SHEET.columns,
  affirmations: AFFIRMATION_SHEET.columns,
};

/** A header's key as it is written, and without a hint in brackets, as in "Free (Y/N)". */
const keysOf = (cell: string) => ({
  whole: wordKey(cell),
  bare: wordKey(cell.split(/[([]/, 1).join('')),
});

/** Where each of a kind's columns lies in a row. The cleaner of two spellings wins. */
function placesOf(kind: SheetKind, keys: ReturnType<typeof keysOf>[]) {
  const placesNamed = (names: string[], form: 'whole' | 'bare') => {
    const wanted = new Set(names.map(wordKey));
    const places = keys.flatMap((key, at) => (wanted.has(key[form]) ? [at] : []));
    return places.length ? places : undefined;
  };
  const columns: ColumnName[] = [...COLUMNS[kind], { name: ID_COLUMN }];
  return columns.flatMap(({ name, aliases = [] }) => {
    const [at, again] =
      placesNamed([name], 'whole') ??
      placesNamed(aliases, 'whole') ??
      placesNamed([name, ...aliases], 'bare') ??
      [];
    return at === undefined ? [] : [{ name, at, again }];
  });
}

/** Every way to take one of the top rows as a header, the one that names most columns first. */
const headersOf = (grid: Grid) =>
  grid
    .slice(0, HEADER_ROWS)
    .flatMap((cells, index) => {
      const keys = cells.map(keysOf);
      return SHEET_KINDS.map((kind) => ({ kind, index, cells, places: placesOf(kind, keys) }));
    })
    .filter(({ places }) => places.length >= 2)
    .sort((a, b) => b.places.length - a.places.length);

/** How many known columns a grid's header names, or 0 if it has none. */
export const headerScore = (grid: Grid): number => headersOf(grid)[0]?.places.length ?? 0;

function findHeader(grid: Grid) {
  const [header, rival] = headersOf(grid);
  if (!header) {
    throw new SheetError(
      'No header row was found. Name the columns as in a template: title and type for items, title and meal for recipes, date and text for affirmations.',
    );
  }
  const { kind, index, cells, places } = header;
  if (rival?.index === index && rival.places.length === places.length) {
    throw new SheetError(
      `This could be a sheet of ${kind} or of ${rival.kind}. Add a “type” column for items, or a “meal” column for recipes.`,
    );
  }
  const has = (column: string) => places.some(({ name }) => name === column);
  const missing = COLUMNS[kind].find(({ name, isKey }) => isKey && !has(name));
  if (missing) throw new SheetError(`A sheet of ${kind} needs a “${missing.name}” column.`);
  for (const { name, at, again } of places) {
    if (again === undefined) continue;
    const both = [at, again].map((place) => quoted(tidy(cells[place] ?? '')));
    throw new SheetError(
      `Two columns, ${both.join(' and ')}, both give the ${name}. Remove or rename one.`,
    );
  }
  return header;
}

/** Finds the header, tells the kind of sheet from it, and gives the rows that hold anything. */
export function readTable(grid: Grid): Table {
  const { kind, index, cells: written, places } = findHeader(grid);
  const names = written.map(tidy);
  const width = names.findLastIndex(Boolean) + 1;
  const byColumn = (cells: string[]) =>
    new Map(places.map(({ name, at }) => [name, cells[at] ?? '']));
  const repeatsHeader = (cells: string[]) => places.every(({ at }) => cells[at] === names[at]);

  const body = grid
    .map((cells, at) => ({
      number: at + 1,
      cells: cells.map((cell) => unguardFormula(tidy(cell))),
    }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some(Boolean) && !repeatsHeader(cells));
  if (body.length > SHEET_LIMITS.rows) {
    throw new SheetError(
      `A sheet can hold up to ${SHEET_LIMITS.rows} rows. Split it into smaller ones.`,
    );
  }

  const unknownColumns = names.slice(0, width).flatMap((name, at) => {
    if (places.some((place) => place.at === at)) return [];
    if (name) return [quoted(name)];
    return body.some(({ cells }) => cells[at]) ? [`the unnamed column ${at + 1}`] : [];
  });
  const rows = body.map(({ number, cells }) => ({
    number,
    cells: byColumn(cells),
    overflow: cells.slice(width).find(Boolean),
  }));
  return { kind, headers: byColumn(names), unknownColumns, rows };
}
