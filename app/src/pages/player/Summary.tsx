import { startDateOf, wholeMinutes, type ContentSummary, type LocalDate } from '@fernhour/domain';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Atmosphere } from '@components/player/Atmosphere';
import { recapOf } from '@components/player/wording';
import { Button } from '@components/ui/button';
import { Icon, type IconName } from '@components/ui/icon';
import { Heading, Text } from '@components/ui/text';
import type { ColorName } from '@constants/tokens';
import { haptics } from '@helper/haptics';
import { useProgress } from '@hooks/useProgress';
import { useWide } from '@hooks/useWide';
import { goBack } from '@navigation/navigate';
import { usePlayer, type Played } from '@player/state';
import { Foot } from './Foot';

interface FigureProps {
  icon: IconName;
  color: ColorName;
  value: number;
  unit: string;
}

function Figure({ icon, color, value, unit }: FigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${unit}`}
      className="flex-1 items-center rounded-xl bg-on-night/10 px-2 py-3">
      <Text size="4xl" weight="bold" tone="onNight" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={color} />
        <Text size="sm" weight="semibold" tone="onNight" className="shrink">
          {unit}
        </Text>
      </View>
    </View>
  );
}

/** Why the streak did not grow today, if it did not. */
function streakNote(completed: readonly Played[], today: LocalDate): string | null {
  if (completed.length === 0) return 'A session joins your streak once you have played 90% of it.';
  const days = completed.map(({ session }) => startDateOf(session));
  return days.includes(today) ? null : 'This session counts for the day on which you began it.';
}

function Recap({ item }: { item: ContentSummary }) {
  const played = usePlayer((state) => state.played);
  const label = usePlayer((state) => state.label);
  const { title, seconds, completed } = recapOf({ played });
  const { streakDays, weekMinutes, today } = useProgress();
  const [amount, unit] = seconds < 60 ? [seconds, 'second'] : [wholeMinutes(seconds), 'minute'];
  return (
    <>
      <View className="items-center gap-1">
        <Icon name="sparkles" size={26} color="accent" />
        <Heading level={1} aria-live="polite" tone="onNight" className="mt-1 text-center">
          {title}
        </Heading>
        <Text tone="onNightMuted" numberOfLines={2} className="max-w-full text-center">
          {label ?? item.title}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Figure icon="time" color="accent" value={amount} unit={amount === 1 ? unit : `${unit}s`} />
        <Figure icon="flame" color="flame" value={streakDays} unit="day streak" />
      </View>
      <Text size="sm" tone="onNightMuted" className="text-center">
        {streakNote(completed, today) ?? `That makes ${weekMinutes} min this week.`}
      </Text>
      <Button label="Done" onPress={goBack} />
    </>
  );
}

export function Summary({ item }: { item: ContentSummary }) {
  const { top } = useSafeAreaInsets();
  const wide = useWide();

  useEffect(() => haptics.success(), []);

  return (
    <View
      className={`flex-1 bg-night ${wide ? 'justify-center' : 'justify-end'}`}
      style={{ paddingTop: top }}>
      <Atmosphere item={item} />
      {wide ? (
        <View className="w-full max-w-md gap-4 self-center rounded-2xl border border-on-night/10 bg-night/85 p-7 shadow-lg web:backdrop-blur-xl">
          <Recap item={item} />
        </View>
      ) : (
        <Foot>
          <Recap item={item} />
        </Foot>
      )}
    </View>
  );
}
