import { and, eq, sql } from 'drizzle-orm';
import { BATCH, batchedLookUp, placeInBatch } from '../db/batch';
import type { Database } from '../db/connect';
import type { Positions } from './positions';
import { playlists } from './tables';

/** One item of one member's playlist, and the idempotency key of the edit that concerns it. */
export type Entry = Record<'userId' | 'id' | 'contentId', string> & { key: string | null };

/** Positions to store, or the removal of the entry's item. */
export type Change = { positions: Positions } | { remove: true };

const asked = (field: keyof Entry) => sql.raw(`(asked->>'${field}')::uuid`);

const thePlaylist = and(eq(playlists.userId, asked('userId')), eq(playlists.id, asked('id')));

const isApplied = sql<boolean>`exists (
  select from applied_writes where user_id = ${asked('userId')} and key = ${asked('key')})`;

const orderedPositions = sql<Positions>`(
  select coalesce(json_object_agg(content_id, position order by position), '{}')
  from playlist_items as item
  where item.user_id = playlists.user_id and item.playlist_id = playlists.id)`;

const isPublished = sql<boolean | null>`(
  select published from content_items as item where item.id = ${asked('contentId')})`;

export interface Order {
  revision: number;
  positions: Positions;
  /** Whether the edit has been made before. */
  applied: boolean;
  /** Null when there is no such item. */
  published: boolean | null;
}

export function orderReader(db: Database): (entry: Entry) => Promise<Order | undefined> {
  const found = db
    .select({
      revision: playlists.revision,
      positions: orderedPositions.as('positions'),
      applied: isApplied.as('applied'),
      published: isPublished.as('published'),
    })
    .from(playlists)
    .where(thePlaylist)
    .limit(1)
    .as('found');
  const { revision, positions, applied, published } = found;
  return batchedLookUp(
    db
      .select({ placeInBatch, revision, positions, applied, published })
      .from(BATCH)
      .crossJoinLateral(found)
      .prepare('playlist_orders'),
  );
}

const WRITE_STEPS = {
  // Every process locks in the same order, so that two batches cannot deadlock.
  locked: sql`
    select asked, place, playlist.*
    from (select * from ${BATCH} order by asked->>'userId', asked->>'id') as edits,
    lateral (
      select user_id, id from playlists
      where ${thePlaylist} and revision = (asked->>'revision')::int for no key update) as playlist`,
  // The second condition adds nothing, but keeps the planner from scanning the whole table.
  revised: sql`
    update playlists set revision = revision + 1, updated_at = now()
    from locked where (playlists.user_id, playlists.id) = (locked.user_id, locked.id)
      and playlists.user_id = any(array(select user_id from locked))`,
  recorded: sql`
    insert into applied_writes (user_id, key)
    select user_id, ${asked('key')} from locked where ${asked('key')} is not null
    on conflict do nothing`,
  placed: sql`
    insert into playlist_items (user_id, playlist_id, content_id, position)
    select user_id, id, key::uuid, value::float8 from locked, json_each_text(asked->'positions')
    on conflict (user_id, playlist_id, content_id) do update set position = excluded.position`,
  removed: sql`
    delete from playlist_items as item using locked
    where (asked->>'remove')::boolean
      and (item.user_id, playlist_id, content_id) = (locked.user_id, id, ${asked('contentId')})`,
};

/**
 * Makes a change, or answers false if the playlist has left the given revision. Edits that arrive
 * together share one statement and one commit, so no two of them may concern the same playlist.
 */
export function orderWriter(
  db: Database,
): (edit: Entry & Change & { revision: number }) => Promise<boolean> {
  const steps = Object.entries(WRITE_STEPS).map(([name, step]) => db.$with(name, {}).as(step));
  const write = batchedLookUp(
    db
      .with(...steps)
      .select({ placeInBatch })
      .from(sql`locked`)
      .prepare('playlist_edits'),
  );
  return async (edit) => (await write(edit)) !== undefined;
}
