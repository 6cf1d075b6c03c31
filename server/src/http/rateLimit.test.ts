import { afterAll, expect, test, vi } from 'vitest';
import { aCheckpoint } from '../../test/activity';
import { startTestServer } from '../../test/harness';
import { outcome, tally, times } from '../../test/replies';
import { DEFAULT_PER_MINUTE } from './rateLimit';

const server = await startTestServer({ env: { REQUESTS_PER_MINUTE: '5' } });
afterAll(server.stop);

test('a member over the limit holds up nobody else, and gets through after Retry-After', async (t) => {
  t.onTestFinished(() => void vi.useRealTimers());
  const [busy, neighbour] = [await server.addMember(), await server.addMember()];
  const { id } = await server.addItem();
  const save = ({ call }) => call('POST', '/sessions', aCheckpoint(id));

  vi.setSystemTime(Date.now());
  expect(await tally(times(8, () => save(busy)))).toEqual({ 200: 5, '429 too_many_requests': 3 });
  expect(outcome(await save(neighbour))).toBe('200');

  vi.setSystemTime(Date.now() + 45_000);
  expect((await save(busy)).headers['retry-after']).toBe('15');
  vi.setSystemTime(Date.now() + 15_000);
  expect(outcome(await save(busy))).toBe('200');
});

test('the default ceiling binds what a proxy passes on, and spares loopback callers', async (t) => {
  const unset = await startTestServer();
  t.onTestFinished(unset.stop);
  const proxied = (path) => unset.call('GET', path, undefined, { 'x-forwarded-for': '192.0.2.1' });

  expect(await tally(times(DEFAULT_PER_MINUTE + 1, () => proxied('/billing/legal')))).toEqual({
    200: 6000,
    '429 too_many_requests': 1,
  });
  expect(outcome(await proxied('/health'))).toBe('200');
  expect(outcome(await unset.call('GET', '/billing/legal'))).toBe('200');
});
