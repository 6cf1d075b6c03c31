import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accessEnd, nextRecheck, planNoticeOf, savingOf } from '.';

const DAY = 86_400_000;
const now = Date.parse('2027-01-05T12:00:00Z');
const offer = (plan, amount, currency = 'USD') => ({ plan, price: { amount, currency } });
const around = (span) => fc.integer({ min: -span, max: span }).map((ms) => new Date(now + ms));
const anyEnd = fc.oneof(around(DAY / 48), around(99 * DAY));

test('the saving is measured against the monthly plan, and never overstated', () => {
  const offers = [offer('monthly', 9.99)];
  expect(savingOf(offer('annual', 59.94), offers)).toMatchObject({ percent: 50, perMonth: 4.995 });
  expect(savingOf(offer('annual', 59.99), offers).percent).toBe(49);
});

test('no saving is claimed without a dearer monthly price in the same currency', () => {
  const offers = [offer('monthly', 10)];
  expect(savingOf(offers[0], offers)).toBeNull();
  expect(savingOf(offer('quarterly', 31), offers)).toBeNull();
  expect(savingOf(offer('annual', 60, 'EUR'), offers)).toBeNull();
  expect(savingOf(offer('annual', 60), [])).toBeNull();
});

test.each([
  ['trial', 2 * DAY + 1, null],
  ['trial', 2 * DAY, 'trial_ending'],
  ['trial', 0, 'expired'],
  ['active', 1, null],
  ['grace', DAY, 'grace'],
  ['none', 0, null],
])('%s with %i ms left gives the notice %s', (status, left, notice) => {
  expect(planNoticeOf({ status, expiresAt: new Date(now + left).toISOString() }, now)).toBe(notice);
});

test('access outlasts the period only while it renews, and by minutes at a time', () => {
  const status = fc.constantFrom('trial', 'active', 'grace', 'expired');
  fc.assert(
    fc.property(fc.record({ status, expiresAt: anyEnd, willRenew: fc.boolean() }), (terms) => {
      const [end, paidUntil] = [+accessEnd(terms, now), +terms.expiresAt];
      const renewing = terms.willRenew && terms.status !== 'grace' && paidUntil > now - DAY;
      if (terms.status === 'expired') expect(end).toBeLessThanOrEqual(now);
      else if (renewing) expect(end).toBe(Math.max(paidUntil, now + 15 * 60_000));
      else expect(end).toBe(paidUntil);
    }),
  );
});

test('a recheck comes within a day, and no later than the end of access', () => {
  fc.assert(
    fc.property(anyEnd, (end) => {
      const recheck = +nextRecheck(end, now);
      expect(recheck).toBeGreaterThan(now);
      expect(recheck).toBeLessThanOrEqual(+end > now ? Math.min(+end, now + DAY) : now + DAY);
    }),
  );
  expect(nextRecheck(new Date(now - 101 * DAY), now)).toBeNull();
});
