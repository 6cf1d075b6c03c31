import { LIMITS, placeInPlaylist } from '@fernhour/domain';
import { idSchema, placementSchema } from '@fernhour/domain/schemas';
import type { FastifyRequest } from 'fastify';
import { idempotencyKey, mustExist } from '../accounts/writes';
import { refusal } from '../http/errors';
import { idParams, noContent, type Routes } from '../http/routes';
import { orderReader, orderWriter, type Change, type Order } from './playlistOrders';
import { positionsToStore } from './positions';
import { turnsByKey } from './turns';

type ItemRequest = FastifyRequest<{ Params: { id: string; contentId: string } }>;

function placing(request: ItemRequest, playlist: Order, after?: string | null): Change {
  const { contentId } = request.params;
  const before = Object.keys(playlist.positions);
  const order = placeInPlaylist(before, contentId, after);
  if (order.length > before.length) {
    if (mustExist(request)) throw refusal(412, 'item_gone');
    if (!playlist.published) throw refusal(404, 'item_gone');
    if (order.length > LIMITS.playlistItems) throw refusal(409, 'playlist_full');
  }
  return { positions: positionsToStore(playlist.positions, order, contentId) };
}

export const playlistItemRoutes: Routes = async (api) => {
  const read = orderReader(api.context.db);
  const write = orderWriter(api.context.db);
  const params = idParams.extend({ contentId: idSchema });
  const inTurn = turnsByKey();

  /** One playlist's edits take turns, and start again if another process's edit got in first. */
  function edit(request: ItemRequest, decide: (playlist: Order | undefined) => Change) {
    const entry = { userId: request.member.id, key: idempotencyKey(request), ...request.params };
    return inTurn(entry.userId + entry.id, async () => {
      for (;;) {
        const playlist = await read(entry);
        const change = playlist?.applied ? undefined : decide(playlist);
        if (!playlist || !change) return;
        if (await write({ ...entry, ...change, revision: playlist.revision })) return;
      }
    });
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
      await edit(request, (playlist) => {
        if (!playlist) throw refusal(mustExist(request) ? 412 : 404, 'playlist_gone');
        return placing(request, playlist, request.body.afterContentId);
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/playlists/:id/items/:contentId',
    { schema: { summary: 'Remove an item, if it is there', params, response: noContent } },
    async (request, reply) => {
      await edit(request, () => ({ remove: true }));
      return reply.code(204).send();
    },
  );
};
