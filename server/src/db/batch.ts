import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';

/**
 * Lets the calls of one turn of the event loop share one query. Nothing is kept between turns, so
 * every caller's answer is read after it asked; the busier the server, the more each query serves.
 */
export function oncePerTurn<Result>(read: () => Promise<Result>): () => Promise<Result> {
  let next: Promise<Result> | undefined;
  const start = () => {
    next = undefined;
    return read();
  };
  return () => (next ??= setImmediate().then(start));
}

/** A row for each caller, with its key as JSON in `asked`. Join a one-row look-up to it laterally. */
export const BATCH = sql`json_array_elements(${sql.placeholder('keys')})
  with ordinality as batch (asked, place)`;

export const placeInBatch = sql<number>`place::int`;

/** Turns a query over `BATCH` into a look-up of one key, which shares its trip to the database. */
export function batchedLookUp<Row extends { placeInBatch: number }>(query: {
  execute: (values: { keys: string }) => Promise<Row[]>;
}): (key: object) => Promise<Row | undefined> {
  const keys: object[] = [];
  const readAll = oncePerTurn(async () => {
    const rows = await query.execute({ keys: JSON.stringify(keys.splice(0)) });
    return new Map(rows.map((row) => [row.placeInBatch, row]));
  });
  return async (key) => {
    const place = keys.push(key);
    return (await readAll()).get(place);
  };
}
