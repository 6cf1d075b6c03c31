import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaKindOf, type MediaKind } from '@fernhour/domain';
import { COVER_WIDTHS } from '@fernhour/server/media/layout';
import sharp from 'sharp';
import { COVERS_DIR } from '../../paths';
import { readSheets } from '../../sheets';
import { portrait, SITTERS } from '../figure/portraits';
import { castExercises, studio } from '../figure/studio';
import { BREAKFASTS } from '../food/breakfasts';
import { DINNERS } from '../food/dinners';
import { LUNCHES } from '../food/lunches';
import { SNACKS } from '../food/snacks';
import { laidTable } from '../food/table';
import { castLandscapes } from '../landscape/casting';
import { stageOf } from '../landscape/stage';
import { cycle, randomFor, type Random } from '../random';
import { place, svg, type Art } from '../svg';
import type { Job } from '../tools';
import { HEIGHT, WIDTH } from './canvas';

const DISHES = { ...BREAKFASTS, ...LUNCHES, ...DINNERS, ...SNACKS };

const coverJob = (name: string, draw: (random: Random) => Art): Job => ({
  name,
  async make() {
    const pixels = await sharp(svg(WIDTH, HEIGHT, draw(randomFor(name))))
      .removeAlpha()
      .raw()
      .toBuffer();
    await mkdir(join(COVERS_DIR, name), { recursive: true });
    for (const [size, width] of Object.entries(COVER_WIDTHS))
      await sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
        .resize(width)
        .webp({ quality: 76 })
        .toFile(join(COVERS_DIR, name, `${size}.webp`));
  },
});

const itemsOf = (kind: MediaKind) =>
  readSheets().items.filter(({ type }) => mediaKindOf(type) === kind);

const eitherWayRound = (random: Random, art: Art) =>
  random() < 0.5 ? art : place([WIDTH, 0], art, [-1, 1]);

export const landscapeJobs = (): Job[] =>
  castLandscapes(itemsOf('audio')).map(({ row, scene, palette }) =>
    coverJob(row.cover, (random) => eitherWayRound(random, scene(stageOf(palette, random)))),
  );

export function workoutJobs(): Job[] {
  const rows = itemsOf('video');
  const exercises = castExercises(rows);
  return rows.map(({ cover }, index) =>
    coverJob(cover, (random) =>
      eitherWayRound(random, studio(cycle(exercises, index), index, random)),
    ),
  );
}

export const dishJobs = (): Job[] =>
  readSheets().recipes.map(({ cover }, index) =>
    coverJob(cover, (random) => {
      const dish = DISHES[cover];
      if (!dish) throw new Error(`No dish is drawn for "${cover}"`);
      return laidTable(dish, index, random);
    }),
  );

export const portraitJobs = (): Job[] =>
  readSheets().trainers.map(({ photo }, index) =>
    coverJob(photo, () => portrait(cycle(SITTERS, index))),
  );
