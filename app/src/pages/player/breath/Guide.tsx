import {
  breathCycleSec,
  breathSteps,
  type BreathPattern,
  type BreathPhase,
} from '@fernhour/domain';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@components/ui/text';
import { FIXED_COLORS, SCENE_COLORS } from '@constants/tokens';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { Bloom } from './Bloom';
import { useSmoothClock } from './useSmoothClock';

const { accent, onNight } = FIXED_COLORS;

const VIEW_BOX = '-50 -50 100 100';
const RADIUS = 47;
/** Half of the break between two arcs, as a share of the ring. */
const BREAK = 0.006;

function arc(from: number, to: number): string {
  const inset = Math.min(BREAK, (to - from) / 3);
  const point = (share: number) =>
    `${RADIUS * Math.sin(share * 2 * Math.PI)} ${-RADIUS * Math.cos(share * 2 * Math.PI)}`;
  const long = to - from - 2 * inset > 0.5 ? 1 : 0;
  return `M${point(from + inset)}A${RADIUS} ${RADIUS} 0 ${long} 1 ${point(to - inset)}`;
}

interface GuideProps {
  size: number;
  /** Null until it has been fetched. */
  pattern: BreathPattern | null;
  /** Null before the first breath. */
  phase: BreathPhase | null;
  seconds: number;
  running: boolean;
}

/** The fern, inside a ring that is one cycle long and divided into its phases. */
export function Guide({ size, pattern, phase, seconds, running }: GuideProps) {
  const still = useReducedMotion();
  const clock = useSmoothClock(running && !still);
  const cycleSec = pattern ? breathCycleSec(pattern) : 1;

  const fullness = useDerivedValue(() => {
    if (still) return 1;
    if (!pattern) return 0;
    const intoSec = clock.get() % cycleSec;
    const taken = clamp(intoSec / pattern.inhaleSec, 0, 1);
    const given = clamp((intoSec - pattern.inhaleSec - pattern.hold1Sec) / pattern.exhaleSec, 0, 1);
    return (1 - Math.cos((taken - given) * Math.PI)) / 2;
  });
  const orbit = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(360 * clock.get()) / cycleSec}deg` }],
  }));

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Bloom size={size} fullness={fullness} />
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={{ position: 'absolute' }}>
        <Circle r={13} fill={SCENE_COLORS.night.ridges[3]} stroke={accent} strokeWidth={0.4} />
        {pattern &&
          breathSteps(pattern).map((step) => (
            <Path
              key={step.phase}
              d={arc(step.startSec / cycleSec, (step.startSec + step.lengthSec) / cycleSec)}
              fill="none"
              stroke={step.phase === phase ? accent : onNight}
              strokeOpacity={step.phase === phase ? 1 : 0.2}
              strokeWidth={0.8}
              strokeLinecap="round"
            />
          ))}
      </Svg>
      {pattern && !still && (
        <Animated.View style={[StyleSheet.absoluteFill, orbit]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Circle cy={-RADIUS} r={3} fill={accent} opacity={0.35} />
            <Circle cy={-RADIUS} r={1.6} fill={onNight} />
          </Svg>
        </Animated.View>
      )}
      <Text
        size={size < 280 ? '2xl' : '4xl'}
        weight="semibold"
        tone="onNight"
        maxFontSizeMultiplier={1}
        className="tabular-nums">
        {pattern && seconds}
      </Text>
    </View>
  );
}
