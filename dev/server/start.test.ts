import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scratchDatabase } from '@fernhour/server/test/database';
import { freePort } from '@fernhour/server/test/ports';
import { afterAll, expect, test } from 'vitest';
import { ensureDatabase } from './database';
import { startDevServer } from './start';

// Dropped at once, which leaves the name of a database that the dev server has to make.
const database = await scratchDatabase();
await database.drop();
const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'fernhour-media-'));
const server = await startDevServer({ env: { DATABASE_URL: database.url, PORT: '0', MEDIA_DIR } });
afterAll(async () => {
  await server.stop();
  await Promise.all([database.drop(), rm(MEDIA_DIR, { recursive: true })]);
});

const post = (path, body) =>
  fetch(`${server.url}/api${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

test.each([
  ['new', 'member', 'none'],
  ['subscribed', 'member', 'active'],
  ['lapsed', 'member', 'expired'],
  ['editor', 'editor', 'active'],
])("%s@ signs in with the code on the inbox's page", async (name, role, status) => {
  const email = `${name}@fernhour.test`;
  await post('/auth/signin', { email });
  const [, code] = (await (await fetch(server.inbox.url)).text()).match(/<h2>(\d{6})/);
  const { user } = await (await post('/auth/verify', { email, code })).json();
  expect(user).toMatchObject({ role, entitlement: { status } });
});

test('without PostgreSQL, one sentence says what to do', async () => {
  const address = `127.0.0.1:${await freePort()}`;
  await expect(ensureDatabase(`postgres://postgres:hunter2@${address}/none`)).rejects.toThrow(
    `PostgreSQL cannot be reached at ${address} (nothing answers): start it, or set DATABASE_URL`,
  );
});
