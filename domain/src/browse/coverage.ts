import { CATEGORY_LABELS } from '../labels';
import { CATEGORIES } from '../vocabulary';
import { categoryList, RECIPE_FACETS, type FilteredItem, type FilteredRecipe } from './facets';
import type { Facet } from './filter';

interface Published {
  content: readonly FilteredItem[];
  recipes: readonly FilteredRecipe[];
}

interface List<Item> {
  items: readonly Item[];
  facets: Facet<Item>[];
}

const unmatched = <Item>(section: string, { items, facets }: List<Item>) =>
  facets
    .flatMap(({ chips }) => chips)
    .filter((chip) => !items.some(chip.matches))
    .map(({ label }) => ({ section, label }));

/** The chips that lead members to an empty list. */
export const emptyChips = ({
  content,
  recipes,
}: Published): { section: string; label: string }[] => [
  ...CATEGORIES.flatMap((category) =>
    unmatched(CATEGORY_LABELS[category], categoryList(category, content)),
  ),
  ...unmatched('Eat', { items: recipes, facets: RECIPE_FACETS }),
];

const matched = <Item>(key: string, { items, facets }: List<Item>) =>
  facets
    .flatMap((facet) => (facet.key === key ? facet.chips : []))
    .filter((chip) => items.some(chip.matches))
    .map(({ label }) => label);

/** A few topics, styles and meals that a search is sure to find. */
export const searchIdeas = ({ content, recipes }: Published): string[] => [
  ...new Set([
    ...matched('topic', categoryList('meditate', content)).slice(0, 3),
    ...matched('kind', categoryList('move', content)).slice(0, 2),
    ...matched('meal', { items: recipes, facets: RECIPE_FACETS }).slice(0, 1),
  ]),
];
