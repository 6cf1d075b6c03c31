import { breathCycleSec, breathDurationSec } from '@fernhour/domain';
import { create } from 'zustand';
import type { Engine, EngineEvents } from '../engine';

const LEAD_IN_SEC = 3;
/** A longer gap between two ticks means that the device slept, and nobody was being guided. */
const LONGEST_GAP_MS = 10_000;

/** Whole seconds until the first breath. They are no part of the session. */
export const useLeadIn = create(() => LEAD_IN_SEC);

/** A clock that reports each whole second, which is where phases change. */
export function createBreathEngine(events: EngineEvents): Engine {
  let leadInMs = 0;
  let positionMs = 0;
  let endMs = 0;
  let readAt: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setLeadIn(ms: number) {
    leadInMs = ms;
    useLeadIn.setState(Math.ceil(ms / 1000));
  }

  /** Stops, and takes in the time since `run`. Says whether it was running. */
  function stop(now = performance.now()): boolean {
    clearTimeout(timer);
    if (readAt === null) return false;
    const passedMs = now - readAt > LONGEST_GAP_MS ? 0 : now - readAt;
    readAt = null;
    positionMs = Math.min(positionMs + Math.max(0, passedMs - leadInMs), endMs);
    setLeadIn(Math.max(0, leadInMs - passedMs));
    return true;
  }

  function run(now = performance.now()) {
    stop(now);
    readAt = now;
    const toNextSecondMs = leadInMs > 0 ? leadInMs % 1000 || 1000 : 1000 - (positionMs % 1000);
    timer = setTimeout(tick, Math.ceil(toNextSecondMs));
  }

  function tick() {
    run();
    events.position(positionMs / 1000);
    if (positionMs >= endMs && stop()) events.ended();
  }

  setLeadIn(LEAD_IN_SEC * 1000);

  return {
    load({ detail, positionSec, playing }) {
      const pattern = detail?.breathPattern;
      if (!pattern) return events.failed();
      stop();
      endMs = breathDurationSec(pattern) * 1000;
      // Nobody can take up an earlier session halfway through a breath.
      positionMs = (positionSec - (positionSec % breathCycleSec(pattern))) * 1000;
      events.waiting(false);
      events.jumped(positionMs / 1000);
      if (playing) run();
    },
    play: () => run(),
    pause() {
      if (stop()) events.position(positionMs / 1000);
    },
    seek(seconds) {
      const running = stop();
      positionMs = seconds * 1000;
      if (seconds === 0) setLeadIn(LEAD_IN_SEC * 1000);
      if (running) run();
    },
    release: () => void stop(),
  };
}
