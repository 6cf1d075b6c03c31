import { breathDurationSec } from '@fernhour/domain';
import { getContentItem } from '@api/content';
import { aPattern } from '../../../../domain/test/breath';
import { anItem, aSession } from '../../../../domain/test/builders';
import { request, sessions } from '../../../test/listening';
import { closePlayer, pause, resume, seekTo } from '../controls';
import { usePlayer } from '../state';
import { useLeadIn } from './engine';

jest.mock('@api/content');

const state = usePlayer.getState;
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function breathe(breathPattern = aPattern([4, 4, 4, 4], 5), earlier?) {
  const item = anItem({ type: 'breathwork', durationSec: breathDurationSec(breathPattern) });
  jest.mocked(getContentItem).mockResolvedValue({ ...item, breathPattern });
  await request([item], { resume: earlier && aSession({ ...earlier, contentId: item.id }) });
}

test('12-0-12-0 three times ends after the last breath out, at 72 seconds', async () => {
  await breathe(aPattern([12, 0, 12, 0], 3));
  await wait(3 + 71.9);
  expect(state().ending).toBeNull();
  await wait(0.1);
  expect(state().ending).toBe('summary');
  expect(sessions()).toMatchObject([{ secondsPlayed: 72, positionSec: 72 }]);
});

test('the lead-in counts down, and is no part of the session', async () => {
  await breathe();
  await wait(2);
  expect(useLeadIn.getState()).toBe(1);
  closePlayer();
  await wait(100);
  expect(sessions()).toEqual([]);
});

test('a pause holds the place and adds nothing', async () => {
  await breathe();
  await wait(3 + 5.5);
  pause();
  await wait(600);
  expect(state().positionSec).toBe(5.5);
  resume();
  await wait(74.5);
  expect(state().ending).toBe('summary');
  expect(sessions()).toMatchObject([{ secondsPlayed: 80 }]);
});

test.each([
  ['a late tick is made up', 2500, 13.5],
  ['time that the device slept through is left out', 3_600_000, 10],
])('%s', async (_, lateMs, positionSec) => {
  await breathe();
  await wait(3 + 10);
  const now = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 1000 + lateMs);
  jest.setSystemTime(Date.now() + lateMs);
  await wait(1);
  now.mockRestore();
  expect(state()).toMatchObject({ positionSec, playedSec: positionSec });
});

test('an earlier session is taken up at the start of its breath', async () => {
  await breathe(undefined, { secondsPlayed: 39, positionSec: 39 });
  await wait(3);
  expect(state()).toMatchObject({ positionSec: 32, playedSec: 39 });
});

test('starting again brings another lead-in', async () => {
  await breathe();
  await wait(3 + 20);
  seekTo(0);
  await wait(3 + 1);
  expect(state()).toMatchObject({ positionSec: 1, playedSec: 21 });
});
