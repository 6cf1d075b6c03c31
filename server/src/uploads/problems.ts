import type { AssetKind } from '@fernhour/domain';
import { UPLOADS } from '@fernhour/domain/ingest';

/** The file itself is at fault, so another try cannot help. The message is for an editor. */
export class BadFile extends Error {}

/** The server is at fault, so the upload is kept for Retry. The message is for an editor. */
export class ServerTrouble extends Error {}

/** FFmpeg was stopped from outside, as when the whole service is restarted. */
export class Interrupted extends Error {}

export function unreadable(kind: AssetKind, cause?: unknown): BadFile {
  const { noun, extensions } = UPLOADS[kind];
  const formats = extensions.slice(0, 2).map((extension) => extension.toUpperCase());
  return new BadFile(
    `This file is damaged, or is not ${noun}. Export it again as ${formats.join(' or ')} and upload that.`,
    { cause },
  );
}

export const UPLOAD_GONE = 'That upload is gone. Upload the file again.';
