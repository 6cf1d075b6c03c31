import { WEEKDAY_NAMES } from '@fernhour/domain';
import { View } from 'react-native';
import { FieldError } from '@components/ui/input';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { haptics } from '@helper/haptics';
import { toggled } from '@helper/toggled';

interface DayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

export function DayPicker({ value, onChange, error }: DayPickerProps) {
  return (
    <View className="gap-2">
      <Text aria-hidden size="sm" weight="semibold">
        Days
      </Text>
      <View role="group" aria-label="Days" className="flex-row justify-between gap-1">
        {WEEKDAY_NAMES.map((name, index) => {
          const on = value.includes(index + 1);
          return (
            <Pressable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={on}
              className={`size-11 shrink items-center justify-center ${on ? 'rounded-full bg-accent' : 'rounded-md bg-card'}`}
              onPress={() => {
                haptics.light();
                onChange(toggled(value, index + 1));
              }}>
              <Text
                size="sm"
                weight="bold"
                maxFontSizeMultiplier={1.4}
                tone={on ? 'onAccent' : 'muted'}>
                {name.slice(0, 2)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
