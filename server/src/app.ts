import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { signInRoutes } from './accounts/signInRoutes';
import { billingRoutes } from './billing/routes';
import { editionKeeper } from './catalogue/edition';
import { catalogueRoutes } from './catalogue/routes';
import type { Context } from './context';
import { editorRoutes } from './editor/routes';
import { guardRoutes } from './http/access';
import { handleError } from './http/errorHandler';
import { notFound } from './http/errors';
import { healthRoutes } from './http/health';
import { describeRoutes } from './http/openapi';
import { limitRequests } from './http/rateLimit';
import type { Routes } from './http/routes';
import { site } from './http/sites';
import { compileValidator } from './http/validation';
import { favoriteRoutes } from './library/favorites';
import { playlistItemRoutes } from './library/playlistItems';
import { playlistRoutes } from './library/playlists';
import { reminderRoutes } from './library/reminders';
import { shoppingRoutes } from './library/shopping';
import { syncRoutes } from './library/sync';
import { mediaRoutes } from './media/routes';
import { progressRoutes } from './progress/routes';
import { sheetRoutes } from './sheets/routes';
import { uploadRoutes } from './uploads/routes';

/** These select exactly what they send, so their replies skip the cost of a pass through Zod. */
const MEMBER_FEATURES = [
  signInRoutes,
  accountRoutes,
  catalogueRoutes,
  mediaRoutes,
  progressRoutes,
  playlistRoutes,
  playlistItemRoutes,
  favoriteRoutes,
  reminderRoutes,
  shoppingRoutes,
  syncRoutes,
];
const OTHER_FEATURES = [healthRoutes, billingRoutes, editorRoutes, uploadRoutes, sheetRoutes];

export interface AppOptions {
  /** The built website, served at /. */
  websiteDir?: string;
  /** The built editor console, served at /console. */
  consoleDir?: string;
  /** More routes to mount under /api. */
  routes?: Routes[];
}

async function memberApi(api: FastifyInstance) {
  api.decorate('currentEdition', editionKeeper(api.context));
  api.setSerializerCompiler(() => JSON.stringify);
  api.addHook('onRequest', ({ headers }, _reply, done) => {
    // Some HTTP clients name a content type even when they send no body.
    const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length']);
    if (!hasBody) headers['content-type'] = undefined;
    done();
  });
  for (const routes of MEMBER_FEATURES) await api.register(routes);
}

async function wholeApi(api: FastifyInstance, { routes = [] }: AppOptions) {
  // Any origin may call: a caller proves who it is by a header, never by a cookie.
  await api.register(cors, {
    methods: 'GET,HEAD,POST,PUT,PATCH,DELETE',
    exposedHeaders: '*',
    maxAge: 7200,
    strictPreflight: false,
  });
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  api.setNotFoundHandler((_request, reply) => reply.send(notFound()));
  guardRoutes(api);
  await limitRequests(api);
  await describeRoutes(api);
  await api.register(memberApi);
  for (const feature of [...OTHER_FEATURES, ...routes]) await api.register(feature);
}

export async function buildApp(
  context: Context,
  { websiteDir, consoleDir, routes }: AppOptions = {},
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    // Request lines would hold signed addresses. Failures are logged by their route's pattern.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: context.settings.TRUST_PROXY,
    bodyLimit: 256 * 1024,
    frameworkErrors: handleError,
  });
  app.decorate('context', context);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  await app.register(wholeApi, { prefix: '/api', routes });
  if (consoleDir) await app.register(site, { prefix: '/console', root: consoleDir });
  if (websiteDir) await app.register(site, { root: websiteDir });
  return app;
}
