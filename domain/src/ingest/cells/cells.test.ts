import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftDate } from '../../calendar';
import { formatClock } from '../../labels';
import { LIMITS } from '../../limits';
import { readLength, readMinutes } from './amounts';
import { findDateOrder, readDate } from './dates';
import { readIngredient, readSegment } from './lines';
import { CellError, guardFormula, readYesNo, unguardFormula } from './text';

describe('lengths', () => {
  test.each([
    ['20:00', 'duration'],
    ['0:20:00', 'duration'],
    ['20:00:00', 'duration'],
    ['20 min', 'duration'],
    ['20 Minutes', 'durationSec'],
    ['19m 60s', 'duration'],
    ['1200', 'duration'],
    ['1,200', 'durationSec'],
    ['20', 'Length (min)'],
  ])('%s under “%s” is twenty minutes', (cell, header) => {
    expect(readLength(cell, header)).toBe(1200);
  });

  test.each(['20', '600', '20:75', '15-20 min', 'about 20 min', '-5 min', '20 miles'])(
    '%s is not guessed at',
    (cell) => {
      expect(() => readLength(cell, 'duration')).toThrow(CellError);
    },
  );

  test('every length reads back from the form that is exported', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: LIMITS.sessionSec }),
        (seconds) => readLength(formatClock(seconds), '') === seconds,
      ),
    );
  });

  test('prep time is in minutes, and 1:30 is not guessed at', () => {
    expect(['90', '90 mins', '1.5 hours', '1 h 30 min', '1:30:00'].map(readMinutes)).toEqual([
      90, 90, 90, 90, 90,
    ]);
    expect(() => readMinutes('1:30')).toThrow(CellError);
  });
});

describe('dates', () => {
  test.each([
    '2027-02-01',
    '2027/2/1',
    '20270201',
    '2027-02-01 00:00:00',
    '1 February 2027',
    'Feb 1st, 2027',
    '01-Feb-27',
    'Monday, 1 Feb. 2027',
  ])('%s is the first of February under any order', (cell) => {
    for (const order of [undefined, 'dmy', 'mdy']) expect(readDate(cell, order)).toBe('2027-02-01');
  });

  test.each(['', '2027-02-30', '1 February', '46419', '13/13/2027'])(
    '“%s” is not a date',
    (cell) => {
      expect(() => readDate(cell, 'dmy')).toThrow(CellError);
    },
  );

  test('a column of dates is read rightly or asked about, never misread', () => {
    const dates = fc.array(
      fc.nat(2000).map((days) => shiftDate('2027-01-01', days)),
      { maxLength: 3 },
    );
    fc.assert(
      fc.property(dates, fc.constantFrom('$3.$2.$1', '$2/$3/$1'), (meant, form) => {
        const cells = meant.map((date) => date.replace(/(\d+)-(\d+)-(\d+)/, form));
        const { order, ambiguous } = findDateOrder(cells);
        if (ambiguous) expect(() => readDate(ambiguous, order)).toThrow(/two ways/);
        else expect(cells.map((cell) => readDate(cell, order))).toEqual(meant);
      }),
    );
  });

  test('a column that mixes both orders is asked about', () => {
    expect(findDateOrder(['25/01/2027', '01/26/2027', '01/02/2027'])).toEqual({
      ambiguous: '01/02/2027',
    });
  });
});

test.each([
  ['1 1/2 cups | rolled oats', '1 1/2 cups', 'rolled oats'],
  ['1 1/2 cups rolled oats', '1 1/2 cups', 'rolled oats'],
  ['½ tsp of salt', '½ tsp', 'salt'],
  ['200g tofu, pressed', '200g', 'tofu, pressed'],
  ['2-3 large eggs', '2-3', 'large eggs'],
  ['| 5-spice', '', '5-spice'],
  ['Juice of 2 limes', '', 'Juice of 2 limes'],
  ['Pepper, to taste', '', 'Pepper, to taste'],
])('the ingredient “%s” is “%s” of “%s”', (line, qty, item) => {
  expect(readIngredient(line)).toEqual({ qty, item });
});

test.each(['1:30 90/90 hips', '01:30 - 90/90 hips', '0:01:30 | 90/90 hips'])(
  'the marker “%s” starts at 90 s',
  (line) => {
    expect(readSegment(line)).toEqual({ startSec: 90, label: '90/90 hips' });
  },
);

test('guarded text is no formula, and comes back exactly', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@a") }), (text) => {
      expect(guardFormula(text)).not.toMatch(/^[=+\-@]/);
      expect(unguardFormula(guardFormula(text))).toBe(text);
    }),
  );
});

test('any cell gives a value or a CellError', () => {
  const pieces = fc.constantFrom(...'0159:.,/- |½', 'min', 'h', 'jan', '2027', 'cup');
  const readers = fc.constantFrom(
    (cell) => readLength(cell, ''),
    readMinutes,
    readDate,
    readIngredient,
    readSegment,
    readYesNo,
  );
  const outcomeOf = (read, cell) => {
    try {
      return read(cell);
    } catch (error) {
      if (error instanceof CellError) return error.message;
      throw error;
    }
  };
  fc.assert(
    fc.property(
      readers,
      fc.string({ unit: pieces }),
      (read, cell) => !Number.isNaN(outcomeOf(read, cell)),
    ),
    { numRuns: 2000 },
  );
});
