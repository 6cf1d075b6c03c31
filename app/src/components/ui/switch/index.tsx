import { Platform, View } from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import { haptics } from '@helper/haptics';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useTheme } from '@hooks/useTheme';
import { Pressable } from '../pressable';

const UNFOCUSABLE = Platform.select<object>({ web: { inert: true } });

/** The library's toggle has no role and is small, so it is only the picture inside our own control. */
export function Switch({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}) {
  const { colors } = useTheme();
  const still = useReducedMotion();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      className="min-h-11 justify-center rounded-full px-1"
      onPress={() => {
        haptics.light();
        onChange(!on);
      }}>
      <View aria-hidden style={{ pointerEvents: 'none' }} {...UNFOCUSABLE}>
        <ToggleSwitch
          isOn={on}
          onColor={colors.accent}
          offColor={colors.outline}
          animationSpeed={still ? 0 : 160}
          useNativeDriver={Platform.OS !== 'web'}
        />
      </View>
    </Pressable>
  );
}
