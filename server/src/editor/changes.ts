import type { ChangePage, ChangeQuery } from '@fernhour/domain/editor';
import { and, desc, eq, lt } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { inChunks } from '../db/chunks';
import type { Queryable } from '../db/connect';
import { changes } from './tables';

export type Author = { via: 'console' | 'import'; userId: string } | { via: 'operator' };

export type NewChange = Pick<
  typeof changes.$inferInsert,
  'kind' | 'subjectId' | 'title' | 'action' | 'fields'
>;

/** Call it in the transaction that makes the changes. */
export async function recordChanges(
  db: Queryable,
  author: Author,
  made: NewChange[],
): Promise<void> {
  await inChunks(made, (chunk) =>
    db.insert(changes).values(chunk.map((change) => ({ ...change, ...author }))),
  );
}

const PAGE_SIZE = 50;

export async function listChanges(
  db: Queryable,
  { subjectId, cursor }: ChangeQuery,
): Promise<ChangePage> {
  const rows = await db
    .select({ change: changes, email: users.email })
    .from(changes)
    .leftJoin(users, eq(users.id, changes.userId))
    .where(
      and(
        subjectId ? eq(changes.subjectId, subjectId) : undefined,
        cursor ? lt(changes.id, cursor) : undefined,
      ),
    )
    .orderBy(desc(changes.id))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE).map(({ change: { userId, at, ...change }, email }) => ({
    ...change,
    at: at.toISOString(),
    email,
  }));
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
