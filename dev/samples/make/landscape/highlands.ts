import { HEIGHT, MIDDLE, wash, WIDTH } from '../covers/canvas';
import { times } from '../random';
import { ellipse, glow, lighter, line, mix, place, rect, shaded, shape, type Art } from '../svg';
import { boulder, crags, hills, peak, ridge, swollen, water } from './land';
import { pine, treeline } from './plants';
import { balloon } from './props';
import { bareSky, flock, sky } from './sky';
import type { Scene, Stage } from './stage';

const ranges = (stage: Stage, top: number, count: number): Art =>
  times(count, (index) => {
    const depth = index / (count - 1);
    return ridge(stage, crags(stage.random, top + depth * (860 - top), 62), depth);
  });

export const ridges: Scene = (stage) => [sky(stage, 540), ranges(stage, 460, 6), flock(stage)];

export const balloons: Scene = (stage) => {
  const side = stage.random() < 0.5 ? 1 : -1;
  return [
    sky(stage, 700, [MIDDLE - side * 290, 540]),
    ranges(stage, 660, 4),
    place([MIDDLE + side * 300, 520], balloon(stage), 0.55),
    place([MIDDLE, 560], balloon(stage), stage.random(1.5, 1.85)),
  ];
};

export const summits = (stage: Stage, top: number, foot: number): Art => [
  [-1, 1].map((side) =>
    peak(stage, [MIDDLE + side * stage.random(290, 450), top + stage.random(90, 170)], foot, 0.15),
  ),
  peak(stage, [MIDDLE + stage.random(-70, 70), top], foot, 0.35),
];

export const mountain: Scene = (stage) => {
  const { random } = stage;
  const [far, near] = [hills(random, 730, 18), swollen(hills(random, 810, 14), -90)];
  return [
    sky(stage, 640, [MIDDLE - random(220, 330), 280]),
    summits(stage, random(200, 260), 770),
    treeline(stage, far, 0.6, 62),
    ridge(stage, far, 0.6),
    treeline(stage, near, 1, 240, 280),
    ridge(stage, near, 1),
  ];
};

export const aboveClouds: Scene = (stage) => {
  const { random, light, tone, night } = stage;
  const bank = (row: number) => {
    const puffs = times(14, (index) => {
      const width = random(80, 190) + row * 30;
      return `a${width * 0.56},${width * 0.46} 0 0 1 ${width},${(index % 2 ? 1 : -1) * random(10, 34)}`;
    });
    return shaded(
      [
        [0, mix(light, stage.sky[1], (night ? 0.5 : 0.1) + row * 0.1)],
        [0.55, tone(0.05 + row * 0.09)],
      ],
      (paint) =>
        shape(`M${random(-160, -20)},${660 + row * 85}${puffs.join('')}V${HEIGHT}H0Z`, paint),
    );
  };
  return [
    sky(stage, 640, [MIDDLE - 280, 300]),
    bank(0),
    peak(stage, [MIDDLE + 40, 270], 820, 0.55),
    [1, 2, 3].map(bank),
    flock(stage),
  ];
};

export const dunes: Scene = (stage) => [
  sky(stage, 580),
  times(4, (row) => {
    const { random, tone } = stage;
    const [x, y] = [MIDDLE + (row % 2 ? 1 : -1) * random(120, 380), 470 + row * 88];
    const lee = `C${x + 160},${y + 20} ${x + 380},${y + 190} ${x + 1100},${y + 170}V${HEIGHT}`;
    return [
      shaded(
        [
          [0, lighter(tone(row * 0.14), 0.2)],
          [0.7, tone(0.25 + row * 0.14)],
        ],
        (paint) =>
          shape(
            `M${x - 1100},${y + 130}C${x - 420},${y + 190} ${x - 200},${y + 10} ${x},${y}${lee}H${x - 1100}Z`,
            paint,
          ),
      ),
      shape(
        `M${x},${y}${lee}H${x - 220}C${x + 380},${y + 170} ${x - 130},${y + 110} ${x},${y}Z`,
        tone(0.36 + row * 0.17),
      ),
    ];
  }),
];

