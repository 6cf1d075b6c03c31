import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useTheme } from '@hooks/useTheme';
import { goBack } from '@navigation/navigate';
import { Cover } from '../Cover';
import { IconButton } from '../ui/button';
import { Heading, Text } from '../ui/text';
import { useTwoColumns } from './useColumns';
import type { Listed } from './useListing';

/** The bar that holds Back, and the part of the panel that overlaps the cover. */
const COVERED_HEIGHT = 84;
const LONG_TITLE = 48;

interface DetailLayoutProps {
  item: Listed;
  /** The small line above the title. */
  kind: string;
  /** Facts and actions, which follow the title. */
  summary: ReactNode;
  children?: ReactNode;
}

/** An item's or recipe's page: its cover under a rounded panel on a phone, and beside it where there is room. */
export function DetailLayout({ item, kind, summary, children }: DetailLayoutProps) {
  const twoColumns = useTwoColumns();
  const coverHeight = Math.round(useWindowDimensions().height * 0.37);
  const [pastCover, setPastCover] = useState(false);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { side, bottom } = useScreenInsets();

  const back = <IconButton icon="chevron-back" label="Back" variant="secondary" onPress={goBack} />;
  const intro = (
    <View className={`gap-4 ${twoColumns ? 'flex-1' : ''}`}>
      <View className="gap-1">
        <Text size="sm" weight="semibold" tone="accentInk">
          {kind}
        </Text>
        <Heading
          level={1}
          size={item.title.length > LONG_TITLE ? 'xl' : twoColumns ? '3xl' : '2xl'}>
          {item.title}
        </Heading>
      </View>
      {summary}
    </View>
  );

  return (
    <View className="flex-1" style={{ marginTop: top }}>
      {!twoColumns && (
        <View
          className={`absolute top-0 left-0 z-10 flex-row items-center gap-3 py-2 ${pastCover ? 'right-0' : ''}`}
          style={{
            paddingHorizontal: side - 10,
            backgroundColor: pastCover ? colors.page : undefined,
          }}>
          {back}
          {pastCover && (
            <Text
              aria-hidden
              size="lg"
              weight="bold"
              numberOfLines={1}
              className="mr-14 flex-1 text-center">
              {item.title}
            </Text>
          )}
        </View>
      )}
      <ScrollView
        // Taps in a sheet pass through here, and would otherwise only close its keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastCover(nativeEvent.contentOffset.y > coverHeight - COVERED_HEIGHT)
        }
        contentContainerStyle={{ gap: 24, paddingHorizontal: side, paddingBottom: bottom }}>
        {twoColumns && <View className="-mb-2 pt-7">{back}</View>}
        {/* One tree serves both layouts, so that turning a phone keeps an open sheet. */}
        <View className={twoColumns ? 'flex-row items-center gap-8 pb-2' : ''}>
          <Cover
            url={item.coverUrl}
            className={twoColumns ? 'flex-1 rounded-2xl' : ''}
            style={
              twoColumns ? { aspectRatio: 1.4 } : { height: coverHeight, marginHorizontal: -side }
            }
          />
          {!twoColumns && (
            <View className="-mt-6 h-7 rounded-t-2xl bg-page" style={{ marginHorizontal: -side }} />
          )}
          {intro}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
