import { idSchema } from '@fernhour/domain/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}

/** A feature's routes, mounted under /api and typed from their Zod schemas. */
export type Routes = FastifyPluginAsyncZod;

export const idParams = z.object({ id: idSchema });

export const noContent = { 204: z.undefined().describe('Done') };
