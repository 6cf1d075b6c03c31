import type { EntitlementStatus, Plan } from '../vocabulary';

/** What a store says of one subscription. */
export interface SubscriptionTerms {
  status: Exclude<EntitlementStatus, 'none'>;
  plan: Plan;
  expiresAt: Date;
  willRenew: boolean;
}

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const RECHECK_AHEAD = 5 * MINUTE;
const RENEWAL_ALLOWANCE = 15 * MINUTE;
/** A paused subscription, or one whose payment failed, can come back for this long. */
const RECOVERY_WINDOW = 100 * DAY;

/**
 * When access ends. A store charges for a renewal around the period's end, and may call the
 * subscription active for up to a day while it tries. Access lasts a little past each such word,
 * so that a payer is never locked out between two periods.
 */
export function accessEnd({ status, expiresAt, willRenew }: SubscriptionTerms, now: number): Date {
  const end = expiresAt.getTime();
  if (status === 'expired') return new Date(Math.min(end, now));
  const renewing = willRenew && status !== 'grace' && now < end + DAY;
  return renewing ? new Date(Math.max(end, now + RENEWAL_ALLOWANCE)) : expiresAt;
}

/** When to ask the store again in case a notification goes missing; null once it is long over. */
export function nextRecheck(expiresAt: Date, now: number): Date | null {
  const left = expiresAt.getTime() - now;
  if (left > RECHECK_AHEAD) return new Date(now + Math.min(left - RECHECK_AHEAD, DAY));
  if (left > 0) return expiresAt;
  if (-left > RECOVERY_WINDOW) return null;
  return new Date(now + Math.min(Math.max(-left, RECHECK_AHEAD), DAY));
}
