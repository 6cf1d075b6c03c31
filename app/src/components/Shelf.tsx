import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';

const GAP = 12;
const CARD_WIDTH = 216;

interface ShelfProps<Item> {
  /** A handful: every one is mounted. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** A row of cards. It scrolls from edge to edge on a phone; a wide screen shows those that fit. */
export function Shelf<Item extends { id: string }>({ items, renderItem }: ShelfProps<Item>) {
  const wide = useWide();
  const { side, contentWidth } = useScreenInsets();
  const { fontScale } = useWindowDimensions();
  // Large text widens the cards, but the next one still peeks in.
  const least = Math.min(CARD_WIDTH * Math.max(1, fontScale), contentWidth - 2 * GAP);
  const columns = wide ? Math.floor((contentWidth + GAP) / (least + GAP)) : 1;
  const fills = wide || (items.length === 1 && contentWidth < 2 * least);
  const width = fills ? (contentWidth + GAP) / columns - GAP : least;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      // The vertical slack keeps shadows and focus rings from being clipped.
      style={{ flexGrow: 0, marginHorizontal: -side, marginVertical: -8 }}
      contentContainerStyle={{ gap: GAP, paddingHorizontal: side, paddingVertical: 8 }}>
      {(wide ? items.slice(0, columns) : items).map((item) => (
        <View key={item.id} style={{ width }}>
          {renderItem(item)}
        </View>
      ))}
    </ScrollView>
  );
}
