import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@helper/haptics';
import { Icon, IconDisc, type IconName } from './ui/icon';
import { Pressable } from './ui/pressable';
import { Text } from './ui/text';

interface OptionCardProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role: 'radio' | 'checkbox';
  hint?: string;
  icon?: IconName;
  /** Shown before the tick. */
  children?: ReactNode;
}

export function Tick({ on }: { on: boolean }) {
  return (
    <View
      className={`size-6.5 items-center justify-center rounded-full border-2 ${on ? 'border-accent bg-accent' : 'border-outline'}`}>
      {on && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

export function OptionCard({
  label,
  selected,
  onPress,
  role,
  hint,
  icon,
  children,
}: OptionCardProps) {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      className={`min-h-14 flex-row items-center gap-3 rounded-lg border-2 px-4 py-3 ${selected ? 'border-accent bg-accent-tint' : 'border-card bg-card'}`}
      onPress={() => {
        haptics.medium();
        onPress();
      }}>
      {icon && <IconDisc square name={icon} />}
      <View className="flex-1">
        <Text weight="bold">{label}</Text>
        {hint ? (
          <Text size="sm" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      <Tick on={selected} />
    </Pressable>
  );
}
