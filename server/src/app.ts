import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { billingRoutes } from './billing/routes';
import type { Context } from './context';
import { editorRoutes } from './editor/routes';
import { guardRoutes } from './http/access';
import { handleError } from './http/errorHandler';
import { sheetRoutes } from './sheets/routes';
import { uploadRoutes } from './uploads/routes';

const FEATURES = [billingRoutes, editorRoutes, uploadRoutes, sheetRoutes];

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({ loggerInstance });
  app.decorate('context', context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  await app.register(
    async (api) => {
      guardRoutes(api);
      for (const routes of FEATURES) await api.register(routes);
    },
    { prefix: '/api' },
  );
  return app;
}
