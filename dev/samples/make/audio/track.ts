import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AUDIO_FILE } from '@fernhour/server/media/layout';
import { AUDIO_DIR } from '../../paths';
import { ffmpeg } from '../tools';

/** A signal's value at a time in seconds. */
export type Wave = (time: number) => number;

export const sine = (turns: number) => Math.sin(2 * Math.PI * turns);

export const render = (rate: number, seconds: number, wave: Wave) =>
  new Float32Array(Math.round(rate * seconds)).map((_, index) => wave(index / rate));

/** Adds a sound to a track. What runs past the end comes in at the start, as a loop needs. */
export function mixInto(track: Float32Array, sound: Float32Array, start = 0, gain = 1): void {
  const offset = Math.round(start);
  sound.forEach((value, index) => {
    const at = (offset + index) % track.length;
    track[at] = (track[at] ?? 0) + value * gain;
  });
}

/** Struck metal: partials out of harmony, the higher ones dying first. */
export const bell =
  (pitch: number, seconds: number): Wave =>
  (time) =>
    Math.min(1, time * 200) *
    (1 - time / seconds) ** 3 *
    (sine(pitch * time) * (0.8 + 0.2 * sine(2.5 * time)) +
      0.45 * sine(pitch * 2.76 * time) * Math.exp(-time) +
      0.2 * sine(pitch * 5.4 * time) * Math.exp(-3 * time));

export async function writeAudio(
  name: string,
  samples: Float32Array,
  { rate, channels, bitrate }: { rate: number; channels: number; bitrate: string },
): Promise<void> {
  const dir = join(AUDIO_DIR, name);
  await mkdir(dir, { recursive: true });
  ffmpeg(
    [
      ['-f', 'f32le', '-ar', rate, '-ac', channels, '-i', '-'],
      ['-c:a', 'aac', '-b:a', bitrate, '-movflags', '+faststart', '-bitexact'],
      [join(dir, AUDIO_FILE)],
    ],
    samples,
  );
}
