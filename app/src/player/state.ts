import {
  loopsAt,
  type ContentItem,
  type ContentSummary,
  type SessionCheckpoint,
  type SleepTimerMinutes,
  type VideoQuality,
} from '@fernhour/domain';
import { create } from 'zustand';

/** The server will not play the item, however often it is asked. */
export type Refusal = 'locked' | 'gone';
export type Problem = Refusal | 'failed' | 'offline';

export interface Played {
  item: ContentSummary;
  session: SessionCheckpoint;
}

export interface PlayerState {
  queue: readonly ContentSummary[];
  index: number;
  /** The item at `index`. Null when the player is closed. */
  item: ContentSummary | null;
  /** A video's segments or a breath's pattern, once fetched. */
  detail: ContentItem | null;
  /** The name of the playlist or routine. */
  label: string | null;
  bedtime: boolean;
  /** Whether it should be playing. It may still be `waiting` for its media. */
  playing: boolean;
  waiting: boolean;
  problem: Problem | null;
  positionSec: number;
  /** Seconds of this item that were really played. */
  playedSec: number;
  timer: { minutes: SleepTimerMinutes; deadline: number } | null;
  /** Chosen in the player, for this queue only. Null follows the member's default. */
  quality: VideoQuality | null;
  /** The sessions of the items that this queue has left behind. */
  played: readonly Played[];
  /** How the queue ended: with a summary, or at rest in the dark. */
  ending: 'summary' | 'rest' | null;
}

export const CLOSED: PlayerState = {
  queue: [],
  index: 0,
  item: null,
  detail: null,
  label: null,
  bedtime: false,
  playing: false,
  waiting: false,
  problem: null,
  positionSec: 0,
  playedSec: 0,
  timer: null,
  quality: null,
  played: [],
  ending: null,
};

/** For reading. Changes go through controls.ts. */
export const usePlayer = create(() => CLOSED);

export const useHasNext = (): boolean => usePlayer(({ queue, index }) => index < queue.length - 1);

export const useLoops = (): boolean => usePlayer(({ queue, index }) => loopsAt(queue, index));
