import { countOf } from '@fernhour/domain';
import { tally, type ImportReport, type Remark, type RowChange } from '@fernhour/domain/ingest';

const remarkLine =
  (label: string) =>
  ({ row, column, message }: Remark) =>
    `${label} in row ${row}${column ? `, column ${column}` : ''}: ${message}`;

const changeLines = ({ action, title, cells }: RowChange) => [
  `${action === 'add' ? 'Add' : 'Change'} ${title}`,
  ...cells.map(
    ({ column, from, to }) =>
      `  ${column}: ${action === 'add' ? '' : `${from || '(empty)'} → `}${to || '(empty)'}`,
  ),
];

function verdict(report: ImportReport): string {
  const { kind, applied, errors, files } = report;
  if (errors.length) return `Nothing was imported: ${countOf(errors.length, 'error')}.`;
  const { added, changed, unchanged } = tally(report);
  if (applied)
    return `Imported ${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged.`;
  const toCopy = countOf(files.filter(({ uploaded }) => !uploaded).length, 'file');
  return `Dry run of ${kind}: ${added} to add, ${changed} to change, ${unchanged} unchanged, ${toCopy} to copy.`;
}

/** A report for a terminal, where control characters from a sheet must not act. */
export const reportText = (report: ImportReport): string =>
  [
    ...report.changes.flatMap(changeLines),
    ...report.notes,
    ...report.warnings.map(remarkLine('Warning')),
    ...report.errors.map(remarkLine('Error')),
    ...(report.ambiguousDate && report.errors.length
      ? ['Give the order with --date-order dmy or --date-order mdy.']
      : []),
    verdict(report),
  ]
    .map((line) => line.replaceAll('\n', ' ↵ ').replace(/\p{Cc}/gu, ' '))
    .join('\n');
