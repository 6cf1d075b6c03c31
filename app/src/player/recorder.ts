import {
  advanceClock,
  carriesOn,
  LIMITS,
  localDateOf,
  runClock,
  seekClock,
  startClock,
  type ContentSummary,
  type PlayClock,
  type SessionCheckpoint,
} from '@fernhour/domain';
import { newId } from '@helper/ids';
import { deviceTimeZone } from '@helper/timeZone';
import { saveSession } from '@store/writes';

const CHECKPOINT_SEC = 15;

type Start = Pick<SessionCheckpoint, 'clientId' | 'startedAt' | 'timezone'>;

/** One item's session: counts what is played and checkpoints it into the outbox. */
export class Recorder {
  clock: PlayClock;
  private start: Start | null = null;
  private saved: SessionCheckpoint | null = null;

  constructor(
    private readonly item: ContentSummary,
    loop: boolean,
    earlier?: SessionCheckpoint,
  ) {
    if (earlier && carriesOn(earlier, item, localDateOf(Date.now(), deviceTimeZone()))) {
      this.start = this.saved = earlier;
    }
    this.clock = startClock({
      playedSec: this.saved?.secondsPlayed ?? 0,
      positionSec: earlier?.positionSec ?? 0,
      loopSec: loop ? item.durationSec : null,
    });
  }

  run(running: boolean): void {
    this.clock = runClock(this.clock, running, Date.now());
  }

  jump(positionSec: number): void {
    this.clock = seekClock(this.clock, positionSec, Date.now());
  }

  advance(positionSec: number, rate = 1): void {
    const now = Date.now();
    this.clock = advanceClock(this.clock, positionSec, now, rate);
    const { playedSec } = this.clock;
    if (playedSec === 0) return;
    // Dated by its first sound: an item can wait a night for its Retry.
    this.start ??= {
      clientId: newId(),
      startedAt: new Date(now - (playedSec / rate) * 1000).toISOString(),
      timezone: deviceTimeZone(),
    };
    if (playedSec - (this.saved?.secondsPlayed ?? 0) >= CHECKPOINT_SEC) this.save();
  }

  /** Saves what has changed, and gives the session so far. Less than a second is no session. */
  save(): SessionCheckpoint | null {
    const { item, start, saved } = this;
    const secondsPlayed = Math.min(Math.round(this.clock.playedSec), LIMITS.sessionSec);
    const positionSec = Math.min(Math.floor(this.clock.positionSec), item.durationSec);
    if (!start || secondsPlayed === 0) return null;
    if (saved?.secondsPlayed === secondsPlayed && saved.positionSec === positionSec) return saved;

    const { clientId, startedAt, timezone } = start;
    this.saved = { clientId, startedAt, timezone, contentId: item.id, secondsPlayed, positionSec };
    saveSession(this.saved, item);
    return this.saved;
  }
}
