import { foldedWords } from '@fernhour/domain';
import type { ReactNode } from 'react';
import type { ListedKind, Rows } from '../api/records';
import { formatDay } from '../dates';
import type { IconName } from '../ui/Icon';
import type { Option } from '../ui/Select';

export type Listed = Rows[ListedKind];

interface Filter<Row> {
  /** Its name in the address. */
  key: string;
  label: string;
  /** The choice that turns it off. */
  anyLabel: string;
  options: Option<string>[];
  read(row: Row): string | null;
}

export interface Column<Row> {
  key: string;
  label: string;
  /** Its width, and the table widths at which it shows. */
  className: string;
  sortBy(row: Row): string | number | null;
  cell(row: Row): ReactNode;
}

/** What sets the list of items apart from the list of recipes. */
export interface ListLayout<Row> {
  filters: Filter<Row>[];
  columns: Column<Row>[];
  iconOf(row: Row): IconName;
  /** The line under the title. */
  summaryOf(row: Row): string;
  /** Searched besides the title and the summary. */
  keywordsOf?(row: Row): string[];
  badgeOf?(row: Row): ReactNode;
}

export const SHARED_FILTERS: Filter<Listed>[] = [
  {
    key: 'status',
    label: 'Status',
    anyLabel: 'Any status',
    options: [
      { value: 'published', label: 'Published' },
      { value: 'hidden', label: 'Hidden' },
    ],
    read: (row) => (row.published ? 'published' : 'hidden'),
  },
  {
    key: 'access',
    label: 'Access',
    anyLabel: 'Free or paid',
    options: [
      { value: 'free', label: 'Free' },
      { value: 'paid', label: 'Paid' },
    ],
    read: (row) => (row.free ? 'free' : 'paid'),
  },
];

export const UPDATED_COLUMN: Column<Listed> = {
  key: 'updated',
  label: 'Updated',
  className: 'w-28 @max-lg:hidden',
  sortBy: (row) => Date.parse(row.updatedAt),
  cell: (row) => formatDay(row.updatedAt),
};

const collator = new Intl.Collator('en-GB', { numeric: true, sensitivity: 'base' });

const compare = (a: string | number, b: string | number) =>
  typeof a === 'number' && typeof b === 'number' ? a - b : collator.compare(String(a), String(b));

/** Rows without a value go last either way, and ties keep their order. */
export function sortRows<Row>(
  rows: Row[],
  sortBy: Column<Row>['sortBy'],
  descending = false,
): Row[] {
  const direction = descending ? -1 : 1;
  return rows
    .map((row) => ({ row, value: sortBy(row) }))
    .sort(({ value: a }, { value: b }) => {
      if (a === b) return 0;
      if (a === null || b === null) return a === null ? 1 : -1;
      return direction * compare(a, b);
    })
    .map(({ row }) => row);
}

/** Folds every row's text once, and gives a test of whether a row holds each word of a query. */
export function searcher<Row>(rows: Row[], textOf: (row: Row) => string) {
  const texts = new Map(rows.map((row) => [row, foldedWords(textOf(row)).join(' ')]));
  return (query: string) => {
    const words = foldedWords(query);
    return (row: Row) => words.every((word) => texts.get(row)?.includes(word));
  };
}
