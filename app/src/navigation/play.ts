import { countOf, playableQueue, type ContentSummary } from '@fernhour/domain';
import { toast } from '@helper/toast';
import { playQueue, resume, type QueueOptions } from '@player/controls';
import { usePlayer } from '@player/state';
import { subscribedNow } from '@store/account';
import { openPaywall, requireMember } from './gates';
import { go } from './navigate';

/** Opens the player and carries on with what it holds. */
export function returnToPlayer(): void {
  resume();
  go('Player');
}

function explainNothingPlayable(items: readonly ContentSummary[]): void {
  const locked = items.find((item) => item.published);
  if (!locked) return toast('Nothing here is available to play.', { tone: 'problem' });
  if (items.length === 1) return openPaywall(locked);
  toast('Everything here is locked. Subscribe to play it.', {
    tone: 'problem',
    action: { label: 'See plans', onPress: () => openPaywall(locked) },
  });
}

/** Plays what the member may of `items`, in order. A visitor signs up; a locked item leads to the Paywall. */
export function play(items: readonly ContentSummary[], options: QueueOptions = {}): void {
  const { startIndex = 0 } = options;
  const first = items[startIndex];
  if (!requireMember(first)) return;
  const { queue, index } = playableQueue(items, startIndex, subscribedNow());
  if (queue.length === 0) return explainNothingPlayable(items);

  const { item, ending } = usePlayer.getState();
  if (items.length === 1 && !ending && item?.id === queue[0]?.id) return returnToPlayer();

  const skipped = items.length - queue.length;
  if (skipped > 0) toast(`Skipping ${countOf(skipped, 'item')} that you can't play now`);
  playQueue(queue, { ...options, startIndex: index });
  go('Player');
}
