import { LIMITS, playlistNameKey, type Playlist } from '@fernhour/domain';
import { playlistInputSchema, playlistSchema } from '@fernhour/domain/schemas';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/connect';
import { databaseErrorOf } from '../db/errors';
import { refusal } from '../http/errors';
import { idParams, noContent, type Routes } from '../http/routes';
import { addDeleteRoute, saveOwned, type Collection } from './owned';
import { playlists } from './tables';

const PLAYLISTS: Collection = {
  table: playlists,
  max: LIMITS.playlists,
  whenFull: 'too_many_playlists',
  whenGone: 'playlist_gone',
};

/** A selected playlist's content ids, in order. */
const itemOrder = sql<string[]>`to_json(array(
  select content_id from playlist_items as item
  where item.user_id = playlists.user_id and item.playlist_id = playlists.id order by position))`;

export async function readPlaylists(db: Queryable, userId: string): Promise<Playlist[]> {
  const { id, name, updatedAt } = playlists;
  const rows = await db
    .select({ id, name, updatedAt, order: itemOrder })
    .from(playlists)
    .where(eq(playlists.userId, userId))
    .orderBy(playlists.arrival);
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    items: row.order.map((contentId, position) => ({ contentId, position })),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export const playlistRoutes: Routes = async (api) => {
  const { db } = api.context;

  api.get(
    '/playlists',
    { schema: { summary: 'Playlists, oldest first', response: { 200: playlistSchema.array() } } },
    ({ member }) => readPlaylists(db, member.id),
  );

  api.put(
    '/playlists/:id',
    {
      schema: {
        summary: 'Create or rename a playlist',
        params: idParams,
        body: playlistInputSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { name } = request.body;
      const set = { name, nameKey: playlistNameKey(name), updatedAt: sql`now()` };
      await saveOwned(request, PLAYLISTS, (tx, key) =>
        tx
          .insert(playlists)
          .values({ ...key, ...set })
          .onConflictDoUpdate({ target: [playlists.userId, playlists.id], set }),
      ).catch((error: unknown) => {
        const taken = databaseErrorOf(error)?.constraint === 'playlists_name_once';
        throw taken ? refusal(409, 'name_taken') : error;
      });
      return reply.code(204).send();
    },
  );

  addDeleteRoute(api, '/playlists/:id', playlists);
};
