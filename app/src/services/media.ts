import type { MediaQuery, SignedMedia } from '@fernhour/domain';

export interface MediaSource {
  /** A short-lived address for an item's media. Rejects with a 403 ApiError when it is locked. */
  sign(contentId: string, query?: MediaQuery): Promise<SignedMedia>;
}
