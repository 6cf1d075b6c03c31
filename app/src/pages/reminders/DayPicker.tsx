import { WEEKDAY_NAMES } from '@fernhour/domain';
import { View } from 'react-native';
import { FieldError } from '@components/ui/input';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { haptics } from '@helper/haptics';
import { toggled } from '@helper/toggled';
import { useTightFit } from '@hooks/useTightFit';

interface DayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

export function DayPicker({ value, onChange, error }: DayPickerProps) {
  // Seven targets of 44 need some of a small phone's gutters.
  const { narrow } = useTightFit();
  return (
    <View className="gap-2">
      <Text aria-hidden size="sm" weight="semibold">
        Days
      </Text>
      <View role="group" aria-label="Days" className={`flex-row ${narrow ? '-mx-3.5' : '-mx-1.5'}`}>
        {WEEKDAY_NAMES.map((name, index) => {
          const on = value.includes(index + 1);
          return (
            <Pressable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={on}
              className="min-h-11 flex-1 items-center justify-center rounded-md"
              onPress={() => {
                haptics.light();
                onChange(toggled(value, index + 1));
              }}>
              <View
                className={`size-10 items-center justify-center ${on ? 'rounded-full bg-accent' : 'rounded-md bg-card'}`}>
                <Text
                  size="sm"
                  weight="bold"
                  maxFontSizeMultiplier={1.4}
                  tone={on ? 'onAccent' : 'muted'}>
                  {name.slice(0, 2)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
