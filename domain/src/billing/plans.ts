import type { Plan } from '../vocabulary';

export const PLAN_MONTHS: Record<Plan, number> = { monthly: 1, quarterly: 3, annual: 12 };

/** The App Store sells each plan as a product, all in one subscription group. */
export const appStoreProductId = (plan: Plan): string => `fernhour.${plan}`;

/** Google Play sells one product, whose base plans are named after ours. */
export const PLAY_PRODUCT_ID = 'fernhour.membership';

export interface Price {
  amount: number;
  currency: string;
  /** As the store writes it for this member. */
  label: string;
}

export interface PlanOffer {
  plan: Plan;
  /** Null where there is no store to ask. */
  price: Price | null;
}

export interface TrialLength {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** What a plan saves each month against paying monthly. The percentage never rounds up. */
export function savingOf({ plan, price }: PlanOffer, offers: PlanOffer[]) {
  const monthly = offers.find((offer) => offer.plan === 'monthly')?.price;
  if (!price || !monthly || price.currency !== monthly.currency) return null;
  // Whole thousandths, so that an exact half is not lost to floating point.
  const full = Math.round(monthly.amount * 1000) * PLAN_MONTHS[plan];
  const saved = full - Math.round(price.amount * 1000);
  const percent = Math.floor((saved * 100) / full);
  if (!(percent > 0)) return null;
  return { percent, perMonth: saved / PLAN_MONTHS[plan] / 1000, currency: price.currency };
}
