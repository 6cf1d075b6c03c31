import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A floating bar of dark glass, the same in both themes. Its shadow sits outside the clipped layer. */
export function Glass({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-xl shadow-lg">
      <View className="overflow-hidden rounded-xl border border-on-night/10">
        {isLiquidGlassAvailable() ? (
          <GlassView colorScheme="dark" style={StyleSheet.absoluteFill} />
        ) : (
          <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
        )}
        <View className="bg-night/85">{children}</View>
      </View>
    </View>
  );
}
