import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { openListed } from '@navigation/gates';
import { Cover } from '../Cover';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { useListing, type Listed } from './useListing';

interface ItemRowProps {
  item: Listed;
  /** Opens the item unless given. */
  onPress?: () => void;
  /** Controls of their own, beside the pressable part. */
  trailing?: ReactNode;
}

/** A thumbnail beside a title, for lists. */
export const ItemRow = memo(function ItemRow({ item, onPress, trailing }: ItemRowProps) {
  const { length, byline, locked, spoken } = useListing(item);
  return (
    <View className="flex-row items-center rounded-xl bg-card pr-1.5 shadow-sm">
      <Pressable
        aria-label={spoken}
        className="flex-1 flex-row items-center gap-3 rounded-xl p-2"
        onPress={onPress ?? (() => openListed(item))}>
        <Cover url={item.thumbUrl} className="size-16 rounded-md" />
        <View className="flex-1 gap-0.5">
          <Text weight="bold" numberOfLines={2}>
            {item.title}
          </Text>
          <Text size="sm" tone="muted" numberOfLines={1}>
            {length} · {byline}
          </Text>
        </View>
        {locked && <Icon name="lock-closed" size={16} color="muted" />}
      </Pressable>
      {trailing}
    </View>
  );
});
