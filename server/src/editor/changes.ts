import type { Queryable } from '../db/connect';
import { changes } from './tables';

export type Author = { via: 'console' | 'import'; userId: string } | { via: 'operator' };

export type NewChange = Pick<
  typeof changes.$inferInsert,
  'kind' | 'subjectId' | 'title' | 'action' | 'fields'
>;

// PostgreSQL takes at most 65,535 parameters in a statement.
const ROWS_PER_INSERT = 1000;

/** Call it in the transaction that makes the changes. */
export async function recordChanges(
  db: Queryable,
  author: Author,
  made: NewChange[],
): Promise<void> {
  for (let start = 0; start < made.length; start += ROWS_PER_INSERT) {
    const rows = made.slice(start, start + ROWS_PER_INSERT);
    await db.insert(changes).values(rows.map((change) => ({ ...change, ...author })));
  }
}
