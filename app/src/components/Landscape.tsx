import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { SCENE_COLORS } from '@constants/tokens';
import { frondPath } from '@helper/fern';
import { useSvgId } from '@hooks/useSvgId';

const { golden, day, night } = SCENE_COLORS;

export const MIDNIGHT = 0;

export function sceneAt(hour: number) {
  if (hour < 5 || hour >= 21) return night;
  return hour < 8 || hour >= 19 ? golden : day;
}

const RIDGES = [
  'M0 128C70 118 110 84 170 88S270 132 340 118 440 58 500 66 590 128 660 126 760 84 830 78 940 126 1010 116 1130 70 1200 92',
  'M0 150C90 128 150 126 230 146S370 150 440 128 560 138 630 154 760 150 840 128 1000 150 1070 146 1160 128 1200 130',
  'M0 166C110 190 220 186 330 168S520 172 600 186 770 166 880 166 1090 196 1200 168',
  'M0 206C140 190 260 214 400 206S600 220 720 208 1000 196 1200 212',
];

const STARS = Array.from({ length: 46 }, (_, index) => ({
  cx: `${(index * 61.8 + index ** 2 * 0.37) % 100}%`,
  cy: `${(index * 23.3 + index ** 2 * 1.13) % 62}%`,
  r: 0.6 + (index % 3) * 0.3,
  opacity: 0.18 + (index % 4) * 0.09,
}));

const FROND = frondPath({ pairs: 13, spread: 0.2, bend: 1.1 });
const FRONDS = [
  'translate(6 164) rotate(-8) scale(1.45)',
  'translate(14 168) rotate(26) scale(1.2)',
  'translate(40 174) rotate(48) scale(0.95)',
];

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/**
 * Hills under a sky in the light of the hour, filling its parent. The land keeps to the bottom
 * `landHeight` points, and the sky above is dark enough for white text.
 */
export const Landscape = memo(function Landscape({
  hour,
  landHeight,
}: {
  hour: number;
  landHeight: number;
}) {
  const scene = sceneAt(hour);
  const { sky, orb, ridges, fern } = scene;
  const id = useSvgId();
  const fernSize = landHeight * 0.8;
  const orbAt = { cx: 668, cy: scene === golden ? 118 : 92 };
  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{ backgroundColor: sky[0] }}>
      <LinearGradient colors={[sky[0], sky[1]]} locations={[0.15, 1]} style={{ flex: 1 }} />
      <LinearGradient
        colors={[sky[1], sky[2]]}
        locations={[0, 0.65]}
        style={{ height: landHeight * 0.85, marginTop: -1 }}
      />
      {scene === night && (
        <Svg style={FILL}>
          {STARS.map((star) => (
            <Circle key={star.cx} fill={orb} {...star} />
          ))}
        </Svg>
      )}
      <View className="absolute inset-x-0 bottom-0" style={{ height: landHeight }}>
        <Svg style={FILL} viewBox="0 0 1200 240" preserveAspectRatio="xMidYMax slice">
          <Defs>
            <RadialGradient id={`glow${id}`}>
              <Stop offset={0.15} stopColor={orb} stopOpacity={0.5} />
              <Stop offset={1} stopColor={orb} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...orbAt} r={66} fill={`url(#glow${id})`} />
          <Circle {...orbAt} r={scene === night ? 14 : 21} fill={orb} />
          {RIDGES.map((ridge, index) => (
            <Path key={ridge} d={`${ridge}V241H0Z`} fill={ridges[index]} />
          ))}
        </Svg>
        {[{ left: 0 }, { right: 0, transform: [{ scaleX: -1 }] }].map((corner, index) => (
          <View key={index} className="absolute bottom-0" style={corner}>
            <Svg
              width={fernSize * (1 - index / 4)}
              height={fernSize * (1 - index / 4)}
              viewBox="0 0 160 160">
              {FRONDS.map((transform) => (
                <Path key={transform} d={FROND} transform={transform} fill={fern} />
              ))}
            </Svg>
          </View>
        ))}
      </View>
    </View>
  );
});
