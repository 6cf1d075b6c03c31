import { statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Upload } from 'tus-js-client';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness';
import { addUploader, picture } from '../../test/media';
import { removeSource } from './folders';

vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return { ...real, statfs: vi.fn(real.statfs) };
});

const server = await startTestServer();
const editor = await addUploader(server);
afterAll(() => server.stop());

const file = await picture().png().toBuffer();
const offerAgain = async (name, modifiedMs = 1) =>
  (await editor.offer('cover', file.length, name, modifiedMs)).json();

test('a tus client resumes an upload that broke off, and sends only the rest', async () => {
  const { id } = await offerAgain('resumed.png');
  await editor.tus('PATCH', id, file.subarray(0, 50));
  expect(await offerAgain('resumed.png')).toMatchObject({ id, status: 'uploading' });
  expect((await editor.tus('PATCH', id, file)).statusCode).toBe(409);

  const origin = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const onChunkComplete = vi.fn();
  await new Promise((onSuccess, onError) =>
    new Upload(file, {
      uploadUrl: `${origin}/api/editor/uploads/${id}`,
      headers: { authorization: `Bearer ${editor.token}` },
      onChunkComplete,
      onSuccess,
      onError,
    }).start(),
  );

  expect(onChunkComplete.mock.calls).toEqual([[file.length - 50, file.length, file.length]]);
  expect((await editor.process(id)).status).toBe('ready');
});

test('a file that is already there is not taken again, but a newer one of its name is', async () => {
  const { id } = await editor.convert('cover', file, 'known.png', 1);
  expect(await offerAgain('known.png')).toMatchObject({ id, status: 'ready' });
  expect((await editor.tus('PATCH', id, file)).statusCode).toBe(404);
  expect((await offerAgain('known.png', 2)).status).toBe('uploading');
});

test('an unfinished upload whose bytes are gone starts afresh', async () => {
  const { id } = await offerAgain('lost.png');
  await removeSource(server.env.MEDIA_DIR, id);
  expect(await offerAgain('lost.png')).toMatchObject({ id, status: 'uploading' });
  await editor.tus('PATCH', id, file);
  expect((await editor.process(id)).status).toBe('ready');
});

test('a file offered twice at once is one asset', async () => {
  const [first, second] = await Promise.all([offerAgain('twin.png'), offerAgain('twin.png')]);
  expect(first).toMatchObject({ id: second.id, status: 'uploading' });
});

test('a rejected file can be sent afresh', async () => {
  const { id, status } = await editor.convert('cover', Buffer.alloc(file.length), 'again.png', 1);
  expect(status).toBe('failed');
  expect(await editor.convert('cover', file, 'again.png', 1)).toMatchObject({
    id,
    status: 'ready',
    problem: null,
  });
});

test('an upload whose server died after the last byte is queued when it is offered again', async () => {
  const { id } = await offerAgain('whole.png');
  await writeFile(join(server.env.MEDIA_DIR, 'incoming', id), file);
  expect((await offerAgain('whole.png')).status).toBe('queued');
});

test('empty and oversized files are refused before any byte is sent', async () => {
  expect((await editor.offer('audio', 0)).json().message).toBe('This file is empty.');
  const huge = await editor.offer('video', 20e9 + 1);
  expect([huge.statusCode, huge.json().message]).toEqual([413, 'The limit for a video is 20 GB.']);
});

test('bytes beyond the offered size are refused', async () => {
  const { id } = (await editor.offer('cover', 10)).json();
  expect((await editor.tus('PATCH', id, file)).statusCode).toBe(413);
  expect((await editor.tus('HEAD', id)).headers['upload-offset']).toBe('0');
});

test('a file that the disk has no room for is refused at once', async () => {
  vi.mocked(statfs).mockResolvedValueOnce({ bavail: 1000, bsize: 4096 });
  const reply = await editor.offer('video', 5e6);
  expect([reply.statusCode, reply.json().code]).toEqual([507, 'disk_full']);
});
