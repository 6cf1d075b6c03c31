// Adds a service worker to the exported website, so that it starts with no network.
import { readFile, writeFile } from 'node:fs/promises';
import { generateSW } from 'workbox-build';

// Precaching waits, so that it does not compete with the first screen for the connection.
await writeFile('dist/offline.js', `setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(() => {}), 3000);\n`);
const page = await readFile('dist/index.html', 'utf8');
await writeFile('dist/index.html', page.replace('</body>', '<script src="/offline.js" defer></script></body>'));

const { warnings } = await generateSW({
  swDest: 'dist/sw.js',
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,svg,ttf,woff2}'],
  // Of no use without a network.
  globIgnores: ['**/sentry-*.js', '**/hls*.js'],
  maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|console)(\/|\?|$)/, /^[^?]*\./],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
