import { SHEET_FILE_TYPES, SHEET_KINDS } from '@fernhour/domain/ingest';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness';
import { addImporter } from '../../test/sheets';
import { affirmations } from '../catalogue/tables';

const server = await startTestServer();
const editor = await addImporter(server);
afterAll(() => server.stop());

const AWKWARD = [
  '=1+1',
  "'=A1",
  '+1',
  '- and "so", on;',
  '@home',
  "'tis",
  'None',
  '007',
  '<b>&amp;',
  '_x0041_',
  'a\u0007b 🌿',
];

beforeEach(async () => {
  await editor.emptyLibrary();
  await editor.apply('title,type,trainer,inhale,exhale,cycles\nEven,Breathwork,=Noor,4,4,5');
  for (const [at, text] of AWKWARD.entries()) {
    const segments = [{ startSec: 4000, label: text }];
    await server.addItem({
      type: 'workout',
      description: `${text}\r\n\n${text}`,
      tags: [text],
      segments,
    });
    await server.addRecipe({
      title: text,
      stepsMd: text,
      ingredients: [{ qty: '', item: `2 ${text} | more` }],
    });
    await server.db.insert(affirmations).values({ date: `2027-01-${10 + at}`, text });
  }
});

describe.each(SHEET_KINDS)('%s', (kind) => {
  test.each(SHEET_FILE_TYPES)('an export as %s, imported again, changes nothing', async (as) => {
    const report = await editor.apply(await editor.download(kind, 'export', as));
    expect(report).toMatchObject({ kind, changes: [], errors: [], warnings: [], notes: [] });
    expect(report.unchanged).toBeGreaterThanOrEqual(AWKWARD.length);
  });

  test('no exported cell can be taken for a formula', async () => {
    const cells = parse(await editor.download(kind, 'export'), { bom: true }).flat();
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    expect(cells.join()).toContain("'=1+1");
  });

  test.each(SHEET_FILE_TYPES)('the %s template imports as it stands', async (as) => {
    const names = ['lunchtime-strength.mp4', 'lunchtime-strength.jpg', 'overnight-oats.jpg'];
    const files = names.map((path) => ({ path, fileName: path, bytes: 1, modifiedMs: 0 }));
    const report = await editor.dryRun(await editor.download(kind, 'template', as), { files });
    expect(report).toMatchObject({ kind, errors: [], changes: [{ action: 'add' }] });
  });
});

test('an export fills another library with the same text', async () => {
  const sheet = await editor.download('affirmations', 'export');
  await editor.emptyLibrary();
  await editor.apply(sheet);
  const stored = await server.db.select().from(affirmations).orderBy(affirmations.date);
  expect(stored.map(({ text }) => text)).toEqual(AWKWARD.with(-1, 'ab 🌿'));
});
