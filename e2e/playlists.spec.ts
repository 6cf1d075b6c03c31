import type { ContentSummary, Playlist } from '@fernhour/domain';
import { contentItems } from '@fernhour/server/catalogue/tables';
import type { Locator, Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { addPlaylist, createPlaylist, itemTitled, playlistNames } from './support/library';
import type { Member } from './support/stage';
import { button, heading } from './support/steps';

const rows = (page: Page) => button(page, /^Options for /);
const titlesShown = (page: Page) =>
  rows(page).evaluateAll((all) => all.map((row) => row.ariaLabel?.replace('Options for ', '')));
const edgesOf = (part: Locator) =>
  part.evaluate((element): DOMRect => element.getBoundingClientRect().toJSON());

/** The playlist's order on the server, as places in `items`. */
async function storedOrder({ api }: Member, items: ContentSummary[]) {
  const [playlist] = await api<Playlist[]>('GET', '/playlists');
  return playlist?.items.map(({ contentId }) => items.findIndex(({ id }) => id === contentId));
}

test('Acceptance check 4: the last playlist stays fully visible above the minimised player', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  await addPlaylist(member, 'Rain', [await itemTitled(stage, 'Steady Rain')]);
  for (let count = 2; count <= 20; count++) await addPlaylist(member, `List ${count}`);
  await page.goto('/playlists');
  await button(page, 'Play Rain').click();
  await button(page, 'Minimise').click();

  const bar = page.getByRole('region', { name: 'Minimised player' });
  const last = button(page, 'List 20, 0 items');
  await expect(bar).toBeVisible();
  await expectAccessible(page);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 1000 });
    expect((await edgesOf(last)).bottom).toBeLessThanOrEqual((await edgesOf(bar)).top);
  }).toPass();
});

test('Acceptance check 6: create "Evening", add two items and filter by a title word', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/playlists');
  await expect(page.getByText('Create your first playlist')).toBeVisible();
  await createPlaylist(page, 'Evening');

  await button(page, 'Add items').click();
  for (const title of ['Steady Rain', 'Lion’s Breath']) {
    await page.getByRole('textbox', { name: 'Search the library' }).fill(title);
    await page.getByRole('checkbox', { name: `${title},` }).check();
  }
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect.poll(() => titlesShown(page)).toEqual(['Steady Rain', 'Lion’s Breath']);
  await expectAccessible(page);

  const filter = page.getByRole('textbox', { name: 'Filter this playlist' });
  await filter.fill('rain');
  await expect.poll(() => titlesShown(page)).toEqual(['Steady Rain']);
  await filter.fill("lion's");
  await expect.poll(() => titlesShown(page)).toEqual(['Lion’s Breath']);
  await expect(page.getByTestId('drag-handle'), 'a filtered list cannot be dragged').toHaveCount(0);
  await filter.fill('zebra');
  await expect(page.getByText("Nothing found for 'zebra'")).toBeVisible();

  await page.reload();
  await expect.poll(() => titlesShown(page)).toEqual(['Steady Rain', 'Lion’s Breath']);
});

test('Acceptance check 7: "evening" is refused when "Evening" exists', async ({ page, signIn }) => {
  const member = await signIn();
  await addPlaylist(member, 'Evening');
  await page.goto('/playlists');
  await createPlaylist(page, 'evening');
  await expect(page.getByRole('alert')).toHaveText('Name already used');
  expect(await playlistNames(member)).toEqual(['Evening']);
});

test('a playlist is renamed, then deleted after a question', async ({ page, signIn }) => {
  const member = await signIn();
  await addPlaylist(member, 'Evening');
  await page.goto('/playlists');
  await button(page, 'Options for Evening').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Playlist name' }).fill(' EVENING ');
  await page.keyboard.press('Enter');
  await expect.poll(() => playlistNames(member)).toEqual(['EVENING']);

  await button(page, 'EVENING, 0 items').click();
  await button(page, 'Playlist options').click();
  await button(page, 'Delete playlist').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Create your first playlist')).toBeVisible();
  await expect.poll(() => playlistNames(member)).toEqual([]);
});

test("an item's page adds it to a new playlist and to an existing one", async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  const { id } = await itemTitled(stage, 'Unclench');
  await addPlaylist(member, 'Evening');
  await page.goto(`/item/${id}`);
  await button(page, 'Add to playlist').click();
  await page.getByRole('checkbox', { name: 'Evening' }).check();
  await createPlaylist(page, 'Lunch break');
  const items = [{ contentId: id }];
  await expect
    .poll(() => member.api('GET', '/playlists'))
    .toMatchObject([
      { name: 'Evening', items },
      { name: 'Lunch break', items },
    ]);
});

