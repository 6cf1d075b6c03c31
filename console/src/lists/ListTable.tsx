import { clsx } from 'clsx';
import { Link, useLocation } from 'react-router';
import { Badge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { Switch } from '../ui/Switch';
import { Thumb } from '../ui/Thumb';
import type { ListView } from './useListView';
import type { Column, Listed, ListLayout } from './view';

interface Props<Row extends Listed> {
  label: string;
  layout: ListLayout<Row>;
  view: ListView<Row>;
  selected: ReadonlySet<string>;
  onSelect(rows: Row[], isSelected: boolean): void;
  onPublish(rows: Row[], published: boolean): void;
}

function SortHeader<Row extends Listed>({
  column,
  view,
}: {
  column: Omit<Column<Row>, 'sortBy' | 'cell'>;
  view: ListView<Row>;
}) {
  const isSorted = view.sort.key === column.key;
  const direction = view.sort.descending ? 'descending' : 'ascending';
  const order = isSorted && !view.sort.descending ? 'desc' : null;
  return (
    <th
      scope="col"
      aria-sort={isSorted ? direction : undefined}
      className={clsx('py-0', column.className)}>
      <button
        type="button"
        onClick={() => view.change({ sort: column.key, order })}
        className={clsx(
          'flex min-h-11 min-w-11 items-center gap-1 rounded-sm hover:text-ink',
          isSorted && 'text-ink',
        )}>
        {column.label}
        {isSorted && <Icon name={view.sort.descending ? 'arrowDown' : 'arrowUp'} size={14} />}
      </button>
    </th>
  );
}

function TitleCell<Row extends Listed>({ row, layout }: { row: Row; layout: ListLayout<Row> }) {
  const { search } = useLocation();
  return (
    <th scope="row" className="relative pl-0 font-normal">
      <div className="flex items-center gap-3">
        <Thumb
          url={row.thumbUrl}
          icon={layout.iconOf(row)}
          className="size-11 rounded-md @max-sm:hidden"
        />
        <div className="min-w-0">
          <Link
            to={row.id}
            state={{ search }}
            className="line-clamp-2 rounded-sm font-semibold after:absolute after:inset-0 hover:text-accent-ink">
            {row.title}
          </Link>
          <div className="flex flex-wrap items-center gap-x-2 gap-y-0.5 text-sm text-muted">
            <span className="truncate">{layout.summaryOf(row)}</span>
            {row.free && <Badge tone="success">Free</Badge>}
            {layout.badgeOf?.(row)}
          </div>
        </div>
      </div>
    </th>
  );
}

export function ListTable<Row extends Listed>({
  label,
  layout,
  view,
  selected,
  onSelect,
  onPublish,
}: Props<Row>) {
  const ticked = view.shown.filter((row) => selected.has(row.id)).length;
  return (
    <table aria-label={label} className="data-table table-fixed">
      <thead>
        <tr>
          <th scope="col" className="w-13 p-1">
            <Checkbox
              label="Select this page"
              isSelected={ticked === view.shown.length}
              isIndeterminate={ticked > 0 && ticked < view.shown.length}
              onChange={(isSelected) => onSelect(view.shown, isSelected)}
            />
          </th>
          <SortHeader column={{ key: 'title', label: 'Title', className: 'pl-0' }} view={view} />
          {layout.columns.map((column) => (
            <SortHeader key={column.key} {...{ column, view }} />
          ))}
          <th scope="col" className="w-15 pl-0 @lg:w-22">
            <span className="float-right @lg:pr-2">Published</span>
          </th>
        </tr>
      </thead>
      <tbody>
        {view.shown.map((row) => (
          <tr
            key={row.id}
            className={selected.has(row.id) ? 'bg-accent-tint/50' : 'hover:bg-page/60'}>
            <td className="p-1">
              <Checkbox
                label={`Select ${row.title}`}
                isSelected={selected.has(row.id)}
                onChange={(isSelected) => onSelect([row], isSelected)}
              />
            </td>
            <TitleCell {...{ row, layout }} />
            {layout.columns.map(({ key, className, cell }) => (
              <td key={key} className={clsx('truncate text-sm text-muted', className)}>
                {cell(row)}
              </td>
            ))}
            <td className="pl-0 @lg:pl-6">
              <Switch
                hideLabel
                label={`Publish ${row.title}`}
                value={row.published}
                onChange={(published) => onPublish([row], published)}
              />
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
