import { PLANS, type Plan, type Receipt } from '@fernhour/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type StorePurchase,
} from '@services/billing';
import { useAccount } from '@store/account';
import { DEV_TRIAL_DAYS, devReceipt } from '../server/billingReceipt';

const PRICES: Record<Plan, number> = { monthly: 9.99, quarterly: 23.97, annual: 59.88 };

export const useDevControl = create<{ open: boolean; nextFailure: BillingFailure | null }>(() => ({
  open: false,
  nextFailure: null,
}));

/** Each account's latest purchase. Like a real store's, it outlasts a restart of the app. */
const sales = create<Partial<Record<string, { receipt: Receipt; finished: boolean }>>>()(
  persist(() => ({}), { name: 'dev-store', storage: createJSONStorage(() => AsyncStorage) }),
);

export const recordSale = (accountId: string, receipt: Receipt, finished = true): void =>
  void sales.setState({ [accountId]: { receipt, finished } });

const purchaseOf = (accountId: string, receipt: Receipt): StorePurchase => ({
  receipt,
  finish: async () => recordSale(accountId, receipt),
});

function owned({ withFinished }: { withFinished: boolean }): StorePurchase[] {
  const accountId = useAccount.getState().user?.id ?? '';
  const sale = sales.getState()[accountId];
  return sale && (withFinished || !sale.finished) ? [purchaseOf(accountId, sale.receipt)] : [];
}

const neverSubscribed = () => useAccount.getState().user?.entitlement.status === 'none';

function failIfAsked(): void {
  const { nextFailure } = useDevControl.getState();
  useDevControl.setState({ nextFailure: null });
  if (nextFailure) throw new BillingError(nextFailure);
}

export const billing: BillingService = {
  store: 'app_store',
  getPlans: async () =>
    PLANS.map((plan) => ({
      plan,
      price: { amount: PRICES[plan], currency: 'USD', label: `$${PRICES[plan]}` },
    })),
  async getTrialEligibility() {
    const trial = { count: DEV_TRIAL_DAYS, unit: 'day' } as const;
    return neverSubscribed() ? { monthly: trial, quarterly: trial, annual: trial } : {};
  },
  async purchase(plan, accountId) {
    failIfAsked();
    const receipt = devReceipt(accountId, plan, neverSubscribed() ? 'trial' : 'active');
    recordSale(accountId, receipt, false);
    return purchaseOf(accountId, receipt);
  },
  async restore() {
    failIfAsked();
    return owned({ withFinished: true });
  },
  openManagement: async () => useDevControl.setState({ open: true }),
  getUnfinished: async () => owned({ withFinished: false }),
  onLatePurchase: () => () => undefined,
};
