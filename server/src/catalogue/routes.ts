import { negotiate } from '@fastify/accept-negotiator';
import { catalogueSchema, contentItemSchema, recipeSchema } from '@fernhour/domain/schemas';
import type { FastifyReply } from 'fastify';
import { idParams, type Routes } from '../http/routes';
import { unlock } from './unlock';

export const catalogueRoutes: Routes = async (api) => {
  api.get(
    '/catalogue',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'All that is published, without what a subscription pays for',
        response: { 200: catalogueSchema },
      },
    },
    async ({ headers }, reply: FastifyReply) => {
      const { digest, bodies } = await (await api.currentEdition()).document();
      reply.headers({
        etag: `W/"${digest}"`,
        'cache-control': 'no-cache',
        vary: 'accept-encoding',
      });
      if (headers['if-none-match']?.includes(digest)) return reply.code(304).send();

      const encoding = negotiate(headers['accept-encoding'] ?? '', ['br', 'gzip']);
      if (encoding) reply.header('content-encoding', encoding);
      return reply.type('application/json; charset=utf-8').send(bodies[encoding ?? 'identity']);
    },
  );

  api.get(
    '/content/:id',
    {
      config: { access: 'anyone' },
      schema: { summary: 'A whole item', params: idParams, response: { 200: contentItemSchema } },
    },
    async ({ params, caller }) => {
      const { content } = await api.currentEdition();
      const { mediaId, ...item } = unlock(content.get(params.id), caller);
      return item;
    },
  );

  api.get(
    '/recipes/:id',
    {
      config: { access: 'anyone' },
      schema: { summary: 'A whole recipe', params: idParams, response: { 200: recipeSchema } },
    },
    async ({ params, caller }) => {
      const { recipes } = await api.currentEdition();
      return unlock(recipes.get(params.id), caller);
    },
  );
};
