import type { Snapshot } from '@fernhour/domain';
import { recipes } from '@fernhour/server/catalogue/tables';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { DESKTOP, expect, test } from './support/fixtures';
import type { Stage } from './support/stage';
import { button, checkbox, cutOff, heading } from './support/steps';

const ingredient = (page: Page, name: string) =>
  page.getByRole('listitem').filter({ hasText: name });
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function pathOf(stage: Stage, title: string) {
  return `/recipe/${(await stage.catalogue()).recipes.find((recipe) => recipe.title === title)?.id}`;
}

test('Eat has a shelf for each meal, and filters that survive Back', async ({ page, stage }) => {
  const quick = (await stage.catalogue()).recipes.filter(
    ({ mealType, prepMin }) => mealType === 'breakfast' && prepMin <= 10,
  );
  await page.goto('/eat');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Breakfast',
    'Lunch',
    'Dinner',
    'Snack',
  ]);
  await expectAccessible(page);
  await button(page, 'See all: Breakfast').click();
  await checkbox(page, 'Up to 10 min').click();
  await button(page, /^Açaí Berry Bowl, /).click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/eat?meal=breakfast&minutes=10');
  await expect(button(page, /Serves/)).toHaveCount(quick.length);
});

test('quantities follow the servings into cook mode, which shows one step at a time with the screen awake', async ({
  page,
  stage,
}) => {
  // Headless Chromium has no screen to keep on, and refuses the real lock.
  await page.addInitScript(`navigator.wakeLock.request = async () => {
    window.awake = true;
    return { release: async () => (window.awake = false) };
  }`);
  await page.goto(`${await pathOf(stage, 'Açaí Berry Bowl')}?servings=-1`);
  await expect(ingredient(page, 'Blueberries')).toHaveText(/1 cup$/);
  await button(page, 'More servings').click();
  await expect(ingredient(page, 'Blueberries')).toContainText('1½ cups');
  await expectAccessible(page);

  await button(page, 'Start cooking').click();
  const cooking = page.getByRole('main');
  await expect(heading(page, 'Step 1 of 4')).toBeVisible();
  await expect(cooking).toContainText('Run the açaí packet');
  await expect(cooking).not.toContainText('Add one banana');
  await expect.poll(() => page.evaluate('window.awake')).toBe(true);
  await button(page, 'Next step').click();
  await expect(cooking).toContainText('Add one banana');
  await page.keyboard.press('ArrowRight');
  await expect(heading(page, 'Step 3 of 4')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Ingredients').click();
  await expect(ingredient(page, 'Milk')).toContainText('¾ cup');
  await button(page, 'Close').click();
  await button(page, 'Next step').click();
  await button(page, 'Finish').click();
  await expect(button(page, 'Start cooking')).toBeVisible();
  await expect.poll(() => page.evaluate('window.awake')).toBe(false);
});

test('markdown renders no HTML, remote image or script link', async ({ page, stage }) => {
  const id = crypto.randomUUID();
  const stepsMd = [
    `1. <img src="${stage.url}/beacon" onerror="console.error(1)"> <script>console.error(2)</script>`,
    `2. ![A hot pan](${stage.url}/beacon)`,
    `3. [Run](javascript:console.error(3)) [Read](data:text/html,x) [Tips](${stage.url}/tips)`,
  ].join('\n');
  const fields = { title: '<i>Toast</i>', prepMin: 5, servings: 1, free: true, published: true };
  const ingredients = [{ qty: '<b>1</b>', item: 'bread' }];
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await stage.context.db
    .insert(recipes)
    .values({ id, mealType: 'snack', stepsMd, ingredients, ...fields });
  try {
    await page.setViewportSize(DESKTOP);
    await page.goto(`/recipe/${id}`);
    const main = page.getByRole('main');
    for (const text of [
      '<i>Toast</i>',
      '<b>1</b>',
      '<script>console.error(2)</script>',
      'A hot pan',
    ])
      await expect(main).toContainText(text);
    await expect(main.getByRole('link')).toHaveAttribute('href', `${stage.url}/tips`);
    await expect(main.locator('img, script')).toHaveCount(0);
    expect(requested).not.toContain(`${stage.url}/beacon`);
  } finally {
    await stage.context.db.delete(recipes).where(eq(recipes.id, id));
  }
});

test('the shopping list adds up, ticks offline and syncs', async ({
  page,
  context,
  stage,
  signIn,
}) => {
  const { api } = await signIn();
  const onServer = async () => (await api<Snapshot>('GET', '/sync')).shoppingList;
  for (const title of ['Açaí Berry Bowl', 'Blueberry Overnight Oats']) {
    await page.goto(await pathOf(stage, title));
    await button(page, 'Add to shopping list').click();
  }
  await button(page, 'View list').click();
  await expect(checkbox(page, 'Blueberries, 2 cups')).toBeVisible();
  await expect.poll(onServer).toHaveLength(15);
  await expectAccessible(page);

  await context.setOffline(true);
  await checkbox(page, 'Milk, 2 cups').click();
  await expect(checkbox(page, 'Milk, 2 cups')).toBeChecked();
  await page.getByRole('textbox', { name: 'Add an item' }).fill('1 banana');
  await page.keyboard.press('Enter');
  await expect(checkbox(page, 'Bananas, 3')).toBeVisible();
  expect(await onServer()).toHaveLength(15);

  await context.setOffline(false);
  await expect.poll(onServer).toHaveLength(16);
  expect((await onServer()).filter(({ checked }) => checked)).toMatchObject([
    { item: 'milk' },
    { item: 'milk' },
  ]);

  await button(page, /^Clear ticked/).click();
  await button(page, 'Undo').click();
  await button(page, 'Remove the ingredients of Açaí Berry Bowl').click();
  await expect.poll(onServer).toHaveLength(9);
  await page.reload();
  await expect(checkbox(page, 'Milk, 1 1/2 cups')).toBeChecked();
});

test.describe('a paid recipe that a subscriber has opened', () => {
  async function open(page: Page, stage: Stage) {
    const path = await pathOf(stage, 'Avocado Toast with Egg');
    await page.goto(path);
    await expect.poll(() => stored(page)).toContain('sourdough');
    return path;
  }

  test('stays readable offline, until the subscription ends', async ({ page, stage, signIn }) => {
    await signIn();
    const path = await open(page, stage);
    await cutOff(page);
    await page.goto(await pathOf(stage, 'Weekend Shakshuka'));
    await expect(heading(page, "Couldn't load this recipe")).toBeVisible();
    await page.goto(path);
    await expect(ingredient(page, 'Sourdough')).toBeVisible();

    await page.clock.setFixedTime(Date.now() + 400 * 86_400_000);
    for (const screen of [path, `${path}/cook`]) {
      await page.goto(screen);
      await expect(heading(page, 'This recipe is for subscribers')).toBeVisible();
    }
  });

  test('leaves the device at sign-out', async ({ page, stage, signIn }) => {
    await signIn();
    const path = await open(page, stage);
    await page.goto('/settings');
    await button(page, 'Sign out').click();
    await expect.poll(() => stored(page)).not.toContain('sourdough');
    await page.goto(path);
    await button(page, 'Unlock').click();
    await expect(page).toHaveURL('/sign-up');
  });
});
