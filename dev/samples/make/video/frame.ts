import { poseOf } from '../figure/exercises';
import { figure } from '../figure/figure';
import type { Look } from '../figure/looks';
import { place, rect, shape, svg } from '../svg';

export const FRAME = { width: 1920, height: 1080 };

/** A player's controls cover the top and bottom fifths, so the figure keeps between them. */
const MAT_Y = 848;

const COACH: Look = {
  skin: '#b9794f',
  hair: '#241a1e',
  hairstyle: 'bun',
  top: '#ee7a5c',
  leggings: '#22404c',
};

export const frameOf = (exercise: string, progress: number): Buffer =>
  svg(FRAME.width, FRAME.height, [
    rect([0, 0], FRAME.width, FRAME.height, '#e2f0ea'),
    shape('M220,820V560a420,420 0 0 1 840,0V820Z', '#c6e4da'),
    shape('M220,820V690Q400,570 620,680T1060,650V820Z', '#b4dacf'),
    rect([0, 820], FRAME.width, 260, '#dcc8ab'),
    rect([270, MAT_Y - 2], 740, 16, '#2f9c8f', 8),
    place([640, MAT_Y], figure(poseOf(exercise, progress), COACH), 2.8),
  ]);
