import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, heading } from './support/steps';

const field = (page: Page) => page.getByRole('searchbox', { name: 'Search' });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('Acceptance check 11: "remind" lists Reminders under Pages, and tapping opens it', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/search');
  await field(page).pressSequentially('remind');
  await tab(page, 'Pages').click();
  await button(page, /^Reminders, /).click();
  await expect(heading(page, 'Reminders')).toBeVisible();
  await expect(page).toHaveURL('/reminders');

  await page.goBack();
  await expect(field(page)).toHaveValue('remind');
  await expect(page).toHaveURL('/search?q=remind&tab=pages');
  await page.reload();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Pages');
  await expect(button(page, /^Reminders, /)).toBeVisible();
});

test('search forgives accents, apostrophes and a typo, with no network', async ({
  page,
  context,
}) => {
  await page.goto('/search?q=acai&tab=nonsense');
  await expect(button(page, /^Açaí Berry Bowl, /)).toBeVisible();
  await context.setOffline(true);
  await field(page).fill("lion's");
  await expect(button(page, /^Lion’s Breath, /)).toBeVisible();
  await field(page).fill('shakshouka weekend');
  await expect(button(page, /^Weekend Shakshuka, .*locked$/)).toBeVisible();
  await expectAccessible(page);
});

test('ideas come before typing, and an empty tab points to the others', async ({ page }) => {
  await page.goto('/search');
  await expect(field(page)).toBeFocused();
  await expect(button(page, 'Pilates')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pilates').click();
  await tab(page, 'Sound').click();
  await expect(heading(page, "Nothing found for 'Pilates'")).toBeVisible();
  await button(page, 'Show all results').click();
  await expect(button(page, /, Pilates · /).first()).toBeVisible();

  await field(page).fill('<b>zzz</b> & 100%');
  await expect(page).toHaveURL(/zzz/);
  await page.reload();
  await expect(heading(page, "Nothing found for '<b>zzz</b> & 100%'")).toBeVisible();
});
