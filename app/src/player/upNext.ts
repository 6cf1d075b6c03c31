import { addressLasts, playerKindOf, type ContentSummary } from '@fernhour/domain';
import { fetchSource, type Fetched } from './source';
import { usePlayer } from './state';

const AHEAD_SEC = 30;

let ahead: { item: ContentSummary; fetched?: Fetched } | null = null;

/** Signs the next recording before this one ends: a locked phone suspends an app that falls silent. */
export function signAhead(): void {
  const { queue, index, item, positionSec } = usePlayer.getState();
  const next = queue[index + 1];
  if (!item || !next || ahead?.item === next || playerKindOf(next) !== 'audio') return;
  if (item.durationSec - positionSec > AHEAD_SEC) return;
  const request: typeof ahead = (ahead = { item: next });
  fetchSource(next).then(
    (fetched) => (request.fetched = fetched),
    // The item asks again when its turn comes, and deals with the answer then.
    () => undefined,
  );
}

export function takeSignedAhead(item: ContentSummary): Fetched | undefined {
  const fetched = ahead?.item === item ? ahead.fetched : undefined;
  ahead = null;
  return fetched && addressLasts(fetched.deadline, item.durationSec, Date.now())
    ? fetched
    : undefined;
}

// An address signed for one queue, or one member, is never used for the next.
usePlayer.subscribe(({ queue }, before) => {
  if (queue !== before.queue) ahead = null;
});
