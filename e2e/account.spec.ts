import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { answerCode, button, heading, openFromMenu } from './support/steps';

test('a newcomer signs up, answers three questions and meets the Paywall, then Home', async ({
  page,
  stage,
}) => {
  await page.goto('/');
  await button(page, 'Sign up').click();
  await answerCode(page, stage, ' Robin@Fernhour.test ');

  await expect(heading(page, 'What brings you to Fernhour?')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('checkbox', { name: /Sleep better/ }).click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /30 minutes/ }).click();
  await button(page, 'Continue').click();
  await page.getByLabel('Time').fill('21:15');
  await button(page, 'Remind me daily').click();
  await button(page, 'Not now').click();

  await expect(page.getByText("Today's affirmation")).toBeVisible();
  await expect(heading(page, 'For better sleep')).toBeVisible();
  await expect(heading(page, 'To get you moving')).toHaveCount(0);
  const { api } = await stage.addMember({ email: 'robin@fernhour.test', subscription: 'none' });
  await expect
    .poll(() => api('GET', '/sync'))
    .toMatchObject({
      user: { goals: ['sleep'], preferredMinutes: 30 },
      reminders: [{ time: '21:15', weekdays: [1, 2, 3, 4, 5, 6, 7], kind: 'meditate' }],
    });
});

test('a mistyped address and a wrong code are explained at their fields', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByLabel('E-mail address').fill('robin');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await page.getByLabel('E-mail address').fill('typo@fernhour.test');
  await page.keyboard.press('Enter');
  await page.getByLabel('Six-digit code').fill('000 000');
  await expect(page.getByRole('alert')).toContainText("isn't right");
});

test('a slow call shows a spinner, then times out after 15 seconds', async ({ page }) => {
  await page.route('**/api/auth/signin', () => undefined);
  await page.goto('/sign-in');
  await page.getByLabel('E-mail address').fill('slow@fernhour.test');
  await button(page, 'Send code').click();
  await expect(button(page, 'Send code').getByRole('progressbar')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 40_000 });
});

test('a visitor who signs in from a members-only page lands on that page', async ({
  page,
  stage,
}) => {
  const { email } = await stage.addMember();
  await page.goto('/settings');
  await button(page, 'I already have one').click();
  await answerCode(page, stage, email);
  await expect(button(page, 'Delete account')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('a 401 clears the token and returns to Welcome', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api('DELETE', '/me');
  await page.goto('/settings');
  await expect(button(page, 'Look around')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('account'))).toBeNull();
});

test('settings are saved, the time zone follows the device, and the appearance outlasts a reload', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ timezone: 'Pacific/Chatham' });
  await page.goto('/settings');
  for (const [row, option] of [
    [/Default video quality/, /720p/],
    [/Cellular streaming limit/, /480p/],
    [/Preferred workout length/, /15 minutes/],
    [/Appearance/, /Dark/],
  ]) {
    await button(page, row).click();
    await page.getByRole('radio', { name: option }).click();
    await expect(page.getByRole('radio')).toHaveCount(0);
  }
  const timezone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  await expect
    .poll(() => api('GET', '/me'))
    .toMatchObject({
      videoQuality: '720',
      cellularMaxQuality: '480',
      preferredMinutes: 15,
      timezone,
    });
  await page.reload();
  await expect(heading(page, 'Settings')).toHaveCSS('color', 'rgb(250, 250, 250)');
});

test('Download my data gives one JSON file', async ({ page, signIn }) => {
  const { api, email } = await signIn();
  await api('PUT', `/playlists/${crypto.randomUUID()}`, { name: 'Evening' });
  await page.goto('/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /Download my data/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('fernhour-data.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { email },
    playlists: [{ name: 'Evening' }],
  });
});

test('signing out with unsent changes warns first', async ({ page, context, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await button(page, /Default video quality/).click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: /480p/ }).click();
  await button(page, 'Sign out').click();
  await expect(heading(page, /not sent yet/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
});

test('deleting the account warns about the store, and ends every sign-in', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await page.goto('/');
  await openFromMenu(page, 'Settings');
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('must be cancelled separately');
  await button(page, 'Delete').click();
  await expect(button(page, 'Look around')).toBeVisible();
  await expect(api('GET', '/me')).rejects.toThrow('401');
});
