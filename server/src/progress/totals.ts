import {
  CATEGORY_OF,
  localDateOf,
  mondayOf,
  streakDays,
  weekTotals,
  type ContentType,
  type DayRun,
  type LocalDate,
  type Progress,
} from '@fernhour/domain';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Member } from '../accounts/tokens';
import type { Database, Queryable } from '../db/connect';
import { completedDays, sessions } from './tables';

const member = sql.placeholder('userId');

/** The member's runs of completed days that end on the eve of `since` or later, oldest first. */
const runsSince = sql<DayRun[]>`(
  select coalesce(json_agg(json_build_object('from', lower(run), 'to', upper(run) - 1)), '[]')
  from ${completedDays}, unnest(days) as run
  where user_id = ${member} and upper(run) >= ${sql.placeholder('since')})`;

// Monday begins first at UTC+14. The bound on the instant lets the history's index find the week.
const playedSince = sql<[LocalDate, ContentType, number][]>`(
  select coalesce(json_agg(json_build_array(local_date, type, seconds)), '[]') from (
    select local_date, type, sum(seconds_played) as seconds from ${sessions}
    where user_id = ${member} and started_at >= ${sql.placeholder('weekStart')}
    group by local_date, type) as days)`;

export async function readCompletedRuns(db: Queryable, userId: string): Promise<DayRun[]> {
  const query = db.select({ runs: runsSince }).from(users).where(eq(users.id, member));
  const [row] = await query.execute({ userId, since: '-infinity' });
  return row?.runs ?? [];
}

/** Reads this week's sessions and the latest run only, so a long history costs no more. */
export function progressReader(db: Database): (member: Member) => Promise<Progress> {
  const query = db
    .select({ runs: runsSince, played: playedSince })
    .from(sql`(select) as one_row`)
    .prepare('progress');

  return async ({ id, timezone }) => {
    const today = localDateOf(Date.now(), timezone);
    const weekStart = `${mondayOf(today)}T00:00+14`;
    const [row] = await query.execute({ userId: id, since: today, weekStart });
    const played = (row?.played ?? []).map(([localDate, type, secondsPlayed]) => ({
      localDate,
      category: CATEGORY_OF[type],
      secondsPlayed,
    }));
    return { streakDays: streakDays(row?.runs ?? [], today), ...weekTotals(played, today) };
  };
}
