import { phone } from '../../../test/nativePlayer';
import { createAudioPlayer } from 'expo-audio';
import { Directory, File } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';
import { anItem } from '../../../../domain/test/builders';
import { buffered, listen, pass, sessions, settle, sign, start } from '../../../test/listening';
import { closePlayer, pause, resume } from '../controls';
import { usePlayer } from '../state';

jest.mock('expo-file-system', () => {
  const Directory = jest.fn();
  Object.assign(Directory.prototype, { exists: true, create: jest.fn(), delete: jest.fn() });
  return { Paths: {}, Directory, File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }) };
});

const player = usePlayer.getState;
const native = NativeModules.TrackPlayerModule;
const item = anItem({ coverUrl: '/cover.webp' });
const rain = anItem({ type: 'sound', durationSec: 30 });
const COPY = 'file:///cache/loop/rain.m4a';

async function send(event, body?) {
  phone.emit(event, body);
  await settle();
}

afterEach(() => void (Platform.OS = 'ios'));

test('the lock screen names the item, and its buttons go through the owner', async () => {
  await start([item, rain], { label: 'Evening' });
  expect(phone.tracks).toMatchObject([
    { title: item.title, album: 'Evening', artwork: '/cover.webp' },
  ]);
  expect(phone.options.capabilities).toEqual(
    expect.arrayContaining(['JUMP_FORWARD', 'SKIP_TO_NEXT']),
  );

  await send('remote-seek', { position: 100 });
  await send('remote-jump-backward', { interval: 15 });
  await listen(5);
  await send('remote-pause');
  expect(phone).toMatchObject({ position: 90, playWhenReady: false });
  expect(sessions()).toMatchObject([{ secondsPlayed: 5, positionSec: 90 }]);

  await send('remote-next');
  expect(phone.options.capabilities).toEqual(['PLAY', 'PAUSE', 'SKIP_TO_PREVIOUS']);
});

test('the audio session is kept between items and given up after the last', async () => {
  await start([item, item]);
  await listen(600, 60);
  await buffered();
  expect(native.reset).not.toHaveBeenCalled();
  await listen(600, 60);
  expect(native.reset).toHaveBeenCalledTimes(1);
});

test('the late echo of a pause does not undo the Play that followed it', async () => {
  await start([item]);
  pause();
  resume();
  await send('playback-play-when-ready-changed', { playWhenReady: false });
  expect(player().playing).toBe(true);
});

describe('an interruption at 4:00', () => {
  beforeEach(async () => {
    await start([item]);
    await listen(240, 60);
  });

  async function interrupt(end = { paused: false }) {
    phone.setPlayWhenReady(false);
    await settle();
    await send('remote-duck', { paused: true });
    expect(player().playing).toBe(false);
    pass(20);
    await send('remote-duck', end);
  }

  test('resumes there, and adds no time', async () => {
    await interrupt();
    expect(phone).toMatchObject({ position: 240, playWhenReady: true });
    await listen(360, 60);
    expect(sessions()).toMatchObject([{ secondsPlayed: 600 }]);
  });

  test('stays paused when another app has taken over', async () => {
    await interrupt({ paused: true, permanent: true });
    expect(phone.playWhenReady).toBe(false);
  });

  test.each([
    ['the member had paused', pause],
    ['the headphones had come out', () => phone.setPlayWhenReady(false)],
  ])('stays paused when %s', async (_, stop) => {
    stop();
    await settle();
    pass(60);
    await interrupt();
    expect(phone.playWhenReady).toBe(false);
  });
});

describe('30-second rain', () => {
  let gapless;

  beforeEach(() => {
    File.downloadFileAsync.mockResolvedValue({ uri: COPY });
    let onStatus;
    gapless = {
      playing: false,
      addListener(_, listener) {
        onStatus = listener;
        return { remove: () => (onStatus = null) };
      },
      play() {
        gapless.playing = true;
        onStatus?.({ playing: true });
      },
      pause: () => (gapless.playing = false),
      seekTo: jest.fn(),
      release: jest.fn(),
    };
    createAudioPlayer.mockReturnValue(gapless);
  });

  test('on iOS sounds from the gapless player before its first turn, and never pauses', async () => {
    await start([rain]);
    await listen(25);
    expect(gapless).toMatchObject({ playing: true, loop: true, volume: 1 });
    expect(phone.volume).toBe(0);

    const seen = new Set();
    const stop = usePlayer.subscribe(({ playing }) => seen.add(playing && gapless.playing));
    await listen(275);
    stop();
    expect([...seen]).toEqual([true]);
    expect(player().playedSec).toBe(300);
  });

  test('on iOS pauses, fades and ends both players together, and leaves no copy', async () => {
    await start([rain], { bedtimeMin: 15 });
    await listen(890, 10);
    expect([gapless.volume, phone.volume]).toEqual([0.25, 0]);
    await send('remote-pause');
    expect(gapless.playing).toBe(false);
    closePlayer();
    expect(gapless.release).toHaveBeenCalled();
    expect(Directory.prototype.delete).toHaveBeenCalled();
  });

  test('on Android repeats its copy through a night without a network', async () => {
    Platform.OS = 'android';
    await start([rain]);
    await listen(35);
    sign.mockRejectedValue(new Error('No network'));
    await listen(3600, 20);
    expect(phone).toMatchObject({ url: COPY, repeat: 1, volume: 1, playWhenReady: true });
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('that cannot be copied takes each fresh address at a turn, with no reload', async () => {
    File.downloadFileAsync.mockRejectedValue(new Error('The disk is full'));
    await start([rain]);
    await listen(900, 10);
    expect(phone).toMatchObject({ url: `/${rain.id}/2`, repeat: 1, volume: 1 });
    expect(native.load).toHaveBeenCalledTimes(1);
  });
});
