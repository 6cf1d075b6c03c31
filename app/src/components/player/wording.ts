import { isCompleted, TYPE_LABELS } from '@fernhour/domain';
import type { PlayerState, Problem } from '@player/state';
import type { IconName } from '../ui/icon';

export const PROBLEMS: Record<Problem, { icon: IconName; title: string; message: string }> = {
  failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't load this session",
    message: 'Your place is kept. Please try again.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: "You're offline",
    message: 'Playing needs a connection. Your place is kept.',
  },
  locked: {
    icon: 'lock-closed-outline',
    title: 'This session is locked',
    message: 'Subscribe to carry on.',
  },
  gone: {
    icon: 'eye-off-outline',
    title: 'This session is unavailable',
    message: 'It has left the library. Please choose another.',
  },
};

/** What a finished queue came to. */
export function recapOf({ played }: Pick<PlayerState, 'played'>) {
  const seconds = played.reduce((sum, { session }) => sum + session.secondsPlayed, 0);
  const completed = played.filter(({ item, session }) =>
    isCompleted(session.secondsPlayed, item.durationSec),
  );
  const [first] = completed;
  const noun = first?.item.mediaKind === 'video' ? TYPE_LABELS[first.item.type] : 'Session';
  const what = completed.length > 1 ? `${completed.length} sessions` : noun;
  return { seconds, completed, title: first ? `${what} complete` : 'Session ended' };
}
