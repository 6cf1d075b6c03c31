import { byId } from '../lists';
import { excerpt, nameKey, quoted } from './cells/text';
import type { Remark, RowChange } from './report';
import { RowReader, type SheetReading } from './row';
import { ID_COLUMN, type TableRow } from './table';

export type WithId<Fields> = Fields & { id: string };

export interface Write<Fields> extends RowChange {
  /** Missing for a new record. */
  id: string | undefined;
  record: Fields;
  /** The fields of a stored record that change. */
  fields: string[];
}

export interface Plan<Fields> {
  writes: Write<Fields>[];
  unchanged: number;
  errors: Remark[];
  warnings: Remark[];
}

const SHOWN_CHARACTERS = 300;

/** Finds each row's stored record: by its id if the library knows that, or else by its key columns. */
function recordMatcher<Fields>(stored: WithId<Fields>[], { format, links }: SheetReading<Fields>) {
  const keyColumns = format.columns.filter(({ isKey }) => isKey);
  const keyNames = keyColumns.map(({ name }) => name);
  const keyOf = (record: Fields) =>
    keyColumns.map(({ write }) => nameKey(write(record, links))).join('\n');

  const storedById = byId(stored);
  const storedByKey = new Map<string, WithId<Fields> | 'several'>();
  for (const record of stored) {
    const key = keyOf(record);
    storedByKey.set(key, storedByKey.has(key) ? 'several' : record);
  }
  const firstRows = new Map<string, number>();

  return (reader: RowReader<Fields>): WithId<Fields> | undefined => {
    const key = keyOf(reader.read(keyColumns));
    if (reader.errors.length) return undefined;
    const id = format.hasIds && reader.row.cells.get(ID_COLUMN)?.toLowerCase();
    const match = (id && storedById.get(id)) || storedByKey.get(key);
    if (match === 'several') {
      reader.refuse(
        keyNames[0],
        `The library has several with this ${keyNames.join(' and ')}. Start from an export, whose id column tells them apart`,
      );
      return undefined;
    }
    const identity = match?.id ?? key;
    const first = firstRows.get(identity);
    if (!first) firstRows.set(identity, reader.row.number);
    else if (id === identity)
      reader.refuse(
        ID_COLUMN,
        `Row ${first} already changes this record. Clear the id to add a new one`,
      );
    else reader.refuse(keyNames[0], `Row ${first} is already for this ${keyNames.join(' and ')}`);
    return match;
  };
}

function differences<Fields>(
  before: Fields | undefined,
  after: Fields,
  { format, links }: SheetReading<Fields>,
) {
  return format.columns.flatMap(({ name, path, write, assetOf }) => {
    const [from, to] = [before ? write(before, links) : '', write(after, links)];
    if (from !== to) return [{ name, path, from, to }];
    const isReplaced = before && assetOf?.(before) !== assetOf?.(after);
    return isReplaced ? [{ name, path, from, to: `${to} (the file in the folder)` }] : [];
  });
}

function planRow<Fields>(
  reader: RowReader<Fields>,
  before: WithId<Fields> | undefined,
  sheet: SheetReading<Fields>,
): Write<Fields> | undefined {
  const draft = reader.read(sheet.format.columns, before);
  // A row that changes nothing passes, even if its record has come to break a rule.
  if (before && differences(before, draft, sheet).length === 0) return undefined;
  const record = reader.check(draft);
  const changed = record ? differences(before, record, sheet) : [];
  if (!record || changed.length === 0) return undefined;
  return {
    id: before?.id,
    record,
    fields: before ? [...new Set(changed.map(({ path }) => path.replace(/\..*/, '')))] : [],
    row: reader.row.number,
    title: sheet.format.titleOf(record),
    action: before ? 'change' : 'add',
    cells: changed.map(({ name, from, to }) => ({
      column: name,
      from: excerpt(from, SHOWN_CHARACTERS),
      to: excerpt(to, SHOWN_CHARACTERS),
    })),
  };
}

/** Works out what a sheet's rows would add and change, and everything that is wrong with them. */
export function planImport<Fields>(
  rows: TableRow[],
  stored: WithId<Fields>[],
  sheet: SheetReading<Fields>,
): Plan<Fields> {
  const findRecord = recordMatcher(stored, sheet);
  const plan: Plan<Fields> = { writes: [], unchanged: 0, errors: [], warnings: [] };
  for (const row of rows) {
    const reader = new RowReader(row, sheet);
    if (row.overflow) {
      reader.refuse(
        undefined,
        `${quoted(row.overflow)} lies beyond the last column. Remove it or, in a CSV file, put quotes around text that holds a comma`,
      );
    }
    const before = findRecord(reader);
    const write = reader.errors.length ? undefined : planRow(reader, before, sheet);
    if (write) plan.writes.push(write);
    else if (reader.errors.length === 0) plan.unchanged += 1;
    plan.errors.push(...reader.errors);
    plan.warnings.push(...reader.warnings);
  }
  return plan;
}
