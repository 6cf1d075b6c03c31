import { expect, test } from 'vitest';
import { anItem } from '../../test/builders';
import { loopsAt, playableQueue } from './queue';

const [free, paid, hidden, alsoFree] = [
  anItem({ free: true }),
  anItem(),
  anItem({ free: true, published: false }),
  anItem({ free: true }),
];

test('a queue keeps its order and skips what is hidden or locked', () => {
  const items = [free, paid, hidden, alsoFree];
  expect(playableQueue(items, 0, true).queue).toEqual([free, paid, alsoFree]);
  expect(playableQueue(items, 0, false).queue).toEqual([free, alsoFree]);
});

test('starting on a skipped item starts on the next, or the first when none follows', () => {
  expect(playableQueue([free, paid, hidden, alsoFree], 1, false).index).toBe(1);
  expect(playableQueue([free, alsoFree, paid], 2, false).index).toBe(0);
});

test('only a sound in last place loops', () => {
  const sound = anItem({ type: 'sound' });
  expect([0, 1, 2].map((index) => loopsAt([sound, free, sound], index))).toEqual([
    false,
    false,
    true,
  ]);
  expect(loopsAt([sound, free], 1)).toBe(false);
});
