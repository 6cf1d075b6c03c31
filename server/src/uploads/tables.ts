import { ASSET_KINDS, ASSET_STATUSES } from '@fernhour/domain';
import { integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow } from '../db/columns';

export const assetKind = pgEnum('asset_kind', ASSET_KINDS);
export const assetStatus = pgEnum('asset_status', ASSET_STATUSES);

/** An uploaded file and what was made of it. Once ready, an asset's files never change. */
export const assets = pgTable('assets', {
  id: uuid().primaryKey().defaultRandom(),
  kind: assetKind().notNull(),
  status: assetStatus().notNull(),
  fileName: text().notNull(),
  durationSec: integer(),
  /** Why it failed, in words for an editor. */
  problem: text(),
  createdAt: instantNow(),
});
