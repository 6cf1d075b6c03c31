import { mediaState, type ItemRow } from '@fernhour/domain/editor';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { contentItems } from '../catalogue/tables';
import type { Queryable } from '../db/connect';
import type { Settings } from '../settings';
import { assets } from '../uploads/tables';
import { picture, pictureColumns, pictured } from './files';

export const newestMediaId = sql<
  string | null
>`coalesce(${contentItems.pendingMediaId}, ${contentItems.mediaId})`;

const { id, title, type, trainerId, style, equipment, tags, durationSec, free, published } =
  getTableColumns(contentItems);

/** The columns that the list and the form both show. */
export const sharedColumns = {
  title,
  type,
  trainerId,
  style,
  equipment,
  tags,
  durationSec,
  free,
  published,
};

export async function listItems(
  { db, settings }: { db: Queryable; settings: Settings },
  where?: SQL,
): Promise<ItemRow[]> {
  const rows = await db
    .select({
      ...sharedColumns,
      id,
      updatedAt: contentItems.updatedAt,
      playingId: contentItems.mediaId,
      lastMarkerSec: sql<number | null>`(
        select max((marker ->> 'startSec')::int)
        from jsonb_array_elements(${contentItems.segments}) marker)`,
      cover: pictureColumns,
      upload: {
        id: assets.id,
        status: assets.status,
        problem: assets.problem,
        kind: assets.kind,
        durationSec: assets.durationSec,
      },
    })
    .from(contentItems)
    .leftJoin(picture, eq(picture.id, contentItems.coverId))
    .leftJoin(assets, eq(assets.id, newestMediaId))
    .where(where)
    .orderBy(title, id);

  return rows.map(({ cover, upload, ...row }) => ({
    ...row,
    ...pictured(settings, cover),
    updatedAt: row.updatedAt.toISOString(),
    media: mediaState(row.type, upload),
  }));
}
