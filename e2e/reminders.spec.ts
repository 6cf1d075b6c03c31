import { expect, test } from './support/fixtures';
import { button, heading } from './support/steps';

test.use({ timezoneId: 'America/Los_Angeles' });

const BANNER = 'Reminders are off — enable notifications';

async function setPermission(page, setting) {
  const browser = await page.context().newCDPSession(page);
  const { targetInfo } = await browser.send('Target.getTargetInfo');
  await browser.send('Browser.setPermission', {
    permission: { name: 'notifications' },
    setting,
    browserContextId: targetInfo.browserContextId,
  });
  await page.waitForFunction((expected) => Notification.permission === expected, setting);
}

test('Acceptance check 8: a reminder set for in two minutes arrives, and tapping it opens its category', async ({
  page,
  signIn,
}) => {
  await signIn();
  await setPermission(page, 'granted');
  // A test cannot reach the desktop's notification, so it keeps hold of each one that is shown.
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(...parts) {
        super(...parts);
        window.shown.push(this);
      }
    };
  });
  const titles = () => page.evaluate(() => window.shown.map(({ title }) => title));
  await page.clock.install({ time: new Date('2027-01-04T19:58:00-08:00') });

  await page.goto('/reminders');
  await button(page, 'Add reminder').click();
  await page.getByLabel('Time').fill('20:00');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('radio', { name: 'Move' }).click();
  await page.getByLabel('Label').fill('Evening stretch');
  await button(page, 'Save reminder').click();
  await expect(page.getByRole('switch', { name: 'Evening stretch at 20:00' })).toBeChecked();
  expect(await titles()).toEqual([]);

  await page.clock.fastForward('02:00');
  await expect.poll(titles).toEqual(['Evening stretch']);
  await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
  await expect(heading(page, 'Move')).toBeVisible();
});

test('Acceptance check 9: with permission denied, the banner shows and saving still works', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await setPermission(page, 'denied');
  await page.goto('/reminders');
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();

  await button(page, 'Add reminder').click();
  await button(page, 'Save reminder').click();
  await expect
    .poll(() => api('GET', '/reminders'))
    .toMatchObject([{ time: '08:00', enabled: true }]);

  await setPermission(page, 'granted');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText(BANNER)).toBeHidden();
});

test('a reminder needs a day, can be switched off, edited and deleted, and ten is the most', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  for (let hour = 10; hour < 20; hour++) {
    await api('PUT', `/reminders/${crypto.randomUUID()}`, {
      time: `${hour}:00`,
      weekdays: [1],
      kind: 'custom',
      label: `Water ${hour}`,
      enabled: true,
    });
  }
  await page.goto('/reminders');
  await expect(page.getByText('You can keep up to 10 reminders')).toBeVisible();
  await expect(button(page, 'Add reminder')).toHaveCount(0);

  await page.getByRole('switch', { name: /Water 10/ }).press('Space');
  await button(page, /Edit Water 10/).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await button(page, 'Save reminder').click();
  await expect(page.getByText('Choose at least one day')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await button(page, 'Save reminder').click();
  await expect
    .poll(() => api('GET', '/reminders'))
    .toContainEqual(expect.objectContaining({ label: 'Water 10', weekdays: [7], enabled: false }));

  await button(page, /Edit Water 11/).click();
  await button(page, 'Delete reminder').click();
  await expect(button(page, 'Add reminder')).toBeVisible();
  await expect.poll(() => api('GET', '/reminders')).toHaveLength(9);
});
