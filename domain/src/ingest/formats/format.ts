import type { FileMatcher } from '../files';
import type { DateOrder } from '../report';
import type { TrainerMatcher } from '../trainers';

/** Turns the names that a sheet holds into the ids that records hold, and back. */
export interface Links {
  files: FileMatcher;
  trainers: TrainerMatcher;
}

export interface Reading<Fields> extends Links {
  /** The record as the columns before this one have left it. */
  draft: Fields;
  /** The column's header as the sheet spells it. */
  header: string;
  dateOrder: DateOrder | undefined;
  warn: (message: string) => void;
}

export interface ColumnName {
  name: string;
  aliases?: string[];
  /** The column is part of what matches a row without an id to a record. */
  isKey?: boolean;
}

export interface Column<Fields> extends ColumnName {
  /** Where its value lies in a record, as the schema's issues give it: "breathPattern.cycles". */
  path: string;
  /** Set on a column of file names, where the same text may name a newer file. */
  assetOf?: (record: Fields) => string | null;
  /** No record can be added by a sheet without this column. */
  isNeeded?: boolean;
  example: string;
  write: (record: Fields, links: Links) => string;
  /** Gives the fields that the cell sets, or throws a CellError. */
  read: (cell: string, reading: Reading<Fields>) => Partial<Fields>;
}

/** The part of a schema's result that the importer reads. */
export interface Checked<Fields> {
  data?: Fields;
  error?: { issues: { path: PropertyKey[]; message: string }[] };
}

/** One kind of sheet. Import, export and the template all follow its columns. */
export interface SheetFormat<Fields> {
  columns: Column<Fields>[];
  /** Records can share their key columns, so rows may carry an id that tells them apart. */
  hasIds: boolean;
  /** What a new record starts from. */
  blank: Fields;
  titleOf: (record: Fields) => string;
  /** Holds a record to the editors' rules, and gives it in the form that is stored. */
  check: (draft: Fields, links: Links) => Checked<Fields>;
}
