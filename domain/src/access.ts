import type { Entitlement } from './schemas/account';
import type { EntitlementStatus } from './vocabulary';

type Standing = Pick<Entitlement, 'status' | 'expiresAt'>;

const UNLOCKING: readonly EntitlementStatus[] = ['trial', 'active', 'grace'];

/** The status at `now`: a period that has run out is expired, whatever was last stored. */
export function statusAt({ status, expiresAt }: Standing, now: number): EntitlementStatus {
  const ranOut = expiresAt !== null && Date.parse(expiresAt) <= now;
  return ranOut && UNLOCKING.includes(status) ? 'expired' : status;
}

/** An entitlement that is not known yet (`null`) unlocks nothing. */
export const isSubscribed = (entitlement: Standing | null, now: number): boolean =>
  entitlement !== null && UNLOCKING.includes(statusAt(entitlement, now));

export const isPlayable = (
  item: { free: boolean; published: boolean },
  subscribed: boolean,
): boolean => item.published && (item.free || subscribed);
