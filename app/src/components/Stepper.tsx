import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@helper/haptics';
import { IconButton } from './ui/button';

interface StepperProps {
  /** What is counted, in the plural: the buttons are named "Fewer …" and "More …". */
  unit: string;
  value: number;
  range: { least: number; most: number; step: number };
  onChange: (value: number) => void;
  /** The value as shown between the buttons. */
  children?: ReactNode;
}

export function Stepper({
  unit,
  value,
  range: { least, most, step },
  onChange,
  children,
}: StepperProps) {
  const move = (by: number) => {
    haptics.light();
    onChange(value + by);
  };
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="tinted"
        icon="remove"
        label={`Fewer ${unit}`}
        disabled={value <= least}
        onPress={() => move(-step)}
      />
      {children}
      <IconButton
        variant="tinted"
        icon="add"
        label={`More ${unit}`}
        disabled={value >= most}
        onPress={() => move(step)}
      />
    </View>
  );
}
