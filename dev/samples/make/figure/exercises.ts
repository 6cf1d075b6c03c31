import { lerp, toward } from '../svg';
import { reach, swing, type Pose } from './skeleton';

/** Gives a value's place between the start of a movement and its turning point. */
type Move = (start: number, turn: number) => number;

const STANDING: Pose = {
  hip: [0, 91.5],
  spine: 90,
  arms: [swing(-94, -84), swing(-82, -72)],
  legs: [reach(-3, 6), reach(6, 6)],
};
const ON_ALL_FOURS: Pose = {
  hip: [-12, 49],
  spine: 11,
  arms: [reach(35, 4, -1), reach(41, 4, -1)],
  legs: [swing(-90, 180)],
  feet: [-165],
};
const ON_BACK: Pose = {
  hip: [-5, 11],
  spine: 181,
  arms: [swing(-9, -3)],
  legs: [swing(-4, -2)],
};

const squat = (move: Move): Pose => ({
  ...STANDING,
  hip: [move(0, -27), move(91.5, 50)],
  spine: move(90, 54),
  curl: move(0, -2),
  arms: [swing(move(-88, -4), move(-80, 2)), swing(move(-80, 3), move(-72, 9))],
});

const hinge = (move: Move): Pose => ({
  ...STANDING,
  hip: [move(0, -22), move(91.5, 85)],
  spine: move(90, 20),
  curl: move(0, -2),
});

const plank = (slope: number): Pose => ({
  hip: toward([-82, 17], slope, 86),
  spine: slope,
  arms: [reach(45, 4, -1), reach(51, 4, -1)],
  legs: [reach(-82, 17), reach(-81, 18)],
  feet: [-62],
});

const stride = (move: Move, lift: number): Pose => {
  const leg = (up: number) => reach(Math.max(0, up) * 26, 6 + Math.max(0, up) * lift);
  const arm = (angle: number) => swing(angle, angle + 85);
  return {
    ...STANDING,
    arms: [arm(move(-50, -135)), arm(move(-135, -50))],
    legs: [leg(move(-1, 1)), leg(move(1, -1))],
    feet: [Math.min(0, move(35, -35)), Math.min(0, move(-35, 35))],
  };
};

const HANDS_AT_CHEST: Pose['arms'] = [swing(-68, 58), swing(-58, 62)];

