import type { ContentSummary } from '@fernhour/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '@components/Cover';
import { PlayerHeader } from '@components/player/PlayerHeader';
import { ProblemView } from '@components/player/ProblemView';
import { Heading } from '@components/ui/text';
import { useScreenAwake } from '@hooks/useScreenAwake';
import { usePlayer, type Problem } from '@player/state';
import { usePicture } from '@player/video/picture';
import { Controls } from './Controls';
import { Countdown } from './Countdown';
import { OverPicture } from './OverPicture';
import { Picture } from './Picture';
import { useFullScreen } from './useFullScreen';
import { useLayout } from './useLayout';

function Stage({ item }: { item: ContentSummary }) {
  const known = usePicture((picture) => picture.known);
  const waiting = usePlayer((state) => state.waiting);
  const stopped = usePlayer(({ problem }) => problem !== null);
  // A browser's history can hold the player twice, and only one may have the picture.
  const focused = useIsFocused();
  return (
    <>
      {focused && <Picture />}
      {(stopped || (waiting && !known)) && (
        <View className="absolute inset-0 bg-black">
          <Cover url={item.coverUrl} className="flex-1 opacity-40" />
        </View>
      )}
    </>
  );
}

function Stopped({ item, problem }: { item: ContentSummary; problem: Problem }) {
  return (
    <View className="w-full max-w-md gap-3 self-center">
      <Heading level={1} size="xl" tone="onNight" className="text-center">
        {item.title}
      </Heading>
      <View className="rounded-xl bg-night">
        <ProblemView problem={problem} />
      </View>
    </View>
  );
}

export function WorkoutView({ item }: { item: ContentSummary }) {
  const problem = usePlayer((state) => state.problem);
  const { over, frame, pictureHeight, large, digits, inline } = useLayout();
  const safe = useSafeAreaInsets();
  const fullScreen = useFullScreen();
  useScreenAwake(usePlayer((state) => state.playing));

  const countdown = <Countdown item={item} card={over} large={large} digits={digits} />;
  const controls = <Controls durationSec={item.durationSec} {...{ fullScreen, inline, large }} />;

  return (
    <View className="flex-1 overflow-hidden bg-night web:select-none">
      <View
        className="absolute inset-x-0 items-center justify-center bg-black"
        style={[frame, { pointerEvents: 'none' }]}>
        <Stage item={item} />
      </View>
      {over && !problem ? (
        <>
          <StatusBar hidden style="light" />
          <OverPicture countdown={countdown} controls={controls} />
        </>
      ) : (
        <View
          className="flex-1"
          style={{ paddingTop: safe.top, paddingLeft: safe.left, paddingRight: safe.right }}>
          <PlayerHeader />
          <ScrollView
            bounces={false}
            style={{ marginTop: over ? 0 : pictureHeight, marginBottom: safe.bottom }}
            contentContainerClassName="w-full max-w-xl grow justify-center self-center px-5 pb-2">
            {!problem && <View className="grow justify-center">{countdown}</View>}
            {problem ? <Stopped item={item} problem={problem} /> : controls}
          </ScrollView>
        </View>
      )}
    </View>
  );
}
