import type { BreathPattern } from '../schemas/catalogue';

const BREATH_PHASES = ['inhale', 'hold1', 'exhale', 'hold2'] as const;
export type BreathPhase = (typeof BREATH_PHASES)[number];

interface BreathStep {
  phase: BreathPhase;
  /** From the start of its cycle. */
  startSec: number;
  lengthSec: number;
}

interface BreathMoment {
  phase: BreathPhase;
  /** Counted from 1. */
  cycle: number;
  /** Whole seconds left in the phase, from its length down to 1. */
  leftSec: number;
}

export const breathCycleSec = (pattern: BreathPattern): number =>
  pattern.inhaleSec + pattern.hold1Sec + pattern.exhaleSec + pattern.hold2Sec;

export const breathDurationSec = (pattern: BreathPattern): number =>
  breathCycleSec(pattern) * pattern.cycles;

/** One cycle, without its holds of zero. */
export function breathSteps(pattern: BreathPattern): BreathStep[] {
  let endSec = 0;
  return BREATH_PHASES.flatMap((phase) => {
    const lengthSec = pattern[`${phase}Sec`];
    endSec += lengthSec;
    return lengthSec > 0 ? [{ phase, startSec: endSec - lengthSec, lengthSec }] : [];
  });
}

/** Where the breath is after so many seconds. The end stays in the last phase. */
export function breathAt(pattern: BreathPattern, seconds: number): BreathMoment {
  const wholeSec = Math.min(Math.floor(seconds), breathDurationSec(pattern) - 1);
  const cycleSec = breathCycleSec(pattern);
  const intoSec = wholeSec % cycleSec;
  const { phase, startSec, lengthSec } = breathSteps(pattern).reduce((found, step) =>
    step.startSec <= intoSec ? step : found,
  );
  const cycle = Math.floor(wholeSec / cycleSec) + 1;
  return { phase, cycle, leftSec: startSec + lengthSec - intoSec };
}
