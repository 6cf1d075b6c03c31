import { describe, expect, test } from 'vitest';
import { anItem, aSession } from '../../test/builders';
import type { ContentSummary, Session } from '../schemas';
import { carriesOn, continueList } from './resume';

const stopped = (item: ContentSummary, fields: Partial<Session> = {}) =>
  aSession({
    contentId: item.id,
    completed: false,
    secondsPlayed: 240,
    positionSec: 240,
    ...fields,
  });

const titles = (sessions: Session[], items: ContentSummary[]) =>
  continueList(sessions, new Map(items.map((item) => [item.id, item]))).map(
    ({ item }) => item.title,
  );

describe('continueList', () => {
  const [first, second] = [anItem({ title: 'First' }), anItem({ title: 'Second' })];
  const later = { startedAt: '2027-01-05T07:00:00.000Z' };

  test('lists each unfinished item once, newest first', () => {
    const sessions = [stopped(first), stopped(second), stopped(second, later)];
    expect(titles(sessions, [first, second])).toEqual(['Second', 'First']);
  });

  test('drops an item that was completed since', () => {
    expect(titles([stopped(first), aSession({ contentId: first.id, ...later })], [first])).toEqual(
      [],
    );
  });

  test('leaves out sounds, hidden and deleted items, and those at their start or end', () => {
    const [sound, hidden] = [anItem({ type: 'sound' }), anItem({ published: false })];
    const sessions = [
      ...[sound, hidden, anItem()].map((item) => stopped(item)),
      stopped(first, { positionSec: 600 }),
      stopped(second, { positionSec: 0 }),
    ];
    expect(titles(sessions, [sound, hidden, first, second])).toEqual([]);
  });
});

describe('carriesOn', () => {
  const item = anItem({ durationSec: 600 });

  test.each([
    ['the same day', '2027-01-04', 20, 20, true],
    ['a later day, when only both parts together complete', '2027-01-06', 240, 240, true],
    ['a later day, when the rest completes alone', '2027-01-06', 60, 60, false],
    ['a later day, when too much was skipped to complete', '2027-01-06', 30, 400, false],
    ['a later day, when it is complete already', '2027-01-06', 550, 550, false],
  ])('on %s', (_, today, secondsPlayed, positionSec, expected) => {
    expect(carriesOn(stopped(item, { secondsPlayed, positionSec }), item, today)).toBe(expected);
  });

  test("tonight's rain is never added to last night's", () => {
    const rain = anItem({ type: 'sound' });
    expect(carriesOn(stopped(rain), rain, '2027-01-05')).toBe(false);
  });
});
