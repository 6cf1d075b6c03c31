import { randomUUID } from 'node:crypto';
import type { ItemRow } from '@fernhour/domain/editor';
import { tokens } from '@fernhour/server/accounts/tables';
import { contentItems } from '@fernhour/server/catalogue/tables';
import type { Route } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { addItem, choose, enterCode, field, press, save, test } from './support/console';
import { expect } from './support/fixtures';

test('a member who is not an editor is told so', async ({ page, stage }) => {
  const { email } = await stage.addMember();
  await page.goto('/console');
  await enterCode(page, stage, email);
  await expect(page.getByRole('alert').first()).toContainText('This account is not an editor');
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a workout of 899 s or 1,801 s is rejected at the field', async ({ page, editor }) => {
  await page.goto('/console/items/new');
  await field(page, 'Title').fill('Just Long Enough');
  await choose(page, 'Type', 'Workout');
  const length = field(page, 'Length');
  for (const typed of ['899', '30:01']) {
    await length.fill(typed);
    await press(page, 'Save');
    await expect(length).toBeFocused();
    await expect(length).toHaveAccessibleDescription(/900–1800 s/);
  }
  await length.fill('15 min');
  await save(page);
  await expect(page).not.toHaveURL(/new$/);
  await page.reload();
  await expect(length).toHaveValue('15:00');
  await expect(page.getByRole('switch', { name: 'Published' })).toBeDisabled();
  await expect(page.getByRole('region', { name: 'History' })).toContainText(editor.email);
});

test('breathwork is built from a pattern and published', async ({ page, editor }) => {
  await page.goto('/console/items/new');
  await field(page, 'Title').fill('Slow Tide');
  await choose(page, 'Type', 'Breathwork');
  await press(page, '4-7-8');
  await field(page, 'Cycles').fill('4');
  await field(page, 'Tags').fill('Evening, calm');
  await page.getByRole('switch', { name: 'Published' }).press('Space');
  await expect(page.getByRole('figure')).toContainText('1:16');
  await save(page);
  await expect(page).not.toHaveURL(/new$/);
  expect(await editor.api('GET', `/content/${page.url().split('/').at(-1)}`)).toMatchObject({
    durationSec: 76,
    tags: ['evening', 'calm'],
    breathPattern: { inhaleSec: 4, hold1Sec: 7, exhaleSec: 8, hold2Sec: 0, cycles: 4 },
  });
});

test('a stale save is refused, and both editors keep their text', async ({ page, editor }) => {
  const { id, values } = await addItem(editor, { title: 'First Draft' });
  await page.goto(`/console/items/${id}`);
  await field(page, 'Title').fill('My Title');
  const theirs = { ...values, title: 'Their Title', description: 'Their words.' };
  await editor.api('PUT', `/editor/items/${id}`, { version: 1, values: theirs });

  await press(page, 'Save');
  await expect(page.getByRole('alert').filter({ hasText: 'Not saved' })).toContainText(
    'Their Title',
  );
  await expect(field(page, 'Title')).toHaveValue('My Title');
  expect(await editor.api('GET', `/editor/items/${id}`)).toMatchObject({ values: theirs });

  await save(page);
  expect(await editor.api('GET', `/editor/items/${id}`)).toMatchObject({
    values: { ...theirs, title: 'My Title' },
  });
});

test('a form whose item was deleted can bring it back', async ({ page, stage, editor }) => {
  const { id } = await addItem(editor, { title: 'Short-Lived' });
  await page.goto(`/console/items/${id}`);
  await field(page, 'Description').fill('Worth keeping.');
  await stage.context.db.delete(contentItems).where(eq(contentItems.id, id));
  await press(page, 'Save');
  await expect(page.getByText('someone deleted this item')).toBeVisible();
  await save(page);
  expect(await editor.api('GET', `/editor/items/${id}`)).toMatchObject({
    values: { description: 'Worth keeping.' },
  });
});

