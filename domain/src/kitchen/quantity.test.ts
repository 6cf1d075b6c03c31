import fc from 'fast-check';
import { numericQuantity } from 'numeric-quantity';
import { describe, expect, test } from 'vitest';
import { scaleIngredients, scaleQuantity } from '..';

describe('scaleQuantity', () => {
  test.each([
    ['⅛', 0.5, '1/16'],
    ['0.2', 3, '0.6'],
    ['1½', 2, '3'],
    ['1 ½ cups', 1.5, '2¼ cups'],
    ['1 1/2 cups', 0.5, '3/4 cups'],
    ['1-1/2 cups', 3, '4 1/2 cups'],
    ['1 and 1/2 cups', 2, '3 cups'],
    ['1/3 cup', 3, '1 cup'],
    ['1⁄2 tsp', 3, '1½ tsp'],
    ['1', 1 / 3, '⅓'],
    ['3', 0.5, '1½'],
    ['2-3', 2, '4-6'],
    ['2 – 3 tbsp', 0.5, '1 – 1½ tbsp'],
    ['2 to 3', 2, '4 to 6'],
    ['2 or 3', 2, '4 or 6'],
    ['1/2-1 tsp', 3, '1 1/2-3 tsp'],
    ['1-1 1/2 cups', 2, '2-3 cups'],
    ['200g-250g', 2, '400g-500g'],
    ['200g', 1.5, '300g'],
    ['125 g', 0.5, '62.5 g'],
    ['200 g', 1 / 3, '66.7 g'],
    ['1 litre', 0.25, '0.25 litre'],
    ['.5 tsp', 3, '1.5 tsp'],
    ['1,5 l', 1.5, '2,25 l'],
    ['0,250 kg', 2, '0,5 kg'],
    ['1,000 g', 1.5, '1,500 g'],
    ['1 000 g', 0.5, '500 g'],
    ['2 x 400 g tins', 2, '4 x 400 g tins'],
    ['2x400g', 2, '4x400g'],
    ['1 (400 g) tin', 2, '2 (400 g) tin'],
    ['1 400 g tin', 2, '2 400 g tin'],
    ['1 tin (400 g)', 2, '2 tin (400 g)'],
    ['1 cup (240 ml)', 2, '2 cup (480 ml)'],
    ['200 g/7 oz', 2, '400 g/14 oz'],
    ['1 cup plus 2 tbsp', 2, '2 cup plus 4 tbsp'],
    ['1 large or 2 small', 2, '2 large or 4 small'],
    ['2 (about 300 g)', 2, '4 (about 600 g)'],
    ['2 (about 150 g each)', 2, '4 (about 150 g each)'],
    ['200 g, in 2 cm cubes', 2, '400 g, in 2 cm cubes'],
    ['200 g, about 2 cm thick', 2, '400 g, about 2 cm thick'],
    ['100 g (70%)', 2, '200 g (70%)'],
    ['about 2', 2, 'about 4'],
    ['approx.2', 2, 'approx.4'],
    ['juice of ½', 4, 'juice of 2'],
    ['a pinch', 3, 'a pinch'],
    ['1/0 cup', 2, '2/0 cup'],
    ['', 2, ''],
  ])('%j times %d is %j', (qty, factor, scaled) => {
    expect(scaleQuantity(qty, factor)).toBe(scaled);
  });

  test.each([0, -1, NaN, Infinity])('refuses a factor of %d', (factor) => {
    expect(() => scaleQuantity('2', factor)).toThrow(RangeError);
  });

  const scribble = fc.string({
    unit: fc.constantFrom(...'0123456789 /.,-½⅛⁄x()g%', ' and ', '\u00a0'),
  });
  const servings = fc.integer({ min: 1, max: 24 });

  test('a factor of 1 changes nothing, and no text turns into a non-number', () => {
    fc.assert(
      fc.property(scribble, servings, servings, (qty, from, to) => {
        expect(scaleQuantity(qty, 1)).toBe(qty);
        expect(scaleQuantity(qty, to / from)).not.toMatch(/NaN|Infinity|undefined/);
      }),
      { numRuns: 2000 },
    );
  });

  test('the amount is right to 1%, and the unit stays', () => {
    const amount = fc.oneof(
      fc.integer({ min: 1, max: 2000 }).map(String),
      fc.constantFrom('⅛', '1/3', '2½', '1 3/4', '0.2', '1.25'),
    );
    const unit = fc.constantFrom('', 'g', ' ml', ' cups', ' heaped tbsp');
    fc.assert(
      fc.property(amount, unit, servings, servings, (number, rest, from, to) => {
        const scaled = scaleQuantity(number + rest, to / from);
        const value = numericQuantity(scaled.slice(0, scaled.length - rest.length), {
          round: false,
        });
        const exact = (numericQuantity(number, { round: false }) * to) / from;
        expect(scaled.endsWith(rest)).toBe(true);
        expect(Math.abs(value / exact - 1)).toBeLessThan(0.01);
      }),
    );
  });
});

test.each([
  ['1 cup', 2, '2 cups'],
  ['1½ cups', 0.5, '¾ cup'],
  ['2 cloves', 0.5, '1 clove'],
  ['1 litre', 2, '2 litres'],
  ['1 (400 g) tin', 2, '2 (400 g) tins'],
  ['2 x 400 g tins', 0.5, '1 x 400 g tin'],
  ['1 tbsp', 2, '2 tbsp'],
])('in a list of ingredients, %j times %d reads %j', (qty, factor, scaled) => {
  expect(scaleIngredients([{ qty, item: 'x' }], factor)).toEqual([{ qty: scaled, item: 'x' }]);
});
