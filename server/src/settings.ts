import { resolve } from 'node:path';
import * as z from 'zod';

const webAddress = (hint: string) => z.url({ protocol: /^https?$/, error: hint });

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is the address of PostgreSQL')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.coerce.number('is the port to listen on').int().min(0).max(65535),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: webAddress(
    'is the address that members open, such as https://fernhour.example',
  ).transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'is the mail server, as smtp:// or smtps://' }),
  MAIL_FROM: z.string('is the sender of sign-in mail').includes('@', 'must hold an e-mail address'),
  MEDIA_DIR: z.string('is the folder that holds media').transform((path) => resolve(path)),
  SECRET: z.string('is a random key').min(32, 'must be at least 32 random characters'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Throws a SettingsError that names every setting that is missing or wrong. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? 'wrong' : 'missing'}: it ${message}.`;
  });
  throw new SettingsError(lines.join('\n'));
}
