import { capitalise } from '@fernhour/domain';
import type { ShoppingLine } from '@fernhour/domain/kitchen';
import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Tick } from '@components/OptionCard';
import { Icon } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { haptics } from '@helper/haptics';
import { removeFromList, tick } from './edits';

export const LineRow = memo(
  function LineRow({ item, qty, checked, entries }: ShoppingLine) {
    const name = capitalise(item);
    const tone = checked ? 'muted' : 'ink';
    return (
      <View className="-mr-3 flex-row items-center">
        <Pressable
          role="checkbox"
          aria-checked={checked}
          aria-label={qty ? `${name}, ${qty}` : name}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-2"
          onPress={() => {
            haptics.light();
            tick(entries, !checked);
          }}>
          <Tick on={checked} />
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
            <Text tone={tone} className={`shrink ${checked ? 'line-through' : ''}`}>
              {name}
            </Text>
            <Text weight="semibold" tone={tone} className="shrink">
              {qty}
            </Text>
          </View>
        </Pressable>
        <Pressable
          aria-label={`Remove ${item}`}
          className="size-11 items-center justify-center rounded-full"
          onPress={() => removeFromList(entries, item)}>
          <Icon name="close" size={16} color="muted" />
        </Pressable>
      </View>
    );
  },
  // Each tick sums the whole list afresh, but changes the entries of one line only.
  (before, now) => shallow(before.entries, now.entries),
);
