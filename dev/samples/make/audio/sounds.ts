import { pick, randomFor, times, type Random } from '../random';
import type { Job } from '../tools';
import { bell, mixInto, render, sine, writeAudio, type Wave } from './track';

const RATE = 32_000;
/** A whole number of AAC frames, so that the encoder pads nothing at the seam. */
const LOOP_SEC = 32;

/** Rises from 0 to 1 and falls again, a whole number of times in a loop. */
const swell = (count: number, time: number, phase = 0) =>
  0.5 + 0.5 * sine((count * time) / LOOP_SEC + phase);

const steady = (value: number) => () => value;

/** A band of noise around a moving pitch. A smaller `width` whistles more. */
function noise(random: Random, pitch: Wave, level: Wave, width = 1.2): Float32Array {
  const white = render(RATE, LOOP_SEC, () => random(-1, 1));
  let [low, band] = [0, 0];
  const filter = (value: number, index: number) => {
    const step = (2 * Math.PI * pitch(index / RATE)) / RATE;
    low += step * band;
    band += step * (value - low - width * band);
    return band * Math.sqrt(width / step) * level(index / RATE);
  };
  // A first lap leaves the filter as the end of the loop will, so the start follows on.
  white.forEach(filter);
  return white.map(filter);
}

/** Short events strewn over the loop, most of them far away. */
function scatter(random: Random, count: number, seconds: number, gain: number, event: () => Wave) {
  const track = new Float32Array(RATE * LOOP_SEC);
  times(count, (index) => {
    const start = ((index + random(0, 1.5)) / count) * track.length;
    mixInto(track, render(RATE, seconds, event()), start, gain * random(0.4, 1) ** 3);
  });
  return track;
}

const bubble = (pitch: number, decay: number) => (time: number) =>
  sine(pitch * time * (1 + time * 7)) * Math.exp(-time * decay) * Math.min(1, time * 1500);

const crackle = (random: Random, decay: number) => (time: number) =>
  random(-1, 1) * Math.exp(-time * decay);

/** A second of repeated notes, each sliding by `slide` hertz. */
const birdCall = (pitch: number, notes: number, slide: number) => (time: number) => {
  const within = (time * notes) % 1;
  const note = sine(((pitch + slide * within) * within) / notes);
  return note * Math.max(0, sine(within * 0.8)) ** 2 * sine(time / 2);
};

const cricket = (pitch: number, chirps: number, gain: number) =>
  render(RATE, LOOP_SEC, (time) => {
    const chirp = Math.max(0, swell(chirps, time) - 0.6);
    return gain * chirp * sine(pitch * time) * sine(16 * time) ** 2 * (0.4 + swell(2, time, gain));
  });

/** `ear` differs between left and right, which gives width; `both` is the same in each. */
const SOUNDS: Record<string, (ear: Random, both: Random) => Float32Array[]> = {
  rain: (ear) => [
    noise(ear, steady(2600), (time) => 0.5 + 0.1 * swell(3, time)),
    noise(ear, steady(380), steady(0.35)),
    scatter(ear, 1500, 0.02, 1.3, () => bubble(ear(1200, 4200), 420)),
  ],
  ocean: (ear) => {
    const phase = ear(0, 0.06);
    const wave = (time: number) => swell(4, time, phase) ** 2 * (0.7 + 0.3 * swell(1, time));
    return [
      noise(
        ear,
        (time) => 260 + 700 * wave(time),
        (time) => 0.15 + wave(time),
      ),
      noise(ear, steady(2800), (time) => 0.25 * wave(time - 1.6)),
      noise(ear, steady(90), steady(0.3)),
    ];
  },
  stream: (ear) => [
    noise(ear, steady(1100), steady(0.3)),
    scatter(ear, 3200, 0.08, 0.8, () => bubble(ear(450, 1900), ear(70, 150))),
    scatter(ear, 260, 0.14, 0.7, () => bubble(ear(220, 480), 45)),
  ],
  wind: (ear) => {
    const phase = ear(0, 0.1);
    const gust = (time: number) => 0.6 * swell(2, time, phase) + 0.4 * swell(5, time);
    return [
      noise(
        ear,
        (time) => 280 + 380 * gust(time),
        (time) => 0.2 + 0.6 * gust(time),
        0.14,
      ),
      noise(ear, steady(1700), (time) => 0.06 + 0.25 * gust(time) ** 2),
    ];
  },
  fire: (ear) => [
    noise(ear, steady(110), (time) => 0.6 + 0.3 * swell(37, time) * swell(11, time)),
    scatter(ear, 620, 0.01, 1.1, () => crackle(ear, 900)),
    scatter(ear, 46, 0.05, 2, () => crackle(ear, 170)),
  ],
  birds: (ear, both) => [
    noise(ear, steady(700), (time) => 0.07 + 0.04 * swell(2, time)),
    scatter(both, 14, 1, 0.7, () =>
      birdCall(both(2200, 3200), pick(both, [3, 4, 5]), both(-400, 500)),
    ),
    scatter(ear, 10, 1, 0.3, () => birdCall(ear(3400, 4400), pick(ear, [9, 13]), -500)),
  ],
  crickets: (ear) => [
    noise(ear, steady(220), steady(0.25)),
    cricket(3900, 53, ear(0.3, 0.7)),
    cricket(4350, 71, ear(0.1, 0.5)),
    cricket(3100, 38, ear(0.1, 0.4)),
  ],
  bowls: (ear, both) => {
    const phase = ear();
    return [
      render(
        RATE,
        LOOP_SEC,
        (time) => 0.08 * sine(98 * time) + 0.06 * sine(147 * time) * swell(3, time, phase),
      ),
      scatter(both, 8, 14, 0.9, () => bell(pick(both, [196, 220, 294, 330, 392]) + phase, 14)),
    ];
  },
};

function interleave(ears: Float32Array[][]): Float32Array {
  const [left, right] = ears.map((layers) => {
    const track = new Float32Array(RATE * LOOP_SEC);
    for (const layer of layers) mixInto(track, layer);
    return track;
  });
  const stereo = new Float32Array(2 * RATE * LOOP_SEC);
  return stereo.map((_, index) => (index % 2 ? right : left)?.[index >> 1] ?? 0);
}

function levelled(samples: Float32Array): Float32Array {
  const power = samples.reduce((sum, value) => sum + value ** 2, 0) / samples.length;
  return samples.map((value) => 0.8 * Math.tanh((value * 0.1) / Math.sqrt(power)));
}

export const soundJobs = (): Job[] =>
  Object.entries(SOUNDS).map(([name, layers]) => ({
    name,
    make() {
      const ears = ['left', 'right'].map((ear) => layers(randomFor(name + ear), randomFor(name)));
      const format = { rate: RATE, channels: 2, bitrate: '72k' };
      return writeAudio(name, levelled(interleave(ears)), format);
    },
  }));
