import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness';
import { outcome } from '../../test/replies';
import { precompress } from './precompress';

const root = await mkdtemp(join(tmpdir(), 'fernhour-sites-'));
for (const file of [
  'website/index.html',
  'website/logo.svg',
  'website/_expo/static/js/web/index-1a2b.js',
  'website/assets/@fonts/sans.3c4d.png',
  'console/index.html',
  'console/assets/index-5e6f.js',
]) {
  await mkdir(dirname(join(root, file)), { recursive: true });
  await writeFile(join(root, file), file);
}
await precompress(root);

const server = await startTestServer({
  websiteDir: join(root, 'website'),
  consoleDir: join(root, 'console'),
  env: { EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.fernhour.test/1' },
});
afterAll(() => Promise.all([server.stop(), rm(root, { recursive: true })]));

const FOR_GOOD = 'public, max-age=31536000, immutable';

test.each([
  ['/', 'website/index.html', 'no-cache'],
  ['/playlists/7?from=a.b', 'website/index.html', 'no-cache'],
  ['/consoles', 'website/index.html', 'no-cache'],
  ['/logo.svg', 'website/logo.svg', 'no-cache'],
  ['/_expo/static/js/web/index-1a2b.js', 'website/_expo/static/js/web/index-1a2b.js', FOR_GOOD],
  ['/console', 'console/index.html', 'no-cache'],
  ['/console/', 'console/index.html', 'no-cache'],
  ['/console/items/7', 'console/index.html', 'no-cache'],
  ['/console/assets/index-5e6f.js', 'console/assets/index-5e6f.js', FOR_GOOD],
])('%s is %s, plain or compressed', async (url, body, cacheControl) => {
  const headers = { 'cache-control': cacheControl };
  expect(await server.app.inject(url)).toMatchObject({ statusCode: 200, body, headers });
  const packed = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
  expect(packed.headers).toMatchObject({ ...headers, 'content-encoding': 'br' });
  expect(brotliDecompressSync(packed.rawPayload).toString()).toBe(body);
});

test('a picture is sent as it is', async () => {
  const url = '/assets/@fonts/sans.3c4d.png';
  const reply = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
  expect(reply.body).toBe('website/assets/@fonts/sans.3c4d.png');
});

test.each(['/api/nothing', '/_expo/static/js/web/gone.js', '/console/assets/gone.js'])(
  '%s is not answered with a page',
  async (url) => {
    expect(outcome(await server.app.inject(url))).toBe('404 not_found');
  },
);

test.each(['/', '/progress', '/console/items'])('%s runs our scripts only', async (url) => {
  const policy = (await server.app.inject(url)).headers['content-security-policy'].split(';');
  expect(policy).toContain("script-src 'self'");
  expect(policy).toContain("connect-src 'self' http://localhost https://sentry.fernhour.test");
});
