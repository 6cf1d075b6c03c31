import { HEIGHT, MIDDLE, wash, WIDTH } from '../covers/canvas';
import { cycle, times, type Random } from '../random';
import {
  clipped,
  ellipse,
  faded,
  glow,
  lerp,
  lighter,
  mix,
  place,
  shaded,
  shape,
  straight,
  type Art,
  type Point,
} from '../svg';
import type { Stage } from './stage';

/** The height of a skyline at each x. */
export type Contour = (x: number) => number;

export function hills(random: Random, y: number, height: number): Contour {
  const [long, short, phase] = [random(190, 300), random(95, 130), random(0, 7)];
  return (x) => y + height * (Math.sin(x / long + phase) + 0.3 * Math.sin(x / short + phase * 3));
}

export function crags(random: Random, y: number, height: number): Contour {
  const knots = times(97, () => random(-1, 1));
  const shift = random(1, 2);
  const octave = (at: number) => lerp(cycle(knots, at), cycle(knots, at + 1), at % 1);
  return (x) =>
    [1, 2.3, 5.1, 12].reduce(
      (sum, pace) => sum + (height * octave((x / 230 + shift) * pace)) / pace,
      y,
    );
}

/** Raises the middle of a contour into a knoll or, below zero, sinks it into a valley. */
export const swollen =
  (contour: Contour, rise: number): Contour =>
  (x) =>
    contour(x) - rise * Math.exp(-(((x - MIDDLE) / 400) ** 2));

export const skyline = (contour: Contour) =>
  straight(times(WIDTH / 8 + 1, (step) => [step * 8, contour(step * 8)]));

/** Land from a skyline down, with mist lying at its foot. */
export function ridge({ tone, sky }: Stage, contour: Contour, depth: number): Art {
  const misty = mix(tone(depth), sky[2], 0.62 * (1 - depth));
  return shaded(
    [
      [0.08, tone(depth)],
      [0.6, misty],
    ],
    (paint) => shape(`${skyline(contour)}V${HEIGHT}H0Z`, paint),
  );
}

/** A snow-capped summit with one face in shadow. */
export function peak(
  { random, tone, light, sky }: Stage,
  [x, top]: Point,
  foot: number,
  depth: number,
): Art {
  const height = foot - top;
  const edge = (slope: number, rough: number) =>
    times(9, (step): Point => [
      x + slope * height * (step / 8) ** 1.15 + (step ? random(-rough, rough) * height : 0),
      lerp(top, foot, step / 8),
    ]);
  const [left, right, crest] = [edge(-1.25, 0.05), edge(1.25, 0.05), edge(0.12, 0.09)];
  const outline = `${straight([...left.toReversed(), ...right])}Z`;
  const snowline = times(15, (step): Point => [
    x + (step - 7) * height * 0.075,
    top + height * (random(0.25, 0.32) + (step % 2) * random(0.03, 0.13)),
  ]);
  return clipped(shape(outline, light), [
    shape(outline, tone(depth)),
    shape(`${straight(snowline)}V0H${x - height}Z`, mix(light, sky[2], 0.3)),
    shape(`${straight([...crest.toReversed(), ...right])}Z`, tone(depth + 0.4), 0.4),
    shaded(
      [
        [0.45, sky[2], 0],
        [1, sky[2], 0.7],
      ],
      (paint) => shape(outline, paint),
    ),
  ]);
}

export const glitter = ({ random, light }: Stage, [x, shore]: Point): Art =>
  times(30, (index) => {
    const spread = 30 + index * 2.6;
    const at: Point = [x + random(-spread, spread) * 0.6, shore + 5 + index ** 1.65];
    return ellipse(at, spread * random(0.4, 1.1), 1.4 + index / 11, light, 0.85 - index / 42);
  });

/** Still water from `shore` down, mirroring what stands beyond it. */
export function water({ random, sky, tone, light }: Stage, shore: number, beyond: Art = ''): Art {
  const surface = (paint: string) => wash(paint, shore);
  return [
    beyond,
    shaded(
      [
        [0, mix(sky[2], tone(0.2), 0.3)],
        [0.4, mix(sky[1], tone(0.4), 0.4)],
        [1, mix(sky[0], tone(0.7), 0.6)],
      ],
      surface,
    ),
    place(
      [0, shore * 2],
      faded(0.42, clipped(shape(`M0,0H${WIDTH}V${shore}H0Z`, light), beyond)),
      [1, -1],
    ),
    glow([MIDDLE, shore], [900, 14], light, 0.6),
    times(20, () =>
      ellipse([random(0, WIDTH), random(shore + 10, HEIGHT)], random(40, 140), 1.8, light, 0.2),
    ),
  ];
}

export const boulder = (at: Point, size: number, colour: string): Art =>
  place(
    at,
    [
      shape('M-50,0Q-52,-28 -24,-42Q6,-54 30,-36Q52,-20 50,0Q0,10 -50,0Z', colour),
      shape('M-42,-20Q-36,-36 -22,-41Q4,-52 26,-37Q-12,-38 -42,-20Z', lighter(colour, 0.2)),
    ],
    size / 100,
  );

/** A river or path that winds from the horizon to the viewer. */
export function winding(random: Random, top: number, width: number): string {
  const [phase, bends] = [random(0, 7), random(9, 12)];
  const bank = (side: number) =>
    times(61, (step): Point => {
      const near = step / 60;
      const x = MIDDLE + Math.sin(near * bends + phase) * (30 + 170 * near);
      return [x + side * (5 + width * near ** 2), lerp(top, HEIGHT, near ** 1.8)];
    });
  return `${straight([...bank(-1), ...bank(1).reverse()])}Z`;
}
