import { desc, eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness';
import { addImporter } from '../../test/sheets';
import { affirmations, breathPatterns, contentItems, recipes, trainers } from '../catalogue/tables';
import { changes } from '../editor/tables';

const server = await startTestServer();
const editor = await addImporter(server);
afterAll(() => server.stop());
beforeEach(async () => void (await editor.emptyLibrary()));

const { db } = server;
const all = (table) => db.select().from(table);
const items = () => all(contentItems).orderBy(desc(contentItems.createdAt));
const places = ({ errors }) => errors.map(({ row, column }) => `${row} ${column}`);

const ITEMS = `title,type,duration,trainer,style,equipment,tags,free,segments,inhale,hold1,exhale,hold2,cycles
Leg Day,workout,20:00,Noor Haddad,strength,"Mat, Band",Fitness,yes,"0:00 Squats
7:30 Lunges",,,,,
Lion’s Breath,breathwork,,noor haddad,,None,,no,,4,,6,0,10`;

test('a dry run says what would be added, new trainers too, and stores nothing', async () => {
  expect(await editor.dryRun(ITEMS)).toMatchObject({
    kind: 'items',
    applied: false,
    errors: [],
    notes: ['1 new trainer to add: Noor Haddad.'],
    changes: [
      { row: 2, title: 'Leg Day', action: 'add' },
      { row: 3, title: 'Lion’s Breath', action: 'add' },
    ],
  });
  expect([await items(), await all(trainers), await all(changes)]).toEqual([[], [], []]);
});

test('new items are stored hidden, in the sheet’s order, with who imported them', async () => {
  expect((await editor.apply(ITEMS)).applied).toBe(true);

  const [{ id: trainerId }] = await all(trainers);
  expect(await items()).toMatchObject([
    {
      title: 'Leg Day',
      published: false,
      free: true,
      durationSec: 1200,
      trainerId,
      style: 'strength',
      equipment: ['Mat', 'Band'],
      tags: ['fitness'],
      segments: [
        { startSec: 0, label: 'Squats' },
        { startSec: 450, label: 'Lunges' },
      ],
    },
    { title: 'Lion’s Breath', published: false, durationSec: 100, trainerId, equipment: [] },
  ]);
  expect(await all(breathPatterns)).toMatchObject([
    { inhaleSec: 4, hold1Sec: 0, exhaleSec: 6, hold2Sec: 0, cycles: 10 },
  ]);
  expect(await all(changes)).toMatchObject(
    ['trainer', 'item', 'item'].map((kind) => ({
      kind,
      action: 'created',
      via: 'import',
      userId: editor.id,
    })),
  );
});

test('importing again, even twice at once, never duplicates', async () => {
  const reports = await Promise.all([editor.apply(ITEMS), editor.apply(ITEMS)]);
  expect(reports.map(({ unchanged }) => unchanged).sort()).toEqual([0, 2]);
  expect(await items()).toMatchObject([{ version: 1 }, { version: 1 }]);
  expect(await all(trainers)).toHaveLength(1);
});

test('an absent column leaves its field alone, and an empty cell clears it', async () => {
  await editor.apply(ITEMS);
  const [workout, breath] = await items();

  const report = await editor.apply(
    "title,type,tags,cycles\nLeg Day,Workout,,\nlion's breath,Breathwork,,12",
  );

  expect(report.changes[0].cells).toEqual([{ column: 'tags', from: 'fitness', to: '' }]);
  const revised = { version: 2, updatedAt: expect.any(Date) };
  expect(await items()).toEqual([
    { ...workout, ...revised, tags: [] },
    { ...breath, ...revised, title: "lion's breath", durationSec: 120 },
  ]);
  expect(await all(breathPatterns)).toMatchObject([{ inhaleSec: 4, cycles: 12 }]);
  expect(await all(changes).where(eq(changes.action, 'updated'))).toMatchObject([
    { fields: ['tags'] },
    { fields: ['title', 'durationSec', 'breathPattern'] },
  ]);
});

test('every error is given by row and column, and one is enough to store nothing', async () => {
  const report = await editor.apply(`Title,Type,Length,Free,Segments,Inhale,Trainer
Fine,Meditation,5:00,no,,,Noor

Short,Workout,899 sec,maybe,,,
Long,Workout,1801 sec,,,,
Odd,Yoga,,,,,
,Sound,,,,,
Vague,Meditation,20,,,,
Late,Warm-up,5:00,,6:00 Stretch,,
Gasp,Breathwork,,,,4,
fine,Meditation,,,,,
Spill,Sound,,,,,Noor, Haddad`);

  expect(places(report)).toEqual([
    '4 Free',
    '4 Length',
    '5 Length',
    '6 Type',
    '7 Title',
    '8 Length',
    '9 Segments',
    '10 exhale',
    '10 cycles',
    '11 Title',
    '12 null',
  ]);
  expect(report.errors[1].message).toMatch(/900–1800 s/);
  expect(report.applied).toBe(false);
  expect([await items(), await all(trainers)]).toEqual([[], []]);
});

test('a failure while storing undoes the rows already stored', async () => {
  await db.execute(`alter table content_items add constraint trap check (title <> 'Take 600')`);
  const rows = Array.from({ length: 601 }, (_, at) => `Take ${at},sound,Noor`);
  const reply = await editor.post(['title,type,trainer', ...rows].join('\n'));
  await db.execute('alter table content_items drop constraint trap');

  expect(reply.statusCode).toBe(500);
  expect([await items(), await all(trainers), await all(changes)]).toEqual([[], [], []]);
});

test('an id renames a published item, which keeps its media and its file’s length', async () => {
  const { id, mediaId } = await server.addItem();
  await editor.apply(`id,title,type,duration,media\n${id},Quieter Morning,Mindfulness,3:00,`);
  expect(await items()).toMatchObject([
    {
      id,
      mediaId,
      title: 'Quieter Morning',
      type: 'mindfulness',
      published: true,
      durationSec: 600,
    },
  ]);
});

test('a type that the item’s media does not suit is refused', async () => {
  const { id } = await server.addItem({ type: 'warmup' });
  for (const type of ['Sound', 'Workout']) {
    expect(places(await editor.apply(`id,title,type\n${id},Quiet Morning,${type}`))).toEqual([
      '2 type',
    ]);
  }
});

test('a title that several items share is not guessed at', async () => {
  await Promise.all([server.addItem(), server.addItem()]);
  const { errors } = await editor.apply('title,type,free\nQuiet Morning,Meditation,yes');
  expect(errors[0].message).toMatch(/several with this title and type/);
});

test('recipes take the API’s field names and ingredients as they are typed', async () => {
  await editor.apply(`title,mealType,prepMin,servings,ingredients,stepsMd
Oat Bites,Snacks,1 h 5 min,4,"1 1/2 cups | rolled oats
- 2 tbsp of honey
Salt",1. Roll.`);
  expect(await all(recipes)).toMatchObject([
    {
      mealType: 'snack',
      prepMin: 65,
      servings: 4,
      published: false,
      stepsMd: '1. Roll.',
      ingredients: [
        { qty: '1 1/2 cups', item: 'rolled oats' },
        { qty: '2 tbsp', item: 'honey' },
        { qty: '', item: 'Salt' },
      ],
    },
  ]);
  expect(places(await editor.apply('title,servings\nOat Bites,6\nToast,1'))).toEqual([
    '3 meal',
    '3 prep',
    '3 ingredients',
    '3 steps',
  ]);
});

test('an ambiguous date order is asked for, and one that the sheet shows is used', async () => {
  const sheet = 'date,text\n01/02/2027,I begin.';
  expect(await editor.apply(sheet)).toMatchObject({ applied: false, ambiguousDate: '01/02/2027' });

  await editor.apply(sheet, { dateOrder: 'mdy' });
  await editor.apply(`${sheet}\n25/02/2027,I go on.`);
  const stored = await all(affirmations).orderBy(affirmations.date);
  expect(stored.map(({ date }) => date)).toEqual(['2027-01-02', '2027-02-01', '2027-02-25']);
});

test('headers may carry a hint in brackets, and equipment may say in words that there is none', async () => {
  const report = await editor.apply(
    'Title (FR),Title,Type,Length (mm:ss),Equipment needed,Free (Y/N)\nJambes,Legs,Workout,20:00,Mat,Y\n,Arms,Workout,,None needed,N',
  );
  expect(report.notes).toEqual(['1 unknown column left out: “Title (FR)”.']);
  expect(await items()).toMatchObject([
    { title: 'Legs', durationSec: 1200, equipment: ['Mat'], free: true },
    { title: 'Arms', equipment: [], free: false },
  ]);
});

test('a recipe’s hours are not taken for minutes, nor its list for one ingredient unremarked', async () => {
  const soup = (unit) =>
    editor.dryRun(
      `Recipe,Meal,Prep time (${unit}),Serves,Ingredients,Method\nSoup,Lunch,2,4,"2 leeks, 1 l stock",Boil`,
    );
  expect(places(await soup('hours'))).toEqual(['2 Prep time (hours)']);
  expect(await soup('minutes')).toMatchObject({
    errors: [],
    warnings: [{ column: 'Ingredients', message: expect.stringContaining('one ingredient') }],
  });
});
