import { LIMITS, type ShoppingEntry } from '@fernhour/domain';
import { shoppingEntryInputSchema, shoppingEntrySchema } from '@fernhour/domain/schemas';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../db/connect';
import { idParams, noContent, type Routes } from '../http/routes';
import { addDeleteRoute, saveOwned, type Collection } from './owned';
import { shoppingEntries } from './tables';

const SHOPPING_LIST: Collection = {
  table: shoppingEntries,
  max: LIMITS.shoppingEntries,
  whenFull: 'shopping_list_full',
  whenGone: 'item_gone',
};

const { userId: owner, arrival, ...fields } = getTableColumns(shoppingEntries);

export const readShoppingList = async (db: Queryable, userId: string): Promise<ShoppingEntry[]> =>
  db.select(fields).from(shoppingEntries).where(eq(owner, userId)).orderBy(arrival);

export const shoppingRoutes: Routes = async (api) => {
  const { db } = api.context;

  api.get(
    '/shopping-list',
    {
      schema: {
        summary: 'The shopping list, in the order it was added',
        response: { 200: shoppingEntrySchema.array() },
      },
    },
    ({ member }) => readShoppingList(db, member.id),
  );

  api.put(
    '/shopping-list/:id',
    {
      schema: {
        summary: 'Add, change or tick an ingredient',
        params: idParams,
        body: shoppingEntryInputSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await saveOwned(request, SHOPPING_LIST, (tx, key) =>
        tx
          .insert(shoppingEntries)
          .values({ ...key, ...request.body })
          .onConflictDoUpdate({ target: [owner, shoppingEntries.id], set: request.body }),
      );
      return reply.code(204).send();
    },
  );

  addDeleteRoute(api, '/shopping-list/:id', shoppingEntries);
};