export const mesas: Scene = (stage) => {
  const { random, tone } = stage;
  const butte = (x: number, foot: number, size: number, depth: number) => {
    const half = random(30, 90);
    const lee = `l8,14l6,96l26,10Q${half + 90},-30 ${half + 210},10`;
    return place(
      [x, foot],
      [
        shape(
          `M${-half - 210},10Q${-half - 90},-30 ${-half - 34},-84l6,-70l12,-4l5,40h7l4,-84l14,-8L${half},-206${lee}Z`,
          tone(depth),
        ),
        shape(
          `M${half * 0.3},-207L${half},-206${lee}H${half}L${half * 0.4},-90Z`,
          tone(depth + 0.16),
        ),
      ],
      size,
    );
  };
  return [
    sky(stage, 660, [MIDDLE, 420]),
    [140, 720, 1180].map((x) => butte(x, 660, random(0.45, 0.7), 0.1)),
    ridge(stage, hills(random, 655, 4), 0.25),
    butte(random(260, 350), 730, 1.6, 0.48),
    butte(random(930, 1020), 730, 1.2, 0.42),
    ridge(stage, hills(random, 725, 6), 0.62),
    ridge(stage, crags(random, 860, 26), 0.95),
    flock(stage),
  ];
};

export const waterfall: Scene = (stage) => {
  const { random, tone, light } = stage;
  const cliff = (side: number, gap: number, top: number, depth: number) =>
    place(
      [MIDDLE, top],
      [
        times(9, (index) =>
          pine(random, [gap + 50 + index * 62, 6], random(80, 150) * (0.5 + depth), tone(depth)),
        ),
        shaded(
          [
            [0, tone(depth)],
            [1, tone(depth - 0.25)],
          ],
          (paint) =>
            shape(
              `M700,-10L${gap + 30},0q-30,4 -32,50l10,70l-20,60l8,90l-26,70l-14,${440 - top}H700Z`,
              paint,
            ),
        ),
        times(5, () =>
          line(
            `M${gap + random(40, 240)},${random(50, 680 - top)}h${random(30, 90)}`,
            light,
            4,
            0.08,
          ),
        ),
      ],
      [side, 1],
    );
  const fall = [
    shaded(
      [
        [0, mix(stage.sky[0], light, 0.45)],
        [0.8, light],
      ],
      (paint) => rect([MIDDLE - 130, 372], 260, 420, paint),
    ),
    times(24, () =>
      line(
        `M${MIDDLE + random(-100, 100)},${random(378, 620)}v${random(60, 170)}`,
        '#ffffff',
        random(3, 8),
        0.5,
      ),
    ),
  ];
  return [
    sky(stage, 460, [MIDDLE + random(-60, 60), 230]),
    ridge(stage, crags(random, 340, 30), 0.05),
    water(stage, 770, [
      fall,
      [-1, 1].map((side) => [
        cliff(side, 110, 355, 0.55),
        cliff(side, 370, random(440, 540), 0.92),
      ]),
    ]),
    glow([MIDDLE, 760], [340, 130], '#ffffff', 0.95),
    times(9, (index) =>
      ellipse([MIDDLE - 110 + index * 28, 772], random(26, 50), random(8, 20), '#ffffff', 0.6),
    ),
    [170, 300, 1010, 1150].map((x) => boulder([x, random(830, 900)], random(130, 240), tone(0.95))),
  ];
};

export const aurora: Scene = (stage) => {
  const { random } = stage;
  const curtain = (colour: string, y: number) => {
    const [hem, height] = [hills(random, y, 70), crags(random, 250, 70)];
    return shaded(
      [
        [0, '#9a6cf0', 0],
        [0.55, colour, 0.2],
        [0.92, colour, 0.7],
        [1, colour, 0],
      ],
      (paint) =>
        times(WIDTH / 4, (step) =>
          rect([step * 4, hem(step * 6) - height(step * 14)], 4, height(step * 14), paint),
        ),
    );
  };
  const shore = hills(random, 900, 14);
  return [
    bareSky(stage, 900),
    water(stage, 680, [
      curtain('#5fc8e8', 290),
      curtain('#6cf5b0', 430),
      glow([MIDDLE, 560], [900, 260], '#6cf5b0', 0.5),
      ridge(stage, crags(random, 560, 70), 0.7),
      treeline(stage, () => 676, 0.95, 60),
    ]),
    treeline(stage, shore, 1, 300, 380),
    wash(stage.tone(1), 915),
  ];
};
