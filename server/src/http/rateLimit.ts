import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { accessOf } from './access';
import { TooManyRequests } from './errors';

const NO_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/**
 * A ceiling for each member, or a visitor's IP address, counted in this process. A route sets its
 * own with `config.rateLimit`. Limits that must hold across processes are in accounts/allowances.
 */
export async function limitRequests(api: FastifyInstance): Promise<void> {
  api.addHook('onRoute', (route) => {
    // One import sends thousands of requests.
    if (accessOf(route) === 'editor') route.config = { ...route.config, rateLimit: false };
  });
  await api.register(rateLimit, {
    max: api.context.settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller?.id ?? normalizeIP(request.ip),
    addHeadersOnExceeding: NO_HEADERS,
    errorResponseBuilder: (_request, { ttl }) => new TooManyRequests(Math.ceil(ttl / 1000)),
  });
}
