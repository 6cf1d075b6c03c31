import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { setSpeed, sounding, watchMedia } from './support/media';
import {
  expectSilence,
  playAll,
  playheadPasses,
  playItem,
  press,
  sessionsOf,
} from './support/player';
import { button, heading } from './support/steps';

const RECORDING = '**/audio.m4a';

const position = async (page) =>
  Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
const bar = (page) => page.getByRole('region', { name: 'Minimised player' });

test.beforeEach(({ page }) => watchMedia(page));

test('a meditation that ends while minimised makes a streak of 1 and its minute', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn({ subscription: 'trial' });
  await playItem(page, stage, 'Red Light Reset');
  await playheadPasses(page, 0);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Red Light Reset');

  await press(page, 'Minimise');
  await expect(bar(page)).toContainText(/0:\d\d left/);
  await setSpeed(page, 16);
  await expect(bar(page)).toContainText('Session complete · 1 day streak');

  await press(page, /^Open summary/);
  await expect(page.getByRole('group', { name: '1 minute' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 day streak' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Done');
  await expect(bar(page)).toBeHidden();
  await expect
    .poll(() => sessionsOf(member))
    .toMatchObject([{ secondsPlayed: 60, completed: true }]);

  await page.goto('/progress');
  await expect(heading(page, '1 day streak')).toBeVisible();
  await expect(heading(page, '1 minute this week')).toBeVisible();
});

test('skips, keys and the scrubber move the position and count for nothing', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  await playItem(page, stage, 'Unclench');
  await playheadPasses(page, 1);
  await page.getByRole('slider').waitFor();
  await page.keyboard.press('Space');
  await expectSilence(page);
  const heard = await position(page);
  await expectAccessible(page);

  await page.getByRole('slider').press('Home');
  await press(page, 'Forward 15 seconds');
  await page.getByRole('slider').press('PageUp');
  await page.getByRole('slider').press('ArrowRight');
  await expect.poll(() => position(page)).toBe(80);
  await press(page, 'Back 15 seconds');
  await expect.poll(() => position(page)).toBe(65);

  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width / 2, y + 20);
  await page.mouse.down();
  await expect.poll(() => position(page)).toBe(360);
  await page.mouse.move(x + width + 10, y + 20);
  await page.mouse.up();
  await press(page, 'Back 15 seconds');
  await page.keyboard.press('ArrowLeft');

  await setSpeed(page, 16);
  await press(page, 'Play');
  await expect(heading(page, 'Session ended')).toBeVisible();
  await expect
    .poll(() => sessionsOf(member))
    .toMatchObject([{ positionSec: 720, completed: false }]);
  const [{ secondsPlayed }] = await sessionsOf(member);
  expect([30, 31, 32]).toContain(secondsPlayed - heard);
});

test('a session left by a reload is finished from Continue, as one session', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  await playItem(page, stage, 'One Quiet Minute');
  await setSpeed(page, 2);
  await playheadPasses(page, 8);
  await page.goto('/home');
  await setSpeed(page, 16);
  await press(page, /^Continue One Quiet Minute/);
  await expect(heading(page, 'Session complete')).toBeVisible();
  await expect.poll(() => sessionsOf(member)).toMatchObject([{ completed: true, positionSec: 60 }]);
  expect([60, 61]).toContain((await sessionsOf(member))[0].secondsPlayed);
});

test('Play all skips what is locked, plays a sound once on the way and ends in one summary', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn({ subscription: 'expired' });
  await playAll(page, stage, member, [
    'One Quiet Minute',
    'Unclench',
    'Steady Rain',
    'Between Meetings',
  ]);
  await press(page, 'Up next');
  await expect(page.getByRole('button', { name: /^Steady Rain/ })).toContainText('32 sec');
  await expect(page.getByText('1 of 3')).toBeVisible();
  await setSpeed(page, 16);
  await expect(heading(page, '3 sessions complete')).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(async () =>
      (await sessionsOf(member)).map(({ title, secondsPlayed }) => [title, secondsPlayed]),
    )
    .toEqual([
      ['Between Meetings', 60],
      ['Steady Rain', 32],
      ['One Quiet Minute', 60],
    ]);
});