const EXERCISES: Record<string, (move: Move) => Pose> = {
  Squats: squat,
  'Band squats': (move) => ({ ...squat(move), arms: HANDS_AT_CHEST, prop: 'band' }),
  'Goblet squats': (move) => ({ ...squat(move), arms: HANDS_AT_CHEST, prop: 'dumbbells' }),
  'Sit to stand': (move) => ({
    ...squat(move),
    hip: [move(0, -36), move(91.5, 55)],
    prop: 'chair',
  }),
  'Reverse lunges': (move) => ({
    hip: [move(14, -4), move(84, 53)],
    spine: 87,
    arms: [swing(move(-100, -130), move(-60, -50)), swing(move(-75, -50), move(0, 50))],
    legs: [reach(38, 6), reach(move(-36, -56), 17)],
    feet: [0, -62],
  }),
  'Good mornings': (move) => ({ ...hinge(move), arms: [swing(move(-138, -208), move(-48, -118))] }),
  Deadlifts: (move) => ({ ...hinge(move), arms: [swing(-90), swing(-82)], prop: 'dumbbells' }),
  'Bent-over rows': (move) => ({
    ...hinge((start, turn) => lerp(start, turn, 0.85)),
    arms: [swing(move(-90, -190), -88), swing(move(-82, -165), -80)],
    prop: 'dumbbells',
  }),
  'Biceps curls': (move) => ({
    ...STANDING,
    arms: [swing(-88, move(-82, 45)), swing(-80, move(45, -72))],
    legs: [reach(-10, 6), reach(11, 6)],
    prop: 'dumbbells',
  }),
  'Overhead press': (move) => ({
    ...STANDING,
    front: true,
    arms: [swing(move(-20, 58), 92), swing(move(200, 122), 88)],
    legs: [swing(-83), swing(-97)],
    prop: 'dumbbells',
  }),
  'March in place': (move) => stride(move, 24),
  'High knees': (move) => stride(move, 46),
  'Jumping jacks': (move) => ({
    hip: [0, move(92, 88) + 14 * Math.min(move(0, 1), move(1, 0))],
    spine: 90,
    front: true,
    arms: [swing(move(-76, 42), move(-80, 60)), swing(move(256, 138), move(260, 120))],
    legs: [swing(move(-89, -70)), swing(move(-91, -110))],
  }),
  'Arm sweeps': (move) => ({
    ...STANDING,
    curl: move(0, -3),
    arms: [swing(move(-85, 58), move(-80, 66)), swing(move(-78, 70), move(-72, 78))],
  }),
  'Side bends': (move) => ({
    hip: [move(3, -3), 90],
    spine: move(108, 72),
    front: true,
    arms: [swing(move(92, -76), move(135, -88)), swing(move(256, 88), move(268, 45))],
    legs: [reach(24, 5), reach(-24, 5, -1)],
  }),
  'Forward fold': (move) => ({
    ...STANDING,
    hip: [-12, 90],
    spine: move(-22, -36),
    curl: 7,
    arms: [reach(18, 14, -1), reach(24, 14, -1)],
  }),
  'Low lunge': (move) => ({
    hip: [move(-4, 2), move(42, 37)],
    spine: move(90, 96),
    curl: -3,
    arms: [swing(move(104, 114), move(96, 104)), swing(move(78, 88))],
    legs: [reach(42, 6), reach(-70, 7)],
    feet: [0, -165],
  }),
  'Chair dips': (move) => ({
    hip: [-10, move(50, 28)],
    spine: 98,
    arms: [reach(-30, 48, -1)],
    legs: [reach(52, 6), reach(59, 6)],
    prop: 'chair',
  }),
  'Push-ups': (move) => plank(move(18, 7)),
  Plank: (move) => ({ ...plank(move(6.3, 7)), arms: [swing(-90, 0), swing(-80, 0)] }),
  'Mountain climbers': (move) => ({
    ...plank(18),
    hip: [-2, 53],
    spine: 8,
    legs: [reach(move(-79, -26), move(17, 22)), reach(move(-26, -79), move(22, 17))],
  }),
  'Downward dog': (move) => ({
    hip: [move(-9, -13), move(77, 80)],
    spine: -44,
    arms: [reach(62, 4, -1), reach(66, 4, -1)],
    legs: [reach(-57, 8), reach(-52, 8)],
    feet: [-10],
  }),
  'Bird dog': (move) => ({
    ...ON_ALL_FOURS,
    arms: [reach(36, 4, -1), swing(move(-78, 12))],
    legs: [swing(move(-96, -186), move(-180, -186)), swing(-90, 180)],
    feet: [-150, -165],
  }),
  'Donkey kicks': (move) => ({
    ...ON_ALL_FOURS,
    legs: [swing(move(-96, -196), move(-182, -268)), swing(-90, 180)],
    feet: [move(-165, -190), -165],
  }),
  'Band kickbacks': (move) => ({
    hip: [4, 91],
    spine: move(84, 70),
    curl: -2,
    arms: HANDS_AT_CHEST,
    legs: [swing(move(-97, -132)), reach(7, 6)],
    feet: [move(-5, -55), 0],
    prop: 'band',
  }),
  'Glute bridges': (move) => ({
    ...ON_BACK,
    hip: toward([-45, 11], move(1, 31), 50),
    spine: move(181, 211),
    curl: move(0, 3),
    legs: [reach(48, 6), reach(55, 6)],
  }),
  'Leg lowers': (move) => ({
    ...ON_BACK,
    legs: [swing(move(20, 78)), swing(move(78, 20))],
    feet: [move(45, 103), move(103, 45)],
  }),
  'The hundred': (move) => ({
    ...ON_BACK,
    spine: 152,
    curl: 6,
    arms: [swing(move(-14, -2)), swing(move(-8, 4))],
    legs: [swing(38), swing(42)],
    feet: [62],
  }),
  'Roll-ups': (move) => ({
    ...ON_BACK,
    hip: [-18, 11],
    spine: move(150, 68),
    curl: 7,
    arms: [swing(move(25, -4)), swing(move(31, 2))],
    feet: [65],
  }),
  Swan: (move) => ({
    hip: [8, 11],
    spine: move(18, 48),
    curl: move(-3, -8),
    arms: [reach(58, 4, -1), reach(64, 4, -1)],
    legs: [swing(186, 180)],
    feet: [-168],
  }),
  'Child’s pose': (move) => ({
    hip: [-40, move(30, 28)],
    spine: -9,
    curl: move(8, 6),
    arms: [reach(58, 4), reach(62, 4)],
    legs: [reach(-46, 6)],
    feet: [-168],
  }),
  Rest: (move) => ({
    hip: [0, move(14, 15.5)],
    spine: 90,
    front: true,
    arms: [reach(43, 22, -1), reach(-43, 22)],
    legs: [swing(-2, -172), swing(182, -8)],
    feet: [-172],
  }),
};

export function poseOf(exercise: string, progress: number): Pose {
  const pose = EXERCISES[exercise];
  if (!pose) throw new Error(`No movement is drawn for "${exercise}"`);
  return pose((start, turn) => lerp(start, turn, progress));
}
