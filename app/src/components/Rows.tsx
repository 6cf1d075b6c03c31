import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './ui/card';
import { Icon, IconDisc, type IconName } from './ui/icon';
import { Pressable } from './ui/pressable';
import { Text } from './ui/text';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="px-4 py-0">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </Card>
  );
}

interface RowProps {
  title: string;
  icon: IconName;
  subtitle?: string;
  destructive?: boolean;
  onPress?: () => void;
  /** Takes the chevron's place; `null` leaves it empty. */
  trailing?: ReactNode;
}

export function Row({ title, icon, subtitle, destructive, onPress, trailing }: RowProps) {
  const layout = 'flex-row items-center gap-3 py-3';
  const content = (
    <>
      <IconDisc square name={icon} size={40} tone={destructive ? 'danger' : 'accent'} />
      <View className="flex-1">
        <Text weight="semibold" tone={destructive ? 'danger' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="sm" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Pressable className={layout} onPress={() => onPress()}>
      {content}
    </Pressable>
  ) : (
    <View className={layout}>{content}</View>
  );
}
