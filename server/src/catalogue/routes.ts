import { negotiate } from '@fastify/accept-negotiator';
import { catalogueSchema, contentItemSchema, recipeSchema } from '@fernhour/domain/schemas';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { idParams, type Routes } from '../http/routes';
import { assets } from '../uploads/tables';
import { catalogueDocument } from './document';
import { contentFields, presentContent, readyPicture, recipeFields, withCover } from './fields';
import { breathPatterns, contentItems, recipes } from './tables';
import { unlock } from './unlock';

export const catalogueRoutes: Routes = async (api) => {
  const { db, settings } = api.context;
  const currentDocument = catalogueDocument(api.context);

  const { contentId, ...breathPattern } = getTableColumns(breathPatterns);
  const contentById = db
    .select({ ...contentFields, segments: contentItems.segments, breathPattern })
    .from(contentItems)
    .leftJoin(assets, readyPicture(contentItems.coverId))
    .leftJoin(breathPatterns, eq(contentId, contentItems.id))
    .where(eq(contentItems.id, sql.placeholder('id')))
    .prepare('content_by_id');

  const recipeById = db
    .select({ ...recipeFields, ingredients: recipes.ingredients, stepsMd: recipes.stepsMd })
    .from(recipes)
    .leftJoin(assets, readyPicture(recipes.coverId))
    .where(eq(recipes.id, sql.placeholder('id')))
    .prepare('recipe_by_id');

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
      const { digest, bodies } = await currentDocument();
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
      const [row] = await contentById.execute(params);
      return presentContent(settings.PUBLIC_URL, unlock(row, caller));
    },
  );

  api.get(
    '/recipes/:id',
    {
      config: { access: 'anyone' },
      schema: { summary: 'A whole recipe', params: idParams, response: { 200: recipeSchema } },
    },
    async ({ params, caller }) => {
      const [row] = await recipeById.execute(params);
      return withCover(settings.PUBLIC_URL, unlock(row, caller));
    },
  );
};
