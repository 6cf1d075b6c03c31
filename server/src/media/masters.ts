import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { masterFile } from './layout';

export const RUNGS = ['480', '720', '1080'] as const;
export type Rung = (typeof RUNGS)[number];

/** One encoding of a video, with its sound, at `<rung>/index.m3u8`. */
export interface Rendition {
  rung: Rung;
  width: number;
  height: number;
  /** Peak bits a second. */
  bandwidth: number;
  codecs: string;
}

const masterOf = (renditions: Rendition[]) =>
  [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    '#EXT-X-INDEPENDENT-SEGMENTS',
    ...renditions.flatMap(({ rung, width, height, bandwidth, codecs }) => [
      `#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth},RESOLUTION=${width}x${height},CODECS="${codecs}"`,
      `${rung}/index.m3u8`,
    ]),
    '',
  ].join('\n');

/**
 * Writes a master for every quality and limit. `renditions` run upwards from the 480 rung; a
 * quality that the source was too small for gets the best one that exists.
 */
export async function writeMasters(dir: string, renditions: Rendition[]): Promise<void> {
  for (const rung of RUNGS) {
    const allowed = renditions.filter((rendition) => Number(rendition.rung) <= Number(rung));
    await writeFile(join(dir, masterFile(rung, 'auto')), masterOf(allowed.slice(-1)));
    await writeFile(join(dir, masterFile('auto', rung)), masterOf(allowed));
  }
}
