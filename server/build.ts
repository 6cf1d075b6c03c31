import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { bundle } from './bundle';
import { precompress } from './src/http/precompress';
import { CONSOLE_DIR, WEBSITE_DIR } from './src/paths';

await bundle(fileURLToPath(new URL('dist', import.meta.url)));
await Promise.all([WEBSITE_DIR, CONSOLE_DIR].filter(existsSync).map(precompress));
