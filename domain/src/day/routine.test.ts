import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anItem, aSession } from '../../test/builders';
import { totalSec } from '../lists';
import { CONTENT_TYPES } from '../vocabulary';
import { planRoutine, playedLately, swapsFor } from './routine';
import { NEEDS, SHAPES } from './routineShapes';

const ask = (fields) => ({
  minutes: 30,
  need: 'strength',
  equipment: [],
  subscribed: true,
  playedLately: new Set(),
  today: '2027-01-08',
  ...fields,
});
const lasting = (type, minutes, fields) => anItem({ type, durationSec: minutes * 60, ...fields });

const gear = fc.subarray(['Dumbbells', 'Band']);
const entry = fc.record({
  type: fc.constantFrom(...CONTENT_TYPES),
  durationSec: fc.integer({ min: 20, max: 1900 }),
  free: fc.boolean(),
  equipment: fc.oneof(fc.constant([]), gear),
  lately: fc.boolean(),
});
const situation = fc
  .tuple(
    fc.array(entry, { maxLength: 60, size: 'max' }),
    fc.record({
      minutes: fc.integer({ min: 5, max: 60 }),
      need: fc.constantFrom(...NEEDS),
      equipment: gear,
      subscribed: fc.boolean(),
    }),
  )
  .map(([entries, choice]) => {
    const library = entries.map(anItem);
    const request = ask({
      ...choice,
      playedLately: new Set(library.filter((item) => item.lately).map((item) => item.id)),
    });
    const order = SHAPES[request.need].stages.map(([type]) => type);
    const usable = library.filter(
      (item) =>
        order.includes(item.type) &&
        item.durationSec <= request.minutes * 60 &&
        (item.free || request.subscribed) &&
        item.equipment.every((name) => request.equipment.includes(name)),
    );
    return {
      library,
      request,
      order,
      usable,
      budget: request.minutes * 60,
      ...planRoutine(library, request),
    };
  });
const always = (promise) => fc.assert(fc.property(situation, promise), { numRuns: 300 });

function fullest(items, budget) {
  const sums = new Set([0]);
  for (const { durationSec } of items)
    for (const sum of [...sums]) if (sum + durationSec <= budget) sums.add(sum + durationSec);
  return Math.max(...sums);
}

test('a routine never runs over, and holds only playable items, once each, in stage order', () => {
  always(({ parts, budget, usable, order }) => {
    expect(totalSec(parts)).toBeLessThanOrEqual(budget);
    expect(parts.filter((part) => !usable.includes(part))).toEqual([]);
    expect(new Set(parts).size).toBe(parts.length);
    const stages = parts.map(({ type }) => order.indexOf(type));
    expect(stages).toEqual(stages.toSorted());
  });
});

test('it fills 85% wherever the library allows, and otherwise says why', () => {
  always(({ parts, budget, usable, shortfall }) => {
    expect(totalSec(parts)).toBeGreaterThanOrEqual(
      Math.min(fullest(usable, budget), budget * 0.85),
    );
    if (totalSec(parts) * 100 < budget * 85) expect(shortfall).not.toBeNull();
  });
});

test('it repeats nothing from lately when other items will do', () => {
  always(({ parts, budget, usable, request }) => {
    const fresh = usable.filter((item) => !item.lately);
    fc.pre(
      fullest(fresh, budget) >= budget * 0.85 &&
        fresh.some(({ type }) => SHAPES[request.need].heart.includes(type)),
    );
    expect(parts.filter((part) => part.lately)).toEqual([]);
  });
});

test('no swap runs over, repeats a part or brings in what cannot be played', () => {
  always(({ parts, budget, usable, library, request }) => {
    for (const part of parts) {
      for (const swap of swapsFor(part, parts, library, request)) {
        expect(totalSec(parts) - part.durationSec + swap.durationSec).toBeLessThanOrEqual(budget);
        expect(usable.includes(swap) && !parts.includes(swap)).toBe(true);
      }
    }
  });
});

test('half an hour of strength is a warm-up, a workout, a cool-down and breathing', () => {
  const library = [
    lasting('meditation', 10),
    lasting('breathwork', 2),
    lasting('cooldown', 4),
    lasting('workout', 30),
    lasting('workout', 20),
    lasting('warmup', 4),
  ];
  const { parts, shortfall } = planRoutine(library, ask());
  expect(parts.map(({ type }) => type)).toEqual(['warmup', 'workout', 'cooldown', 'breathwork']);
  expect(shortfall).toBeNull();
});

test.each([
  ['equipment', { equipment: ['Dumbbells'] }, {}],
  ['locked', {}, { subscribed: false }],
  ['time', {}, { minutes: 10 }],
  ['library', {}, { minutes: 60 }],
])('a thin routine names its cause: %s', (cause, workout, request) => {
  expect(planRoutine([lasting('workout', 30, workout)], ask(request)).shortfall).toBe(cause);
});

test('lately means at least half played within the week', () => {
  const sessions = [
    aSession({ localDate: '2027-01-07' }),
    aSession({ localDate: '2027-01-07', secondsPlayed: 20 }),
    aSession({ localDate: '2027-01-01' }),
  ];
  expect([...playedLately(sessions, '2027-01-08')]).toEqual([sessions[0].contentId]);
});
