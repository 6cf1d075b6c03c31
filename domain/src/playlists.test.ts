import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freePlaylistName, placeInPlaylist, playlistNameKey } from './playlists';
import { playlistInputSchema } from './schemas';

test.each([
  ['Evening', ' evening '],
  ['Café', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
])('%s and %s are the same name', (one, other) => {
  expect(playlistNameKey(one)).toBe(playlistNameKey(other));
});

test('a colliding name gets the first free number', () => {
  expect(freePlaylistName('Evening', ['evening', 'EVENING (2)'])).toBe('Evening (3)');
});

test('a numbered name is always a valid, different name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60, size: 'max' }),
      (typed) => {
        const name = playlistInputSchema.safeParse({ name: typed }).data?.name;
        fc.pre(name !== undefined);
        const renamed = freePlaylistName(name, [name]);
        expect(playlistNameKey(renamed)).not.toBe(playlistNameKey(name));
        expect(playlistInputSchema.safeParse({ name: renamed }).success).toBe(true);
      },
    ),
  );
});

test('placing an item keeps the others in order, and doing it twice changes nothing', () => {
  const id = fc.constantFrom(...'ABCDEF');
  fc.assert(
    fc.property(
      fc.uniqueArray(id),
      id,
      fc.oneof(id, fc.constantFrom(null, undefined)),
      (order, item, after) => {
        const placed = placeInPlaylist(order, item, after);
        const others = order.filter((other) => other !== item);
        expect(placed.filter((other) => other !== item)).toEqual(others);
        expect(placed).toHaveLength(others.length + 1);
        if (after === null) expect(placed[0]).toBe(item);
        if (others.includes(after)) expect(placed[placed.indexOf(after) + 1]).toBe(item);
        expect(placeInPlaylist(placed, item, after)).toEqual(placed);
      },
    ),
  );
});
