import {
  CATEGORY_OF,
  fadeVolume,
  loopsAt,
  playerKindOf,
  secondsToSilence,
  type ContentSummary,
  type SessionCheckpoint,
  type SleepTimerMinutes,
  type VideoQuality,
} from '@fernhour/domain';
import { AppState } from 'react-native';
import { toast } from '@helper/toast';
import { refreshCatalogue } from '@store/catalogue';
import { refreshLibrary } from '@store/library';
import { Playback } from './playback';
import { CLOSED, usePlayer, type Refusal } from './state';
import { signNextInTime, takeSignedAhead } from './upNext';

const { getState, setState } = usePlayer;

const RESTART_AFTER_SEC = 3;

/** There is never more than one, so only one thing can sound. */
let current: Playback | null = null;
let onScreen = false;
let alarm: ReturnType<typeof setTimeout> | undefined;

export interface QueueOptions {
  label?: string;
  startIndex?: number;
  /** An unfinished session of the first item. */
  resume?: SessionCheckpoint;
  /** Starts dimmed, with a sleep timer of this length. */
  bedtimeMin?: SleepTimerMinutes;
}

/** Video and breathing play only while they can be seen. */
export const needsScreen = (item: ContentSummary | null): boolean =>
  item !== null && playerKindOf(item) !== 'audio';

function leaveItem(): void {
  const { item, played } = getState();
  const session = current?.release();
  current = null;
  if (item && session) setState({ played: [...played, { item, session }] });
}

function open(index: number, earlier?: SessionCheckpoint): void {
  const { queue } = getState();
  const item = queue[index];
  if (!item) return;
  leaveItem();
  const seen = onScreen && AppState.currentState !== 'background';
  const playing = seen || !needsScreen(item);
  setState({ index, item, playing, detail: null, ending: null });
  current = new Playback(item, {
    loop: loopsAt(queue, index),
    earlier: earlier?.contentId === item.id ? earlier : undefined,
    onProgress() {
      signNextInTime();
      watchSilence();
    },
    onEnded() {
      if (queue[index + 1]) open(index + 1);
      else end(CATEGORY_OF[item.type] === 'sleep' ? 'rest' : 'summary');
    },
    onRefused: (refusal) => skipRefused(item, refusal),
  });
  void current.load(takeSignedAhead(item));
  watchSilence();
}

function skipRefused(item: ContentSummary, refusal: Refusal): void {
  // The app believed that it could play this, so what it knows is out of date.
  void (refusal === 'locked' ? refreshLibrary() : refreshCatalogue());
  const { queue, index } = getState();
  // A lapsed subscription locks every other paid item too.
  const lapsed = refusal === 'locked' && !item.free;
  const next = queue.findIndex((later, at) => at > index && (later.free || !lapsed));
  if (next < 0) return current?.halt(refusal);
  toast(`Skipped ${item.title}, which is ${refusal === 'locked' ? 'locked' : 'unavailable'}`);
  open(next);
}

function end(ending: 'summary' | 'rest'): void {
  if (ending === 'rest' && !onScreen) return closePlayer();
  leaveItem();
  clearTimeout(alarm);
  setState({ ending, playing: false, waiting: false, problem: null, timer: null });
}

/** Runs on every report from the engine, because timers stall behind a locked screen. */
function watchSilence(): void {
  if (!current) return;
  const { timer, playedSec } = getState();
  const leftSec = secondsToSilence(timer?.deadline ?? null, playedSec, Date.now());
  if (leftSec <= 0) end('rest');
  else current.setVolume(fadeVolume(leftSec));
}

/** Replaces whatever is playing. The caller opens the Player screen. */
export function playQueue(queue: readonly ContentSummary[], options: QueueOptions = {}): void {
  const { label = null, startIndex = 0, resume, bedtimeMin } = options;
  watchSilence();
  leaveItem();
  onScreen = true;
  setState({ queue, label, bedtime: bedtimeMin !== undefined, quality: null, played: [] });
  // A timer outlives a change of sound, but must not cut a workout short unseen.
  if (bedtimeMin || queue.some(needsScreen)) setSleepTimer(bedtimeMin ?? null);
  open(startIndex, resume);
}

/** Also the Retry of a problem. */
export function resume(): void {
  watchSilence();
  current?.play();
}

export const pause = (): void => current?.pause();

export const togglePlaying = (): void => (getState().playing ? pause() : resume());

export function seekTo(seconds: number): void {
  const { queue, index, item } = getState();
  if (item && !loopsAt(queue, index))
    current?.seek(Math.min(Math.max(seconds, 0), item.durationSec));
}

export const seekBy = (seconds: number): void => seekTo(getState().positionSec + seconds);

export const skipTo = (index: number): void => open(index);

export const nextItem = (): void => open(getState().index + 1);

export function previousItem(): void {
  const { queue, index, positionSec } = getState();
  const midway = positionSec > RESTART_AFTER_SEC && !loopsAt(queue, index);
  if (index === 0 || midway) seekTo(0);
  else open(index - 1);
}

export function setSleepTimer(minutes: SleepTimerMinutes | null): void {
  clearTimeout(alarm);
  setState({ timer: minutes && { minutes, deadline: Date.now() + minutes * 60_000 } });
  // A paused engine reports nothing.
  if (minutes) alarm = setTimeout(() => end('rest'), minutes * 60_000);
  watchSilence();
}

/** Loads the item again, at the same position and as paused or playing as it is. */
export function reloadItem(): void {
  if (!getState().problem) void current?.load();
}

/** For the rest of this queue. The member's default stays as it is. */
export function chooseQuality(quality: VideoQuality): void {
  setState({ quality });
  reloadItem();
}

export function setOnScreen(shown: boolean): void {
  onScreen = shown;
  if (shown) return;
  const { item, ending } = getState();
  if (ending) closePlayer();
  else if (needsScreen(item)) pause();
}

export function closePlayer(): void {
  leaveItem();
  clearTimeout(alarm);
  setState(CLOSED);
}
