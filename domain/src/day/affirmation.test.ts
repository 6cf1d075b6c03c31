import fc from 'fast-check';
import { expect, test } from 'vitest';
import { localDateOf, shiftDate } from '../calendar';
import { affirmationFor } from './affirmation';

const dated = (date) => ({ id: date, date, text: `Words for ${date}` });

test('at 20:00 in Los Angeles the affirmation is still that day’s', () => {
  const today = localDateOf(Date.parse('2027-01-10T20:00-08:00'), 'America/Los_Angeles');
  expect(affirmationFor(['2027-01-09', '2027-01-10', '2027-01-11'].map(dated), today).date).toBe(
    '2027-01-10',
  );
});

test('a day with none takes an earlier one, whatever the order of the list', () => {
  const today = '2027-03-01';
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: -40, max: 40 }).filter(Boolean)), (offsets) => {
      const all = offsets.map((offset) => dated(shiftDate(today, offset)));
      const chosen = affirmationFor(all, today);
      expect(chosen !== undefined && chosen.date < today).toBe(
        offsets.some((offset) => offset < 0),
      );
      expect(affirmationFor(all.toReversed(), today)).toBe(chosen);
    }),
  );
});
