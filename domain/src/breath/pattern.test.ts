import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPattern } from '../../test/breath';
import { breathAt, breathDurationSec } from './pattern';

test('12-0-12-0 three times skips its holds and ends on a breath out, at 72 seconds', () => {
  const pattern = aPattern([12, 0, 12, 0], 3);
  expect(breathDurationSec(pattern)).toBe(72);
  expect(breathAt(pattern, 11.9)).toEqual({ phase: 'inhale', cycle: 1, leftSec: 1 });
  expect(breathAt(pattern, 12)).toEqual({ phase: 'exhale', cycle: 1, leftSec: 12 });
  expect(breathAt(pattern, 24)).toEqual({ phase: 'inhale', cycle: 2, leftSec: 12 });
  expect(breathAt(pattern, 72)).toEqual({ phase: 'exhale', cycle: 3, leftSec: 1 });
});

test('every cycle counts each of its phases down in turn', () => {
  const [breath, hold] = [fc.integer({ min: 1, max: 12 }), fc.nat(6)];
  const patterns = fc.tuple(breath, hold, breath, hold);
  fc.assert(
    fc.property(patterns, fc.integer({ min: 1, max: 5 }), (lengths, cycles) => {
      const expected = [];
      for (let cycle = 1; cycle <= cycles; cycle++)
        for (const [at, phase] of ['inhale', 'hold1', 'exhale', 'hold2'].entries())
          for (let leftSec = lengths[at]; leftSec > 0; leftSec--)
            expected.push({ phase, cycle, leftSec });

      const pattern = aPattern(lengths, cycles);
      const length = breathDurationSec(pattern);
      expect(Array.from({ length }, (_, at) => breathAt(pattern, at + 0.5))).toEqual(expected);
    }),
  );
});
