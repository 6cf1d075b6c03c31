import type { Random } from '../random';
import { mix, type Art } from '../svg';
import type { Palette } from './palettes';

export interface Stage extends Palette {
  random: Random;
  /** The land's colour at a depth from 0, on the horizon, to 1, at the viewer's feet. */
  tone: (depth: number) => string;
}

export type Scene = (stage: Stage) => Art;

export function stageOf(palette: Palette, random: Random): Stage {
  const [far, middle, near] = palette.land;
  const tone = (depth: number) =>
    depth < 0.5 ? mix(far, middle, depth * 2) : mix(middle, near, depth * 2 - 1);
  return { ...palette, random, tone };
}
