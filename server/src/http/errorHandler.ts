import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

function explain(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const [fault] = error.validation ?? [];
  if (fault)
    return new HttpError(400, 'invalid', `${fault.instancePath.slice(1)}: ${fault.message}`);
  if (error.statusCode && error.statusCode < 500)
    return new HttpError(error.statusCode, 'invalid', error.message);
  return new HttpError(500, 'internal', 'Something went wrong on our side. Please try again.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = explain(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'A request failed');
  reply.code(statusCode).send({ code, message });
}
