import { HEIGHT, MIDDLE, WIDTH } from '../covers/canvas';
import { pick, times, type Random } from '../random';
import {
  circle,
  ellipse,
  lighter,
  line,
  mix,
  place,
  shape,
  straight,
  toward,
  type Art,
  type Point,
} from '../svg';
import type { Contour } from './land';
import type { Stage } from './stage';

export function pine(random: Random, at: Point, height: number, fill: string): Art {
  const tiers = height > 150 ? 10 : 5;
  const edge = (side: number) =>
    times(tiers, (tier): Point[] => {
      const share = (tier + 1) / tiers;
      const [x, y] = [side * (2 + share * random(17, 23)), -100 + share * 88 + random(-1.5, 1.5)];
      return [
        [x, y],
        [x * 0.42, y - 2],
      ];
    }).flat();
  const outline = straight([
    [0, -102],
    ...edge(1),
    [1.5, -13],
    [2, 14],
    [-2, 14],
    [-1.5, -13],
    ...edge(-1).reverse(),
  ]);
  return place(at, shape(outline, fill), height / 100);
}

/** Pines along a skyline, leaving `clearing` open to each side of the middle. */
export const treeline = (
  { random, tone }: Stage,
  contour: Contour,
  depth: number,
  height: number,
  clearing = 0,
): Art =>
  times(Math.ceil((WIDTH / height) * 3.4) + 1, (index) => {
    const x = ((index + random(-0.4, 0.4)) * height) / 3.4;
    if (Math.abs(x - MIDDLE) < clearing) return '';
    return pine(random, [x, contour(x) + height * 0.14], height * random(0.6, 1.15), tone(depth));
  });

export function broadleaf({ random, tone }: Stage, at: Point, size: number, leaves: string): Art {
  const boughs = 'M0,-25Q-4,-42 -26,-58M0,-28Q6,-46 28,-60M0,-30V-66';
  const layer = (count: number, lift: number, fill: string) =>
    times(count, () => {
      const [x, y] = toward([0, 0], random(170, 370), 46 * Math.sqrt(random()));
      return ellipse(
        [x - lift / 2, y * 0.8 - 56 - lift],
        random(8, 13) - lift / 2,
        random(6, 9) - lift / 3,
        fill,
      );
    });
  return place(
    at,
    [
      layer(50, 0, mix(leaves, tone(1), 0.45)),
      shape('M-7,4Q-2,-8 -3,-32H3Q2,-8 8,4Z', tone(1)),
      line(boughs, tone(1), 2.6),
      layer(44, 5, leaves),
      layer(34, 9, lighter(leaves, 0.25)),
    ],
    size / 100,
  );
}

/** A leaf 100 long, pointing right from its stalk. */
export const leaf = (fill: string, width = 22): Art =>
  shape(`M0,0C20,${-width} 62,${-width} 100,0C62,${width} 20,${width} 0,0Z`, fill);

/** A curving stem with a pair of leaflets at each of its joints. */
export function frond(
  root: Point,
  length: number,
  angle: number,
  bend: number,
  fill: string,
  joints = 22,
): Art {
  let tip = root;
  return times(joints, (joint) => {
    const [share, from] = [joint / joints, tip];
    const heading = angle + bend * share ** 1.5;
    tip = toward(from, heading, (length / joints) * (1.4 - share * 0.85));
    const size = (length / (300 + joints * 12)) * Math.sin(Math.PI * (0.25 + share * 0.73));
    return [
      line(straight([from, tip]), fill, (length / 90) * (1.2 - share)),
      joint < 2
        ? ''
        : [-62, 62].map((spread) =>
            place(tip, leaf(fill, Math.min(24, 290 / joints)), size, heading + spread),
          ),
    ];
  });
}

export const grass = ({ random, tone }: Stage, count: number, height: number): Art =>
  times(count, () => {
    const [x, tall, lean] = [random(0, WIDTH), height * random(0.4, 1), random(-50, 60)];
    return shape(
      `M${x},${HEIGHT}q0,${-tall * 0.6} ${lean},${-tall}q${9 - lean},${tall * 0.4} ${11 - lean},${tall}Z`,
      tone(random(0.8, 1)),
    );
  });

export function flowers({ random, tone, light, night, sky }: Stage, count: number): Art {
  const colours = [light, pick(random, ['#f58f7c', '#f7b2c4', '#ffd166'])];
  return times(count, (index) => {
    const at: Point = [((index + random()) / count) * WIDTH, random(640, 880)];
    const fill = mix(pick(random, colours), sky[1], night ? 0.5 : 0);
    const petals = times(8, (petal) => place([0, 0], ellipse([17, 0], 13, 7, fill), 1, petal * 45));
    const size = random(0.6, 1.3);
    return [
      line(
        `M${at}Q${at[0] - 14},${at[1] + 90} ${at[0] + random(-20, 20)},${HEIGHT}`,
        tone(0.92),
        4,
      ),
      place(at, [petals, circle([0, 0], 8, '#e09a35')], [size, size * 0.78], random(-30, 30)),
    ];
  });
}

export const reeds = ({ random, tone }: Stage): Art =>
  times(22, (index) => {
    const [x, tall] = [MIDDLE + (index % 2 ? 1 : -1) * random(330, 650), random(220, 500)];
    const fill = tone(random(0.8, 1));
    return place(
      [x, HEIGHT + 10],
      [
        line(`M0,0V${-tall - 30}`, fill, 4),
        line(`M0,${-tall}v50`, fill, 16),
        place([0, 0], leaf(fill, 2.6), tall / 110, random(-106, -74)),
      ],
      1,
      random(-8, 8),
    );
  });

export const pottedPlant = (at: Point, green: string): Art =>
  place(at, [
    times(4, (index) =>
      frond(
        [0, -80],
        330,
        -118 + index * 19,
        (index - 1.5) * 26,
        lighter(green, (index % 2) * 0.18),
        8,
      ),
    ),
    shape('M-60,-112H60L44,0H-44Z', '#f3e4cf'),
    shape('M24,-112H60L44,0H16Z', '#dcc6aa'),
  ]);
