import { View } from 'react-native';
import { Chip } from './ui/chip';
import { Text } from './ui/text';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled choice of one from a few. */
export function ChipGroup<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View className="gap-1">
      <Text aria-hidden size="sm" weight="semibold">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
