import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '@hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  height?: number;
  onNight?: boolean;
}

export function ProgressBar({
  label,
  value,
  height = 6,

  onNight,
}: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(value, 1) * 100)}
      className={`rounded-full ${onNight ? 'bg-on-night/20' : 'bg-border'}`}>
      <Bar
        progress={value}
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height}
        color={colors.accent}
      />
    </View>
  );
}
