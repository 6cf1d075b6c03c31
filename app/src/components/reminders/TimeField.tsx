import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, View } from 'react-native';
import { atTime, formatTime } from '@helper/timeOfDay';
import { useTheme } from '@hooks/useTheme';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

export interface TimeFieldProps {
  /** "HH:MM". */
  value: string;
  onChange: (time: string) => void;
}

/** The platform's own time picker: a wheel on iOS, a dialog on Android. */
export function TimeField({ value, onChange }: TimeFieldProps) {
  const { scheme } = useTheme();
  const picker = {
    mode: 'time',
    value: atTime(value),
    onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, 'HH:mm')),
  } as const;

  return Platform.OS === 'ios' ? (
    <View className="items-center overflow-hidden rounded-xl bg-card">
      <DateTimePicker {...picker} display="spinner" themeVariant={scheme} />
    </View>
  ) : (
    <Pressable
      aria-label={`Time, ${formatTime(value)}`}
      className="items-center rounded-xl bg-card p-4"
      onPress={() => DateTimePickerAndroid.open(picker)}>
      <Text size="4xl" weight="bold" maxFontSizeMultiplier={1.2}>
        {formatTime(value)}
      </Text>
      <Text size="sm" weight="semibold" tone="accentInk">
        Change time
      </Text>
    </Pressable>
  );
}
