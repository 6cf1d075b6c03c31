import { COVER_WIDTHS } from '@fernhour/server/media/layout';
import { rect } from '../svg';

export const WIDTH = COVER_WIDTHS.detail;
export const HEIGHT = (WIDTH * 3) / 4;
export const MIDDLE = WIDTH / 2;

/** Fills the picture from `top` down. */
export const wash = (fill: string, top = 0) => rect([0, top], WIDTH, HEIGHT - top, fill);
