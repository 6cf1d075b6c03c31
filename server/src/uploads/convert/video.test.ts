import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { addUploader, clip, generate, run, tone } from '../../../test/media';
import { ladderFor } from './ladder';

const server = await startTestServer();
const editor = await addUploader(server);
afterAll(() => server.stop());

const mediaPath = (...parts) => join(server.env.MEDIA_DIR, ...parts);

async function streamsOf({ id }, master) {
  const args = ['-v', 'error', '-of', 'json', '-show_streams', mediaPath('streams', id, master)];
  return JSON.parse((await run('ffprobe', args)).stdout).streams;
}

const sizesOf = async (asset, master = 'auto.m3u8') =>
  (await streamsOf(asset, master))
    .filter(({ width }) => width)
    .map(({ width, height }) => `${width}x${height}`);

test('a 1080p video gives three renditions, each with its sound', async () => {
  const asset = await editor.convert('video', await clip('1920x1080', 7));

  expect(asset).toMatchObject({ status: 'ready', durationSec: 7, progress: 100, problem: null });
  expect(await sizesOf(asset)).toEqual(['854x480', '1280x720', '1920x1080']);
  for (const rung of [480, 720, 1080]) {
    const [video, audio] = await streamsOf(asset, `${rung}.m3u8`);
    expect(video).toMatchObject({
      codec_name: 'h264',
      profile: 'High',
      pix_fmt: 'yuv420p',
      height: rung,
    });
    expect(audio).toMatchObject({ codec_name: 'aac', channels: 2 });
    expect(await readFile(mediaPath('streams', asset.id, `${rung}.m3u8`), 'utf8')).toContain(
      `CODECS="avc1.6400${video.level.toString(16)},mp4a.40.2"`,
    );
  }
  expect((await editor.filesOf(asset.id)).filter((path) => !path.startsWith('streams'))).toEqual(
    [],
  );
});

test('an editor can preview a video that no item has yet', async () => {
  const { previewUrl } = await editor.convert('video', await clip('160x90', 2));
  const segment = await server.app.inject(new URL('480/0.m4s', previewUrl).pathname);
  expect(segment.statusCode).toBe(200);
});

test('a small, silent video with odd sides keeps its size at every quality', async () => {
  const file = await generate('a.mkv', '-f lavfi -i testsrc=s=321x181:r=50:d=2 -c:v ffv1');
  const asset = await editor.convert('video', file);
  expect(await streamsOf(asset, '1080.m3u8')).toMatchObject([
    { width: 320, height: 180, r_frame_rate: '25/1' },
  ]);
});

test('a video that a phone marked as rotated comes out upright', async () => {
  const file = await clip('1280x720', 2);
  const matrix = file.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, at) => file.writeInt32BE(value, matrix + 4 * at));

  const asset = await editor.convert('video', file);
  expect(await sizesOf(asset)).toEqual(['480x854', '720x1280']);
  expect(JSON.stringify(await streamsOf(asset, '480.m3u8'))).not.toMatch(/"rotation":-?90/);
});

test('HDR is mapped to ordinary colour', async () => {
  const file = await generate(
    'a.mkv',
    '-f lavfi -i testsrc2=s=160x90:r=2:d=2 -vf format=yuv420p10le,setparams=color_trc=arib-std-b67:color_primaries=bt2020:colorspace=bt2020nc -c:v ffv1',
  );
  const [video] = await streamsOf(await editor.convert('video', file), 'auto.m3u8');
  expect(video).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
});

test('a recording with album art is not taken for a video', async () => {
  await writeFile(mediaPath('tone.wav'), await tone(2));
  const file = await generate(
    'a.flac',
    `-i ${mediaPath('tone.wav')} -f lavfi -i color=s=64x64:r=1:d=1 -map 0 -map 1 -c:v png -disposition:v attached_pic`,
  );
  expect((await editor.convert('video', file)).problem).toMatch(/no moving picture/);
  expect(await editor.convert('audio', file)).toMatchObject({ status: 'ready', durationSec: 2 });
});

const ladderOf = (width, height, extra = {}) =>
  ladderFor({ width, height, side_data_list: [], ...extra });

test.each([
  [3840, 2160, {}, '1920x1080'],
  [1080, 1920, {}, '1080x1920'],
  [1920, 800, {}, '1920x800'],
  [1000, 1000, {}, '720x720'],
  [1440, 1080, { sample_aspect_ratio: 4 / 3 }, '1920x1080'],
])('%i×%i %o tops out at %s', (width, height, extra, size) => {
  const top = ladderOf(width, height, extra).at(-1);
  expect(`${top.width}x${top.height}`).toBe(size);
});

test('every ladder starts at 480, has even sides and never enlarges', () => {
  const side = fc.integer({ min: 2, max: 8000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const ladder = ladderOf(width, height);
      expect(ladder[0].rung).toBe('480');
      for (const size of ladder) {
        expect([size.width % 2, size.height % 2]).toEqual([0, 0]);
        expect(size.width <= width && size.height <= height).toBe(true);
      }
    }),
  );
});
