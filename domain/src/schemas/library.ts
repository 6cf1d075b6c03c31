import * as z from 'zod';
import { LIMITS } from '../limits';
import { ITEM_KINDS, REMINDER_KINDS } from '../vocabulary';
import { userSchema } from './account';
import { ingredientSchema } from './catalogue';
import { idSchema, instantSchema, textSchema } from './common';
import { dayRunSchema, sessionPageSchema } from './session';

export const playlistInputSchema = z.object({
  name: textSchema(LIMITS.playlistName).min(1, 'Give the playlist a name'),
});

export const placementSchema = z.object({ afterContentId: idSchema.nullish() });

export const playlistSchema = playlistInputSchema.extend({
  id: idSchema,
  items: z.array(z.object({ contentId: idSchema, position: z.int() })),
  updatedAt: instantSchema,
});
export type Playlist = z.infer<typeof playlistSchema>;

export const favoriteSchema = z.object({
  itemId: idSchema,
  itemKind: z.enum(ITEM_KINDS),
  createdAt: instantSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const reminderInputSchema = z.object({
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 07:30'),
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1, 'Choose at least one day')
    .max(7)
    .overwrite((days) => [...new Set(days)].sort((a, b) => a - b)),
  kind: z.enum(REMINDER_KINDS),
  label: textSchema(LIMITS.reminderLabel),
  enabled: z.boolean(),
});
export type ReminderInput = z.infer<typeof reminderInputSchema>;

export const reminderSchema = reminderInputSchema.extend({ id: idSchema });
export type Reminder = z.infer<typeof reminderSchema>;

/** One ingredient as it was added. Entries are summed only for display, so two devices never clash. */
export const shoppingEntryInputSchema = ingredientSchema.extend({
  recipeId: idSchema.nullable(),
  checked: z.boolean(),
});

export const shoppingEntrySchema = shoppingEntryInputSchema.extend({ id: idSchema });
export type ShoppingEntry = z.infer<typeof shoppingEntrySchema>;

/** All that the app keeps of one member, read at one moment. */
export const snapshotSchema = z.object({
  user: userSchema,
  playlists: z.array(playlistSchema),
  favorites: z.array(favoriteSchema),
  reminders: z.array(reminderSchema),
  shoppingList: z.array(shoppingEntrySchema),
  /** The start of the history: at least a page, and long enough to hold all of this week. */
  sessions: sessionPageSchema,
  completedRuns: z.array(dayRunSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
