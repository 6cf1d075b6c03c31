import { RATE } from './ffmpeg';

const AAC_FRAME = 1024;

// The shortest whole number of seconds that fills whole AAC frames, so that no silence pads the end.
const STEP_SEC = 8;
const MAX_FADE_SEC = 4;

/**
 * The filters that make a seamless loop of a file given as two inputs. What follows the loop's end
 * fades out over its start, so that the last sample leads into the first.
 */
export function loopOf(sourceSec: number, levelled: string) {
  const whole = Math.floor(sourceSec / STEP_SEC) * STEP_SEC;
  const turnSec = [whole, whole - STEP_SEC, 4, 2].find((n) => n > 0 && n <= sourceSec - 1) ?? 1;
  const seconds = Math.max(turnSec, STEP_SEC);
  const turn = turnSec * RATE;

  // AAC rings where sound starts or stops dead, so a spare frame is encoded at each end and dropped.
  const spare = 2 * AAC_FRAME;
  const trim = ['-bsf:a', `noise=drop=lt(pts\\,-${AAC_FRAME})+gte(pts\\,${seconds * RATE})`];

  const fadeSamples =
    Math.floor(Math.min(MAX_FADE_SEC, sourceSec - turnSec, turnSec) * RATE) - spare;
  const fade = `ss=${spare}:ns=${fadeSamples}:curve=qsin`;
  const repeat = seconds > turnSec ? `aloop=loop=${seconds / turnSec - 1}:size=${turn},` : '';
  const graph = [
    `[0:a:0]${levelled},atrim=end_sample=${turn + spare},afade=in:${fade}[body]`,
    `[1:a:0]${levelled},atrim=start_sample=${turn},asetpts=N/SR/TB,afade=out:${fade},apad[tail]`,
    `[body][tail]amix=duration=first:normalize=0,${repeat}asetpts=N-${AAC_FRAME}`,
  ];
  return { seconds, graph: graph.join(';'), trim };
}
