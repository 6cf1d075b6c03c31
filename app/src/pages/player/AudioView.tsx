import type { ContentSummary } from '@fernhour/domain';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Atmosphere } from '@components/player/Atmosphere';
import { PlayerHeader } from '@components/player/PlayerHeader';
import { useWide } from '@hooks/useWide';
import { goBack } from '@navigation/navigate';
import { usePlayer } from '@player/state';
import { DockedControls, StackedControls } from './AudioControls';
import { useDragDown } from './useDragDown';

export function AudioView({ item }: { item: ContentSummary }) {
  const dim = usePlayer((state) => state.bedtime);
  const safe = useSafeAreaInsets();
  const wide = useWide();
  const Controls = wide ? DockedControls : StackedControls;
  const { handle, transform } = useDragDown(goBack);
  return (
    <View className="flex-1 overflow-hidden web:bg-black">
      <Animated.View style={{ flex: 1, transform }}>
        <View className={`flex-1 ${dim ? 'bg-black' : 'bg-night'}`}>
          <Atmosphere item={item} dim={dim} />
          <View
            {...handle}
            className={`grow web:touch-none web:select-none ${wide ? '' : 'z-10'}`}
            style={{ paddingTop: safe.top, paddingLeft: safe.left, paddingRight: safe.right }}>
            <PlayerHeader />
          </View>
          <Controls item={item} dim={dim} />
        </View>
      </Animated.View>
    </View>
  );
}
