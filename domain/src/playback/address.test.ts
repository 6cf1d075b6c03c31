import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressDeadline, addressLasts } from './address';

const SERVER_NOW = Date.parse('2027-01-04T22:00:00Z');

test("a new address covers its item and is not trusted past its life, however wrong the device's clock", () => {
  const skew = fc.integer({ min: -86_400_000, max: 86_400_000 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 43_200 }), skew, (durationSec, skewMs) => {
      const lifeMs = (durationSec + 900) * 1000;
      const now = SERVER_NOW + skewMs;
      const deadline = addressDeadline(
        new Date(SERVER_NOW + lifeMs).toISOString(),
        durationSec,
        now,
      );
      expect(addressLasts(deadline, durationSec, now + 60_000)).toBe(true);
      expect(addressLasts(deadline, 0, now + lifeMs)).toBe(false);
    }),
  );
});
