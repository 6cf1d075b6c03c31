import { isPlayable, type Recipe, type RecipeSummary } from '@fernhour/domain';
import { useEffect, useState } from 'react';
import { getRecipe } from '@api/content';
import { isRefusal } from '@api/errors';
import { refreshCatalogue } from '@store/catalogue';
import { refreshLibrary } from '@store/library';
import { useNetwork } from '@store/network';
import { cachedRecipe, cacheRecipe, evictRecipe } from '@sync/recipeCache';
import { useSubscribed } from './useSubscribed';

type Outcome = Recipe | 'loading' | 'locked' | 'failed';

async function load(id: string, show: (outcome: Outcome) => void) {
  const cached = await cachedRecipe(id);
  if (cached) show(cached);
  try {
    const recipe = await getRecipe(id);
    void cacheRecipe(recipe);
    show(recipe);
  } catch (error) {
    if (!isRefusal(error)) return show('failed');
    // The recipe or the subscription has changed since this device last heard.
    show(error.code === 'locked' ? 'locked' : 'failed');
    await Promise.all([evictRecipe(id), refreshCatalogue(), refreshLibrary()]);
  }
}

/** A whole recipe: the device's copy at once, then the server's. Neither shows while it is locked. */
export function useRecipe(summary: RecipeSummary): { recipe: Outcome; retry: () => void } {
  const { id } = summary;
  const unlocked = isPlayable(summary, useSubscribed());
  const online = useNetwork((state) => state.online);
  const [outcome, setOutcome] = useState<Outcome>('loading');
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!unlocked) return;
    let wanted = true;
    void load(id, (next) => {
      if (wanted)
        setOutcome((shown) => (next === 'failed' && typeof shown === 'object' ? shown : next));
    });
    return () => void (wanted = false);
  }, [id, unlocked, online, tries]);

  function retry() {
    setOutcome('loading');
    setTries(tries + 1);
  }

  return { recipe: unlocked ? outcome : 'locked', retry };
}
