import { expect, test } from 'vitest';
import { isPlayable, isSubscribed, statusAt } from './access';

const expiresAt = '2027-01-31T00:00:00.000Z';
const end = Date.parse(expiresAt);

test.each(['trial', 'active', 'grace'])('%s unlocks until the period ends', (status) => {
  expect(isSubscribed({ status, expiresAt }, end - 1)).toBe(true);
  expect(isSubscribed({ status, expiresAt }, end)).toBe(false);
  expect(statusAt({ status, expiresAt }, end)).toBe('expired');
});

test('none, expired and unknown unlock nothing', () => {
  for (const entitlement of [
    { status: 'none', expiresAt: null },
    { status: 'expired', expiresAt },
    null,
  ]) {
    expect(isSubscribed(entitlement, 0)).toBe(false);
  }
});

test('a hidden item is never playable, and a paid one needs a subscription', () => {
  expect(isPlayable({ free: true, published: false }, true)).toBe(false);
  expect(isPlayable({ free: false, published: true }, false)).toBe(false);
  expect(isPlayable({ free: true, published: true }, false)).toBe(true);
});
