import { PLAN_MONTHS, PLANS, type Plan, type Receipt } from '@fernhour/domain';
import { billingError } from '@fernhour/server/billing/errors';
import { claimReceipt } from '@fernhour/server/billing/refresh';
import { subscriptions } from '@fernhour/server/billing/tables';
import type { ReceiptVerifier, ReceiptVerifiers } from '@fernhour/server/billing/verifier';
import type { Context } from '@fernhour/server/context';
import type { Routes } from '@fernhour/server/http/routes';
import { addMonths, isPast } from 'date-fns';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { DEV_RECEIPT_PREFIX, devReceipt, STAGES, type Stage } from './billingReceipt';

const termsSchema = z.object({
  accountId: z.uuid(),
  plan: z.enum(PLANS),
  status: z.enum(['trial', 'active', 'grace', 'expired']),
  expiresAt: z.coerce.date(),
  willRenew: z.boolean(),
});

function termsOf(receipt: string) {
  try {
    return termsSchema.parse(JSON.parse(receipt.slice(DEV_RECEIPT_PREFIX.length)));
  } catch {
    throw billingError('bad_receipt');
  }
}

const devVerifier: ReceiptVerifier = {
  async storeIdOfReceipt(receipt) {
    return DEV_RECEIPT_PREFIX + JSON.stringify(termsOf(receipt));
  },
  storeIdOfNotification: () => Promise.reject(billingError('bad_notification')),
  async read(storeId) {
    const terms = termsOf(storeId);
    while (terms.willRenew && terms.status !== 'grace' && isPast(terms.expiresAt)) {
      terms.status = 'active';
      terms.expiresAt = addMonths(terms.expiresAt, PLAN_MONTHS[terms.plan]);
    }
    return terms;
  },
};

/** Stands in for both stores, and accepts the receipts of the app's dev billing. */
export const devVerifiers: ReceiptVerifiers = { app_store: devVerifier, play_store: devVerifier };

/** Replaces an account's subscriptions with one at the given stage, and returns its receipt. */
export async function giveSubscription(
  context: Context,
  userId: string,
  stage: Stage,
  plan: Plan = 'annual',
): Promise<Receipt> {
  const receipt = devReceipt(userId, plan, stage);
  await context.db.delete(subscriptions).where(eq(subscriptions.userId, userId));
  await claimReceipt(context, userId, receipt);
  return receipt;
}

/** Defaults for the Paywall's links, which `devBillingRoutes` answers. */
export const devLegalSettings = (publicUrl: string) => ({
  TERMS_URL: `${publicUrl}/api/dev/legal`,
  PRIVACY_URL: `${publicUrl}/api/dev/legal`,
});

export const devBillingRoutes: Routes = async (api) => {
  api.put(
    '/dev/subscription',
    { schema: { body: z.object({ stage: z.enum(STAGES), plan: z.enum(PLANS).optional() }) } },
    ({ member, body }) => giveSubscription(api.context, member.id, body.stage, body.plan),
  );

  api.get(
    '/dev/legal',
    { config: { access: 'public' } },
    () => 'A sample page. A release links to the addresses in TERMS_URL and PRIVACY_URL.',
  );
};
