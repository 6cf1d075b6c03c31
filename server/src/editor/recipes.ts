import {
  recipeInputSchema,
  recipeRowSchema,
  type RecipeInput,
  type RecipeRow,
} from '@fernhour/domain/editor';
import { eq, getTableColumns } from 'drizzle-orm';
import { recipes } from '../catalogue/tables';
import { keepEarlierPicture } from '../uploads/pictures';
import { holdPicture, picture, pictureColumns, pictured } from './files';
import type { Publishable } from './publishing';

const { title, mealType, prepMin, servings, free, published } = getTableColumns(recipes);
const sharedColumns = { title, mealType, prepMin, servings, free, published };

export const recipeSubject: Publishable<RecipeInput, RecipeRow> = {
  kind: 'recipe',
  table: recipes,
  inputSchema: recipeInputSchema,
  rowSchema: recipeRowSchema,
  titleOf: (recipe) => recipe.title,
  holdFiles: (tx, recipe) => holdPicture(tx, recipe.coverId),

  async list({ db, settings }, where) {
    const rows = await db
      .select({
        ...sharedColumns,
        id: recipes.id,
        updatedAt: recipes.updatedAt,
        cover: pictureColumns,
      })
      .from(recipes)
      .leftJoin(picture, eq(picture.id, recipes.coverId))
      .where(where)
      .orderBy(title, recipes.id);
    return rows.map((row) => ({
      ...row,
      ...pictured(settings, row.cover),
      updatedAt: row.updatedAt.toISOString(),
    }));
  },

  async read(db, id) {
    const { version, coverId, ingredients, stepsMd } = recipes;
    const [row] = await db
      .select({ ...sharedColumns, version, coverId, ingredients, stepsMd })
      .from(recipes)
      .where(eq(recipes.id, id));
    return row;
  },

  write: (tx, id, set) =>
    tx
      .insert(recipes)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: recipes.id, set: { ...set, ...keepEarlierPicture(recipes) } }),
};
