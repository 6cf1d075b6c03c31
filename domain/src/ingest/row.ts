import { CellError, refuseFailedFormula, tidy } from './cells/text';
import type { Column, Links, SheetFormat } from './formats/format';
import type { DateOrder, Remark } from './report';
import type { Table, TableRow } from './table';

export interface SheetReading<Fields> {
  format: SheetFormat<Fields>;
  headers: Table['headers'];
  links: Links;
  dateOrder: DateOrder | undefined;
}

/** Reads one row's cells into a record, and collects what is wrong with them. */
export class RowReader<Fields> {
  readonly errors: Remark[] = [];
  readonly warnings: Remark[] = [];

  constructor(
    readonly row: TableRow,
    private readonly sheet: SheetReading<Fields>,
  ) {}

  /** A column keeps its first error only: the rest tend to follow from it. */
  refuse(column: string | undefined, message: string): void {
    const remark = this.remark(column, message);
    if (!this.errors.some((error) => error.column === remark.column)) this.errors.push(remark);
  }

  /** Lays the cells of these columns over a stored record, or over a blank one. */
  read(columns: Column<Fields>[], stored?: Fields): Fields {
    const { format, links } = this.sheet;
    let draft = stored ?? format.blank;
    for (const column of columns) {
      const cell = this.row.cells.get(column.name);
      if (cell === undefined) {
        if (!stored && column.isNeeded)
          this.refuse(column.name, `Adding this row takes a “${column.name}” column`);
      } else if (!stored || column.assetOf || cell !== tidy(column.write(stored, links))) {
        draft = { ...draft, ...this.readCell(column, cell, draft) };
      }
    }
    return draft;
  }

  /** The record as it would be stored, unless anything is wrong with the row. */
  check(draft: Fields): Fields | undefined {
    const { format, links } = this.sheet;
    const { data, error } = format.check(draft, links);
    for (const { path, message } of error?.issues ?? []) {
      const [field, part] = path;
      const place = typeof part === 'string' ? `${String(field)}.${part}` : String(field);
      const column = format.columns.find((candidate) => candidate.path.startsWith(place));
      this.refuse(
        column?.name,
        typeof part === 'number' ? `Entry ${part + 1}: ${message}` : message,
      );
    }
    return this.errors.length ? undefined : data;
  }

  private readCell(column: Column<Fields>, cell: string, draft: Fields): Partial<Fields> {
    const { headers, links, dateOrder } = this.sheet;
    const header = headers.get(column.name) ?? column.name;
    const warn = (message: string) => this.warnings.push(this.remark(column.name, message));
    try {
      refuseFailedFormula(cell);
      return column.read(cell, { ...links, draft, header, dateOrder, warn });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.refuse(column.name, error.message);
      return {};
    }
  }

  private remark(column: string | undefined, message: string): Remark {
    const header = column ? (this.sheet.headers.get(column) ?? column) : null;
    return { row: this.row.number, column: header, message };
  }
}
