import { expectAccessible } from './support/axe';
import { addItem, choose, press, test } from './support/console';
import { DESKTOP, expect } from './support/fixtures';

const breathwork = (cycles: number) =>
  ({
    type: 'breathwork',
    breathPattern: { inhaleSec: 5, hold1Sec: 0, exhaleSec: 5, hold2Sec: 0, cycles },
  }) as const;

test('search, filters and order narrow the list, and survive a visit to a form', async ({
  page,
  editor,
}) => {
  await addItem(editor, { title: 'Héron’s Long Breath', ...breathwork(30) });
  await addItem(editor, { title: 'Héron’s Short Breath', ...breathwork(3) });
  await addItem(editor, { title: 'Héron’s Talk' });
  await page.goto('/console');
  const titles = page.getByRole('table').getByRole('link');

  await page.getByRole('searchbox').pressSequentially("heron's");
  await expect(titles).toHaveText([/Long/, /Short/, /Talk/]);
  await choose(page, 'Type', 'Breathwork');
  await press(page, 'Length');
  await expect(titles).toHaveText([/Short/, /Long/]);

  await titles.first().press('Enter');
  await page.getByRole('link', { name: 'Back to items' }).press('Enter');
  await expect(titles).toHaveText([/Short/, /Long/]);

  await choose(page, 'Status', 'Published');
  await press(page, 'Clear search and filters');
  await expect(titles).toHaveCount(25);
});

test('a bulk publish names what it refused, and leaves filtered-out rows alone', async ({
  page,
  stage,
  editor,
}) => {
  await addItem(editor, { title: 'Quokka One', ...breathwork(3) });
  await addItem(editor, { title: 'Quokka Two', ...breathwork(3) });
  await addItem(editor, { title: 'Quokka Unrecorded' });
  const live = async () =>
    (await stage.catalogue()).content
      .map(({ title }) => title)
      .filter((title) => title.startsWith('Quokka'))
      .sort();
  await page.goto('/console/items?q=quokka');
  const wholePage = page.getByRole('checkbox', { name: 'Select this page' });

  await wholePage.press('Space');
  await press(page, 'Publish');
  const report = page.getByRole('dialog', { name: '1 item could not be published' });
  await expect(report.getByRole('link')).toHaveText(/Quokka Unrecorded.*no recording yet/);
  await press(page, 'Done');
  expect(await live()).toEqual(['Quokka One', 'Quokka Two']);

  await wholePage.press('Space');
  await page.getByRole('searchbox').fill('quokka two');
  await press(page, 'Hide');
  await page
    .getByRole('alertdialog', { name: 'Hide 1 item?' })
    .getByRole('button', { name: 'Hide' })
    .click();
  await expect.poll(live).toEqual(['Quokka One']);

  await page.route('**/publish', (route) => route.abort());
  const toggle = page.getByRole('switch', { name: 'Publish Quokka Two' });
  await toggle.press('Space');
  await expect(page.getByRole('dialog', { name: 'Not published' })).toBeVisible();
  await press(page, 'Done');
  await expect(toggle).not.toBeChecked();
});

for (const [colorScheme, viewport] of [
  ['light', DESKTOP],
  ['dark', { width: 320, height: 640 }],
] as const) {
  test(`every screen is accessible and fits, ${colorScheme} at ${viewport.width} px`, async ({
    page,
    stage,
    editor,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    const { content, recipes, trainers } = await stage.catalogue();
    const long = await addItem(editor, { title: `Morning${'w'.repeat(110)}`, ...breathwork(3) });
    const paths = [
      'items?q=morning',
      `items/${long.id}`,
      `items/${content.find(({ type }) => type === 'warmup')?.id}`,
      'recipes?meal=snack',
      `recipes/${recipes[0]?.id}`,
      'trainers',
      `trainers/${trainers[0]?.id}`,
      'affirmations',
      'affirmations/2092-01-01',
      'health',
      'activity',
      'nowhere',
    ];
    for (const path of paths) {
      await page.goto(`/console/${path}`);
      await expect(page.locator('h1')).toBeVisible();
      await expect(page.getByLabel('Loading')).toHaveCount(0);
      await expectAccessible(page);
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
        path,
      ).toBeLessThanOrEqual(viewport.width);
    }
  });
}
