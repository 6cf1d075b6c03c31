import { LIMITS, placeInPlaylist } from '@fernhour/domain';
import { idSchema, placementSchema } from '@fernhour/domain/schemas';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { appliedWrites } from '../accounts/tables';
import { idempotencyKey, mustExist } from '../accounts/writes';
import { BATCH, batchedLookUp, placeInBatch } from '../db/batch';
import type { Database } from '../db/connect';
import { refusal } from '../http/errors';
import { idParams, noContent, type Routes } from '../http/routes';
import { positionsToStore, type Positions } from './positions';
import { playlistItems, playlists } from './tables';
import { turnsByKey } from './turns';

type ItemRequest = FastifyRequest<{ Params: { id: string; contentId: string } }>;

const given = sql.placeholder;
const asked = (field: string) => sql.raw(`(asked->>'${field}')::uuid`);

/** A field of the request in SQL: a statement's own parameter, or one caller's in a batch. */
type Entry = typeof given | typeof asked;

const thePlaylist = (entry: Entry) =>
  and(eq(playlists.userId, entry('userId')), eq(playlists.id, entry('id')));

const applied = (entry: Entry) => sql<boolean>`exists (
  select from applied_writes where user_id = ${entry('userId')} and key = ${entry('key')})`;

const orderedPositions = sql<Positions>`(
  select coalesce(json_object_agg(content_id, position order by position), '{}')
  from playlist_items as item
  where item.user_id = playlists.user_id and item.playlist_id = playlists.id)`;

const isPublished = sql<boolean | null>`(
  select published from content_items as item where item.id = ${asked('contentId')})`;

function playlistReader(db: Database) {
  const found = db
    .select({
      revision: playlists.revision,
      positions: orderedPositions.as('positions'),
      applied: applied(asked).as('applied'),
      published: isPublished.as('published'),
    })
    .from(playlists)
    .where(thePlaylist(asked))
    .limit(1)
    .as('found');
  const { revision, positions, published } = found;
  return batchedLookUp(
    db
      .select({ placeInBatch, revision, positions, published, applied: found.applied })
      .from(BATCH)
      .crossJoinLateral(found)
      .prepare('playlist_orders'),
  );
}

/** These are the busiest writes, so each is one statement where `writeOnce` would take six. */
function prepareWrites(db: Database) {
  /** Starts a statement that revises the playlist, and records the write's key, on a condition. */
  const revisingIf = (condition: SQL) => {
    const revise = db
      .update(playlists)
      .set({ revision: sql`revision + 1`, updatedAt: sql`now()` })
      .where(and(thePlaylist(given), condition))
      .returning({ userId: playlists.userId, id: playlists.id });
    const record = db
      .insert(appliedWrites)
      .select(
        sql`select user_id, ${given('key')}, now() from revised where ${given('key')}::uuid is not null`,
      )
      .onConflictDoNothing();
    return db.with(db.$with('revised').as(revise), db.$with('recorded').as(record));
  };

  return {
    /** Stores positions, unless the playlist has changed since it was read. */
    write: revisingIf(eq(playlists.revision, given('revision')))
      .insert(playlistItems)
      .select(
        sql`select revised.*, key::uuid, value::float8
            from revised, json_each_text(${given('positions')})`,
      )
      .onConflictDoUpdate({
        target: [playlistItems.userId, playlistItems.playlistId, playlistItems.contentId],
        set: { position: sql`excluded.position` },
      })
      .prepare('playlist_place'),

    // Asking for the revised playlist locks it before its item, as `write` does.
    remove: revisingIf(not(applied(given)))
      .delete(playlistItems)
      .where(
        sql`(user_id, playlist_id) = (select * from revised) and content_id = ${given('contentId')}`,
      )
      .prepare('playlist_remove'),
  };
}

const entryOf = (request: ItemRequest) => ({
  userId: request.member.id,
  key: idempotencyKey(request),
  ...request.params,
});

const playlistKey = ({ member, params }: ItemRequest) => member.id + params.id;

export const playlistItemRoutes: Routes = async (api) => {
  const read = playlistReader(api.context.db);
  const { write, remove } = prepareWrites(api.context.db);
  const params = idParams.extend({ contentId: idSchema });
  // Left to race, all but one of a playlist's edits would be redone for each that succeeds.
  const inTurn = turnsByKey();

  /** False when another process's edit got in first. No lock is held in the database. */
  async function tryPlacing(request: ItemRequest, after?: string | null) {
    const entry = entryOf(request);
    const playlist = await read(entry);
    if (!playlist) throw refusal(mustExist(request) ? 412 : 404, 'playlist_gone');
    if (playlist.applied) return true;

    const before = Object.keys(playlist.positions);
    const order = placeInPlaylist(before, entry.contentId, after);
    if (order.length > before.length) {
      if (mustExist(request)) throw refusal(412, 'item_gone');
      if (!playlist.published) throw refusal(404, 'item_gone');
      if (order.length > LIMITS.playlistItems) throw refusal(409, 'playlist_full');
    }
    const positions = positionsToStore(playlist.positions, order, entry.contentId);
    const { rowCount } = await write.execute({ revision: playlist.revision, positions, ...entry });
    return rowCount !== 0;
  }

  api.put(
    '/playlists/:id/items/:contentId',
    {
      schema: {
        summary: 'Add or move an item: last, after another, or first when afterContentId is null',
        params,
        body: placementSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await inTurn(playlistKey(request), async () => {
        let placed = false;
        while (!placed) placed = await tryPlacing(request, request.body.afterContentId);
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/playlists/:id/items/:contentId',
    { schema: { summary: 'Remove an item, if it is there', params, response: noContent } },
    async (request, reply) => {
      await inTurn(playlistKey(request), () => remove.execute(entryOf(request)));
      return reply.code(204).send();
    },
  );
};
