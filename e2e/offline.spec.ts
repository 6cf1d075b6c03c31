import type { SessionPage } from '@fernhour/domain';
import { tokens } from '@fernhour/server/accounts/tables';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { DESKTOP, expect, test } from './support/fixtures';
import { addPlaylist, createPlaylist, itemTitled, playlistNames } from './support/library';
import type { Stage } from './support/stage';
import { answerCode, button, cutOff } from './support/steps';

test.use({ viewport: DESKTOP, timezoneId: 'UTC' });

const open = (page: Page, name: string) => page.getByRole('link', { name, exact: true }).click();
const waiting = (page: Page) => page.getByRole('status').filter({ hasText: 'waiting to sync' });

async function openPlaylists(page: Page) {
  await page.goto('/playlists');
  await expect(button(page, 'New playlist')).toBeVisible();
}

async function makePlaylist(page: Page, name: string) {
  await createPlaylist(page, name);
  await button(page, 'Back').click();
}

async function signInByCode(page: Page, stage: Stage, email: string) {
  await button(page, 'Sign in').click();
  await answerCode(page, stage, email);
}

test('Acceptance check 10: a favourite made in airplane mode reaches the website after reconnecting', async ({
  page,
  context,
  browser,
  stage,
  signIn,
}) => {
  const member = await signIn();
  const website = await (await browser.newContext()).newPage();
  await member.signIn(website);
  await page.goto(`/item/${(await itemTitled(stage, 'Unclench')).id}`);
  await expect(button(page, 'Add to favourites')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add to favourites').click();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
  await expect(waiting(page)).toContainText('1 change');
  await website.goto('/favourites');
  await expect(website.getByText('Keep what you love here')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => member.api('GET', '/favorites')).toHaveLength(1);
  await expect(waiting(page)).toBeHidden();
  await website.reload();
  await expect(button(website, /^Unclench, /)).toBeVisible();
  await website.context().close();
});

test('with no server the app starts on its cached library, and edits outlast a restart', async ({
  page,
  stage,
  signIn,
}) => {
  const member = await signIn();
  const [recipe] = (await stage.catalogue()).recipes;
  await member.api('PUT', `/favorites/content/${(await itemTitled(stage, 'Unclench')).id}`, {});
  await member.api('PUT', `/favorites/recipe/${recipe?.id}`, {});
  await openPlaylists(page);

  const reconnect = await cutOff(page);
  await page.goto('/favourites');
  await expect(button(page, /^Unclench, .* min$/), 'still unlocked').toBeVisible();
  await button(page, 'Remove Unclench from favourites').click();
  await button(page, 'Undo').click();
  await button(page, `Remove ${recipe?.title} from favourites`).click();
  await page.reload();
  await expect(waiting(page)).toContainText('3 changes');
  await expect(button(page, /from favourites$/)).toHaveCount(1);
  await expectAccessible(page);

  await reconnect();
  await expect(waiting(page)).toBeHidden({ timeout: 60_000 });
  expect(await member.api('GET', '/favorites')).toMatchObject([{ itemKind: 'content' }]);
});

test('a playlist made offline keeps both when its name has been taken meanwhile', async ({
  page,
  signIn,
}) => {
  const member = await signIn();
  await openPlaylists(page);
  const reconnect = await cutOff(page);
  await makePlaylist(page, 'Evening');
  await addPlaylist(member, 'evening');
  await reconnect();
  await expect(page.getByText('so this one is now “Evening (2)”')).toBeVisible();
  await expect(button(page, /^evening.*, 0 items$/i)).toHaveCount(2);
  expect(await playlistNames(member)).toEqual(['evening', 'Evening (2)']);
});

test('two tabs share one outbox, and one sends what the other left', async ({
  page,
  context,
  signIn,
}) => {
  const member = await signIn();
  const other = await context.newPage();
  await Promise.all([page, other].map(openPlaylists));
  const reconnect = await cutOff(page);
  await Promise.all([makePlaylist(page, 'First'), makePlaylist(other, 'Second')]);
  for (const tab of [page, other]) await expect(button(tab, /, 0 items$/)).toHaveCount(2);

  await other.close();
  await reconnect();
  await expect.poll(async () => (await playlistNames(member)).sort()).toEqual(['First', 'Second']);
});

test('a session that is playing when its tab closes is kept', async ({ page, stage, signIn }) => {
  const member = await signIn();
  await addPlaylist(member, 'Calm', [await itemTitled(stage, 'Unclench')]);
  await openPlaylists(page);
  await page.route('**/api/sessions', (route) => route.abort());
  await button(page, 'Play Calm').click();
  await expect(page.getByText(/^0:(0[6-9]|[1-5]\d)$/)).toBeVisible();

  const next = await page.context().newPage();
  await page.close({ runBeforeUnload: true });
  await next.goto('/progress');
  await expect(button(next, /^Unclench, \d+ sec of 12 min/)).toHaveCount(1);
  await expect
    .poll(async () => (await member.api<SessionPage>('GET', '/sessions')).items)
    .toHaveLength(1);
});

test("one account's things are never shown to the next or sent as it, in any tab", async ({
  page,
  context,
  stage,
  signIn,
}) => {
  const [first, second] = [await signIn(), await stage.addMember()];
  await addPlaylist(first, 'Private');
  const other = await context.newPage();
  await Promise.all([page, other].map(openPlaylists));
  const reconnect = await cutOff(page);
  await makePlaylist(other, 'Unsent');

  await open(page, 'Settings');
  const lastTry = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/signout'),
  );
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(other, 'Look around')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /"Private"|@fernhour\.test/,
  );

  await lastTry;
  await reconnect();
  await signInByCode(page, stage, second.email);
  await open(other, 'Playlists');
  await expect(other.getByText('Create your first playlist')).toBeVisible();
  await makePlaylist(other, 'Mine');
  await expect.poll(() => playlistNames(second)).toEqual(['Mine']);
  expect(await playlistNames(first)).toEqual(['Private']);

  await first.signIn(page);
  await expect.poll(() => playlistNames(first)).toEqual(['Private', 'Unsent']);
  expect(await playlistNames(second)).toEqual(['Mine']);
});

test('a 401 returns to Welcome, and the refused write is sent after signing in again', async ({
  page,
  stage,
  signIn,
}) => {
  const { id, email } = await signIn();
  await openPlaylists(page);
  await stage.context.db.delete(tokens).where(eq(tokens.userId, id));
  await createPlaylist(page, 'Evening');
  await expect(button(page, 'Look around')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('account'))).toBeNull();

  await signInByCode(page, stage, email);
  const member = await stage.addMember({ email });
  await expect.poll(() => playlistNames(member)).toEqual(['Evening']);
});
