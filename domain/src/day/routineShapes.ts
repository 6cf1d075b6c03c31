import type { ContentType, WorkoutStyle } from '../vocabulary';

export const NEEDS = ['calm', 'energy', 'strength', 'sleep'] as const;
export type Need = (typeof NEEDS)[number];

export interface Shape {
  /** In playing order. A stage holds at most one item, and its weight says how much it is missed. */
  stages: [type: ContentType, weight: number][];
  /** A routine with none of these misses the point. */
  heart: ContentType[];
  /** Tags and styles that suit the need. */
  favours: (
    WorkoutStyle | 'calm' | 'stress' | 'energy' | 'morning' | 'fitness' | 'sleep' | 'evening'
  )[];
  /** A tag that works against it. */
  shuns: 'energy' | 'sleep';
}

export const SHAPES: Record<Need, Shape> = {
  calm: {
    stages: [
      ['breathwork', 4],
      ['mindfulness', 1],
      ['meditation', 20],
      ['meditation', -2],
      ['meditation', -3],
    ],
    heart: ['meditation', 'mindfulness', 'breathwork'],
    favours: ['calm', 'stress'],
    shuns: 'energy',
  },
  energy: {
    stages: [
      ['warmup', 8],
      ['workout', 20],
      ['workout', -1],
      ['cooldown', 3],
      ['breathwork', 4],
      ['meditation', -3],
    ],
    heart: ['workout', 'warmup'],
    favours: ['energy', 'morning'],
    shuns: 'sleep',
  },
  strength: {
    stages: [
      ['warmup', 8],
      ['workout', 30],
      ['workout', -1],
      ['cooldown', 6],
      ['breathwork', 1],
      ['meditation', -4],
    ],
    heart: ['workout'],
    favours: ['strength', 'dumbbell', 'fitness'],
    shuns: 'sleep',
  },
  sleep: {
    stages: [
      ['cooldown', -1],
      ['breathwork', 4],
      ['meditation', -2],
      ['sleep_meditation', 20],
      ['sleep_meditation', -2],
    ],
    heart: ['sleep_meditation', 'meditation', 'breathwork'],
    favours: ['sleep', 'evening'],
    shuns: 'energy',
  },
};

export const usesEquipment = (need: Need): boolean => SHAPES[need].heart.includes('workout');
