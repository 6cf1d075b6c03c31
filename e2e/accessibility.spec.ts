import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import type { ContentSummary } from '@fernhour/domain';
import { contentItems, recipes, trainers } from '@fernhour/server/catalogue/tables';
import type { Locator, Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import type * as Routes from '../app/src/navigation/routes';
import { expectAccessible } from './support/axe';
import { test as base, expect } from './support/fixtures';
import { expectSoundLayout } from './support/layout';
import { addPlaylist, addSession, itemTitled } from './support/library';
import { setSpeed, watchMedia } from './support/media';
import { expectSilence, playheadPasses } from './support/player';
import type { Member, MemberOptions } from './support/stage';
import { button, heading } from './support/steps';

// Node reads the app's files as CommonJS.
const { ROUTE_NAMES, ROUTES }: typeof Routes = createRequire(import.meta.url)(
  '../app/src/navigation/routes',
);
type ByRoute<Value> = Partial<Record<Routes.RouteName, Value>>;

const awkward = (name: string, length: number) =>
  `<img src=x><b>${name}</b>&amp;`.padEnd(length, 'W');
const TITLE = awkward('title', 120);
const TRAINER = awkward('trainer', 80);
const RECIPE = awkward('recipe', 120);
const PLAYLIST = awkward('playlist', 60);
const REMINDER = awkward('label', 40);

// A worker fixture of their own gives these tests their own workers, and so a library to change.
const test = base.extend<object, { renamed: { item: ContentSummary; recipeId: string } }>({
  renamed: [
    async ({ stage }, provide) => {
      const { id, trainerId } = await itemTitled(stage, 'Feet on the Floor');
      const recipeId = (await stage.catalogue()).recipes[0]?.id ?? '';
      await stage.context.db.transaction(async (db) => {
        await db.update(contentItems).set({ title: TITLE }).where(eq(contentItems.id, id));
        await db.update(recipes).set({ title: RECIPE }).where(eq(recipes.id, recipeId));
        await db
          .update(trainers)
          .set({ name: TRAINER })
          .where(eq(trainers.id, trainerId ?? ''));
      });
      await expect(() => itemTitled(stage, TITLE)).toPass();
      await provide({ item: await itemTitled(stage, TITLE), recipeId });
    },
    { scope: 'worker' },
  ],
});

test.use({ contextOptions: { reducedMotion: 'reduce' } });

interface Visit {
  /** A subscriber with a full library, unless given. */
  as?: MemberOptions | 'visitor';
  /** Names that must appear letter for letter. */
  shows?: string[];
  /** Buttons that each open a sheet or a dialog. */
  sheets?: (string | RegExp)[];
}

/** Every route is visited, listed here or not. */
const VISITS: ByRoute<Visit> = {
  Welcome: { as: 'visitor' },
  SignUp: { as: 'visitor' },
  SignIn: { as: 'visitor' },
  Onboarding: { as: { onboarded: false } },
  Paywall: { as: { subscription: 'expired' }, shows: ['Three-monthly'] },
  Home: { shows: ['Your week'] },
  Routine: { sheets: [/^Swap /] },
  Meditate: { shows: [TITLE, TRAINER] },
  Sleep: { sheets: ['Set up bedtime'] },
  Search: { shows: [TRAINER] },
  Item: { shows: [TITLE, TRAINER], sheets: ['Add to playlist'] },
  Player: { shows: [TITLE, TRAINER] },
  Recipe: { shows: [RECIPE] },
  Cook: { shows: [RECIPE], sheets: ['Ingredients'] },
  Playlists: { shows: [PLAYLIST], sheets: ['New playlist'] },
  Playlist: {
    shows: [PLAYLIST, TITLE],
    sheets: ['Add items', 'Playlist options', /^Options for/],
  },
  Favourites: { shows: [TITLE] },
  Progress: { shows: [TITLE] },
  Reminders: { shows: [REMINDER], sheets: [/^Edit /] },
  Settings: { sheets: [/Default video quality/, 'Delete account'] },
};

/** Fills a member's library with the item, and gives the id of the playlist. */
async function furnish(member: Member, item: ContentSummary) {
  const reminder = { time: '07:30', weekdays: [1], kind: 'custom', label: REMINDER, enabled: true };
  await member.api('PUT', `/reminders/${randomUUID()}`, reminder);
  await member.api('PUT', `/favorites/content/${item.id}`, {});
  await addSession(member, item, new Date(Date.now() - 3_600_000));
  return (await addPlaylist(member, PLAYLIST, [item])).split('/').at(-1);
}

async function inspect(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.locator('img[src=x], b')).toHaveCount(0);
  await expectSoundLayout(page);
}

