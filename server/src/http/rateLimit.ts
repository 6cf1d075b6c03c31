import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { isLoopback } from '../loopback';
import { accessOf } from './access';
import { TooManyRequests } from './errors';

const NO_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** An outbox sends one request at a time, so it takes round trips under 10 ms to reach this. */
export const DEFAULT_PER_MINUTE = 6000;

/** A caller on loopback, and not passed on by a proxy, is the operator's script or load test. */
const defaultCeiling = ({ ip, headers }: FastifyRequest) =>
  isLoopback(ip) && !headers['x-forwarded-for'] ? Infinity : DEFAULT_PER_MINUTE;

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
    max: api.context.settings.REQUESTS_PER_MINUTE ?? defaultCeiling,
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller?.id ?? normalizeIP(request.ip),
    addHeadersOnExceeding: NO_HEADERS,
    errorResponseBuilder: (_request, { ttl }) => new TooManyRequests(Math.ceil(ttl / 1000)),
  });
}
