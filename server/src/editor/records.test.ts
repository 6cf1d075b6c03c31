import { randomUUID } from 'node:crypto';
import { shiftDate } from '@fernhour/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { anItemInput, aRecipeInput } from '../../../domain/test/inputs';
import { addEditor, addUpload } from '../../test/editing';
import { startTestServer } from '../../test/harness';
import { outcome, tally, times } from '../../test/replies';
import { accountJobs } from '../accounts/jobs';
import { recordChanges } from './changes';

const server = await startTestServer();
afterAll(server.stop);

let days = 0;
const aTrainer = (name = randomUUID()) => ({ name, bio: '', photoId: null });
const anAffirmation = () => ({ date: shiftDate('2027-01-01', days++), text: 'I begin gently.' });

describe.each([
  ['items', 'title', anItemInput],
  ['recipes', 'stepsMd', aRecipeInput],
  ['trainers', 'bio', aTrainer],
  ['affirmations', 'text', anAffirmation],
])('%s', async (kind, field, make) => {
  const ana = await addEditor(server, `/editor/${kind}`);
  const ben = await addEditor(server, `/editor/${kind}`);

  test('come back as they were saved, markup and all', async () => {
    const values = { ...make(), [field]: `<b>Açaí</b> '; -- 🌿` };
    const record = await ana.created(values);
    expect(await ben.open(record)).toEqual({ id: record.id, version: 1, values });
    expect(await ben.rowOf(record)).toMatchObject({ id: record.id });
  });

  test('refuse a stale save or deletion, and keep the newer text', async () => {
    const opened = await ana.created(make());
    await ben.save(opened, { [field]: 'Ben’s' });
    expect(outcome(await ana.save(opened, { [field]: 'Ana’s' }))).toBe('409 stale');
    expect(outcome(await ana.remove(opened))).toBe('409 stale');
    expect(await ana.open(opened)).toMatchObject({ version: 2, values: { [field]: 'Ben’s' } });
  });

  test('let one of several simultaneous saves win, when new too', async () => {
    const record = { id: randomUUID(), values: make() };
    for (const version of [0, 1]) {
      const saves = times(5, (n) =>
        ana.save({ ...record, version }, { [field]: `Try ${version}.${n}` }),
      );
      expect(await tally(saves)).toEqual({ 200: 1, '409 stale': 4 });
    }
    expect(await ana.historyOf(record)).toHaveLength(2);
  });

  test('record who made each change, and no save that changed nothing', async () => {
    const first = await ana.created(make());
    expect((await ben.save(first)).json()).toEqual(first);
    const second = (await ben.save(first, { [field]: 'Better' })).json();
    await ana.remove(second);
    expect(await ben.historyOf(first)).toMatchObject([
      { action: 'deleted', email: ana.email },
      { action: 'updated', email: ben.email, fields: [field], via: 'console' },
      { action: 'created', email: ana.email },
    ]);
    expect(outcome(await ben.save(second))).toBe('409 stale');
    expect((await ben.open(first)).code).toBe('not_found');
  });
});

test('a day holds one affirmation, and a name one trainer, even in a race', async () => {
  const calendar = await addEditor(server, '/editor/affirmations');
  const day = anAffirmation();
  expect(await tally(times(3, () => calendar.create(day)))).toEqual({ 200: 1, '409 taken': 2 });
  const people = await addEditor(server, '/editor/trainers');
  const twins = ['Mara Quill', ' mara  QUILL'].map((name) => people.create(aTrainer(name)));
  expect(await tally(twins)).toEqual({ 200: 1, '409 taken': 1 });
});

test('a trainer who leads an item is kept, and shows a photo once it is ready', async () => {
  const editor = await addEditor(server, '/editor/trainers');
  const photo = (status) => addUpload(server, { kind: 'cover', status });
  const trainer = await editor.created({ ...aTrainer(), photoId: await photo('queued') });
  await server.addItem({ trainerId: trainer.id });
  expect(outcome(await editor.remove(trainer))).toBe('409 in_use');
  expect(await editor.rowOf(trainer)).toMatchObject({ itemCount: 1, thumbUrl: null });

  const photoId = await photo('ready');
  await editor.save(trainer, { photoId });
  expect((await editor.rowOf(trainer)).thumbUrl).toContain(photoId);
});

test('an erased editor’s changes stay, without the address', async () => {
  const [leaver, reader] = [await addEditor(server), await addEditor(server)];
  const item = await leaver.created(anItemInput());
  const anonymous = [{ action: 'created', via: 'console', email: null }];
  await leaver.call('DELETE', '/me');
  expect(await reader.historyOf(item)).toMatchObject(anonymous);
  await accountJobs(server.context).tasks.erase_deleted_accounts();
  expect(await reader.historyOf(item)).toMatchObject(anonymous);
});

test('an operator’s many changes are paged, newest first, each once', async () => {
  const { call } = await addEditor(server);
  const subjectId = randomUUID();
  const titles = times(1050, String);
  const made = titles.map((title) => ({ kind: 'item', subjectId, title, action: 'updated' }));
  await recordChanges(server.db, { via: 'operator' }, made);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = (await call('GET', `/editor/changes?subjectId=${subjectId}${cursor}`)).json();
    seen.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  }
  expect(seen).toEqual(titles.toReversed());
});
