import * as z from 'zod';
import { mediaMisfit, type Asset } from '../ingest/assets';
import type { ContentType } from '../vocabulary';

/** Where the newest upload for a slot stands. */
export const fileStateSchema = z.object({
  state: z.enum(['none', 'working', 'ready', 'failed']),
  problem: z.string().nullable(),
});
export type FileState = z.infer<typeof fileStateSchema>;

export function fileState(upload: Pick<Asset, 'status' | 'problem'> | null): FileState {
  if (!upload) return { state: 'none', problem: null };
  if (upload.status === 'failed') return { state: 'failed', problem: upload.problem };
  return { state: upload.status === 'ready' ? 'ready' : 'working', problem: null };
}

/** A file that was processed well has still failed an item that it does not suit. */
export function mediaState(
  type: ContentType,
  upload: Pick<Asset, 'status' | 'problem' | 'kind' | 'durationSec'> | null,
): FileState {
  const misfit = upload && mediaMisfit(type, upload);
  return misfit ? { state: 'failed', problem: misfit } : fileState(upload);
}
