import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Found by package name, which holds in the source and in the bundle alike.
const serverRoot = dirname(createRequire(import.meta.url).resolve('@fernhour/server/package.json'));

export const MIGRATIONS_DIR = join(serverRoot, 'migrations');
export const WEBSITE_DIR = join(serverRoot, '../app/dist');
export const CONSOLE_DIR = join(serverRoot, '../console/dist');
