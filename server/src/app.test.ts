import { randomUUID } from 'node:crypto';
import * as schemas from '@fernhour/domain/schemas';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { A_REMINDER, addActiveMember } from '../test/activity';
import { nearlyValid } from '../test/badInput';
import { startTestServer } from '../test/harness';

const server = await startTestServer();
afterAll(server.stop);

const { paths } = (await server.call('GET', '/openapi.json')).json();
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [
    method.toUpperCase(),
    path.replace('/api', ''),
    operation,
  ]),
);

const JSON_TYPE = { 'content-type': 'application/json' };
const inAddress = (value) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

function requestsFor(path, { parameters = [], requestBody }, ids) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const values = fc.tuple(...parameters.map(({ schema }) => nearlyValid(schema, ids)));
  const fill = (url, value, index) => {
    const { name, in: place } = parameters[index];
    return place === 'path'
      ? url.replace(`{${name}}`, inAddress(value))
      : `${url}&${name}=${inAddress(value)}`;
  };
  return fc.record({
    url: values.map((list) => list.reduce(fill, `${path}?`)),
    body: bodySchema ? nearlyValid(bodySchema, ids).map(JSON.stringify) : fc.constant(undefined),
  });
}

describe.each(operations)('%s %s', (method, path, operation) => {
  test('meets bad input with a clear refusal, never a failure', async () => {
    const { email, itemId, rowId } = await addActiveMember(server);
    const { call } = await server.addMember({ email, role: 'editor' });
    const requests = requestsFor(path, operation, [itemId, rowId, (await server.addRecipe()).id]);
    const speaksTus = path.startsWith('/editor/uploads/');
    const takesInput = operation.parameters || operation.requestBody;

    const property = fc.asyncProperty(requests, async ({ url, body }) => {
      const reply = await call(method, url, body, body && JSON_TYPE);
      // 507 refuses an upload that is larger than the free disk.
      if (reply.statusCode !== 507) expect(reply.statusCode, reply.body).toBeLessThan(500);
      if (reply.statusCode >= 400 && !speaksTus) schemas.apiErrorSchema.parse(reply.json());
    });
    const numRuns = takesInput ? Number(process.env.BAD_INPUT_RUNS ?? 60) : 1;
    await fc.assert(property, { numRuns, endOnFailure: true });
  });

  const needsToken = operation.security[0]?.token;
  if (needsToken) {
    test('turns away those who may not call it', async () => {
      const url = path.replaceAll(/{.+?}/g, randomUUID());
      const forEditors = path.startsWith('/editor/');
      expect((await server.call(method, url)).statusCode).toBe(forEditors ? 403 : 401);
      expect((await server.callAs('made-up')(method, url)).statusCode).toBe(401);
      if (!forEditors) return;
      expect((await (await server.addMember()).call(method, url)).statusCode).toBe(403);
    });
  }
});

test("members' replies hold exactly what their schemas describe", async () => {
  const { call, itemId } = await addActiveMember(server);
  const recipe = await server.addRecipe({ free: true });
  for (const [path, schema] of [
    ['/sync', schemas.snapshotSchema],
    ['/progress', schemas.progressSchema],
    ['/catalogue', schemas.catalogueSchema],
    [`/content/${itemId}`, schemas.contentItemSchema],
    [`/content/${itemId}/media`, schemas.signedMediaSchema],
    [`/recipes/${recipe.id}`, schemas.recipeSchema],
  ]) {
    const body = (await call('GET', path)).json();
    expect(body).toEqual(schema.parse(body));
  }
});

test.each([
  [{ ...A_REMINDER, weekdays: [] }, 400, 'Weekdays: Choose at least one day'],
  [{ ...A_REMINDER, weekdays: [8] }, 400, 'Weekdays: Use at most 7'],
  [{ ...A_REMINDER, enabled: 'yes' }, 400, 'Enabled: Use true or false'],
  [{}, 400, 'Time: This is required'],
  ['[]', 400, 'Request: Use a JSON object'],
  ['{"time":', 400, 'That request could not be read. Check its address and its JSON.'],
  ['['.repeat(100_000) + ']'.repeat(100_000), 400, 'Request: Use a JSON object'],
  [{ label: 'x'.repeat(300_000) }, 413, 'That is too large to send.'],
])('bad body %# is refused in plain words', async (body, status, message) => {
  const { call } = await server.addMember();
  const reply = await call('PUT', `/reminders/${randomUUID()}`, body, JSON_TYPE);
  expect([reply.statusCode, reply.json().message]).toEqual([status, message]);
});

test("a page on another origin may send an outbox's headers", async () => {
  const asked = 'authorization,idempotency-key,if-match';
  const reply = await server.call('OPTIONS', `/playlists/${randomUUID()}`, undefined, {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'PUT',
    'access-control-request-headers': asked,
  });
  expect(reply.statusCode).toBe(204);
  expect(reply.headers['access-control-allow-headers']).toBe(asked);
  expect(reply.headers['access-control-allow-methods']).toContain('PUT');
});
