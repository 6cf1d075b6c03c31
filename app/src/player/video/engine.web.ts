import type { Engine, EngineEvents } from '../engine';
import { onScreen } from './element';
import { forgetPicture, measurePicture } from './picture';
import { openStream } from './stream';

/**
 * Drives the element of expo-video's view. Its web player is left out: it cannot take hls.js as a
 * source, and it drops the promise that tells of a blocked autoplay.
 */
export function createVideoEngine(events: EngineEvents): Engine {
  let url = '';
  let positionSec = 0;
  let wanted = false;
  /** The element, once its stream has opened. Until then orders are only noted. */
  let open: HTMLVideoElement | null = null;
  let connection = new AbortController();

  function changed(playing: boolean) {
    wanted = playing;
    events.playing(playing);
  }

  function play() {
    wanted = true;
    // Any other rejection follows a pause, a new source or an error event.
    open?.play().catch(({ name }: DOMException) => name === 'NotAllowedError' && changed(false));
  }

  function report() {
    if (!open || open.seeking || open.error) return;
    positionSec = open.currentTime;
    events.position(positionSec, open.playbackRate);
  }

  function disconnect() {
    open = null;
    connection.abort();
  }

  function connect() {
    disconnect();
    const video = onScreen.getState().element;
    if (!video || !url) return;
    const { signal } = (connection = new AbortController());
    events.waiting(true);
    openStream(video, { url, signal, startSec: () => positionSec, onFailed: events.failed });

    const on = (type: keyof HTMLVideoElementEventMap, listener: () => void) =>
      video.addEventListener(type, listener, { signal });
    on('loadedmetadata', () => {
      open = video;
      if (wanted) play();
    });
    on('resize', () => measurePicture({ width: video.videoWidth, height: video.videoHeight }));
    on('waiting', () => events.waiting(true));
    on('canplay', () => events.waiting(false));
    on('playing', () => events.waiting(false));
    on('play', () => video.paused || changed(true));
    on('pause', () => video.paused && !video.ended && !video.error && changed(false));
    on('seeking', () => events.jumped((positionSec = video.currentTime)));
    on('timeupdate', report);
    on('ended', events.ended);
  }

  const unsubscribe = onScreen.subscribe(connect);

  return {
    load(source) {
      ({ url, positionSec, playing: wanted } = source);
      connect();
    },
    play,
    pause() {
      wanted = false;
      open?.pause();
      report();
    },
    seek(seconds) {
      positionSec = seconds;
      if (open) open.currentTime = seconds;
    },
    release() {
      unsubscribe();
      disconnect();
      forgetPicture();
    },
  };
}
