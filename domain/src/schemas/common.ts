import * as z from 'zod';
import { isTimeZone } from '../calendar';

export const idSchema = z.uuid('That is not a valid id').toLowerCase();

export const instantSchema = z.iso.datetime({ offset: true });

export const localDateSchema = z.iso.date('Use a date such as 2027-01-31');

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'That is not a time zone');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text in NFC form, of at most `max` characters (code points, as PostgreSQL counts). */
export const textSchema = (max: number) =>
  z
    .string()
    .trim()
    .normalize('NFC')
    .refine(
      (text) => text.length <= max || [...text].length <= max,
      `Use at most ${max} characters`,
    )
    .refine((text) => !UNSTORABLE.test(text), 'Remove the unreadable characters')
    .meta({ maxLength: max });

export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
