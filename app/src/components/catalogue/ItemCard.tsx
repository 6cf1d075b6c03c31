import { memo } from 'react';
import { View } from 'react-native';
import { openListed } from '@navigation/gates';
import { Cover } from '../Cover';
import { Badge } from '../ui/badge';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { useListing, type Listed } from './useListing';

/** A picture above a title, for shelves and grids. It takes its parent's width. */
export const ItemCard = memo(function ItemCard({ item }: { item: Listed }) {
  const { card, locked, spoken } = useListing(item);
  return (
    <Pressable
      aria-label={spoken}
      className="grow rounded-xl bg-card shadow-sm"
      onPress={() => openListed(item)}>
      <Cover url={item.thumbUrl} className="rounded-t-xl" style={{ aspectRatio: 1.5 }}>
        <View className="absolute right-1 bottom-2 left-2 items-start">
          <Badge label={card.badge} />
        </View>
        {locked && (
          <View className="absolute top-2 right-2">
            <Badge icon="lock-closed" />
          </View>
        )}
      </Cover>
      <View className="gap-0.5 p-3">
        <Text weight="bold" numberOfLines={2}>
          {item.title}
        </Text>
        <Text size="sm" tone="muted" numberOfLines={1}>
          {card.caption}
        </Text>
      </View>
    </Pressable>
  );
});
