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
  await expect(page.getByText('Today’s affirmation')).toBeVisible();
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
  await expect(page.getByText('Today’s affirmation')).toBeVisible();
});
