import { companionsOf, isPlayable, type ContentSummary } from '@fernhour/domain';
import { View } from 'react-native';
import { useTwoColumns } from '@components/catalogue/useColumns';
import { ItemRow } from '@components/catalogue/ItemRow';
import { Section } from '@components/Section';
import { useSubscribed } from '@hooks/useSubscribed';
import { play } from '@navigation/play';
import { useCatalogue } from '@store/catalogue';

/** A workout's warm-up and cool-down. */
export function Companions({ item }: { item: ContentSummary }) {
  const content = useCatalogue((state) => state.content);
  const subscribed = useSubscribed();
  const twoColumns = useTwoColumns();
  const { warmup, cooldown } = companionsOf(item, content, subscribed);
  if (!warmup && !cooldown) return null;

  const sequence = [warmup, item, cooldown].filter((part) => part !== undefined);
  const playable = sequence.every((part) => isPlayable(part, subscribed));
  return (
    <Section
      title="Before and after"
      link={playable ? { label: 'Do all in order', onPress: () => play(sequence) } : undefined}>
      <View className={twoColumns ? 'flex-row gap-3' : 'gap-3'}>
        {sequence
          .filter((part) => part !== item)
          .map((part) => (
            <View key={part.id} className={twoColumns ? 'flex-1' : ''}>
              <ItemRow item={part} />
            </View>
          ))}
      </View>
    </Section>
  );
}
