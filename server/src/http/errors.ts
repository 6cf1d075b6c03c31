import { REFUSALS, type RefusalCode } from '@fernhour/domain';

/** An answer other than success. Its message is shown to people as it stands. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const refusal = (statusCode: number, code: RefusalCode) =>
  new HttpError(statusCode, code, REFUSALS[code]);
