import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Makes one ready-made file or folder. */
export interface Job {
  name: string;
  make: () => Promise<void>;
}

export const run = (program: string, args: string[], input?: string | NodeJS.ArrayBufferView) =>
  execFileSync(program, args, { input, maxBuffer: Infinity });

/** Takes its arguments in groups, so that each option stays beside its value. */
export const ffmpeg = (args: (string | number)[][], input?: NodeJS.ArrayBufferView) =>
  run('ffmpeg', ['-v', 'error', '-y', ...args.flat().map(String)], input);

export async function inScratchDir(work: (dir: string) => Promise<void>): Promise<void> {
  const dir = await mkdtemp(join(tmpdir(), 'fernhour-samples-'));
  try {
    await work(dir);
  } finally {
    await rm(dir, { recursive: true });
  }
}
