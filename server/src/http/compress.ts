import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

const WORTH_COMPRESSING = 4096;

/** The bytes in each content encoding that we send. */
export async function compress(bytes: Buffer, brotliQuality: number) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality };
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(bytes, { params }),
    promisify(gzip)(bytes),
  ]);
  return { br, gzip: gzipped };
}

/** An `onSend` hook for routes whose JSON grows with a library. */
export async function gzipLongReply(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
): Promise<unknown> {
  if (typeof payload !== 'string' || payload.length < WORTH_COMPRESSING) return payload;
  if (!negotiate(headers['accept-encoding'] ?? '', ['gzip'])) return payload;
  reply.header('content-encoding', 'gzip');
  return promisify(gzip)(payload);
}
