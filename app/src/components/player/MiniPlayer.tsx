import { formatClock, loopsAt, type ContentSummary } from '@fernhour/domain';
import { View } from 'react-native';
import { useProgress } from '@hooks/useProgress';
import { go } from '@navigation/navigate';
import { returnToPlayer } from '@navigation/play';
import { closePlayer, needsScreen } from '@player/controls';
import { usePlayer, type PlayerState } from '@player/state';
import { Cover } from '../Cover';
import { IconButton } from '../ui/button';
import { Glass } from '../ui/glass';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { PlayButton } from './PlayButton';
import { PROBLEMS, recapOf } from './wording';

function statusOf(state: PlayerState, item: ContentSummary): string {
  const { queue, index, playing, problem, ending, positionSec, playedSec } = state;
  if (ending) return recapOf(state).title;
  if (problem) return PROBLEMS[problem].title;
  const time = loopsAt(queue, index)
    ? `${formatClock(playedSec)} played`
    : `${formatClock(item.durationSec - Math.floor(positionSec))} left`;
  if (!playing) return `Paused · ${time}`;
  return queue.length > 1 ? `${index + 1} of ${queue.length} · ${time}` : time;
}

function Streak() {
  const { streakDays } = useProgress();
  return streakDays > 0 ? ` · ${streakDays} day streak` : null;
}

function Status({ item }: { item: ContentSummary }) {
  const status = usePlayer((state) => statusOf(state, item));
  const ended = usePlayer(({ ending }) => ending !== null);
  return (
    <Text size="xs" tone="onNightMuted" numberOfLines={1} className="tabular-nums">
      {status}
      {ended && <Streak />}
    </Text>
  );
}

function Line({ item }: { item: ContentSummary }) {
  const percent = usePlayer(({ queue, index, positionSec, ending }) => {
    if (ending) return 100;
    return loopsAt(queue, index) ? 0 : Math.round((1000 * positionSec) / item.durationSec) / 10;
  });
  return <View className="absolute bottom-0 h-0.75 bg-accent" style={{ width: `${percent}%` }} />;
}

/** The minimised player. After the last item it offers the summary. */
export function MiniPlayer() {
  const item = usePlayer((state) => state.item);
  const ending = usePlayer((state) => state.ending);
  if (!item || ending === 'rest') return null;
  return (
    <Glass>
      <View role="region" aria-label="Minimised player" className="flex-row items-center pr-1.5">
        <Pressable
          aria-label={`Open ${ending ? 'summary' : 'player'}: ${item.title}`}
          className="flex-1 flex-row items-center gap-3 rounded-xl p-2.5"
          onPress={() => go('Player')}>
          <Cover url={item.thumbUrl} className="size-11 rounded-md" />
          <View className="flex-1">
            <Text weight="bold" tone="onNight" numberOfLines={1}>
              {item.title}
            </Text>
            <Status item={item} />
          </View>
        </Pressable>
        {!ending && (
          <PlayButton
            size={44}
            variant="night"
            onPress={needsScreen(item) ? returnToPlayer : undefined}
          />
        )}
        <IconButton icon="close" label="Close player" variant="nightPlain" onPress={closePlayer} />
      </View>
      <Line item={item} />
    </Glass>
  );
}
