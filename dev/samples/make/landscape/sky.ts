import { HEIGHT, MIDDLE, wash, WIDTH } from '../covers/canvas';
import { times } from '../random';
import { circle, glow, line, mix, place, shaded, shape, type Art, type Point } from '../svg';
import type { Stage } from './stage';

const stars = ({ random, light }: Stage, horizon: number) =>
  times(110, () => {
    const y = random(0, horizon);
    return circle([random(0, WIDTH), y], 1.2 + random() ** 5 * 2.6, light, 1 - y / horizon);
  });

export function cloud(
  { random, light, sky }: Stage,
  [x, y]: Point,
  width: number,
  opacity: number,
): Art {
  const puffs = [0.14, 0.2, 0.3, 0.22, 0.14].map((share, index) => {
    const rise = (index - 2) * width * random(0.03, 0.04);
    return `a${width * share * 0.58},${width * share * 0.5} 0 0 1 ${width * share},${rise}`;
  });
  return shaded(
    [
      [0, mix(light, sky[1], 0.12)],
      [1, sky[2], 0],
    ],
    (paint) => shape(`M${x - width / 2},${y}${puffs.join('')}V${y}Z`, paint, opacity),
  );
}

function clouds(stage: Stage, horizon: number): Art {
  const { random, light, night } = stage;
  const heaped = !night && random() < 0.5;
  return times(heaped ? 3 : 5, (index) => {
    const [x, y] = [
      MIDDLE + (index % 2 ? 1 : -1) * random(220, 600),
      130 + ((index + random()) / 5) * (horizon - 220),
    ];
    if (heaped) return cloud(stage, [x, y + 50], random(280, 460), 0.7);
    const streak = shape('M-100,0Q-40,-9 0,-7Q30,-14 100,0Q0,6 -100,0Z', light, night ? 0.06 : 0.3);
    return place([x, y], streak, random(1.3, 2.8));
  });
}

export const bareSky = (stage: Stage, horizon: number): Art => [
  shaded(
    [
      [0, stage.sky[0]],
      [(0.55 * horizon) / HEIGHT, stage.sky[1]],
      [(0.95 * horizon) / HEIGHT, stage.sky[2]],
    ],
    wash,
  ),
  stage.night ? stars(stage, horizon) : '',
];

function moon({ random, light, sky }: Stage): Art {
  if (random() < 0.45) return shape('M10,-59A60,60 0 1 0 55,24A50,50 0 0 1 10,-59Z', light);
  const crater = (at: Point, radius: number) => circle(at, radius, sky[1], 0.1);
  return [
    circle([0, 0], 60, light),
    crater([-18, -16], 15),
    crater([22, 8], 10),
    crater([-6, 30], 8),
  ];
}

/** The sky down to `horizon`, with the sun or moon at `orb`. */
export function sky(stage: Stage, horizon: number, orb?: Point): Art {
  const { random, light, night } = stage;
  const at = orb ?? [MIDDLE + random(-230, 230), horizon - random(170, 290)];
  const sun = [
    circle([0, 0], 112, light, 0.12),
    circle([0, 0], 86, light, 0.2),
    circle([0, 0], 62, light),
  ];
  return [
    bareSky(stage, horizon),
    glow(at, [520, 440], light, night ? 0.25 : 0.6),
    place(at, night ? moon(stage) : sun, random(0.95, 1.4)),
    clouds(stage, horizon),
  ];
}

export function flock({ random, tone, night }: Stage): Art {
  const [x, y] = [random(300, 780), random(210, 290)];
  const bird = line('M-14,-5Q-6,-8 0,1Q6,-9 15,-7', tone(0.75), 2.8);
  return times(night ? 0 : Math.floor(random(2, 6)), (index) =>
    place([x + index * 48, y + random(-40, 40)], bird, random(0.7, 1.3), random(-18, 12)),
  );
}

export const sunbeams = ({ random, light, night }: Stage): Art =>
  shaded(
    [
      [0, light, night ? 0.1 : 0.34],
      [0.9, light, 0],
    ],
    (paint) =>
      times(5, (index) =>
        shape(
          `M${760 + index * 50},0h22L${index * 230 + random(90, 190)},${HEIGHT}H${index * 230}Z`,
          paint,
        ),
      ),
  );

/** Fireflies after dark, and pollen in the light. */
export const motes = ({ random, night }: Stage, count = 22): Art =>
  times(count, () => {
    const at: Point = [random(60, WIDTH - 60), random(400, 860)];
    return [
      glow(at, [24, 24], '#ffe98c', night ? 0.8 : 0.25),
      circle(at, random(2, 4), '#fff6c2', 0.9),
    ];
  });
