import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dusk } from '@components/player/Atmosphere';
import { useScreenInsets } from '@hooks/useScreenInsets';

/** Dark enough behind the text for any cover, even a white one. */
const SCRIM = 0.76;

/** One column under the thumb, where the picture has faded into the dark. */
export function Foot({ children }: { children: ReactNode }) {
  const { side, bottom } = useScreenInsets('form');
  const fade = Math.round(useWindowDimensions().height / 6);
  const scroller = useRef<ScrollView>(null);
  const lastHeight = useRef(Infinity);

  /** On a short screen, a panel would open out of sight. */
  function followGrowth(_: number, height: number) {
    if (height > lastHeight.current) scroller.current?.scrollToEnd({ animated: false });
    lastHeight.current = height;
  }

  return (
    <View className="shrink">
      <Dusk from={0} to={SCRIM} style={{ top: -fade, height: fade }} />
      <Dusk from={SCRIM} to={1} />
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={followGrowth}
        contentContainerStyle={{ gap: 16, paddingHorizontal: side + 4, paddingBottom: bottom }}>
        {children}
      </ScrollView>
    </View>
  );
}
