import { countOf, LIMITS } from '@fernhour/domain';
import { AUDIO_FILE } from '../../media/layout';
import { BadFile } from '../problems';
import { AAC, ffmpeg, inputArgs, NO_METADATA, TO_STEREO, type Conversion } from './ffmpeg';
import { loopOf } from './loop';
import { probe, refuseIfCutShort, refuseIfLonger } from './probe';

const TARGET_LUFS = -16;
const MAX_GAIN_DB = 36;
// Peaks leave room for the encoder's overshoot and, in a loop, for the sum of its two ends.
const PEAK = { audio: 0.79, loop: 0.63 };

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
  const { seconds, graph, trim } = looped
    ? loopOf(source.seconds, levelled)
    : { seconds: source.seconds, graph: `[0:a:0]${levelled}`, trim: [] };
  const input = inputArgs(conversion.source);
  await ffmpeg(
    [
      // A loop reads the file twice. Splitting one input would hold all of it in memory.
      ...(looped ? [...input, ...input] : input),
      ...['-filter_complex', `${graph}[out]`, '-map', '[out]', ...NO_METADATA],
      ...[...AAC, ...trim, '-movflags', '+faststart', AUDIO_FILE],
    ],
    conversion,
    (done) => conversion.onProgress(MEASURING + ((1 - MEASURING) * done) / seconds),
  );
  return Math.round(seconds);
}
