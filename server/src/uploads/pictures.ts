import { and, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import { contentItems, recipes, trainers } from '../catalogue/tables';
import { excluded } from '../db/columns';
import type { Queryable } from '../db/connect';
import { assets } from './tables';

const PICTURED = [contentItems, recipes, trainers];
type Pictured = (typeof PICTURED)[number];

const chosenIn = (table: Pictured) => ('coverId' in table ? table.coverId : table.photoId);

export const PICTURE_COLUMNS = PICTURED.flatMap((table) => [
  chosenIn(table),
  table.earlierPictureId,
]);

const isReady = (id: SQLWrapper) =>
  sql`exists (select from ${assets} where ${assets.id} = ${id} and ${assets.status} = 'ready')`;

/** For an upsert's `set`: what members see now stays until the picture that replaces it is ready. */
export function keepEarlierPicture(table: Pictured) {
  const old = chosenIn(table);
  const next = excluded(old.name);
  return {
    earlierPictureId: sql`case
      when ${next} is null or ${isReady(next)} then null
      when ${isReady(old)} then ${old}
      else ${table.earlierPictureId} end`,
  };
}

/** Lets go of earlier pictures whose replacements are ready, so that they can be swept. */
export async function releaseEarlierPictures(db: Queryable): Promise<void> {
  for (const table of PICTURED) {
    await db
      .update(table)
      .set({ earlierPictureId: null })
      .where(and(isNotNull(table.earlierPictureId), isReady(chosenIn(table))));
  }
}
