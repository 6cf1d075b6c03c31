import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

// Fastify's own messages are for programmers, and some repeat what was sent.
const FRAMEWORK_REFUSALS: Record<number, [code: string, message: string]> = {
  413: ['too_large', 'That is too large to send.'],
  414: ['too_large', 'That address is too long.'],
  415: ['unsupported_type', 'That kind of content is not accepted here.'],
  416: ['bad_range', 'That range is outside the file.'],
};

function explain(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 500) {
    return new HttpError(500, 'internal', 'Something went wrong on our side. Please try again.');
  }
  const [code, message] = FRAMEWORK_REFUSALS[statusCode] ?? [
    'invalid',
    'That request could not be read. Check its address and its JSON.',
  ];
  return new HttpError(statusCode, code, message);
}

export function handleError(
  error: FastifyError & { headers?: Record<string, string | number> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, cause } = explain(error);
  // Another service's refusal, such as the mail server's, may come from a wrong setting.
  if (statusCode >= 500 || cause) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route }, 'A request failed');
  }
  reply.headers({ ...error.headers, 'cache-control': 'no-store' });
  reply.code(statusCode).send({ code, message });
}
