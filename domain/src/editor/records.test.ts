import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changedFields, mergeEdits } from './records';

test('fields are compared by what they hold, whatever the order of keys', () => {
  const before = { markers: [{ at: 1, label: 'a' }], tags: ['x', 'y'], length: NaN, cover: null };
  const after = { cover: {}, length: NaN, tags: ['y', 'x'], markers: [{ label: 'a', at: 1 }] };
  expect(changedFields(before, after)).toEqual(['tags', 'cover']);
});

test('a merge keeps every edit of mine, and drops one of theirs only as a named clash', () => {
  const value = fc.constantFrom('a', 'b', 'c');
  const values = fc.record({ title: value, bio: value, text: value });
  fc.assert(
    fc.property(values, values, values, (base, mine, theirs) => {
      const merged = mergeEdits(base, mine, theirs);
      for (const field of Object.keys(base)) {
        expect(merged.values[field]).toBe(
          mine[field] === base[field] ? theirs[field] : mine[field],
        );
        const dropped = theirs[field] !== base[field] && merged.values[field] !== theirs[field];
        expect(merged.clashes.includes(field)).toBe(dropped);
      }
    }),
  );
});
