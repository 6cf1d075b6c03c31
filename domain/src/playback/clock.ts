/**
 * Counts seconds really played, from the positions that an engine reports. The wall clock never
 * adds time by itself: it only tells a stretch that was played from a jump.
 */
export interface PlayClock {
  playedSec: number;
  positionSec: number;
  /** The length of one turn, for a sound that loops. */
  loopSec: number | null;
  rate: number;
  /** When the present run began or was last reported. Null while paused or buffering. */
  runningSince: number | null;
  /** Time that ran before a pause and that no report has covered yet. */
  unreportedSec: number;
  /** Until then, a report that disagrees with the last seek was made before it. */
  settlesAt: number;
}

/** Reports may come late, or several at once. */
const SLACK_SEC = 2;
const SETTLE_MS = 1500;
/** A longer silence from the engine means that the device slept. */
const LONGEST_SILENCE_SEC = 600;

export const startClock = (
  from: Pick<PlayClock, 'playedSec' | 'positionSec' | 'loopSec'>,
): PlayClock => ({ ...from, rate: 1, runningSince: null, unreportedSec: 0, settlesAt: 0 });

const ranSec = ({ runningSince, unreportedSec }: PlayClock, now: number): number =>
  unreportedSec + (runningSince === null ? 0 : Math.max(0, now - runningSince) / 1000);

export const runClock = (clock: PlayClock, running: boolean, now: number): PlayClock => ({
  ...clock,
  runningSince: running ? now : null,
  unreportedSec: ranSec(clock, now),
});

const placed = (clock: PlayClock, positionSec: number, now: number): PlayClock => ({
  ...clock,
  positionSec,
  runningSince: clock.runningSince === null ? null : now,
  unreportedSec: 0,
});

export const seekClock = (clock: PlayClock, positionSec: number, now: number): PlayClock => ({
  ...placed(clock, positionSec, now),
  settlesAt: now + SETTLE_MS,
});

/** The way round a loop, with any whole turns that the time between two reports accounts for. */
function roundLoop(stepSec: number, loopSec: number, expectedSec: number): number {
  const partSec = stepSec < 0 ? stepSec + loopSec : stepSec;
  const withTurns = partSec + Math.max(0, Math.round((expectedSec - partSec) / loopSec)) * loopSec;
  const agrees = expectedSec <= LONGEST_SILENCE_SEC && Math.abs(withTurns - expectedSec) < 1;
  return agrees ? withTurns : partSec;
}

export function advanceClock(
  clock: PlayClock,
  positionSec: number,
  now: number,
  rate = 1,
): PlayClock {
  const ran = ranSec(clock, now);
  const step = positionSec - clock.positionSec;
  const moved = clock.loopSec === null ? step : roundLoop(step, clock.loopSec, ran * rate);
  const wasPlayed = moved >= 0 && moved <= (ran + SLACK_SEC) * Math.max(rate, clock.rate);
  if (!wasPlayed && now < clock.settlesAt) return clock;
  const playedSec = clock.playedSec + (wasPlayed ? moved : 0);
  return { ...placed(clock, positionSec, now), rate, playedSec };
}
