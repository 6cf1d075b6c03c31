import { PLANS, PLAY_PRODUCT_ID } from '@fernhour/domain';
import * as z from 'zod';
import type { Reading } from './verifier';

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

/** The parts of Google's SubscriptionPurchaseV2 that decide access. */
export const playPurchaseSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerDetails: z.object({ basePlanId: z.string() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

export function playReading(
  purchase: z.infer<typeof playPurchaseSchema>,
): Reading | 'unpaid' | 'unknown' {
  const { subscriptionState: state, outOfAppPurchaseContext: comeback } = purchase;
  if (state.startsWith('PENDING')) return 'unpaid';

  // A plan change that waits for the next renewal is listed too, with no expiry.
  const item = purchase.lineItems.find(
    ({ productId, expiryTime }) => productId === PLAY_PRODUCT_ID && expiryTime,
  );
  const plan = PLANS.find((candidate) => candidate === item?.offerDetails?.basePlanId);
  if (!item?.expiryTime || !plan) return 'unknown';

  const running = item.offerPhase?.freeTrial ? 'trial' : 'active';
  const statuses: Record<string, Reading['status']> = {
    ACTIVE: running,
    CANCELED: running,
    IN_GRACE_PERIOD: 'grace',
  };
  const account =
    purchase.externalAccountIdentifiers ?? comeback?.expiredExternalAccountIdentifiers;
  return {
    status: statuses[state] ?? 'expired',
    plan,
    expiresAt: item.expiryTime,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    accountId: account?.obfuscatedExternalAccountId,
    replaces: purchase.linkedPurchaseToken ?? comeback?.expiredPurchaseToken,
  };
}
