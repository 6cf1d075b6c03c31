import { accessEnd, nextRecheck } from '@fernhour/domain';
import { idSchema } from '@fernhour/domain/schemas';
import { and, desc, eq, inArray, isNull, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Queryable, Transaction } from '../db/connect';
import { lockName } from '../db/locks';
import { entitlements, subscriptions } from './tables';
import type { Reading, SubscriptionKey } from './verifier';

const TERMS = {
  source: subscriptions.source,
  plan: subscriptions.plan,
  status: subscriptions.status,
  expiresAt: subscriptions.expiresAt,
  willRenew: subscriptions.willRenew,
};

/**
 * Writers take turns, since one write can touch two subscriptions and three accounts.
 * A turn lasts a few queries, and never includes a call to a store.
 */
export const lockLedger = (tx: Transaction): Promise<void> =>
  lockName(tx, 'fernhour.subscriptions');

export async function findSubscription(db: Queryable, { source, storeId }: SubscriptionKey) {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.source, source), eq(subscriptions.storeId, storeId)));
  return row;
}

/** An account's subscriptions, the best first: the one whose access ends last. */
export function subscriptionsOf(db: Queryable, userId: string) {
  const successor = alias(subscriptions, 'successor');
  const successors = db
    .select()
    .from(successor)
    .where(
      and(
        eq(successor.source, subscriptions.source),
        eq(successor.replaces, subscriptions.storeId),
      ),
    );
  return db
    .select(TERMS)
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), notExists(successors)))
    .orderBy(desc(subscriptions.expiresAt));
}

async function deriveEntitlement(tx: Transaction, userId: string): Promise<void> {
  const [best] = await subscriptionsOf(tx, userId);
  await tx
    .update(entitlements)
    .set({
      ...(best ?? { source: null, plan: null, status: 'none', expiresAt: null, willRenew: false }),
      ...(best?.status === 'trial' && { trialUsed: true }),
      updatedAt: new Date(),
    })
    .where(eq(entitlements.userId, userId));
}

async function firstLiveAccount(tx: Transaction, candidates: unknown[]): Promise<string | null> {
  const ids = candidates.flatMap((candidate) => idSchema.safeParse(candidate).data ?? []);
  const live = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, ids), isNull(users.deletedAt)));
  return ids.find((id) => live.some((user) => user.id === id)) ?? null;
}

/**
 * Stores a reading under `lockLedger`, and returns the account that holds the subscription.
 * The account named in the latest purchase comes first, because Apple keeps one id when a person
 * subscribes again from a new account. A claimant gets only what nobody else holds.
 */
export async function recordReading(
  tx: Transaction,
  key: SubscriptionKey,
  reading: Reading,
  claimant?: string,
): Promise<string | null> {
  const known = await findSubscription(tx, key);
  const replaces = reading.replaces ?? known?.replaces;
  const earlier = replaces ? await findSubscription(tx, { ...key, storeId: replaces }) : undefined;
  const holders = [known?.userId, earlier?.userId];
  const userId = await firstLiveAccount(tx, [reading.accountId, ...holders, claimant]);

  const { status, plan, willRenew } = reading;
  const now = Date.now();
  const expiresAt = accessEnd(reading, now);
  const row = {
    userId,
    status,
    plan,
    expiresAt,
    willRenew: willRenew && status !== 'expired',
    replaces,
    revision: (known?.revision ?? 0) + 1,
    recheckAt: userId ? nextRecheck(expiresAt, now) : null,
  };
  await tx
    .insert(subscriptions)
    .values({ ...key, ...row })
    .onConflictDoUpdate({ target: [subscriptions.source, subscriptions.storeId], set: row });

  for (const account of new Set([userId, ...holders])) {
    if (account) await deriveEntitlement(tx, account);
  }
  return userId;
}

/**
 * Frees an account's subscriptions for another account to restore. Call it first in the
 * transaction that deletes the account, so that locks are always taken in one order.
 */
export async function releaseSubscriptions(tx: Transaction, userId: string): Promise<void> {
  await lockLedger(tx);
  await tx
    .update(subscriptions)
    .set({ userId: null, recheckAt: null })
    .where(eq(subscriptions.userId, userId));
  await deriveEntitlement(tx, userId);
}
