import { LIMITS } from '@fernhour/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { contentItems, contentType } from '../catalogue/tables';
import { instant } from '../db/columns';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().notNull().defaultRandom(),
    userId: ownerId(),
    clientId: uuid().notNull(),
    startedAt: instant().notNull(),
    timezone: text().notNull(),
    localDate: date().notNull(),
    secondsPlayed: integer().notNull(),
    positionSec: integer().notNull(),
    contentId: uuid()
      .notNull()
      .references(() => contentItems.id),
    // The item as it was then: later edits never rewrite history.
    title: text().notNull(),
    type: contentType().notNull(),
    durationSec: integer().notNull(),
    /** The domain's `isCompleted`, kept by the database so that racing checkpoints cannot skew it. */
    completed: boolean()
      .notNull()
      .generatedAlwaysAs(sql`seconds_played * 10 >= duration_sec * 9`),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.clientId] }),
    index('sessions_history').on(t.userId, t.startedAt, t.id),
    check(
      'sessions_seconds',
      sql`${t.secondsPlayed} between 0 and ${LIMITS.sessionSec} and ${t.positionSec} >= 0`.inlineParams(),
    ),
  ],
);

const dateRanges = customType<{ data: string }>({ dataType: () => 'datemultirange' });

/** Each member's runs of days with a completed session. A trigger on sessions keeps it. */
export const completedDays = pgTable('completed_days', {
  userId: ownerId().primaryKey(),
  days: dateRanges().notNull(),
});
