import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { openListed } from '@navigation/gates';
import { Cover } from '../Cover';
import { Caption } from '../library/Caption';
import { Badge } from '../ui/badge';
import { Pressable } from '../ui/pressable';
import { useListing, type Listed } from './useListing';

interface ItemRowProps {
  item: Listed;
  /** The second line, in place of the length and byline. */
  detail?: string;
  /** Opens the item unless given. */
  onPress?: () => void;
  /** Controls of their own, beside the pressable part. */
  trailing?: ReactNode;
}

/** A thumbnail beside a title, for lists. */
export const ItemRow = memo(function ItemRow({ item, detail, onPress, trailing }: ItemRowProps) {
  const { length, byline, locked, spoken } = useListing(item);
  return (
    <View className="flex-row items-center rounded-xl bg-card pr-1.5 shadow-sm">
      <Pressable
        aria-label={spoken}
        className="flex-1 flex-row items-center gap-3 rounded-xl p-2"
        onPress={onPress ?? (() => openListed(item))}>
        <Cover url={item.thumbUrl} className="size-16 items-end rounded-md p-1">
          {locked && <Badge icon="lock-closed" />}
        </Cover>
        <Caption title={item.title} detail={detail ?? `${length} · ${byline}`} />
      </Pressable>
      {trailing}
    </View>
  );
});
