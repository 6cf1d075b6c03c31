import { formatClock, type ContentSummary } from '@fernhour/domain';
import { View } from 'react-native';
import { useListing } from '@components/catalogue/useListing';
import { ProblemView } from '@components/player/ProblemView';
import { Scrubber } from '@components/player/Scrubber';
import { Transport } from '@components/player/Transport';
import { Heading, Text } from '@components/ui/text';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useLoops, usePlayer } from '@player/state';
import { Extras } from './Extras';
import { Foot } from './Foot';

interface ControlsProps {
  item: ContentSummary;
  dim: boolean;
}

function Title({ item, dim, docked }: ControlsProps & { docked?: boolean }) {
  const { byline } = useListing(item);
  const loops = useLoops();
  const played = usePlayer(({ playedSec }) => loops && formatClock(playedSec));
  const align = docked ? '' : 'text-center';
  return (
    <View className={`gap-1 ${docked ? 'flex-1' : ''}`}>
      <Heading
        level={1}
        size={docked ? 'xl' : '2xl'}
        tone={dim ? 'onNightMuted' : 'onNight'}
        numberOfLines={3}
        className={align}>
        {item.title}
      </Heading>
      <Text tone="onNightMuted" numberOfLines={2} className={`tabular-nums ${align}`}>
        {played ? `On a loop · ${played} played` : byline}
      </Text>
    </View>
  );
}

export function StackedControls({ item, dim }: ControlsProps) {
  const problem = usePlayer((state) => state.problem);
  const loops = useLoops();
  return (
    <Foot>
      <Title item={item} dim={dim} />
      {problem ? (
        <ProblemView problem={problem} />
      ) : (
        <>
          {loops ? <View /> : <Scrubber durationSec={item.durationSec} />}
          <Transport />
          <Extras item={item} />
        </>
      )}
    </Foot>
  );
}

/** On a wide screen: a low bar that leaves the picture whole. */
export function DockedControls({ item, dim }: ControlsProps) {
  const problem = usePlayer((state) => state.problem);
  const scrubs = !useLoops() && !problem;
  const { side, bottom } = useScreenInsets();
  return (
    <View
      className={`gap-1 rounded-2xl border border-on-night/10 px-7 py-4 shadow-lg web:backdrop-blur-xl ${dim ? 'bg-black/80' : 'bg-night/85'}`}
      style={{ marginHorizontal: side, marginBottom: bottom + 8 }}>
      {scrubs && (
        <View className="-mt-2">
          <Scrubber durationSec={item.durationSec} />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Title item={item} dim={dim} docked />
        {problem ? (
          <ProblemView problem={problem} />
        ) : (
          <>
            <View className="w-72">
              <Transport />
            </View>
            <Extras item={item} docked />
          </>
        )}
      </View>
    </View>
  );
}
