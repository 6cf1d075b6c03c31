import { formatClock, SLEEP_TIMER_MINUTES } from '@fernhour/domain';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { haptics } from '@helper/haptics';
import { sharedTimer } from '@helper/sharedTimer';
import { setSleepTimer } from '@player/controls';
import { usePlayer } from '@player/state';
import { Button, type ButtonProps } from '../ui/button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

const seconds = sharedTimer(() => 1000);

export function SleepTimerButton({
  open,
  ...button
}: { open: boolean } & Pick<ButtonProps, 'onPress' | 'ref'>) {
  const timer = usePlayer((state) => state.timer);
  const left = useSyncExternalStore(
    seconds.subscribe,
    () => timer && formatClock(Math.ceil((timer.deadline - Date.now()) / 1000)),
  );
  return (
    <Button
      size="sm"
      variant={open || left ? 'night' : 'nightPlain'}
      icon={left ? 'moon' : 'moon-outline'}
      label={left ?? 'Sleep timer'}
      aria-label={left ? `Sleep timer, ${left} left` : 'Sleep timer'}
      aria-expanded={open}
      className="min-w-26 shrink"
      {...button}
    />
  );
}

export function SleepTimerChoices({ onChosen }: { onChosen: () => void }) {
  const chosen = usePlayer(({ timer }) => timer?.minutes ?? null);
  return (
    <View className="gap-3 p-4">
      <Text size="sm" tone="onNightMuted">
        Fade out and stop after
      </Text>
      <View role="radiogroup" aria-label="Sleep timer" className="flex-row flex-wrap gap-2">
        {[null, ...SLEEP_TIMER_MINUTES].map((minutes) => (
          <Pressable
            key={minutes}
            role="radio"
            aria-checked={minutes === chosen}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-full px-1 ${minutes === chosen ? 'bg-accent' : 'bg-on-night/15'}`}
            onPress={() => {
              haptics.medium();
              setSleepTimer(minutes);
              onChosen();
            }}>
            <Text size="sm" weight="bold" tone={minutes === chosen ? 'onAccent' : 'onNight'}>
              {minutes ? `${minutes} min` : 'Off'}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
