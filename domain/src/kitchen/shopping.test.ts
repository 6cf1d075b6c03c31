import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextId } from '../../test/builders';
import { readTypedEntry, shoppingLines } from './shopping';

const entry = (qty, item = 'flour', checked = false) => ({
  id: nextId(),
  qty,
  item,
  checked,
  recipeId: null,
});
const read = (...entries) => shoppingLines(entries).map(({ qty, item }) => `${qty} ${item}`.trim());

test.each([
  ['200g', '300 grams', '500g'],
  ['½ cup', '1 1/2 cups', '2 cups'],
  ['0.1 l', '0.2 litres', '0.3 l'],
  ['1 Tbsp.', '2 tablespoons', '3 Tbsp.'],
  ['1', '2-3', '3–4'],
  ['1 x 400 g tin', '2 x 400g tins', '3 x 400 g tins'],
  ['1 cup (240 ml)', '2 cups (480 ml)', '3 cups (720 ml)'],
  ['a handful', 'a handful', 'a handful × 2'],
  ['to taste', 'to taste', 'to taste'],
  ['', '', ''],
])('%j and %j add up to %j', (one, other, qty) => {
  expect(shoppingLines([entry(one), entry(other)])).toMatchObject([{ qty }]);
});

test.each([
  ['200 g', '1 cup'],
  ['1 T', '1 t'],
  ['2', 'a pinch'],
  ['1 x 400 g tin', '1 x 200 g tin'],
  ['#', '2'],
])('%j and %j stay apart', (one, other) => {
  expect(read(entry(one), entry(other))).toEqual([`${one} flour`, `${other} flour`]);
});

test('an item is the same in any case and in the plural', () => {
  expect(
    read(
      entry('1', 'tomato'),
      entry('2', 'Avocados'),
      entry('3', 'tomatoes'),
      entry('1', 'avocado'),
      entry('8', 'cherry tomatoes'),
    ),
  ).toEqual(['3 Avocados', '8 cherry tomatoes', '4 tomato']);
});

test('more of something already ticked is still to get', () => {
  expect(shoppingLines([entry('200 g', 'flour', true), entry('50 g')])).toMatchObject([
    { qty: '200 g', checked: true },
    { qty: '50 g', checked: false },
  ]);
});

test('every entry is in exactly one line, and no gram is lost', () => {
  const entries = fc.array(
    fc
      .tuple(fc.integer({ min: 1, max: 900 }), fc.constantFrom('oats', 'rice', '🍋'), fc.boolean())
      .map(([grams, item, checked]) => entry(`${grams} g`, item, checked)),
  );
  const grams = (rows) => rows.reduce((sum, { qty }) => sum + parseInt(qty), 0);
  fc.assert(
    fc.property(entries, (list) => {
      const lines = shoppingLines(list);
      expect(lines.flatMap((line) => line.entries.map(({ id }) => id)).sort()).toEqual(
        list.map(({ id }) => id).sort(),
      );
      expect(grams(lines)).toBe(grams(list));
    }),
  );
});

test.each([
  [' 2 lemons ', '2', 'lemons'],
  ['500g plain flour', '500g', 'plain flour'],
  ['2 litres of milk', '2 litres', 'milk'],
  ['3 x red onions', '3', 'red onions'],
  ['7up', '', '7up'],
  ['12', '', '12'],
  ['can opener', '', 'can opener'],
])('typing %j adds %j of %j', (typed, qty, item) => {
  expect(readTypedEntry(typed)).toEqual({ qty, item });
});
