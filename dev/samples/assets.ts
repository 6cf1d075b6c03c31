import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaKindOf, type AssetKind } from '@fernhour/domain';
import { assetDir } from '@fernhour/server/media/layout';
import { AUDIO_DIR, COVERS_DIR } from './paths';
import { readSheets, secondsOf, segmentsOf, type ItemRow } from './sheets';
import { assembleVideo } from './video';

/** A row for the assets table, with the means to write its folder. */
export interface SampleAsset {
  id: string;
  kind: AssetKind;
  status: 'ready';
  /** What the sheets call it. */
  fileName: string;
  durationSec: number | null;
  write: (dir: string) => Promise<void>;
}

/** The id follows from the name, so that a new MEDIA_DIR can be filled to match an old database. */
function ready(kind: AssetKind, fileName: string) {
  const hash = createHash('sha256').update(`${kind}/${fileName}`).digest('hex');
  const id = hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  return { id, kind, fileName, status: 'ready' as const };
}

const coverAsset = (name: string): SampleAsset => ({
  ...ready('cover', name),
  durationSec: null,
  write: (dir) => cp(join(COVERS_DIR, name), dir, { recursive: true }),
});

function mediaAsset({ type, media, duration, segments }: ItemRow): SampleAsset {
  const kind = type === 'sound' ? 'loop' : mediaKindOf(type);
  const exercises = segmentsOf(segments).map(({ label }) => label);
  return {
    ...ready(kind, media),
    durationSec: secondsOf(duration),
    write: (dir) =>
      kind === 'video'
        ? assembleVideo(dir, exercises)
        : cp(join(AUDIO_DIR, media), dir, { recursive: true }),
  };
}

/** Every recording, video and picture that the sheets name, once each. */
export function sampleAssets(): SampleAsset[] {
  const { items, recipes, trainers } = readSheets();
  const named = [
    ...items.map(mediaAsset),
    ...[...items, ...recipes].map(({ cover }) => coverAsset(cover)),
    ...trainers.map(({ photo }) => coverAsset(photo)),
  ].filter(({ fileName }) => fileName);
  return [...new Map(named.map((asset) => [asset.id, asset])).values()];
}

/** Writes the folders that `mediaDir` lacks. Each takes its name only once it is whole. */
export async function installFiles(mediaDir: string, assets: SampleAsset[]): Promise<void> {
  await Promise.all(
    assets.map(async (asset) => {
      const dir = assetDir(mediaDir, asset);
      if (existsSync(dir)) return;
      await asset.write(`${dir}.partial`);
      await rename(`${dir}.partial`, dir);
    }),
  );
}
