import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const HOST = 'fernhour.example';

const ENV = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: `https://${HOST}`,
};

/** Runs an installed tool in a folder and returns what it prints. */
export const run = (folder: string, command: string[], env = {}): string =>
  execFileSync('npm', ['exec', '--no', '--', ...command], {
    cwd: resolve(ROOT, folder),
    env: { ...ENV, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

export const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

export const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, group = '']) => group);
