import { isAxiosError } from 'axios';
import type { ApiErrorBody } from '@fernhour/domain';

/** Every failed request ends as one of these. Its message is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** Absent when our server did not answer, even if a proxy or a Wi-Fi portal did. */
  readonly status?: number;

  constructor({ code, message, status }: ApiErrorBody & { status?: number }) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

const UNANSWERED = {
  timeout: 'That took too long. Check your connection and try again.',
  unreachable: "We can't reach Fernhour. Check your connection and try again.",
  unavailable: 'Something went wrong on our side. Please try again.',
};

const unanswered = (code: keyof typeof UNANSWERED) =>
  new ApiError({ code, message: UNANSWERED[code] });

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ApiErrorBody> | null>(error)) return unanswered('unavailable');
  if (!error.response) return unanswered(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  const { code, message } = error.response.data ?? {};
  if (typeof code !== 'string' || typeof message !== 'string') return unanswered('unavailable');
  return new ApiError({ code, message, status: error.response.status });
}

const WORTH_REPEATING = [401, 408, 429];

/** The server understood and said no, so asking again would not help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status !== undefined &&
  error.status < 500 &&
  !WORTH_REPEATING.includes(error.status);
