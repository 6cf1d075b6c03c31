// Synthesises the breath guide's tones with FFmpeg: npx tsx dev/brand/makeTones.ts
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { BreathPhase } from '@fernhour/domain';

const [D4, G4, D5, G5] = [293.66, 392, 587.33, 783.99];

/** Two notes rise for the way in and fall for the way out. A hold is one note, high or low. */
const NOTES: Record<BreathPhase, number[]> = {
  inhale: [G4, D5],
  hold1: [G5],
  exhale: [D5, G4],
  hold2: [D4],
};

const NOTE_GAP_SEC = 0.24;
const LENGTH_SEC = 2;

/** A soft chime: a slow attack, and an octave above that dies away sooner. */
function chime(hertz: number, index: number): string {
  const t = `max(t-${index * NOTE_GAP_SEC},0)`;
  const partial = (multiple: number, level: number, decay: number) =>
    `${level}*sin(2*PI*${hertz * multiple}*${t})*exp(-${decay}*${t})`;
  // The ear hears higher notes as louder.
  const level = 0.22 * Math.sqrt(G4 / hertz);
  return `(1-exp(-45*${t}))*(${partial(1, level, 2.6)}+${partial(2, level / 6, 5)})`;
}

for (const [phase, notes] of Object.entries(NOTES)) {
  const sound = `aevalsrc='${notes.map(chime).join('+')}':s=44100:d=${LENGTH_SEC}`;
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y', '-f', 'lavfi', '-i', sound],
    ...['-af', `afade=t=out:st=${LENGTH_SEC - 0.5}:d=0.5`, '-b:a', '40k', '-bitexact'],
    join(import.meta.dirname, `../../app/assets/tones/${phase}.m4a`),
  ]);
}
