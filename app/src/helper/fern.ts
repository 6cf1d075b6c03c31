interface Point {
  x: number;
  y: number;
}

interface FrondShape {
  /** Pairs of leaflets. */
  pairs: number;
  /** The longest leaflet, as a share of the stem. */
  spread: number;
  /** How far the stem turns from root to tip, in radians. */
  bend: number;
}

const STEM_LENGTH = 100;

const step = ({ x, y }: Point, angle: number, length: number): Point => ({
  x: x + Math.sin(angle) * length,
  y: y - Math.cos(angle) * length,
});

const xy = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function leaflet(root: Point, angle: number, length: number, width: number): string {
  const belly = step(root, angle, length * 0.5);
  const side = (sign: number) => xy(step(belly, angle + Math.PI / 2, sign * width));
  return `M${xy(root)}Q${side(-1)} ${xy(step(root, angle, length))}Q${side(1)} ${xy(root)}Z`;
}

/** An SVG path of a frond about 100 long that grows upwards from the origin. */
export function frondPath({ pairs, spread, bend }: FrondShape): string {
  const gap = STEM_LENGTH / (pairs + 1);
  const [left, right, leaves]: [string[], string[], string[]] = [[], [], []];
  let joint = { x: 0, y: 0 };
  for (let index = 0; index <= pairs; index++) {
    const along = index / pairs;
    const angle = bend * along ** 1.4;
    const thickness = (gap / 9) * (1.15 - along * 0.8);
    left.push(xy(step(joint, angle - Math.PI / 2, thickness)));
    right.unshift(xy(step(joint, angle + Math.PI / 2, thickness)));
    const size = 1.14 - along * 0.78;
    const fan = 1.3 - along * 0.35;
    const turns = index === 0 ? [] : index === pairs ? [-fan, 0, fan] : [-fan, fan];
    for (const turn of turns) {
      const length = STEM_LENGTH * spread * size * (turn ? 1 : 1.25);
      leaves.push(leaflet(joint, angle + turn, length, gap * 0.72 * size));
    }
    joint = step(joint, angle, gap * (1.2 - along * 0.6));
  }
  return `M${[...left, ...right].join('L')}Z${leaves.join('')}`;
}

/** Fernhour's mark, placed in a 100 by 100 box. */
export const LOGO = {
  d: frondPath({ pairs: 7, spread: 0.36, bend: 0.85 }),
  transform: 'translate(47 82) rotate(2) scale(0.69)',
};
