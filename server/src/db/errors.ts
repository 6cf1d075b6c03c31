import pg from 'pg';

/** PostgreSQL's own error, with its SQLSTATE and constraint name, from under Drizzle's wrapper. */
export function databaseErrorOf(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? databaseErrorOf(error.cause) : undefined;
}
