import { fileState } from '@fernhour/domain/editor';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../db/connect';
import { HttpError } from '../http/errors';
import { coverUrl } from '../media/layout';
import type { Settings } from '../settings';
import { UPLOAD_GONE } from '../uploads/problems';
import { assets, type AssetRow } from '../uploads/tables';

type Upload = Pick<AssetRow, 'id' | 'status' | 'problem'>;

/** Join this on a row's cover or photo, select `pictureColumns`, and hand them to `pictured`. */
export const picture = alias(assets, 'picture');

export const pictureColumns = { id: picture.id, status: picture.status, problem: picture.problem };

export const pictured = ({ PUBLIC_URL }: Settings, upload: Upload | null) => ({
  cover: fileState(upload),
  thumbUrl: upload?.status === 'ready' ? coverUrl(PUBLIC_URL, upload.id, 'list') : null,
});

/** Keeps an upload from changing or being swept until the transaction ends. */
export async function holdFile(tx: Transaction, id: string) {
  const [asset] = await tx.select().from(assets).where(eq(assets.id, id)).for('no key update');
  if (!asset) throw new HttpError(400, 'invalid', UPLOAD_GONE);
  return asset;
}

export async function holdPicture(tx: Transaction, id: string | null): Promise<void> {
  if (id && (await holdFile(tx, id)).kind !== 'cover') {
    throw new HttpError(400, 'invalid', 'A cover or photo must be a picture.');
  }
}
