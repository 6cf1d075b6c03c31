import { createHash } from 'node:crypto';

/** A number from `min` up to `max`. */
export type Random = (min?: number, max?: number) => number;

/** The same name gives the same numbers, so remaking a file leaves it as it was. */
export function randomFor(name: string): Random {
  let state = createHash('sha256').update(name).digest().readUInt32LE();
  return (min = 0, max = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The entry at `index`, going round again past the end. */
export function cycle<T>(list: readonly T[], index: number): T {
  const entry = list[Math.floor(index) % list.length];
  if (entry === undefined) throw new Error('There is nothing to choose from');
  return entry;
}

export const pick = <T>(random: Random, list: readonly T[]): T =>
  cycle(list, random(0, list.length));
