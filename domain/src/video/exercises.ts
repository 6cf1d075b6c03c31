import type { Segment } from '../schemas/catalogue';

/** A player may land a frame or two short of the marker that it was sent to. */
const LANDING_SEC = 0.25;
const RESTART_AFTER_SEC = 3;

interface WorkoutPlace {
  /** Counted from 1. Zero, with no label, before the first marker. */
  number: number;
  label: string | null;
  nextLabel: string | null;
  /** Whole seconds to the next marker, or to the end. */
  leftSec: number;
  /** The start of this exercise, or of the one before if this has only just begun. */
  previousSec: number;
  nextSec: number | null;
}

/** Where a position falls among a video's markers, which are in order. */
export function placeInWorkout(
  markers: readonly Segment[],
  durationSec: number,
  positionSec: number,
): WorkoutPlace {
  // A shorter video may have replaced the one that the markers were set on.
  const segments = markers.filter(({ startSec }) => startSec < durationSec);
  const number = segments.filter(({ startSec }) => startSec <= positionSec + LANDING_SEC).length;
  const [before, current, next] = [-2, -1, 0].map((offset) => segments[number + offset]);
  const startSec = current?.startSec ?? 0;
  const endSec = next?.startSec ?? durationSec;
  return {
    number,
    label: current?.label ?? null,
    nextLabel: next?.label ?? null,
    leftSec: Math.max(0, Math.ceil(endSec - Math.max(positionSec, startSec))),
    previousSec: positionSec - startSec > RESTART_AFTER_SEC ? startSec : (before?.startSec ?? 0),
    nextSec: next?.startSec ?? null,
  };
}
