import { timingSafeEqual } from 'node:crypto';
import { LIMITS, type AssetKind, type MediaQuery, type SignedMedia } from '@fernhour/domain';
import { keyedHash } from '../keyedHash';
import type { Settings } from '../settings';
import { AUDIO_FILE, masterFile } from './layout';

/** The parts of a signed address that come before the file's name. */
export interface Grant {
  assetId: string;
  /** Seconds since 1970. */
  expires: string;
  signature: string;
}

const signatureOf = (settings: Settings, assetId: string, expires: string) =>
  keyedHash(settings, 'media', `${assetId}/${expires}`);

/**
 * An address for an asset's sound or video. The signature is in the path and covers the asset's
 * folder, because players drop a query when they follow a playlist to its segments.
 */
export function signMedia(
  settings: Settings,
  asset: { id: string; kind: AssetKind; durationSec: number | null },
  { quality = 'auto', max = 'auto' }: MediaQuery = {},
): SignedMedia {
  const expires = Math.floor(Date.now() / 1000) + (asset.durationSec ?? 0) + LIMITS.signedExtraSec;
  const signature = signatureOf(settings, asset.id, String(expires));
  const file = asset.kind === 'video' ? masterFile(quality, max) : AUDIO_FILE;
  return {
    url: `${settings.PUBLIC_URL}/api/media/${asset.id}/${expires}/${signature}/${file}`,
    expiresAt: new Date(expires * 1000).toISOString(),
  };
}

export function isGranted(settings: Settings, { assetId, expires, signature }: Grant): boolean {
  const expected = Buffer.from(signatureOf(settings, assetId, expires));
  const given = Buffer.from(signature);
  const genuine = given.length === expected.length && timingSafeEqual(given, expected);
  return genuine && Number(expires) * 1000 > Date.now();
}
