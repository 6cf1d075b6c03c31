import { guardFormula, tidy } from './cells/text';
import type { Links, SheetFormat } from './formats/format';
import type { WithId } from './plan';
import { ID_COLUMN, type Grid } from './table';

export function exportGrid<Fields>(
  { columns, hasIds }: SheetFormat<Fields>,
  records: WithId<Fields>[],
  links: Links,
): Grid {
  const idColumn = { name: ID_COLUMN, write: ({ id }: WithId<Fields>) => id };
  const all = hasIds ? [...columns, idColumn] : columns;
  return [
    all.map(({ name }) => name),
    ...records.map((record) => all.map(({ write }) => guardFormula(tidy(write(record, links))))),
  ];
}

/** The header, and one row to show how each cell is written. */
export const templateGrid = <Fields>({ columns }: SheetFormat<Fields>): Grid => [
  columns.map(({ name }) => name),
  columns.map(({ example }) => example),
];
