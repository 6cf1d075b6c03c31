import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

export function connect(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A cut connection emits an error, idle or in use; with no listener it would end the process.
  const report = (err: Error) => log.warn({ err }, 'A database connection was lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return drizzle({ client: pool, casing: 'snake_case' });
}
