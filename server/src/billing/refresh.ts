import type { Receipt, SubscriptionTerms } from '@fernhour/domain';
import type { Context } from '../context';
import { enqueue } from '../jobs/queue';
import { askStore } from './askStore';
import { billingError } from './errors';
import { findSubscription, lockLedger, recordReading } from './ledger';
import type { Reading, SubscriptionKey } from './verifier';

const agree = (a: SubscriptionTerms, b: SubscriptionTerms) =>
  a.status === b.status &&
  a.plan === b.plan &&
  a.willRenew === b.willRenew &&
  a.expiresAt.getTime() === b.expiresAt.getTime();

const ended = ({ plan, expiresAt }: SubscriptionTerms): Reading => ({
  status: 'expired',
  plan,
  expiresAt,
  willRenew: false,
});

/**
 * Brings a subscription, and the entitlements that rest on it, up to the store's current word.
 * If a different reading was stored while the store was answering, there is no telling which of
 * the two is newer, so the store is asked again.
 */
export async function refreshSubscription(
  context: Context,
  key: SubscriptionKey,
  claimant?: string,
): Promise<{ holder: string | null } | 'unpaid' | 'unknown'> {
  const { db, verifiers } = context;
  const before = await findSubscription(db, key);
  const answer = await askStore(context, key.source, (store) => store.read(key.storeId));
  const reading = answer === 'unknown' && before ? ended(before) : answer;
  if (typeof reading === 'string') return reading;

  const outcome = await db.transaction(async (tx) => {
    await lockLedger(tx);
    const stored = await findSubscription(tx, key);
    if (stored && stored.revision !== before?.revision && !agree(stored, reading)) return null;

    const holder = await recordReading(tx, key, reading, claimant);
    if (holder && !stored?.userId && verifiers[key.source]?.acknowledge) {
      await enqueue(tx, 'acknowledge_purchase', key);
    }
    return { holder };
  });
  return outcome ?? refreshSubscription(context, key, claimant);
}

/** Gives an account the subscription behind a receipt, or throws the reason why not. */
export async function claimReceipt(
  context: Context,
  userId: string,
  { source, receipt }: Receipt,
): Promise<void> {
  const storeId = await askStore(context, source, (store) => store.storeIdOfReceipt(receipt));
  const outcome = await refreshSubscription(context, { source, storeId }, userId);
  if (outcome === 'unknown') throw billingError('bad_receipt');
  if (outcome === 'unpaid') throw billingError('purchase_unpaid');
  if (outcome.holder !== userId) throw billingError('receipt_taken');
}
