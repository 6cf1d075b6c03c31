import type { BreathPattern } from '../schemas/catalogue';

export const breathDurationSec = (pattern: BreathPattern): number =>
  (pattern.inhaleSec + pattern.hold1Sec + pattern.exhaleSec + pattern.hold2Sec) * pattern.cycles;