for (const name of ROUTE_NAMES) {
  test(`${name} passes axe, fits every width and keeps markup as text`, async ({
    page,
    signIn,
    renamed: { item, recipeId },
  }) => {
    const { as, shows = [], sheets = [] } = VISITS[name] ?? {};
    const ids: ByRoute<string> = {
      Item: item.id,
      Recipe: recipeId,
      Cook: recipeId,
    };
    if (as !== 'visitor') {
      const email = `${randomUUID().replaceAll('-', 'w')}@a-rather-long-domain.fernhour.test`;
      ids.Playlist = await furnish(await signIn({ email, ...as }), item);
    }

    const path = `/${ROUTES[name].path.replace(':id', ids[name] ?? ':id')}`;
    expect(path, 'a value for each part of the path').not.toContain(':');
    await page.goto(name === 'Player' ? `/item/${item.id}` : path);
    if (name === 'Player') await button(page, 'Play').click();
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    for (const text of shows)
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await inspect(page);
    await expect(page).toHaveURL(path);

    for (const opener of sheets) {
      await button(page, opener).first().click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await inspect(page);
      await expect(page.getByRole('dialog'), 'the sheet outlasts a resize').toBeVisible();
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });
}

/** Tabs on until the control has the focus, then presses a key on it. */
async function byKeys(control: Locator, key = 'Enter') {
  const { keyboard } = control.page();
  const focused = () => control.evaluate((element) => element === document.activeElement);
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < 60 && !(await focused()); tabs++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test('the keyboard alone signs up, plays, minimises and reaches Progress', async ({
  page,
  stage,
}) => {
  const email = 'keys@fernhour.test';
  await watchMedia(page);
  await page.goto('/');
  await byKeys(button(page, 'Sign up'));
  await expect(page.getByLabel('E-mail address')).toBeFocused();
  await page.keyboard.type(`${email}\n`);
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type((await stage.inbox?.codeFor(email)) ?? '');

  await byKeys(page.getByRole('checkbox', { name: /Ease stress/ }), 'Space');
  await byKeys(button(page, 'Continue'));
  await byKeys(page.getByRole('radio', { name: /15 minutes/ }), 'Space');
  await byKeys(button(page, 'Continue'));
  await byKeys(page.getByRole('radio', { name: /Evening/ }), 'Space');
  await expect(page.getByLabel('Time')).toHaveValue('21:00');
  await expectAccessible(page);
  await byKeys(button(page, 'Remind me daily'));
  await byKeys(button(page, 'Not now'));

  await byKeys(button(page, 'Meditate'));
  await expect(heading(page, 'Meditate')).toBeVisible();
  await byKeys(button(page, /^One Quiet Minute, /));
  await setSpeed(page, 8);
  await byKeys(button(page, 'Play'));
  await playheadPasses(page, 15);
  await page.keyboard.press('Space');
  await expectSilence(page);
  await byKeys(button(page, 'Minimise'));
  await expect(button(page, 'Open player: One Quiet Minute')).toBeVisible();

  await byKeys(button(page, 'Back'));
  await byKeys(button(page, 'Open menu'));
  await byKeys(page.getByRole('link', { name: 'Progress' }));
  await expect(button(page, /^One Quiet Minute, .* not finished$/)).toBeVisible();
  await expectSoundLayout(page);
});

test('the drawer takes the focus, and Escape closes it and gives the focus back', async ({
  page,
}) => {
  await page.goto('/favourites');
  await byKeys(button(page, 'Open menu'));
  await expect(page.getByRole('navigation')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Home' })).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(button(page, 'Open menu')).toBeFocused();
  await expectSoundLayout(page);
});

test('the whole page turns dark with the device, even in the middle of a render', async ({
  page,
}) => {
  await page.goto('/routine');
  const icon = button(page, 'Back').locator('[dir=auto]');
  await expect(icon).toHaveCSS('color', 'rgb(38, 39, 41)');
  await expect(page.getByRole('radio')).toHaveCount(4);
  // Renders between frames, as a playing session or a tab in the background does.
  await page.getByRole('radio').evaluateAll((needs: HTMLElement[]) => {
    let turn = 0;
    setInterval(() => needs[turn++ % needs.length]?.click());
  });
  for (const colorScheme of ['dark', 'light', 'dark', 'light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(icon).toHaveCSS(
      'color',
      colorScheme === 'dark' ? 'rgb(250, 250, 250)' : 'rgb(38, 39, 41)',
    );
  }
});
