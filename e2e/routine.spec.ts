import { expect, test } from './support/fixtures';
import { button, heading } from './support/steps';

test('from Home, a routine is playing within three taps', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('radio', { name: 'Sleep' }).click();
  await button(page, 'Plan my routine').click();
  await button(page, 'Start routine').click();
  await expect(page).toHaveURL('/player');
  await expect(button(page, 'Pause')).toBeVisible();
});

test('a part can be swapped, and the routine saved as a playlist that fits the time', async ({
  page,
  signIn,
  stage,
}) => {
  const { api } = await signIn();
  await page.goto('/routine');
  await button(page, 'More minutes').click();
  await page.getByRole('radio', { name: 'Strength' }).click();
  await expect(heading(page, 'I have 30 minutes')).toBeVisible();

  await button(page, /^Swap /)
    .nth(1)
    .click();
  const other = page.getByRole('dialog').getByRole('button', { name: /min$/ }).first();
  const chosen = await other.getAttribute('aria-label');
  await other.click();
  await button(page, /Save as playlist/).click();

  const count = await page.getByRole('listitem').count();
  await expect.poll(async () => (await api('GET', '/playlists'))[0]?.items.length).toBe(count);
  const [playlist] = await api('GET', '/playlists');
  const { content } = await stage.catalogue();
  const parts = playlist.items.map(({ contentId }) => content.find(({ id }) => id === contentId));
  const seconds = parts.reduce((sum, part) => sum + part.durationSec, 0);

  expect(playlist.name).toBe('30 minutes for strength');
  expect(parts.slice(0, 3).map(({ type }) => type)).toEqual(['warmup', 'workout', 'cooldown']);
  expect(chosen).toContain(parts[1].title);
  expect(parts.flatMap(({ equipment }) => equipment)).toEqual([]);
  expect(seconds).toBeGreaterThanOrEqual(0.85 * 1800);
  expect(seconds).toBeLessThanOrEqual(1800);
});

test('when little fits, the routine says why', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/routine');
  await page.getByRole('radio', { name: 'Strength' }).click();
  for (let taps = 0; taps < 3; taps++) await button(page, 'Fewer minutes').click();
  await expect(page.getByText('Try a few more minutes')).toBeVisible();
});
