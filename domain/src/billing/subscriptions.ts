import { DAY_MS } from '../calendar';
import type { EntitlementStatus, Plan } from '../vocabulary';

/** What a store says of one subscription. */
export interface SubscriptionTerms {
  status: Exclude<EntitlementStatus, 'none'>;
  plan: Plan;
  expiresAt: Date;
  willRenew: boolean;
}

const MINUTE_MS = 60_000;

const RECHECK_AHEAD_MS = 5 * MINUTE_MS;
const RENEWAL_ALLOWANCE_MS = 15 * MINUTE_MS;
/** A paused subscription, or one whose payment failed, can come back for this long. */
const RECOVERY_WINDOW_MS = 100 * DAY_MS;

/**
 * When access ends. A store charges for a renewal around the period's end, and may call the
 * subscription active for up to a day while it tries. Access lasts a little past each such word,
 * so that a payer is never locked out between two periods.
 */
export function accessEnd({ status, expiresAt, willRenew }: SubscriptionTerms, now: number): Date {
  const end = expiresAt.getTime();
  if (status === 'expired') return new Date(Math.min(end, now));
  const renewing = willRenew && status !== 'grace' && now < end + DAY_MS;
  return renewing ? new Date(Math.max(end, now + RENEWAL_ALLOWANCE_MS)) : expiresAt;
}

/** When to ask the store again in case a notification goes missing; null once it is long over. */
export function nextRecheck(expiresAt: Date, now: number): Date | null {
  const left = expiresAt.getTime() - now;
  if (left > RECHECK_AHEAD_MS) return new Date(now + Math.min(left - RECHECK_AHEAD_MS, DAY_MS));
  if (left > 0) return expiresAt;
  if (-left > RECOVERY_WINDOW_MS) return null;
  return new Date(now + Math.min(Math.max(-left, RECHECK_AHEAD_MS), DAY_MS));
}
