import {
  byId,
  type Catalogue,
  type ContentSummary,
  type RecipeSummary,
  type Trainer,
} from '@fernhour/domain';
import { create } from 'zustand';
import { getCatalogue, type Edition } from '@api/catalogue';
import { keepUnchanged } from '@helper/json';
import { cacheCatalogue, readCatalogue } from '@sync/catalogueCache';

interface CatalogueState extends Catalogue {
  /** `failed` only when there is nothing to show: a cached edition counts as ready. */
  status: 'loading' | 'ready' | 'failed';
  etag: string;
  contentById: Map<string, ContentSummary>;
  recipeById: Map<string, RecipeSummary>;
  trainerById: Map<string, Trainer>;
}

export const useCatalogue = create<CatalogueState>(() => ({
  status: 'loading',
  etag: '',
  content: [],
  recipes: [],
  trainers: [],
  affirmations: [],
  contentById: new Map(),
  recipeById: new Map(),
  trainerById: new Map(),
}));

let refreshing: Promise<void> | null = null;

const isReady = () => useCatalogue.getState().status === 'ready';

function show(edition: Edition) {
  useCatalogue.setState((old) => {
    const { content, recipes, trainers, affirmations } = keepUnchanged(old, edition.catalogue);
    return {
      status: 'ready',
      etag: edition.etag,
      affirmations,
      ...(content !== old.content && { content, contentById: byId(content) }),
      ...(recipes !== old.recipes && { recipes, recipeById: byId(recipes) }),
      ...(trainers !== old.trainers && { trainers, trainerById: byId(trainers) }),
    };
  });
}

async function load() {
  if (!isReady()) {
    useCatalogue.setState({ status: 'loading' });
    const cached = await readCatalogue().catch(() => null);
    if (cached) show(cached);
  }
  try {
    const edition = await getCatalogue(useCatalogue.getState().etag);
    if (!edition) return;
    show(edition);
    await cacheCatalogue(edition);
  } catch {
    if (!isReady()) useCatalogue.setState({ status: 'failed' });
  }
}

/** Shows the cached edition, then asks the server for a newer one. Never rejects. */
export const refreshCatalogue = (): Promise<void> =>
  (refreshing ??= load().finally(() => (refreshing = null)));
