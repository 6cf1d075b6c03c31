import { ApiError } from '@api/client';
import { useNetwork } from '@store/network';
import { saveSession } from '@store/writes';
import { anItem } from '../../../domain/test/builders';
import {
  buffered,
  listen,
  pass,
  request,
  sessions,
  settle,
  sign,
  start,
} from '../../test/listening';
import { phone } from '../../test/nativePlayer';
import { closePlayer, pause, resume, seekTo } from './controls';
import { usePlayer } from './state';

jest.mock('@store/writes');

const player = usePlayer.getState;
const item = anItem({ durationSec: 600 });

async function breakStream() {
  phone.enter('error');
  await settle();
}

describe('the session', () => {
  test('is recorded whole when the item ends behind a locked screen, with few events', async () => {
    await start([item]);
    await listen(600, 170);
    expect(sessions()).toMatchObject([
      { contentId: item.id, secondsPlayed: 600, startedAt: '2027-01-04T22:00:00.000Z' },
    ]);
    expect(player().ending).toBe('summary');
    expect(phone.url).toBeUndefined();
  });

  test('is checkpointed every 15 seconds, on pause and on leaving, under one id', async () => {
    await start([item]);
    await listen(34, 1);
    pause();
    pass(100);
    resume();
    await settle();
    await listen(3);
    closePlayer();
    const saved = jest.mocked(saveSession).mock.calls.map(([{ secondsPlayed }]) => secondsPlayed);
    expect(saved).toEqual([15, 30, 34, 37]);
    expect(sessions()).toHaveLength(1);
  });

  test('gains nothing from a seek', async () => {
    await start([item]);
    seekTo(570);
    await settle();
    await listen(30);
    expect(sessions()).toMatchObject([{ secondsPlayed: 30, positionSec: 600 }]);
  });

  test('does not exist until something has sounded', async () => {
    await start([item]);
    seekTo(100);
    closePlayer();
    expect(sessions()).toEqual([]);
  });

  test('can be resumed days later and completed, on the day of its start', async () => {
    await start([item]);
    await listen(240, 60);
    closePlayer();
    const [earlier] = sessions();
    pass(2 * 86_400);
    await start([item], { resume: earlier });
    expect(phone.position).toBe(240);
    await listen(360, 60);
    expect(sessions()).toEqual([{ ...earlier, secondsPlayed: 600, positionSec: 600 }]);
  });

  test("is today's when it was barely begun and left paused since yesterday", async () => {
    await start([item]);
    await listen(20);
    pause();
    pass(86_400);
    resume();
    await buffered();
    await listen(580, 58);
    expect(sessions()).toMatchObject([
      { secondsPlayed: 20 },
      { secondsPlayed: 580, startedAt: '2027-01-05T22:00:20.000Z' },
    ]);
  });
});

describe('the address', () => {
  test.each([
    [2 * 3600, 2],
    [60, 1],
  ])('after a pause of %i s is number %i, at the same position', async (pausedSec, address) => {
    await start([item]);
    await listen(240, 60);
    pause();
    pass(pausedSec);
    resume();
    await buffered();
    expect(phone).toMatchObject({
      url: `/${item.id}/${address}`,
      position: 240,
      playWhenReady: true,
    });
  });

  test('is renewed by a seek back that it would not outlast', async () => {
    await start([item]);
    for (const address of [1, 2]) {
      await listen(590, 59);
      seekTo(0);
      await buffered();
      expect(phone).toMatchObject({ url: `/${item.id}/${address}`, position: 0 });
    }
  });
});

describe('a fault', () => {
  test('is retried once with a fresh address, then shown, and Retry keeps the place', async () => {
    await start([item]);
    await listen(60);
    await breakStream();
    expect(phone).toMatchObject({ url: `/${item.id}/2`, position: 60 });
    expect(player().problem).toBeNull();

    await breakStream();
    expect(player()).toMatchObject({ problem: 'failed', playing: false });
    expect(sign).toHaveBeenCalledTimes(2);

    resume();
    await buffered();
    await listen(540, 60);
    expect(sessions()).toMatchObject([{ secondsPlayed: 600 }]);
  });

  test('gets a retry of its own after good playback', async () => {
    await start([item]);
    await breakStream();
    await buffered();
    await listen(60);
    await breakStream();
    expect(player().problem).toBeNull();
    expect(sign).toHaveBeenCalledTimes(3);
  });

  test('is assumed when a stream hangs', async () => {
    await request([item]);
    await jest.advanceTimersByTimeAsync(41_000);
    expect(player().problem).toBe('failed');
    expect(sign).toHaveBeenCalledTimes(2);
  });

  test('with no network says so, without a second try', async () => {
    useNetwork.setState({ online: false });
    sign.mockRejectedValue(new ApiError({ code: 'unreachable', message: '' }));
    await request([item]);
    expect(player().problem).toBe('offline');
    expect(sign).toHaveBeenCalledTimes(1);
  });
});
