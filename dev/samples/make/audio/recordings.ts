import { ffmpeg, run, type Job } from '../tools';
import { SCRIPTS, type Script } from './scripts';
import { bell, mixInto, render, writeAudio } from './track';

const RATE = 16_000;
const BELL_SEC = 5;
const FIRST_LINE_SEC = 2.5;

function speak(line: string): Float32Array {
  const wave = run('text2wave', ['-eval', '(voice_cmu_us_slt_arctic_hts)'], line);
  const raw = ffmpeg(
    [
      ['-i', '-', '-af', 'atempo=0.88,highpass=90'],
      ['-f', 'f32le', '-ar', RATE, '-'],
    ],
    wave,
  );
  const speech = new Float32Array(new Uint8Array(raw).buffer);
  const peak = speech.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  return speech.map((value) => (value / peak) * 0.8);
}

function record({ minutes, lines, endsAsleep }: Script): Float32Array {
  const seconds = minutes * 60;
  const track = new Float32Array(seconds * RATE);
  const chime = render(RATE, BELL_SEC, bell(endsAsleep ? 262 : 392, BELL_SEC));
  mixInto(track, chime, 0, 0.25);
  if (!endsAsleep) mixInto(track, chime, track.length - chime.length, 0.25);

  const lastLineSec = seconds - BELL_SEC - 8;
  lines.forEach((line, index) => {
    // The silences lengthen as the listener settles.
    const progress = (index / (lines.length - 1)) ** (minutes > 2 ? 1.5 : 1);
    mixInto(
      track,
      speak(line),
      (FIRST_LINE_SEC + progress * (lastLineSec - FIRST_LINE_SEC)) * RATE,
    );
  });
  return track;
}

export const recordingJobs = (): Job[] =>
  SCRIPTS.map((script) => {
    const name = `${script.name}-${script.minutes}`;
    const format = { rate: RATE, channels: 1, bitrate: '28k' };
    return { name, make: () => writeAudio(name, record(script), format) };
  });