test('a save whose answer was lost makes one item, and typing during a save is kept', async ({
  page,
  editor,
}) => {
  await page.goto('/console/items/new');
  await field(page, 'Title').fill('Only Once');
  const interruptSave = (then: (route: Route) => Promise<void>) =>
    page.route('**/editor/items/*', then, { times: 1 });
  await interruptSave((route) => route.fetch().then(() => route.abort()));
  await press(page, 'Save');
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await save(page);
  const items = await editor.api<ItemRow[]>('GET', '/editor/items');
  expect(items.filter(({ title }) => title === 'Only Once')).toHaveLength(1);

  await field(page, 'Title').fill('Still Only Once');
  await interruptSave((route) =>
    field(page, 'Description')
      .fill('Typed meanwhile.')
      .then(() => route.continue()),
  );
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Still Only Once' })).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('Typed meanwhile.');
  await expect(page.getByText('Unsaved changes')).toBeVisible();
});

test('being signed out in mid-edit loses nothing', async ({ page, stage, editor }) => {
  await page.getByRole('link', { name: 'New trainer' }).click();
  await field(page, 'Name').fill('Wren <b>Halloway</b>');
  await stage.context.db.delete(tokens).where(eq(tokens.userId, editor.id));
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
  await enterCode(page, stage, editor.email);
  await save(page);
  await expect(page.getByRole('heading', { name: 'Wren <b>Halloway</b>' })).toBeVisible();

  await press(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Trainers' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Halloway' })).toBeHidden();
});

test('leaving unsaved work asks first, by link, Back, sign-out or closing', async ({
  page,
  editor,
}) => {
  await page.getByRole('link', { name: 'New trainer' }).click();
  await field(page, 'Name').click();
  await field(page, 'Name').fill('Half a name');
  const exits = [
    () => page.getByRole('link', { name: 'Recipes' }).click(),
    () => page.evaluate(() => history.back()),
    () => press(page, 'Sign out'),
  ];
  for (const exit of exits) {
    await exit();
    await press(page, 'Keep editing');
  }
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Half a name');
  await expect(page.getByText(editor.email)).toBeVisible();

  await press(page, 'Sign out');
  await press(page, 'Leave');
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
});

test('a recipe takes a pasted list, and its preview shows no HTML or picture', async ({
  page,
  context,
  editor,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/console/recipes/new');
  await field(page, 'Title').fill('Plum Porridge');
  await page.evaluate(() => navigator.clipboard.writeText('1 1/2 cups oats\n2 plums\nSalt'));
  await field(page, 'Amount 1').press('ControlOrMeta+v');
  await field(page, 'Steps').fill(
    '1. **Stir** <img src=x>\n2. ![Bowl](/bowl.png) [Go](javascript:go())',
  );
  const preview = page.getByRole('region', { name: 'Preview' });
  await expect(preview.getByRole('listitem').first()).toHaveText('Stir <img src=x>');
  await expect(preview.locator('img, a')).toHaveCount(0);

  await page.getByRole('switch', { name: 'Published' }).press('Space');
  await save(page);
  await expect(page).not.toHaveURL(/new$/);
  expect(await editor.api('GET', `/recipes/${page.url().split('/').at(-1)}`)).toMatchObject({
    ingredients: [
      { qty: '1 1/2 cups', item: 'oats' },
      { qty: '2', item: 'plums' },
      { qty: '', item: 'Salt' },
    ],
  });
});

test('the calendar shows its gaps and walks through them', async ({ page, editor }) => {
  const values = { date: '2091-03-02', text: 'Already written.' };
  await editor.api('PUT', `/editor/affirmations/${randomUUID()}`, { version: 0, values });
  await page.goto('/console/affirmations?month=2091-03');
  await expect(page.getByText('30 days still to write')).toBeVisible();

  await page.getByRole('link', { name: 'Thursday 1 March: Empty' }).press('Enter');
  await field(page, 'Affirmation').fill('I begin gently.');
  await press(page, 'Save and fill the next gap');
  await expect(page.getByRole('dialog', { name: 'Saturday 3 March' })).toBeVisible();
  await expect(field(page, 'Affirmation')).toBeFocused();
  await page.keyboard.type('I have time.');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('link', { name: '3 March: I have time.' })).toBeVisible();
  await expect(page.getByText('28 days still to write')).toBeVisible();
});
