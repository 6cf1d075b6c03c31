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
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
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
    index('users_deleted')
      .on(t.deletedAt)
      .where(sql`${t.deletedAt} is not null`),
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

/** Open sign-in codes. Address and code are both keyed hashes, so a row tells nothing. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    addressHash: text().notNull(),
    codeHash: text().notNull(),
    wrongTries: smallint().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (t) => [index('sign_in_codes_address').on(t.addressHash)],
);

/** How much of a limit has been used, by a keyed hash of the limit's name and its subject. */
export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  used: integer().notNull(),
  renewsAt: instant().notNull(),
});

/** The Idempotency-Key of each write that took effect. */
export const appliedWrites = pgTable(
  'applied_writes',
  { userId: ownerId(), key: uuid().notNull(), appliedAt: instantNow() },
  (t) => [
    primaryKey({ columns: [t.userId, t.key] }),
    index('applied_writes_age').using('brin', t.appliedAt),
  ],
);
