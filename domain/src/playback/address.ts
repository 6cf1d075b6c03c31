import { LIMITS } from '../limits';

const LEAST_EXTRA_SEC = 5 * 60;
const MARGIN_SEC = 2 * 60;

/**
 * When a signed address runs out, by this device's clock. The server's word is held to the life
 * that an address can have, so that a wrong clock neither renews without end nor trusts a dead one.
 */
export function addressDeadline(expiresAt: string, durationSec: number, now: number): number {
  const after = (extraSec: number) => now + (durationSec + extraSec) * 1000;
  return Math.min(
    Math.max(Date.parse(expiresAt), after(LEAST_EXTRA_SEC)),
    after(LIMITS.signedExtraSec),
  );
}

export const addressLasts = (deadline: number, neededSec: number, now: number): boolean =>
  deadline - now >= (neededSec + MARGIN_SEC) * 1000;
