// Builds everything that ships in a temporary folder, and looks inside. It needs no phone SDK.
// Name checks to run only those: npm run check:release -- projects ios
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  checkAddressIsRequired,
  checkAppBundle,
  checkConsoleBundle,
  checkServerBundle,
} from './bundles';
import { checkLinkedModules, checkNativeProjects } from './nativeProjects';
import { ROOT } from './run';

const CHECKS: Record<string, (out: string) => unknown> = {
  projects: checkNativeProjects,
  modules: checkLinkedModules,
  address: checkAddressIsRequired,
  server: checkServerBundle,
  console: checkConsoleBundle,
  web: (out) => checkAppBundle(out, 'web'),
  ios: (out) => checkAppBundle(out, 'ios'),
  android: (out) => checkAppBundle(out, 'android'),
};

const asked = process.argv.slice(2);

// Inside the repository, where the tools find their libraries.
mkdirSync(join(ROOT, '.data'), { recursive: true });
const scratch = mkdtempSync(join(ROOT, '.data/release-'));
try {
  for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
    const check = CHECKS[name];
    if (!check) throw new Error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
    process.stdout.write(`${name}: `);
    await check(join(scratch, name));
    console.log('ok');
  }
} finally {
  rmSync(scratch, { recursive: true });
}
