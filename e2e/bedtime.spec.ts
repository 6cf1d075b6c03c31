import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { sounding, watchMedia } from './support/media';
import { expectSilence, playheadPasses, press, sessionsOf } from './support/player';

test('bedtime is chosen on Sleep, fades out in the dark, and is then one tap from Home', async ({
  page,
  signIn,
}) => {
  const member = await signIn();
  await watchMedia(page);
  await page.clock.install();
  await page.goto('/sleep');

  await press(page, 'Set up bedtime');
  const sheet = page.getByRole('dialog');
  for (const [part, title] of [
    ['meditation', /^Lights Out,/],
    ['sound', /^Steady Rain,/],
  ]) {
    await press(page, `Change ${part}`);
    await sheet.getByRole('button', { name: title }).click();
  }
  await sheet.getByRole('radio', { name: '15 min' }).click();
  await expect(sheet).toContainText('That leaves 10 min of Steady Rain');
  await expectAccessible(page);
  const lightsOut = Date.now();
  await page.clock.setFixedTime(lightsOut);
  await press(page, 'Start bedtime');

  await playheadPasses(page, 1);
  await expect(page.getByRole('button', { name: 'Sleep timer, 15:00 left' })).toBeVisible();
  await page.getByRole('slider').press('End');
  await expect(page.getByRole('heading', { name: 'Steady Rain' })).toBeVisible();
  await playheadPasses(page, 1);

  await page.clock.setFixedTime(lightsOut + (15 * 60 - 10) * 1000);
  await expect.poll(() => sounding(page)).toMatchObject([{ volume: 0.25 }]);
  await page.clock.setFixedTime(lightsOut + 15 * 60 * 1000);
  await expect(page.getByRole('heading', { name: 'Sleep well' })).toBeVisible();
  await expectSilence(page);
  await expectAccessible(page);
  await expect
    .poll(async () => (await sessionsOf(member)).map(({ title }) => title).sort())
    .toEqual(['Lights Out', 'Steady Rain']);

  await page.goto('/home');
  await press(page, 'Start bedtime: Lights Out, then Steady Rain, 15 min');
  await playheadPasses(page, 0);
  await press(page, /^Sleep timer, /);
  await page.getByRole('radio', { name: 'Off' }).click();
  await expect(page.getByRole('button', { name: 'Sleep timer', exact: true })).toBeVisible();
});

test('a bedtime with a locked part leads to the Paywall, and is kept', async ({ page, signIn }) => {
  const member = await signIn({ subscription: 'none' });
  await page.goto('/sleep');
  await press(page, 'Set up bedtime');
  await press(page, 'Change meditation');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /locked$/ })
    .first()
    .click();
  await press(page, 'Start bedtime');
  await expect(page).toHaveURL(/subscribe/);
  await expect.poll(() => member.api('GET', '/me')).toMatchObject({ bedtime: { timerMin: 30 } });
});
