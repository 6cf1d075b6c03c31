import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { bundle } from '../bundle';
import type { Environment } from '../src/settings';
import { freePort } from './ports';

export function launch(command: string, args: string[], env: Environment = {}) {
  const child = spawn(command, args, { env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(() => ({ code: child.exitCode, output }));
  return {
    pid: child.pid,
    ended,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    async untilListening(url: string) {
      while (!(await fetch(url, { method: 'HEAD' }).catch(() => false))) {
        if (child.exitCode !== null) throw new Error(`${command} did not start:\n${output}`);
        await setTimeout(100);
      }
    },
  };
}

/** Runs a Node program that listens on PORT, and waits until it does. */
export async function launchServer(args: string[], env: Environment) {
  const port = Number(env.PORT) || (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const program = launch(process.execPath, args, { ...env, PORT: String(port) });
  await program.untilListening(url);
  return { ...program, url, port };
}

/** The release build of the server, in a folder of its own, to run as real processes. */
export async function buildRelease() {
  const dir = fileURLToPath(new URL(`../.data/release-${randomUUID()}`, import.meta.url));
  await bundle(dir);
  return {
    run: (entry: 'main' | 'operator', args: string[], env: Environment) =>
      launch(process.execPath, [join(dir, `${entry}.js`), ...args], env),
    serve: (env: Environment, ...args: string[]) =>
      launchServer([join(dir, 'main.js'), ...args], env),
    remove: () => rm(dir, { recursive: true }),
  };
}
