import { formatClock, TYPE_LABELS, type ContentSummary } from '@fernhour/domain';
import { View } from 'react-native';
import { Announcement } from '@components/player/Announcement';
import { Heading, Text } from '@components/ui/text';
import { usePlayer } from '@player/state';
import { usePlace, useSegments } from './usePlace';

interface CountdownProps {
  item: ContentSummary;
  /** Side by side on a card over the picture, rather than in a column under it. */
  card: boolean;
  large: boolean;
  /** The height that the layout can spare for a time such as 0:45. */
  digits: number;
}

/** What someone on the floor needs to see: this exercise, its time left and what comes next. */
export function Countdown({ item, card, large, digits }: CountdownProps) {
  const { number, label, nextLabel, leftSec } = usePlace();
  const count = useSegments().length;
  const nextItem = usePlayer(({ queue, index }) => queue[index + 1]?.title);
  const fetched = usePlayer(({ detail }) => detail !== null);
  const next = nextLabel ?? nextItem;
  const align = card ? '' : 'text-center';
  const time = formatClock(leftSec);
  // Without markers there is only the time to the end, which should not cover the trainer.
  const share = card && count === 0 ? 0.5 : '0:45'.length / time.length;
  const fontSize = Math.round(digits * share);

  const clock = (
    <Text
      role="timer"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
      weight="bold"
      tone={leftSec <= 3 ? 'accent' : 'onNight'}
      maxFontSizeMultiplier={1}
      className={`shrink-0 tabular-nums ${align}`}>
      {time}
    </Text>
  );
  return (
    <View
      className={`${card ? 'max-w-full flex-row items-center gap-5 rounded-xl bg-night px-5 py-1' : ''} ${fetched ? '' : 'opacity-0'}`}>
      <View className={card ? `shrink py-2 ${large ? 'max-w-sm' : 'max-w-52'}` : ''}>
        <Text size={large ? 'md' : 'sm'} weight="bold" tone="accent" className={align}>
          {label ? `Exercise ${number} of ${count}` : TYPE_LABELS[item.type]}
        </Text>
        <Heading
          level={1}
          size={large ? '3xl' : 'xl'}
          tone="onNight"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className={align}>
          {label ?? item.title}
        </Heading>
        {!card && clock}
        {(next ?? label) && (
          <Text
            size={large ? 'xl' : 'md'}
            weight="semibold"
            tone="onNightMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className={align}>
            {next ? `Next: ${next}` : 'Last one'}
          </Text>
        )}
      </View>
      {card && clock}
      <Announcement message={label && `Exercise ${number}: ${label}`} />
    </View>
  );
}
