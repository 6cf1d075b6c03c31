import { randomUUID } from 'node:crypto';
import { contentItems } from '@fernhour/server/catalogue/tables';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { DESKTOP, expect, test } from './support/fixtures';
import { itemTitled } from './support/library';
import type { Stage } from './support/stage';
import { button, checkbox, heading } from './support/steps';

const card = (page: Page, title = '') =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
const cards = (page: Page) => button(page, /, \d+ min/);

const meditations = async (stage: Stage) =>
  (await stage.catalogue()).content.filter(({ type }) =>
    ['meditation', 'mindfulness'].includes(type),
  );

test('Acceptance check 3: "no equipment" and 15 min list only what needs nothing and lasts up to 900 s', async ({
  page,
  stage,
  signIn,
}) => {
  const wanted = (await stage.catalogue()).content.filter(
    (item) => item.mediaKind === 'video' && item.equipment.length === 0 && item.durationSec <= 900,
  );
  await signIn();
  // Tall enough for every result to be mounted.
  await page.setViewportSize({ ...DESKTOP, height: 2000 });
  await page.goto('/move');
  await checkbox(page, 'No equipment').click();
  await checkbox(page, 'Up to 15 min').click();

  await expect(cards(page)).toHaveCount(wanted.length);
  for (const { title } of wanted) await expect(card(page, title)).toBeVisible();
  await expect(page).toHaveURL('/move?equipment=no&minutes=15');
  await expectAccessible(page);
});

test('filters and the place in the list survive Back, and a new filter starts at the top', async ({
  page,
  stage,
}) => {
  const all = await meditations(stage);
  const far = card(page, all.filter(({ durationSec }) => durationSec <= 600)[40]?.title);
  await page.goto('/meditate');
  await checkbox(page, 'Up to 10 min').click();
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(far).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await far.hover();
  const top = async () => Math.round((await far.boundingBox())?.y ?? NaN);
  const before = await top();

  await far.click();
  await expect(button(page, 'Add to playlist')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/meditate?minutes=10');
  await expect(checkbox(page, 'Up to 10 min')).toBeChecked();
  await expect.poll(top).toBe(before);
  expect(await cards(page).count()).toBeLessThan(40);

  await checkbox(page, 'Up to 10 min').click();
  await expect(page).toHaveURL('/meditate');
  await expect(card(page, all[0]?.title)).toBeInViewport();
});

test('nonsense in the URL is ignored, and an empty result offers to clear the filters', async ({
  page,
}) => {
  await page.goto('/move?kind=dumbbell&minutes=banana&free=yes&free=no&topic=%3Cb%3E');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Dumbbell']);
  await checkbox(page, 'No equipment').click();
  await expect(heading(page, 'No sessions match these filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(card(page, 'Bodyweight Basics')).toBeVisible();
});

test('chips beyond the edge can be reached with a mouse and with a keyboard', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/breathe');
  await expect(checkbox(page, 'Free')).toBeAttached();
  await expect(checkbox(page, 'Free')).not.toBeInViewport({ ratio: 1 });
  await button(page, 'Scroll right').click();
  await expect(checkbox(page, 'Free')).toBeInViewport({ ratio: 1 });
  await button(page, 'Scroll left').click();
  await expect(checkbox(page, 'Free')).not.toBeInViewport({ ratio: 1 });

  await checkbox(page, 'Up to 5 min').press('Tab');
  await page.keyboard.press('Space');
  await expect(checkbox(page, 'Free')).toBeChecked();
  await expect(checkbox(page, 'Free')).toBeInViewport({ ratio: 1 });
});

test('Tab follows the order of the cards as they are recycled', async ({ page, stage }) => {
  const [first, ...rest] = (await meditations(stage)).slice(0, 36);
  await page.goto('/meditate');
  await card(page, first?.title).focus();
  for (const { title } of rest) {
    await expect(card(page, title)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(card(page, title)).toBeFocused();
  }
});

test('a workout shows its trainer, equipment, warm-up and cool-down', async ({
  page,
  stage,
  signIn,
}) => {
  const { content, trainers } = await stage.catalogue();
  const workout = content.find(({ style, free }) => style === 'dumbbell' && !free);
  const trainer = trainers.find(({ id }) => id === workout?.trainerId);
  if (!workout || !trainer) throw new Error('The sample library has no paid dumbbell workout');
  await signIn({ subscription: 'none' });
  await page.goto(`/item/${workout.id}`);

  await expect(heading(page, workout.title)).toBeVisible();
  for (const text of [workout.description, workout.equipment.join(', '), trainer.name, trainer.bio])
    await expect(page.getByText(text).first()).toBeVisible();
  await expect(button(page, /, Warm-up · .* min$/)).toBeVisible();
  await expect(button(page, /, Cool-down · .* min$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unlock').click();
  await expect(page).toHaveURL('/subscribe');
});

test('an unfinished item offers to resume', async ({ page, stage, signIn }) => {
  const { id } = await itemTitled(stage, 'Unclench');
  const { api } = await signIn();
  const played = { startedAt: new Date(), timezone: 'UTC', secondsPlayed: 240, positionSec: 240 };
  await api('POST', '/sessions', { clientId: randomUUID(), contentId: id, ...played });
  await page.goto(`/item/${id}`);
  await expect(page.getByText('8 min left')).toBeVisible();
  await button(page, 'Resume').click();
  await expect(page.getByText(/^4:\d\d$/)).toBeVisible();
});

test('a hidden or unknown item says that it is not available', async ({ page, stage }) => {
  const { id } = await itemTitled(stage, 'Feet on the Floor');
  const publish = (published: boolean) =>
    stage.context.db.update(contentItems).set({ published }).where(eq(contentItems.id, id));
  await page.goto('/item/nonsense');
  await expect(heading(page, "This session isn't available")).toBeVisible();

  await publish(false);
  try {
    await page.goto(`/item/${id}`);
    await expect(heading(page, "This session isn't available")).toBeVisible();
  } finally {
    await publish(true);
  }
});

test('a library that fails to load can be retried', async ({ page }) => {
  await page.route('**/api/catalogue', (route) => route.abort());
  await page.goto('/sleep');
  await expect(heading(page, "Couldn't load the library")).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(card(page, 'Lights Out')).toBeVisible();
});
