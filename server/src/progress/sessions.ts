import {
  CATEGORY_OF,
  LIMITS,
  localDateOf,
  type Session,
  type SessionCheckpoint,
  type SessionPage,
} from '@fernhour/domain';
import { and, desc, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { contentItems } from '../catalogue/tables';
import type { Database, Queryable } from '../db/connect';
import { HttpError, refusal } from '../http/errors';
import { sessions } from './tables';

const DAY_MS = 86_400_000;
// A device that has lost its clock starts again from 1970 or 2001.
const EARLIEST_START = Date.parse('2010-01-01');

const { userId: owner, ...fields } = getTableColumns(sessions);
const given = sql.placeholder;

const present = (row: Omit<typeof sessions.$inferSelect, 'userId'>): Session => ({
  id: row.id,
  clientId: row.clientId,
  contentId: row.contentId,
  startedAt: row.startedAt.toISOString(),
  timezone: row.timezone,
  localDate: row.localDate,
  secondsPlayed: row.secondsPlayed,
  positionSec: row.positionSec,
  completed: row.completed,
  title: row.title,
  category: CATEGORY_OF[row.type],
  durationSec: row.durationSec,
});

/**
 * Stores a checkpoint. Time played only grows, so it orders a session's checkpoints however they
 * arrive: the position is that of the one with the most, and the newer arrival's after a seek in pause.
 */
export function sessionSaver(db: Database) {
  const upsert = db
    .insert(sessions)
    .select(
      sql`select gen_random_uuid(), ${given('userId')}, ${given('clientId')}, ${given('startedAt')},
            ${given('timezone')}, ${given('localDate')}, ${given('secondsPlayed')},
            ${given('positionSec')}, id, title, type, duration_sec
          from ${contentItems} where id = ${given('contentId')} and duration_sec is not null`,
    )
    .onConflictDoUpdate({
      target: [owner, sessions.clientId],
      set: {
        secondsPlayed: sql`greatest(excluded.seconds_played, ${sessions.secondsPlayed})`,
        positionSec: sql`case when excluded.seconds_played >= ${sessions.secondsPlayed}
          then excluded.position_sec else ${sessions.positionSec} end`,
      },
    })
    .returning(fields)
    .prepare('save_session');

  return async (userId: string, checkpoint: SessionCheckpoint): Promise<Session> => {
    const start = Date.parse(checkpoint.startedAt);
    // A clock that is a little fast is believed. A far-off day would pin the streak until it came.
    if (start < EARLIEST_START || start > Date.now() + DAY_MS) {
      const message = "This session's date looks wrong. Check the date and time on your device.";
      throw new HttpError(400, 'clock_wrong', message);
    }
    const [row] = await upsert.execute({
      userId,
      localDate: localDateOf(start, checkpoint.timezone),
      ...checkpoint,
      startedAt: new Date(start).toISOString(),
    });
    if (!row) throw refusal(404, 'item_gone');
    return present(row);
  };
}

/** Where a page of history ended. */
export interface Cursor {
  startedAt: string;
  id: string;
}

const NEWEST: Cursor = { startedAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

const historyQuery = (db: Queryable) =>
  db
    .select(fields)
    .from(sessions)
    .where(
      and(
        eq(owner, given('userId')),
        sql`(${sessions.startedAt}, ${sessions.id}) < (${given('startedAt')}, ${given('id')})`,
      ),
    )
    .orderBy(desc(sessions.startedAt), desc(sessions.id));

/** `rows` holds one more than `size` when the history goes on. */
function pageOf(rows: Parameters<typeof present>[0][], size: number): SessionPage {
  const items = rows.slice(0, size).map(present);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${Date.parse(last.startedAt)}_${last.id}` : null };
}

export function historyReader(db: Database) {
  const size = LIMITS.sessionsPerPage;
  const page = historyQuery(db)
    .limit(size + 1)
    .prepare('session_history');
  return async (userId: string, cursor = NEWEST): Promise<SessionPage> =>
    pageOf(await page.execute({ userId, ...cursor }), size);
}

/** At least a page of history, and all of this week's in any time zone. */
export async function readRecentSessions(db: Queryable, userId: string): Promise<SessionPage> {
  const since = new Date(Date.now() - 9 * DAY_MS);
  const recent = await db.$count(sessions, and(eq(owner, userId), gte(sessions.startedAt, since)));
  const size = Math.max(recent, LIMITS.sessionsPerPage);
  const query = historyQuery(db).limit(size + 1);
  return pageOf(await query.execute({ userId, ...NEWEST }), size);
}

export const readAllSessions = async (db: Queryable, userId: string): Promise<Session[]> =>
  (await historyQuery(db).execute({ userId, ...NEWEST })).map(present);
