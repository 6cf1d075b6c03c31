import type { User } from '@fernhour/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import { presentEntitlement } from '../billing/present';
import { entitlements } from '../billing/tables';
import type { Queryable } from '../db/connect';
import { signedOut } from '../http/errors';
import { users } from './tables';

/** The id of the address's account, made now if there is none. Every account has an entitlement. */
export function ensureUser(db: Queryable, email: string): Promise<string> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    if (!user) throw new Error('The account was not stored');
    await tx.insert(entitlements).values({ userId: user.id }).onConflictDoNothing();
    return user.id;
  });
}

export async function readUser(db: Queryable, userId: string): Promise<User> {
  const { deletedAt, ...profile } = getTableColumns(users);
  const [row] = await db
    .select({ ...profile, entitlement: entitlements })
    .from(users)
    .innerJoin(entitlements, eq(entitlements.userId, users.id))
    .where(eq(users.id, userId));
  if (!row?.email) throw signedOut();
  return {
    ...row,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    entitlement: presentEntitlement(row.entitlement),
  };
}
