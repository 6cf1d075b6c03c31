import { afterAll, expect, test } from 'vitest';
import { anItemInput, aRecipeInput } from '../../../domain/test/inputs';
import { addEditor, addUpload } from '../../test/editing';
import { startTestServer } from '../../test/harness';
import { picture } from '../../test/media';
import { addImporter } from '../../test/sheets';
import { assets } from './tables';
import { sweepAssets } from './upkeep';

const server = await startTestServer();
afterAll(server.stop);
const uploader = await addImporter(server);

const GOOD = await picture().png().toBuffer();
const CORRUPT = Buffer.from('This is no picture.');

async function shownOn({ id }) {
  const { content, recipes, trainers } = (await server.call('GET', '/catalogue')).json();
  const { coverUrl, photoUrl } = [...content, ...recipes, ...trainers].find((one) => one.id === id);
  return (coverUrl ?? photoUrl)?.split('/').at(-2);
}

async function sweepMuchLater() {
  await server.db.update(assets).set({ unusedSince: new Date(0) });
  await sweepAssets(server.db);
}

test.each([
  [
    'items',
    'coverId',
    async () => anItemInput({ mediaId: await addUpload(server), published: true }),
  ],
  ['recipes', 'coverId', () => aRecipeInput({ published: true })],
  ['trainers', 'photoId', () => ({ name: 'Noor', bio: '' })],
])('%s keep their picture until a new one is ready', async (kind, field, make) => {
  const editor = await addEditor(server, `/editor/${kind}`);
  const { id: old } = await uploader.convert('cover', GOOD);
  const record = await editor.created({ ...(await make()), [field]: old });
  const choose = async (id) => editor.save(await editor.open(record), { [field]: id });

  const corrupt = await uploader.upload('cover', CORRUPT);
  await choose(corrupt);
  expect(await shownOn(record)).toBe(old);
  await uploader.process(corrupt);
  await sweepMuchLater();
  expect(await shownOn(record)).toBe(old);
  expect((await editor.rowOf(record)).cover.state).toBe('failed');

  const good = await uploader.upload('cover', GOOD);
  await choose(good);
  expect(await shownOn(record)).toBe(old);
  await uploader.process(good);
  expect(await shownOn(record)).toBe(good);
  await sweepMuchLater();
  expect((await uploader.look(old)).code).toBe('not_found');

  await choose(await uploader.upload('cover', GOOD));
  await choose(null);
  expect(await shownOn(record)).toBeUndefined();
});

test('an imported cover that proves corrupt leaves the old one showing', async () => {
  const { id: old } = await uploader.convert('cover', GOOD);
  const item = await server.addItem({ title: 'Settle', coverId: old });
  const corrupt = await uploader.upload('cover', CORRUPT, 'settle.png', 1);
  const files = [
    { path: 'settle.png', fileName: 'settle.png', bytes: CORRUPT.length, modifiedMs: 1 },
  ];
  const report = await uploader.apply('title,type,cover\nSettle,Meditation,settle.png', { files });
  expect(report).toMatchObject({ applied: true, changes: [{ title: 'Settle' }] });

  expect(await shownOn(item)).toBe(old);
  expect((await uploader.process(corrupt)).status).toBe('failed');
  expect(await shownOn(item)).toBe(old);
});
