import { RUNGS, type Rendition } from '../../media/masters';
import type { Stream } from './probe';

export type Size = Pick<Rendition, 'rung' | 'width' | 'height'>;

/** The picture as it is shown: with square pixels, and turned upright. */
function shownSize(video: Stream): [number, number] {
  const width = video.width * (video.sample_aspect_ratio ?? 1);
  const sideways = video.side_data_list.some(({ rotation }) => Math.abs(rotation % 180) === 90);
  return sideways ? [video.height, width] : [width, video.height];
}

const evenWithin = (side: number, scale: number) =>
  2 * Math.max(1, Math.min(Math.round((side * scale) / 2), Math.floor(side / 2)));

/**
 * Fits the picture into each rung's 16:9 frame, upright or on its side. Rungs that would enlarge it
 * are left out, and a picture below the lowest keeps its own size there.
 */
export function ladderFor(video: Stream): Size[] {
  const [width, height] = shownSize(video);
  const lines = Math.max(Math.min(width, height), (Math.max(width, height) * 9) / 16);
  return RUNGS.filter((rung, at) => at === 0 || Number(rung) <= lines).map((rung) => ({
    rung,
    width: evenWithin(width, Number(rung) / lines),
    height: evenWithin(height, Number(rung) / lines),
  }));
}
