import {
  addressLasts,
  playerKindOf,
  type ContentSummary,
  type SessionCheckpoint,
} from '@fernhour/domain';
import { useNetwork } from '@store/network';
import type { Engine, EngineEvents } from './engine';
import { createEngine } from './engines';
import { Recorder } from './recorder';
import { fetchSource, refusalOf, type Fetched } from './source';
import { usePlayer, type PlayerState, type Problem, type Refusal } from './state';

/** Some players wait for ever on a dead stream and never report it. */
const STALL_MS = { online: 20_000, offline: 2000 };
/** After this much good playback, the next fault gets a silent retry of its own. */
const RECOVERED_SEC = 10;
const RENEW_AGAIN_MS = 60_000;

interface Options {
  loop: boolean;
  earlier?: SessionCheckpoint;
  onProgress(): void;
  onEnded(): void;
  onRefused(refusal: Refusal): void;
}

/** One item on its engine: keeps its address fresh, retries a fault and feeds its session. */
export class Playback {
  private engine: Engine | null = null;
  private recorder: Recorder;
  /** Which of the engine's words count: none, all but its positions, or all. */
  private stage: 'empty' | 'loading' | 'ready' = 'empty';
  /** Changes whenever an answer that is still on its way stops being wanted. */
  private attempt = 0;
  private deadline = Infinity;
  private renewedAt = 0;
  private retriedAtSec = -Infinity;
  private volume = 1;
  private stall?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly item: ContentSummary,
    private readonly options: Options,
  ) {
    this.recorder = new Recorder(item, options.loop, options.earlier);
  }

  /** Fetches a fresh source and carries on from the same position, playing or paused. */
  async load(early?: Promise<Fetched>): Promise<void> {
    const attempt = ++this.attempt;
    this.deadline = Infinity;
    this.publish({ problem: null, waiting: true });
    this.watchStall(false);
    try {
      const engine = (this.engine ??= createEngine(playerKindOf(this.item), this.events));
      const { deadline, url, detail } = await (early ?? fetchSource(this.item));
      if (attempt !== this.attempt) return;
      this.deadline = deadline;
      this.stage = 'loading';
      this.publish({ detail, waiting: true });
      const { positionSec, playing } = usePlayer.getState();
      const { loop } = this.options;
      engine.load({ item: this.item, url, detail, positionSec, playing, loop });
      engine.setVolume?.(this.volume);
    } catch (error) {
      if (attempt === this.attempt) this.fail(error);
    }
  }

  play(): void {
    const { problem } = usePlayer.getState();
    this.publish({ playing: true });
    if (!problem && this.reachesEnd()) {
      if (this.stage !== 'empty') this.engine?.play();
      return;
    }
    // After so long a stop it may be another day, and so another session.
    const earlier = this.recorder.save();
    if (earlier) this.recorder = new Recorder(this.item, this.options.loop, earlier);
    this.stage = 'empty';
    this.retriedAtSec = -Infinity;
    void this.load();
  }

  pause(): void {
    this.engine?.pause();
    this.publish({ playing: false });
    this.recorder.save();
  }

  seek(seconds: number): void {
    this.recorder.jump(seconds);
    this.publish({});
    if (this.stage === 'empty') return;
    this.engine?.seek(seconds);
    if (!this.reachesEnd()) void this.load();
  }

  setVolume(volume: number): void {
    if (volume !== this.volume) this.engine?.setVolume?.(volume);
    this.volume = volume;
  }

  /** Goes silent and shows the problem, until `play` tries again. */
  halt(problem: Problem): void {
    this.ignoreEngine();
    this.pause();
    this.publish({ problem, waiting: false });
  }

  release(): SessionCheckpoint | null {
    this.ignoreEngine();
    this.engine?.release();
    this.engine = null;
    return this.recorder.save();
  }

  private readonly events: EngineEvents = {
    waiting: (waiting) => {
      if (this.stage === 'empty') return;
      if (!waiting) this.stage = 'ready';
      this.publish({ waiting });
    },
    position: (seconds, rate) => {
      if (this.stage !== 'ready') return;
      this.recorder.advance(seconds, rate);
      this.publish({});
      this.keepAddressFresh();
      this.options.onProgress();
    },
    jumped: (seconds) => {
      if (this.stage === 'ready') this.recorder.jump(seconds);
    },
    playing: (playing) => {
      if (this.stage === 'empty') return;
      this.publish({ playing });
      if (playing) this.options.onProgress();
      else this.recorder.save();
    },
    ended: () => {
      if (this.stage === 'empty') return;
      this.recorder.advance(this.item.durationSec, this.recorder.clock.rate);
      this.recorder.jump(this.item.durationSec);
      this.options.onEnded();
    },
    failed: () => {
      if (this.stage !== 'empty') this.fail();
    },
  };

  private publish(change: Partial<PlayerState>): void {
    const { playing, waiting } = { ...usePlayer.getState(), ...change };
    this.recorder.run(playing && !waiting);
    this.watchStall(playing && waiting && this.stage !== 'empty');
    const { positionSec, playedSec } = this.recorder.clock;
    usePlayer.setState({ ...change, positionSec, playedSec });
  }

  private watchStall(stalled: boolean): void {
    if (stalled) {
      const patienceMs = STALL_MS[useNetwork.getState().online ? 'online' : 'offline'];
      this.stall ??= setTimeout(() => this.fail(), patienceMs);
    } else {
      clearTimeout(this.stall);
      this.stall = undefined;
    }
  }

  private ignoreEngine(): void {
    this.attempt++;
    this.stage = 'empty';
    this.watchStall(false);
  }

  private fail(error?: unknown): void {
    const refusal = refusalOf(error);
    if (refusal) return this.options.onRefused(refusal);
    if (!useNetwork.getState().online) return this.halt('offline');
    const { playedSec } = this.recorder.clock;
    if (playedSec - this.retriedAtSec < RECOVERED_SEC) return this.halt('failed');
    this.retriedAtSec = playedSec;
    this.ignoreEngine();
    void this.load();
  }

  /** A loop takes a fresh address only at its next turn, so it needs a whole turn in hand. */
  private reachesEnd(): boolean {
    const behindSec = this.options.loop ? 0 : this.recorder.clock.positionSec;
    return addressLasts(this.deadline, this.item.durationSec - behindSec, Date.now());
  }

  private keepAddressFresh(): void {
    const now = Date.now();
    if (!this.options.loop) {
      // Calls and stalls can use an address up without a pause or a seek.
      if (!addressLasts(this.deadline, 0, now)) void this.load();
    } else if (!this.reachesEnd() && now - this.renewedAt > RENEW_AGAIN_MS) {
      this.renewedAt = now;
      void this.renewLoop();
    }
  }

  private async renewLoop(): Promise<void> {
    const { attempt } = this;
    try {
      const { url, deadline } = await fetchSource(this.item);
      if (attempt !== this.attempt) return;
      this.deadline = deadline;
      this.engine?.renew?.(url);
    } catch (error) {
      // A sound that is already loaded sleeps through a dropped connection.
      if (attempt === this.attempt && refusalOf(error)) this.fail(error);
    }
  }
}
