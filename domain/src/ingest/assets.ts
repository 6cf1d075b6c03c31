import * as z from 'zod';
import { breaksWorkoutRule, WORKOUT_LENGTH_RULE } from '../editor/inputs';
import { formatClock, TYPE_LABELS } from '../labels';
import { idSchema, textSchema } from '../schemas/common';
import {
  ASSET_KINDS,
  ASSET_STATUSES,
  mediaKindOf,
  type AssetKind,
  type ContentType,
} from '../vocabulary';

const AUDIO_UPLOADS = {
  noun: 'an audio file',
  maxBytes: 4e9,
  extensions: ['mp3', 'm4a', 'wav', 'flac', 'aac', 'aif', 'aiff', 'caf', 'ogg', 'opus', 'wma'],
};

/** Extensions guide file pickers and name matching. What a file holds decides if it is accepted. */
export const UPLOADS: Record<AssetKind, typeof AUDIO_UPLOADS> = {
  audio: AUDIO_UPLOADS,
  loop: AUDIO_UPLOADS,
  video: {
    noun: 'a video',
    maxBytes: 20e9,
    extensions: ['mp4', 'mov', 'mkv', 'webm', 'm4v', 'avi', 'mts', 'mxf', 'wmv'],
  },
  cover: {
    noun: 'a picture',
    maxBytes: 50e6,
    extensions: ['jpg', 'png', 'webp', 'avif', 'jpeg', 'gif', 'tif', 'tiff'],
  },
};

/** Two files that agree in all three of these count as the same file. */
export const sourceFileSchema = z.object({
  fileName: textSchema(255).min(1, 'The file needs a name'),
  bytes: z.int().min(0),
  modifiedMs: z.int(),
});
export type SourceFile = z.infer<typeof sourceFileSchema>;

export const uploadRequestSchema = sourceFileSchema.extend({ kind: z.enum(ASSET_KINDS) });
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const sourceKeyOf = ({ kind, bytes, modifiedMs, fileName }: UploadRequest): string =>
  [kind, bytes, modifiedMs, fileName].join(':');

export const assetSchema = z.object({
  id: idSchema,
  kind: z.enum(ASSET_KINDS),
  status: z.enum(ASSET_STATUSES),
  fileName: z.string(),
  /** How much of the processing is done, from 0 to 100. */
  progress: z.int(),
  durationSec: z.int().nullable(),
  problem: z.string().nullable(),
  /** The failure was the server's, and the upload is kept for another try. */
  retryable: z.boolean(),
  previewUrl: z.string().nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

export function formatBytes(bytes: number): string {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} kB`;
  const [size, unit] = bytes < 1e9 ? [1e6, 'MB'] : [1e9, 'GB'];
  return `${Number((bytes / size).toFixed(1))} ${unit}`;
}

export const DISK_FULL = 'The server’s media disk is full. Have some space freed, then try again.';

/** Why a file of this size is refused, if it is. */
export function sizeProblem(kind: AssetKind, bytes: number): string | null {
  const { noun, maxBytes } = UPLOADS[kind];
  if (bytes === 0) return 'This file is empty.';
  return bytes > maxBytes ? `The limit for ${noun} is ${formatBytes(maxBytes)}.` : null;
}

export const assetKindOf = (type: ContentType): AssetKind =>
  type === 'sound' ? 'loop' : mediaKindOf(type);

/** Why an asset cannot be the media of an item of this type, if it cannot. */
export function mediaMisfit(
  type: ContentType,
  { kind, durationSec }: Pick<Asset, 'kind' | 'durationSec'>,
): string | null {
  const needed = assetKindOf(type);
  if (kind !== needed) {
    return `This file was uploaded for another type of item. Upload ${UPLOADS[needed].noun} for this ${TYPE_LABELS[type].toLowerCase()}.`;
  }
  return durationSec !== null && breaksWorkoutRule({ type, durationSec })
    ? `${WORKOUT_LENGTH_RULE}, and this video lasts ${formatClock(durationSec)}.`
    : null;
}

export const isPlayableAs = (
  type: ContentType,
  asset: Pick<Asset, 'kind' | 'status' | 'durationSec'>,
): boolean => asset.status === 'ready' && !mediaMisfit(type, asset);
