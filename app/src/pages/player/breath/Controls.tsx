import { formatClock } from '@fernhour/domain';
import { View } from 'react-native';
import { PlayButton } from '@components/player/PlayButton';
import { Button, IconButton } from '@components/ui/button';
import { ProgressBar } from '@components/ui/progress';
import { Text } from '@components/ui/text';
import { nextItem, seekTo } from '@player/controls';
import { usePlayer } from '@player/state';
import { toggleTones, useTones } from './useCues';

export function Controls({ durationSec, count }: { durationSec: number; count: string }) {
  const wholeSec = usePlayer(({ positionSec }) => Math.floor(positionSec));
  const next = usePlayer(({ queue, index }) => queue[index + 1]);
  const audible = useTones(({ on }) => on);
  return (
    <View className="gap-4">
      <View className="gap-2">
        <View className="flex-row justify-between">
          {[count, `${formatClock(durationSec - wholeSec)} left`].map((words, side) => (
            <Text key={side} size="sm" weight="semibold" tone="onNight" className="tabular-nums">
              {words}
            </Text>
          ))}
        </View>
        <ProgressBar onNight label="Session" height={4} value={wholeSec / durationSec} />
      </View>
      <View className="flex-row items-center justify-center gap-6">
        <IconButton
          icon="refresh"
          label="Start again"
          variant="night"
          size={52}
          onPress={() => seekTo(0)}
        />
        <PlayButton />
        <IconButton
          role="switch"
          aria-checked={audible}
          icon={audible ? 'volume-medium' : 'volume-mute-outline'}
          label="Tones"
          variant="night"
          size={52}
          onPress={toggleTones}
        />
      </View>
      {next && (
        <Button
          size="sm"
          variant="nightPlain"
          icon="play-skip-forward"
          label={`Next: ${next.title}`}
          className="-my-2"
          onPress={nextItem}
        />
      )}
    </View>
  );
}
