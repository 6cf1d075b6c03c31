import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anItemInput, aRecipeInput } from '../../test/inputs';
import { affirmationInputSchema, itemInputSchema, recipeInputSchema } from './inputs';

const faultsOf = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path }) => path.join('.')) ?? [];
const itemFaults = (fields) => faultsOf(itemInputSchema, anItemInput(fields));
const tidy = (fields) => itemInputSchema.parse(anItemInput(fields));
const markers = (...starts) => starts.map((startSec) => ({ startSec, label: 'Squats' }));
const BOX = { inhaleSec: 4, hold1Sec: 4, exhaleSec: 4, hold2Sec: 4, cycles: 5 };

test.each([
  ['workout', 899, ['durationSec']],
  ['workout', 900, []],
  ['workout', 1800, []],
  ['workout', 1801, ['durationSec']],
  ['workout', null, []],
  ['warmup', 120, []],
  ['cooldown', 120, []],
  ['meditation', 0, ['durationSec']],
])('a %s of %s s has the faults %j', (type, durationSec, faults) => {
  expect(itemFaults({ type, durationSec })).toEqual(faults);
});

test('the workout rule shows while the rest of the form is unfinished', () => {
  const unfinished = { type: 'workout', durationSec: 899, title: '', segments: markers(null) };
  expect(itemFaults(unfinished).sort()).toEqual(['durationSec', 'segments.0.startSec', 'title']);
});

test('markers start inside the video, each at its own time, and are put in order', () => {
  const warmup = { type: 'warmup', durationSec: 60 };
  expect(itemFaults({ ...warmup, segments: markers(60, 5, 5) })).toEqual([
    'segments.0.startSec',
    'segments.2.startSec',
  ]);
  expect(tidy({ ...warmup, segments: markers(59, 0) }).segments).toEqual(markers(0, 59));
});

test('breathwork takes its length from its pattern, which no other type has', () => {
  expect(tidy({ type: 'breathwork', breathPattern: BOX, durationSec: 9 }).durationSec).toBe(80);
  expect(itemFaults({ type: 'breathwork' })).toEqual(['breathPattern']);
  expect(itemFaults({ breathPattern: BOX, style: 'pilates', segments: markers(0) })).toEqual([
    'breathPattern',
    'style',
    'segments',
  ]);
});

test('titles, tags and equipment are tidied', () => {
  expect(
    tidy({
      title: ' Quiet\n Morning ',
      tags: ['Sleep', ' sleep'],
      equipment: ['None', 'No equipment needed', 'Bodyweight', 'Mat', 'mat'],
    }),
  ).toMatchObject({ title: 'Quiet Morning', tags: ['sleep'], equipment: ['Mat'] });
});

test('any value in any field is refused or accepted for good, and never throws', () => {
  const field = fc.constantFrom(...Object.keys(anItemInput()));
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.array(fc.string()));
  fc.assert(
    fc.property(field, value, (name, anything) => {
      const { data } = itemInputSchema.safeParse(anItemInput({ type: 'warmup', [name]: anything }));
      if (data) expect(itemInputSchema.parse(data)).toEqual(data);
    }),
    { numRuns: 1000 },
  );
  for (const whole of [null, undefined, 3, []])
    expect(faultsOf(itemInputSchema, whole)).toEqual(['']);
});

test('a recipe needs an ingredient and steps, and an affirmation fits 200 characters', () => {
  expect(faultsOf(recipeInputSchema, aRecipeInput({ ingredients: [], stepsMd: ' ' }))).toEqual([
    'ingredients',
    'stepsMd',
  ]);
  const on = (date, text) => faultsOf(affirmationInputSchema, { date, text });
  expect(on('2027-01-10', '🌿'.repeat(200))).toEqual([]);
  expect(on('2027-02-30', 'a'.repeat(201))).toEqual(['date', 'text']);
});
