import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { COVER_WIDTHS } from '../../media/layout';
import { BadFile, unreadable } from '../problems';
import type { Conversion } from './ffmpeg';

const MAX_MEGAPIXELS = 120;

// SVG is left out, since it can name other files.
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

const refuse = (cause?: unknown) => Promise.reject(unreadable('cover', cause));

/** Makes an upright WebP at each size, without the camera's metadata. A picture has no length. */
export async function convertCover({ source, outDir }: Conversion): Promise<null> {
  // Loaded on first use, so that a process that only serves members does not hold it in memory.
  const { default: sharp } = await import('sharp');
  const picture = sharp(await readFile(source), { autoOrient: true, failOn: 'error' });
  const { format, width, height } = await picture.metadata().catch(refuse);
  if (!FORMATS.includes(format)) return refuse();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new BadFile(`The limit is ${MAX_MEGAPIXELS} megapixels. Upload a smaller picture.`);
  }
  for (const [size, side] of Object.entries(COVER_WIDTHS)) {
    const webp = await picture
      .resize(side, 2 * side, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 80 })
      .toBuffer()
      .catch(refuse);
    await writeFile(join(outDir, `${size}.webp`), webp);
  }
  return null;
}
