import { randomUUID } from 'node:crypto';
import { mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DISK_FULL } from '@fernhour/domain/ingest';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { codeOf } from '../errorCode';
import { assetDir } from '../media/layout';
import { swapInReadyMedia } from './attach';
import { convertAudio } from './convert/audio';
import { convertCover } from './convert/cover';
import { convertVideo } from './convert/video';
import { removeAll, removeSource, sourcePath, workDir } from './folders';
import { BadFile, Interrupted, ServerTrouble } from './problems';
import { queueAssets } from './queue';
import { assets, type AssetRow } from './tables';

const CONVERTERS = {
  audio: convertAudio,
  loop: convertAudio,
  video: convertVideo,
  cover: convertCover,
};

const HEARTBEAT_MS = 2000;

function explain(error: unknown): string {
  if (error instanceof BadFile || error instanceof ServerTrouble) return error.message;
  if (codeOf(error) === 'ENOSPC') return DISK_FULL;
  return 'The server could not process this file. Retry, and if it fails again, its log says why.';
}

/** Reports progress until stopped. `lost` fires if the asset has been given to another run. */
function startHeartbeat({ db, log }: Context, held: SQL | undefined) {
  const lost = new AbortController();
  let progress = 0;
  const beat = async () => {
    const { rowCount } = await db
      .update(assets)
      .set({ progress, heartbeatAt: sql`now()` })
      .where(held);
    if (rowCount === 0) lost.abort();
  };
  const timer = setInterval(
    () => beat().catch((err) => log.warn({ err }, 'A heartbeat was missed')),
    HEARTBEAT_MS,
  );
  return {
    lost: lost.signal,
    onProgress: (fraction: number) => (progress = Math.min(99, Math.floor(100 * fraction))),
    stop: () => clearInterval(timer),
  };
}

/** Records a run's outcome and moves its files under one lock, unless it has lost the asset. */
function settle(
  { db, settings: { MEDIA_DIR } }: Context,
  held: SQL | undefined,
  outDir: string,
  outcome: Partial<AssetRow>,
): Promise<AssetRow | undefined> {
  return db.transaction(async (tx) => {
    const [asset] = await tx
      .update(assets)
      .set({ ...outcome, runId: null })
      .where(held)
      .returning();
    if (!asset) return undefined;
    if (asset.status === 'ready') {
      const target = assetDir(MEDIA_DIR, asset);
      // An earlier run may have got this far and died before it could commit.
      await removeAll(target);
      await mkdir(dirname(target), { recursive: true });
      await rename(outDir, target);
    } else if (!asset.retryable) {
      await removeSource(MEDIA_DIR, asset.id);
    }
    await removeAll(workDir(MEDIA_DIR, asset.id));
    return asset;
  });
}

/** Turns a queued upload into a ready or a failed asset. `stopping` puts it back in the queue. */
export async function processAsset(
  context: Context,
  id: string,
  stopping: AbortSignal,
): Promise<void> {
  const {
    db,
    log,
    settings: { MEDIA_DIR },
  } = context;
  const runId = randomUUID();
  const [asset] = await db
    .update(assets)
    .set({ status: 'processing', runId, heartbeatAt: sql`now()` })
    .where(and(eq(assets.id, id), eq(assets.status, 'queued')))
    .returning();
  if (!asset) return;

  const held = and(eq(assets.id, id), eq(assets.runId, runId));
  const outDir = join(workDir(MEDIA_DIR, id), runId);
  const { lost, onProgress, stop } = startHeartbeat(context, held);
  const signal = AbortSignal.any([stopping, lost]);
  try {
    await removeAll(workDir(MEDIA_DIR, id));
    await mkdir(outDir, { recursive: true });
    const { kind } = asset;
    const source = sourcePath(MEDIA_DIR, id);
    const durationSec = await CONVERTERS[kind]({ kind, source, outDir, signal, onProgress });
    if (await settle(context, held, outDir, { status: 'ready', progress: 100, durationSec })) {
      await Promise.all([swapInReadyMedia(db), removeSource(MEDIA_DIR, id)]);
    }
  } catch (err) {
    if (signal.aborted) {
      await removeAll(outDir);
      await queueAssets(db, held);
      return;
    }
    // Once its heartbeat has stopped, it is rescued like a dead worker's run.
    if (err instanceof Interrupted) return log.warn({ err, assetId: id }, 'FFmpeg was stopped');
    const retryable = !(err instanceof BadFile);
    log[retryable ? 'error' : 'info']({ err, assetId: id }, 'An upload could not be processed');
    await settle(context, held, outDir, { status: 'failed', problem: explain(err), retryable });
  } finally {
    stop();
  }
}
