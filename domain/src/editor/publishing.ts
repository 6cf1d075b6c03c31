import * as z from 'zod';
import { idSchema } from '../schemas/common';
import type { ItemRow } from './rows';

export const MAX_PUBLISHED_AT_ONCE = 20_000;

export const publishRequestSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_PUBLISHED_AT_ONCE, 'Select fewer at a time'),
  published: z.boolean(),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const publishResultSchema = z.object({
  /** How many now stand as asked, whether or not they already did. */
  done: z.int(),
  refused: z.array(z.object({ id: idSchema, title: z.string().nullable(), reason: z.string() })),
});
export type PublishResult = z.infer<typeof publishResultSchema>;

export function whyNotPublishable(
  item: Pick<ItemRow, 'type' | 'playingId' | 'media'>,
): string | null {
  if (item.type === 'breathwork' || item.playingId) return null;
  if (item.media.state === 'none') return 'It has no recording yet.';
  if (item.media.state !== 'failed') return 'Its recording is still being prepared.';
  return `Its recording could not be used. ${item.media.problem ?? ''}`.trim();
}
