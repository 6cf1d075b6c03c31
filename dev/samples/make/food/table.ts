import { HEIGHT, MIDDLE, wash, WIDTH } from '../covers/canvas';
import { cycle, times, type Random } from '../random';
import {
  circle,
  darker,
  ellipse,
  glow,
  lighter,
  line,
  place,
  raised,
  rect,
  shape,
  type Art,
} from '../svg';
import { around, CENTRE, heap, type Piece } from './forms';

/** The colours of the table, the napkin and the glaze. */
const SETTINGS = [
  ['#f3cdbd', '#fff6ea', '#2f8f8a'],
  ['#a9cfc6', '#fbf3e2', '#31557f'],
  ['#f2cf7d', '#fffaf0', '#3c7f74'],
  ['#a9c1de', '#fdf1e0', '#d9714f'],
  ['#ead9c0', '#d9805f', '#2c5f73'],
  ['#35666a', '#e9dcc4', '#e2a743'],
  ['#dd977a', '#f9ecd9', '#35506b'],
] as const;

const CHINA = '#fdfaf4';
const BRASS = '#d8b26a';

const VESSELS = {
  bowl: (glaze: string) => [
    circle(CENTRE, 348, glaze),
    around(48, line('M332,0h8', lighter(glaze, 0.55), 4)),
    circle(CENTRE, 324, '#e6dccd'),
    circle([5, 7], 314, CHINA),
  ],
  plate: (glaze: string) => [
    circle(CENTRE, 356, glaze),
    circle(CENTRE, 349, CHINA),
    circle(CENTRE, 300, '#ebe3d6'),
    circle([3, 5], 295, '#f8f3ea'),
  ],
  pan: () => [
    place(
      CENTRE,
      [rect([300, -36], 330, 72, '#2a2a30', 36), circle([590, 0], 14, '#55555e')],
      1,
      -32,
    ),
    circle(CENTRE, 346, '#3b3b43'),
    circle(CENTRE, 328, '#202026'),
  ],
  board: () => [
    rect([-380, -310], 760, 620, '#b97f4a', 60),
    times(12, (index) => line(`M-350,${index * 48 - 264}q170,-16 350,0t350,0`, '#96602f', 3, 0.35)),
  ],
};

const SPOON = [
  line('M0,-120V230', BRASS, 20),
  ellipse([0, -170], 46, 68, BRASS),
  ellipse([-3, -172], 35, 56, lighter(BRASS, 0.35)),
];
const FORK = [
  line('M0,-110V230', BRASS, 20),
  shape('M-35,-160H35Q35,-100 0,-96Q-35,-100 -35,-160Z', BRASS),
  [-30, -10, 10, 30].map((x) => line(`M${x},-155V-236`, BRASS, 10)),
];

/** What it is served in, an ingredient to strew on the table, and the food from the bottom up. */
export type Dish = [vessel: keyof typeof VESSELS, strewn: Piece, ...food: Piece[]];

export function laidTable([vessel, strewn, ...food]: Dish, index: number, random: Random): Art {
  const [table, napkin, glaze] = cycle(SETTINGS, index);
  const stripes = [-230, -210, 210, 230].map((x) => line(`M${x},-298V298`, glaze, 6, 0.5));
  return [
    wash(table),
    times(5, (plank) => line(`M0,${plank * 200 + 80}H${WIDTH}`, darker(table, 0.1), 3)),
    glow([200, 0], [1100, 900], '#ffffff', 0.35),
    raised(
      4,
      place([300, 690], [rect([-270, -300], 540, 600, napkin, 8), stripes], 1, random(-30, 24)),
    ),
    raised(5, place([1110, 600], vessel === 'bowl' ? SPOON : FORK, 1, random(-4, 10))),
    heap(strewn, 4, 120, [150, 170])(random),
    heap(strewn, 2, 80, [1170, 110])(random),
    place(
      [MIDDLE, HEIGHT / 2],
      [raised(16, VESSELS[vessel](glaze)), food.map((piece) => piece(random))],
    ),
  ];
}
