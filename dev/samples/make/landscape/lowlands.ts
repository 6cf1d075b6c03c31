import { HEIGHT, MIDDLE, wash, WIDTH } from '../covers/canvas';
import { pick, times } from '../random';
import {
  darker,
  ellipse,
  glow,
  lighter,
  line,
  mix,
  place,
  rect,
  shaded,
  shape,
  type Art,
} from '../svg';
import { crags, hills, ridge, swollen, winding } from './land';
import { broadleaf, flowers, frond, grass, leaf, pottedPlant, treeline } from './plants';
import * as props from './props';
import { bareSky, flock, motes, sky, sunbeams } from './sky';
import type { Scene, Stage } from './stage';

const downs = (stage: Stage, top: number, count: number): Art =>
  times(count, (row) => ridge(stage, hills(stage.random, top + row * 78, 34), row * 0.19));

const woods = (stage: Stage, top: number, depths: number[]): Art =>
  depths.map((depth) => {
    const contour = hills(stage.random, top + depth * 420, 36);
    return [
      treeline(stage, contour, depth, 50 + depth ** 2 * 240, depth > 0.9 ? 230 : 0),
      ridge(stage, contour, depth),
    ];
  });

const foliage = ({ random, tone, night }: Stage) =>
  mix(tone(0.55), pick(random, ['#f29cae', '#eb9a45', '#4f9d69']), night ? 0.2 : 0.7);

export const forest: Scene = (stage) => [
  sky(stage, 540),
  woods(stage, 490, [0, 0.22, 0.46, 0.72, 1]),
  flock(stage),
];

export const meadow: Scene = (stage) => [
  sky(stage, 560),
  downs(stage, 510, 5),
  grass(stage, 90, 210),
  flowers(stage, 20),
  motes(stage),
];

export const loneTree: Scene = (stage) => {
  const knoll = swollen(hills(stage.random, 850, 8), 120);
  return [
    sky(stage, 680, [MIDDLE + pick(stage.random, [-300, 300]), 440]),
    downs(stage, 620, 3),
    ridge(stage, knoll, 0.85),
    broadleaf(stage, [MIDDLE, knoll(MIDDLE)], 490, foliage(stage)),
    grass(stage, 50, 110),
  ];
};

export const path: Scene = (stage) => {
  const { random, tone, light } = stage;
  const leaves = foliage(stage);
  return [
    sky(stage, 540, [MIDDLE + random(-80, 80), 330]),
    ridge(stage, crags(random, 450, 44), 0),
    ridge(stage, hills(random, 510, 20), 0.2),
    shaded(
      [
        [0, tone(0.3)],
        [1, tone(0.85)],
      ],
      (paint) => wash(paint, 560),
    ),
    shaded(
      [
        [0, light],
        [1, mix(stage.sky[2], tone(0.3), 0.45)],
      ],
      (paint) => shape(winding(random, 560, 130), paint),
    ),
    times(5, (index) =>
      broadleaf(
        stage,
        [MIDDLE + (index % 2 ? 1 : -1) * (160 + index * 72), 580 + index ** 2 * 14],
        90 + index ** 2 * 19,
        leaves,
      ),
    ),
  ];
};

export const fields: Scene = (stage) => {
  const { random, tone } = stage;
  const [x, crop] = [MIDDLE + random(-90, 90), pick(random, ['#9670d6', '#efb944'])];
  const cypress = (offset: number) =>
    place([x + offset, 600], leaf(tone(0.9), 15), random(1.1, 1.8), -90);
  return [
    sky(stage, 540),
    downs(stage, 480, 2),
    [-190, -140, 150].map(cypress),
    place([x, 582], props.cabin(stage), 1.05),
    shaded(
      [
        [0, tone(0.55)],
        [1, tone(0.95)],
      ],
      (paint) => wash(paint, 590),
    ),
    shaded(
      [
        [0, mix(crop, stage.sky[2], 0.55)],
        [1, mix(crop, tone(0.8), stage.night ? 0.7 : 0.3)],
      ],
      (paint) =>
        times(25, (index) => {
          const [far, near] = [x + (index - 12.4) * 62, MIDDLE + (index - 12.4) * 300];
          return shape(
            `M${far},590h50Q${(far + near) / 2 + 150},740 ${near + 220},${HEIGHT}h-220Q${(far + near) / 2 + 20},740 ${far},590Z`,
            paint,
          );
        }),
    ),
  ];
};

