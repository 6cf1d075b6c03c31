import { DAY_MS, PLAN_MONTHS, type Plan, type Receipt } from '@fernhour/domain';

export const DEV_RECEIPT_PREFIX = 'dev:';
export const DEV_TRIAL_DAYS = 7;

/** The points in a subscription's life that the dev store can put an account at. */
export const STAGES = ['trial', 'trial_ending', 'active', 'cancelled', 'grace', 'expired'] as const;
export type Stage = (typeof STAGES)[number];

/** A dev receipt spells out its whole subscription, so the dev store has nothing to remember. */
export function devReceipt(accountId: string, plan: Plan, stage: Stage): Receipt {
  const period = PLAN_MONTHS[plan] * 30;
  const { days, ...terms } = {
    trial: { status: 'trial', days: DEV_TRIAL_DAYS, willRenew: true },
    trial_ending: { status: 'trial', days: 1, willRenew: true },
    active: { status: 'active', days: period, willRenew: true },
    cancelled: { status: 'active', days: period, willRenew: false },
    grace: { status: 'grace', days: 6, willRenew: true },
    expired: { status: 'expired', days: -3, willRenew: false },
  }[stage];
  const expiresAt = Date.now() + days * DAY_MS;
  return {
    source: 'app_store',
    receipt: DEV_RECEIPT_PREFIX + JSON.stringify({ accountId, plan, expiresAt, ...terms }),
  };
}
