import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fernhour/domain';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { A_REMINDER, AN_INGREDIENT } from '../../test/activity';
import { startTestServer } from '../../test/harness';
import { outcome, tally, times } from '../../test/replies';
import { contentItems } from '../catalogue/tables';
import { reminders, shoppingEntries } from './tables';

const server = await startTestServer();
afterAll(server.stop);

describe.each([
  ['/reminders', reminders, A_REMINDER, { enabled: false }, LIMITS.reminders, 'too_many_reminders'],
  [
    '/shopping-list',
    shoppingEntries,
    AN_INGREDIENT,
    { checked: true },
    LIMITS.shoppingEntries,
    'shopping_list_full',
  ],
])('%s', (list, table, fields, change, max, full) => {
  const id = randomUUID();
  const path = `${list}/${id}`;
  const read = async ({ call }) => (await call('GET', list)).json();
  const fill = (userId, count) =>
    server.db.insert(table).values(times(count, () => ({ userId, id: randomUUID(), ...fields })));

  test('saving twice keeps one, and deleting twice succeeds', async () => {
    const member = await server.addMember();
    await member.call('PUT', path, fields);
    await member.call('PUT', path, { ...fields, ...change }, { 'if-match': '*' });
    expect(await read(member)).toEqual([{ id, ...fields, ...change }]);

    expect(await tally(times(2, () => member.call('DELETE', path)))).toEqual({ 204: 2 });
    const late = await member.call('PUT', path, fields, { 'if-match': '*' });
    expect(outcome(late)).toBe('412 item_gone');
    expect(await read(member)).toEqual([]);
  });

  test('the limit holds under a race, and a full list can still be edited', async () => {
    const member = await server.addMember();
    await member.call('PUT', path, fields);
    await fill(member.id, max - 4);
    const racing = times(8, () => member.call('PUT', `${list}/${randomUUID()}`, fields));
    expect(await tally(racing)).toEqual({ 204: 3, [`409 ${full}`]: 5 });
    expect(outcome(await member.call('PUT', path, { ...fields, ...change }))).toBe('204');
  });

  test('a write is applied once per key, and a refusal does not use the key up', async () => {
    const member = await server.addMember();
    const once = { 'idempotency-key': randomUUID() };
    await fill(member.id, max);
    expect(outcome(await member.call('PUT', path, fields, once))).toBe(`409 ${full}`);
    await server.db.delete(table).where(eq(table.userId, member.id));

    await member.call('PUT', path, fields, once);
    expect(await read(member)).toHaveLength(1);
    await member.call('DELETE', path);
    expect(outcome(await member.call('PUT', path, fields, once))).toBe('204');
    expect(await read(member)).toEqual([]);
  });

  test("a member cannot read or change another's", async () => {
    const [owner, other] = [await server.addMember(), await server.addMember()];
    await owner.call('PUT', path, fields);
    expect(await read(other)).toEqual([]);
    await other.call('PUT', path, { ...fields, ...change, userId: owner.id });
    await other.call('DELETE', path);
    expect(await read(owner)).toEqual([{ id, ...fields }]);
  });
});

test('favourites hold content and recipes, locked ones too, once each', async () => {
  const [{ call }, other] = [await server.addMember(), await server.addMember()];
  const [item, recipe] = [await server.addItem(), await server.addRecipe()];
  const paths = [`/favorites/content/${item.id}`, `/favorites/recipe/${recipe.id}`];
  expect(await tally([...paths, ...paths].map((path) => call('PUT', path)))).toEqual({ 204: 4 });
  expect(outcome(await call('PUT', `/favorites/recipe/${item.id}`))).toBe('404 item_gone');

  await other.call('DELETE', paths[0]);
  expect((await other.call('GET', '/favorites')).json()).toEqual([]);
  expect((await call('GET', '/favorites')).json()).toHaveLength(2);
});

test('a hidden favourite stays until it is removed', async () => {
  const { call } = await server.addMember();
  const { id } = await server.addItem();
  const path = `/favorites/content/${id}`;
  await call('PUT', path);
  await server.db.update(contentItems).set({ published: false }).where(eq(contentItems.id, id));

  expect(outcome(await call('PUT', path))).toBe('204');
  expect((await call('GET', '/favorites')).json()).toMatchObject([{ itemId: id }]);
  await call('DELETE', path);
  expect(outcome(await call('PUT', path))).toBe('404 item_gone');
});
