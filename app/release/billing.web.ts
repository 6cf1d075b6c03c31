import { PLANS } from '@fernhour/domain';
import { BillingError, type BillingService } from '../src/services/billing';
import { openSubscriptionPage } from './billingPages';

const notOnTheWebsite = () => Promise.reject(new BillingError('unavailable'));

/** The website sells nothing: it names the plans, and prices come from a phone's store. */
export const billing: BillingService = {
  store: null,
  getPlans: async () => PLANS.map((plan) => ({ plan, price: null })),
  getTrialEligibility: async () => ({}),
  purchase: notOnTheWebsite,
  restore: notOnTheWebsite,
  openManagement: openSubscriptionPage,
  getUnfinished: async () => [],
  onLatePurchase: () => () => undefined,
};
