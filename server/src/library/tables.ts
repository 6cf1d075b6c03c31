import { ITEM_KINDS, LIMITS, REMINDER_KINDS } from '@fernhour/domain';
import { sql, type Column } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  foreignKey,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { contentItems } from '../catalogue/tables';
import { instantNow } from '../db/columns';

export const itemKind = pgEnum('item_kind', ITEM_KINDS);
export const reminderKind = pgEnum('reminder_kind', REMINDER_KINDS);

/** Apps make these ids, so a key includes the member: nobody's id can reach another's row. */
const owned = () => ({ userId: ownerId(), id: uuid().notNull() });

/** Orders rows by when they were first saved. */
const arrival = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

const lengthBetween = (column: Column, min: number, max: number) =>
  sql`char_length(${column}) between ${min} and ${max}`.inlineParams();

export const playlists = pgTable(
  'playlists',
  {
    ...owned(),
    arrival: arrival(),
    name: text().notNull(),
    /** From `playlistNameKey`. */
    nameKey: text().notNull(),
    /** Goes up with each change to the items, so that a write from a stale order can be redone. */
    revision: integer().notNull().default(0),
    updatedAt: instantNow(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    unique('playlists_name_once').on(t.userId, t.nameKey),
    check('playlists_name', lengthBetween(t.name, 1, LIMITS.playlistName)),
  ],
);

export const playlistItems = pgTable(
  'playlist_items',
  {
    userId: uuid().notNull(),
    playlistId: uuid().notNull(),
    contentId: uuid()
      .notNull()
      .references(() => contentItems.id, { onDelete: 'cascade' }),
    /** Only sorts the items, so that a move writes one row. The API counts from 0. */
    position: doublePrecision().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.playlistId, t.contentId] }),
    foreignKey({
      name: 'playlist_items_playlist',
      columns: [t.userId, t.playlistId],
      foreignColumns: [playlists.userId, playlists.id],
    }).onDelete('cascade'),
  ],
);

export const favorites = pgTable(
  'favorites',
  {
    userId: ownerId(),
    itemKind: itemKind().notNull(),
    itemId: uuid().notNull(),
    createdAt: instantNow(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.itemKind, t.itemId] })],
);

export const reminders = pgTable(
  'reminders',
  {
    ...owned(),
    time: text().notNull(),
    weekdays: smallint().array().notNull(),
    kind: reminderKind().notNull(),
    label: text().notNull(),
    enabled: boolean().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    check('reminders_time', sql`${t.time} ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'`),
    check(
      'reminders_weekdays',
      sql`cardinality(${t.weekdays}) > 0 and ${t.weekdays} <@ '{1,2,3,4,5,6,7}'`,
    ),
    check('reminders_label', lengthBetween(t.label, 0, LIMITS.reminderLabel)),
  ],
);

export const shoppingEntries = pgTable(
  'shopping_entries',
  {
    ...owned(),
    arrival: arrival(),
    qty: text().notNull(),
    item: text().notNull(),
    /** Where it came from. No foreign key: the shopping is still to do when a recipe is gone. */
    recipeId: uuid(),
    checked: boolean().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    check('shopping_entries_qty', lengthBetween(t.qty, 0, LIMITS.ingredientQty)),
    check('shopping_entries_item', lengthBetween(t.item, 1, LIMITS.ingredientItem)),
  ],
);
