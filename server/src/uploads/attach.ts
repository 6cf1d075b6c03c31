import type { ContentType } from '@fernhour/domain';
import { isPlayableAs, mediaMisfit } from '@fernhour/domain/ingest';
import { and, eq } from 'drizzle-orm';
import { contentItems } from '../catalogue/tables';
import type { Database, Queryable } from '../db/connect';
import { HttpError } from '../http/errors';
import { UPLOAD_GONE } from './problems';
import { assets, type AssetRow } from './tables';

interface Holder {
  type: ContentType;
  mediaId: string | null;
}

interface MediaColumns {
  mediaId: string | null;
  pendingMediaId: string | null;
  durationSec?: number | null;
}

/** An asset that is ready and fits the item plays at once. Any other waits behind the old media. */
const mediaColumns = (item: Holder, asset: AssetRow): MediaColumns =>
  isPlayableAs(item.type, asset)
    ? { mediaId: asset.id, pendingMediaId: null, durationSec: asset.durationSec }
    : { mediaId: item.mediaId, pendingMediaId: asset.id };

/** The columns to write, in the same transaction, to give an item the chosen asset or none. */
export async function attachMedia(
  tx: Queryable,
  item: Holder,
  assetId: string | null,
): Promise<MediaColumns> {
  if (!assetId) return { mediaId: null, pendingMediaId: null };
  // The write locks the row, so that the asset can neither turn ready nor be swept unnoticed.
  const [asset] = await tx
    .update(assets)
    .set({ unusedSince: null })
    .where(eq(assets.id, assetId))
    .returning();
  if (!asset) throw new HttpError(400, 'invalid', UPLOAD_GONE);
  const wrongKind = mediaMisfit(item.type, { kind: asset.kind, durationSec: null });
  if (wrongKind) throw new HttpError(400, 'invalid', wrongKind);
  return mediaColumns(item, asset);
}

/** Gives items the media that they were waiting for. Their versions stay, so open forms still save. */
export async function swapInReadyMedia(db: Database): Promise<void> {
  const { id, type, mediaId, pendingMediaId } = contentItems;
  const waiting = await db
    .select({ item: { id, type, mediaId }, asset: assets })
    .from(contentItems)
    .innerJoin(assets, and(eq(assets.id, pendingMediaId), eq(assets.status, 'ready')));
  for (const { item, asset } of waiting) {
    const columns = mediaColumns(item, asset);
    if (columns.pendingMediaId) continue;
    await db
      .update(contentItems)
      .set(columns)
      .where(and(eq(id, item.id), eq(type, item.type), eq(pendingMediaId, asset.id)));
  }
}
