import { View } from 'react-native';
import { OptionCard } from '@components/OptionCard';
import { TimeField, type TimeFieldProps } from '@components/reminders/TimeField';
import { Text } from '@components/ui/text';
import { formatTime } from '@helper/timeOfDay';

const SUGGESTIONS = [
  { time: '08:00', label: 'Morning', icon: 'partly-sunny-outline' },
  { time: '12:30', label: 'Midday', icon: 'sunny-outline' },
  { time: '21:00', label: 'Evening', icon: 'moon-outline' },
] as const;

export function TimeChoices({ value, onChange }: TimeFieldProps) {
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Part of the day" className="gap-3">
        {SUGGESTIONS.map(({ time, ...option }) => (
          <OptionCard
            key={time}
            role="radio"
            {...option}
            selected={time === value}
            onPress={() => onChange(time)}>
            <Text tone="muted" maxFontSizeMultiplier={1.2}>
              {formatTime(time)}
            </Text>
          </OptionCard>
        ))}
      </View>
      <Text size="sm" weight="semibold" className="mt-2">
        Or choose your own
      </Text>
      <TimeField value={value} onChange={onChange} />
    </View>
  );
}
