import {
  countOf,
  formatLength,
  totalSec,
  type ContentSummary,
  type Playlist,
} from '@fernhour/domain';
import { useMemo } from 'react';
import { useCatalogue } from '@store/catalogue';

export interface Entry {
  contentId: string;
  /** Missing while an editor has it hidden. */
  item: ContentSummary | undefined;
}

/** A playlist's rows, those of them that are in the catalogue, and a line that sums them up. */
export function useEntries({ items }: Playlist) {
  const contentById = useCatalogue((catalogue) => catalogue.contentById);
  return useMemo(() => {
    const entries: Entry[] = items.map(({ contentId }) => ({
      contentId,
      item: contentById.get(contentId),
    }));
    const available = entries.flatMap(({ item }) => item ?? []);
    const seconds = totalSec(available);
    const summary =
      countOf(entries.length, 'item') + (seconds > 0 ? ` · ${formatLength(seconds)}` : '');
    return { entries, available, summary };
  }, [items, contentById]);
}
