import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { Readable } from 'node:stream';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness';

const routes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (!url.startsWith('/api/editor')) return;
    for (const one of [method].flat()) routes.push([one, url.slice('/api'.length)]);
  }),
);

const server = await startTestServer();
afterAll(server.stop);
const member = await server.addMember({ entitlement: { status: 'active' } });

async function send(call, method, pattern) {
  const read = vi.fn(function () {
    this.push('{"not": json');
    this.push(null);
  });
  const path = pattern.replace(/:\w+|\*/g, randomUUID());
  const reply = await call(method, path, new Readable({ read }), {
    'content-type': 'application/json',
  });
  return { status: reply.statusCode, bodyRead: read.mock.calls.length > 0 };
}

test('the walk covers forms, uploads and sheets, and can tell when a body is read', async () => {
  const areas = routes.map(([, pattern]) => pattern.split('/')[2]);
  expect(areas).toEqual(
    expect.arrayContaining(['items', 'changes', 'assets', 'uploads', 'sheets']),
  );
  const editor = await server.addMember({ role: 'editor' });
  expect(await send(editor.call, 'PUT', '/editor/items/:id')).toEqual({
    status: 400,
    bodyRead: true,
  });
});

test.each(routes)(
  '%s %s refuses members and visitors before reading the body',
  async (...route) => {
    expect(await send(member.call, ...route)).toEqual({ status: 403, bodyRead: false });
    expect(await send(server.call, ...route)).toEqual({ status: 403, bodyRead: false });
    expect(await send(server.callAs('revoked'), ...route)).toEqual({
      status: 401,
      bodyRead: false,
    });
  },
);

test('only an editor learns that an address under /editor/ does not exist', async () => {
  const editor = await server.addMember({ role: 'editor' });
  const replies = await Promise.all(
    [server, member, editor].map(({ call }) => call('GET', '/editor/nothing')),
  );
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([403, 403, 404]);
});
