import { useCallback, type ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SavedRow, titleOf } from '@components/library/SavedRow';
import { IconButton } from '@components/ui/button';
import { Icon } from '@components/ui/icon';
import { haptics } from '@helper/haptics';
import { useScreenInsets } from '@hooks/useScreenInsets';
import type { Entry } from './useEntries';

/** The handle and the row's padding beside it. */
const HANDLE_WIDTH = 50;

// The list needs each row's place in the whole content. In a browser a positioned or transformed
// scroller has its scroll taken off that measurement, and drops would land in the wrong place.
const SCROLLER = Platform.select<ViewStyle>({ web: { position: 'static', transform: 'none' } });

/** For fingers and mice. Keyboards and screen readers move a row from its options. */
function Handle({ onGrab }: { onGrab: () => void }) {
  return (
    <View
      aria-hidden
      testID="drag-handle"
      className="w-11 items-center justify-center self-stretch web:cursor-grab web:touch-none web:select-none"
      onStartShouldSetResponder={() => true}
      onResponderGrant={onGrab}>
      <Icon name="reorder-two" size={24} color="muted" />
    </View>
  );
}

interface EntryListProps {
  entries: Entry[];
  /** Off while a filter hides rows, since a drop between two of the rest would be ambiguous. */
  draggable: boolean;
  onMove: (contentId: string, after: string | null) => void;
  onOptions: (contentId: string) => void;
  header: ReactElement;
  whenEmpty: ReactElement;
}

export function EntryList({
  entries,
  draggable,
  onMove,
  onOptions,
  header,
  whenEmpty,
}: EntryListProps) {
  const { side, bottom } = useScreenInsets('reading');

  const renderItem = useCallback(
    ({ item: { item, contentId }, drag, isActive }: RenderItemParams<Entry>) => (
      <View className="py-1.5">
        <View className={`rounded-xl ${isActive ? 'shadow-lg' : 'shadow-none'}`}>
          <SavedRow item={item}>
            <IconButton
              icon="ellipsis-vertical"
              label={`Options for ${titleOf(item)}`}
              onPress={() => onOptions(contentId)}
            />
            {draggable && <Handle onGrab={drag} />}
          </SavedRow>
        </View>
      </View>
    ),
    [draggable, onOptions],
  );

  function drop({ data, from, to }: DragEndParams<Entry>) {
    const moved = data[to];
    if (moved && from !== to) onMove(moved.contentId, data[to - 1]?.contentId ?? null);
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={entries}
        keyExtractor={({ contentId }) => contentId}
        renderItem={renderItem}
        onDragBegin={haptics.medium}
        onPlaceholderIndexChange={haptics.light}
        onDragEnd={drop}
        // Only the handles' column listens for drags, so the rest of a row scrolls the list.
        dragHitSlop={{ right: -side, width: draggable ? HANDLE_WIDTH : 0 }}
        activationDistance={5}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty}
        style={SCROLLER}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: side, paddingBottom: bottom }}
      />
    </GestureHandlerRootView>
  );
}
