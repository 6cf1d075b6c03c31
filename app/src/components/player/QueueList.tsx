import { formatLength, loopsAt, TYPE_LABELS } from '@fernhour/domain';
import { ScrollView, View } from 'react-native';
import { skipTo } from '@player/controls';
import { usePlayer } from '@player/state';
import { Cover } from '../Cover';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

/** The rest of the queue. A tap plays that item. */
export function QueueList({ onChosen }: { onChosen: () => void }) {
  const queue = usePlayer((state) => state.queue);
  const first = usePlayer((state) => state.index) + 1;
  return (
    <ScrollView nestedScrollEnabled className="max-h-62" contentContainerClassName="p-2">
      <Text size="sm" tone="onNightMuted" className="px-2 pt-2 pb-1">
        Up next
      </Text>
      {queue.slice(first).map((item, offset) => {
        const index = first + offset;
        const length = loopsAt(queue, index) ? 'Loops' : formatLength(item.durationSec);
        return (
          <Pressable
            key={index}
            className="flex-row items-center gap-3 rounded-lg p-2"
            onPress={() => {
              skipTo(index);
              onChosen();
            }}>
            <Cover url={item.thumbUrl} className="size-11 rounded-md" />
            <View className="flex-1">
              <Text weight="semibold" tone="onNight" numberOfLines={1}>
                {item.title}
              </Text>
              <Text size="xs" tone="onNightMuted" numberOfLines={1}>
                {length} · {TYPE_LABELS[item.type]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
