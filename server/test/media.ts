import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import type { AssetKind } from '@fernhour/domain';
import type { Asset } from '@fernhour/domain/ingest';
import sharp from 'sharp';
import { processAsset } from '../src/uploads/process';
import type { TestServer } from './harness';

export const run = promisify(execFile);

/** A file made by FFmpeg from arguments without spaces in them. The name sets its format. */
export async function generate(name: string, args: string): Promise<Buffer> {
  const dir = await mkdtemp(join(tmpdir(), 'fernhour-make-'));
  try {
    await run('ffmpeg', ['-v', 'error', ...args.split(' '), name], { cwd: dir });
    return await readFile(join(dir, name));
  } finally {
    await rm(dir, { recursive: true });
  }
}

export const tone = (seconds: number, name = 'tone.wav') =>
  generate(name, `-f lavfi -i sine=d=${seconds}`);

export const clip = (size: string, seconds: number) =>
  generate(
    'clip.mp4',
    `-f lavfi -i testsrc2=s=${size}:r=2:d=${seconds} -f lavfi -i sine=d=${seconds} -preset ultrafast -movflags +faststart`,
  );

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** An editor who uploads through the API, with each file processed on the spot. */
export async function addUploader(server: TestServer) {
  const editor = await server.addMember({ role: 'editor' });
  const mediaDir = server.context.settings.MEDIA_DIR;

  const tus = (method: 'HEAD' | 'PATCH', id: string, payload?: Buffer, offset = 0) =>
    server.app.inject({
      method,
      url: `/api/editor/uploads/${id}`,
      payload,
      headers: {
        authorization: `Bearer ${editor.token}`,
        'tus-resumable': '1.0.0',
        ...(payload && {
          'content-type': 'application/offset+octet-stream',
          'upload-offset': offset,
        }),
      },
    });
  const offer = (kind: AssetKind, bytes: number, fileName = 'take', modifiedMs = randomInt(1e12)) =>
    editor.call('POST', '/editor/assets', { kind, bytes, fileName, modifiedMs });
  const look = async (id: string) =>
    (await editor.call('GET', `/editor/assets/${id}`)).json<Asset>();

  async function upload(kind: AssetKind, file: Buffer, fileName?: string, modifiedMs?: number) {
    const { id } = (await offer(kind, file.length, fileName, modifiedMs)).json<Asset>();
    await tus('PATCH', id, file);
    return id;
  }
  async function process(id: string) {
    await processAsset(server.context, id, new AbortController().signal);
    return look(id);
  }

  return {
    ...editor,
    tus,
    offer,
    look,
    upload,
    process,
    convert: async (...file: Parameters<typeof upload>) => process(await upload(...file)),
    /** Every file under MEDIA_DIR that belongs to the asset, with its id written as ID. */
    async filesOf(id: string) {
      const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(mediaDir, join(entry.parentPath, entry.name)))
        .filter((path) => path.includes(id))
        .map((path) => path.replace(id, 'ID'))
        .sort();
    },
  };
}
