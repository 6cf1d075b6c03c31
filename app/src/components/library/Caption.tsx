import { View } from 'react-native';
import { Text } from '@components/ui/text';

/** The two lines beside a row's picture. */
export function Caption({ title, detail }: { title: string; detail: string }) {
  return (
    <View className="flex-1 gap-0.5">
      <Text weight="bold" numberOfLines={2}>
        {title}
      </Text>
      <Text size="sm" tone="muted" numberOfLines={1}>
        {detail}
      </Text>
    </View>
  );
}
