import { View } from 'react-native';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

/** A small mark that reads on any picture. */
export function Badge({ icon, label }: { icon?: IconName; label?: string }) {
  return (
    <View className="min-h-7 max-w-full flex-row items-center gap-1 rounded-full bg-black/60 px-2">
      {icon && <Icon name={icon} size={12} color="onNight" />}
      {label !== undefined && (
        <Text size="xs" weight="semibold" tone="onNight" numberOfLines={1} className="shrink">
          {label}
        </Text>
      )}
    </View>
  );
}
