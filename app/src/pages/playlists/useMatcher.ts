import { itemMatcher } from '@fernhour/domain';
import { useCatalogue } from '@store/catalogue';

export const useMatcher = (query: string) =>
  itemMatcher(
    query,
    useCatalogue((catalogue) => catalogue.trainerById),
  );
