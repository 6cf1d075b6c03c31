import { leaf } from '../landscape/plants';
import { times } from '../random';
import { circle, darker, ellipse, lighter, line, place, shape, toward } from '../svg';
import { around, bead, CENTRE, crumb, cube, slice, stick, type Piece } from './forms';

const citrus = (skin: string, flesh: string, radius: number) =>
  slice(
    skin,
    '#fff6dc',
    radius,
    place(CENTRE, around(9, shape('M8,0L74,-22Q84,0 74,22Z', flesh)), radius / 100),
  );

const green =
  (colour: string, size: number, width: number): Piece =>
  (random) =>
    place(
      [-50 * size, 0],
      [
        leaf(darker(colour, random(0, 0.2)), width),
        line('M0,0H80M30,0l16,-11M30,0l16,11', lighter(colour, 0.35), 2),
      ],
      size,
    );

export const lemon = citrus('#f5c928', '#fbe26b', 50);
export const lime = citrus('#5c9e31', '#b9d96a', 44);
export const orange = citrus('#f58a1f', '#fca635', 68);
export const basil = green('#3f9b45', 0.7, 42);
export const herb = green('#4aa04a', 0.26, 40);
export const spinach = green('#2f7d3c', 0.95, 40);
export const lettuce = green('#7dbb4c', 1.5, 36);
export const banana = slice('#ecd590', '#fbf0c4', 38, around(6, ellipse([10, 0], 4, 2, '#b89a62')));
export const cucumber = slice(
  '#2f7a3d',
  '#dff0bb',
  42,
  around(7, ellipse([16, 0], 7, 3, '#b1d383')),
);
export const radish = slice('#dc3a62', '#fff4f2', 27, circle(CENTRE, 10, '#fbdde0'));
export const kiwi = slice('#6fa22e', '#9bcb45', 52, [
  circle(CENTRE, 15, '#f1f5c8'),
  around(14, ellipse([24, 0], 4, 2, '#26200f')),
]);
export const beetroot = slice(
  '#5e0f35',
  '#8f1c50',
  58,
  [38, 33, 20, 15].map((radius, index) =>
    circle(CENTRE, radius, index % 2 ? '#8f1c50' : '#b03a6c'),
  ),
);
export const olive = slice('#2a1f2e', '#3b2c40', 18, circle(CENTRE, 7, '#8a6f62'));
export const springOnion = slice('#3d9140', '#6fba55', 12, circle(CENTRE, 6, '#e2f3c4'));
export const mango = cube('#ffb52b', 44, '#f0921c');
export const sweetPotato = cube('#f28a30', 54, '#b5521f');
export const carrot = stick('#f58428', 100, 11);
export const carrotBaton = stick('#f58428', 130, 26);
export const cabbage = stick('#8a3585', 90, 11);
export const greenBean = stick('#559e3c', 180, 18);
export const pea = bead('#7cc242', 13);
export const edamame = bead('#8fcb52', 19, 13);
export const corn = bead('#ffd23e', 11, 9);
export const potato = bead('#eebd5f', 46, 36);
export const cranberry = crumb('#a81f3c', 18);
export const chilli = crumb('#c5321e', 4.5);

export const blueberry: Piece = (random) => [
  bead('#4a56a6', 21)(random),
  around(5, line('M0,0H5', '#232550', 3)),
];

export const strawberry: Piece = () => [
  shape('M-36,-22C-22,-50 30,-26 46,0C30,26 -22,50 -36,22Q-42,0 -36,-22Z', '#e02f3e'),
  shape('M-32,-14C-20,-34 20,-18 34,0C20,18 -20,34 -32,14Z', '#f7716d'),
  shape('M-34,0Q-12,-16 22,0Q-12,16 -34,0Z', '#ffd9cf'),
];

export const tomato = slice(
  '#d42f22',
  '#f0533a',
  31,
  around(3, [
    ellipse([13, 0], 8, 11, '#c42e1c'),
    [-4, 4].map((y) => circle([13, y], 2.2, '#ffd27a')),
  ]),
);

const wedge =
  (skin: string, rim: string, flesh: string): Piece =>
  () => [
    shape('M-88,10C-60,-50 60,-50 88,10Q0,-8 -88,10Z', skin),
    shape('M-86,12C-56,-42 56,-42 86,12Q0,4 -86,12Z', rim),
    shape('M-76,12C-46,-26 46,-26 76,12Q0,16 -76,12Z', flesh),
  ];
export const avocado = wedge('#4c8a2f', '#94c24a', '#dfe88f');
export const apple = wedge('#d23434', '#f9e9b4', '#fff5d6');

export const pepper: Piece = () => [
  line('M-44,12Q0,-24 44,12', '#d92b1f', 17),
  line('M-30,1Q0,-16 24,-3', '#f9735a', 4),
];
export const redOnion: Piece = () => [
  line('M-38,8A42,42 0 0 1 38,8', '#93336f', 9),
  line('M-35,11A39,39 0 0 1 35,11', '#f2d6e8', 4),
];

export const mushroom: Piece = () => [
  shape('M-44,8C-46,-44 46,-44 44,8Q28,18 13,8L15,40H-15L-13,8Q-28,18 -44,8Z', '#7d4f2e'),
  shape('M-37,2C-36,-35 36,-35 37,2Q20,-8 8,2L11,36H-11L-8,2Q-20,-8 -37,2Z', '#dcb98a'),
];

export const broccoli: Piece = (random) => [
  line('M0,50V10M0,28L-20,0M0,28L20,0', '#a3cc6a', 17),
  times(7, (index) => circle(toward(CENTRE, 170 + index * 33, 28), 20, '#2b7034')),
  times(30, () =>
    circle(
      toward([0, -4], random(165, 375), random(0, 38)),
      random(4, 9),
      lighter('#3b8a3c', random(0, 0.2)),
    ),
  ),
];

export const asparagus: Piece = () => [
  line('M-170,0H140', '#5ea13e', 18),
  line('M-166,-3H130', '#9acb68', 5),
  [-80, 0, 70, 124, 138, 152].map((x) =>
    [-16, 16].map((turn) => place([x, 0], leaf('#3d7a35'), 0.36, turn)),
  ),
];

export const pod: Piece = (random) => [
  shape('M-78,8Q-60,-26 0,-24T78,4Q50,24 0,18T-78,8Z', darker('#72b243', random(0, 0.18))),
  [-38, 0, 38].map((x) => ellipse([x, -3], 17, 12, '#a0d468', 0.8)),
];

export const watermelon: Piece = () => [
  shape('M-100,0L84,-80Q118,0 84,80Z', '#37853f'),
  shape('M-100,0L76,-76Q106,0 76,76Z', '#e9f5cf'),
  shape('M-100,0L65,-72Q92,0 65,72Z', '#f4515b'),
  [-30, 0, 30].map((y) => ellipse([y ? 34 : 4, y], 7, 4, '#38201f')),
];
