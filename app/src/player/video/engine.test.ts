import { Platform } from 'react-native';
import { getContentItem } from '@api/content';
import { useAccount } from '@store/account';
import { useNetwork } from '@store/network';
import { anItem } from '../../../../domain/test/builders';
import { pass, request, sessions, settle, sign, start } from '../../../test/listening';
import { phone } from '../../../test/nativePlayer';
import { chooseQuality, closePlayer, pause, resume, seekTo, setOnScreen } from '../controls';
import { usePlayer } from '../state';
import { videoPlayer } from './engine';
import { usePicture } from './picture';

jest.mock('@api/content');

const state = usePlayer.getState;
const native = videoPlayer();
const aVideo = (durationSec) => anItem({ type: 'workout', mediaKind: 'video', durationSec });
const workout = aVideo(1200);

async function enter(status) {
  await settle();
  native.enter(status);
  await settle();
}

async function watch(seconds) {
  for (let second = 0; second < seconds; second += 4) {
    pass(4);
    native.advance(4);
    await Promise.resolve();
  }
}

async function begin(seconds, queue = [workout]) {
  await request(queue);
  await enter('readyToPlay');
  await watch(seconds);
}

describe.each(['ios', 'android'])('on %s', (system) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.mocked(getContentItem).mockResolvedValue({ ...workout, segments: [] });
    useAccount.setState({ user: { videoQuality: 'auto', cellularMaxQuality: '480' } });
  });

  test('480p chosen at 7:12 plays on from there, as one session', async () => {
    await begin(432);
    chooseQuality('480');
    await enter('readyToPlay');

    expect(sign).toHaveBeenLastCalledWith(workout.id, { quality: '480', max: 'auto' });
    expect(native.source).toEqual({ uri: `/${workout.id}/2`, contentType: 'hls' });
    expect(native).toMatchObject({ position: 432, playing: true });
    await watch(8);
    pause();
    expect(sessions()).toMatchObject([{ secondsPlayed: 440, positionSec: 440 }]);
  });

  test('a change of quality while paused stays paused', async () => {
    await begin(20);
    pause();
    chooseQuality('720');
    await enter('readyToPlay');
    expect(native).toMatchObject({ position: 20, playWhenReady: false });
    expect(state()).toMatchObject({ playing: false, waiting: false, positionSec: 20 });
  });

  test('a new source that first reports its beginning does not lose the place', async () => {
    await begin(100);
    chooseQuality('720');
    await enter('readyToPlay');
    native.emit('timeUpdate', { currentTime: 0 });
    native.emit('timeUpdate', { currentTime: NaN });
    expect(state().positionSec).toBe(100);
  });

  test('losing Wi-Fi brings the cellular limit at once', async () => {
    await begin(60);
    useNetwork.setState({ cellular: true });
    await enter('readyToPlay');
    expect(sign).toHaveBeenLastCalledWith(workout.id, { quality: 'auto', max: '480' });
    expect(native).toMatchObject({ position: 60, playing: true });
  });

  test('buffering is a wait, and a call is a pause', async () => {
    await begin(8);
    await enter('loading');
    expect(state()).toMatchObject({ playing: true, waiting: true });
    await enter('readyToPlay');

    native.pause();
    await settle();
    expect(state()).toMatchObject({ playing: false, waiting: false });
    resume();
    expect(native.playing).toBe(true);
  });

  test('seeking counts for nothing', async () => {
    await begin(8);
    seekTo(1180);
    await enter('readyToPlay');
    await watch(20);
    native.emit('playToEnd');
    expect(state().ending).toBe('summary');
    expect(sessions()).toMatchObject([{ secondsPlayed: 28, positionSec: 1200 }]);
  });

  test('a fault is retried once with a fresh address, then shown', async () => {
    await begin(40);
    await enter('error');
    expect(native).toMatchObject({ source: { uri: `/${workout.id}/2` }, position: 40 });
    expect(state().problem).toBeNull();
    await enter('error');
    expect(state()).toMatchObject({ problem: 'failed', positionSec: 40 });
  });

  test('after two hours minimised, it resumes in place on a fresh address', async () => {
    await begin(40);
    setOnScreen(false);
    expect(native.playing).toBe(false);
    pass(7200);
    resume();
    await enter('readyToPlay');
    expect(native).toMatchObject({ source: { uri: `/${workout.id}/2` }, position: 40 });
    expect(native.playing).toBe(true);
  });

  test('the end of one video does not end the next', async () => {
    await begin(120, [aVideo(120), workout]);
    native.emit('playToEnd');
    await enter('readyToPlay');
    expect(state()).toMatchObject({ index: 1, playing: true, ending: null, positionSec: 0 });
    expect(native.source.uri).toContain(workout.id);
  });

  test('a video silences audio, and closing empties the player', async () => {
    await start([anItem()]);
    await begin(4);
    native.emit('sourceLoad', { availableVideoTracks: [{ size: { width: 720, height: 1280 } }] });
    expect(phone.playWhenReady).toBe(false);
    expect(usePicture.getState()).toEqual({ aspect: 9 / 16, known: true });

    closePlayer();
    await settle();
    expect(native).toMatchObject({ source: null, playing: false, timeUpdateEventInterval: 0 });
  });
});
