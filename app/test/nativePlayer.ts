import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/*
 * The native half of react-native-track-player, under its real JavaScript. It sends the events that
 * the Kotlin and Swift sources send, in their order.
 */

const emit = (event, body) => DeviceEventEmitter.emit(event, body);
const enter = (state) => emit('playback-state', { state });

const idle = () => ({ tracks: [], index: 0, position: 0, playWhenReady: false });

export const phone = {
  ...idle(),
  repeat: 0,
  volume: 1,
  options: {},
  emit,
  enter,

  setPlayWhenReady(playWhenReady) {
    if (playWhenReady === phone.playWhenReady) return;
    phone.playWhenReady = playWhenReady;
    emit('playback-play-when-ready-changed', { playWhenReady });
  },

  /** Moves the playhead on, with one progress event, or the end of the track. */
  advance(seconds) {
    if (!phone.playWhenReady || !phone.url) return;
    const { duration } = phone.tracks[phone.index];
    phone.position += seconds;
    while (phone.position >= duration) {
      if (!phone.repeat && phone.index === phone.tracks.length - 1) return enter('ended');
      phone.position -= duration;
      if (!phone.repeat) {
        const index = ++phone.index;
        emit('playback-active-track-changed', { index, track: phone.tracks[index] });
      } else if (Platform.OS === 'ios') {
        phone.setPlayWhenReady(false);
        phone.setPlayWhenReady(true);
      }
    }
    emit('playback-progress-updated', { position: phone.position, duration });
  },
};

Object.defineProperty(phone, 'url', { get: () => phone.tracks[phone.index]?.url });

const METHODS = {
  setupPlayer: () => undefined,
  updateOptions: (options) => void (phone.options = options),
  load(track) {
    phone.tracks[phone.index] = track;
    phone.position = 0;
    enter('loading');
  },
  add: (tracks) => void phone.tracks.push(...tracks),
  removeUpcomingTracks: () => void phone.tracks.splice(phone.index + 1),
  seekTo: (position) => void (phone.position = position),
  setPlayWhenReady: phone.setPlayWhenReady,
  getPlayWhenReady: () => phone.playWhenReady,
  pause: () => phone.setPlayWhenReady(false),
  setRepeatMode: (repeat) => void (phone.repeat = repeat),
  setVolume: (volume) => void (phone.volume = volume),
  reset: () => void Object.assign(phone, idle()),
  addListener: () => undefined,
  removeListeners: () => undefined,
};

const CAPABILITIES = 'PLAY PAUSE SEEK_TO SKIP_TO_NEXT SKIP_TO_PREVIOUS JUMP_FORWARD JUMP_BACKWARD';

NativeModules.TrackPlayerModule = {
  REPEAT_OFF: 0,
  REPEAT_TRACK: 1,
  ...Object.fromEntries(CAPABILITIES.split(' ').map((name) => [`CAPABILITY_${name}`, name])),
  ...Object.fromEntries(
    Object.entries(METHODS).map(([name, method]) => [
      name,
      jest.fn(async (...args) => method(...args)),
    ]),
  ),
};

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));
