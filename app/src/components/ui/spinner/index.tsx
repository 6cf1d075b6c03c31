import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@constants/tokens';
import { useTheme } from '@hooks/useTheme';

export function Spinner({ color = 'accentInk', size }: { color?: ColorName; size?: 'large' }) {
  return <ActivityIndicator aria-label="Loading" size={size} color={useTheme().colors[color]} />;
}
