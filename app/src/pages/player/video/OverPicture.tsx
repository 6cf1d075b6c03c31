import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayerHeader } from '@components/player/PlayerHeader';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useFading } from './useFading';

const FADE_MS = 220;

/** The controls fade while the video plays, and the countdown sinks into their place. */
export function OverPicture({ countdown, controls }: Record<'countdown' | 'controls', ReactNode>) {
  const { shown, surface } = useFading();
  const still = useReducedMotion();
  const safe = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(1));
  const [controlsHeight, setControlsHeight] = useState(0);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [controlsHeight, 0] });

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: shown ? 1 : 0,
      duration: still ? 0 : FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [opacity, shown, still]);

  return (
    <View
      {...surface}
      className={`flex-1 justify-between ${shown ? '' : 'web:cursor-none'}`}
      style={{
        paddingTop: safe.top,
        paddingLeft: safe.left,
        paddingRight: safe.right,
        paddingBottom: Math.max(safe.bottom, 12),
      }}>
      <Animated.View style={{ opacity }}>
        <PlayerHeader />
      </Animated.View>
      <View className="px-3">
        <Animated.View
          style={{ alignItems: 'flex-end', pointerEvents: 'none', transform: [{ translateY }] }}>
          {countdown}
        </Animated.View>
        <Animated.View
          style={{ opacity }}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
          <View className="mt-2 rounded-xl bg-night/90 px-4 pb-2">{controls}</View>
        </Animated.View>
      </View>
    </View>
  );
}
