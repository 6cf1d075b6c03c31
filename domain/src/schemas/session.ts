import * as z from 'zod';
import { LIMITS } from '../limits';
import { CATEGORIES } from '../vocabulary';
import { idSchema, instantSchema, localDateSchema, timeZoneSchema } from './common';

const secondsSchema = z.int().min(0).max(LIMITS.sessionSec);

export const sessionCheckpointSchema = z.object({
  clientId: idSchema,
  contentId: idSchema,
  startedAt: instantSchema,
  timezone: timeZoneSchema,
  secondsPlayed: secondsSchema,
  positionSec: secondsSchema,
});
export type SessionCheckpoint = z.infer<typeof sessionCheckpointSchema>;

export const sessionSchema = sessionCheckpointSchema.extend({
  id: idSchema,
  completed: z.boolean(),
  localDate: localDateSchema,
  title: z.string(),
  category: z.enum(CATEGORIES),
  durationSec: z.int(),
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionPageSchema = z.object({
  items: z.array(sessionSchema),
  nextCursor: z.string().nullable(),
});
export type SessionPage = z.infer<typeof sessionPageSchema>;

/** Consecutive days that each hold a completed session, both ends included. */
export const dayRunSchema = z.object({ from: localDateSchema, to: localDateSchema });
export type DayRun = z.infer<typeof dayRunSchema>;

export const progressSchema = z.object({
  streakDays: z.int(),
  weekMinutes: z.int(),
  weekMinutesByCategory: z.record(z.enum(CATEGORIES), z.int()),
});
export type Progress = z.infer<typeof progressSchema>;
