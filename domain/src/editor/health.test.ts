import { expect, test } from 'vitest';
import { anItem, aRecipe } from '../../test/builders';
import { libraryHealth } from './health';

const [READY, NONE, WORKING] = ['ready', 'none', 'working'].map((state) => ({
  state,
  problem: null,
}));
const FAILED = { state: 'failed', problem: 'The file is damaged.' };

const item = (fields) => anItem({ cover: READY, media: READY, lastMarkerSec: null, ...fields });
const healthOf = (library) =>
  libraryHealth(
    { items: [], recipes: [], trainers: [], affirmations: [], ...library },
    '2027-03-27',
  );
const titles = (findings) => findings.map(({ title }) => title);

test('failed files of every kind are found, hidden or not', () => {
  const { failedFiles } = healthOf({
    items: [item({ media: FAILED, published: false }), item({ media: WORKING })],
    recipes: [aRecipe({ cover: FAILED })],
    trainers: [{ id: 'mara', name: 'Mara', cover: FAILED }],
  });
  expect(failedFiles.map(({ kind, detail }) => [kind, detail])).toEqual([
    ['item', 'Recording: The file is damaged.'],
    ['recipe', 'Cover: The file is damaged.'],
    ['trainer', 'Photo: The file is damaged.'],
  ]);
});

test('a cover is missing only where members would see it', () => {
  const items = [
    item({ title: 'Bare', cover: NONE }),
    item({ title: 'Draft', cover: NONE, published: false }),
    item({ title: 'Coming', cover: WORKING }),
  ];
  expect(titles(healthOf({ items }).missingCovers)).toEqual(['Bare']);
});

test('a marker is out of range from the last second on', () => {
  const items = [599, 600].map((last) =>
    item({ title: `At ${last}`, durationSec: 600, lastMarkerSec: last }),
  );
  expect(titles(healthOf({ items }).strayMarkers)).toEqual(['At 600']);
});

test('empty days run from today, across a clock change', () => {
  const { emptyDays } = healthOf({
    affirmations: [{ date: '2027-03-26' }, { date: '2027-03-28' }],
  });
  expect(emptyDays).toHaveLength(29);
  expect(emptyDays.slice(0, 2)).toEqual(['2027-03-27', '2027-03-29']);
});

test('a chip is filled only by something published', () => {
  const chipsWith = (published) =>
    healthOf({ items: [item({ type: 'workout', style: 'pilates', published })] }).emptyChips;
  expect(chipsWith(false)).toContainEqual({ section: 'Move', label: 'Pilates' });
  expect(chipsWith(true)).not.toContainEqual({ section: 'Move', label: 'Pilates' });
});
