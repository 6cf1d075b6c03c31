import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DISK_FULL } from '@fernhour/domain/ingest';
import { ServerTrouble } from '../problems';

/** The size of an MP4 file whose boxes are all there, up to the `last` one. */
async function wholeSize(path: string, last: 'moov' | 'mdat'): Promise<number> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const header = Buffer.alloc(8);
    let at = 0;
    while (at < size) {
      await file.read(header, 0, header.length, at);
      at += header.readUInt32BE() || Infinity;
    }
    if (at === size && header.toString('latin1', 4) === last) return size;
    throw new ServerTrouble(DISK_FULL);
  } finally {
    await file.close();
  }
}

/**
 * Measures a rendition as it lies on disk. FFmpeg's HLS writer ignores failed writes and reports
 * success, so every file is checked to be whole.
 */
export async function measureRendition(
  dir: string,
): Promise<{ seconds: number; bandwidth: number }> {
  const playlist = await readFile(join(dir, 'index.m3u8'), 'utf8');
  const init = /#EXT-X-MAP:URI="(.+)"/.exec(playlist)?.[1];
  if (!playlist.includes('#EXT-X-ENDLIST')) throw new ServerTrouble(DISK_FULL);
  if (init) await wholeSize(join(dir, init), 'moov');

  let seconds = 0;
  let bandwidth = 0;
  for (const [, length, name = ''] of playlist.matchAll(/#EXTINF:([\d.]+),\n(.+)/g)) {
    const bits = 8 * (await wholeSize(join(dir, name), 'mdat'));
    seconds += Number(length);
    // A last segment of a few frames is mostly keyframe, and would overstate the peak.
    bandwidth = Math.max(bandwidth, Math.ceil(bits / Math.max(Number(length), 2)));
  }
  return { seconds, bandwidth };
}
