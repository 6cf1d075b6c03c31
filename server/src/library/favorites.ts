import type { Favorite } from '@fernhour/domain';
import { favoriteSchema } from '@fernhour/domain/schemas';
import { and, desc, eq } from 'drizzle-orm';
import { writeOnce } from '../accounts/writes';
import { contentItems, recipes } from '../catalogue/tables';
import type { Queryable } from '../db/connect';
import { refusal } from '../http/errors';
import { noContent, type Routes } from '../http/routes';
import { favorites } from './tables';

type Item = Omit<Favorite, 'createdAt'>;

const TABLE_OF = { content: contentItems, recipe: recipes };

export async function readFavorites(db: Queryable, userId: string): Promise<Favorite[]> {
  const rows = await db
    .select()
    .from(favorites)
    .where(eq(favorites.userId, userId))
    .orderBy(desc(favorites.createdAt), favorites.itemId);
  return rows.map(({ itemId, itemKind, createdAt }) => ({
    itemId,
    itemKind,
    createdAt: createdAt.toISOString(),
  }));
}

const theFavorite = (userId: string, { itemKind, itemId }: Item) =>
  and(eq(favorites.userId, userId), eq(favorites.itemKind, itemKind), eq(favorites.itemId, itemId));

async function addFavorite(db: Queryable, userId: string, item: Item) {
  const table = TABLE_OF[item.itemKind];
  if (await db.$count(favorites, theFavorite(userId, item))) return;
  if (!(await db.$count(table, and(eq(table.id, item.itemId), eq(table.published, true))))) {
    throw refusal(404, 'item_gone');
  }
  await db.insert(favorites).values({ userId, ...item });
}

export const favoriteRoutes: Routes = async (api) => {
  const { db } = api.context;
  const schema = { params: favoriteSchema.omit({ createdAt: true }), response: noContent };

  api.get(
    '/favorites',
    { schema: { summary: 'Favourites, newest first', response: { 200: favoriteSchema.array() } } },
    ({ member }) => readFavorites(db, member.id),
  );

  api.put(
    '/favorites/:itemKind/:itemId',
    { schema: { summary: 'Save a favourite', ...schema } },
    async (request, reply) => {
      await writeOnce(request, (tx) => addFavorite(tx, request.member.id, request.params));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/favorites/:itemKind/:itemId',
    { schema: { summary: 'Remove a favourite, if it is one', ...schema } },
    async (request, reply) => {
      const { member, params } = request;
      await writeOnce(request, (tx) => tx.delete(favorites).where(theFavorite(member.id, params)));
      return reply.code(204).send();
    },
  );
};
