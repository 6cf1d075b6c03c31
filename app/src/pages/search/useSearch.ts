import { useEffect } from 'react';
import { create } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';
import { useCatalogue } from '@store/catalogue';
import type { Library } from './entries';
import { buildSearch, type Search } from './searchIndex';

const useIndex = create<{ search: Search; indexed?: Library }>(() => ({ search: () => [] }));

let newest: Library | undefined;

async function index(library: Library) {
  if (shallow(newest, library)) return;
  newest = library;
  const search = await buildSearch(library);
  if (newest === library) useIndex.setState({ search, indexed: library });
}

/** Indexes each edition of the catalogue once. Until that is done, the edition before it answers. */
export function useSearch(): { search: Search; indexing: boolean } {
  const library = useCatalogue(
    useShallow(({ content, recipes, trainers }) => ({ content, recipes, trainers })),
  );
  const { search, indexed } = useIndex();
  useEffect(() => void index(library), [library]);
  return { search, indexing: !shallow(indexed, library) };
}
