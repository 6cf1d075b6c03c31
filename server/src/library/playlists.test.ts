import { randomUUID } from 'node:crypto';
import { LIMITS, placeInPlaylist } from '@fernhour/domain';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness';
import { outcome, tally, times } from '../../test/replies';
import { buildApp } from '../app';
import { contentItems } from '../catalogue/tables';

const server = await startTestServer();
afterAll(server.stop);

const { id: _id, ...template } = await server.addItem();
const rows = await server.db
  .insert(contentItems)
  .values(times(LIMITS.playlistItems + 5, () => template))
  .returning();
const items = rows.map((item) => item.id);
const [a, b, c] = items;

async function aPlaylist(contentIds = []) {
  const { call, token } = await server.addMember();
  const path = `/playlists/${randomUUID()}`;
  await call('PUT', path, { name: 'Evening' });
  const place = (id, body = {}, headers?) => call('PUT', `${path}/items/${id}`, body, headers);
  for (const id of contentIds) await place(id);
  const read = async () => (await call('GET', '/playlists')).json();
  return {
    call,
    token,
    path,
    place,
    read,
    remove: (id, headers?) => call('DELETE', `${path}/items/${id}`, undefined, headers),
    order: async () => (await read())[0].items.map((item) => item.contentId),
  };
}

test('a name is used once, whatever its case and spacing', async () => {
  const { call, path, read } = await aPlaylist();
  const reply = await call('PUT', `/playlists/${randomUUID()}`, { name: ' evening ' });
  expect(reply.statusCode).toBe(409);
  expect(reply.json()).toEqual({ code: 'name_taken', message: 'Name already used' });

  await call('PUT', path, { name: 'EVENING' });
  expect(await read()).toMatchObject([{ name: 'EVENING' }]);
});

test('racing requests cannot share a name or pass 50 playlists', async () => {
  const { call } = await server.addMember();
  const create = (name) => call('PUT', `/playlists/${randomUUID()}`, { name });
  expect(await tally(times(8, () => create('Same')))).toEqual({ 204: 1, '409 name_taken': 7 });
  expect(await tally(times(55, (n) => create(`List ${n}`)))).toEqual({
    204: 49,
    '409 too_many_playlists': 6,
  });
});

test('racing requests cannot double an item or pass 200', async () => {
  const { place, order } = await aPlaylist(items.slice(15));
  expect(await tally(times(8, () => place(a)))).toEqual({ 204: 8 });
  expect(await tally(items.slice(1, 15).map((id) => place(id)))).toEqual({
    204: 9,
    '409 playlist_full': 5,
  });
  expect(outcome(await place(a, { afterContentId: null }))).toBe('204');
  const final = await order();
  expect([final[0], final.length]).toEqual([a, 200]);
});

test('a move that races with removals revives nothing', async () => {
  const { place, remove, order } = await aPlaylist(items.slice(0, 12));
  const moves = items.slice(6, 12).map((id) => place(id, { afterContentId: null }));
  const removals = items.slice(0, 6).map((id) => remove(id));
  expect(await tally([...moves, ...removals])).toEqual({ 204: 12 });
  expect((await order()).sort()).toEqual(items.slice(6, 12).sort());
});

test('a burst of edits to one playlist costs a few queries each', async (t) => {
  const { place } = await aPlaylist();
  const query = vi.spyOn(server.db.$client, 'query');
  t.onTestFinished(() => query.mockRestore());
  expect(await tally(items.slice(0, 40).map((id) => place(id)))).toEqual({ 204: 40 });
  expect(query.mock.calls.length).toBeLessThanOrEqual(3 * 40);
});

test('two servers that race to fill a playlist stop at its limit', async (t) => {
  const other = await buildApp(server.context);
  t.onTestFinished(() => other.close());
  const { token, path, place, order } = await aPlaylist();
  const placeOnOther = (id) =>
    other.inject({
      method: 'PUT',
      url: `/api${path}/items/${id}`,
      payload: {},
      headers: { authorization: `Bearer ${token}` },
    });
  expect(await tally(items.map((id, at) => (at % 2 ? place(id) : placeOnOther(id))))).toEqual({
    204: 200,
    '409 playlist_full': 5,
  });
  expect(await order()).toHaveLength(200);
});

test('any run of edits ends in the order that the app works out offline', async () => {
  const anId = fc.constantFrom(...items.slice(0, 5));
  const edit = fc.tuple(anId, fc.oneof(anId, fc.constantFrom(null, undefined, 'remove')));
  const property = fc.asyncProperty(fc.array(edit, { minLength: 12 }), async (edits) => {
    const { place, remove, read } = await aPlaylist();
    let expected = [];
    for (const [id, after] of edits) {
      await (after === 'remove' ? remove(id) : place(id, { afterContentId: after }));
      expected =
        after === 'remove'
          ? expected.filter((other) => other !== id)
          : placeInPlaylist(expected, id, after);
    }
    const [playlist] = await read();
    expect(playlist.items).toEqual(
      expected.map((contentId, position) => ({ contentId, position })),
    );
  });
  await fc.assert(property, { numRuns: 10 });
});

test('a hidden item can be moved and removed, but not added', async () => {
  const { id } = await server.addItem();
  const { place, remove, order } = await aPlaylist([a, id]);
  await server.db.update(contentItems).set({ published: false }).where(eq(contentItems.id, id));

  await place(id, { afterContentId: null });
  expect(await order()).toEqual([id, a]);
  await remove(id);
  expect(outcome(await place(id))).toBe('404 item_gone');
  expect(outcome(await place(randomUUID()))).toBe('404 item_gone');
  expect(await order()).toEqual([a]);
});

test('a replayed edit does not undo what another device did since', async () => {
  const { place, remove, order } = await aPlaylist([b, c]);
  const [adding, keeping, removing] = times(3, () => ({ 'idempotency-key': randomUUID() }));
  const send = () => tally([place(a, {}, adding), place(c, {}, keeping), remove(b, removing)]);
  await send();
  await tally([remove(a), remove(c), place(b)]);

  expect(await send()).toEqual({ 204: 3 });
  expect(await order()).toEqual([b]);
});

test('an edit with If-Match does not bring back what was deleted', async () => {
  const { call, path, place, remove, read } = await aPlaylist();
  const editing = { 'if-match': '*' };
  expect(outcome(await place(a, {}, editing))).toBe('412 item_gone');

  await call('DELETE', path);
  expect(outcome(await call('PUT', path, { name: 'Late' }, editing))).toBe('412 playlist_gone');
  expect(outcome(await place(a))).toBe('404 playlist_gone');
  expect(await tally([call('DELETE', path), remove(a)])).toEqual({ 204: 2 });
  expect(await read()).toEqual([]);
});

test("a member cannot read or change another's playlist", async () => {
  const { path, read } = await aPlaylist([a]);
  const before = await read();
  const { call } = await server.addMember();

  expect((await call('GET', '/playlists')).json()).toEqual([]);
  expect(outcome(await call('PUT', `${path}/items/${b}`, {}))).toBe('404 playlist_gone');
  await call('DELETE', `${path}/items/${a}`);
  await call('PUT', path, { name: 'Mine now' });
  expect((await call('GET', '/playlists')).json()).toMatchObject([{ items: [] }]);
  await call('DELETE', path);
  expect(await read()).toEqual(before);
});
