import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { contentItems } from '@fernhour/server/catalogue/tables';
import { clip, picture, tone } from '@fernhour/server/test/media';
import type { Page } from '@playwright/test';
import { like } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { press, test } from './support/console';
import { expect } from './support/fixtures';

const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

const chooseSheet = (page: Page, content: string | Buffer, name = 'sheet.csv') =>
  page
    .locator('input[type=file]')
    .first()
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });

/** Writes the files to a folder, and gives a function that drags that folder onto the page. */
async function folderOf(page: Page, files: Record<string, string | Buffer>) {
  const folder = test.info().outputPath('takes');
  await mkdir(folder);
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  return async () => {
    const { x = 0, y = 0 } = (await page.getByText('Drop a media folder here').boundingBox()) ?? {};
    const chrome = await page.context().newCDPSession(page);
    const data = { items: [], files: [folder], dragOperationsMask: 1 };
    for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
      await chrome.send('Input.dispatchDragEvent', { type, x, y, data });
    }
  };
}

test.beforeEach(async ({ page, editor }) => {
  await expect(page.getByText(editor.email)).toBeVisible();
  await page.goto('/console/import');
});

test('a dropped folder with its sheet becomes hidden items with ready media, once', async ({
  page,
  stage,
}) => {
  const drop = await folderOf(page, {
    'plan.csv':
      'Title;Type;Media;Cover\nSpring Settle;Meditation;SETTLE.wav;fern\nSpring Loosen;Warm-up;loosen.mp4;fern.png',
    'settle.wav': await tone(3),
    'loosen.mp4': await clip('160x90', 2),
    'fern.png': await picture().png().toBuffer(),
    'spare.wav': 'unused',
  });
  await drop();
  await expect(page.getByText('3 of 4 files matched')).toBeVisible();
  await expect(page.getByRole('row', { name: /spare\.wav/ })).toContainText('Not used');
  await expect(region(page, 'Changes')).toContainText('Spring Loosen');
  await expectAccessible(page);

  await press(page, 'Upload 3 files and import');
  await expect(page.getByText('2 added, 0 changed')).toBeVisible();
  const { title } = contentItems;
  await expect
    .poll(
      async () =>
        stage.context.db.select().from(contentItems).where(like(title, 'Spring %')).orderBy(title),
      { timeout: 60_000 },
    )
    .toMatchObject(
      [2, 3].map((durationSec) => ({ durationSec, published: false, mediaId: expect.any(String) })),
    );

  await press(page, 'Import another sheet');
  await drop();
  await expect(page.getByText('There is nothing to import')).toBeVisible();
});

test('an upload that stops says why, and after a reload sends only the rest', async ({ page }) => {
  const sheet = 'title,type,media\nLong Take,Meditation,long.wav';
  const drop = await folderOf(page, {
    'plan.csv': sheet,
    'long.wav': await tone(200),
  });
  const offsets: number[] = [];
  await page.route('**/api/editor/uploads/*', (route) => {
    const offset = route.request().headers()['upload-offset'];
    return offset && offsets.push(Number(offset)) === 2
      ? route.fulfill({ status: 507 })
      : route.continue();
  });

  await chooseSheet(page, sheet);
  await expect(page.getByText('Now add the media folder')).toBeVisible();
  await drop();
  await press(page, 'Upload 1 file and import');
  await expect(page.getByRole('alert')).toContainText('long.wav: The server’s media disk is full');

  await page.reload();
  await drop();
  await press(page, 'Upload 1 file and import');
  await expect(page.getByText('1 added')).toBeVisible();
  expect(offsets).toEqual([0, 16e6, 16e6]);
});

test('errors are listed by row and column, and an unreadable sheet says why', async ({ page }) => {
  await chooseSheet(page, 'title,type,duration\nFine,Sound,\nToo Brief,Workout,14:59');
  await expect(region(page, 'Errors').getByRole('cell')).toHaveText([
    '3',
    'duration',
    /15:00 to 30:00/,
  ]);
  await expect(page.getByRole('button', { name: /^Import \d/ })).toBeHidden();
  await expectAccessible(page);

  await chooseSheet(page, Buffer.from('title,type\nCafé,Sound', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
});

test('an ambiguous date order is asked for', async ({ page }) => {
  await chooseSheet(page, 'date,text\n03/04/2091,I take the long view.');
  await page
    .getByRole('radiogroup', { name: 'Which day is 03/04/2091?' })
    .getByText('3 April 2091')
    .click();
  await expect(region(page, 'Changes')).toContainText('2091-04-03');
  await press(page, 'Import 1 row');
  await expect(page.getByText('1 added')).toBeVisible();
});

test('the library’s export changes nothing, and a template downloads', async ({ page }) => {
  const download = async (button: string) => {
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
    return readFile(await file.path());
  };
  await chooseSheet(page, await download('Export items'), 'items.xlsx');
  await expect(page.getByText('There is nothing to import')).toBeVisible();

  const templates = region(page, 'Templates and export');
  for (const choice of ['Recipes', 'CSV'])
    await templates.getByText(choice, { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Export recipes' })).toBeVisible();
  expect(String(await download('Download template'))).toContain('"title","meal","prep"');
});
