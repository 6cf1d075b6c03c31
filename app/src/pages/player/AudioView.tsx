import { formatClock, loopsAt, type ContentSummary } from '@fernhour/domain';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListing } from '@components/catalogue/useListing';
import { Atmosphere, Dusk } from '@components/player/Atmosphere';
import { PlayerHeader } from '@components/player/PlayerHeader';
import { ProblemView } from '@components/player/ProblemView';
import { Scrubber } from '@components/player/Scrubber';
import { Transport } from '@components/player/Transport';
import { Icon } from '@components/ui/icon';
import { Heading, Text } from '@components/ui/text';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';
import { goBack } from '@navigation/navigate';
import { usePlayer } from '@player/state';
import { Extras } from './Extras';
import { useDragDown } from './useDragDown';

/** Dark enough behind the title for any cover, even a white one. */
const SCRIM = 0.76;

function LoopTime() {
  const time = usePlayer(({ playedSec }) => formatClock(playedSec));
  return (
    <View className="min-h-13 flex-row items-center justify-center gap-2">
      <Icon name="infinite" color="onNightMuted" />
      <Text size="sm" weight="semibold" tone="onNightMuted" className="tabular-nums">
        {time} played
      </Text>
    </View>
  );
}

function Controls({ item }: { item: ContentSummary }) {
  const problem = usePlayer((state) => state.problem);
  const loops = usePlayer(({ queue, index }) => loopsAt(queue, index));
  if (problem) return <ProblemView problem={problem} />;
  return (
    <>
      {loops ? <LoopTime /> : <Scrubber durationSec={item.durationSec} />}
      <Transport />
      <Extras item={item} />
    </>
  );
}

export function AudioView({ item }: { item: ContentSummary }) {
  const dim = usePlayer((state) => state.bedtime);
  const { byline } = useListing(item);
  const safe = useSafeAreaInsets();
  const { side, bottom } = useScreenInsets('reading');
  const wide = useWide();
  const { handle, transform } = useDragDown(goBack);
  return (
    <View className="flex-1 overflow-hidden web:bg-black">
      <Animated.View style={{ flex: 1, transform }}>
        <View className="flex-1 bg-night">
          <Atmosphere item={item} dim={dim} />
          <View
            {...handle}
            className="z-10 grow web:touch-none web:select-none"
            style={{ paddingTop: safe.top, paddingLeft: safe.left, paddingRight: safe.right }}>
            <PlayerHeader />
          </View>
          <View className="shrink">
            <Dusk from={0} to={SCRIM} style={{ top: -200, height: 200 }} />
            <Dusk from={SCRIM} to={1} />
            <ScrollView
              bounces={false}
              contentContainerStyle={{
                gap: 16,
                paddingHorizontal: side + 4,
                paddingBottom: bottom,
              }}>
              <View className="gap-1">
                <Heading
                  level={1}
                  size={wide ? '3xl' : '2xl'}
                  tone={dim ? 'onNightMuted' : 'onNight'}
                  className="text-center">
                  {item.title}
                </Heading>
                <Text tone="onNightMuted" className="text-center">
                  {byline}
                </Text>
              </View>
              <Controls item={item} />
            </ScrollView>
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
