import { formatClock } from '@fernhour/domain';
import { clip, picture } from '@fernhour/server/test/media';
import type { Locator } from '@playwright/test';
import { addItem, choose, field, press, save, test, upload } from './support/console';
import { expect } from './support/fixtures';
import { watchMedia } from './support/media';
import { playheadPasses } from './support/player';
import { button, heading } from './support/steps';

const PROCESSING = { timeout: 90_000 };

const heightOf = (video: Locator) =>
  video.evaluate((element: HTMLVideoElement) => element.videoHeight);

test('an editor publishes a video, a member plays it at two qualities, and hiding ends that', async ({
  page,
  context,
  stage,
  editor,
}) => {
  test.slow();
  await page.goto('/console/items/new');
  await field(page, 'Title').fill('Kestrel Warm-Up');
  await choose(page, 'Type', 'Warm-up');
  await upload(page, 'Recording', 'kestrel.mp4', await clip('1280x720', 90));
  await upload(page, 'Cover', 'kestrel.png', await picture().png().toBuffer());
  await expect(field(page, 'Length')).toHaveValue('1:30', PROCESSING);

  const preview = page.getByLabel('Video preview');
  await expect.poll(() => heightOf(preview), PROCESSING).toBeGreaterThan(0);
  for (const [second, exercise] of [
    [75, 'Side steps'],
    [0, 'Arm circles'],
  ] as const) {
    await preview.evaluate((video: HTMLVideoElement, to) => (video.currentTime = to), second);
    await press(page, `Add marker at ${formatClock(second)}`);
    await expect(field(page, 'Marker 1 exercise')).toBeFocused();
    await page.keyboard.type(exercise);
  }
  await page.getByRole('switch', { name: 'Published' }).press('Space');
  await save(page);
  await expect(page.getByRole('region', { name: 'History' })).toContainText(editor.email);

  const member = await stage.addMember({ videoQuality: '480' });
  const path = `/content/${page.url().split('/').at(-1)}`;
  expect(await member.api('GET', path)).toMatchObject({
    segments: [
      { startSec: 0, label: 'Arm circles' },
      { startSec: 75, label: 'Side steps' },
    ],
  });

  const app = await context.newPage();
  await watchMedia(app);
  await member.signIn(app);
  await app.goto('/search');
  await app.getByRole('searchbox').fill('kestrel');
  await button(app, /^Kestrel Warm-Up/).click();
  await button(app, 'Play').click();
  await playheadPasses(app, 0);
  await expect(heading(app, 'Arm circles')).toBeVisible();
  const video = app.locator('video');
  expect(await heightOf(video)).toBe(480);

  await button(app, /^Video quality/).press('Enter');
  await app.getByRole('radio', { name: /^720p/ }).click();
  await expect.poll(() => heightOf(video)).toBe(720);
  await playheadPasses(
    app,
    await video.evaluate((element: HTMLVideoElement) => element.currentTime + 1),
  );
  await app.close();

  await page.getByRole('switch', { name: 'Published' }).press('Space');
  await save(page);
  await expect(member.api('GET', `${path}/media`)).rejects.toThrow('404');
});

test('a corrupt file fails clearly, and library health leads to it', async ({ page, editor }) => {
  const { id } = await addItem(editor, { title: 'Broken Take' });
  await page.goto(`/console/items/${id}`);
  await upload(page, 'Recording', 'broken.mp3', Buffer.from('This is no recording.'));
  const failure = page.getByRole('group', { name: 'Recording' }).getByRole('alert');
  await expect(page.getByText('Failed', { exact: true })).toBeVisible(PROCESSING);
  const reason = await failure.innerText();
  await expect(page.getByRole('switch', { name: 'Published' })).toBeDisabled();
  await save(page);

  await page.getByRole('link', { name: 'Library health' }).click();
  const finding = page
    .getByRole('region', { name: 'Failed media' })
    .getByRole('link', { name: 'Broken Take' });
  await expect(finding).toContainText(reason);
  await finding.click();
  await press(page, 'Remove');
  await save(page);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Failed media' })).toBeVisible();
  await expect(finding).toBeHidden();
});
