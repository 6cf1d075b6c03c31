import { DESKTOP, expect, test } from './support/fixtures';
import { button, heading, openFromMenu } from './support/steps';

test('a visitor looks around, and Back retraces every step', async ({ page }) => {
  const sections = ['Meditate', 'Sleep', 'Playlists', 'Move', 'Eat', 'Progress'];
  await page.goto('/');
  await button(page, 'Look around').click();
  for (const section of sections) {
    await openFromMenu(page, section);
    await expect(page).toHaveURL(`/${section.toLowerCase()}`);
  }
  for (const section of sections.toReversed()) {
    await expect(heading(page, section)).toBeVisible();
    await expect(page).toHaveTitle(`${section} · Fernhour`);
    await page.goBack();
  }
  await expect(page.getByText("Today's affirmation")).toBeVisible();
});

test('a wide screen keeps the drawer open, with its eleven entries', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await page.goto('/sleep');
  await expect(page.getByRole('navigation').getByRole('link')).toContainText([
    'Home',
    'Meditate',
    'Breathe',
    'Sleep',
    'Move',
    'Eat',
    'Playlists',
    'Favourites',
    'Search',
    'Progress',
    'Settings',
  ]);
  await expect(page.getByRole('navigation').getByRole('link')).toHaveCount(11);
  await expect(page.getByRole('link', { name: 'Sleep' })).toHaveAttribute('aria-current', 'page');
});

test('an unknown address says so and leads Home', async ({ page }) => {
  await page.goto('/no/such/page');
  await button(page, 'Go to Home').click();
  await expect(page).toHaveURL('/home');
});

test('a member who follows a sign-in link lands on Home', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/sign-in');
  await expect(page.getByText("Today's affirmation")).toBeVisible();
});

test('Back closes a sheet before it leaves the page, and Forward leaves none behind', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await openFromMenu(page, 'Settings');
  await button(page, /Appearance/).click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/settings');

  await button(page, /^Reminders/).click();
  await expect(page).toHaveURL('/reminders');
  await page.goBack();
  await button(page, /Appearance/).click();
  await page.goForward();
  await expect(heading(page, 'Reminders')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a linked recipe names its tab and marks Eat in the drawer', async ({ page, stage }) => {
  const [recipe] = (await stage.catalogue()).recipes;
  await page.setViewportSize(DESKTOP);
  await page.goto(`/recipe/${recipe?.id}`);
  await expect(page).toHaveTitle(`${recipe?.title} · Fernhour`);
  await expect(page.getByRole('link', { name: 'Eat', exact: true })).toHaveAttribute(
    'aria-current',
    'page',
  );
});
