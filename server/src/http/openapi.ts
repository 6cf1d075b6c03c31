import swagger from '@fastify/swagger';
import { apiErrorSchema } from '@fernhour/domain/schemas';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accessOf, type Access } from './access';

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [],
  anyone: [{}, { token: [] }],
  member: [{ token: [] }],
  editor: [{ token: ['editor'] }],
};

const refused = apiErrorSchema.describe('A refusal, with a message fit to show');

/** Describes every route added after it, from the schemas that check its input. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fernhour API', version: '1.0.0' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (entry) =>
      jsonSchemaTransform({
        ...entry,
        schema: {
          ...entry.schema,
          security: SECURITY[accessOf(entry.route)],
          response: Object.assign({ '4xx': refused }, entry.schema?.response),
        },
      }),
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
}
