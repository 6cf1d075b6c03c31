import { View } from 'react-native';
import { Button } from '@components/ui/button';
import { Icon } from '@components/ui/icon';
import { Heading } from '@components/ui/text';
import { goBack } from '@navigation/navigate';

/** Where sleep items and the sleep timer end. It waits in the dark until someone is awake. */
export function Rest() {
  return (
    <View className="flex-1 items-center justify-center bg-black p-5">
      <View className="items-center gap-4 opacity-60">
        <Icon name="moon-outline" size={32} color="onNightMuted" />
        <Heading level={1} size="xl" weight="regular" tone="onNightMuted">
          Sleep well
        </Heading>
        <Button size="sm" variant="night" className="mt-4 px-6" label="Close" onPress={goBack} />
      </View>
    </View>
  );
}
