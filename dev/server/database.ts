import { databaseErrorOf } from '@fernhour/server/db/errors';
import { SettingsError } from '@fernhour/server/settings';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const ALREADY_MADE = ['42P04', '23505'];

const codeOf = (error: unknown) => databaseErrorOf(error)?.code ?? '';

async function run(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function create(url: string) {
  const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
  const admin = new URL(url);
  admin.pathname = 'postgres';
  try {
    await run(admin.href, `create database ${name} template template0 encoding 'UTF8'`);
  } catch (error) {
    if (!ALREADY_MADE.includes(codeOf(error))) throw error;
  }
}

/** Creates the database if the PostgreSQL server does not have it yet. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'select 1').catch((error: unknown) =>
      codeOf(error) === NO_SUCH_DATABASE ? create(url) : Promise.reject(error),
    );
  } catch (error) {
    const { host, port } = new pg.Client(url);
    const reason = databaseErrorOf(error)?.message ?? 'nothing answers';
    throw new SettingsError(
      `PostgreSQL cannot be reached at ${host}:${port} (${reason}): start it, or set DATABASE_URL ` +
        'to an address such as postgres://user:password@localhost:5432/fernhour_dev.',
    );
  }
}
