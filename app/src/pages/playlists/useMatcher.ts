import { matchesWords, TYPE_LABELS, type ContentSummary } from '@fernhour/domain';
import { useCatalogue } from '@store/catalogue';

/** Passes the items whose title, kind and trainer between them hold every word of `query`. */
export function useMatcher(query: string): (item: ContentSummary) => boolean {
  const trainerById = useCatalogue((catalogue) => catalogue.trainerById);
  return ({ title, type, trainerId }) =>
    query === '' ||
    matchesWords(
      [title, TYPE_LABELS[type], trainerById.get(trainerId ?? '')?.name].join(' '),
      query,
    );
}
