import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { setSpeed, watchMedia } from './support/media';
import {
  expectSilence,
  playAll,
  playheadPasses,
  playItem,
  press,
  sessionsOf,
} from './support/player';
import { heading } from './support/steps';

/** 3-0-5-0, three times. */
const SHORTEST = 'Three Deep Breaths';
const WHOLE_SESSION = { timeout: 90_000 };

/** Notes what a member with closed eyes would get. */
const watchCues = (page) =>
  page.addInitScript(() => {
    const cues = (window.cues = { tones: 0, spoken: [] });
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      if (this.buffer) cues.tones++;
      start.call(this);
    };
    new MutationObserver(() => {
      for (const { textContent } of document.querySelectorAll('[aria-live=polite]'))
        if (/ for \d/.test(textContent) && textContent !== cues.spoken.at(-1))
          cues.spoken.push(textContent);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });

const cues = (page) => page.evaluate(() => window.cues);

const shapes = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('svg')].map((svg) => svg.getBoundingClientRect().width),
  );

test('a breath session guides each phase and logs a completed session', async ({
  page,
  stage,
  signIn,
}) => {
  await watchCues(page);
  const member = await signIn();
  await playItem(page, stage, SHORTEST);
  await expect(page.getByText('Cycle 1 of 3')).toBeVisible();
  const folded = await shapes(page);
  await expect.poll(() => shapes(page)).not.toEqual(folded);

  await expect(heading(page, 'Session complete')).toBeVisible(WHOLE_SESSION);
  const spoken = Array(3).fill(['Inhale for 3', 'Exhale for 5']).flat();
  expect(await cues(page)).toEqual({ tones: 6, spoken });
  await expect
    .poll(() => sessionsOf(member))
    .toMatchObject([{ category: 'breathe', secondsPlayed: 24, completed: true }]);
});

test('with reduced motion and no tones, a still guide keeps the same time', async ({
  page,
  stage,
  signIn,
}) => {
  await watchCues(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  const member = await signIn();
  await playItem(page, stage, 'Box Breathing');
  await expect(page.getByText('In 4 · Hold 4 · Out 4 · Hold 4')).toBeVisible();
  await press(page, 'Pause');
  await page.getByRole('switch', { name: 'Tones' }).uncheck();
  await press(page, 'Start again');
  await expectAccessible(page);
  const [still, { tones }] = [await shapes(page), await cues(page)];

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await press(page, 'Play');
  await expect(page.getByText('Get ready')).toBeVisible();
  for (const word of ['Inhale', 'Hold', 'Exhale', 'Hold', 'Inhale']) {
    await page.clock.runFor(4000);
    await expect(page.getByText(word, { exact: true })).toBeVisible();
    expect(await shapes(page)).toEqual(still);
  }
  await expect(page.getByText('Cycle 2 of 15')).toBeVisible();

  await page.clock.runFor(222_500);
  await expect(page.getByText('0:01 left')).toBeVisible();
  await page.clock.resume();
  await expect
    .poll(() => sessionsOf(member))
    .toMatchObject([{ secondsPlayed: 240, completed: true }]);
  expect(await cues(page)).toMatchObject({ tones });
});

test('Play all runs through audio, video and breathing, with a session for each', async ({
  page,
  stage,
  signIn,
}) => {
  test.slow();
  await watchMedia(page);
  const member = await signIn({ videoQuality: '480' });
  await playAll(page, stage, member, ['Red Light Reset', 'Two-Minute Starter', SHORTEST]);
  await playheadPasses(page, 0);
  await setSpeed(page, 16);
  await expect(page.getByText(/Cycle \d of 3/)).toBeVisible(WHOLE_SESSION);
  await expectSilence(page);

  await expect(heading(page, '3 sessions complete')).toBeVisible(WHOLE_SESSION);
  await expect
    .poll(() => sessionsOf(member))
    .toMatchObject([
      { category: 'breathe', secondsPlayed: 24 },
      { category: 'move', secondsPlayed: 120 },
      { category: 'meditate', secondsPlayed: 60 },
    ]);
});
