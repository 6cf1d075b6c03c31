import type { ContentItem, ContentSummary } from '@fernhour/domain';

export interface Source {
  item: ContentSummary;
  /** The signed address. Empty for breathwork, which has no media. */
  url: string;
  /** Segments and breath pattern. Null for audio, which needs neither. */
  detail: ContentItem | null;
  positionSec: number;
  playing: boolean;
  loop: boolean;
}

/** What an engine tells the owner of playback. Anything said after `release` is ignored. */
export interface EngineEvents {
  /**
   * False once a source is ready at its position, then true and false around each stall. Positions
   * are ignored between a `load` and that first false.
   */
  waiting(waiting: boolean): void;
  /** The playhead, about once a second or more while it moves, and the speed if it is not 1. */
  position(seconds: number, rate?: number): void;
  /** The playhead moved without playing, and not through `seek`. */
  jumped(seconds: number): void;
  /** The system paused or resumed: a call, unplugged headphones, a browser that blocks autoplay. */
  playing(playing: boolean): void;
  ended(): void;
  failed(): void;
}

/** Plays one item. The owner keeps the queue, the session, the address, retries and the timer. */
export interface Engine {
  /** Called again, at the present position, for a fresh address or another quality. */
  load(source: Source): void;
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  /** From 0 to 1, for the sleep timer's fade. */
  setVolume?(volume: number): void;
  /** Takes a fresh address for a loop's later turns, without a break in the sound. */
  renew?(url: string): void;
  release(): void;
}
