import type { Engine, EngineEvents } from '../engine';
import { Decks } from './decks';

export function createAudioEngine(events: EngineEvents): Engine {
  const decks = new Decks(stopped);
  const listening = new AbortController();

  function stopped() {
    decks.pause();
    events.playing(false);
  }

  function report() {
    events.position(decks.live.currentTime, decks.live.playbackRate);
  }

  function on(type: keyof HTMLMediaElementEventMap, listener: (live: HTMLAudioElement) => void) {
    for (const element of [decks.live, decks.spare]) {
      element.addEventListener(type, () => element === decks.live && listener(element), listening);
    }
  }

  on('waiting', () => events.waiting(true));
  on('canplay', () => events.waiting(false));
  on('playing', () => events.waiting(false));
  on('play', ({ paused }) => paused || events.playing(true));
  on('pause', ({ paused, ended, error }) => paused && !ended && !error && stopped());
  on('seeking', ({ loop, currentTime }) => loop || events.jumped(currentTime));
  on('ended', events.ended);
  on('error', events.failed);
  on('timeupdate', () => {
    report();
    if (!listening.signal.aborted && decks.handOver()) events.jumped(0);
  });

  return {
    load({ url, positionSec, playing, loop }) {
      decks.load(url, positionSec, loop);
      if (playing) decks.play();
    },
    play: () => decks.play(),
    pause() {
      decks.pause();
      report();
    },
    seek(seconds) {
      decks.live.currentTime = seconds;
    },
    setVolume: (volume) => decks.setVolume(volume),
    renew: (url) => decks.cue(url),
    release() {
      listening.abort();
      decks.empty();
    },
  };
}
