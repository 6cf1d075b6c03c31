import { useState } from 'react';
import type { ListedKind } from '../api/records';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListFilters } from './ListFilters';
import { ListTable } from './ListTable';
import { PublishReportDialog } from './PublishReportDialog';
import { SelectionBar } from './SelectionBar';
import { useListView, type ListView } from './useListView';
import { usePublishing } from './usePublishing';
import type { Listed, ListLayout } from './view';

function Pager<Row extends Listed>({ view }: { view: ListView<Row> }) {
  const { page, pages, start } = view.paging;
  const turnTo = (next: number) => view.change({ page: String(next) });
  return (
    <nav aria-label="Pages" className="flex min-h-14 items-center border-t pr-2 pl-4">
      <p role="status" className="grow text-sm text-muted">
        {start + 1}–{start + view.shown.length} of {view.matching.length}
      </p>
      {pages > 1 && (
        <>
          <IconButton
            label="Previous page"
            icon="chevronBack"
            isDisabled={page === 1}
            onPress={() => turnTo(page - 1)}
          />
          <IconButton
            label="Next page"
            icon="chevronForward"
            isDisabled={page === pages}
            onPress={() => turnTo(page + 1)}
          />
        </>
      )}
    </nav>
  );
}

interface Props<Row> {
  kind: ListedKind;
  title: string;
  rows: Row[];
  layout: ListLayout<Row>;
}

export function LibraryList<Row extends Listed>({ kind, title, rows, layout }: Props<Row>) {
  const view = useListView(rows, layout);
  const { publish, report, dismissReport } = usePublishing(kind);
  const [selected, setSelected] = useState(new Set<string>());
  // A ticked row that a filter has since left out is never acted on.
  const chosen = view.matching.filter((row) => selected.has(row.id));

  function select(some: Row[], isSelected: boolean) {
    const next = new Set(selected);
    for (const { id } of some) next[isSelected ? 'add' : 'delete'](id);
    setSelected(next);
  }

  return (
    <>
      <ListFilters noun={kind} view={view} />
      {chosen.length > 0 && (
        <SelectionBar
          noun={kind}
          count={chosen.length}
          total={view.matching.length}
          onSelectAll={() => select(view.matching, true)}
          onClear={() => select(rows, false)}
          onPublish={(published) => {
            publish(chosen, published);
            select(rows, false);
          }}
        />
      )}
      <Card flush className="@container">
        {view.matching.length ? (
          <>
            <ListTable
              label={title}
              {...{ layout, view, selected }}
              onSelect={select}
              onPublish={publish}
            />
            <Pager view={view} />
          </>
        ) : (
          <EmptyState
            icon="search"
            title={
              view.query ? `Nothing found for '${view.query}'` : 'Nothing matches these filters'
            }
            actions={<Button onPress={view.clear}>Clear search and filters</Button>}>
            Try fewer words, or fewer filters.
          </EmptyState>
        )}
      </Card>
      {report && <PublishReportDialog report={report} onClose={dismissReport} />}
    </>
  );
}