test('the keyboard moves a row, and Undo puts a removed row back in its place', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  const items = (await stage.catalogue()).content.slice(0, 4);
  await page.goto(await addPlaylist(member, 'Evening', items));
  await rows(page).first().press('Enter');
  await button(page, 'Move down').press('Enter');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Position 3 of 4')).toBeVisible();
  await expect.poll(() => storedOrder(member, items)).toEqual([1, 2, 0, 3]);

  await button(page, 'Remove from playlist').press('Enter');
  await expect(rows(page)).toHaveCount(3);
  await button(page, 'Undo').click();
  await expect
    .poll(() => titlesShown(page))
    .toEqual([1, 2, 0, 3].map((place) => items[place]?.title));
});

test('Play all skips hidden and locked items, which stay in the list', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn({ subscription: 'expired' });
  const hidden = await itemTitled(stage, 'Lights Out');
  const locked = await itemTitled(stage, 'Unclench');
  const mixed = await addPlaylist(member, 'Mixed', [
    locked,
    hidden,
    await itemTitled(stage, 'Steady Rain'),
  ]);
  const unplayable = await addPlaylist(member, 'Unplayable', [locked, hidden]);
  const publish = (published: boolean) =>
    stage.context.db.update(contentItems).set({ published }).where(eq(contentItems.id, hidden.id));

  await publish(false);
  try {
    await page.goto(unplayable);
    await button(page, 'Play all').click();
    await expect(page).toHaveURL('/subscribe');

    await page.goto(mixed);
    await expect.poll(() => titlesShown(page)).toEqual(['Unclench', 'Unavailable', 'Steady Rain']);
    await expect(button(page, /^Unclench, .*locked$/)).toBeVisible();
    await expect(page.getByText('2 items will be skipped')).toBeVisible();
    await button(page, 'Play all').click();
    await expect(heading(page, 'Steady Rain')).toBeVisible();
  } finally {
    await publish(true);
  }
});

test.describe('dragging', () => {
  test.use({ hasTouch: true });

  /** Presses at a point, moves straight down by `distance` and lets go. */
  async function swipe(
    page: Page,
    source: 'mouse' | 'touch',
    { x, y }: { x: number; y: number },
    distance: number,
  ) {
    const browser = await page.context().newCDPSession(page);
    const send = (phase: 0 | 1 | 2, y: number) =>
      source === 'touch'
        ? browser.send('Input.dispatchTouchEvent', {
            type: (['touchStart', 'touchMove', 'touchEnd'] as const)[phase],
            touchPoints: [{ x, y }],
          })
        : browser.send('Input.dispatchMouseEvent', {
            type: (['mousePressed', 'mouseMoved', 'mouseReleased'] as const)[phase],
            button: 'left',
            x,
            y,
          });
    await send(0, y);
    for (let step = 1; step <= 20; step++) {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await send(1, y + (distance * step) / 20);
    }
    await send(2, y + distance);
  }

  for (const source of ['mouse', 'touch'] as const) {
    test(`a row far down the list is dragged by ${source}`, async ({ page, stage, signIn }) => {
      const member = await signIn();
      const items = (await stage.catalogue()).content.slice(0, 12);
      await page.goto(await addPlaylist(member, 'Long', items));
      const handles = page.getByTestId('drag-handle');
      await expect(handles).toHaveCount(12);
      await swipe(page, 'touch', { x: 150, y: 780 }, -650);
      await expect(handles.last(), 'the rest of a row scrolls the list').toBeInViewport({
        ratio: 1,
      });

      async function drag(from: number, to: number) {
        // After a drop the list resets itself in idle time, which would end a drag begun sooner.
        await page.evaluate(() => new Promise((idle) => requestIdleCallback(() => idle(null))));
        await handles.nth(from).hover();
        const [start, end] = [await edgesOf(handles.nth(from)), await edgesOf(handles.nth(to))];
        await swipe(page, source, { x: start.x + 20, y: start.y + 40 }, end.y - start.y);
      }
      const tail = async () => (await storedOrder(member, items))?.slice(7);
      await drag(7, 9);
      await expect.poll(tail).toEqual([8, 9, 7, 10, 11]);
      await drag(11, 8);
      await expect.poll(tail).toEqual([8, 11, 9, 7, 10]);
    });
  }
});
