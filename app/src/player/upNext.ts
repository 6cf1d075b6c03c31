import { isPlayable, type ContentSummary } from '@fernhour/domain';
import { subscribedNow, useAccount } from '@store/account';
import { fetchSource, videoQuery, type Fetched } from './source';
import { usePlayer } from './state';

const AHEAD_SEC = 30;
const KEPT_MS = 60_000;

let ahead: { key: string; askedAt: number; fetched?: Promise<Fetched> } | null = null;

/** An address signed for one member or video quality is never used for another. */
const keyOf = (item: ContentSummary) =>
  JSON.stringify([useAccount.getState().user?.id, item.id, videoQuery()]);

const isAhead = (item: ContentSummary) =>
  ahead?.key === keyOf(item) && Date.now() - ahead.askedAt < KEPT_MS;

function signAhead(item: ContentSummary): void {
  if (isAhead(item)) return;
  const request: typeof ahead = (ahead = { key: keyOf(item), askedAt: Date.now() });
  request.fetched = fetchSource(item);
  // The item asks again when its turn comes, and deals with the answer then.
  request.fetched.catch(() => delete request.fetched);
}

/** A press lasts about as long as a round trip, so Play can start the signing when it goes down. */
export function expectPlay(item: ContentSummary): void {
  if (useAccount.getState().user && isPlayable(item, subscribedNow())) signAhead(item);
}

/** A locked phone suspends an app that falls silent, so the next item cannot wait for its address. */
export function signNextInTime(): void {
  const { queue, index, item, positionSec } = usePlayer.getState();
  const next = queue[index + 1];
  if (item && next && item.durationSec - positionSec <= AHEAD_SEC) signAhead(next);
}

export function takeSignedAhead(item: ContentSummary): Promise<Fetched> | undefined {
  const fetched = isAhead(item) ? ahead?.fetched : undefined;
  ahead = null;
  return fetched;
}
