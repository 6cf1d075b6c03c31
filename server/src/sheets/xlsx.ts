import { formatClock, LIMITS } from '@fernhour/domain';
import { formatBytes, SHEET_LIMITS, SheetError, type Grid } from '@fernhour/domain/ingest';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import writeWorkbook from 'write-excel-file/node';

export interface Tab {
  name: string;
  grid: Grid;
  notes: string[];
}

// The reader fills in every cell up to the farthest one, so a single distant cell could exhaust
// memory. This finds a filled cell past column AZ or row 99,999, or a row past any real sheet's end.
const DISTANT_CELL = /\sr=["'](?:(?:[B-Z][A-Z]\d|[A-Z]{3}|[A-Z]+\d{6})[^<>/]{0,200}>|\d{8})/;

const FAILED_FORMULA = /(<(?:\w+:)?c\s[^<>]{0,200}?\bt=)"e"/g;

/** Excel counts days from here, so a cell with a time and no date lies just after it. */
const DAY_ZERO_MS = Date.UTC(1899, 11, 30);
const FIRST_REAL_YEAR = 1901;

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize, size }) {
      unpacked += Math.max(originalSize, size);
      if (unpacked <= SHEET_LIMITS.unpackedBytes) return /\.(xml|rels)$/.test(name);
      throw new SheetError(
        `This workbook unpacks to more than ${formatBytes(SHEET_LIMITS.unpackedBytes)}. Copy the rows into a new one.`,
      );
    },
  });
}

/** The workbook as the reader can safely be given it. */
function vet(bytes: Uint8Array): ArrayBuffer {
  const parts = Object.entries(unpack(bytes)).map(([name, part]) => {
    const xml = strFromU8(part);
    if (DISTANT_CELL.test(xml)) {
      throw new SheetError(
        'This workbook has cells past column AZ or row 99,999. Copy the rows into a new one.',
      );
    }
    // The reader takes a failed formula for an empty cell, which would clear its field.
    return [name, strToU8(xml.replace(FAILED_FORMULA, '$1"str"'))];
  });
  return zipSync(Object.fromEntries(parts), { level: 0 }).buffer;
}

function readTab(name: string, rows: unknown[][]): Tab {
  const notes: string[] = [];
  const timeText = (seconds: number) => {
    if (seconds < 3600 || seconds % 60) return new Date(seconds * 1000).toISOString().slice(11, 19);
    // Excel stores a typed 20:00 as twenty hours.
    const typed = formatClock(seconds / 60);
    if (seconds <= LIMITS.sessionSec && notes.length === 0) {
      notes.push(`Times such as ${typed} are read as minutes and seconds. For hours, write “8 h”.`);
    }
    return typed;
  };
  const cellText = (cell: unknown) => {
    if (!(cell instanceof Date)) return String(cell ?? '');
    const seconds = Math.round((cell.getTime() - DAY_ZERO_MS) / 1000);
    if (cell.getUTCFullYear() < FIRST_REAL_YEAR) return timeText(seconds);
    return new Date(DAY_ZERO_MS + seconds * 1000).toISOString().slice(0, 10);
  };
  return { name, grid: rows.map((row) => row.map(cellText)), notes };
}

export async function readXlsx(bytes: Uint8Array): Promise<Tab[]> {
  try {
    const tabs = await readWorkbook(vet(bytes));
    return tabs.map(({ sheet, data }) => readTab(sheet, data));
  } catch (error) {
    if (error instanceof SheetError) throw error;
    throw new SheetError(
      'This file is damaged, or is not an Excel workbook. Save it again as .xlsx or as “CSV UTF-8”.',
    );
  }
}

/** Every cell is formatted as text, so that Excel leaves 20:00 and 1/2 as they are. */
export function writeXlsx(grid: Grid): Promise<Buffer> {
  const rows = grid.map((row, at) =>
    row.map((value) => ({
      value,
      type: String,
      format: '@',
      wrap: true,
      alignVertical: 'top' as const,
      fontWeight: at === 0 ? ('bold' as const) : undefined,
    })),
  );
  const widthOf = (column: number) =>
    grid.reduce((width, row) => Math.max(width, row[column]?.length ?? 0), 8);
  const columns = grid[0]?.map((_, column) => ({ width: Math.min(widthOf(column), 48) + 2 }));
  return writeWorkbook(rows, { columns, stickyRowsCount: 1 }).toBuffer();
}
