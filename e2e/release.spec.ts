import { randomBytes } from 'node:crypto';
import { scratchDatabase } from '@fernhour/server/test/database';
import { startInbox } from '@fernhour/server/test/inbox';
import { tone } from '@fernhour/server/test/media';
import { freePort } from '@fernhour/server/test/ports';
import { launch, launchServer } from '@fernhour/server/test/release';
import { enterCode, field, save, upload } from './support/console';
import { DESKTOP, expect, PHONE, test as base } from './support/fixtures';
import { setSpeed, watchMedia } from './support/media';
import { expectSilence, playheadPasses } from './support/player';
import { ROOT } from './support/sites';
import { answerCode, button, heading, openFromMenu } from './support/steps';

// What `npm run build && npm start` runs, on an empty database and with nothing of dev/.
const test = base.extend({
  stage: [
    async ({}, provide, { project }) => {
      const [database, inbox, port] = await Promise.all([
        scratchDatabase(),
        startInbox(),
        freePort(),
      ]);
      const env = {
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: String(port),
        PUBLIC_URL: `http://localhost:${port}`,
        SMTP_URL: inbox.smtpUrl,
        MAIL_FROM: 'hello@fernhour.test',
        MEDIA_DIR: `${project.outputDir}/media`,
        SECRET: randomBytes(32).toString('hex'),
      };
      const start = () => launchServer([`${ROOT}server/dist/main.js`], env);
      let server = await start();
      await provide({
        url: env.PUBLIC_URL,
        inbox,
        operate: (...words) =>
          launch(process.execPath, [`${ROOT}server/dist/operator.js`, ...words], env).ended,
        restart: async () => (server = await server.stop().then(start)),
      });
      await Promise.all([server.stop(), inbox.stop()]);
      await database.drop();
    },
    { scope: 'worker' },
  ],
});

test('in the release build a new member plays what an editor uploaded, and it stays counted', async ({
  page,
  context,
  stage,
}) => {
  test.slow();
  await page.goto('/home');
  await expect(heading(page, 'The library is still growing')).toBeVisible();

  await test.step('an editor publishes a recording', async () => {
    expect(await stage.operate('grant-editor', 'edith@fernhour.test')).toMatchObject({ code: 0 });
    await page.setViewportSize(DESKTOP);
    await page.goto('/console/items/new');
    await enterCode(page, stage, 'edith@fernhour.test');
    await field(page, 'Title').fill('First Light');
    await upload(page, 'Recording', 'first-light.wav', await tone(70));
    await expect(field(page, 'Length')).toHaveValue('1:10', { timeout: 90_000 });
    for (const name of [/^Free/, 'Published'])
      await page.getByRole('switch', { name }).press('Space');
    await save(page);
  });

  await test.step('a newcomer signs up and plays it to the end, minimised', async () => {
    await page.setViewportSize(PHONE);
    await watchMedia(page);
    await page.goto('/sign-up');
    await answerCode(page, stage, 'robin@fernhour.test');
    await page.getByRole('checkbox', { name: /stress/ }).click();
    await button(page, 'Continue').click();
    await page.getByRole('radio', { name: /15 minutes/ }).click();
    for (const name of ['Continue', 'Skip for now']) await button(page, name).click();
    await expect(page.getByText(/phone/).first()).toBeVisible();
    await expect(button(page, /trial/)).toHaveCount(0);
    await button(page, 'Not now').click();

    await openFromMenu(page, 'Meditate');
    for (const name of [/^First Light/, 'Play']) await button(page, name).click();
    await playheadPasses(page, 0);
    await button(page, /^Minimise/).click();
    await setSpeed(page, 16);
    await expectSilence(page);
  });

  await test.step('the server still has it after a restart', async () => {
    const { token } = await page.evaluate(() => JSON.parse(localStorage.account));
    const progress = async () =>
      (
        await fetch(`${stage.url}/api/progress`, { headers: { authorization: `Bearer ${token}` } })
      ).json();
    await expect.poll(progress).toMatchObject({ streakDays: 1, weekMinutes: 1 });
    await stage.restart();
    expect(await progress()).toMatchObject({ streakDays: 1, weekMinutes: 1 });
  });

  await test.step('the website starts with no network', async () => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.goto('/progress');
    await expect(page.getByText('First Light')).toBeVisible();
  });
});
