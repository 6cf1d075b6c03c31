import { applyChips, chosenChips, type Facet, type FilterChip } from '@fernhour/domain';
import { useMemo } from 'react';
import type { RouteParams } from '@navigation/routes';

type Query = RouteParams['Move'];

export interface Filters<Item> {
  facets: readonly Facet<Item>[];
  chosen: FilterChip<Item>[];
  /** The items that pass every chosen chip. */
  shown: Item[];
  toggle: (facet: Facet<Item>, chip: FilterChip<Item>) => void;
  clear: () => void;
}

/** Filters whose only state is the screen's parameters, which the website keeps in its URL. */
export function useFilters<Item>(
  { items, facets }: { items: readonly Item[]; facets: readonly Facet<NoInfer<Item>>[] },
  params: Query,
  setParams: (params: Query) => void,
): Filters<Item> {
  const chosen = useMemo(() => chosenChips(facets, params), [facets, params]);
  const shown = useMemo(() => applyChips(items, chosen), [items, chosen]);
  return {
    facets,
    chosen,
    shown,
    toggle: ({ key }, chip) => setParams({ [key]: chosen.includes(chip) ? undefined : chip.value }),
    clear: () => setParams(Object.fromEntries(facets.map(({ key }) => [key, undefined]))),
  };
}
