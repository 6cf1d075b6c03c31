import { existsSync } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { DISK_FULL, sizeProblem, sourceKeyOf, type UploadRequest } from '@fernhour/domain/ingest';
import { FileStore } from '@tus/file-store';
import { Upload } from '@tus/server';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { HttpError } from '../http/errors';
import { freeBytes, incomingDir, sourcePath } from './folders';
import { queueAssets } from './queue';
import { assets, type AssetRow } from './tables';

/** Left free by uploads, so that the files already waiting can still be processed. */
const RESERVE_BYTES = 100e6;

export async function openStore(mediaDir: string): Promise<FileStore> {
  const directory = incomingDir(mediaDir);
  // The store would make the folder itself, but a failure there cannot be caught.
  await mkdir(directory, { recursive: true });
  return new FileStore({ directory });
}

/** Queues an asset whose last byte has arrived. */
export async function finishUpload(db: Database, id: string): Promise<AssetRow | undefined> {
  const [asset] = await queueAssets(db, and(eq(assets.id, id), eq(assets.status, 'uploading')));
  return asset;
}

export async function retryAsset(db: Database, id: string): Promise<AssetRow | undefined> {
  const failed = and(eq(assets.id, id), eq(assets.status, 'failed'), eq(assets.retryable, true));
  const [asset] = await queueAssets(db, failed, { lostRuns: 0 });
  return asset;
}

/** Finds the asset of a file, or makes one with an empty upload. A rejected file starts afresh. */
function findOrCreate({ db, settings }: Context, file: UploadRequest): Promise<AssetRow> {
  const sourceKey = sourceKeyOf(file);
  return db.transaction(async (tx) => {
    const [fresh] = await tx
      .insert(assets)
      .values({ kind: file.kind, fileName: file.fileName, sourceKey, status: 'uploading' })
      .onConflictDoUpdate({
        target: assets.sourceKey,
        set: { status: 'uploading', problem: null },
        setWhere: and(eq(assets.status, 'failed'), eq(assets.retryable, false)),
      })
      .returning();
    const [asset] = await tx
      .update(assets)
      .set({ unusedSince: null })
      .where(eq(assets.sourceKey, sourceKey))
      .returning();
    if (!asset) throw new Error('The asset was not stored');
    // A restored backup can name an unfinished upload that its media folder lacks.
    const isLost =
      asset.status === 'uploading' && !existsSync(sourcePath(settings.MEDIA_DIR, asset.id));
    if (fresh || isLost) {
      const store = await openStore(settings.MEDIA_DIR);
      if ((await freeBytes(settings.MEDIA_DIR)) < file.bytes + RESERVE_BYTES) {
        throw new HttpError(507, 'disk_full', DISK_FULL);
      }
      await store.create(new Upload({ id: asset.id, size: file.bytes, offset: 0 }));
    }
    return asset;
  });
}

/** The asset for a file. While its status is `uploading`, bytes are still to be sent. */
export async function offerFile(context: Context, file: UploadRequest): Promise<AssetRow> {
  const problem = sizeProblem(file.kind, file.bytes);
  if (problem) throw new HttpError(file.bytes ? 413 : 400, 'file_size', problem);

  const asset = await findOrCreate(context, file);
  if (asset.status === 'failed') return (await retryAsset(context.db, asset.id)) ?? asset;
  if (asset.status !== 'uploading') return asset;
  // A server that stopped just after the last byte has left the upload whole but not queued.
  const { size } = await stat(sourcePath(context.settings.MEDIA_DIR, asset.id));
  return (size === file.bytes && (await finishUpload(context.db, asset.id))) || asset;
}
