import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import type { Engine, EngineEvents } from '../engine';
import { forgetPicture, measurePicture } from './picture';

const REPORT_SEC = 0.25;

let shared: VideoPlayer | undefined;

/** One player serves every video, because a view throws if the player that it shows is released. */
export function videoPlayer(): VideoPlayer {
  if (!shared) {
    shared = createVideoPlayer(null);
    shared.audioMixingMode = 'doNotMix';
  }
  return shared;
}

export function createVideoEngine(events: EngineEvents): Engine {
  const player = videoPlayer();
  let loads = 0;
  /** Until a source is in place, the player's events are about the one before. */
  let loaded = false;
  let wanted = false;
  let status: VideoPlayerStatus = 'idle';
  /** A new source may report its beginning before the seek to here takes hold. */
  let startSec = 0;

  function reportStatus(next: VideoPlayerStatus) {
    status = next;
    if (!loaded || status === 'idle') return;
    if (status === 'error') events.failed();
    else events.waiting(status === 'loading');
  }

  function reportPosition(seconds: number) {
    if (!loaded || !(seconds >= startSec - 1)) return;
    startSec = 0;
    events.position(seconds, player.playbackRate);
  }

  const subscriptions = [
    player.addListener('statusChange', (change) => reportStatus(change.status)),
    // Android goes on reporting while it is paused.
    player.addListener('timeUpdate', ({ currentTime }) => wanted && reportPosition(currentTime)),
    player.addListener('playingChange', ({ isPlaying }) => {
      // Buffering stops it too, but changes the status first.
      if (loaded && wanted && status === 'readyToPlay') events.playing(isPlaying);
    }),
    player.addListener('playToEnd', () => loaded && events.ended()),
    player.addListener('sourceLoad', ({ availableVideoTracks: [track] }) => {
      if (track) measurePicture(track.size);
    }),
  ];

  async function replace(uri: string) {
    const load = ++loads;
    loaded = false;
    player.pause();
    try {
      await player.replaceAsync({ uri, contentType: 'hls' });
      if (load !== loads) return;
      loaded = true;
      player.timeUpdateEventInterval = REPORT_SEC;
      if (startSec > 0) player.currentTime = startSec;
      if (wanted) player.play();
      reportStatus(player.status);
    } catch {
      if (load === loads) events.failed();
    }
  }

  return {
    load({ url, positionSec, playing }) {
      wanted = playing;
      startSec = positionSec;
      void replace(url);
    },
    play() {
      wanted = true;
      if (loaded) player.play();
    },
    pause() {
      wanted = false;
      player.pause();
      reportPosition(player.currentTime);
    },
    seek(seconds) {
      startSec = seconds;
      if (loaded) player.currentTime = seconds;
    },
    release() {
      loads++;
      for (const subscription of subscriptions) subscription.remove();
      forgetPicture();
      player.timeUpdateEventInterval = 0;
      player.pause();
      void player.replaceAsync(null);
    },
  };
}
