import fastifyStatic from '@fastify/static';
import { mediaQuerySchema, signedMediaSchema } from '@fernhour/domain/schemas';
import type { FastifyReply, RouteShorthandOptions } from 'fastify';
import { unlock } from '../catalogue/unlock';
import { HttpError, notFound } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { isGranted, signMedia, type Grant } from './signing';

/** Plain names only: nothing that this server or nginx could read as a way out of a folder. */
const PLAIN_PATH = /^(?:[\w-]{1,64}\/){2,3}[\w-]{1,64}\.\w{1,8}$/;

// Large reads nearly double the bytes a second that Node sends.
const SEND_OPTIONS = { cacheControl: false, highWaterMark: 256 * 1024 };

const FILE_ROUTE = {
  config: { access: 'public', rateLimit: false },
  schema: { hide: true },
} satisfies RouteShorthandOptions;

export const mediaRoutes: Routes = async (api) => {
  const { settings } = api.context;
  await api.register(fastifyStatic, { serve: false });

  function sendMedia(reply: FastifyReply, path: string, cacheControl: string) {
    if (!PLAIN_PATH.test(path)) throw notFound();
    reply.header('cache-control', cacheControl);
    reply.header('cross-origin-resource-policy', 'cross-origin');
    if (!settings.MEDIA_ACCEL_PATH) reply.sendFile(path, settings.MEDIA_DIR, SEND_OPTIONS);
    else reply.header('x-accel-redirect', `${settings.MEDIA_ACCEL_PATH}/${path}`).send();
  }

  api.get(
    '/content/:id/media',
    {
      schema: {
        summary: "A signed address for an item's sound or video",
        params: idParams,
        querystring: mediaQuerySchema,
        response: { 200: signedMediaSchema },
      },
    },
    async ({ params, query, member }) => {
      const { content } = await api.currentEdition();
      const { mediaId: id, mediaKind: kind, durationSec } = unlock(content.get(params.id), member);
      if (!id) throw new HttpError(404, 'no_media', 'This exercise has no recording.');
      return signMedia(settings, { id, kind, durationSec }, query);
    },
  );

  api.get<{ Params: Grant & { '*': string } }>(
    '/media/:assetId/:expires/:signature/*',
    FILE_ROUTE,
    ({ params }, reply) => {
      if (!isGranted(settings, params)) {
        throw new HttpError(403, 'address_expired', 'This address is no longer valid.');
      }
      sendMedia(reply, `streams/${params.assetId}/${params['*']}`, 'private, max-age=900');
    },
  );

  api.get<{ Params: { '*': string } }>('/covers/*', FILE_ROUTE, ({ params }, reply) => {
    sendMedia(reply, `covers/${params['*']}`, 'public, max-age=31536000, immutable');
  });
};
