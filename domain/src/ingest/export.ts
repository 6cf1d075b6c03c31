import { guardFormula, tidy } from './cells/text';
import type { Links, SheetFormat } from './formats/format';
import type { Stored } from './plan';
import { ID_COLUMN, type Grid } from './table';

export const exportGrid = <Fields>(
  { columns }: SheetFormat<Fields>,
  records: Stored<Fields>[],
  links: Links,
): Grid => [
  [...columns.map(({ name }) => name), ID_COLUMN],
  ...records.map((record) => [
    ...columns.map(({ write }) => guardFormula(tidy(write(record, links)))),
    record.id,
  ]),
];

/** The header, and one row to show how each cell is written. */
export const templateGrid = <Fields>({ columns }: SheetFormat<Fields>): Grid => [
  columns.map(({ name }) => name),
  columns.map(({ example }) => example),
];
