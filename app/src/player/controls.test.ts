import { ApiError } from '@api/client';
import { toast } from '@helper/toast';
import { useAccount } from '@store/account';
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
import { nextItem, pause, previousItem, resume, setOnScreen, setSleepTimer } from './controls';
import { usePlayer } from './state';
import { expectPlay } from './upNext';

jest.mock('@helper/toast');

const player = usePlayer.getState;
const [first, second] = [anItem({ title: 'First' }), anItem({ title: 'Second' })];
const free = anItem({ free: true });
const story = anItem({ type: 'sleep_meditation', durationSec: 600 });
const rain = anItem({ type: 'sound', durationSec: 600 });

const refuse = (status) =>
  sign.mockRejectedValueOnce(new ApiError({ code: '', message: '', status }));

describe('a queue', () => {
  test('signs the next item before this one ends, and logs a session for each', async () => {
    await start([first, second]);
    await listen(580, 20);
    expect(sign).toHaveBeenLastCalledWith(second.id, undefined);
    await listen(20);
    await buffered();
    expect(phone).toMatchObject({ url: `/${second.id}/2`, playWhenReady: true });
    await listen(600, 60);
    expect(sessions().map(({ secondsPlayed }) => secondsPlayed)).toEqual([600, 600]);
  });

  test('plays a sound once unless it is last, where three turns are one session', async () => {
    await start([rain, rain]);
    await listen(600, 60);
    await buffered();
    await listen(1800, 45);
    expect(sessions().map(({ secondsPlayed }) => secondsPlayed)).toEqual([600, 1800]);
    expect(player()).toMatchObject({ index: 1, playing: true });
  });

  test('goes on to the next free item when the subscription lapses in the middle', async () => {
    await start([first, second, anItem(), free]);
    refuse(403);
    nextItem();
    await buffered();
    expect(phone.url).toBe(`/${free.id}/3`);
    expect(toast).toHaveBeenCalledWith('Skipped Second, which is locked');
  });

  test('skips an item that was hidden meanwhile, and stops at a locked last one', async () => {
    refuse(404);
    refuse(403);
    await request([first, second]);
    expect(player()).toMatchObject({ item: second, problem: 'locked', playing: false });
  });

  test('Previous restarts an item, and steps back only from its start', async () => {
    await start([first, second], { startIndex: 1 });
    await listen(30);
    previousItem();
    expect(player()).toMatchObject({ item: second, positionSec: 0 });
    previousItem();
    expect(player().item).toBe(first);
  });

  test('never plays a slow answer over the item chosen after it', async () => {
    let answer;
    sign.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    await request([first]);
    await start([second]);
    answer({ url: '/late', expiresAt: '2027-01-05T00:00:00Z' });
    await settle();
    expect(phone.url).toBe(`/${second.id}/2`);
  });
});

test.each([
  ['is used when it comes up', 'ada', 1],
  ['is not used for another member', 'ben', 2],
])('the address signed when Play went down %s', async (_, listener, address) => {
  useAccount.setState({ user: { id: 'ada' } });
  expectPlay(free);
  useAccount.setState({ user: { id: listener } });
  await start([free]);
  expect(phone.url).toBe(`/${free.id}/${address}`);
  expect(sign).toHaveBeenCalledTimes(address);
});

describe('the sleep timer', () => {
  test('set for 15 minutes at 22:00 fades to silence at 22:15, through a pause, a new track and a locked screen', async () => {
    await start([story, rain], { bedtimeMin: 15 });
    pause();
    pass(100);
    resume();
    await settle();
    await listen(600, 20);
    await buffered();
    await listen(175);
    expect(phone).toMatchObject({ volume: 1, playWhenReady: true });
    await listen(15);
    expect(phone.volume).toBe(0.25);
    await listen(10);
    expect(new Date().toISOString()).toBe('2027-01-04T22:15:00.000Z');
    expect(phone.url).toBeUndefined();
    expect(player().ending).toBe('rest');

    await start([first]);
    expect(phone.volume).toBe(1);
  });

  test('that ran out during a pause is not undone by Play', async () => {
    await start([rain]);
    setSleepTimer(15);
    pause();
    pass(1000);
    resume();
    await settle();
    expect(phone.url).toBeUndefined();
  });

  test('turned off during the fade brings the sound back', async () => {
    await start([rain], { bedtimeMin: 15 });
    await listen(890, 89);
    setSleepTimer(null);
    await listen(60);
    expect(phone).toMatchObject({ volume: 1, playWhenReady: true });
  });

  test('stays when another sound is chosen', async () => {
    await start([story], { bedtimeMin: 30 });
    const { timer } = player();
    await start([rain]);
    expect(player()).toMatchObject({ timer, bedtime: false });
  });
});

test('a sound stops after 12 hours, on fresh addresses throughout', async () => {
  await start([rain]);
  await listen(13 * 3600, 100);
  expect(sessions()).toMatchObject([{ secondsPlayed: 12 * 3600 }]);
  expect(player().ending).toBe('rest');
  expect(sign.mock.calls.length).toBeGreaterThanOrEqual((12 * 3600) / 900);
});

test('a sleep item that ends while minimised leaves nothing on screen', async () => {
  await start([story]);
  setOnScreen(false);
  await listen(600, 60);
  expect(player().item).toBeNull();
  expect(sessions()).toMatchObject([{ secondsPlayed: 600 }]);
});
