import TrackPlayer, { Event } from 'react-native-track-player';
import { nextItem, pause, previousItem, resume, seekBy, seekTo } from './controls';

/** Hands the lock screen's, the notification's and a headset's buttons to the owner of playback. */
export function registerPlayback(): void {
  // Android runs the service's task again for every intent, so the listeners are added outside it.
  // While the task is unfinished, React Native keeps timers running in the background.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => undefined));

  TrackPlayer.addEventListener(Event.RemotePlay, resume);
  TrackPlayer.addEventListener(Event.RemotePause, pause);
  TrackPlayer.addEventListener(Event.RemoteStop, pause);
  TrackPlayer.addEventListener(Event.RemoteNext, nextItem);
  TrackPlayer.addEventListener(Event.RemotePrevious, previousItem);
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => seekTo(position));
  TrackPlayer.addEventListener(Event.RemoteJumpForward, ({ interval }) => seekBy(interval));
  TrackPlayer.addEventListener(Event.RemoteJumpBackward, ({ interval }) => seekBy(-interval));
}
