import { placeInPlaylist } from '@fernhour/domain';
import { expect, test } from 'vitest';
import { positionsToStore } from './positions';

test('moves into one gap keep their order long after its numbers have run out', () => {
  const stored = { a: 1, b: 2, c: 3, d: 4 };
  const sorted = () => Object.keys(stored).sort((x, y) => stored[x] - stored[y]);
  for (let move = 0; move < 3000; move++) {
    const moved = sorted()[2];
    const order = placeInPlaylist(sorted(), moved, 'a');
    Object.assign(stored, positionsToStore(stored, order, moved));
    expect(sorted()).toEqual(order);
  }
});
