import type { RowChange } from '@fernhour/domain/ingest';
import { Fragment } from 'react';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ROW_NUMBER, Rows } from './Rows';

const LONG_COLUMNS = ['description', 'segments', 'ingredients', 'steps'];

function Change({ change: { title, action, cells } }: { change: RowChange }) {
  const isNew = action === 'add';
  const gist = cells.filter(({ column, to }) => to !== title && !LONG_COLUMNS.includes(column));
  return (
    <details open={!isNew} className="group">
      <summary className="grid min-h-11 grid-cols-[minmax(0,1fr)_auto_auto] items-center gap-x-2 rounded-sm">
        <span className="font-semibold">{title}</span>
        <Badge tone={isNew ? 'success' : 'warning'}>{isNew ? 'New' : 'Changed'}</Badge>
        <Icon name="chevronDown" size={16} className="mx-1 text-muted group-open:rotate-180" />
        <span className="col-span-full truncate text-sm text-muted group-open:hidden">
          {gist
            .slice(0, 3)
            .map(({ column, to }) => (/^(\d+|yes|no)$/.test(to) ? `${column}: ${to}` : to))
            .join(' · ')}
        </span>
      </summary>
      <dl className="grid gap-x-4 text-sm sm:grid-cols-[88px_1fr] sm:gap-y-1.5">
        {cells.map(({ column, from, to }) => (
          <Fragment key={column}>
            <dt className="text-muted max-sm:mt-1.5">{column}</dt>
            <dd className="flex flex-wrap gap-x-3 whitespace-pre-line">
              {from && <del className="text-muted">{from}</del>}
              <ins className="no-underline">{to || <i>empty</i>}</ins>
            </dd>
          </Fragment>
        ))}
      </dl>
    </details>
  );
}

export function Changes({ changes }: { changes: RowChange[] }) {
  if (changes.length === 0) return null;
  // What is overwritten deserves a look more than what is added.
  const rows = changes.toSorted((a, b) => Number(a.action === 'add') - Number(b.action === 'add'));
  return (
    <Card flush title="Changes">
      <Rows headings={['Row', 'Entry']} rows={rows}>
        {(change) => (
          <>
            <td className={ROW_NUMBER}>{change.row}</td>
            <td>
              <Change change={change} />
            </td>
          </>
        )}
      </Rows>
    </Card>
  );
}
