import { bearing, distance, toward, type Point } from '../svg';

/*
 * A figure is measured in centimetres, with y upward from the floor, and faces right.
 * Angles are in degrees: 0 is to the right, 90 up and -90 down.
 */

/** Finds a limb's middle and end joints from its root and the length of each of its two bones. */
type Limb = (root: Point, bone: number) => [middle: Point, end: Point];

export const swing =
  (upper: number, lower = upper): Limb =>
  (root, bone) => {
    const middle = toward(root, upper, bone);
    return [middle, toward(middle, lower, bone)];
  };

/** Keeps a hand or foot in one place. `bend` picks the side to which the joint gives way. */
export const reach =
  (x: number, y: number, bend: 1 | -1 = 1): Limb =>
  (root, bone) => {
    const straightness = Math.min(1, distance(root, [x, y]) / (2 * bone));
    const flex = (bend * Math.acos(straightness) * 180) / Math.PI;
    const aim = bearing(root, [x, y]);
    return swing(aim + flex, aim - flex)(root, bone);
  };

/** The near side, then the far side if it differs. */
type Pair<T> = [near: T, far?: T];

export interface Pose {
  hip: Point;
  /** The angle from hip to shoulder. */
  spine: number;
  /** How far the back rounds. Below zero, it arches. */
  curl?: number;
  arms: Pair<Limb>;
  legs: Pair<Limb>;
  /** The angle from heel to toe. */
  feet?: Pair<number>;
  /** Seen from the front instead of the side. */
  front?: boolean;
  prop?: 'dumbbells' | 'band' | 'chair';
}

export const BONES = { spine: 50, arm: 28, leg: 43 };

export const neckOf = ({ hip, spine, curl = 0 }: Pose): Point =>
  toward(hip, spine, BONES.spine - Math.abs(curl) / 3);

export function sideOf(pose: Pose, side: 0 | 1) {
  const ofSide = <T>(pair: Pair<T>) => pair[side] ?? pair[0];
  const outward = pose.spine + (side ? 90 : -90);
  const armRoot = toward(neckOf(pose), pose.spine, pose.front ? -3.5 : -2);
  const shoulder = toward(armRoot, outward, pose.front ? 15 : 0);
  const hip = toward(pose.hip, side ? 180 : 0, pose.front ? 7.5 : 0);
  const [elbow, wrist] = ofSide(pose.arms)(shoulder, BONES.arm);
  const [knee, ankle] = ofSide(pose.legs)(hip, BONES.leg);
  return { shoulder, elbow, wrist, hip, knee, ankle, foot: ofSide(pose.feet ?? [0]) };
}

export type Side = ReturnType<typeof sideOf>;

/** Roughly the room that a pose takes up. */
export function extentOf(pose: Pose) {
  const joints = [sideOf(pose, 0), sideOf(pose, 1)].flatMap(({ foot, ...points }) =>
    Object.values(points),
  );
  const points = [...joints, toward(neckOf(pose), pose.spine, 26)];
  const across = [...points.map(([x]) => x), pose.prop === 'chair' ? -60 : 0];
  const margin = 12;
  return {
    left: Math.min(...across) - margin,
    right: Math.max(...across) + margin,
    height: Math.max(...points.map(([, y]) => y)) + margin,
  };
}
