import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';
import { addUploader, picture } from '../../../test/media';

const server = await startTestServer();
const editor = await addUploader(server);
afterAll(() => server.stop());

const sizesOf = ({ id }) =>
  Promise.all(
    ['list', 'detail'].map((size) =>
      sharp(join(server.env.MEDIA_DIR, 'covers', id, `${size}.webp`)).metadata(),
    ),
  );

test('a photo becomes upright WebP in two sizes, without its metadata', async () => {
  const photo = picture(2000, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'A. Private' } });
  const [list, detail] = await sizesOf(
    await editor.convert('cover', await photo.jpeg().toBuffer()),
  );

  expect(list).toMatchObject({ format: 'webp', width: 480, height: 600 });
  expect(detail).toMatchObject({ format: 'webp', width: 1280, height: 1600 });
  expect([list.exif, detail.exif]).toEqual([undefined, undefined]);
});

test('a small picture is not enlarged', async () => {
  const asset = await editor.convert('cover', await picture(300, 200).png().toBuffer());
  expect(await sizesOf(asset)).toMatchObject([{ width: 300 }, { width: 300 }]);
});
