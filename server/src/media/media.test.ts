import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness';
import { outcome } from '../../test/replies';
import { buildApp } from '../app';

const server = await startTestServer();
const { settings } = server.context;
afterAll(server.stop);
afterEach(() => vi.useRealTimers());

async function store(path, text) {
  const file = join(settings.MEDIA_DIR, path);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, text);
}

const member = await server.addMember();
const audio = await server.addItem({ free: true });
const video = await server.addItem({ free: true, type: 'workout' });
const paid = await server.addItem();
await store(`streams/${audio.mediaId}/audio.m4a`, '0123456789');
await store(`streams/${video.mediaId}/480/segment-1.m4s`, 'frames');
await store(`streams/${paid.mediaId}/audio.m4a`, 'paid for');
await store('covers/dawn/list.webp', 'picture');

const sign = async ({ id }, query = '') =>
  (await member.call('GET', `/content/${id}/media${query}`)).json();
const get = (url, headers?) => server.app.inject({ url, headers });

test('a visitor gets no address, even for a free item', async () => {
  expect(outcome(await server.call('GET', `/content/${audio.id}/media`))).toBe('401 signed_out');
});

test('a signed address serves ranges to a page on any origin', async () => {
  const { url } = await sign(audio);
  expect(await get(url, { range: 'bytes=2-5', origin: 'http://localhost:8081' })).toMatchObject({
    statusCode: 206,
    body: '2345',
    headers: {
      'content-type': 'audio/mp4',
      'content-range': 'bytes 2-5/10',
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
      'cache-control': expect.stringContaining('private'),
    },
  });
  const pastTheEnd = await get(url, { range: 'bytes=50-' });
  expect(outcome(pastTheEnd)).toBe('416 bad_range');
  expect(pastTheEnd.headers['content-range']).toBe('bytes */10');
});

test("an address lasts for the item's duration and 15 minutes", async () => {
  vi.setSystemTime('2027-01-04T07:00:00Z');
  const { url, expiresAt } = await sign(audio);
  expect(expiresAt).toBe('2027-01-04T07:25:00.000Z');
  vi.setSystemTime('2027-01-04T07:24:59Z');
  expect(outcome(await get(url))).toBe('200');
  vi.setSystemTime(expiresAt);
  expect(outcome(await get(url))).toBe('403 address_expired');
});

test.each([
  ['', 'auto.m3u8'],
  ['?quality=720', '720.m3u8'],
  ['?quality=1080&max=480', '480.m3u8'],
  ['?max=720', 'auto-720.m3u8'],
])('a video asked for with "%s" gives %s, whose segments play', async (query, file) => {
  const { url } = await sign(video, query);
  expect(url.split('/').at(-1)).toBe(file);
  expect((await get(new URL('480/segment-1.m4s', url).href)).body).toBe('frames');
});

test('an address opens its own item and no other file', async () => {
  const { url } = await sign(audio);
  const altered = [
    url.replace(audio.mediaId, paid.mediaId),
    url.replace(/\/\d{10}\//, '/9999999999/'),
    url.replace(/[\w-]{43}/, 'é'.repeat(43)),
    url.replace('audio.m4a', `..%2F${paid.mediaId}%2Faudio.m4a`),
    url.replace('audio.m4a', 'missing.m4a'),
    url.replace('audio.m4a', ''),
    `/api/covers/..%2Fstreams/${paid.mediaId}/audio.m4a`,
    `/api/covers/${paid.mediaId}/audio.m4a`,
  ];
  for (const address of altered) {
    const reply = await get(address);
    expect(outcome(reply), address).toMatch(/^(403|404|414) \w+$/);
    expect(reply.headers['cache-control']).toBe('no-store');
  }
});

test('covers are public, and cached for good', async () => {
  expect(await get('/api/covers/dawn/list.webp')).toMatchObject({
    body: 'picture',
    headers: {
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
    },
  });
});

test('with MEDIA_ACCEL_PATH, nginx is told which file to send', async () => {
  const app = await buildApp({
    ...server.context,
    settings: { ...settings, MEDIA_ACCEL_PATH: '/_media' },
  });
  expect(await app.inject((await sign(audio)).url)).toMatchObject({
    body: '',
    headers: { 'x-accel-redirect': `/_media/streams/${audio.mediaId}/audio.m4a` },
  });
  await app.close();
});
