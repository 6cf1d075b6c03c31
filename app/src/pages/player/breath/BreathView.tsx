import { breathAt, breathSteps, type BreathPattern, type ContentSummary } from '@fernhour/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Landscape, MIDNIGHT } from '@components/Landscape';
import { Announcement } from '@components/player/Announcement';
import { PlayerHeader } from '@components/player/PlayerHeader';
import { ProblemView } from '@components/player/ProblemView';
import { Heading, Text } from '@components/ui/text';
import { useScreenAwake } from '@hooks/useScreenAwake';
import { useLeadIn } from '@player/breath/engine';
import { usePlayer } from '@player/state';
import { Controls } from './Controls';
import { Guide } from './Guide';
import { PHASES } from './phases';
import { useCues } from './useCues';

const LARGEST_GUIDE = 560;

const rhythmOf = (pattern: BreathPattern) =>
  breathSteps(pattern)
    .map(({ phase, lengthSec }) => `${PHASES[phase].short} ${lengthSec}`)
    .join(' · ');

function useBreath() {
  const pattern = usePlayer(({ detail }) => detail?.breathPattern ?? null);
  const wholeSec = usePlayer(({ positionSec }) => Math.floor(positionSec));
  const leadInSec = useLeadIn();
  if (!pattern) return { pattern, phase: null, seconds: leadInSec, count: '' };
  const { phase, leftSec, cycle } = breathAt(pattern, wholeSec);
  const count = `Cycle ${cycle} of ${pattern.cycles}`;
  return { pattern, phase: leadInSec > 0 ? null : phase, seconds: leadInSec || leftSec, count };
}

export function BreathView({ item }: { item: ContentSummary }) {
  const { pattern, phase, seconds, count } = useBreath();
  const playing = usePlayer((state) => state.playing);
  const problem = usePlayer((state) => state.problem);
  const running = useIsFocused() && playing && phase !== null;
  const { width, height } = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const [size, setSize] = useState(0);
  useCues(running ? phase : null);
  useScreenAwake(playing);

  const beside = width > height * 1.2;
  const word = !playing ? 'Paused' : phase ? PHASES[phase].word : 'Get ready';
  const spoken = running && pattern ? `${word} for ${pattern[`${phase}Sec`]}` : null;

  return (
    <View
      className="flex-1 overflow-hidden web:select-none"
      style={{ paddingTop: safe.top, paddingLeft: safe.left, paddingRight: safe.right }}>
      {/* Only the half of the scene without the moon, which would pull the eye from the fern. */}
      <View
        className="absolute inset-y-0 right-0"
        style={{ width: 2 * width, transform: [{ scaleX: -1 }] }}>
        <Landscape hour={MIDNIGHT} landHeight={Math.max(height * 0.3, width * 0.32)} />
      </View>
      <PlayerHeader />
      <View
        className={`w-full max-w-280 flex-1 gap-4 self-center px-5 ${beside ? 'flex-row' : ''}`}
        style={{ paddingBottom: safe.bottom + 20 }}>
        <View
          className="min-h-40 flex-1 items-center justify-center"
          onLayout={({ nativeEvent: { layout } }) =>
            setSize(Math.min(layout.width, layout.height, LARGEST_GUIDE))
          }>
          <View className="absolute">
            {size > 0 && <Guide {...{ size, pattern, phase, seconds, running }} />}
          </View>
        </View>
        <ScrollView
          bounces={false}
          className={beside ? 'flex-1' : 'grow-0'}
          contentContainerClassName={`w-full max-w-sm grow justify-center self-center pb-2 ${height < 700 ? 'gap-4' : 'gap-12'}`}>
          <View className="items-center gap-1">
            {!problem && (
              <Text
                size={height < 700 ? '3xl' : '4xl'}
                weight="bold"
                tone="onNight"
                maxFontSizeMultiplier={1.3}>
                {word}
              </Text>
            )}
            <Heading
              level={1}
              size="lg"
              weight="semibold"
              tone="onNight"
              numberOfLines={2}
              className="text-center">
              {item.title}
            </Heading>
            <Text size="sm" tone="onNightMuted" className="min-h-5 text-center">
              {pattern && rhythmOf(pattern)}
            </Text>
          </View>
          {problem ? (
            <ProblemView problem={problem} />
          ) : (
            <Controls durationSec={item.durationSec} count={count} />
          )}
        </ScrollView>
      </View>
      <Announcement message={spoken} />
    </View>
  );
}
