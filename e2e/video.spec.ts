import { expectAccessible } from './support/axe';
import { DESKTOP, expect, test } from './support/fixtures';
import { itemTitled } from './support/library';
import { setSpeed, watchMedia } from './support/media';
import { expectSilence, playheadPasses, playItem, press, sessionsOf } from './support/player';
import { button, heading } from './support/steps';

const WORKOUT = 'Full-Body Twenty';
const STREAM = '**/api/media/**';

const video = (page) =>
  page.locator('video').evaluate((element) => ({
    height: element.videoHeight,
    second: Math.floor(element.currentTime),
    paused: element.paused,
    audible: !element.muted && element.volume > 0 && element.webkitAudioDecodedByteCount > 0,
    throughHlsJs: element.currentSrc.startsWith('blob:'),
  }));

const expectVideo = (page, facts) => expect.poll(() => video(page)).toMatchObject(facts);

async function chooseQuality(page, name) {
  await press(page, /^Video quality/);
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(({ page }) => watchMedia(page));

for (const throughHlsJs of [false, true]) {
  test.describe(throughHlsJs ? 'in a browser with no HLS' : "on the browser's own HLS", () => {
    test.beforeEach(async ({ page }) => {
      if (throughHlsJs)
        await page.addInitScript(() => (HTMLVideoElement.prototype.canPlayType = () => ''));
    });

    test('Acceptance check 5: 480p in the player switches the stream and leaves the default', async ({
      page,
      stage,
      signIn,
    }) => {
      const { api } = await signIn({ videoQuality: '720' });
      await playItem(page, stage, WORKOUT);
      await playheadPasses(page, 0);
      await expectVideo(page, { height: 720, throughHlsJs });
      for (let minute = 0; minute < 7; minute++) await page.getByRole('slider').press('PageUp');
      await playheadPasses(page, 421);

      await chooseQuality(page, '480p');
      await expectVideo(page, { height: 480, paused: false, audible: true });
      await playheadPasses(page, 422);

      await press(page, 'Pause');
      const { second } = await video(page);
      await chooseQuality(page, '1080p');
      await expectVideo(page, { height: 1080, paused: true, second });

      await page.goto('/settings');
      await expect(button(page, /Default video quality/)).toContainText('720p');
      expect(await api('GET', '/me')).toMatchObject({ videoQuality: '720' });
    });

    test('a refused stream is signed once more, then offers Retry', async ({
      page,
      stage,
      signIn,
    }) => {
      await signIn({ videoQuality: '480' });
      let signed = 0;
      page.on('request', (request) => /content\/.*\/media/.test(request.url()) && signed++);
      await page.route(STREAM, (route) => route.fulfill({ status: 403 }));
      await playItem(page, stage, WORKOUT);
      await expect(page.getByRole('alert')).toContainText("Couldn't load this session");
      expect(signed).toBe(2);

      await page.unroute(STREAM);
      await press(page, 'Retry');
      await playheadPasses(page, 0);
    });

    test('minimising pauses a video, and it returns in place', async ({ page, stage, signIn }) => {
      await signIn({ videoQuality: '480' });
      await playItem(page, stage, WORKOUT);
      await page.getByRole('slider').press('PageUp');
      await playheadPasses(page, 60);
      await press(page, 'Minimise');
      await expectSilence(page);

      const bar = page.getByRole('region', { name: 'Minimised player' });
      await bar.getByRole('button', { name: 'Play', exact: true }).click();
      await playheadPasses(page, 61);
    });
  });
}

test('Acceptance check 12: 18 minutes of a 20-minute workout complete it', async ({
  page,
  stage,
  signIn,
}) => {
  test.setTimeout(600_000);
  const member = await signIn({ videoQuality: '480' });
  await playItem(page, stage, WORKOUT);
  await playheadPasses(page, 0);
  await setSpeed(page, 16);
  // The page slows and stops itself, since a busy test runner could be a minute of video late.
  await page.locator('video').evaluate(
    (element) =>
      new Promise((resolve) =>
        element.addEventListener('timeupdate', () => {
          if (element.currentTime >= 17.5 * 60) element.playbackRate = 6;
          if (element.currentTime >= 18 * 60) resolve(element.pause());
        }),
      ),
  );
  await press(page, 'Close player');

  await expect.poll(() => sessionsOf(member)).toMatchObject([{ title: WORKOUT, completed: true }]);
  await page.goto('/progress');
  await expect(page.getByText(/18 min/).first()).toBeVisible();
  await expect(page.getByText(/Completed/)).toBeVisible();
  expect(await member.api('GET', '/progress')).toMatchObject({ weekMinutes: 18, streakDays: 1 });
});

test('the cellular limit binds manual choices and Auto from the moment Wi-Fi is lost', async ({
  page,
  stage,
  signIn,
}) => {
  const connect = (type) =>
    page.evaluate((value) => {
      Object.defineProperty(navigator.connection, 'type', { value, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    }, type);
  await signIn({ videoQuality: '1080', cellularMaxQuality: '480' });
  await playItem(page, stage, WORKOUT);
  await expectVideo(page, { height: 1080 });

  await connect('cellular');
  await expectVideo(page, { height: 480, paused: false });
  await press(page, 'Video quality: 480p');
  await expect(page.getByRole('dialog')).toContainText('On cellular, video plays at up to 480p');
  await expectAccessible(page);

  const signed = page.waitForResponse(/\/media\?quality=auto/);
  await page.getByRole('radio', { name: /^Auto/ }).click();
  const master = await page.request.get((await (await signed).json()).url);
  expect((await master.text()).match(/RESOLUTION=\w+/g)).toEqual(['RESOLUTION=854x480']);

  await chooseQuality(page, '720p');
  await expectVideo(page, { height: 480 });
  await connect('wifi');
  await expectVideo(page, { height: 720, paused: false });
});

test('floor mode counts each exercise down and steps between them', async ({
  page,
  stage,
  signIn,
}) => {
  const { api } = await signIn({ videoQuality: '480' });
  const { segments } = await api('GET', `/content/${(await itemTitled(stage, WORKOUT)).id}`);
  const [first, second, third] = segments;
  await playItem(page, stage, WORKOUT);
  await playheadPasses(page, 1);
  await expect(heading(page, first.label)).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText('0:30');

  await press(page, 'Pause');
  await press(page, 'Next exercise');
  await expectVideo(page, { second: second.startSec, paused: true });
  await expect(heading(page, second.label)).toBeVisible();
  await expect(page.getByText(`Exercise 2 of ${segments.length}`)).toBeVisible();
  await expect(page.getByText(`Next: ${third.label}`)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('0:30');
  await expectAccessible(page);

  await press(page, 'Previous exercise');
  await expectVideo(page, { second: 0 });
  await expect(heading(page, first.label)).toBeVisible();
});

test('on a desktop, keys work, and the controls leave the countdown alone with the picture', async ({
  page,
  stage,
  signIn,
}) => {
  const fullScreen = () => page.evaluate(() => document.fullscreenElement !== null);
  const seen = (role) => () =>
    page.getByRole(role).evaluate((element) => element.checkVisibility({ opacityProperty: true }));
  await page.setViewportSize(DESKTOP);
  await signIn({ videoQuality: '480' });
  await playItem(page, stage, WORKOUT);
  await playheadPasses(page, 0);
  await expect.poll(seen('slider')).toBe(false);
  await expect.poll(seen('timer')).toBe(true);

  await page.keyboard.press('Space');
  await expectVideo(page, { paused: true });
  await expect.poll(seen('slider')).toBe(true);
  const { second } = await video(page);
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
  await expectVideo(page, { second: second + 15 });

  await page.keyboard.press('f');
  await expect.poll(fullScreen).toBe(true);
  await expect(button(page, 'Leave full screen')).toBeVisible();
  await press(page, 'Close player');
  await expect.poll(fullScreen).toBe(false);
});
