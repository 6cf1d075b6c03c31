import { mkdir } from 'node:fs/promises';
import { storeVerifiers } from './billing/stores';
import { createContext, type Context } from './context';
import { databaseErrorOf } from './db/errors';
import { migrate } from './db/migrate';
import { readSettings, SettingsError } from './settings';

/** The environment's settings and the real stores, over a database that is up to date. */
export async function releaseContext(): Promise<Context> {
  const settings = readSettings(process.env);
  await mkdir(settings.MEDIA_DIR, { recursive: true }).catch((error: Error) => {
    throw new SettingsError(`MEDIA_DIR is wrong: it must be a folder (${error.message}).`);
  });
  const context = createContext(settings, { verifiers: storeVerifiers(settings) });
  await context.db.$client.query('select 1').catch((error: unknown) => {
    const reason = databaseErrorOf(error)?.message ?? 'nothing answers';
    throw new SettingsError(`DATABASE_URL is wrong, or PostgreSQL is down (${reason}).`);
  });
  await migrate(context.db);
  return context;
}
