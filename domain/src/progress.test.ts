import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anItem, aSession } from '../test/builders';
import { localDateOf, shiftDate } from './calendar';
import { isCompleted, sessionOf, streakDays, weekDays, weekTotals } from './progress';

const days = (...dates) => dates.map((date) => ({ from: date, to: date }));

test('a session is completed from 90% of the duration', () => {
  expect(isCompleted(1080, 1200)).toBe(true);
  expect(isCompleted(1079, 1200)).toBe(false);
});

test('a Monday session keeps the streak through Tuesday and loses it on Wednesday', () => {
  expect(streakDays(days('2027-01-04'), '2027-01-05')).toBe(1);
  expect(streakDays(days('2027-01-04'), '2027-01-06')).toBe(0);
});

test('the end of summer time does not break a streak', () => {
  const mornings = ['2027-10-30T07:00+02:00', '2027-10-31T07:00+01:00', '2027-11-01T07:00+01:00'];
  const dates = mornings.map((at) => localDateOf(Date.parse(at), 'Europe/Berlin'));
  expect(streakDays(days(...dates), '2027-11-01')).toBe(3);
});

test('the streak equals a day-by-day count back from the latest completed day', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -12, max: 1 }), { maxLength: 30 }), (offsets) => {
      const latest = Math.max(...offsets);
      let expected = 0;
      while (latest >= -1 && offsets.includes(latest - expected)) expected++;
      const dates = offsets.map((offset) => shiftDate('2028-03-03', offset));
      expect(streakDays(days(...dates), '2028-03-03')).toBe(expected);
    }),
  );
});

test('the week runs from Monday to Sunday and its total is rounded down once', () => {
  const totals = weekTotals(
    [
      { localDate: '2027-01-03', category: 'move', secondsPlayed: 900 },
      { localDate: '2027-01-04', category: 'move', secondsPlayed: 90 },
      { localDate: '2027-01-10', category: 'sleep', secondsPlayed: 95 },
      { localDate: '2027-01-11', category: 'sleep', secondsPlayed: 900 },
    ],
    '2027-01-10',
  );
  expect(totals).toEqual({
    weekMinutes: 3,
    weekMinutesByCategory: { meditate: 0, breathe: 0, sleep: 1, move: 1 },
  });
});

test('an unsent checkpoint is dated in the zone where it began, and completes by the same rule', () => {
  const checkpoint = {
    startedAt: '2027-01-11T04:00:00.000Z',
    timezone: 'America/Los_Angeles',
    secondsPlayed: 1080,
  };
  const session = sessionOf(checkpoint, anItem({ type: 'workout', durationSec: 1200 }));
  expect(session).toMatchObject({ localDate: '2027-01-10', category: 'move', completed: true });
});

test("a day's ring closes only with a completed session", () => {
  const half = { localDate: '2027-01-05', secondsPlayed: 300, completed: false };
  const sessions = [
    aSession({ localDate: '2027-01-03' }),
    aSession({ secondsPlayed: 540 }),
    aSession(half),
    aSession(half),
  ];
  const week = weekDays(sessions, '2027-01-10');
  expect(week.map(({ minutes }) => minutes)).toEqual([9, 10, 0, 0, 0, 0, 0]);
  expect(week.map(({ completion }) => completion)).toEqual([1, 0.5, 0, 0, 0, 0, 0]);
});
