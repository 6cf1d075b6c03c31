import { entitlements } from '../billing/tables';
import type { Queryable } from '../db/connect';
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
