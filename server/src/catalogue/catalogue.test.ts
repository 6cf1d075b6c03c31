import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness';
import { outcome, times } from '../../test/replies';
import { assets } from '../uploads/tables';
import { affirmations, breathPatterns, catalogueRevision, contentItems, trainers } from './tables';

const server = await startTestServer();
const { db, call } = server;
afterAll(server.stop);

const fetchCatalogue = (headers?) => call('GET', '/catalogue', undefined, headers);
const listed = async (id) => (await fetchCatalogue()).json().content.find((item) => item.id === id);

test('an empty database gives an empty catalogue', async () => {
  expect((await fetchCatalogue()).json()).toEqual({
    content: [],
    recipes: [],
    trainers: [],
    affirmations: [],
  });
});

test.each([
  ['an item', (title) => server.addItem({ title })],
  ['a recipe', (title) => server.addRecipe({ title })],
  ['a trainer', (name) => db.insert(trainers).values({ name })],
  ['an affirmation', (text) => db.insert(affirmations).values({ text, date: '2027-01-10' })],
])('the ETag holds until %s is added, which the next read shows', async (name, add) => {
  const cached = { 'if-none-match': (await fetchCatalogue()).headers.etag };
  expect(await fetchCatalogue(cached)).toMatchObject({ statusCode: 304, body: '' });
  await add(name);
  expect((await fetchCatalogue(cached)).body).toContain(name);
});

test('writers who race each see their own change', async () => {
  const addAndLook = async () => listed((await server.addItem()).id);
  expect(await Promise.all(times(12, addAndLook))).not.toContain(undefined);
});

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip, br;q=0', 'gzip', gunzipSync],
])('a client that accepts "%s" gets %s', async (accepted, encoding, decompress) => {
  const reply = await fetchCatalogue({ 'accept-encoding': accepted });
  expect(reply.headers['content-encoding']).toBe(encoding);
  expect(decompress(reply.rawPayload).toString()).toBe((await fetchCatalogue()).body);
});

test('a cover shows once it is ready, and its progress rebuilds nothing', async () => {
  const [cover] = await db
    .insert(assets)
    .values({ kind: 'cover', status: 'queued', fileName: 'dawn.png' })
    .returning();
  const change = (fields) => db.update(assets).set(fields).where(eq(assets.id, cover.id));
  const { id } = await server.addItem({ coverId: cover.id });
  const revision = await db.select().from(catalogueRevision);

  await change({ status: 'processing', progress: 50 });
  expect(await db.select().from(catalogueRevision)).toEqual(revision);
  expect(await listed(id)).toMatchObject({ coverUrl: null, thumbUrl: null });
  await change({ status: 'ready' });
  expect((await listed(id)).coverUrl).toBe(`http://localhost/api/covers/${cover.id}/detail.webp`);
});

test('a hidden item leaves the catalogue and cannot be opened or played', async () => {
  const member = await server.addMember();
  const { id } = await server.addItem({ free: true });
  expect(outcome(await call('GET', `/content/${id}`))).toBe('200');
  expect(await listed(id)).toBeDefined();

  await db.update(contentItems).set({ published: false }).where(eq(contentItems.id, id));
  expect(await listed(id)).toBeUndefined();
  expect(outcome(await call('GET', `/content/${id}`))).toBe('404 item_gone');
  expect(outcome(await member.call('GET', `/content/${id}/media`))).toBe('404 item_gone');
});

test('the catalogue holds nothing that a subscription pays for', async () => {
  const pattern = { inhaleSec: 4, hold1Sec: 0, exhaleSec: 6, hold2Sec: 0, cycles: 6 };
  const { id } = await server.addItem({ type: 'breathwork', mediaId: null });
  const { mediaId } = await server.addItem();
  await server.addRecipe();
  await fetchCatalogue();
  await db.insert(breathPatterns).values({ contentId: id, ...pattern });

  const { body } = await fetchCatalogue();
  for (const secret of ['inhaleSec', 'rolled oats', 'Stir', mediaId]) {
    expect(body).not.toContain(secret);
  }
  expect(outcome(await call('GET', `/content/${id}`))).toBe('403 locked');
  const member = await server.addMember({ entitlement: { status: 'active' } });
  expect((await member.call('GET', `/content/${id}`)).json().breathPattern).toEqual(pattern);
});

test.each([
  ['none', 1, '403 locked'],
  ['trial', 1, '200'],
  ['active', 1, '200'],
  ['grace', 1, '200'],
  ['expired', 1, '403 locked'],
  ['active', -1, '403 locked'],
])('an entitlement that is %s with %i day left gets %s', async (status, days, expected) => {
  const expiresAt = new Date(Date.now() + days * 86_400_000);
  const member = await server.addMember({ entitlement: { status, expiresAt } });
  const [item, recipe] = [await server.addItem(), await server.addRecipe()];
  for (const path of [
    `/content/${item.id}`,
    `/content/${item.id}/media`,
    `/recipes/${recipe.id}`,
  ]) {
    expect(outcome(await member.call('GET', path))).toBe(expected);
  }
});
