import { resolve } from 'node:path';
import * as z from 'zod';
import { billingSettingsSchema } from './billing/settings';

const webAddress = (hint: string) => z.url({ protocol: /^https?$/, error: hint });

const wholeNumber = (min: number, max: number, hint: string) =>
  z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const serverSchema = z.object({
  DATABASE_URL: z
    .string('is the address of PostgreSQL')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: wholeNumber(0, 65535, 'is the port to listen on'),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: webAddress('is the address that members open, such as https://fernhour.example')
    .refine((url) => !/[^/]\/[^/]/.test(url), 'must have no path: Fernhour is served from the root')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'is the mail server, as smtp:// or smtps://' }),
  MAIL_FROM: z.string('is the sender of sign-in mail').includes('@', 'must hold an e-mail address'),
  MEDIA_DIR: z.string('is the folder that holds media').transform((path) => resolve(path)),
  SECRET: z.string('is a random key').min(32, 'must be at least 32 random characters'),
  LOG_LEVEL: z.enum(LOG_LEVELS, `is one of ${LOG_LEVELS.join(', ')}`).default('info'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'lists IP addresses or ranges'),
      ),
    )
    .optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9, 'is a number of requests').optional(),
  MEDIA_ACCEL_PATH: z
    .string()
    .regex(/^(\/[\w-]+)+$/, "is nginx's internal location for MEDIA_DIR, such as /_media")
    .optional(),
  EXPO_PUBLIC_SENTRY_DSN: webAddress('is the DSN that the website was built with').optional(),
});

const settingsSchema = serverSchema.and(billingSettingsSchema);

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

export type Environment = Record<string, string | undefined>;

/** A variable that is set to nothing counts as not set. */
export const withoutBlanks = (env: Environment): Environment =>
  Object.fromEntries(Object.entries(env).filter(([, value]) => value));

/** Throws a SettingsError that names every setting that is missing or wrong. */
export function readSettings(env: Environment): Settings {
  const given = withoutBlanks(env);
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? 'wrong' : 'missing'}: it ${message}.`;
  });
  throw new SettingsError(lines.join('\n'));
}
