import { useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';

const FAR_ENOUGH = 90;
const FAST_ENOUGH = 1;

/** A view that follows a finger down from its handle, and leaves or springs back when let go. */
export function useDragDown(onLeave: () => void) {
  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const useNativeDriver = Platform.OS !== 'web';
    const settle = () =>
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dy, vy }) {
        if (dy > FAR_ENOUGH || (dy > 20 && vy > FAST_ENOUGH)) onLeave();
        else settle();
      },
    });
    return { handle: panHandlers, transform: [{ translateY: offset }] };
  });
  return drag;
}
