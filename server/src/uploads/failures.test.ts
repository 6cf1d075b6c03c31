import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness';
import { addUploader, clip, picture, tone } from '../../test/media';

const server = await startTestServer();
const editor = await addUploader(server);
afterAll(() => server.stop());
afterEach(() => vi.unstubAllEnvs());

const mediaPath = (...parts) => join(server.env.MEDIA_DIR, ...parts);
const firstHalf = (file) => file.subarray(0, file.length / 2);
const retry = (id) => editor.call('POST', `/editor/assets/${id}/retry`);

async function expectRejected(kind, file, problem) {
  const asset = await editor.convert(kind, file);
  expect(asset).toMatchObject({ status: 'failed', retryable: false, previewUrl: null });
  expect(asset.problem).toMatch(problem);
  expect(await editor.filesOf(asset.id)).toEqual([]);
  expect((await retry(asset.id)).statusCode).toBe(409);
}

async function expectKeptForRetry(id, problem) {
  expect(await editor.process(id)).toMatchObject({
    status: 'failed',
    retryable: true,
    problem: expect.stringMatching(problem),
  });
  expect(await editor.filesOf(id)).toEqual(['incoming/ID', 'incoming/ID.json']);

  vi.unstubAllEnvs();
  expect((await retry(id)).json()).toMatchObject({ status: 'queued', problem: null });
  expect((await editor.process(id)).status).toBe('ready');
}

describe('a corrupt file fails clearly and leaves nothing behind', () => {
  test.each(['audio', 'loop', 'video', 'cover'])('text offered as %s', (kind) =>
    expectRejected(kind, Buffer.from('Not a recording. '.repeat(100)), /damaged, or is not/),
  );

  test('a video whose copy broke off', async () =>
    expectRejected('video', firstHalf(await clip('160x90', 20)), /breaks off at 0:\d\d of 0:20/));

  test('a recording whose copy broke off', async () =>
    expectRejected('audio', firstHalf(await tone(20, 'a.mp3')), /breaks off at 0:\d\d of 0:20/));

  test('a picture whose copy broke off', async () =>
    expectRejected('cover', firstHalf(await picture(900, 900).jpeg().toBuffer()), /damaged/));

  test('a video with a sound header and noise for frames', async () => {
    const file = await clip('160x90', 10);
    randomBytes(file.length).copy(file, file.indexOf('mdat') + 4);
    await expectRejected('video', file, /damaged/);
  });

  test('an SVG picture', () =>
    expectRejected(
      'cover',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      /not a picture/,
    ));
});

test('FFmpeg follows no playlist to a file or an address', async () => {
  const recording = await tone(2, 'a.mp3');
  const asked = vi.fn((_request, response) => response.end(recording));
  const site = createServer(asked).listen(0, '127.0.0.1');
  await once(site, 'listening');
  await mkdir(mediaPath('incoming'), { recursive: true });
  await writeFile(mediaPath('incoming', 'other.mp3'), recording);
  const playlist = (entry) =>
    `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${entry}\n#EXT-X-ENDLIST\n`;

  for (const text of [
    playlist(`http://127.0.0.1:${site.address().port}/other.mp3`),
    playlist('other.mp3'),
    'ffconcat version 1.0\nfile other.mp3\n',
  ]) {
    await expectRejected('audio', Buffer.from(text), /not an audio file/);
  }
  site.close();
  expect(asked).not.toHaveBeenCalled();
});

test('without FFmpeg, the failure says so and Retry works once it is there', async () => {
  const id = await editor.upload('audio', await tone(2));
  vi.stubEnv('PATH', mediaPath('nowhere'));
  await expectKeptForRetry(id, /FFmpeg is not installed/);
});

// Every write to /dev/full fails as it does on a full disk.
describe.skipIf(!existsSync('/dev/full'))('when the media disk is full', () => {
  test.each([
    ['audio', 'audio.m4a'],
    ['video', '480/init.mp4'],
    ['video', '480/1.m4s'],
  ])('%s that cannot write %s fails, and Retry works once there is room', async (kind, output) => {
    const id = await editor.upload(kind, await clip('160x90', 14));
    const wrapper = `#!/bin/sh\nPATH='${process.env.PATH}'\nln -sf /dev/full ${output}\nexec ffmpeg "$@"\n`;
    await mkdir(mediaPath('bin'), { recursive: true });
    await writeFile(mediaPath('bin', 'ffmpeg'), wrapper, { mode: 0o755 });
    vi.stubEnv('PATH', `${mediaPath('bin')}:${process.env.PATH}`);
    await expectKeptForRetry(id, /disk is full/);
  });

  test('an upload stops with the reason, and goes on once there is room', async () => {
    const file = await tone(2);
    const { id } = (await editor.offer('audio', file.length)).json();
    const path = mediaPath('incoming', id);
    await rm(path);
    await symlink('/dev/full', path);

    const refused = await editor.tus('PATCH', id, file);
    expect(refused.statusCode).toBe(507);
    expect(refused.json().message).toMatch(/disk is full/);

    await rm(path);
    await writeFile(path, '');
    expect((await editor.tus('PATCH', id, file)).statusCode).toBe(204);
    expect((await editor.process(id)).status).toBe('ready');
  });
});
