import { View } from 'react-native';
import { useSubscribed } from '@hooks/useSubscribed';
import { openPaywall } from '@navigation/gates';
import { nextItem, resume } from '@player/controls';
import { useHasNext, usePlayer, type Problem } from '@player/state';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { PROBLEMS } from './wording';

/** Takes the place of a player's controls while it cannot play. */
export function ProblemView({ problem }: { problem: Problem }) {
  const item = usePlayer((state) => state.item);
  const hasNext = useHasNext();
  const needsPlan = !useSubscribed() && problem === 'locked';
  const { icon, title, message } = PROBLEMS[problem];
  return (
    <View className="w-full max-w-md gap-4 self-center rounded-xl bg-on-night/10 p-5">
      <View role="alert" aria-live="assertive" className="flex-row items-center gap-3">
        <Icon name={icon} size={28} color="flame" />
        <View className="flex-1">
          <Text size="lg" weight="bold" tone="onNight">
            {title}
          </Text>
          <Text size="sm" tone="onNightMuted">
            {message}
          </Text>
        </View>
      </View>
      {!needsPlan && problem !== 'gone' && <Button label="Retry" icon="refresh" onPress={resume} />}
      {needsPlan && <Button label="See plans" onPress={() => openPaywall(item ?? undefined)} />}
      {hasNext && problem === 'failed' && (
        <Button
          size="sm"
          variant="nightPlain"
          className="-my-2"
          label="Skip to the next"
          onPress={nextItem}
        />
      )}
    </View>
  );
}
