import { countOf, LIMITS } from '@fernhour/domain';
import { AUDIO_FILE } from '../../media/layout';
import { BadFile } from '../problems';
import { ffmpeg, inputArgs, type Conversion } from './ffmpeg';
import { probe, refuseIfCutShort, refuseIfLonger } from './probe';

const RATE = 48_000;
export const TO_STEREO = `aresample=${RATE}:async=1:first_pts=0,aformat=channel_layouts=stereo`;
export const AAC = ['-c:a', 'aac', '-b:a', '128k'];
export const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];

const TARGET_LUFS = -16;
const MAX_GAIN_DB = 36;
// Peaks leave room for the encoder's overshoot and, in a loop, for the sum of its two ends.
const PEAK = { audio: 0.79, loop: 0.63 };

// The shortest whole number of seconds that fills whole AAC frames, so that no silence pads the end.
const LOOP_STEP_SEC = 8;
const MAX_FADE_SEC = 4;

/** The share of the work that the first pass takes. */
const MEASURING = 0.2;

/** Decodes the whole file for its true length and its loudness. */
async function measure(conversion: Conversion): Promise<{ seconds: number; lufs: number }> {
  const file = await probe(conversion);
  if (!file.audio) throw new BadFile('This file has no sound in it. Upload an audio file.');
  if (!file.estimated) refuseIfLonger(file.seconds, LIMITS.sessionSec);
  const { log, seconds } = await ffmpeg(
    [
      ...inputArgs(conversion.source),
      ...['-map', '0:a:0', '-af', `${TO_STEREO},ebur128=framelog=verbose`],
      ...['-t', String(LIMITS.sessionSec + 1), '-f', 'null', '-'],
    ],
    conversion,
    (done) => conversion.onProgress((MEASURING * done) / Math.max(file.seconds, done, 1)),
  );
  refuseIfLonger(seconds, LIMITS.sessionSec);
  refuseIfCutShort(seconds, file);
  const summary = [...log.matchAll(/I:\s+(-?[\d.]+) LUFS/g)].at(-1);
  return { seconds, lufs: Number(summary?.[1]) };
}

/** Fades what follows the loop's end over its start, so that the last sample leads into the first. */
function loopOf(sourceSec: number, levelled: string) {
  const whole = Math.floor(sourceSec / LOOP_STEP_SEC) * LOOP_STEP_SEC;
  const turn = [whole, whole - LOOP_STEP_SEC, 4, 2].find((n) => n > 0 && n <= sourceSec - 1) ?? 1;
  const fade = Math.floor(Math.min(MAX_FADE_SEC, sourceSec - turn, turn) * RATE);
  const end = turn * RATE;
  const seconds = Math.max(turn, LOOP_STEP_SEC);
  const repeat = seconds > turn ? `,aloop=loop=${seconds / turn - 1}:size=${end}` : '';
  const graph = [
    `[0:a:0]${levelled},atrim=end_sample=${end},afade=in:ns=${fade}:curve=qsin[body]`,
    `[1:a:0]${levelled},atrim=start_sample=${end}:end_sample=${end + fade},asetpts=N/SR/TB,afade=out:ns=${fade}:curve=qsin,apad[tail]`,
    `[body][tail]amix=duration=first:normalize=0${repeat}`,
  ];
  return { seconds, graph: graph.join(';') };
}

/** Makes AAC at the library's loudness, and gives its length. */
export async function convertAudio(conversion: Conversion): Promise<number> {
  const looped = conversion.kind === 'loop';
  const source = await measure(conversion);
  const minSec = looped ? 2 : 1;
  if (Math.round(source.seconds) < minSec) {
    throw new BadFile(`This file is shorter than ${countOf(minSec, 'second')}.`);
  }

  // One gain for the whole file keeps a meditation's silences silent.
  const gain = Math.min(TARGET_LUFS - source.lufs, MAX_GAIN_DB).toFixed(2);
  const levelled = `${TO_STEREO},volume=${gain}dB,alimiter=limit=${looped ? PEAK.loop : PEAK.audio}:level=0`;
  const { seconds, graph } = looped
    ? loopOf(source.seconds, levelled)
    : { seconds: source.seconds, graph: `[0:a:0]${levelled}` };
  const input = inputArgs(conversion.source);
  await ffmpeg(
    [
      // A loop reads the file twice. Splitting one input would hold all of it in memory.
      ...(looped ? [...input, ...input] : input),
      ...['-filter_complex', `${graph}[out]`, '-map', '[out]', ...NO_METADATA],
      ...[...AAC, '-movflags', '+faststart', AUDIO_FILE],
    ],
    conversion,
    (done) => conversion.onProgress(MEASURING + ((1 - MEASURING) * done) / seconds),
  );
  return Math.round(seconds);
}
