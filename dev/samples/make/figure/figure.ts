import {
  bearing,
  between,
  circle,
  darker,
  ellipse,
  line,
  place,
  rect,
  rounded,
  shape,
  straight,
  toward,
  type Art,
  type Point,
} from '../svg';
import type { Look } from './looks';
import { BONES, neckOf, sideOf, type Pose, type Side } from './skeleton';

const IRON = '#2b3038';
const WOOD = '#b9834f';

/** Flesh on a bone, from its radius at the root, at the muscle and at the tip. */
function flesh(
  from: Point,
  to: Point,
  length: number,
  radii: [number, number, number],
  fill: string,
) {
  const [root, muscle, tip] = radii;
  const [belly, taper] = [length * 0.35, length * 0.65];
  const outline = `M0,${root}C${belly},${muscle} ${taper},${tip} ${length},${tip}V${-tip}C${taper},${-tip} ${belly},${-muscle} 0,${-root}Z`;
  const art = [shape(outline, fill), circle([0, 0], root, fill), circle([length, 0], tip, fill)];
  return place(from, art, 1, bearing(from, to));
}

const DUMBBELL = [
  rect([-10, -1.4], 20, 2.8, '#9aa3ad'),
  [-13, 6].map((x) => rect([x, -6], 7, 12, IRON, 2.2)),
];

const CHAIR = [
  line('M-26,2L-28,42M-66,2L-62,42L-68,88', darker(WOOD, 0.2), 3.6),
  line('M-63,43H-25M-64,66L-67,88', WOOD, 5.5),
];

function arm({ shoulder, elbow, wrist }: Side, { prop }: Pose, skin: string): Art {
  const onFloor = wrist[1] < 8;
  return [
    flesh(shoulder, elbow, BONES.arm, [5.2, 5.6, 3.5], skin),
    flesh(elbow, wrist, BONES.arm, [3.5, 4.6, 2.2], skin),
    place(wrist, ellipse([4, 0], 6, 2.8, skin), 1, onFloor ? -8 : bearing(elbow, wrist)),
    prop === 'dumbbells'
      ? place(toward(wrist, bearing(elbow, wrist), 6), [DUMBBELL, circle([0, 0], 3.8, skin)])
      : '',
  ];
}

const SHOE = [
  shape('M-4,2L3,2Q7,-1 14,-2Q18,-3 17,-6H-5Q-6,-2 -4,2Z', '#fbf7f0'),
  line('M-4.5,-5.6H16.5', '#b9b4b0', 1.5),
];

function leg({ hip, knee, ankle, foot }: Side, { skin, leggings }: Look, shoeLength: number): Art {
  return [
    flesh(knee, ankle, BONES.leg, [5, 6, 2.7], skin),
    flesh(knee, ankle, BONES.leg - 9, [5.5, 7.8, 3.4], leggings),
    flesh(hip, knee, BONES.leg, [10, 10.4, 5.5], leggings),
    place(ankle, place([0, 0], SHOE, 1, foot), [shoeLength, 1]),
  ];
}

/** The body's reach to each side of the spine, at shares of the way from hip to neck. */
type Outline = [share: number, ahead: number, behind: number][];
const FROM_SIDE: Outline = [
  [-0.2, 6, 9],
  [0.04, 10.5, 14],
  [0.36, 8.2, 7],
  [0.52, 8.6, 7.6],
  [0.74, 14, 9.6],
  [0.98, 7, 8.6],
  [1.1, 3, 4],
];
const FROM_FRONT: Outline = [
  [-0.2, 12, 12],
  [0.02, 19, 19],
  [0.36, 11.6, 11.6],
  [0.52, 12, 12],
  [0.76, 15.5, 15.5],
  [1.03, 18, 18],
  [1.12, 3, 3],
];

function torso(pose: Pose, { top, leggings }: Look): Art {
  const { hip, spine, curl = 0 } = pose;
  const beside = (share: number, offset: number) =>
    toward(between(hip, neckOf(pose), share), spine - 90, offset - curl * 4 * share * (1 - share));
  const pathOf = (outline: Outline) =>
    rounded([
      ...outline.map(([share, ahead]) => beside(share, ahead)),
      ...outline.map(([share, , behind]) => beside(share, -behind)).reverse(),
    ]);
  const outline = pose.front ? FROM_FRONT : FROM_SIDE;
  // Naming the hem twice keeps its corners sharp.
  const hem: Outline = pose.front ? [[0.27, 13.8, 13.8]] : [[0.27, 9.2, 9.2]];
  return [
    shape(pathOf(outline.slice(0, 4)), leggings),
    shape(pathOf([...hem, ...hem, ...outline.slice(2)]), top),
  ];
}

const HAIR_BEHIND: Record<Look['hairstyle'], (fill: string) => Art> = {
  bun: (fill) => circle([-5, 13.5], 5.6, fill),
  curls: (fill) =>
    [20, 55, 90, 125, 160, 195].map((at) => circle(toward([-1.5, 2], at, 9), 6.4, fill)),
  ponytail: (fill) => shape('M-6,10C-20,17 -21,0 -19,-15C-11,-9 -13,2 -7,5Z', fill),
  crop: () => '',
  bob: (fill) => shape('M9,6C6,17 -14,16 -13,-2L-12,-11Q-4,-13 4,-10Z', fill),
};

function head(pose: Pose, { skin, hair, hairstyle }: Look): Art {
  const neck = neckOf(pose);
  const [x, y] = toward(neck, pose.spine - (pose.curl ?? 0) * 3, 20);
  const centre: Point = [x, Math.max(y, 12)];
  const face = pose.front
    ? [ellipse([0, 0], 8.8, 11, skin), shape('M-9,-1C-13,16 13,16 9,-1Q7,5 2,7Q-6,5 -9,-1Z', hair)]
    : [
        shape('M-9,2C-9,14 10,14 9.6,2L11.6,-2.4L9.6,-3.6Q10,-11 5,-11C-2,-10 -9,-6 -9,2Z', skin),
        shape('M9.6,6C7,16 -12,15 -10.6,1Q-10,-5 -5,-7Q-4,0 0,0Q2,6 9.6,6Z', hair),
        circle([-1.2, -1.2], 2.1, skin),
      ];
  return [
    line(straight([toward(neck, pose.spine, 3), centre]), darker(skin, 0.1), 8),
    place(centre, [HAIR_BEHIND[hairstyle](hair), face], 1, bearing(neck, centre) - 90),
  ];
}

function band(near: Side, far: Side): Art {
  const edge = ({ hip, knee }: Side, turn: number) =>
    toward(between(hip, knee, 0.78), bearing(hip, knee) + turn, 5.5);
  return line(straight([edge(near, -90), edge(far, 90)]), '#f6c445', 4.5);
}

/** A person standing on the origin, in the picture's own direction of y. */
export function figure(pose: Pose, look: Look): Art {
  const [near, far] = [sideOf(pose, 0), sideOf(pose, 1)];
  const shade = (colour: string) => darker(colour, pose.front ? 0 : 0.22);
  const farLook = { ...look, skin: shade(look.skin), leggings: shade(look.leggings) };
  const farArm = arm(far, pose, farLook.skin);
  const parts = [
    pose.prop === 'chair' ? CHAIR : '',
    pose.front ? '' : farArm,
    leg(far, farLook, pose.front ? -0.7 : 1),
    leg(near, look, pose.front ? 0.7 : 1),
    torso(pose, look),
    pose.prop === 'band' ? band(near, far) : '',
    head(pose, look),
    pose.front ? farArm : '',
    arm(near, pose, look.skin),
  ];
  return place([0, 0], parts, [1, -1]);
}
