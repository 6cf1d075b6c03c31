import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './connect';

const serverRoot = dirname(createRequire(import.meta.url).resolve('@fernhour/server/package.json'));

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const turn = await db.$client.connect();
  try {
    await turn.query(`select pg_advisory_lock(hashtext('fernhour.migrate'))`);
    await runMigrations({ pgPool: db.$client });
    await applyMigrations(db, { migrationsFolder: join(serverRoot, 'migrations') });
  } finally {
    // Closing the connection gives up the lock.
    turn.release(true);
  }
}
