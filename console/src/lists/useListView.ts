import { useMemo } from 'react';
import { useSearchParams } from 'react-router';
import { searcher, sortRows, type Listed, type ListLayout } from './view';

const PAGE_SIZE = 25;

const byTitle = (row: Listed) => row.title;

/** The rows that the address asks for: its search, filters, order and page. */
export function useListView<Row extends Listed>(rows: Row[], layout: ListLayout<Row>) {
  const [params, setParams] = useSearchParams();
  const query = params.get('q') ?? '';
  const column = layout.columns.find(({ key }) => key === params.get('sort'));
  const descending = params.get('order') === 'desc';
  const filters = layout.filters.map((filter) => ({ ...filter, value: params.get(filter.key) }));

  const sorted = useMemo(
    () => sortRows(rows, column?.sortBy ?? byTitle, descending),
    [rows, column, descending],
  );
  const holds = useMemo(
    () =>
      searcher(rows, (row) =>
        [row.title, layout.summaryOf(row), ...(layout.keywordsOf?.(row) ?? [])].join(' '),
      ),
    [rows, layout],
  );
  const matching = sorted
    .filter(holds(query))
    .filter((row) => filters.every(({ value, read }) => value === null || read(row) === value));

  const pages = Math.max(1, Math.ceil(matching.length / PAGE_SIZE));
  const page = Math.min(pages, Math.max(1, Math.trunc(Number(params.get('page'))) || 1));
  const start = (page - 1) * PAGE_SIZE;

  function change(changes: Record<string, string | null>) {
    const next = { ...Object.fromEntries(params), page: null, ...changes };
    const kept = Object.entries<string | null>(next).flatMap(([key, value]) =>
      value ? [[key, value]] : [],
    );
    setParams(new URLSearchParams(kept), { replace: true, preventScrollReset: !changes.page });
  }

  return {
    query,
    filters,
    sort: { key: column?.key ?? 'title', descending },
    matching,
    shown: matching.slice(start, start + PAGE_SIZE),
    paging: { page, pages, start },
    change,
    clear: () => change({ q: null, ...Object.fromEntries(filters.map(({ key }) => [key, null])) }),
  };
}

export type ListView<Row extends Listed> = ReturnType<typeof useListView<Row>>;
