import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View, type ViewProps } from 'react-native';
import { useReducedMotion } from '@hooks/useReducedMotion';

/** Pulses the Bones inside it, and tells a screen reader once that something is loading. */
export function Skeleton({ children, className }: { children: ReactNode; className?: string }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();

  useEffect(() => {
    if (still) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

const bone = tva({ base: 'rounded-sm bg-border' });

export function Bone({ className, ...props }: ViewProps) {
  return <View className={bone({ class: className })} {...props} />;
}
