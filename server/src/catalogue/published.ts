import { mediaKindOf, type ContentItem, type Recipe, type Trainer } from '@fernhour/domain';
import { and, desc, eq, getTableColumns, sql, type Column } from 'drizzle-orm';
import type { Transaction } from '../db/connect';
import { coverUrl } from '../media/layout';
import { assets } from '../uploads/tables';
import { affirmations, breathPatterns, contentItems, recipes, trainers } from './tables';

/** The join to a picture. One that is still being made, or has failed, is no picture. */
const readyPicture = (pictureId: Column) =>
  and(eq(assets.id, pictureId), eq(assets.status, 'ready'));

const shownPicture = (table: { earlierPictureId: Column }) =>
  sql<string | null>`coalesce(${assets.id}, ${table.earlierPictureId})`;

function listedFields(table: typeof contentItems | typeof recipes) {
  const { id, title, free, published } = table;
  return { id, title, free, published, coverId: shownPicture(table) };
}

const covers = (publicUrl: string, coverId: string | null) => ({
  coverUrl: coverId && coverUrl(publicUrl, coverId, 'detail'),
  thumbUrl: coverId && coverUrl(publicUrl, coverId, 'list'),
});

async function readContent(
  tx: Transaction,
  publicUrl: string,
): Promise<(ContentItem & { mediaId: string | null })[]> {
  const { type, description, trainerId, style, equipment, tags, segments, mediaId } = contentItems;
  const { contentId, ...breathPattern } = getTableColumns(breathPatterns);
  const rows = await tx
    .select({
      ...listedFields(contentItems),
      type,
      description,
      trainerId,
      style,
      equipment,
      tags,
      segments,
      mediaId,
      breathPattern,
      // A constraint gives every published item a duration.
      durationSec: sql<number>`${contentItems.durationSec}`,
    })
    .from(contentItems)
    .leftJoin(assets, readyPicture(contentItems.coverId))
    .leftJoin(breathPatterns, eq(contentId, contentItems.id))
    .where(eq(contentItems.published, true))
    .orderBy(desc(contentItems.createdAt), contentItems.id);
  return rows.map(({ coverId, ...item }) => ({
    ...item,
    ...covers(publicUrl, coverId),
    mediaKind: mediaKindOf(item.type),
  }));
}

async function readRecipes(tx: Transaction, publicUrl: string): Promise<Recipe[]> {
  const { mealType, prepMin, servings, ingredients, stepsMd } = recipes;
  const rows = await tx
    .select({ ...listedFields(recipes), mealType, prepMin, servings, ingredients, stepsMd })
    .from(recipes)
    .leftJoin(assets, readyPicture(recipes.coverId))
    .where(eq(recipes.published, true))
    .orderBy(desc(recipes.createdAt), recipes.id);
  return rows.map(({ coverId, ...recipe }) => ({ ...recipe, ...covers(publicUrl, coverId) }));
}

async function readTrainers(tx: Transaction, publicUrl: string): Promise<Trainer[]> {
  const rows = await tx
    .select({
      id: trainers.id,
      name: trainers.name,
      bio: trainers.bio,
      photoId: shownPicture(trainers),
    })
    .from(trainers)
    .leftJoin(assets, readyPicture(trainers.photoId))
    .orderBy(trainers.name);
  return rows.map(({ photoId, ...trainer }) => ({
    ...trainer,
    photoUrl: covers(publicUrl, photoId).thumbUrl,
  }));
}

/** All that is published, whole: with the parts that a subscription pays for. */
export const readPublished = async (tx: Transaction, publicUrl: string) => ({
  content: await readContent(tx, publicUrl),
  recipes: await readRecipes(tx, publicUrl),
  trainers: await readTrainers(tx, publicUrl),
  affirmations: await tx
    .select({ id: affirmations.id, text: affirmations.text, date: affirmations.date })
    .from(affirmations)
    .orderBy(affirmations.date),
});
