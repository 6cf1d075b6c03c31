import { CHANGE_ACTIONS, CHANGE_CHANNELS, SUBJECT_KINDS } from '@fernhour/domain/editor';
import { bigint, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instantNow } from '../db/columns';

export const subjectKind = pgEnum('subject_kind', SUBJECT_KINDS);
export const changeAction = pgEnum('change_action', CHANGE_ACTIONS);
export const changeChannel = pgEnum('change_channel', CHANGE_CHANNELS);

/** Who changed what. A row outlives both its subject and its author, and holds no address. */
export const changes = pgTable(
  'changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instantNow(),
    via: changeChannel().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: subjectKind().notNull(),
    subjectId: uuid().notNull(),
    /** The subject's title, name or date at the time. */
    title: text().notNull(),
    action: changeAction().notNull(),
    /** The input fields that an update changed. */
    fields: text().array().notNull().default([]),
  },
  (t) => [index('changes_subject').on(t.subjectId, t.id), index('changes_user').on(t.userId)],
);
