import { randomUUID } from 'node:crypto';
import { MAX_PUBLISHED_AT_ONCE } from '@fernhour/domain/editor';
import { afterAll, expect, test } from 'vitest';
import { anItemInput } from '../../../domain/test/inputs';
import { addEditor, addUpload } from '../../test/editing';
import { startTestServer } from '../../test/harness';
import { outcome, tally, times } from '../../test/replies';

const server = await startTestServer();
afterAll(server.stop);
const editor = await addEditor(server);

const listed = async (shelf) =>
  (await server.call('GET', '/catalogue')).json()[shelf].map(({ id }) => id);

test('a bulk publish does what it can, and says why not for the rest', async () => {
  const withFile = async (title, file) =>
    (await editor.created(anItemInput({ title, mediaId: file && (await addUpload(server, file)) })))
      .id;
  const ids = [
    await withFile('Ready', {}),
    await withFile('Bare', null),
    await withFile('Waiting', { status: 'processing' }),
    await withFile('Broken', { status: 'failed', problem: 'The file is damaged.' }),
    randomUUID(),
  ];
  expect((await editor.publish([...ids, ids[0]])).json()).toEqual({
    done: 1,
    refused: [
      { id: ids[1], title: 'Bare', reason: 'It has no recording yet.' },
      { id: ids[2], title: 'Waiting', reason: 'Its recording is still being prepared.' },
      {
        id: ids[3],
        title: 'Broken',
        reason: 'Its recording could not be used. The file is damaged.',
      },
      { id: ids[4], title: null, reason: 'It has been deleted.' },
    ],
  });
  expect((await listed('content')).filter((id) => ids.includes(id))).toEqual([ids[0]]);
});

test('a hidden item leaves the catalogue, cannot be signed, and stays hidden from an older form', async () => {
  const item = await server.addItem({ free: true });
  const opened = await editor.open(item);
  const member = await server.addMember();
  const sign = async () => (await member.call('GET', `/content/${item.id}/media`)).statusCode;
  expect([await sign(), await listed('content')]).toEqual([200, expect.arrayContaining([item.id])]);

  await editor.publish([item.id], false);
  await editor.publish([item.id], false);
  expect(outcome(await editor.save(opened, { title: 'Renamed' }))).toBe('409 stale');
  expect(await sign()).toBe(404);
  expect(await listed('content')).not.toContain(item.id);
  expect(await editor.historyOf(item)).toMatchObject([{ action: 'hidden', email: editor.email }]);
});

test('recipes are published in bulk too', async () => {
  const cook = await addEditor(server, '/editor/recipes');
  const { id } = await server.addRecipe({ published: false });
  expect((await cook.publish([id])).json()).toEqual({ done: 1, refused: [] });
  expect(await listed('recipes')).toEqual([id]);
});

test('overlapping selections in opposite orders all go through, each recorded once', async () => {
  const ids = (await Promise.all(times(20, () => server.addItem()))).map(({ id }) => id);
  const requests = times(6, (n) => editor.publish(n % 2 ? ids : ids.toReversed(), n % 3 === 0));
  expect(await tally(requests)).toEqual({ 200: 6 });
  const item = await editor.open({ id: ids[0] });
  expect(await editor.historyOf(item)).toHaveLength(item.version - 1);
});

test('the largest selection is taken, and one more is refused', async () => {
  const ids = times(MAX_PUBLISHED_AT_ONCE, () => randomUUID());
  expect(outcome(await editor.publish(ids))).toBe('200');
  expect(outcome(await editor.publish([...ids, randomUUID()]))).toBe('400 invalid');
});
