import { LIMITS } from '../limits';

const FADE_SEC = 20;

/** Seconds until playback must be silent: at the sleep deadline, or when the session is full. */
export const secondsToSilence = (deadline: number | null, playedSec: number, now: number): number =>
  Math.min(deadline === null ? Infinity : (deadline - now) / 1000, LIMITS.sessionSec - playedSec);

/** Squared, because the ear hears a straight ramp as a sudden drop at its end. */
export const fadeVolume = (secondsLeft: number): number =>
  Math.min(1, Math.max(0, secondsLeft / FADE_SEC)) ** 2;
