import { useIsFocused } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { tabOrder } from './tabOrder';
import { useKeptPlace } from './useKeptPlace';

const HALF_GAP = 6;

interface GridProps<Item> {
  /** At least one. */
  items: readonly Item[];
  Cell: ComponentType<{ item: Item }>;
  columns: number;
  /** Names what is listed, such as a query. A new subject starts at the top. */
  subject: string;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

const idOf = ({ id }: { id: string }) => id;

function Cells<Item extends { id: string }>({
  items,
  Cell,
  columns,
  subject,
  header,
  footer,
  onEndReached,
}: GridProps<Item>) {
  const { side, bottom } = useScreenInsets();
  const keptPlace = useKeptPlace<Item>(subject);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <View style={{ flexGrow: 1, padding: HALF_GAP }} {...tabOrder.cell(index)}>
        <Cell item={item} />
      </View>
    ),
    [Cell],
  );
  return (
    <View className="flex-1" {...tabOrder.list}>
      <FlashList
        {...keptPlace}
        data={items}
        keyExtractor={idOf}
        numColumns={columns}
        // The phones' default. The web's is double, and each keystroke would redraw all of it.
        drawDistance={250}
        renderItem={renderItem}
        ListHeaderComponent={<View style={{ paddingHorizontal: HALF_GAP }}>{header}</View>}
        ListFooterComponent={<View style={{ paddingHorizontal: HALF_GAP }}>{footer}</View>}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        // In a browser any scroll counts as a drag, and would take the focus from a search field.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={{ paddingHorizontal: side - HALF_GAP, paddingBottom: bottom }}
      />
    </View>
  );
}

/** A screen's long list. It keeps its place across Back. */
export function Grid<Item extends { id: string }>(props: GridProps<Item>) {
  // A browser gives a covered screen no size, and FlashList would then mount every row to fill it.
  const covered = !useIsFocused() && Platform.OS === 'web';
  // A tap is answered with the header and chips at once, and the rows follow that frame.
  const settled = useDeferredValue(true, false);
  return covered || !settled ? null : <Cells {...props} />;
}
