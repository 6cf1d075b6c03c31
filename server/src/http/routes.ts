import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}

/** A feature's routes, mounted under /api and typed from their Zod schemas. */
export type Routes = FastifyPluginAsyncZod;
