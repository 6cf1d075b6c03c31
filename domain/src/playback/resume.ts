import type { LocalDate } from '../calendar';
import { isCompleted, newestFirst, startDateOf } from '../progress';
import type { ContentSummary } from '../schemas/catalogue';
import type { Session, SessionCheckpoint } from '../schemas/session';

export interface Unfinished {
  item: ContentSummary;
  session: Session;
}

/** Items whose latest session stopped part of the way through, newest first. */
export function continueList(
  sessions: readonly Session[],
  contentById: ReadonlyMap<string, ContentSummary>,
): Unfinished[] {
  const latest = new Map<string, Session>();
  for (const session of newestFirst(sessions)) {
    if (!latest.has(session.contentId)) latest.set(session.contentId, session);
  }
  return [...latest.values()].flatMap((session) => {
    const item = contentById.get(session.contentId);
    if (!item?.published || item.type === 'sound' || session.completed) return [];
    const midway = session.positionSec > 0 && session.positionSec < item.durationSec;
    return midway ? [{ item, session }] : [];
  });
}

/**
 * Whether a resume adds to the earlier session or begins a new one at its position. A session keeps
 * the day of its start for good, so on a later day it is carried on only when that is the one way
 * to complete it. Otherwise the minutes belong to today.
 */
export function carriesOn(
  earlier: SessionCheckpoint,
  item: ContentSummary,
  today: LocalDate,
): boolean {
  if (startDateOf(earlier) === today) return true;
  const completes = (seconds: number) => isCompleted(seconds, item.durationSec);
  const restSec = item.durationSec - earlier.positionSec;
  const needsBoth = !completes(restSec) && !completes(earlier.secondsPlayed);
  return item.type !== 'sound' && needsBoth && completes(earlier.secondsPlayed + restSec);
}
