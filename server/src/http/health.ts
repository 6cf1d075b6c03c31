import * as z from 'zod';
import { HttpError } from './errors';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (api) => {
  api.get(
    '/health',
    {
      // A load balancer's probes must not share a limit with the visitors that it passes on.
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Whether the database answers',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await api.context.db.$client.query('select 1').catch((cause: unknown) => {
        throw new HttpError(503, 'unavailable', 'The database is not answering.', { cause });
      });
      return { ok: true };
    },
  );
};
