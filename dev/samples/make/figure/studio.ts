import { listOf, segmentsOf, type ItemRow } from '../../sheets';
import { MIDDLE, wash } from '../covers/canvas';
import { crags, hills, ridge, water } from '../landscape/land';
import { PALETTES } from '../landscape/palettes';
import { frond, pottedPlant, treeline } from '../landscape/plants';
import { sky } from '../landscape/sky';
import { stageOf, type Scene } from '../landscape/stage';
import { cycle, type Random } from '../random';
import {
  circle,
  clipped,
  darker,
  glow,
  lighter,
  line,
  mix,
  place,
  shaded,
  shape,
  type Art,
} from '../svg';
import { poseOf } from './exercises';
import { figure } from './figure';
import { HAIRS, HAIRSTYLES, SKINS } from './looks';
import { extentOf } from './skeleton';

const WALL_FOOT = 700;
const { lagoon, peach, fern, rose, alpine, gold, heather } = PALETTES;

/** Each light, with a top that stands out in it. */
const COLOURS = [
  [lagoon, '#ee6a4d'],
  [peach, '#1f9c8f'],
  [fern, '#d9486e'],
  [rose, '#2b7fa8'],
  [alpine, '#f5a92f'],
  [gold, '#1d8a80'],
  [heather, '#f08a3c'],
] as const;

const archedWindow: Scene = (stage) => {
  const opening = `M270,${WALL_FOOT}V460a370,370 0 0 1 740,0V${WALL_FOOT}`;
  const wall = lighter(stage.tone(0.25), 0.2);
  return [
    wash(wall),
    clipped(shape(opening, wall), [
      sky(stage, 620, [850, 330]),
      [0, 0.15].map((depth) => ridge(stage, hills(stage.random, 540 + depth * 500, 30), depth)),
    ]),
    line(opening, lighter(wall, 0.6), 16),
  ];
};

const lakeside: Scene = (stage) => [
  sky(stage, 560, [320, 300]),
  water(stage, 580, [
    ridge(stage, crags(stage.random, 470, 56), 0),
    treeline(stage, () => 576, 0.35, 130, 380),
  ]),
];

const paintedSun: Scene = ({ sky: [zenith, middle, horizon], tone }) => [
  shaded(
    [
      [0, zenith],
      [0.7, middle],
    ],
    wash,
  ),
  [480, 410, 340].map((radius, ring) => circle([MIDDLE, 480], radius, horizon, 0.18 + ring * 0.25)),
  [0, 1].map((index) =>
    frond(
      [1300, 20 + index * 90],
      400 - index * 60,
      175 - index * 20,
      -40,
      tone(0.6 - index * 0.15),
      9,
    ),
  ),
];

const BACKDROPS = [archedWindow, lakeside, paintedSun];

/** These say little in a still picture. */
const UNTELLING = [
  'Rest',
  'Good mornings',
  'March in place',
  'Forward fold',
  'Child’s pose',
  'Push-ups',
  'Arm sweeps',
];

/** For each row, an exercise of its own that shows its equipment and was pictured longest ago. */
export function castExercises(rows: ItemRow[]): string[] {
  const cast: string[] = [];
  for (const { segments, equipment } of rows) {
    const options = segmentsOf(segments)
      .map(({ label }) => label)
      .filter((label) => !UNTELLING.includes(label))
      .filter((label) => !listOf(equipment).length || poseOf(label, 1).prop)
      .sort((a, b) => cast.lastIndexOf(a) - cast.lastIndexOf(b));
    cast.push(cycle(options, 0));
  }
  return cast;
}

export function studio(exercise: string, index: number, random: Random): Art {
  const [palette, top] = cycle(COLOURS, index);
  const stage = stageOf(palette, random);
  const backdrop = cycle(BACKDROPS, index);
  const pose = poseOf(exercise, 1);
  const { left, right, height } = extentOf(pose);
  const size = Math.min(800 / (right - left), 660 / height, 4.8);
  const floor = mix('#e3bd8f', stage.tone(0.2), 0.25);
  const look = {
    top,
    skin: cycle(SKINS, index),
    hair: cycle(HAIRS, index / 3),
    // Loose hair would hang through the floor.
    hairstyle: pose.spine > 170 ? 'bun' : cycle(HAIRSTYLES, index),
    leggings: stage.tone(0.88),
  };
  return [
    backdrop(stage),
    shaded(
      [
        [0, lighter(floor, 0.3)],
        [1, darker(floor, 0.12)],
      ],
      (paint) => wash(paint, WALL_FOOT),
    ),
    backdrop === archedWindow ? pottedPlant([120, 735], mix(stage.tone(0.7), '#2f8a5c', 0.6)) : '',
    shape('M250,735H1030L1120,830H160Z', lighter(stage.tone(0.45), 0.15)),
    line('M162,831H1118', stage.tone(0.65), 7),
    glow([MIDDLE, 786], [(right - left) * size * 0.7 + 60, 34], stage.tone(1), 0.55),
    place([MIDDLE - ((left + right) / 2) * size, 785], figure(pose, look), size),
  ];
}
