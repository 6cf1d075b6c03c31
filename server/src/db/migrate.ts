import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './connect';
import { withLock } from './locks';

/** Brings the database up to date. Processes that start together take turns. */
export const migrate = (db: Database): Promise<void> =>
  withLock(db, 'migrate', async () => {
    await runMigrations({ pgPool: db.$client });
    await applyMigrations(db, { migrationsFolder: MIGRATIONS_DIR });
  });
