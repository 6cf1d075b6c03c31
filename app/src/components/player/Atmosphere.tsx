import type { ContentSummary } from '@fernhour/domain';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDE_FROM } from '@constants/layout';
import { FIXED_COLORS } from '@constants/tokens';
import { usePlayer } from '@player/state';
import { Landscape, MIDNIGHT } from '../Landscape';

/** The player's ground, from one opacity at its top to another at its bottom. It fills its parent. */
export function Dusk({ from, to, style }: { from: number; to: number; style?: ViewStyle }) {
  const ground = usePlayer(({ bedtime }) => FIXED_COLORS[bedtime ? 'black' : 'night']);
  const at = (share: number) =>
    ground +
    Math.round((from + (to - from) * share) * 255)
      .toString(16)
      .padStart(2, '0');
  return (
    <LinearGradient
      // An S-curve: a straight fade shows an edge at each of its ends.
      colors={[at(0), at(0.07), at(0.26), at(0.5), at(0.74), at(0.93), at(1)]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}
    />
  );
}

interface AtmosphereProps {
  item: ContentSummary;
  dim?: boolean;
}

/** The cover as the whole scene behind a player. On a phone it sinks into the night at its foot. */
export const Atmosphere = memo(function Atmosphere({ item, dim }: AtmosphereProps) {
  const { width, height } = useWindowDimensions();
  const statusBar = useSafeAreaInsets().top;
  const tall = height > width && width < WIDE_FROM;
  return (
    <View aria-hidden className={`absolute top-0 w-full ${tall ? 'h-[72%]' : 'h-full'}`}>
      {item.coverUrl ? (
        <Image
          source={item.coverUrl}
          placeholder={item.thumbUrl}
          placeholderContentFit="cover"
          contentFit="cover"
          alt=""
          accessibilityLabel=""
          transition={400}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Landscape hour={MIDNIGHT} landHeight={height * 0.45} />
      )}
      {dim && <View className="absolute inset-0 bg-black/60" />}
      {statusBar > 0 && <Dusk from={0.5} to={0} style={{ height: 2 * statusBar }} />}
      {tall && <Dusk from={0} to={1} style={{ top: '75%', bottom: -1 }} />}
    </View>
  );
});
