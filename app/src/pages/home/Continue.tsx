import { continueList, formatLength, type Unfinished } from '@fernhour/domain';
import { View } from 'react-native';
import { useListing } from '@components/catalogue/useListing';
import { Cover } from '@components/Cover';
import { Section } from '@components/Section';
import { Shelf } from '@components/Shelf';
import { Icon } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { ProgressBar } from '@components/ui/progress';
import { Text } from '@components/ui/text';
import { play } from '@navigation/play';
import { useCatalogue } from '@store/catalogue';
import { useLibrary } from '@store/library';

const SHOWN = 6;

function UnfinishedCard({ item, session }: Unfinished) {
  const { locked } = useListing(item);
  const left = `${formatLength(item.durationSec - session.positionSec)} left`;
  return (
    <Pressable
      aria-label={`Continue ${item.title}, ${left}${locked ? ', locked' : ''}`}
      className="grow flex-row items-center gap-3 rounded-xl bg-card p-2 pr-3 shadow-sm"
      onPress={() => play([item], { resume: session })}>
      <Cover url={item.thumbUrl} className="size-16 items-center justify-center rounded-md">
        <View className="rounded-full bg-black/50 p-2">
          <Icon name={locked ? 'lock-closed' : 'play'} size={14} color="onNight" />
        </View>
      </Cover>
      <View className="flex-1 gap-1">
        <Text size="sm" weight="bold" numberOfLines={2}>
          {item.title}
        </Text>
        <Text size="xs" tone="muted">
          {left}
        </Text>
        <ProgressBar label="Played" height={3} value={session.positionSec / item.durationSec} />
      </View>
    </Pressable>
  );
}

export function Continue() {
  const sessions = useLibrary((state) => state.sessions);
  const contentById = useCatalogue((state) => state.contentById);
  const cards = continueList(sessions, contentById)
    .slice(0, SHOWN)
    .map((unfinished) => ({ id: unfinished.item.id, unfinished }));
  if (cards.length === 0) return null;
  return (
    <Section title="Continue">
      <Shelf items={cards} renderItem={({ unfinished }) => <UnfinishedCard {...unfinished} />} />
    </Section>
  );
}
