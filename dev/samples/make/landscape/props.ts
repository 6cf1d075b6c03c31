import { times } from '../random';
import {
  circle,
  darker,
  ellipse,
  faded,
  glow,
  lighter,
  line,
  mix,
  place,
  rect,
  shaded,
  shape,
  type Art,
  type Point,
} from '../svg';
import { leaf } from './plants';
import type { Scene } from './stage';

/* Each of these stands on the origin. */

const LAMPLIGHT = '#ffd57e';
const CORAL = '#e8694f';

export const afloat = (at: Point, art: Art, size: number): Art => [
  place(at, faded(0.22, art), [size, -size * 0.7]),
  place(at, art, size),
];

export const cabin: Scene = ({ tone, light }) => [
  glow([0, -20], [190, 110], LAMPLIGHT, 0.45),
  line('M38,-124q-14,-22 4,-40t0,-44', light, 9, 0.25),
  rect([30, -114], 15, 40, tone(1)),
  shape('M-70,8V-54L-34,-96L2,-54H74V8Z', mix(tone(0.85), '#9c4a36', 0.5)),
  shape('M2,-54H74V8H2Z', tone(1), 0.35),
  shape('M-82,-48L-36,-102H48L86,-48H0L-35,-89L-71,-48Z', tone(1)),
  [-46, 14, 44].map((x) => rect([x, -38], 20, 23, LAMPLIGHT, 2)),
];

export const sailboat: Scene = ({ tone, light }) => [
  shape('M-2,-22V-160Q-36,-80 -66,-22Z', light),
  shape('M4,-22V-140Q52,-80 56,-22Z', CORAL),
  line('M1,-14V-164', tone(0.95), 3),
  shape('M-72,-16H74Q62,2 44,2H-52Q-66,-2 -72,-16Z', tone(0.95)),
];

export const canoe: Scene = ({ tone }) => [
  shape('M-20,-10Q-22,-44 -8,-46Q6,-44 6,-10Z', tone(1)),
  circle([-6, -56], 8.5, tone(1)),
  shape('M-92,-24Q0,-6 92,-24Q84,2 60,2H-60Q-84,2 -92,-24Z', mix(CORAL, tone(0.9), 0.25)),
  line('M-6,-38L16,-32M24,-46L-8,8', tone(1), 4),
];

export const lighthouse: Scene = ({ tone, light }) => [
  glow([0, -182], [170, 110], LAMPLIGHT, 0.9),
  shape('M-30,10L-18,-164H18L30,10Z', light),
  shape('M-27,-34L-25,-66H25L27,-34ZM-22.5,-100L-20,-132H20L22.5,-100Z', CORAL),
  shape('M8,10L5,-164H18L30,10Z', tone(0.8), 0.25),
  rect([-13, -196], 26, 30, LAMPLIGHT),
  shape('M-20,-194L0,-216L20,-194ZM-26,-170H26V-161H-26Z', tone(0.95)),
];

export const balloon: Scene = ({ tone, light }) => [
  line('M-14,-34L-9,-10M14,-34L9,-10', tone(0.9), 1.6),
  rect([-11, -12], 22, 17, tone(0.9), 4),
  [1, 0.72, 0.3].map((width, index) =>
    place(
      [0, 0],
      shape(
        'M-15,-32C-30,-62 -76,-86 -76,-134A76,72 0 0 1 76,-134C76,-86 30,-62 15,-32Z',
        index % 2 ? light : CORAL,
      ),
      [width, 1],
    ),
  ),
  shape('M15,-32C30,-62 76,-86 76,-134Q74,-184 26,-202C76,-140 30,-80 4,-32Z', tone(0.8), 0.16),
];

export const cairn: Scene = ({ random, tone, light }) =>
  times(5, (level) => {
    const stone = shaded(
      [
        [0, mix(tone(0.6), light, 0.12 + 0.14 * (level % 2))],
        [1, tone(0.95)],
      ],
      (paint) =>
        shape('M-100,4C-100,-26 -40,-34 6,-33C60,-32 100,-20 100,4C100,40 -100,40 -100,4Z', paint),
    );
    return place(
      [random(-6, 6), -24 - level * (59 - level * 4.6)],
      stone,
      1 - level * 0.165,
      random(-5, 5),
    );
  });

export const heron: Scene = ({ tone }) => [
  line('M-4,0L-8,-44L0,-84M10,-84L30,-56L-2,-48', tone(1), 3),
  shape(
    'M-54,-70C-30,-112 0,-134 26,-126C34,-140 8,-158 18,-180Q26,-194 40,-185L78,-175L38,-174C22,-168 52,-142 42,-116C34,-84 -6,-76 -54,-70Z',
    tone(1),
  ),
];

