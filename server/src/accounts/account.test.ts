import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { addActiveMember } from '../../test/activity';
import { startTestServer } from '../../test/harness';
import { outcome } from '../../test/replies';
import { subscriptions } from '../billing/tables';
import { changes } from '../editor/tables';
import { startWorker } from '../jobs/worker';
import { grantEditor, listEditors, revokeEditor } from './commands';

const server = await startTestServer();
afterAll(server.stop);

/** Where each table that knows a member shows in their export. */
const EXPORTED_AS = {
  users: 'user.email',
  entitlements: 'user.entitlement',
  subscriptions: 'subscriptions.0',
  tokens: 'signedInDevices.0',
  applied_writes: 'appliedWrites.0',
  playlists: 'playlists.0',
  playlist_items: 'playlists.0.items.0',
  favorites: 'favorites.0',
  reminders: 'reminders.0',
  shopping_entries: 'shoppingList.0',
  sessions: 'sessions.0',
  completed_days: 'completedRuns.0',
  changes: 'catalogueChanges.0',
};
const MEMBER_TABLES = Object.keys(EXPORTED_AS).sort();

const names = async (text, values = []) =>
  (await server.db.$client.query(text, values)).rows.map((row) => row.name).sort();

const tablesMentioning = (text) =>
  names(
    `select tablename as name from pg_tables where case when schemaname = 'public'
     then strpos(table_to_xml(tablename::text::regclass, true, true, '')::text, $1) > 0 end`,
    [text],
  );

async function memberInEveryTable() {
  const member = await addActiveMember(server);
  await server.db.insert(subscriptions).values({
    userId: member.id,
    source: 'app_store',
    storeId: member.rowId,
    status: 'active',
    plan: 'annual',
    expiresAt: new Date(),
    willRenew: true,
    revision: 1,
  });
  await server.db.insert(changes).values({
    userId: member.id,
    via: changes.via.enumValues[0],
    kind: changes.kind.enumValues[0],
    action: changes.action.enumValues[0],
    subjectId: randomUUID(),
    title: 'Quiet Morning',
  });
  expect(await tablesMentioning(member.id)).toEqual(MEMBER_TABLES);
  return member;
}

test('every table with a user id is covered by export and erasure', async () => {
  const found = await names(
    `select table_name::text as name from information_schema.columns
     where table_schema = 'public' and column_name = 'user_id'
     union select conrelid::regclass::text from pg_constraint where confrelid = 'users'::regclass
     union select 'users'`,
  );
  expect(found).toEqual(MEMBER_TABLES);
});

test("the export holds all of the member's rows, and nobody else's", async () => {
  const [member, other] = [await memberInEveryTable(), await memberInEveryTable()];
  const reply = await member.call('GET', '/me/export');
  expect(reply.headers['content-disposition']).toContain('fernhour-data.json');
  for (const path of Object.values(EXPORTED_AS)) expect(reply.json()).toHaveProperty(path);
  for (const list of Object.values(reply.json()).filter(Array.isArray)) {
    expect(list).toHaveLength(1);
  }
  expect(reply.body).not.toContain(other.itemId);
});

test('deletion frees the address and receipt at once, and a job erases the rest', async (t) => {
  const [member, other] = [await memberInEveryTable(), await memberInEveryTable()];
  const secondDevice = await server.addMember({ email: member.email });
  expect(outcome(await member.call('DELETE', '/me'))).toBe('204');

  expect(outcome(await secondDevice.call('GET', '/sync'))).toBe('401 signed_out');
  expect(await tablesMentioning(member.email)).toEqual([]);
  expect(await tablesMentioning(member.id)).not.toContain('reminders');
  expect(await server.db.$count(subscriptions, eq(subscriptions.userId, member.id))).toBe(0);
  const returning = await server.addMember({ email: member.email });
  expect((await returning.call('GET', '/playlists')).json()).toEqual([]);

  t.onTestFinished((await startWorker(server.context)).stop);
  await expect.poll(() => tablesMentioning(member.id), { timeout: 30_000 }).toEqual([]);
  expect(await tablesMentioning(other.id)).toEqual(MEMBER_TABLES);
});

test('PATCH /me changes the profile fields that it names, and nothing else', async () => {
  const { call } = await server.addMember();
  const before = (await call('PATCH', '/me', {})).json();
  const profile = { goals: ['sleep'], timezone: 'Europe/Berlin', videoQuality: '480' };
  const notTheirs = { role: 'editor', email: 'x@fernhour.test', entitlement: { status: 'active' } };
  const after = (await call('PATCH', '/me', { ...profile, ...notTheirs })).json();
  expect(after).toEqual({ ...before, ...profile });
});

test('the operator grants and revokes the editor role, with effect on open sessions', async () => {
  const { email, call } = await server.addMember();
  const role = async () => (await call('GET', '/me')).json().role;

  await grantEditor(server.context, [email.toUpperCase()]);
  expect(await role()).toBe('editor');
  expect((await listEditors(server.context, [])).text).toBe(email);
  await revokeEditor(server.context, [email]);
  expect(await role()).toBe('member');
  expect((await revokeEditor(server.context, [email])).ok).toBe(false);
  expect((await grantEditor(server.context, ['not an address'])).ok).toBe(false);
});

test('a quality sent as a number is told that the choices are text', async () => {
  const { call } = await server.addMember();
  expect((await call('PATCH', '/me', { videoQuality: 480 })).json().message).toContain('"480"');
});
