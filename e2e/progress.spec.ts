import { localDateOf, mondayOf, type Progress } from '@fernhour/domain';
import { expectAccessible } from './support/axe';
import { DESKTOP, expect, test } from './support/fixtures';
import { addSession, itemTitled } from './support/library';
import { button, heading } from './support/steps';

const HOUR_MS = 3_600_000;

test.use({ timezoneId: 'UTC' });

/** An hour of last week, which is wholly in the past whenever the test runs. Day 0 is its Monday. */
const thisMonday = Date.parse(mondayOf(localDateOf(Date.now(), 'UTC')));
const lastWeek = (day: number, hour: number) =>
  new Date(thisMonday + ((day - 7) * 24 + hour) * HOUR_MS);

test('Progress starts empty, then agrees with the server', async ({ page, stage, signIn }) => {
  const member = await signIn();
  await page.setViewportSize(DESKTOP);
  await page.goto('/progress');
  await expect(page.getByText('Your progress starts with your first session')).toBeVisible();

  await addSession(member, await itemTitled(stage, 'Full-Body Twenty'), new Date(), 18 * 60);
  await page.reload();
  await expect(button(page, 'Full-Body Twenty, 18 min, completed')).toBeVisible();
  const { streakDays, weekMinutes } = await member.api<Progress>('GET', '/progress');
  await expect(heading(page, `${streakDays} day streak`)).toBeVisible();
  await expect(heading(page, `${weekMinutes} minutes this week`)).toBeVisible();
  await expectAccessible(page);
});

test('the week shows by day and category, and turns over at midnight with no network', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  const [meditation, workout] = [
    await itemTitled(stage, 'Unclench'),
    await itemTitled(stage, 'Full-Body Twenty'),
  ];
  await addSession(member, meditation, lastWeek(4, 7), 12 * 60);
  await addSession(member, workout, lastWeek(5, 7), 20 * 60);
  await addSession(member, workout, lastWeek(6, 7), 5 * 60);
  await page.clock.install({ time: lastWeek(6, 23) });
  await page.goto('/progress');

  await expect(heading(page, '2 day streak')).toBeVisible();
  await expect(heading(page, '37 minutes this week')).toBeVisible();
  for (const label of [
    'Meditate: 12 minutes',
    'Move: 25 minutes',
    'Saturday: 20 minutes',
    'Saturday: completed',
    'Sunday: started',
  ]) {
    await expect(page.getByLabel(label).filter({ visible: true })).toHaveCount(1);
  }

  await page.context().setOffline(true);
  await page.clock.fastForward(HOUR_MS);
  await expect(heading(page, '0 minutes this week')).toBeVisible();
  await expect(heading(page, '0 day streak')).toBeVisible();
});

test('history pages back to the first session, and a failed page can be retried', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  const item = await itemTitled(stage, 'Unclench');
  for (let day = 0; day < 110; day++) await addSession(member, item, lastWeek(-day, 7));
  await addSession(member, await itemTitled(stage, 'Box Breathing'), lastWeek(-400, 7));
  await page.route('**/api/sessions?*', (route) => route.abort(), { times: 1 });
  await page.goto('/progress');
  await heading(page, 'History').hover();

  const scrollTo = (name: string | RegExp) =>
    expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(button(page, name)).toBeInViewport({ timeout: 1000 });
    }).toPass();
  await scrollTo('Retry');
  await button(page, 'Retry').click();
  await scrollTo(/^Box Breathing, .*completed$/);
});
