import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeMasters, type Rendition } from '@fernhour/server/media/masters';
import { CLIPS_DIR } from './paths';

export const CLIP_SEC = 30;
/** A rung's clips are all encoded alike, so they share one initialisation segment. */
export const INIT_FILE = 'init.mp4';

export const RENDITIONS: Rendition[] = [
  { rung: '480', width: 854, height: 480, bandwidth: 40_000, codecs: 'avc1.640028,mp4a.40.2' },
  { rung: '720', width: 1280, height: 720, bandwidth: 60_000, codecs: 'avc1.640032,mp4a.40.2' },
  { rung: '1080', width: 1920, height: 1080, bandwidth: 90_000, codecs: 'avc1.640033,mp4a.40.2' },
];

export const clipName = (exercise: string): string =>
  exercise.toLowerCase().replace('’', '').replaceAll(' ', '-');

export const clipFile = (exercise: string): string => `${clipName(exercise)}.m4s`;

/** Every clip's timestamps start from zero, hence the discontinuities. */
const playlistOf = (files: string[]) =>
  [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${CLIP_SEC}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    '#EXT-X-INDEPENDENT-SEGMENTS',
    `#EXT-X-MAP:URI="${INIT_FILE}"`,
    files.map((file) => `#EXTINF:${CLIP_SEC}.0,\n${file}`).join('\n#EXT-X-DISCONTINUITY\n'),
    '#EXT-X-ENDLIST',
    '',
  ].join('\n');

/** Fills `dir` with an HLS video that shows each exercise in turn. */
export async function assembleVideo(dir: string, exercises: string[]): Promise<void> {
  const files = exercises.map(clipFile);
  for (const { rung } of RENDITIONS) {
    await mkdir(join(dir, rung), { recursive: true });
    await writeFile(join(dir, rung, 'index.m3u8'), playlistOf(files));
    for (const file of new Set([INIT_FILE, ...files]))
      await copyFile(join(CLIPS_DIR, rung, file), join(dir, rung, file));
  }
  await writeMasters(dir, RENDITIONS);
}
