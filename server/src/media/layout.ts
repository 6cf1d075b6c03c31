import { join } from 'node:path';
import { capQuality, type AssetKind, type VideoQuality } from '@fernhour/domain';

/*
 * MEDIA_DIR/covers/<asset>/   list.webp, detail.webp. Public.
 * MEDIA_DIR/streams/<asset>/  audio.m4a, or HLS masters beside a folder for each rendition. Signed.
 */

export const AUDIO_FILE = 'audio.m4a';

export const COVER_WIDTHS = { list: 480, detail: 1280 } as const;
type CoverSize = keyof typeof COVER_WIDTHS;

export const assetDir = (mediaDir: string, asset: { id: string; kind: AssetKind }): string =>
  join(mediaDir, asset.kind === 'cover' ? 'covers' : 'streams', asset.id);

export const coverUrl = (publicUrl: string, assetId: string, size: CoverSize): string =>
  `${publicUrl}/api/covers/${assetId}/${size}.webp`;

/** The master playlist for a choice of quality under a limit. */
export function masterFile(quality: VideoQuality, max: VideoQuality): string {
  if (quality !== 'auto') return `${capQuality(quality, max)}.m3u8`;
  return max === 'auto' || max === '1080' ? 'auto.m3u8' : `auto-${max}.m3u8`;
}
