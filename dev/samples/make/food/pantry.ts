import { times } from '../random';
import {
  circle,
  darker,
  ellipse,
  glow,
  lighter,
  line,
  place,
  rect,
  shape,
  straight,
  toward,
} from '../svg';
import { around, bead, blob, CENTRE, crumb, cube, heap, layers, type Piece } from './forms';
import { blueberry } from './produce';

export const chickpea = bead('#e6b768', 18, 16);
export const blackBean = bead('#3d2429', 18, 12);
export const pumpkinSeed = bead('#6f8a3e', 14, 7);
export const feta = cube('#fffaf0', 36, '#e9dfcb');
export const tofu = cube('#efbd6c', 62, '#b9732c');
export const crouton = cube('#ebbd72', 38, '#b97d38');
export const chocolate = cube('#4a2a20', 40);
export const granola = crumb('#cf9450', 16);
export const cheese = crumb('#fffaee', 15);
export const chia: Piece = () => ellipse(CENTRE, 3.4, 2.4, '#3a3438');
export const sesame: Piece = () => ellipse(CENTRE, 5.5, 3, '#fff4da');

export const almond: Piece = () => [
  shape('M-28,0C-28,-24 12,-20 32,0C12,20 -28,24 -28,0Z', '#b56a35'),
  line('M-18,-6Q0,-10 18,-2M-18,5Q0,9 16,3', '#8a4a22', 2),
];

export const walnut: Piece = (random) => [
  [-11, 11].map((y) => place([0, y], blob(random, 28, '#b9803f', 0.22, 14), [1.1, 0.62])),
  line('M-26,0H26M-18,-12q6,-8 12,0t12,0t12,0M-18,12q6,8 12,0t12,0t12,0', '#7d4c22', 2.6),
];

const yolk = bead('#fcae1e', 30);
export const boiledEgg: Piece = (random) => [ellipse([6, 0], 64, 49, '#fffdf6'), yolk(random)];
export const bakedEgg: Piece = (random) => [
  blob(random, 84, '#fffaf0'),
  place(CENTRE, yolk(random), 1.15),
];

export const prawn: Piece = () => [
  shape('M22,26L-6,22L-2,38L8,52Z', '#e4502f'),
  times(8, (index) => {
    const [at, radius] = [toward(CENTRE, 35 - index * 31, 33), 10 + index * 1.6];
    return [circle(at, radius, '#f0704a'), circle(at, radius - 3.5, '#ffb896')];
  }),
];

export const salmon: Piece = () => [
  rect([-82, -175], 164, 350, '#cf5c34', 44),
  rect([-76, -170], 146, 334, '#f58a5c', 40),
  times(9, (index) => line(`M-64,${index * 34 - 128}q58,-36 122,0`, '#ffd0b0', 4, 0.8)),
];

export const chicken: Piece = () => [
  rect([-100, -30], 200, 60, '#b4501f', 30),
  rect([-92, -27], 184, 38, '#f7e0bd', 19),
  [-50, -10, 30].map((x) => line(`M${x},16l14,9`, '#6b2c12', 5)),
];

export const toast: Piece = (random) => {
  const crust =
    'M-120,-150C-90,-235 90,-235 120,-150Q150,0 122,160C90,225 -90,225 -122,160Q-150,0 -120,-150Z';
  return [
    shape(crust, '#9c5a26'),
    place(CENTRE, shape(crust, '#ecc37e'), [0.9, 0.93]),
    times(40, () => ellipse([random(-108, 108), random(-165, 165)], random(2, 6), 3, '#c9934c')),
  ];
};

export const pancake: Piece = (random) => [
  blob(random, 205, '#f3d08a', 0.02, 16),
  blob(random, 180, '#dc9a45', 0.04, 16),
  glow(CENTRE, [170, 170], '#b5651f', 0.7),
];

export const flatbread =
  (radius: number, colour: string): Piece =>
  (random) => [
    blob(random, radius, colour, 0.025, 18),
    times(36, () =>
      circle(
        toward(CENTRE, random(0, 360), radius * random(0.7, 0.92)),
        random(3, 9),
        '#a8652a',
        0.4,
      ),
    ),
  ];

export const tortillaChip: Piece = (random) => [
  shape('M-56,0L52,-58Q62,0 52,58Z', darker('#f6c95a', random(0, 0.08))),
  times(9, () => circle([random(0, 46), random(-24, 24)], 2.4, '#b9802c')),
];

export const dateBite = layers(bead('#5d3524', 76), heap(sesame, 50, 64));

export const muffin: Piece = (random) => [
  around(22, circle([90, 0], 14, '#f6e7d3')),
  blob(random, 92, '#cf8f45', 0.05, 14),
  glow([-12, -14], [84, 84], '#f9d993', 1),
  heap(sesame, 16, 72)(random),
  place(CENTRE, heap(blueberry, 5, 88)(random), 0.7),
];

/** Soup, porridge or a dip, with the trace of a spoon. */
export const smooth =
  (colour: string, radius = 296): Piece =>
  (random) => [
    blob(random, radius, darker(colour, 0.08), 0.015, 24),
    blob(random, radius * 0.95, colour, 0.03, 18),
    times(5, (index) =>
      place(
        CENTRE,
        line('M100,0A100,100 0 0 1 -20,98', lighter(colour, 0.3), 3.5, 0.5),
        (radius * (index + 2)) / 720,
        random(0, 360),
      ),
    ),
  ];

export const grains =
  (colour: string, radius = 290, length = 11): Piece =>
  (random) => [
    blob(random, radius, darker(colour, 0.1), 0.02, 20),
    times(Math.round(radius ** 2 / 80), () =>
      place(
        toward(CENTRE, random(0, 360), radius * 0.97 * Math.sqrt(random())),
        ellipse(CENTRE, length, 5, lighter(colour, random(0, 0.3))),
        1,
        random(0, 180),
      ),
    ),
  ];

export const noodles =
  (colour: string, radius: number): Piece =>
  (random) =>
    times(Math.round(radius / 6), (index) => {
      const at = toward(
        CENTRE,
        index * 137.5,
        (radius - 95) * Math.sqrt(Math.max(0, 1 - (index * 6) / radius)),
      );
      const strands = [56, 69, 82, 95].map((curve) => {
        const strand = `M${curve},0A${curve},${curve} 0 0 1 ${toward(CENTRE, random(130, 178), curve)}`;
        return [
          line(strand, darker(colour, 0.22), 14),
          line(strand, lighter(colour, random(0, 0.2)), 10),
        ];
      });
      return place(at, strands, 1, random(0, 360));
    });

export const cream: Piece = () =>
  times(60, (step) => {
    const at = (offset: number) => toward(CENTRE, (step + offset) * 13, 14 + (step + offset) * 3.2);
    return line(
      straight([at(0), at(0.5), at(1)]),
      '#fff6e6',
      3 + 15 * Math.sin((step / 60) * Math.PI),
    );
  });

export const honey: Piece = () =>
  line('M-150,-90Q190,-150 -20,-50T20,10T-10,70T140,100', '#e9a21f', 8, 0.85);
