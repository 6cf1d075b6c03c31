import type { ContentSummary } from '@fernhour/domain';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FIXED_COLORS } from '@constants/tokens';
import { useWide } from '@hooks/useWide';

const night = (opacity: number) =>
  FIXED_COLORS.night +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The night colour, from one opacity at its top to another at its bottom. It fills its parent. */
export function Dusk({ from, to, style }: { from: number; to: number; style?: ViewStyle }) {
  return (
    <LinearGradient
      colors={[night(from), night(to)]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}
    />
  );
}

/** The cover as the whole scene behind a player, sinking into the night at its foot. */
export function Atmosphere({ item, dim }: { item: ContentSummary; dim?: boolean }) {
  return (
    <View aria-hidden className={`absolute top-0 w-full ${useWide() ? 'h-full' : 'h-3/4'}`}>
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
      {dim && <View className="absolute inset-0 bg-black/65" />}
      <Dusk from={0} to={1} style={{ top: '75%', bottom: -1 }} />
    </View>
  );
}
