import type { ContentSummary } from '@fernhour/domain';
import { View } from 'react-native';
import { Cover } from '@components/Cover';
import { Card } from '@components/ui/card';
import { Heading, Text } from '@components/ui/text';
import { useCatalogue } from '@store/catalogue';

export function TrainerCard({ item }: { item: ContentSummary }) {
  const trainer = useCatalogue(({ trainerById }) => trainerById.get(item.trainerId ?? ''));
  if (!trainer) return null;
  return (
    <Card className="flex-row flex-wrap items-center gap-x-8 gap-y-3">
      <View className="max-w-full flex-row items-center gap-3">
        <Cover url={trainer.photoUrl} className="size-14 rounded-full" />
        <View className="shrink">
          <Text size="sm" tone="muted">
            {item.mediaKind === 'video' ? 'Your trainer' : 'Your guide'}
          </Text>
          <Heading>{trainer.name}</Heading>
        </View>
      </View>
      {trainer.bio !== '' && (
        <Text tone="muted" className="shrink grow basis-80">
          {trainer.bio}
        </Text>
      )}
    </Card>
  );
}
