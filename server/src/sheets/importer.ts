import { randomUUID } from 'node:crypto';
import { countOf } from '@fernhour/domain';
import {
  findDateOrder,
  planImport,
  type ImportOptions,
  type ImportReport,
  type Links,
  type Write,
} from '@fernhour/domain/ingest';
import { sql } from 'drizzle-orm';
import { trainers } from '../catalogue/tables';
import { inChunks } from '../db/chunks';
import type { Queryable } from '../db/connect';
import { recordChanges, type Author } from '../editor/changes';
import { openSheet, type OpenSheet } from './open';
import { loadLinks, withShelf, type Shelf } from './shelves';

async function store<Fields>(
  tx: Queryable,
  shelf: Shelf<Fields>,
  writes: Write<Fields>[],
  links: Links,
  author: Author,
): Promise<void> {
  const { added } = links.trainers;
  await inChunks(added, (chunk) => tx.insert(trainers).values(chunk));
  await recordChanges(
    tx,
    author,
    added.map(({ id, name }) => ({
      kind: 'trainer',
      subjectId: id,
      title: name,
      action: 'created',
    })),
  );

  const identified = writes.map((write) => ({ ...write, id: write.id ?? randomUUID() }));
  // Members see the newest first, so dating new records downwards keeps the sheet's order.
  const now = Date.now();
  const records = identified.map(({ id, record }, at) => ({
    ...record,
    id,
    createdAt: new Date(now - at),
  }));
  await inChunks(records, (chunk) => shelf.save(tx, chunk));
  await recordChanges(
    tx,
    author,
    identified.map(({ id, title, action, fields }) => ({
      kind: shelf.subject,
      subjectId: id,
      title,
      action: action === 'add' ? 'created' : 'updated',
      fields,
    })),
  );
}

function notesOf({ table: { unknownColumns }, notes }: OpenSheet, links: Links): string[] {
  const names = links.trainers.added.map(({ name }) => name);
  const listed = (entries: string[], noun: string, fate: string) =>
    entries.length ? [`${countOf(entries.length, noun)} ${fate}: ${entries.join(', ')}.`] : [];
  return [
    ...notes,
    ...listed(unknownColumns, 'unknown column', 'left out'),
    ...listed(names, 'new trainer', 'to add'),
  ];
}

/**
 * Reports what a sheet changes and, unless it is a dry run, applies all of it. Nothing is applied
 * while any row has an error or any file is still to be uploaded.
 */
export async function importSheet(
  db: Queryable,
  bytes: Buffer,
  options: ImportOptions,
  author: Author,
): Promise<ImportReport> {
  const sheet = await openSheet(bytes, options.tab);
  const { kind, headers, rows } = sheet.table;
  const dates = findDateOrder(rows.flatMap(({ cells }) => cells.get('date') ?? []));
  const dateOrder = options.dateOrder ?? dates.order;

  return withShelf(kind, (shelf) =>
    db.transaction(async (tx) => {
      // Other writers wait, so that the plan is still true when it is stored. Readers do not.
      if (!options.dryRun)
        await tx.execute(sql`lock table ${trainers}, ${shelf.table} in share row exclusive mode`);
      const stored = await shelf.load(tx);
      const links = await loadLinks(tx, options.files);
      const { writes, ...plan } = planImport(rows, stored, {
        format: shelf.format,
        headers,
        links,
        dateOrder,
      });

      const files = links.files.matched;
      const applied =
        !options.dryRun && !plan.errors.length && files.every(({ uploaded }) => uploaded);
      if (applied) await store(tx, shelf, writes, links, author);
      return {
        ...plan,
        kind,
        applied,
        files,
        missingFiles: links.files.missing.size,
        tabs: sheet.tabs,
        ambiguousDate: dates.ambiguous ?? null,
        changes: writes.map(({ row, title, action, cells }) => ({ row, title, action, cells })),
        notes: notesOf(sheet, links),
      };
    }),
  );
}
