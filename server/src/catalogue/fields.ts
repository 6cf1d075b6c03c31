import { mediaKindOf, type ContentType } from '@fernhour/domain';
import { and, eq, sql, type Column } from 'drizzle-orm';
import { coverUrl } from '../media/layout';
import { assets } from '../uploads/tables';
import { contentItems, recipes } from './tables';

/** The join to a picture. One that is still being made, or has failed, is no picture. */
export const readyPicture = (pictureId: Column) =>
  and(eq(assets.id, pictureId), eq(assets.status, 'ready'));

const listedFields = (table: typeof contentItems | typeof recipes) => ({
  id: table.id,
  title: table.title,
  coverId: assets.id,
  free: table.free,
  published: table.published,
});

/** A constraint gives every published item a duration. */
export const publishedDuration = sql<number>`${contentItems.durationSec}`;

export const contentFields = {
  ...listedFields(contentItems),
  type: contentItems.type,
  description: contentItems.description,
  durationSec: publishedDuration,
  trainerId: contentItems.trainerId,
  style: contentItems.style,
  equipment: contentItems.equipment,
  tags: contentItems.tags,
};

export const recipeFields = {
  ...listedFields(recipes),
  mealType: recipes.mealType,
  prepMin: recipes.prepMin,
  servings: recipes.servings,
};

export const withCover = <Row extends { coverId: string | null }>(
  publicUrl: string,
  { coverId, ...row }: Row,
) =>
  Object.assign(row, {
    coverUrl: coverId && coverUrl(publicUrl, coverId, 'detail'),
    thumbUrl: coverId && coverUrl(publicUrl, coverId, 'list'),
  });

export const presentContent = <Row extends { coverId: string | null; type: ContentType }>(
  publicUrl: string,
  row: Row,
) => Object.assign(withCover(publicUrl, row), { mediaKind: mediaKindOf(row.type) });
