import { and, eq, gte, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';
import { contentItems } from '../catalogue/tables';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { enqueue } from '../jobs/queue';
import { assetDir } from '../media/layout';
import { swapInReadyMedia } from './attach';
import { removeAll, removeSource, workDir } from './folders';
import { PICTURE_COLUMNS, releaseEarlierPictures } from './pictures';
import { queueAssets } from './queue';
import { assets, type AssetRow } from './tables';

/** A file that has taken down this many workers before is not given to another unasked. */
const MAX_LOST_RUNS = 2;

/** Well past the longest signed address, and time enough to resume an upload after a weekend. */
const KEEP_UNUSED = sql`interval '3 days'`;

const isSilent = and(
  eq(assets.status, 'processing'),
  lt(assets.heartbeatAt, sql`now() - interval '30 seconds'`),
);

// A worker can die between taking a job and claiming its asset.
const hasNoJob = and(
  eq(assets.status, 'queued'),
  sql`not exists (
    select from graphile_worker.jobs job where job.key = ${assets.id}::text and job.locked_at is null)`,
);

const isUsed = sql`${assets.id} in (${sql.join(
  [contentItems.mediaId, contentItems.pendingMediaId, ...PICTURE_COLUMNS].map(
    (column) => sql`select ${column} from ${column.table} where ${column} is not null`,
  ),
  sql` union all `,
)})`;

/** Takes over what dead workers left. The job queue itself would wait four hours for them. */
export async function rescueAssets({ db, settings }: Context): Promise<void> {
  const problem =
    'The server stopped three times while processing this file. It may need more memory.';
  const failed = await db
    .update(assets)
    .set({ status: 'failed', problem, retryable: true, runId: null })
    .where(and(isSilent, gte(assets.lostRuns, MAX_LOST_RUNS)))
    .returning();
  await queueAssets(db, isSilent, { lostRuns: sql`${assets.lostRuns} + 1` });
  await queueAssets(db, hasNoJob);
  await swapInReadyMedia(db);
  for (const { id } of failed) await removeAll(workDir(settings.MEDIA_DIR, id));
}

/** Deletes replaced media and abandoned uploads once nothing has referred to them for a while. */
export async function sweepAssets(db: Database): Promise<void> {
  const { unusedSince } = assets;
  await releaseEarlierPictures(db);
  await db
    .update(assets)
    .set({ unusedSince: null })
    .where(and(isUsed, isNotNull(unusedSince)));
  await db
    .update(assets)
    .set({ unusedSince: sql`now()` })
    .where(and(not(isUsed), isNull(unusedSince)));
  await db.transaction(async (tx) => {
    const deleted = await tx
      .delete(assets)
      .where(and(not(isUsed), lt(unusedSince, sql`now() - ${KEEP_UNUSED}`)))
      .returning({ id: assets.id, kind: assets.kind });
    // Files go only once their row has gone for good.
    for (const asset of deleted) await enqueue(tx, 'erase_asset', asset);
  });
}

export async function eraseAsset(
  mediaDir: string,
  asset: Pick<AssetRow, 'id' | 'kind'>,
): Promise<void> {
  await removeSource(mediaDir, asset.id);
  await removeAll(workDir(mediaDir, asset.id));
  await removeAll(assetDir(mediaDir, asset));
}
