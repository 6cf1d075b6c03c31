import {
  addressDeadline,
  playerKindOf,
  type ContentSummary,
  type MediaQuery,
} from '@fernhour/domain';
import { ApiError } from '@api/client';
import { getContentItem } from '@api/content';
import { services } from '@services/index';
import { useAccount } from '@store/account';
import { useNetwork } from '@store/network';
import type { Source } from './engine';
import { usePlayer, type Refusal } from './state';

export interface Fetched extends Pick<Source, 'url' | 'detail'> {
  /** When the address runs out. */
  deadline: number;
}

/** The quality that a video should have now, and the limit that binds it. */
export function videoQuery(): Required<MediaQuery> {
  const { user } = useAccount.getState();
  return {
    quality: usePlayer.getState().quality ?? user?.videoQuality ?? 'auto',
    max: user && useNetwork.getState().cellular ? user.cellularMaxQuality : 'auto',
  };
}

/** All that an item needs from the server, in one round trip. */
export async function fetchSource(item: ContentSummary): Promise<Fetched> {
  const kind = playerKindOf(item);
  const [signed, detail] = await Promise.all([
    kind === 'breath'
      ? null
      : services().media.sign(item.id, kind === 'video' ? videoQuery() : undefined),
    kind === 'audio' ? null : getContentItem(item.id),
  ]);
  if (!signed) return { url: '', detail, deadline: Infinity };
  const deadline = addressDeadline(signed.expiresAt, item.durationSec, Date.now());
  return { url: signed.url, detail, deadline };
}

export function refusalOf(error: unknown): Refusal | null {
  if (!(error instanceof ApiError)) return null;
  if (error.status === 403) return 'locked';
  return error.status === 404 ? 'gone' : null;
}
