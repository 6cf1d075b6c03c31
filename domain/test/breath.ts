import type { BreathPattern } from '../src';

export const aPattern = (
  [inhaleSec, hold1Sec, exhaleSec, hold2Sec]: [number, number, number, number],
  cycles: number,
): BreathPattern => ({ inhaleSec, hold1Sec, exhaleSec, hold2Sec, cycles });
