import { countOf } from '@fernhour/domain';
import { useQuery } from '@tanstack/react-query';
import { rowsQuery, type ListedKind, type Rows } from '../api/records';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { LibraryList } from './LibraryList';
import type { Listed, ListLayout } from './view';

interface Props<Kind extends ListedKind> {
  kind: Kind;
  title: string;
  /** What belongs in this list. */
  about: string;
  icon: IconName;
  layout: ListLayout<Rows[Kind]>;
}

const tally = (kind: ListedKind, rows: Listed[]) =>
  `${countOf(rows.length, kind)}, ${rows.filter((row) => row.published).length} published`;

export function ListPage<Kind extends ListedKind>({
  kind,
  title,
  about,
  icon,
  layout,
}: Props<Kind>) {
  const query = useQuery(rowsQuery(kind));
  const importPath = `/import?kind=${kind}s`;
  const empty = (
    <Card>
      <EmptyState
        icon={icon}
        title={`No ${kind}s yet`}
        actions={<LinkButton to={importPath}>Start from a spreadsheet</LinkButton>}>
        Import a sheet with its folder of files, or add {kind}s one at a time. Members see nothing
        until you publish it.
      </EmptyState>
    </Card>
  );
  return (
    <Page
      title={title}
      description={query.data?.length ? tally(kind, query.data) : about}
      actions={
        <>
          <LinkButton to={importPath} icon="cloudUpload">
            Import
          </LinkButton>
          <LinkButton to="new" variant="primary" icon="add">
            New {kind}
          </LinkButton>
        </>
      }>
      <Loaded query={query}>
        {(rows) => (rows.length ? <LibraryList {...{ kind, title, rows, layout }} /> : empty)}
      </Loaded>
    </Page>
  );
}
