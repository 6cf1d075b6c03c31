import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useCatalogue } from '@store/catalogue';
import { ROUTES, type RouteName } from './routes';

/** Names the browser's tab after the screen in front, or the item or recipe that it shows. */
export function useTabTitle(name: RouteName, id: string, inFront: boolean): void {
  const title = useCatalogue(
    ({ contentById, recipeById }) =>
      (contentById.get(id) ?? recipeById.get(id) ?? ROUTES[name]).title,
  );
  useEffect(() => {
    if (inFront && Platform.OS === 'web') document.title = `${title} · Fernhour`;
  }, [inFront, title]);
}
