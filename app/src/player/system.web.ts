import { followMediaSession } from './audio/mediaSession';
import { pause } from './controls';
import { usePlayer } from './state';

function takeTurnsWithOtherTabs(): void {
  const tabs = new BroadcastChannel('playback');
  tabs.onmessage = pause;
  usePlayer.subscribe(({ playing }, before) => {
    if (playing && !before.playing) tabs.postMessage('playing');
  });
}

export function followSystem(): void {
  takeTurnsWithOtherTabs();
  if ('mediaSession' in navigator) followMediaSession();
  // Pausing saves the session.
  window.addEventListener('pagehide', pause);
}
