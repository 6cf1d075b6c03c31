import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemRow } from '@components/catalogue/ItemRow';
import type { Listed } from '@components/catalogue/useListing';
import { Icon } from '@components/ui/icon';
import { Caption } from './Caption';

export const titleOf = (item: Listed | undefined): string => item?.title ?? 'Unavailable';

/** Something that the member saved. `item` is missing while an editor has it hidden. */
export function SavedRow({ item, children }: { item: Listed | undefined; children: ReactNode }) {
  if (item) return <ItemRow item={item} trailing={children} />;
  return (
    <View className="flex-row items-center rounded-xl bg-card p-2 pr-1.5 shadow-sm">
      <View className="mr-3 size-16 items-center justify-center rounded-md bg-raised">
        <Icon name="eye-off-outline" size={24} color="muted" />
      </View>
      <Caption title={titleOf(item)} detail="Not in the library now" />
      {children}
    </View>
  );
}
