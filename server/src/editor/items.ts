import {
  fileState,
  itemInputSchema,
  itemRowSchema,
  whyNotPublishable,
  type ItemInput,
  type ItemRow,
} from '@fernhour/domain/editor';
import { mediaMisfit } from '@fernhour/domain/ingest';
import { eq, getTableColumns } from 'drizzle-orm';
import { breathPatterns, contentItems, trainers } from '../catalogue/tables';
import type { Transaction } from '../db/connect';
import { HttpError } from '../http/errors';
import { attachMedia } from '../uploads/attach';
import { keepEarlierPicture } from '../uploads/pictures';
import { assets } from '../uploads/tables';
import { holdFile, holdPicture } from './files';
import { listItems, newestMediaId, sharedColumns } from './itemRows';
import type { Publishable } from './publishing';

const { contentId, ...patternColumns } = getTableColumns(breathPatterns);

/** The file that members play now, if it still suits the item's type. */
async function playingFile(tx: Transaction, id: string, { type }: ItemInput) {
  const [asset] = await tx
    .select(getTableColumns(assets))
    .from(contentItems)
    .innerJoin(assets, eq(assets.id, contentItems.mediaId))
    .where(eq(contentItems.id, id));
  return asset && !mediaMisfit(type, asset) ? asset : null;
}

/** The item's media columns. A file's own length always replaces the one that was sent. */
async function mediaColumns(tx: Transaction, id: string, item: ItemInput) {
  const chosen = item.mediaId ? await holdFile(tx, item.mediaId) : null;
  if (chosen?.status === 'ready') {
    const measured = itemInputSchema.safeParse({ ...item, durationSec: chosen.durationSec });
    const fault = mediaMisfit(item.type, chosen) ?? measured.error?.issues[0]?.message;
    if (fault) throw new HttpError(400, 'invalid', fault);
  }

  const playing = chosen && (await playingFile(tx, id, item));
  const media = {
    durationSec: playing?.durationSec ?? item.durationSec,
    ...(await attachMedia(tx, { type: item.type, mediaId: playing?.id ?? null }, item.mediaId)),
  };

  const standing = { type: item.type, playingId: media.mediaId, media: fileState(chosen) };
  const reason = item.published && whyNotPublishable(standing);
  if (reason) throw new HttpError(409, 'not_ready', `This item cannot be published. ${reason}`);
  return media;
}

async function holdTrainer(tx: Transaction, id: string) {
  const [trainer] = await tx.select().from(trainers).where(eq(trainers.id, id)).for('key share');
  if (!trainer) throw new HttpError(400, 'invalid', 'That trainer was deleted. Choose another.');
}

export const itemSubject: Publishable<ItemInput, ItemRow> = {
  kind: 'item',
  table: contentItems,
  inputSchema: itemInputSchema,
  rowSchema: itemRowSchema,
  whenInUse: 'Members have played this item, and their history needs it. Hide it instead.',
  titleOf: (item) => item.title,
  list: listItems,
  whyNotPublishable,

  async read(db, id) {
    const [row] = await db
      .select({
        ...sharedColumns,
        version: contentItems.version,
        description: contentItems.description,
        coverId: contentItems.coverId,
        mediaId: newestMediaId,
        segments: contentItems.segments,
        breathPattern: patternColumns,
      })
      .from(contentItems)
      .leftJoin(breathPatterns, eq(contentId, contentItems.id))
      .where(eq(contentItems.id, id));
    return row;
  },

  async holdFiles(tx, { coverId, mediaId }) {
    await holdPicture(tx, coverId);
    if (mediaId) await holdFile(tx, mediaId);
  },

  async write(tx, id, item) {
    const { breathPattern, ...fields } = item;
    if (item.trainerId) await holdTrainer(tx, item.trainerId);
    const set = { ...fields, ...(await mediaColumns(tx, id, item)) };
    await tx
      .insert(contentItems)
      .values({ id, ...set })
      .onConflictDoUpdate({
        target: contentItems.id,
        set: { ...set, ...keepEarlierPicture(contentItems) },
      });
    await tx.delete(breathPatterns).where(eq(contentId, id));
    if (breathPattern) await tx.insert(breathPatterns).values({ contentId: id, ...breathPattern });
  },
};
