import { anItem, aRecipe } from '../../../../domain/test/builders';
import { PAGE_INDEX } from './pageIndex';
import { buildSearch } from './searchIndex';

const library = {
  trainers: [{ id: 'zoe', name: 'Zoë Marsh', bio: '', photoUrl: null }],
  recipes: [
    aRecipe({ title: 'Açaí Bowl' }),
    aRecipe({ title: 'Tofu Stir-Fry', mealType: 'dinner' }),
  ],
  content: [
    anItem({ title: 'Grey Skies', tags: ['rain'], description: 'Rain, rain and more rain.' }),
    anItem({ title: 'A Long Night of Rainfall on a Tin Roof', type: 'sound' }),
    anItem({ title: 'Lion’s Breath', type: 'breathwork', tags: ['confidence'] }),
    anItem({ title: 'Core Control', type: 'workout', style: 'pilates', trainerId: 'zoe' }),
    anItem({ title: 'On Deck', description: 'For when you slept badly.' }),
    anItem({ title: 'Unwind', type: 'sleep_meditation', description: 'Soften your neck.' }),
  ],
};

let search;
beforeAll(async () => {
  search = await buildSearch(library);
});

const titles = (query) => search(query).map(({ title }) => title);

test.each([
  ['acai', 'Açaí Bowl'],
  ['AÇAÍ!', 'Açaí Bowl'],
  ["lion's", 'Lion’s Breath'],
  ['breath lions', 'Lion’s Breath'],
  ['stirfry', 'Tofu Stir-Fry'],
  ['stir fry', 'Tofu Stir-Fry'],
  ['dinner', 'Tofu Stir-Fry'],
  ['confid', 'Lion’s Breath'],
  ['pilates with zoe', 'Core Control'],
  ['soften', 'Unwind'],
  ['pilatis', 'Core Control'],
  ['cotnrol', 'Core Control'],
  ['core contrl', 'Core Control'],
  ['remind', 'Reminders'],
  ['reminders settings', 'Reminders'],
  ['dark mode', 'Appearance'],
  ['cancel my subscription', 'Manage subscription'],
  ['log out', 'Sign out'],
])('%j finds %j first', (query, title) => {
  expect(titles(query)[0]).toBe(title);
});

test('a title outranks any number of matches elsewhere', () => {
  expect(titles('rain')).toEqual(['A Long Night of Rainfall on a Tin Roof', 'Grey Skies']);
});

test('a word as typed outranks a correction, but does not hide it', () => {
  expect(titles('neck')).toEqual(['Unwind', 'On Deck']);
  expect(titles('slep')).toEqual(expect.arrayContaining(['On Deck', 'Unwind']));
});

test.each(['zzzz', '***', 'constructor', '__proto__', 'tofu rain', '🍋'])(
  '%j finds nothing',
  (query) => {
    expect(titles(query)).toEqual([]);
  },
);

test('breathwork and sleep meditations are under Meditation', () => {
  const tabs = ['lion', 'unwind', 'roof', 'core', 'tofu'].map((query) => search(query)[0].tab);
  expect(tabs).toEqual(['meditation', 'meditation', 'sound', 'workout', 'recipe']);
});

test('every page is found by its title', () => {
  for (const page of PAGE_INDEX) expect(titles(page.title)).toContain(page.title);
});
