import type { SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connect';
import { enqueue } from '../jobs/queue';
import { assets, type AssetRow } from './tables';

// Quick work goes first, so that a cover never waits behind an afternoon of video.
const PRIORITY = { cover: 0, audio: 1, loop: 1, video: 2 };

/** Puts the matching assets in line for processing. */
export function queueAssets(
  db: Database,
  which: SQL | undefined,
  also: PgUpdateSetSource<typeof assets> = {},
): Promise<AssetRow[]> {
  return db.transaction(async (tx) => {
    const queued = await tx
      .update(assets)
      .set({ status: 'queued', progress: 0, problem: null, retryable: false, runId: null, ...also })
      .where(which)
      .returning();
    for (const { id, kind } of queued) {
      await enqueue(tx, 'process_asset', { id }, { key: id, priority: PRIORITY[kind] });
    }
    return queued;
  });
}
