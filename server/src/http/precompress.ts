import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { constants } from 'node:zlib';
import { compress } from './compress';

const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;

/** Writes a .br and a .gz beside each text file of a built site, for the server to send. */
export async function precompress(dir: string): Promise<void> {
  const names = (await readdir(dir, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(dir, name);
      const { br, gzip } = await compress(await readFile(path), constants.BROTLI_MAX_QUALITY);
      await writeFile(`${path}.br`, br);
      await writeFile(`${path}.gz`, gzip);
    }),
  );
}
