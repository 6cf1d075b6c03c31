import { HEIGHT, MIDDLE, wash, WIDTH } from '../covers/canvas';
import { times } from '../random';
import { element, glow, line, mix, place, shaded, shape, type Art, type Point } from '../svg';
import { summits } from './highlands';
import { boulder, crags, glitter, hills, ridge, skyline, swollen, water, winding } from './land';
import { broadleaf, frond, pine, reeds, treeline } from './plants';
import { afloat, cairn, canoe, heron, lighthouse, lotus, sailboat } from './props';
import { bareSky, cloud, flock, sky } from './sky';
import type { Scene, Stage } from './stage';

/** Open water under a low sun or moon, between distant headlands. */
function bay(stage: Stage, shore: number, sunX: number): Art {
  const headlands = [0.1, 0.35].map((depth) =>
    ridge(stage, swollen(crags(stage.random, shore - 130 + depth * 130, 34), -140), depth),
  );
  return [
    sky(stage, shore, [sunX, shore - stage.random(150, 250)]),
    water(stage, shore, headlands),
    glitter(stage, [sunX, shore]),
  ];
}

const ripples = ({ light }: Stage, [cx, cy]: Point, size: number): Art =>
  [0.5, 0.75, 1].map((share) =>
    element('ellipse', {
      cx,
      cy,
      rx: size * share,
      ry: size * share * 0.15,
      fill: 'none',
      stroke: light,
      'stroke-width': 2.5,
      'stroke-opacity': 0.8 - share * 0.6,
    }),
  );

export const lake: Scene = (stage) => [
  sky(stage, 560, [MIDDLE - stage.random(200, 320), 240]),
  water(stage, 590, [
    summits(stage, stage.random(240, 310), 600),
    treeline(stage, () => 586, 0.6, 54),
    treeline(stage, () => 586, 0.88, 150, 360),
  ]),
  afloat([MIDDLE + stage.random(-90, 90), 760], canoe(stage), 1.25),
];

export const sailing: Scene = (stage) => {
  const side = stage.random() < 0.5 ? 1 : -1;
  return [
    bay(stage, 580, MIDDLE + side * 190),
    afloat([MIDDLE - side * 70, 700], sailboat(stage), 1.9),
    flock(stage),
  ];
};

export const stones: Scene = (stage) => [
  bay(stage, 560, MIDDLE + stage.random(220, 300)),
  ripples(stage, [MIDDLE, 750], 420),
  afloat([MIDDLE, 745], cairn(stage), 1.9),
];

export const marsh: Scene = (stage) => [
  bay(stage, 600, MIDDLE + stage.random(-60, 60)),
  ripples(stage, [MIDDLE, 780], 170),
  afloat([MIDDLE, 780], heron(stage), 1.6),
  reeds(stage),
];

export const island: Scene = (stage) => [
  bay(stage, 580, MIDDLE - stage.random(230, 310)),
  afloat(
    [MIDDLE + 30, 690],
    [
      broadleaf(stage, [0, -30], 370, mix(stage.tone(0.5), '#f08a7a', stage.night ? 0.2 : 0.75)),
      shape('M-230,0Q-120,-46 0,-44T230,0Z', stage.tone(0.92)),
    ],
    1,
  ),
];

export const jetty: Scene = (stage) => {
  const { tone, light } = stage;
  const edge = (near: number): Point => [55 + near * 210, 660 + near * 300];
  return [
    bay(stage, 540, MIDDLE),
    place(
      [MIDDLE, 0],
      [
        shaded(
          [
            [0, mix(tone(0.6), '#d9a06b', 0.45)],
            [1, tone(0.95)],
          ],
          (paint) => shape('M-55,660H55L265,960H-265Z', paint),
        ),
        times(13, (plank) => {
          const [x, y] = edge((plank / 13) ** 1.7);
          return line(`M${-x},${y}H${x}`, tone(1), 1 + plank / 4, 0.6);
        }),
        [0, 0.2, 0.52].map((near) =>
          [-1, 1].map((side) =>
            place(
              [side * edge(near)[0], edge(near)[1]],
              [line('M0,22V-36', tone(0.95), 11), line('M-2,-39h4', light, 3, 0.5)],
              1 + near * 2.4,
            ),
          ),
        ),
      ],
    ),
    flock(stage),
  ];
};

