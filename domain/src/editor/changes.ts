import * as z from 'zod';
import { idSchema, instantSchema } from '../schemas/common';

export const SUBJECT_KINDS = ['item', 'recipe', 'trainer', 'affirmation'] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

export const CHANGE_ACTIONS = ['created', 'updated', 'published', 'hidden', 'deleted'] as const;

/** How a change was made: in a form, by importing a sheet, or by an operator's command. */
export const CHANGE_CHANNELS = ['console', 'import', 'operator'] as const;

const changeSchema = z.object({
  id: z.int(),
  at: instantSchema,
  via: z.enum(CHANGE_CHANNELS),
  /** Null for an operator's command, and once the editor's account is deleted. */
  email: z.string().nullable(),
  kind: z.enum(SUBJECT_KINDS),
  subjectId: idSchema,
  title: z.string(),
  action: z.enum(CHANGE_ACTIONS),
  fields: z.array(z.string()),
});
export type Change = z.infer<typeof changeSchema>;

export const changeQuerySchema = z.object({
  subjectId: idSchema.optional(),
  cursor: z.coerce.number().int().min(1).optional(),
});
export type ChangeQuery = z.infer<typeof changeQuerySchema>;

export const changePageSchema = z.object({
  items: z.array(changeSchema),
  nextCursor: z.int().nullable(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
