import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '@constants/tokens';
import { LOGO } from '@helper/fern';
import { Text } from './ui/text';

export function Logo({ tone }: { tone?: 'onNight' }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={36} height={36} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={FIXED_COLORS.onAccent} />
        <Path {...LOGO} fill={FIXED_COLORS.accent} />
      </Svg>
      <Text size="xl" weight="bold" tone={tone}>
        Fernhour
      </Text>
    </View>
  );
}
