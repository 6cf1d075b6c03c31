import { View } from 'react-native';
import { haptics } from '@helper/haptics';
import { Pressable } from '../pressable';
import { Text } from '../text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'tab';
}

/** A pill that is on or off. It looks 36 high and answers to 44. */
export function Chip({ label, selected, onPress, role = 'checkbox' }: ChipProps) {
  return (
    <Pressable
      role={role}
      {...(role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      className="min-h-11 justify-center rounded-full"
      onPress={() => {
        haptics.light();
        onPress();
      }}>
      <View
        className={`min-h-9 flex-row items-center justify-center rounded-full border px-4 ${selected ? 'border-accent bg-accent' : 'border-border bg-card'}`}>
        <Text size="sm" weight="semibold" tone={selected ? 'onAccent' : 'ink'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
