import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SHEET_KINDS, type SheetKind } from '@fernhour/domain/ingest';
import { contentItems, recipes, trainers } from '@fernhour/server/catalogue/tables';
import type { Context } from '@fernhour/server/context';
import type { Queryable } from '@fernhour/server/db/connect';
import { importSheet } from '@fernhour/server/sheets/importer';
import { reportText } from '@fernhour/server/sheets/reportText';
import { assets } from '@fernhour/server/uploads/tables';
import { inArray } from 'drizzle-orm';
import { installFiles, sampleAssets } from './assets';
import { SAMPLES_DIR } from './paths';
import { readSheets } from './sheets';

async function importAndPublish(tx: Queryable, kind: SheetKind): Promise<void> {
  const sheet = await readFile(join(SAMPLES_DIR, `${kind}.csv`));
  const report = await importSheet(tx, sheet, { dryRun: false }, { via: 'operator' });
  if (!report.applied)
    throw new Error(`${kind}.csv\n${reportText({ ...report, changes: [], warnings: [] })}`);
  if (kind === 'affirmations') return;

  const table = kind === 'items' ? contentItems : recipes;
  const titles = report.changes.map(({ title }) => title);
  await tx.update(table).set({ published: true }).where(inArray(table.title, titles));
}

/** Publishes the sample library once for each database, so an editor's changes outlast a restart. */
export async function loadSamples({ db, settings }: Context): Promise<void> {
  const files = sampleAssets();
  await installFiles(settings.MEDIA_DIR, files);
  await db.transaction(async (tx) => {
    // The importer finds these ready-made assets by name, as it would earlier uploads.
    const added = await tx.insert(assets).values(files).onConflictDoNothing().returning();
    if (added.length < files.length) return;
    await tx.insert(trainers).values(
      readSheets().trainers.map(({ name, bio, photo }) => ({
        name,
        bio,
        photoId: files.find(({ fileName }) => fileName === photo)?.id,
      })),
    );
    for (const kind of SHEET_KINDS) await importAndPublish(tx, kind);
  });
}
