export interface FilterChip<Item> {
  /** How the chip is written in a URL. */
  value: string;
  label: string;
  matches: (item: Item) => boolean;
}

/** Chips of which at most one is on. Its key names a URL parameter. */
export interface Facet<Item> {
  key: string;
  chips: FilterChip<Item>[];
}

/** The chips that URL parameters turn on. Whatever names no chip is ignored. */
export const chosenChips = <Item>(
  facets: readonly Facet<Item>[],
  params: Record<string, unknown> = {},
): FilterChip<Item>[] =>
  facets.flatMap(({ key, chips }) => chips.filter(({ value }) => value === params[key]));

export const applyChips = <Item>(
  items: readonly Item[],
  chips: readonly FilterChip<NoInfer<Item>>[],
): Item[] => items.filter((item) => chips.every((chip) => chip.matches(item)));
