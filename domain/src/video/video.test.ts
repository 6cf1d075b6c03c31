import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeInWorkout } from './exercises';
import { capQuality } from './quality';

const MARKERS = [
  { startSec: 20, label: 'Squats' },
  { startSec: 65, label: 'Lunges' },
  { startSec: 110, label: 'Plank' },
];

test.each([
  [5, { number: 0, label: null, nextLabel: 'Squats', leftSec: 15, previousSec: 0, nextSec: 20 }],
  [20, { number: 1, label: 'Squats', leftSec: 45, previousSec: 0, nextSec: 65 }],
  [64.5, { label: 'Squats', leftSec: 1, previousSec: 20 }],
  [64.97, { label: 'Lunges', leftSec: 45, nextSec: 110 }],
  [67, { label: 'Lunges', previousSec: 20 }],
  [70, { label: 'Lunges', previousSec: 65 }],
  [150.4, { label: 'Plank', nextLabel: null, leftSec: 0, nextSec: null }],
])('the place at %s seconds', (positionSec, place) => {
  expect(placeInWorkout(MARKERS, 150, positionSec)).toMatchObject(place);
});

test('a video with no markers counts down to its end', () => {
  expect(placeInWorkout([], 900, 60)).toMatchObject({ label: null, leftSec: 840, nextSec: null });
});

test('Next visits every marker once, and Previous walks back over them', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 899 })), (unordered) => {
      const starts = [0, ...unordered.toSorted((a, b) => a - b)];
      const markers = starts.map((startSec) => ({ startSec, label: `At ${startSec}` }));
      const places = starts.map((startSec) => placeInWorkout(markers, 900, startSec));
      expect(places.map(({ nextSec }) => nextSec)).toEqual([...starts.slice(1), null]);
      expect(places.map(({ previousSec }) => previousSec)).toEqual([0, ...starts.slice(0, -1)]);
      expect(places.reduce((sum, { leftSec }) => sum + leftSec, 0)).toBe(900);
    }),
  );
});

test.each([
  ['1080', '720', '720'],
  ['480', '1080', '480'],
  ['1080', 'auto', '1080'],
  ['auto', '480', 'auto'],
])('%s under a limit of %s is %s', (choice, max, capped) => {
  expect(capQuality(choice, max)).toBe(capped);
});

test('a marker past the end of the video is never next', () => {
  const markers = [
    { startSec: 0, label: 'Squats' },
    { startSec: 1000, label: 'Lunges' },
  ];
  expect(placeInWorkout(markers, 900, 890)).toMatchObject({
    leftSec: 10,
    nextLabel: null,
    nextSec: null,
  });
});
