import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { aCheckpoint } from '../test/activity';
import { startTestServer } from '../test/harness';
import { buildRelease } from '../test/release';
import { times } from '../test/replies';
import { users } from './accounts/tables';
import { sessions } from './progress/tables';

const [server, release] = await Promise.all([startTestServer(), buildRelease()]);
const { db, database } = server;
const env = { ...server.env, LOG_LEVEL: 'debug' };
afterAll(() => Promise.all([server.stop(), release.remove()]));

const item = await server.addItem({ free: true });
const eventually = (read) => expect.poll(read, { timeout: 40_000 });

function untilTestEnds(program) {
  onTestFinished(() => program.stop('SIGKILL'));
  return program;
}

const startWorker = () => untilTestEnds(release.run('main', ['worker'], env));

async function startWeb(args = ['web'], settings = {}) {
  const program = untilTestEnds(await release.serve({ ...env, ...settings }, ...args));
  const call = (method, path, body?, { token } = {}) =>
    fetch(`${program.url}/api${path}`, {
      method,
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    });
  return { ...program, call };
}

/** Devices that save sessions without a break, and like an outbox retry each until it is accepted. */
async function keepWriting(web) {
  const member = await server.addMember();
  const acknowledged = [];
  let stopping = false;
  const accepted = (method, path, body) =>
    web.call(method, path, body, member).then(
      (reply) => reply.ok,
      () => false,
    );
  const devices = times(4, async () => {
    while (!stopping) {
      const checkpoint = aCheckpoint(item.id);
      await eventually(() => accepted('POST', '/sessions', checkpoint)).toBe(true);
      acknowledged.push(checkpoint.clientId);
      await eventually(() => accepted('PATCH', '/me', { onboarded: true })).toBe(true);
    }
  });
  return {
    someMore: () => eventually(() => acknowledged.length).toBeGreaterThan(acknowledged.length + 8),
    async expectEachStoredOnce() {
      stopping = true;
      await Promise.all(devices);
      const stored = await db.select().from(sessions).where(eq(sessions.userId, member.id));
      expect(stored.map((row) => row.clientId).sort()).toEqual(acknowledged.sort());
    },
  };
}

/** Makes writes to a table wait, so that a fault can strike in the middle of one. */
async function holdUp(table) {
  const client = await db.$client.connect();
  await client.query(`begin; lock table ${table} in share mode`);
  const waiting = `select from pg_locks where not granted and relation = '${table}'::regclass`;
  return {
    someoneWaits: () => eventually(async () => (await client.query(waiting)).rowCount).toBe(1),
    cutOthers: () =>
      client.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
                    where datname = current_database() and pid <> pg_backend_pid()`),
    end: () => client.release(true),
  };
}

const isErased = async ({ id }) => (await db.$count(users, eq(users.id, id))) === 0;

test('with no settings, the server names each one and stops', async () => {
  const { code, output } = await release.run('main', [], {}).ended;
  expect(code).toBe(1);
  expect(output).toMatch(/^(\w+ is missing: .*\n){7}$/);
});

test('the operator command makes an editor', async () => {
  const member = await server.addMember();
  const { code } = await release.run('operator', ['grant-editor', member.email], env).ended;
  expect(code).toBe(0);
  expect((await member.call('GET', '/me')).json().role).toBe('editor');
});

test('a server killed during writes loses none that it acknowledged', async () => {
  const web = await startWeb();
  const writes = await keepWriting(web);
  await writes.someMore();
  await web.stop('SIGKILL');
  await startWeb(['web'], { PORT: String(web.port) });
  await writes.someMore();
  await writes.expectEachStoredOnce();
});

test('a server told to stop finishes the write in hand first', async () => {
  const [web, member] = [await startWeb([]), await server.addMember()];
  const hold = await holdUp('sessions');
  const saving = web.call('POST', '/sessions', aCheckpoint(item.id), member);
  await hold.someoneWaits();
  const stopped = web.stop();
  await eventually(() => fetch(web.url).catch(() => 'closed')).toBe('closed');
  hold.end();
  expect((await saving).status).toBe(200);
  expect((await stopped).code).toBe(0);
});

test('connections cut again and again lose no write and log no secret', async () => {
  const web = await startWeb([]);
  const writes = await keepWriting(web);
  await web.call('GET', '/catalogue');
  for (let cut = 0; cut < 12; cut++) {
    await database.cutConnections();
    await writes.someMore();
  }
  await writes.expectEachStoredOnce();

  await server.addItem({ title: 'After the Storm' });
  expect(await (await web.call('GET', '/catalogue')).text()).toContain('After the Storm');
  const { output } = await web.stop();
  expect(output).toContain('A database connection was lost');
  expect(output).not.toMatch(new RegExp(`params|Bearer|@fernhour.test|${item.id}`));
});

test('an outage shows in /health, and a worker that it caught mid-job carries on', async () => {
  const web = await startWeb([]);
  const [first, second] = [await server.addMember(), await server.addMember()];
  const health = async () => (await web.call('GET', '/health')).status;
  const hold = await holdUp('sessions');
  await first.call('DELETE', '/me');
  await hold.someoneWaits();

  await database.allowConnections(false);
  onTestFinished(() => database.allowConnections(true));
  await hold.cutOthers();
  hold.end();
  await eventually(health).toBe(503);
  await eventually(web.output).toContain('Failed task');
  await database.allowConnections(true);

  await eventually(health).toBe(200);
  await second.call('DELETE', '/me');
  await eventually(() => isErased(second)).toBe(true);
  expect(await isErased(first)).toBe(true);
});

test('two servers and two workers share codes, limits, the catalogue and jobs', async () => {
  const workers = times(2, startWorker);
  const [one, two] = await Promise.all([startWeb(), startWeb()]);
  const email = `${randomUUID()}@fernhour.test`;

  const asked = times(8, (n) => [one, two][n % 2].call('POST', '/auth/signin', { email }));
  expect((await Promise.all(asked)).filter((reply) => reply.status === 429)).toHaveLength(3);
  const code = await server.inbox.codeFor(email);
  const { token, user } = await (await one.call('POST', '/auth/verify', { email, code })).json();
  expect((await two.call('POST', '/auth/verify', { email, code })).status).toBe(400);

  const etags = () =>
    Promise.all(
      [one, two].map(async (web) => (await web.call('GET', '/catalogue')).headers.get('etag')),
    );
  const [before] = await etags();
  await server.addItem();
  const after = await etags();
  expect(after).not.toContain(before);
  expect(after[0]).toBe(after[1]);

  await two.call('DELETE', '/me', undefined, { token });
  expect((await one.call('GET', '/me', undefined, { token })).status).toBe(401);
  await eventually(() => isErased(user)).toBe(true);
  const runs = () =>
    workers.flatMap(({ output }) => output().match(/Completed task.*erase/g) ?? []);
  await eventually(runs).not.toEqual([]);
});