export const coast: Scene = (stage) => [
  bay(stage, 620, MIDDLE - stage.random(200, 300)),
  place([740, 530], lighthouse(stage), 1.35),
  shape('M520,770L560,690L580,600L622,540Q760,505 940,535T1280,510V790Z', stage.tone(0.7)),
  shape('M640,778L670,650L716,570L790,640L900,600L1010,660L1280,590V800Z', stage.tone(0.84)),
  glow([800, 785], [520, 30], '#ffffff', 0.8),
  shape('M800,960L880,850L960,820L1030,730L1280,690V960Z', stage.tone(1)),
  [430, 500].map((x, index) => boulder([x, 790 + index * 22], 60 + index * 40, stage.tone(0.9))),
  flock(stage),
];

export const waves: Scene = (stage) => {
  const { random, tone, light } = stage;
  const sunX = MIDDLE + random(-140, 140);
  const swell = (row: number) => {
    const [roll, phase] = [hills(random, 590 + row ** 1.35 * 42, 6 + row * 5), random(0, 3)];
    const crest = skyline(
      (x) =>
        roll(x) + (12 + row * 15) * (Math.hypot(0.12, Math.sin(x / (40 + row * 16) + phase)) - 1),
    );
    return [
      shaded(
        [
          [0, mix(tone(0.1 + row * 0.08), '#5fc4c4', 0.35)],
          [0.24 + row * 0.12, tone(0.6 + row * 0.07)],
        ],
        (paint) => shape(`${crest}V${HEIGHT}H0Z`, paint),
      ),
      line(crest, light, 2 + row * 1.5, 0.8),
      place([0, 10 + row * 4], line(crest, light, 1 + row / 2, 0.2)),
    ];
  };
  return [
    sky(stage, 510, [sunX, 340]),
    water(stage, 510),
    glitter(stage, [sunX, 510]),
    times(6, swell),
    flock(stage),
  ];
};

export const river: Scene = (stage) => {
  const { random, tone, light } = stage;
  const course = winding(random, 545, 230);
  const tree = (index: number) => {
    const near = index / 26;
    const x = MIDDLE + (index % 2 ? 1 : -1) * random(170 + near * 330, 640);
    return pine(random, [x, 570 + near ** 2 * 380], 50 + near ** 2 * 300, tone(0.5 + near / 2));
  };
  return [
    sky(stage, 520, [MIDDLE + random(-70, 70), 300]),
    [0.05, 0.3].map((depth) =>
      ridge(stage, swollen(crags(random, 330 + depth * 260, 50), -140), depth),
    ),
    shaded(
      [
        [0, tone(0.28)],
        [1, tone(0.82)],
      ],
      (paint) => wash(paint, 545),
    ),
    line(course, light, 5, 0.35),
    shaded(
      [
        [0, light],
        [0.4, stage.sky[2]],
        [1, mix(stage.sky[1], stage.sky[0], 0.5)],
      ],
      (paint) => shape(course, paint),
    ),
    times(26, tree),
  ];
};

export const lilies: Scene = (stage) => {
  const { random, tone } = stage;
  const pad = (at: Point, size: number) =>
    place(
      at,
      place(
        [0, 0],
        shape('M0,0L98,-18A100,100 0 1 0 98,18Z', mix(tone(random(0.6, 0.9)), '#2f8a5c', 0.45)),
        1,
        random(0, 360),
      ),
      [size, size * 0.27],
    );
  return [
    bay(stage, 430, MIDDLE + random(-260, 260)),
    times(10, (index) =>
      pad([MIDDLE + (index % 2 ? 1 : -1) * random(280, 580), 510 + index * 44], 0.6 + index * 0.11),
    ),
    ripples(stage, [MIDDLE, 715], 400),
    pad([MIDDLE, 715], 2.4),
    place([MIDDLE, 705], lotus(stage), 2.1),
  ];
};

export const rain: Scene = (stage) => {
  const { random, tone, light } = stage;
  return [
    bareSky(stage, 640),
    times(6, (index) => cloud(stage, [index * 250, random(170, 330)], random(480, 680), 0.3)),
    water(stage, 620, [
      ridge(stage, hills(random, 490, 36), 0.1),
      treeline(stage, () => 615, 0.45, 130),
    ]),
    times(12, (index) => ripples(stage, [random(200, 1080), 650 + index * 23], 40 + index * 10)),
    times(120, () =>
      line(
        `M${random(0, WIDTH)},${random(-40, 860)}l-11,58`,
        light,
        random(2.5, 5),
        random(0.3, 0.8),
      ),
    ),
    times(3, (index) => [
      frond([-40, 40 + index * 110], 480 - index * 60, -10, 60, tone(1 - index * 0.1), 8),
      frond([WIDTH + 40, index * 120], 500 - index * 70, 185, -60, tone(1 - index * 0.1), 8),
    ]),
  ];
};