export const lotus: Scene = () =>
  [84, 62, 40, 19, 0].map((spread) =>
    [-spread, spread].map((turn) =>
      place([0, 0], leaf(mix('#fff0ee', '#e2668f', spread / 95), 30), 1, turn - 90),
    ),
  );

export const songbird: Scene = ({ tone }) => [
  line('M-4,0L-8,-22M12,0L8,-22', tone(1), 3),
  shape(
    'M-96,-22L-40,-62Q-14,-78 0,-100C16,-126 52,-116 52,-90C62,-40 20,-6 -32,-28L-90,-10Z',
    '#7d5a44',
  ),
  shape('M52,-96C62,-44 30,-14 -14,-23Q20,-44 16,-80Q26,-106 52,-96Z', '#f08a4b'),
  shape('M-58,-36Q-20,-82 6,-68Q8,-32 -58,-36Z', '#5a3f33'),
  shape('M50,-103L70,-108L54,-97L69,-93L51,-91Z', '#3a2a26'),
  circle([35, -99], 3.6, '#20161a'),
];

const flame = (size: number): Art =>
  ['#ee5f32', '#fba03c', '#ffe9a6'].map((fill, index) =>
    place(
      [0, 0],
      shape(
        'M0,0C-52,0 -52,-48 -30,-78Q-28,-60 -18,-56C-24,-90 -6,-116 8,-134C8,-100 30,-92 28,-64Q38,-70 38,-82C58,-42 48,0 0,0Z',
        fill,
      ),
      size * (1 - index * 0.28),
    ),
  );

export const campfire: Scene = ({ random }) => [
  glow([0, -50], [300, 240], '#ff9a45', 0.7),
  glow([0, 10], [260, 46], '#ffb45e', 0.8),
  flame(1),
  line('M-62,14L54,-8', '#5b3222', 17),
  line('M-54,-8L62,14', '#3f2219', 17),
  times(14, () => circle([random(-46, 56), random(-230, -110)], random(0.8, 2.2), LAMPLIGHT)),
];

export const tent: Scene = ({ tone }) => [
  glow([0, -20], [220, 120], LAMPLIGHT, 0.5),
  shape('M-24,-96L62,-86L122,0L44,8Z', mix(CORAL, tone(0.9), 0.25)),
  shape('M-96,4L-24,-96L44,8Z', '#f7a559'),
  shape('M-52,6Q-30,-34 -24,-74Q-18,-34 4,7Z', '#fff0bd'),
];

export const singingBowl: Scene = ({ light }) => [
  times(4, (ring) =>
    place(
      [0, -92],
      line('M-100,-16A104,92 0 0 1 100,-16', light, 1.4, 0.55 - ring * 0.12),
      0.7 + ring * 0.3,
    ),
  ),
  rect([-84, -16], 168, 22, '#a03e52', 11),
  shaded(
    [
      [0, '#f3c566'],
      [1, '#96591f'],
    ],
    (paint) => shape('M-98,-90C-108,-30 -66,-8 0,-8S108,-30 98,-90Z', paint),
  ),
  line('M-98,-68Q0,-34 98,-68', '#8a5420', 1.6, 0.6),
  ellipse([0, -90], 98, 19, '#ffe3a0'),
  ellipse([0, -89], 92, 15, '#a86c28'),
];

export const teacup: Scene = ({ light }) => [
  [-22, 18].map((x) => line(`M${x},-124q-16,-20 0,-40t0,-42`, light, 6, 0.7)),
  ellipse([0, -2], 104, 13, darker(light, 0.1)),
  line('M62,-84C112,-92 104,-30 48,-34', darker(CORAL, 0.12), 11),
  shape('M-72,-100C-72,-40 -54,-6 0,-6S72,-40 72,-100Z', CORAL),
  ellipse([0, -100], 72, 13, lighter(CORAL, 0.8)),
  ellipse([0, -98], 63, 9, '#a5622c'),
];

export const candle: Scene = ({ light }) => [
  glow([0, -150], [190, 190], LAMPLIGHT, 0.85),
  ellipse([0, -2], 78, 12, '#c08a45'),
  shaded(
    [
      [0, light],
      [1, '#e3b583'],
    ],
    (paint) => rect([-38, -122], 76, 120, paint, 8),
  ),
  shape('M0,-126C-24,-134 -8,-162 1,-184C8,-162 24,-134 0,-126Z', '#ffab40'),
  ellipse([0, -140], 6, 13, light),
];
