import { statusAt } from '../access';
import { DAY_MS } from '../calendar';
import type { Entitlement } from '../schemas/account';

const TRIAL_WARNING_MS = 2 * DAY_MS;

/** What a member should hear about their plan without having to look for it. */
export function planNoticeOf(
  entitlement: Pick<Entitlement, 'status' | 'expiresAt'>,
  now: number,
): 'trial_ending' | 'grace' | 'expired' | null {
  const status = statusAt(entitlement, now);
  if (status === 'grace' || status === 'expired') return status;
  if (status !== 'trial' || entitlement.expiresAt === null) return null;
  return Date.parse(entitlement.expiresAt) - now <= TRIAL_WARNING_MS ? 'trial_ending' : null;
}
