import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { FIXED_COLORS, SCENE_COLORS } from '@constants/tokens';
import { frondPath } from '@helper/fern';
import { useSvgId } from '@hooks/useSvgId';

const { accent, breathe } = FIXED_COLORS;
const { sky, ridges } = SCENE_COLORS.day;

const FROND = frondPath({ pairs: 11, spread: 0.21, bend: 0.7 });
const PER_WHORL = 10;

/** Back to front. `length` is a share of the bloom's width, and `turn` of the gap between fronds. */
const WHORLS = [
  { length: 0.335, turn: 0.5, root: sky[0], tip: breathe },
  { length: 0.3, turn: 0, root: ridges[2], tip: accent },
  { length: 0.19, turn: 0.5, root: accent, tip: sky[2] },
];

interface BloomProps {
  size: number;
  /** From 0, with the lungs empty, to 1. */
  fullness: DerivedValue<number>;
}

function Frond({
  size,
  fullness,
  whorl: { length, turn, root, tip },
  index,
}: BloomProps & { whorl: (typeof WHORLS)[number]; index: number }) {
  const id = useSvgId();
  const height = size * length;
  const angle = ((index + turn) * 360) / PER_WHORL;
  const unfurling = useAnimatedStyle(() => {
    const between = (empty: number, full: number) =>
      interpolate(fullness.get(), [0, 1], [empty, full]);
    return {
      // Out from the middle to its root, then swung and grown about that root.
      transform: [
        { rotate: `${angle + between(-24, 0)}deg` },
        { translateY: -size * 0.115 },
        { rotate: `${between(48, -10)}deg` },
        { scale: between(0.52, 1) },
        { translateY: -height / 2 },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, unfurling]}>
      <Svg width={height * 0.8} height={height} viewBox="-36 -90 72 90">
        <Defs>
          <LinearGradient id={id} x1="0" y1="1" x2="0" y2="0">
            <Stop offset={0.1} stopColor={root} />
            <Stop offset={0.9} stopColor={tip} />
          </LinearGradient>
        </Defs>
        <Path d={FROND} fill={`url(#${id})`} />
      </Svg>
    </Animated.View>
  );
}

function Glow({ size, fullness }: BloomProps) {
  const id = useSvgId();
  const swelling = useAnimatedStyle(() => ({
    opacity: interpolate(fullness.get(), [0, 1], [0.5, 1]),
    transform: [{ scale: interpolate(fullness.get(), [0, 1], [0.75, 1.35]) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, swelling]}>
      <Svg width={size} height={size} viewBox="-1 -1 2 2">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0.15} stopColor={accent} stopOpacity={0.5} />
            <Stop offset={0.6} stopColor={breathe} stopOpacity={0.14} />
            <Stop offset={1} stopColor={breathe} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={1} fill={`url(#${id})`} />
      </Svg>
    </Animated.View>
  );
}

/** A fern seen from above, which unfurls as the lungs fill. Its parent centres it. */
export const Bloom = memo(function Bloom(props: BloomProps) {
  return (
    <>
      <Glow {...props} />
      {WHORLS.map((whorl) =>
        Array.from({ length: PER_WHORL }, (_, index) => (
          <Frond key={index} whorl={whorl} index={index} {...props} />
        )),
      )}
    </>
  );
});
