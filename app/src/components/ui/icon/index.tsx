import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { ColorName } from '@constants/tokens';
import { useTheme } from '@hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  const { colors } = useTheme();
  return (
    // The box holds the icon's place while its font loads.
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}

export const TINTS = {
  accent: { fill: 'bg-accent-tint', color: 'accentInk' },
  warning: { fill: 'bg-warning-tint', color: 'warning' },
  danger: { fill: 'bg-danger-tint', color: 'danger' },
} as const;

export type Tint = keyof typeof TINTS;

/** An icon on a tinted ground: round above a message, square at the head of a row. */
export function IconDisc({
  name,
  size = 44,
  tone = 'accent',
  square,
}: Omit<IconProps, 'color'> & { tone?: Tint; square?: boolean }) {
  return (
    <View
      className={`items-center justify-center ${TINTS[tone].fill} ${square ? 'rounded-md' : 'rounded-full'}`}
      style={{ width: size, height: size }}>
      <Icon name={name} size={Math.round(size * 0.48)} color={TINTS[tone].color} />
    </View>
  );
}
