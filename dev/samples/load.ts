import { randomUUID } from 'node:crypto';
import * as tables from '@fernhour/server/catalogue/tables';
import type { Context } from '@fernhour/server/context';
import { assets } from '@fernhour/server/uploads/tables';
import { installFiles, sampleAssets, type SampleAsset } from './assets';
import { listOf, readSheets, secondsOf, segmentsOf } from './sheets';

const ingredientsOf = (cell: string) =>
  listOf(cell, '\n').map((line) => {
    const [item = '', qty = ''] = line.split(' | ').reverse();
    return { qty, item };
  });

function rowsFor(files: SampleAsset[]) {
  const sheets = readSheets();
  const assetId = (name: string) => files.find(({ fileName }) => fileName === name)?.id;
  const now = Date.now();
  const listed = (
    { title, cover, free }: Record<'title' | 'cover' | 'free', string>,
    index: number,
  ) => ({
    title,
    coverId: assetId(cover),
    free: free === 'yes',
    published: true,
    // The catalogue lists the newest first, so this keeps the sheet's order.
    createdAt: new Date(now - index),
  });
  const items = sheets.items.map((row) => ({ ...row, id: randomUUID() }));
  const trainers = sheets.trainers.map(({ name, bio, photo }) => ({
    id: randomUUID(),
    name,
    bio,
    photoId: assetId(photo),
  }));

  return {
    trainers,
    affirmations: sheets.affirmations,
    contentItems: items.map((row, index) => ({
      ...listed(row, index),
      id: row.id,
      type: row.type,
      description: row.description,
      mediaId: assetId(row.media),
      durationSec: secondsOf(row.duration),
      trainerId: trainers.find(({ name }) => name === row.trainer)?.id,
      style: row.style || null,
      equipment: listOf(row.equipment),
      tags: listOf(row.tags),
      segments: segmentsOf(row.segments),
    })),
    breathPatterns: items
      .filter(({ type }) => type === 'breathwork')
      .map((row) => ({
        contentId: row.id,
        inhaleSec: Number(row.inhale),
        hold1Sec: Number(row.hold1),
        exhaleSec: Number(row.exhale),
        hold2Sec: Number(row.hold2),
        cycles: Number(row.cycles),
      })),
    recipes: sheets.recipes.map((row, index) => ({
      ...listed(row, index),
      mealType: row.meal,
      prepMin: Number(row.prep),
      servings: Number(row.servings),
      ingredients: ingredientsOf(row.ingredients),
      stepsMd: row.steps,
    })),
  };
}

/** Publishes the sample library once for each database, so an editor's changes outlast a restart. */
export async function loadSamples({ db, settings }: Context): Promise<void> {
  const files = sampleAssets();
  await installFiles(settings.MEDIA_DIR, files);
  await db.transaction(async (tx) => {
    const added = await tx.insert(assets).values(files).onConflictDoNothing().returning();
    if (added.length < files.length) return;
    const rows = rowsFor(files);
    await tx.insert(tables.trainers).values(rows.trainers);
    await tx.insert(tables.contentItems).values(rows.contentItems);
    await tx.insert(tables.breathPatterns).values(rows.breathPatterns);
    await tx.insert(tables.recipes).values(rows.recipes);
    await tx.insert(tables.affirmations).values(rows.affirmations).onConflictDoNothing();
  });
}
