import { formatClock, SKIP_SEC } from '@fernhour/domain';
import { useRef, useState, type KeyboardEvent } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { seekBy, seekTo } from '@player/controls';
import { usePlayer } from '@player/state';
import { Text } from '../ui/text';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -5,
  ArrowDown: -5,
  ArrowRight: 5,
  ArrowUp: 5,
  PageDown: -60,
  PageUp: 60,
  Home: -Infinity,
  End: Infinity,
};

const keyboardProps: object = {
  onKeyDown(event: KeyboardEvent) {
    const step = KEY_STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    seekBy(step);
  },
};

interface ScrubberProps {
  durationSec: number;
  /** Seconds at which the bar is divided. */
  marks?: readonly number[];
}

/** The position, to drag, tap or step with keys and screen readers. A drag seeks when it ends. */
export function Scrubber({ durationSec, marks = [] }: ScrubberProps) {
  const positionSec = usePlayer((state) => state.positionSec);
  const dim = usePlayer((state) => state.bedtime);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const track = useRef({ left: 0, width: 1 });

  const shownSec = Math.min(draggedSec ?? positionSec, durationSec);
  const wholeSec = Math.floor(shownSec);
  const percent = (seconds: number) => `${(100 * seconds) / durationSec}%` as const;
  const ink = dim ? 'bg-outline' : 'bg-on-night';

  function secondsAt({ nativeEvent }: GestureResponderEvent): number {
    const share = (nativeEvent.pageX - track.current.left) / track.current.width;
    return Math.min(Math.max(share, 0), 1) * durationSec;
  }

  return (
    <View>
      <View
        accessible
        // With role="slider", VoiceOver would not offer to adjust it.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={wholeSec}
        aria-valuetext={`${formatClock(wholeSec)} of ${formatClock(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekBy(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
        }
        {...keyboardProps}
        className="h-11 justify-center rounded-md web:cursor-pointer web:touch-none web:select-none"
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedSec(secondsAt(event));
          // Keeps Android's scroll view from taking the drag.
          return true;
        }}
        onResponderMove={(event) => setDraggedSec(secondsAt(event))}
        onResponderTerminate={() => setDraggedSec(null)}
        onResponderRelease={(event) => {
          seekTo(secondsAt(event));
          setDraggedSec(null);
        }}>
        <View
          className="h-1 justify-center rounded-full bg-on-night/25"
          style={{ pointerEvents: 'none' }}>
          <View className={`h-1 rounded-full ${ink}`} style={{ width: percent(shownSec) }} />
          {marks.map((seconds) => (
            <View
              key={seconds}
              className="absolute h-1 w-0.75 bg-night"
              style={{ left: percent(seconds) }}
            />
          ))}
          <View
            className={`absolute rounded-full ${ink} ${draggedSec === null ? '-ml-1.5 size-3' : '-ml-2.5 size-5'}`}
            style={{ left: percent(shownSec) }}
          />
        </View>
      </View>
      <View
        aria-hidden
        className="-mt-2 flex-row justify-between"
        style={{ pointerEvents: 'none' }}>
        {[formatClock(wholeSec), `−${formatClock(durationSec - wholeSec)}`].map((time, side) => (
          <Text key={side} size="xs" weight="semibold" tone="onNightMuted" className="tabular-nums">
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}
