import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { aCheckpoint } from '../../test/activity';
import { startTestServer } from '../../test/harness';
import { times } from '../../test/replies';

const server = await startTestServer();
afterAll(server.stop);
const editor = await server.addMember({ role: 'editor' });
const items = await Promise.all(times(20, () => server.addItem()));
await Promise.all(items.map(({ id }) => editor.call('POST', '/sessions', aCheckpoint(id))));
const sheet = btoa(['title,type', ...times(40, (at) => `Rain ${at},Sound`)].join('\n'));

test.each([
  ['GET', '/editor/items', undefined],
  ['GET', '/sync', undefined],
  ['POST', '/editor/sheets/import', { sheet, dryRun: true }],
])('%s %s is compressed for a caller that accepts it', async (method, path, body) => {
  const plain = await editor.call(method, path, body);
  const packed = await editor.call(method, path, body, { 'accept-encoding': 'gzip, deflate, br' });
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(packed.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(packed.rawPayload).toString()).toBe(plain.body);
});
