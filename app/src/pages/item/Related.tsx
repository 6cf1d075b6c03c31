import { relatedTo, type ContentSummary } from '@fernhour/domain';
import { useMemo } from 'react';
import { ItemCard } from '@components/catalogue/ItemCard';
import { Section } from '@components/Section';
import { Shelf } from '@components/Shelf';
import { useSubscribed } from '@hooks/useSubscribed';
import { useCatalogue } from '@store/catalogue';

export function Related({ item }: { item: ContentSummary }) {
  const content = useCatalogue((state) => state.content);
  const subscribed = useSubscribed();
  const related = useMemo(() => relatedTo(item, content, subscribed), [item, content, subscribed]);
  if (related.length === 0) return null;
  return (
    <Section title="More like this">
      <Shelf items={related} renderItem={(other) => <ItemCard item={other} />} />
    </Section>
  );
}
