import type { Page } from '@playwright/test';
import type { Stage } from './stage';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const checkbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Opens a drawer entry at phone width. */
export async function openFromMenu(page: Page, name: string) {
  await button(page, 'Open menu').click();
  await page.getByRole('link', { name, exact: true }).click();
}

/** Fills in the open sign-up or sign-in form, with the code from the inbox. */
export async function answerCode(page: Page, stage: Pick<Stage, 'inbox'>, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await button(page, 'Send code').click();
  await page
    .getByRole('textbox', { name: 'Six-digit code' })
    .fill((await stage.inbox?.codeFor(email)) ?? '');
}

/** Cuts the browser off from the API alone, as a phone app is: it still has its own code. */
export async function cutOff(page: Page) {
  await page.context().route('**/api/**', (route) => route.abort());
  return () => page.context().unrouteAll();
}
