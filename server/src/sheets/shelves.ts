import { randomUUID } from 'node:crypto';
import type { AffirmationInput, RecipeInput, SubjectKind } from '@fernhour/domain/editor';
import {
  AFFIRMATION_SHEET,
  FileMatcher,
  ITEM_SHEET,
  RECIPE_SHEET,
  TrainerMatcher,
  type FolderFile,
  type Links,
  type SheetFormat,
  type SheetItem,
  type SheetKind,
  type WithId,
} from '@fernhour/domain/ingest';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { affirmations, breathPatterns, contentItems, recipes, trainers } from '../catalogue/tables';
import type { Queryable } from '../db/connect';
import { newestMediaId } from '../editor/itemRows';
import { assets } from '../uploads/tables';
import { upsertAll } from './bulk';

/** Where one kind of sheet's records are kept. */
export interface Shelf<Fields> {
  format: SheetFormat<Fields>;
  subject: SubjectKind;
  table: PgTable;
  load: (db: Queryable) => Promise<WithId<Fields>[]>;
  /** Stores one chunk, adding or replacing by id. */
  save: (tx: Queryable, records: WithId<Fields>[]) => Promise<void>;
}

const { contentId, ...patternColumns } = getTableColumns(breathPatterns);

const itemShelf: Shelf<SheetItem> = {
  format: ITEM_SHEET,
  subject: 'item',
  table: contentItems,
  load: (db) =>
    db
      .select({
        ...getTableColumns(contentItems),
        mediaId: newestMediaId,
        playingId: contentItems.mediaId,
        breathPattern: patternColumns,
      })
      .from(contentItems)
      .leftJoin(breathPatterns, eq(contentId, contentItems.id))
      .orderBy(contentItems.type, contentItems.title),
  async save(tx, items) {
    const rows = items.map(({ mediaId, playingId, breathPattern, ...item }) => ({
      ...item,
      mediaId: playingId,
      pendingMediaId: mediaId === playingId ? null : mediaId,
    }));
    await upsertAll(tx, contentItems, rows);
    await tx.delete(breathPatterns).where(
      inArray(
        contentId,
        items.map(({ id }) => id),
      ),
    );
    const patterns = items.flatMap(({ id, breathPattern }) =>
      breathPattern ? [{ ...breathPattern, contentId: id }] : [],
    );
    if (patterns.length) await tx.insert(breathPatterns).values(patterns);
  },
};

const recipeShelf: Shelf<RecipeInput> = {
  format: RECIPE_SHEET,
  subject: 'recipe',
  table: recipes,
  load: (db) => db.select().from(recipes).orderBy(recipes.mealType, recipes.title),
  save: (tx, records) => upsertAll(tx, recipes, records),
};

const affirmationShelf: Shelf<AffirmationInput> = {
  format: AFFIRMATION_SHEET,
  subject: 'affirmation',
  table: affirmations,
  load: (db) => db.select().from(affirmations).orderBy(affirmations.date),
  save: (tx, records) => upsertAll(tx, affirmations, records),
};

export function withShelf<Result>(
  kind: SheetKind,
  work: <Fields>(shelf: Shelf<Fields>) => Result,
): Result {
  if (kind === 'items') return work(itemShelf);
  return kind === 'recipes' ? work(recipeShelf) : work(affirmationShelf);
}

export async function loadLinks(db: Queryable, folder: FolderFile[] = []): Promise<Links> {
  return {
    files: new FileMatcher(await db.select().from(assets), folder, randomUUID),
    trainers: new TrainerMatcher(await db.select().from(trainers), randomUUID),
  };
}
