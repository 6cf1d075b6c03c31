import { SKIP_SEC } from '@fernhour/domain';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS } from '@constants/tokens';
import { nextItem, previousItem, seekBy } from '@player/controls';
import { useHasNext, useLoops, usePlayer } from '@player/state';
import { IconButton } from '../ui/button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { PlayButton } from './PlayButton';

const ARROWS = {
  back: 'M20 7a14 14 0 1 1-12.1 7M23.5 3 19.5 7l4 4',
  forward: 'M20 7a14 14 0 1 0 12.1 7M16.5 3l4 4-4 4',
};

export function SkipButton({ way }: { way: keyof typeof ARROWS }) {
  const back = way === 'back';
  return (
    <Pressable
      aria-label={`${back ? 'Back' : 'Forward'} ${SKIP_SEC} seconds`}
      className="size-13 items-center justify-center rounded-full"
      onPress={() => seekBy(back ? -SKIP_SEC : SKIP_SEC)}>
      <View aria-hidden className="absolute">
        <Svg width={40} height={42} viewBox="0 0 40 42" fill="none">
          <Path
            d={ARROWS[way]}
            stroke={FIXED_COLORS.onNight}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text size="xs" weight="bold" tone="onNight" maxFontSizeMultiplier={1}>
        {SKIP_SEC}
      </Text>
    </Pressable>
  );
}

/** Play and pause, between the 15-second skips and, in a queue, the steps to its other items. */
export function Transport() {
  const length = usePlayer(({ queue }) => queue.length);
  const hasNext = useHasNext();
  const loops = useLoops();
  const dim = usePlayer((state) => state.bedtime);
  return (
    <View className="w-full max-w-sm flex-row items-center justify-evenly self-center">
      {length > 1 && (
        <IconButton
          icon="play-skip-back"
          label="Previous"
          variant="nightPlain"
          onPress={previousItem}
        />
      )}
      {!loops && <SkipButton way="back" />}
      <PlayButton variant={dim ? 'night' : 'primary'} />
      {!loops && <SkipButton way="forward" />}
      {length > 1 && (
        <IconButton
          icon="play-skip-forward"
          label="Next"
          variant="nightPlain"
          disabled={!hasNext}
          onPress={nextItem}
        />
      )}
    </View>
  );
}
