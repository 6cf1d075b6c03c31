import { countOf } from '@fernhour/domain';
import { View } from 'react-native';
import { Icon } from '@components/ui/icon';
import { Text } from '@components/ui/text';
import { useLibrary } from '@store/library';
import { useNetwork } from '@store/network';

/** Says that the device is offline or that changes are held up. Writes that go straight out never show. */
export function SyncIndicator() {
  const online = useNetwork((network) => network.online);
  const waiting = useLibrary(({ unsent, stalled }) => (stalled || !online ? unsent : 0));
  if (online && waiting === 0) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 rounded-full bg-raised px-4 py-2">
      <Icon
        name={online ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        size={16}
        color="muted"
      />
      <Text size="xs" weight="semibold" tone="muted" className="shrink">
        {waiting > 0 ? `${countOf(waiting, 'change')} waiting to sync` : 'Offline'}
      </Text>
    </View>
  );
}
