import {
  GOALS,
  ROLES,
  VIDEO_QUALITIES,
  type Bedtime,
  type PreferredMinutes,
} from '@fernhour/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, instantNow } from '../db/columns';

export const goal = pgEnum('goal', GOALS);
export const role = pgEnum('role', ROLES);
export const videoQuality = pgEnum('video_quality', VIDEO_QUALITIES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authSubject: uuid().notNull().unique('users_auth_subject_unique').defaultRandom(),
    /** Null once the account is deleted, which frees the address. */
    email: text().unique(),
    role: role().notNull().default('member'),
    goals: goal().array().notNull().default([]),
    preferredMinutes: smallint().$type<PreferredMinutes>().notNull().default(20),
    timezone: text().notNull().default('UTC'),
    videoQuality: videoQuality().notNull().default('auto'),
    cellularMaxQuality: videoQuality().notNull().default('720'),
    onboarded: boolean().notNull().default(false),
    bedtime: jsonb().$type<Bedtime>(),
    createdAt: instantNow(),
    deletedAt: instant(),
  },
  (t) => [
    check('users_email_lower', sql`${t.email} = lower(btrim(${t.email}))`),
    check('users_email_until_deleted', sql`(${t.email} is null) = (${t.deletedAt} is not null)`),
    check('users_preferred_minutes', sql`${t.preferredMinutes} in (15, 20, 30)`),
  ],
);

/** The member that a row belongs to. Erasing the member erases the row. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const tokens = pgTable(
  'tokens',
  { hash: text().primaryKey(), userId: ownerId(), createdAt: instantNow() },
  (t) => [index('tokens_user').on(t.userId)],
);
