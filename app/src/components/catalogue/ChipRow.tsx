import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useTheme } from '@hooks/useTheme';
import { IconButton } from '../ui/button';

const ARROWS = {
  back: { place: 'left-0 pr-5', solidAt: 0, label: 'Scroll left' },
  forward: { place: 'right-0 pl-5', solidAt: 1, label: 'Scroll right' },
} as const;

function Arrow({ way, onPress }: { way: keyof typeof ARROWS; onPress: () => void }) {
  const { page } = useTheme().colors;
  const { place, solidAt, label } = ARROWS[way];
  if (Platform.OS !== 'web') return null;
  return (
    <View className={`absolute inset-y-0 justify-center web:pointer-coarse:hidden ${place}`}>
      <LinearGradient
        colors={[page, page, `${page}00`]}
        start={{ x: solidAt, y: 0 }}
        end={{ x: 1 - solidAt, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <IconButton tabIndex={-1} icon={`chevron-${way}`} label={label} onPress={onPress} />
    </View>
  );
}

/** One line of chips that scrolls sideways. A mouse cannot swipe, so it gets arrows. */
export function ChipRow({ children, ...group }: ViewProps & { children: ReactNode }) {
  const { side, contentWidth } = useScreenInsets();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const [width, setWidth] = useState(0);
  const scroll = (way: 1 | -1) =>
    scroller.current?.scrollTo({ x: offset + way * contentWidth * 0.6, animated });

  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        // Keeps the chip that has the keyboard's focus out from under an arrow.
        className="web:scroll-px-16"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        // The vertical slack keeps focus rings from being clipped.
        style={{ marginVertical: -2 }}
        contentContainerStyle={{ paddingHorizontal: side, paddingVertical: 4 }}>
        <View
          className="flex-row items-center gap-2"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          {...group}>
          {children}
        </View>
      </ScrollView>
      {offset > side && <Arrow way="back" onPress={() => scroll(-1)} />}
      {width - offset > contentWidth + side && <Arrow way="forward" onPress={() => scroll(1)} />}
    </View>
  );
}
