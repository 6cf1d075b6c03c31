import { HEADER_ROWS, headerScore, SheetError, type Grid } from '@fernhour/domain/ingest';
import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

const DELIMITERS = [',', ';', '\t', '|'];

/** Empty rows count here, and spreadsheets save plenty. */
const MAX_LINES = 99_999;
const MAX_ROW_CHARACTERS = 200_000;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SheetError(
      'This file is not UTF-8 text, so its accents and symbols would be garbled. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
    );
  }
}

function explain({ code, records }: CsvError): SheetError {
  const fault =
    code === 'CSV_MAX_RECORD_SIZE'
      ? 'is far too long. Look for a quotation mark that is never closed.'
      : 'has a stray quotation mark. Put quotes around the whole cell, and write each one inside it twice.';
  return new SheetError(`Row ${Number(records) + 1} ${fault}`);
}

/** The delimiter is the one under which the header names most columns. */
export function readCsv(bytes: Uint8Array): Grid {
  const text = decode(bytes);
  const options = {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    max_record_size: MAX_ROW_CHARACTERS,
  };
  try {
    const top = text
      .split(/\r\n?|\n/, HEADER_ROWS)
      .map((line) => line.slice(0, MAX_ROW_CHARACTERS));
    const scores = DELIMITERS.map((mark) => headerScore(top.map((line) => line.split(mark))));
    const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
    const grid = parse(text, { ...options, delimiter, to: MAX_LINES + 1 });
    if (grid.length <= MAX_LINES) return grid;
    throw new SheetError(
      `This file goes on past row ${MAX_LINES}. Split it, or remove the empty rows.`,
    );
  } catch (error) {
    throw error instanceof CsvError ? explain(error) : error;
  }
}

/** With a byte-order mark, without which Excel does not take it for UTF-8. */
export const writeCsv = (grid: Grid): Buffer =>
  Buffer.from(stringify(grid, { bom: true, quoted: true, record_delimiter: 'windows' }));
