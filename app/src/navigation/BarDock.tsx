import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@components/player/MiniPlayer';
import { BarHeightContext } from '@hooks/useScreenInsets';
import { useCurrentScreen } from './navigate';
import { ROUTES } from './routes';

const INSET = 12;

/** Floats the minimised bar over the pages, measures it, and tells them how much room to leave. */
export function BarDock({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  const bottom = useSafeAreaInsets().bottom + INSET;
  const { fullScreen } = ROUTES[useCurrentScreen()];
  return (
    <View className="flex-1">
      <BarHeightContext value={height > 0 ? height + bottom : 0}>{children}</BarHeightContext>
      {!fullScreen && (
        <View
          className="absolute w-full max-w-xl self-center"
          style={{ bottom, paddingHorizontal: INSET }}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <MiniPlayer />
        </View>
      )}
    </View>
  );
}
