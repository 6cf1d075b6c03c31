import { randomUUID } from 'node:crypto';
import type { ItemInput, Stored } from '@fernhour/domain/editor';
import type { Page } from '@playwright/test';
import { anItemInput } from '../../domain/test/inputs';
import { test as base, DESKTOP, expect } from './fixtures';
import type { Member, Stage } from './stage';
import { answerCode, button, heading } from './steps';

export async function enterCode(page: Page, stage: Stage, email: string) {
  await answerCode(page, stage, email);
  await page.keyboard.press('Enter');
}

export const test = base.extend<{ editor: Member }>({
  viewport: DESKTOP,
  // A worker fixture of their own gives these tests their own workers, and so a library to change.
  stage: [({ stage }, provide) => provide(stage), { scope: 'worker' }],
  /** A new editor, signed in to the console on the test's page. */
  editor: async ({ page, stage }, provide) => {
    const editor = await stage.addMember({ role: 'editor' });
    await page.goto('/console/trainers');
    await enterCode(page, stage, editor.email);
    await expect(heading(page, 'Trainers')).toBeVisible();
    await provide(editor);
  },
});

export const addItem = (editor: Member, fields: Partial<ItemInput>) =>
  editor.api<Stored<ItemInput>>('PUT', `/editor/items/${randomUUID()}`, {
    version: 0,
    values: anItemInput(fields),
  });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const press = (page: Page, name: string) => button(page, name).last().click();

export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: new RegExp(` ${label}$`) }).click();
  await page.getByRole('option', { name: option, exact: true }).click();
}

export async function save(page: Page) {
  await press(page, 'Save');
  await expect(page.getByText('All changes saved')).toBeVisible();
}

export const upload = (page: Page, label: string, name: string, buffer: Buffer) =>
  page
    .getByRole('group', { name: label })
    .locator('input[type=file]')
    .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
