import { View } from 'react-native';
import { PlayButton } from '@components/player/PlayButton';
import { QueueList } from '@components/player/QueueList';
import { Scrubber } from '@components/player/Scrubber';
import { SkipButton } from '@components/player/Transport';
import { IconButton } from '@components/ui/button';
import { haptics } from '@helper/haptics';
import { seekTo } from '@player/controls';
import { useHasNext, usePlayer } from '@player/state';
import { Menu } from './Menu';
import { QualityMenu } from './QualityMenu';
import type { FullScreen } from './useFullScreen';
import { usePlace, useSegments } from './usePlace';

function ExerciseButton({ way }: { way: 'back' | 'forward' }) {
  const { previousSec, nextSec } = usePlace();
  const targetSec = way === 'back' ? previousSec : nextSec;
  return (
    <IconButton
      icon={`play-skip-${way}`}
      label={way === 'back' ? 'Previous exercise' : 'Next exercise'}
      variant="nightPlain"
      disabled={targetSec === null}
      onPress={() => {
        haptics.soft();
        if (targetSec !== null) seekTo(targetSec);
      }}
    />
  );
}

function Options({ fullScreen }: { fullScreen: FullScreen | null }) {
  const title = usePlayer(({ label }) => label ?? 'Queue');
  const hasNext = useHasNext();
  return (
    <View className="shrink flex-row flex-wrap items-center justify-center">
      <QualityMenu />
      {hasNext && <Menu title={title} label="Up next" icon="list" Choices={QueueList} />}
      {fullScreen && (
        <IconButton
          icon={fullScreen.on ? 'contract' : 'expand'}
          label={fullScreen.on ? 'Leave full screen' : 'Full screen'}
          variant="nightPlain"
          onPress={fullScreen.toggle}
        />
      )}
    </View>
  );
}

interface ControlsProps {
  durationSec: number;
  fullScreen: FullScreen | null;
  /** All the buttons on one line. */
  inline: boolean;
  large: boolean;
}

export function Controls({ durationSec, fullScreen, inline, large }: ControlsProps) {
  const starts = useSegments().map(({ startSec }) => startSec);
  return (
    <View className={large && !inline ? 'gap-2' : ''}>
      <Scrubber durationSec={durationSec} marks={starts.filter((startSec) => startSec > 0)} />
      <View className={inline ? 'flex-row items-center justify-between' : large ? 'gap-2' : ''}>
        <View
          className={`flex-row items-center ${inline ? '' : 'w-full max-w-sm justify-evenly self-center'}`}>
          {starts.length > 0 && <ExerciseButton way="back" />}
          <SkipButton way="back" />
          <PlayButton size={large && !inline ? 72 : 52} />
          <SkipButton way="forward" />
          {starts.length > 0 && <ExerciseButton way="forward" />}
        </View>
        <Options fullScreen={fullScreen} />
      </View>
    </View>
  );
}
