import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';
import { SyncIndicator } from './SyncIndicator';

const HALF_GAP = 6;
const TWO_COLUMNS_FROM = 700;

interface RowGridProps<Row> {
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  render: (row: Row) => ReactNode;
  header?: ReactNode;
}

/** A page of the member's own rows: one column, or two where they fit. */
export function RowGrid<Row>({ rows, keyOf, render, header }: RowGridProps<Row>) {
  const { side, bottom, contentWidth } = useScreenInsets();
  const wide = useWide();
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      numColumns={contentWidth >= TWO_COLUMNS_FROM ? 2 : 1}
      renderItem={({ item }) => <View style={{ padding: HALF_GAP }}>{render(item)}</View>}
      ListHeaderComponent={
        <View className="gap-1 pb-0.5" style={{ paddingHorizontal: HALF_GAP }}>
          {!wide && <SyncIndicator />}
          {header}
        </View>
      }
      // A row that arrives at the top should push the others down, not hide above them.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: side - HALF_GAP, paddingBottom: bottom }}
    />
  );
}
