import type { Plan } from '../vocabulary';

export const PLAN_MONTHS: Record<Plan, number> = { monthly: 1, quarterly: 3, annual: 12 };

/** The App Store sells each plan as a product, all in one subscription group. */
export const appStoreProductId = (plan: Plan): string => `fernhour.${plan}`;

/** Google Play sells one product, whose base plans are named after ours. */
export const PLAY_PRODUCT_ID = 'fernhour.membership';
