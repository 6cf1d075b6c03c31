import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Rendition } from '@fernhour/server/media/masters';
import sharp from 'sharp';
import { CLIPS_DIR } from '../../paths';
import { readSheets, segmentsOf } from '../../sheets';
import { CLIP_SEC, clipFile, clipName, INIT_FILE, RENDITIONS } from '../../video';
import { times } from '../random';
import { ffmpeg, inScratchDir, type Job } from '../tools';
import { FRAME, frameOf } from './frame';

const FPS = 8;
/** H.264 can refer 16 frames back, so each repetition after the first costs almost nothing. */
const FRAMES_PER_REPETITION = 16;
const AUDIO_RATE = 24_000;
const AAC_FRAME = 1024;

const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
);

function pictureFilter(exercise: string, { height }: Rendition): string {
  const scaled = (pixels: number) => Math.round((pixels * height) / FRAME.height);
  const text = (words: string, size: number, baseline: number, colour: string) =>
    `drawtext=fontfile='${FONT}':text='${words}':fontsize=${scaled(size)}:fontcolor=${colour}:x=${scaled(1180)}:y=${scaled(baseline)}-ascent`;
  return [
    'scale=out_color_matrix=bt709,format=yuv420p',
    `loop=-1:${FRAMES_PER_REPETITION},setpts=N/${FPS}/TB,trim=end=${CLIP_SEC}`,
    text('SAMPLE', 28, 370, '0x4d7a73'),
    text(exercise, 68, 462, '0x262729'),
    text(`0\\:%{eif\\:${CLIP_SEC}-floor(t)\\:d\\:2}`, 170, 660, '0x126E63'),
  ].join();
}

/** A chime and three closing pips. With the encoder's lead-in, it ends within the clip. */
const SOUND = [
  `aevalsrc='0.2*sin(2*PI*784*t)*exp(-6*t)*lt(t,1)+0.15*sin(2*PI*523*t)*exp(-30*mod(t,1))*lt(mod(t,1),0.2)*gte(t,${CLIP_SEC - 3})':s=${AUDIO_RATE}`,
  `atrim=end_sample=${(Math.floor((CLIP_SEC * AUDIO_RATE) / AAC_FRAME) - 1) * AAC_FRAME}`,
  `asetpts=PTS+${AAC_FRAME}`,
].join();

async function drawRepetition(exercise: string, { width, height }: Rendition): Promise<Buffer> {
  const steps = FRAMES_PER_REPETITION / 2;
  const outward = await Promise.all(
    times(steps + 1, (step) => {
      const progress = (1 - Math.cos((Math.PI * step) / steps)) / 2;
      return sharp(frameOf(exercise, progress)).resize(width, height).raw().toBuffer();
    }),
  );
  return Buffer.concat([...outward, ...outward.slice(1, -1).reverse()]);
}

async function encode(exercise: string, rendition: Rendition, scratch: string): Promise<void> {
  const { rung, width, height } = rendition;
  ffmpeg(
    [
      ['-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${width}x${height}`, '-r', FPS, '-i', '-'],
      ['-filter_complex', `${pictureFilter(exercise, rendition)};${SOUND}`],
      ['-c:v', 'libx264', '-preset', 'veryfast', '-qp', 32, '-threads', 1, '-r', FPS],
      [
        '-x264-params',
        `ref=${FRAMES_PER_REPETITION}:bframes=0:weightp=0:scenecut=0:ipratio=3:stitchable=1`,
      ],
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
      ['-c:a', 'aac', '-b:a', '16k', '-bitexact'],
      ['-hls_time', CLIP_SEC, '-hls_segment_type', 'fmp4', '-hls_fmp4_init_filename', INIT_FILE],
      [join(scratch, 'clip.m3u8')],
    ],
    await drawRepetition(exercise, rendition),
  );
  await mkdir(join(CLIPS_DIR, rung), { recursive: true });
  await copyFile(join(scratch, INIT_FILE), join(CLIPS_DIR, rung, INIT_FILE));
  await copyFile(join(scratch, 'clip0.m4s'), join(CLIPS_DIR, rung, clipFile(exercise)));
}

export function clipJobs(): Job[] {
  const markers = readSheets().items.flatMap(({ segments }) => segmentsOf(segments));
  return [...new Set(markers.map(({ label }) => label))].map((exercise) => ({
    name: clipName(exercise),
    async make() {
      for (const rendition of RENDITIONS)
        await inScratchDir((scratch) => encode(exercise, rendition, scratch));
    },
  }));
}
