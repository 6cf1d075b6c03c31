import type { BreathPhase } from '@fernhour/domain';
import exhale from '@/assets/tones/exhale.m4a';
import hold1 from '@/assets/tones/hold1.m4a';
import hold2 from '@/assets/tones/hold2.m4a';
import inhale from '@/assets/tones/inhale.m4a';
import type { haptics } from '@helper/haptics';

interface Cues {
  word: string;
  short: string;
  /** They differ in number and weight, rising on the way in and falling on the way out. */
  taps: (keyof typeof haptics)[];
  tone: number;
}

export const PHASES: Record<BreathPhase, Cues> = {
  inhale: { word: 'Inhale', short: 'In', taps: ['light', 'heavy'], tone: inhale },
  hold1: { word: 'Hold', short: 'Hold', taps: ['rigid'], tone: hold1 },
  exhale: { word: 'Exhale', short: 'Out', taps: ['heavy', 'medium', 'light'], tone: exhale },
  hold2: { word: 'Hold', short: 'Hold', taps: ['soft'], tone: hold2 },
};