test('a sound overlaps its turns, moves to a fresh address by itself and stays one session', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  await page.clock.install();
  await playItem(page, stage, 'Steady Rain');
  await playheadPasses(page, 2);
  const [{ src: firstAddress }] = await sounding(page);

  await page.clock.setSystemTime(Date.now() + 14 * 60_000);
  await setSpeed(page, 4);
  await expect
    .poll(
      async () => (await sounding(page)).map(({ src, volume }) => [src === firstAddress, volume]),
      { timeout: 90_000 },
    )
    .toEqual([[false, 1]]);
  expect(await page.evaluate(() => window.media.elements.size)).toBe(2);

  await setSpeed(page, 16);
  await expect(page.getByText(/[1-9]:\d\d played/)).toBeVisible();
  await press(page, 'Close player');
  await expectSilence(page);
  await expect
    .poll(async () => (await sessionsOf(member)).map(({ secondsPlayed }) => secondsPlayed >= 60))
    .toEqual([true]);
});

test('after a pause of two hours it resumes on a fresh address, at the same position', async ({
  page,
  stage,
  signIn,
}) => {
  await signIn();
  await page.clock.install();
  await playItem(page, stage, 'Unclench');
  await playheadPasses(page, 2);
  const [before] = await sounding(page);
  await press(page, 'Pause');
  await page.getByRole('slider').click();

  await page.clock.setSystemTime(Date.now() + 2 * 3_600_000);
  await press(page, 'Play');
  await playheadPasses(page, 360);
  const [after] = await sounding(page);
  expect(after.src).not.toBe(before.src);
});

test('a broken recording is retried once, then offers Retry', async ({ page, stage, signIn }) => {
  await signIn();
  let signed = 0;
  page.on('request', (request) => (signed += Number(request.url().endsWith('/media'))));
  await page.route(RECORDING, (route) => route.fulfill({ status: 500 }));
  await playItem(page, stage, 'Unclench');
  await expect(page.getByRole('alert')).toContainText("Couldn't load this session");
  expect(signed).toBe(2);

  await page.unroute(RECORDING);
  await press(page, 'Retry');
  await playheadPasses(page, 0);
});

test('with no network the player says so', async ({ page, context, stage, signIn }) => {
  await signIn();
  await playItem(page, stage, 'Steady Rain');
  await press(page, 'Close player');
  await context.setOffline(true);
  await press(page, 'Play');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await context.setOffline(false);
  await press(page, 'Retry');
  await playheadPasses(page, 0);
});

test('dragging down minimises, a second tab silences the first, and signing out stops it', async ({
  page,
  context,
  stage,
  signIn,
}) => {
  await signIn();
  await playItem(page, stage, 'Unclench');
  await playheadPasses(page, 0);
  await page.getByRole('slider').waitFor();
  await page.mouse.move(195, 200);
  await page.mouse.down();
  await page.mouse.move(195, 400, { steps: 4 });
  await page.mouse.up();
  await expect(bar(page)).toBeVisible();

  const other = await context.newPage();
  await watchMedia(other);
  await playItem(other, stage, 'Steady Rain');
  await expect(bar(page)).toContainText('Paused');
  await expectSilence(page);
  await bar(page).getByRole('button', { name: 'Play', exact: true }).click();
  await expectSilence(other);

  await other.goto('/settings');
  // It asks first if the last checkpoint is still on its way.
  await other.addLocatorHandler(
    other.getByRole('dialog').getByRole('button', { name: 'Sign out' }),
    (confirm) => confirm.click(),
  );
  await press(other, /^Sign out/);
  await expect(button(other, 'Sign up')).toBeVisible();
  await expect(bar(page)).toBeHidden();
  await expectSilence(page);
});
