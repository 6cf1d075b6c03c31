import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@navigation/navigate';
import { closePlayer } from '@player/controls';
import { usePlayer } from '@player/state';
import { IconButton } from '../ui/button';
import { Text } from '../ui/text';

/** Minimise, the place in the queue, any buttons given, and Close. It reads on any picture. */
export function PlayerHeader({ children }: { children?: ReactNode }) {
  const label = usePlayer((state) => state.label);
  const place = usePlayer(
    ({ queue, index }) => queue.length > 1 && `${index + 1} of ${queue.length}`,
  );
  return (
    <View className="flex-row items-center gap-2 p-3">
      <IconButton icon="chevron-down" label="Minimise" variant="scrim" onPress={goBack} />
      <View className="flex-1 items-center">
        {(label ?? place) && (
          <View className="max-w-full flex-row gap-2 rounded-full bg-black/60 px-4 py-2">
            {label && (
              <Text size="sm" weight="bold" tone="onNight" numberOfLines={1} className="shrink">
                {label}
              </Text>
            )}
            {place && (
              <Text size="sm" tone="onNight" className="shrink-0">
                {place}
              </Text>
            )}
          </View>
        )}
      </View>
      {children}
      <IconButton icon="close" label="Close player" variant="scrim" onPress={closePlayer} />
    </View>
  );
}
