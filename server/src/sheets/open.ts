import {
  headerScore,
  readTable,
  SHEET_LIMITS,
  SHEET_TOO_LARGE,
  SheetError,
  type Table,
} from '@fernhour/domain/ingest';
import { readCsv } from './csv';
import { readXlsx } from './xlsx';

export interface OpenSheet {
  table: Table;
  tabs: string[];
  notes: string[];
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** Reads a CSV file, or one tab of a workbook. Throws a SheetError if it holds no table. */
export async function openSheet(bytes: Buffer, tabName?: string): Promise<OpenSheet> {
  if (bytes.length > SHEET_LIMITS.bytes) throw new SheetError(SHEET_TOO_LARGE);
  if (!bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return { table: readTable(readCsv(bytes)), tabs: [], notes: [] };
  }

  const tabs = (await readXlsx(bytes)).filter(({ grid }) => headerScore(grid) > 0);
  const tab = tabName ? tabs.find(({ name }) => name === tabName) : tabs[0];
  if (tabName && !tab) throw new SheetError(`No tab called “${tabName}” has a header row.`);
  const others = tabs.filter((other) => other !== tab).map(({ name }) => `“${name}”`);
  return {
    table: readTable(tab?.grid ?? []),
    tabs: tabs.map(({ name }) => name),
    notes: [
      ...(tab?.notes ?? []),
      ...(others.length
        ? [`One tab is imported at a time. This leaves out ${others.join(', ')}.`]
        : []),
    ],
  };
}