function trunks({ random, tone }: Stage, count: number, depth: number, clearing: number): Art {
  return times(count, (index) => {
    const [x, half] = [
      ((index + random(0.1, 0.9)) / count) * WIDTH,
      (7 + depth * 34) * random(0.7, 1.2),
    ];
    if (Math.abs(x - MIDDLE) < clearing) return '';
    const bough = `M0,${random(-760, -520)}q${pick(random, [-1, 1]) * 90},-70 ${random(-130, 130)},-480`;
    return place(
      [x, HEIGHT],
      [
        shape(
          `M${-half * 1.5},0Q${-half * 0.7},-300 ${-half * 0.7},-1000h${half * 1.4}Q${half * 0.7},-300 ${half * 1.5},0Z`,
          tone(depth),
        ),
        line(bough, tone(depth), half * 0.5),
      ],
      1,
      random(-3, 3),
    );
  });
}

const deepWood = (stage: Stage, depths: number[]): Art => [
  bareSky(stage, 700),
  glow([MIDDLE, 430], [560, 520], stage.light, stage.night ? 0.45 : 1),
  depths.map((depth) => [
    trunks(stage, Math.round(13 - depth * 8), depth, 50 + depth * 300),
    ridge(stage, hills(stage.random, 660 + depth * 240, 14), depth),
  ]),
  sunbeams(stage),
];

export const glade: Scene = (stage) => [
  deepWood(stage, [0.02, 0.25, 0.55, 0.92]),
  [150, 1130].map((x) =>
    times(4, (index) =>
      frond([x, 950], 300, -135 + index * 30, (index - 1.5) * 36, stage.tone(1), 14),
    ),
  ),
  motes(stage),
];

export const ferns: Scene = (stage) => [
  sky(stage, 760, [MIDDLE + stage.random(-60, 60), 330]),
  downs(stage, 690, 3),
  [0.2, -1.1, 1.6, -2.9, 3.3].map((lean, index) =>
    frond(
      [MIDDLE + lean * 50, HEIGHT + 70],
      stage.random(660, 780) - index * 22,
      -90 + lean * 11,
      lean * 22 + Math.sign(lean) * 26,
      mix(stage.tone(0.5 + index * 0.1), '#1d6b4f', 0.25),
    ),
  ),
  motes(stage, 12),
];

export const birdsong: Scene = (stage) => [
  sky(stage, 720, [MIDDLE + 30, 420]),
  woods(stage, 720, [0.05, 0.35]),
  line(
    'M-20,720Q360,600 640,620T1120,540M300,640Q340,520 270,420M900,610Q980,680 1090,690',
    stage.tone(0.95),
    15,
  ),
  (
    [
      [270, 430, -110],
      [1100, 550, -35],
      [1070, 690, 10],
      [130, 680, 70],
      [320, 560, -160],
    ] as const
  ).map(([x, y, angle]) => frond([x, y], 290, angle, 30, mix(stage.tone(0.8), '#3f8f5c', 0.5), 6)),
  place([MIDDLE, 614], props.songbird(stage), 2.3),
];

const inClearing =
  (prop: Scene, size: number): Scene =>
  (stage) => {
    const ground = swollen(hills(stage.random, 770, 6), 50);
    return [
      sky(stage, 560, [MIDDLE + pick(stage.random, [-220, 220]), 260]),
      ridge(stage, crags(stage.random, 460, 70), 0.05),
      woods(stage, 490, [0.25, 0.45]),
      treeline(stage, ground, 0.92, 380, 370),
      ridge(stage, ground, 0.88),
      place([MIDDLE, 760], prop(stage), size),
      grass(stage, 40, 100),
    ];
  };

const onWindowsill =
  (prop: Scene): Scene =>
  (stage) => {
    const wall = stage.night ? stage.tone(0.85) : stage.tone(0.62);
    const opening = 'M290,750V440a350,350 0 0 1 700,0V750Z';
    return [
      sky(stage, 620, [MIDDLE + 170, 310]),
      downs(stage, 540, 3),
      shape(`M0,0V${HEIGHT}H${WIDTH}V0Z${opening}`, wall),
      line(opening, lighter(wall, 0.3), 20),
      wash(darker(wall, 0.25), 800),
      rect([150, 735], 980, 70, mix('#d9a877', wall, 0.3), 10),
      pottedPlant([255, 772], mix(wall, '#8fd096', 0.6)),
      ellipse([MIDDLE, 778], 200, 18, '#000000', 0.14),
      place([MIDDLE, 770], prop(stage), 1.9),
    ];
  };

export const cabin = inClearing(props.cabin, 1.9);
export const camp = inClearing(props.tent, 1.8);
export const campfire = inClearing(props.campfire, 2.1);
export const tea = onWindowsill(props.teacup);
export const candle = onWindowsill(props.candle);
export const bowl = onWindowsill(props.singingBowl);
