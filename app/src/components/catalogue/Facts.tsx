import { View } from 'react-native';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';

interface Fact {
  icon: IconName;
  text: string;
}

export function Facts({ facts }: { facts: (Fact | false)[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-2">
      {facts
        .filter((fact) => fact !== false)
        .map(({ icon, text }) => (
          <View key={icon} className="max-w-full flex-row items-center gap-1.5">
            <Icon name={icon} size={18} color="muted" />
            <Text weight="semibold" tone="muted" className="shrink">
              {text}
            </Text>
          </View>
        ))}
    </View>
  );
}
