import { rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';

/*
 * MEDIA_DIR/incoming/<asset>     The upload, beside tus's <asset>.json, until it is processed.
 * MEDIA_DIR/work/<asset>/<run>/  A run's output, moved into place whole once it is complete.
 */

export const incomingDir = (mediaDir: string): string => join(mediaDir, 'incoming');

export const sourcePath = (mediaDir: string, assetId: string): string =>
  join(incomingDir(mediaDir), assetId);

export const workDir = (mediaDir: string, assetId: string): string =>
  join(mediaDir, 'work', assetId);

// A killed worker's FFmpeg may still be writing into the folder, hence the retries.
export const removeAll = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true, maxRetries: 5 });

export async function removeSource(mediaDir: string, assetId: string): Promise<void> {
  const path = sourcePath(mediaDir, assetId);
  await Promise.all([path, `${path}.json`].map(removeAll));
}

export async function freeBytes(mediaDir: string): Promise<number> {
  const { bavail, bsize } = await statfs(mediaDir);
  return bavail * bsize;
}
