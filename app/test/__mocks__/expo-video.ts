import { Platform } from 'react-native';

/*
 * The native half of expo-video, under its real JavaScript. It sends the events that VideoPlayer.kt
 * and VideoPlayerObserver.swift send, in their order and a moment after the call that causes them.
 */
class VideoPlayer extends globalThis.expo.SharedObject {
  source = null;
  status = 'idle';
  playing = false;
  playbackRate = 1;
  playWhenReady = false;
  position = 0;

  get currentTime() {
    return this.position;
  }

  set currentTime(seconds) {
    this.position = seconds;
    this.enter('loading');
  }

  play() {
    this.playWhenReady = true;
    this.enter(this.status);
  }

  pause() {
    this.playWhenReady = false;
    this.enter(this.status);
  }

  async replaceAsync(source) {
    await Promise.resolve();
    this.source = source;
    this.position = 0;
    // ExoPlayer counts an emptied playlist as ended.
    if (!source && Platform.OS === 'android') this.send('playToEnd');
    this.enter(source ? 'loading' : 'idle');
  }

  send(event, body?) {
    void Promise.resolve().then(() => this.emit(event, body));
  }

  enter(status) {
    if (status !== this.status) this.send('statusChange', { status, oldStatus: this.status });
    this.status = status;
    const isPlaying = this.playWhenReady && status === 'readyToPlay';
    if (isPlaying !== this.playing) this.send('playingChange', { isPlaying });
    this.playing = isPlaying;
  }

  advance(seconds) {
    if (this.playing) this.position += seconds;
    this.send('timeUpdate', { currentTime: this.position });
  }
}

globalThis.expo.modules.ExpoVideo = { VideoPlayer };

module.exports = jest.requireActual('expo-video');
