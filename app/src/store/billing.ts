import type { LegalLinks, Plan, Store } from '@fernhour/domain';
import { create } from 'zustand';
import { getLegalLinks, sendReceipt } from '@api/billing';
import { isRefusal } from '@api/errors';
import { onForeground } from '@helper/foreground';
import { toast } from '@helper/toast';
import type { StorePurchase } from '@services/billing';
import { services } from '@services/index';
import { setEntitlement, subscribedNow, useAccount } from './account';
import { storeProblem, type Attempt, type BillingProblem } from './billingProblems';
import { useNetwork } from './network';

const ignore = () => undefined;

/** Until the server accepts a purchase it stays unfinished, and so comes back to be sent again. */
async function deliver(purchase: StorePurchase) {
  if (!useAccount.getState().user) return;
  setEntitlement(await sendReceipt(purchase.receipt));
  await purchase.finish().catch(ignore);
}

interface Wording {
  unconfirmed: string;
  nothingActive: string;
}

async function confirm(
  purchases: StorePurchase[],
  wording: Wording,
): Promise<BillingProblem | null> {
  const results = await Promise.allSettled(purchases.map(deliver));
  if (subscribedNow()) return null;
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return { message: wording.nothingActive, calm: true };
  if (isRefusal(failure.reason)) return { message: failure.reason.message };
  // Only the sending is repeated: the member must not be asked to pay twice.
  return { message: wording.unconfirmed, retry: () => confirm(purchases, wording) };
}

export async function buy(plan: Plan, accountId: string): Promise<BillingProblem | null> {
  try {
    return await confirm([await services().billing.purchase(plan, accountId)], {
      unconfirmed: "Your purchase is safe, but we couldn't confirm it yet.",
      nothingActive: 'The store sent a subscription that has ended. Please try again.',
    });
  } catch (error) {
    return storeProblem(error, () => buy(plan, accountId));
  }
}

export const restore: Attempt = async () => {
  try {
    return await confirm(await services().billing.restore(), {
      unconfirmed: "We couldn't check your purchases. Check your connection.",
      nothingActive: 'There is no active subscription to restore on this store account.',
    });
  } catch (error) {
    return storeProblem(error, restore);
  }
};

export const manageSubscription = (source: Store): Promise<void> =>
  services()
    .billing.openManagement(source)
    .catch(() => toast("We couldn't open the store. Please try again.", { tone: 'problem' }));

export const useLegalLinks = create<LegalLinks>(() => ({ termsUrl: null, privacyUrl: null }));

export const loadLegalLinks = (): Promise<void> =>
  getLegalLinks().then((links) => useLegalLinks.setState(links), ignore);

async function deliverUnfinished() {
  if (!useAccount.getState().user) return;
  const unfinished = await services()
    .billing.getUnfinished()
    .catch(() => []);
  await Promise.allSettled(unfinished.map(deliver));
}

/** Sees to it that every payment reaches the server, whenever it was made. */
export function startBilling(): void {
  services().billing.onLatePurchase((purchase) => deliver(purchase).catch(ignore));
  useAccount.subscribe(({ user }, before) => user?.id !== before.user?.id && deliverUnfinished());
  useNetwork.subscribe(({ online }, before) => online && !before.online && deliverUnfinished());
  onForeground(deliverUnfinished);
  void deliverUnfinished();
}
