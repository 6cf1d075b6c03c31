import { REFUSALS, type RefusalCode } from '@fernhour/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** An answer other than success. Its message is shown to people as it stands. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const refusal = (statusCode: number, code: RefusalCode) =>
  new HttpError(statusCode, code, REFUSALS[code]);

export const signedOut = () => new HttpError(401, 'signed_out', 'Please sign in.');

export const notFound = () => new HttpError(404, 'not_found', 'There is nothing at this address.');

export class TooManyRequests extends HttpError {
  readonly headers;

  constructor(retryAfterSec: number) {
    const wait = formatDistanceStrict(0, retryAfterSec * 1000, { roundingMethod: 'ceil' });
    super(429, 'too_many_requests', `Too many requests. Please try again in ${wait}.`);
    this.headers = { 'retry-after': retryAfterSec };
  }
}
