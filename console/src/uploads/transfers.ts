import type { AssetKind } from '@fernhour/domain';
import { DISK_FULL, type Asset, type SourceFile } from '@fernhour/domain/ingest';
import { DetailedError, Upload } from 'tus-js-client';
import { create } from 'zustand';
import { authHeaders, queryClient } from '../api/client';
import { assetQuery, postAsset } from './useAsset';

/** A file that this tab is sending, or has failed to send. */
export interface Transfer {
  file: File;
  sent: number;
  problem?: string;
}

// Small enough for a proxy's limit on a request's size.
const CHUNK_BYTES = 16e6;
const RETRY_DELAYS_MS = [0, 1000, 3000, 5000, 10_000, 20_000, 30_000];
const FINAL_STATUSES = [401, 403, 404, 413, 507];

/** By asset id. Transfers belong to the tab, so they go on when the editor opens another page. */
export const useTransfers = create<Record<string, Transfer | undefined>>(() => ({}));

const running = new Map<string, { done: Promise<boolean>; stop: AbortController }>();

addEventListener('beforeunload', (event) => {
  if (running.size) event.preventDefault();
});

export const describeFile = (file: File): SourceFile => ({
  fileName: file.name,
  bytes: file.size,
  modifiedMs: file.lastModified,
});

/** The server's asset for a file. Its status is `uploading` unless the server has it already. */
export const offerFile = (file: File, kind: AssetKind): Promise<Asset> =>
  postAsset('/editor/assets', { ...describeFile(file), kind });

const statusOf = (error: unknown) =>
  (error instanceof DetailedError && error.originalResponse?.getStatus()) || 0;

function sendBytes(id: string, file: File, signal: AbortSignal): Promise<unknown> {
  return new Promise((onSuccess, onError) => {
    const upload = new Upload(file, {
      uploadUrl: `/api/editor/uploads/${id}`,
      headers: authHeaders(),
      chunkSize: CHUNK_BYTES,
      storeFingerprintForResuming: false,
      retryDelays: RETRY_DELAYS_MS,
      onShouldRetry: (error) => !FINAL_STATUSES.includes(statusOf(error)),
      onProgress: (sent) => useTransfers.setState({ [id]: { file, sent } }),
      onSuccess,
      onError,
    });
    signal.addEventListener('abort', () => void upload.abort().finally(onError));
    upload.start();
  });
}

/** The server has the last word: it may have had the last byte of a request that seemed to fail. */
async function hasArrived({ id, kind }: Asset, file: File): Promise<boolean> {
  const { status } = await queryClient.fetchQuery({ ...assetQuery(id), staleTime: 0 });
  return status !== 'uploading' || (await offerFile(file, kind)).status !== 'uploading';
}

async function transfer(asset: Asset, file: File, signal: AbortSignal): Promise<boolean> {
  const { id } = asset;
  const sent = () => useTransfers.getState()[id]?.sent ?? 0;
  useTransfers.setState({ [id]: { file, sent: sent() } });
  const failure = await sendBytes(id, file, signal).then(() => 0, statusOf);
  const arrived = !signal.aborted && (await hasArrived(asset, file).catch(() => false));
  const problem =
    failure === 507
      ? DISK_FULL
      : 'The upload stopped. Check your connection and that the file has not been moved, then try again.';
  useTransfers.setState({ [id]: arrived ? undefined : { file, sent: sent(), problem } });
  return arrived;
}

/** Sends what the server lacks of an offered file, and says whether all of it has arrived. */
export function sendFile(asset: Asset, file: File): Promise<boolean> {
  if (asset.status !== 'uploading') return Promise.resolve(true);
  const underway = running.get(asset.id);
  if (underway) return underway.done;
  const stop = new AbortController();
  const done = transfer(asset, file, stop.signal).finally(() => running.delete(asset.id));
  running.set(asset.id, { done, stop });
  return done;
}

/** What has been sent stays on the server, to be resumed. */
export const stopSending = (id: string): void => running.get(id)?.stop.abort();
