import { ASSET_KINDS, ASSET_STATUSES } from '@fernhour/domain';
import { boolean, integer, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, instantNow } from '../db/columns';

export const assetKind = pgEnum('asset_kind', ASSET_KINDS);
export const assetStatus = pgEnum('asset_status', ASSET_STATUSES);

/** An uploaded file and what was made of it. Once ready, an asset's files never change. */
export const assets = pgTable('assets', {
  id: uuid().primaryKey().defaultRandom(),
  kind: assetKind().notNull(),
  status: assetStatus().notNull(),
  fileName: text().notNull(),
  /** Recognises the same file when it is offered again. */
  sourceKey: text().unique(),
  durationSec: integer(),
  progress: smallint().notNull().default(0),
  /** Why it failed, in words for an editor. */
  problem: text(),
  retryable: boolean().notNull().default(false),
  /** The one run of processing that may finish it. The run holds it while its heart beats. */
  runId: uuid(),
  heartbeatAt: instant(),
  lostRuns: smallint().notNull().default(0),
  /** When a sweep first found that nothing refers to it. */
  unusedSince: instant(),
  createdAt: instantNow(),
});

export type AssetRow = typeof assets.$inferSelect;
