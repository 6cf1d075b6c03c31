import { hash, randomBytes } from 'node:crypto';
import { isSubscribed, type Role } from '@fernhour/domain';
import { eq, sql } from 'drizzle-orm';
import { entitlements } from '../billing/tables';
import { BATCH, batchedLookUp, placeInBatch } from '../db/batch';
import type { Database, Queryable } from '../db/connect';
import { tokens, users } from './tables';

/** Who is calling: all that routes need to know, from one query. */
export interface Member {
  id: string;
  role: Role;
  timezone: string;
  subscribed: boolean;
  tokenHash: string;
}

const hashOf = (token: string) => hash('sha256', token, 'base64url');

export async function issueToken(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(tokens).values({ hash: hashOf(token), userId });
  return token;
}

export function memberFinder(db: Database): (token: string) => Promise<Member | null> {
  const holder = db
    .select({
      id: users.id,
      role: users.role,
      timezone: users.timezone,
      status: entitlements.status,
      expiresAt: entitlements.expiresAt,
    })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .innerJoin(entitlements, eq(entitlements.userId, tokens.userId))
    .where(eq(tokens.hash, sql`asked->>'tokenHash'`))
    // The limit holds the planner to index look-ups, however small the tables are.
    .limit(1)
    .as('holder');
  const { id, role, timezone, status, expiresAt } = holder;
  const findHolder = batchedLookUp(
    db
      .select({ placeInBatch, id, role, timezone, status, expiresAt })
      .from(BATCH)
      .crossJoinLateral(holder)
      .prepare('members_by_token'),
  );

  return async (token) => {
    const tokenHash = hashOf(token);
    const row = await findHolder({ tokenHash });
    if (!row) return null;
    const standing = { status: row.status, expiresAt: row.expiresAt?.toISOString() ?? null };
    return {
      id: row.id,
      role: row.role,
      timezone: row.timezone,
      subscribed: isSubscribed(standing, Date.now()),
      tokenHash,
    };
  };
}
