import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { bundle } from '../../server/bundle';
import { matches, read, run } from './run';

const NOT_FOR_RELEASE = /(^|\/)(dev|e2e|bench|test)\/|\.(test|spec)\./;

const readAll = (folder: string, ending: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(ending))
    .map((name) => read(folder, name));

const mappedSources = (folder: string) =>
  readAll(folder, '.map').flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources);

function assertOnlyReleaseCode(sources: string[], entry: string) {
  const ours = sources.filter((path) => !/node_modules\/(?!@fernhour\/)/.test(path));
  assert(
    ours.some((path) => path.endsWith(entry)),
    `${entry} is not among the sources`,
  );
  assert.deepEqual(
    ours.filter((path) => NOT_FOR_RELEASE.test(path)),
    [],
  );
}

const exportTo = (out: string, platform: string) => [
  ...['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', out],
  // Hermes has no compiler for Linux on Arm.
  ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
];

export function checkAppBundle(out: string, platform: 'ios' | 'android' | 'web'): void {
  run('app', exportTo(out, platform));
  assertOnlyReleaseCode(mappedSources(out), 'app/index.tsx');
}

export function checkAddressIsRequired(out: string): void {
  assert.throws(
    () => run('app', exportTo(out, 'android'), { EXPO_PUBLIC_API_URL: '' }),
    /EXPO_PUBLIC_API_URL/,
  );
}

export function checkConsoleBundle(out: string): void {
  run('console', ['vite', 'build', '--sourcemap', '--outDir', out]);
  assertOnlyReleaseCode(mappedSources(out), 'console/src/main.tsx');
}

export async function checkServerBundle(out: string): Promise<void> {
  await bundle(out);
  // esbuild heads each file's code with its path.
  const sources = readAll(out, '.js').flatMap((code) => matches(code, /^\/\/ (\S+)$/gm));
  assertOnlyReleaseCode(sources, 'src/main.ts');
}
