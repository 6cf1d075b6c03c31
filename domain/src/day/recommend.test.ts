import { expect, test } from 'vitest';
import { anItem, aRecipe } from '../../test/builders';
import { recommend } from './recommend';

const shelves = (content, taste, recipes = []) =>
  recommend(
    { content, recipes },
    {
      goals: [],
      preferredMinutes: 20,
      subscribed: true,
      today: '2027-01-08',
      dayPart: 'morning',
      ...taste,
    },
  );
const many = (count, fields) => Array.from({ length: count }, () => anItem(fields));

test('shelves follow the goals, with sleep first only in the evening', () => {
  const content = ['stress', 'sleep', 'fitness'].map((goal) => anItem({ tags: [goal] }));
  const goalsAt = (dayPart) =>
    shelves(content, { goals: ['sleep', 'fitness'], dayPart }).map(({ goal }) => goal);
  expect(goalsAt('morning')).toEqual(['fitness', 'sleep']);
  expect(goalsAt('evening')).toEqual(['sleep', 'fitness']);
});

test('without a subscription, free items lead', () => {
  const free = anItem({ tags: ['stress', 'evening'], free: true });
  expect(
    shelves([...many(30, { tags: ['stress'] }), free], { subscribed: false })[0].items[0],
  ).toBe(free);
});

test('workouts of the preferred length lead', () => {
  const content = [900, 1800].flatMap((durationSec) =>
    many(10, { type: 'workout', tags: ['fitness'], durationSec }),
  );
  expect(
    new Set(shelves(content, { preferredMinutes: 30 })[0].items.map((item) => item.durationSec)),
  ).toEqual(new Set([1800]));
});

test('the choice holds all day and changes the next', () => {
  const content = many(40, { tags: ['stress'] });
  expect(shelves(content)).toEqual(shelves(content));
  expect(shelves(content, { today: '2027-01-09' })).not.toEqual(shelves(content));
});

test('nutrition offers the meal of the hour', () => {
  const recipes = ['breakfast', 'dinner'].flatMap((mealType) =>
    Array.from({ length: 10 }, () => aRecipe({ mealType })),
  );
  expect(shelves([], { dayPart: 'evening' }, recipes)[0].items[0].mealType).toBe('dinner');
});

test('without a subscription, locked items still show between the free ones', () => {
  const content = [true, false].flatMap((free) => many(10, { tags: ['stress'], free }));
  const [{ items }] = shelves(content, { subscribed: false });
  expect(items.slice(0, 4).map(({ free }) => free)).toEqual([true, false, true, false]);
});
