import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anItem, aRecipe } from '../../test/builders';
import { CATEGORIES, CONTENT_TYPES } from '../vocabulary';
import {
  applyChips,
  categoryList,
  chosenChips,
  companionsOf,
  emptyChips,
  matchesWords,
  relatedTo,
  searchIdeas,
} from '.';

function listed(category, content, params) {
  const { items, facets } = categoryList(category, content);
  return applyChips(items, chosenChips(facets, params));
}

const library = fc.array(
  fc
    .record({
      type: fc.constantFrom(...CONTENT_TYPES),
      durationSec: fc.constantFrom(60, 899, 900, 901, 1800),
      equipment: fc.subarray(['mat', 'dumbbells']),
    })
    .map(anItem),
);

describe('filters', () => {
  test('"no equipment" and 15 min leave just what needs nothing and lasts up to 900 s', () => {
    fc.assert(
      fc.property(library, (content) => {
        expect(listed('move', content, { equipment: 'no', minutes: '15' })).toEqual(
          listed('move', content).filter(
            (item) => item.equipment.length === 0 && item.durationSec <= 900,
          ),
        );
      }),
    );
  });

  test('every item is in exactly one list', () => {
    fc.assert(
      fc.property(library, (content) => {
        const all = CATEGORIES.flatMap((category) => listed(category, content));
        expect(all).toHaveLength(content.length);
        expect(new Set(all)).toEqual(new Set(content));
      }),
    );
  });

  test('parameters that name no chip are ignored', () => {
    const content = [anItem({ free: true }), anItem()];
    const params = { topic: '__proto__', minutes: ['5', '10'], kind: 'sound', free: 'yes' };
    expect(listed('meditate', content, params)).toEqual([content[0]]);
  });

  test("topics are the list's own tags, the most used first, without moods and goals", () => {
    const content = [
      anItem({ tags: ['grief', 'morning', 'calm', 'fitness'] }),
      anItem({ tags: ['work', 'evening', 'energy', 'nutrition'] }),
      anItem({ type: 'mindfulness', tags: ['work'] }),
      anItem({ type: 'sound', tags: ['rain'] }),
    ];
    const [topics] = categoryList('meditate', content).facets;
    expect(topics.chips.map(({ label }) => label)).toEqual(['Work', 'Grief']);
  });
});

describe('coverage', () => {
  const published = {
    content: [anItem({ type: 'workout', style: 'pilates', durationSec: 1200, free: true })],
    recipes: [aRecipe({ mealType: 'lunch', prepMin: 15 })],
  };
  const emptyIn = (name) =>
    emptyChips(published).flatMap(({ section, label }) => (section === name ? label : []));

  test('names the chips that match nothing', () => {
    expect(emptyIn('Eat')).toEqual(['Breakfast', 'Dinner', 'Snack', 'Up to 10 min', 'Free']);
    expect(emptyIn('Move')).toContain('Up to 15 min');
    expect(emptyIn('Move')).not.toContain('Pilates');
  });

  test('suggests only searches that find something', () => {
    expect(searchIdeas(published)).toEqual(['Pilates', 'Lunch']);
  });
});

describe('suggestions', () => {
  const workout = anItem({ type: 'workout', style: 'pilates', equipment: ['mat'] });
  const needsMore = anItem({ type: 'warmup', style: 'pilates', equipment: ['band'] });
  const free = anItem({ type: 'warmup', free: true });
  const sameStyle = anItem({ type: 'warmup', style: 'pilates' });
  const content = [workout, needsMore, free, sameStyle];

  test('a warm-up needs no extra equipment, and is one that the member can play', () => {
    expect(companionsOf(workout, content, true)).toEqual({ warmup: sameStyle });
    expect(companionsOf(workout, content, false)).toEqual({ warmup: free });
    expect(companionsOf(free, content, true)).toEqual({});
  });

  test('related items are others of the same type', () => {
    expect(relatedTo(sameStyle, content, true)).toEqual([free, needsMore]);
  });
});

test.each([
  ['Açaí Berry Bowl', 'BOWL acai', true],
  ['Lion’s Breath', "lion's", true],
  ['Lion’s Breath', 'lions', true],
  ['Smørrebrød', 'smorre', true],
  ['Full-Body Twenty', 'full body', true],
  ['Full-Body Twenty', 'full thirty', false],
])('%j matching %j is %s', (text, query, matches) => {
  expect(matchesWords(text, query)).toBe(matches);
});
