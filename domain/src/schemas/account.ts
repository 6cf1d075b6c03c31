import * as z from 'zod';
import {
  ENTITLEMENT_STATUSES,
  GOALS,
  PLANS,
  PREFERRED_MINUTES,
  ROLES,
  SLEEP_TIMER_MINUTES,
  STORES,
  VIDEO_QUALITIES,
} from '../vocabulary';
import { idSchema, instantSchema, timeZoneSchema } from './common';

const EMAIL_HINT = 'Enter an e-mail address such as name@example.com';

export const emailSchema = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_HINT, abort: true })
  .check(z.email(EMAIL_HINT));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeAnswerSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail'),
});

export const entitlementSchema = z.object({
  status: z.enum(ENTITLEMENT_STATUSES),
  plan: z.enum(PLANS).nullable(),
  expiresAt: instantSchema.nullable(),
  willRenew: z.boolean(),
  trialUsed: z.boolean(),
  source: z.enum(STORES).nullable(),
  updatedAt: instantSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const bedtimeSchema = z.object({
  meditationId: idSchema,
  soundId: idSchema,
  timerMin: z.literal(SLEEP_TIMER_MINUTES),
});
export type Bedtime = z.infer<typeof bedtimeSchema>;

const profileSchema = z.object({
  goals: z
    .array(z.enum(GOALS))
    .max(16)
    .overwrite((goals) => [...new Set(goals)]),
  preferredMinutes: z.literal(PREFERRED_MINUTES),
  timezone: timeZoneSchema,
  videoQuality: z.enum(VIDEO_QUALITIES),
  cellularMaxQuality: z.enum(VIDEO_QUALITIES),
  onboarded: z.boolean(),
  bedtime: bedtimeSchema.nullable(),
});

export const profilePatchSchema = profileSchema.partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  authSubject: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  createdAt: instantSchema,
  entitlement: entitlementSchema,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
