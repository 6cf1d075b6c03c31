import type { ApiErrorBody } from '@fernhour/domain';
import { QueryClient } from '@tanstack/react-query';
import axios, { isAxiosError } from 'axios';
import { expireSession, sessionToken } from './session';

export function authHeaders(): Record<string, string> {
  const token = sessionToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

const replyOf = (error: unknown) =>
  isAxiosError<Partial<ApiErrorBody> | undefined>(error) ? error.response : undefined;

export const codeOf = (error: unknown) => replyOf(error)?.data?.code;

export const messageOf = (error: unknown): string =>
  replyOf(error)?.data?.message ??
  (isAxiosError(error)
    ? 'The server did not answer. Check your connection and try again.'
    : 'Something went wrong. Please try again.');

export const http = axios.create({ baseURL: '/api', timeout: 15_000 });

http.interceptors.request.use((request) => {
  request.headers.set(authHeaders(), false);
  return request;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  const reply = replyOf(error);
  const refused = reply?.status === 401 || codeOf(error) === 'editors_only';
  // A late refusal of an older token says nothing about the current one.
  if (refused && reply?.config.headers.Authorization === authHeaders().Authorization) {
    expireSession();
  }
  throw error;
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // `always`: a request made offline fails with a message, where the default waits in silence.
    queries: {
      networkMode: 'always',
      staleTime: 5000,
      retry: (failures, error) => failures < 1 && (replyOf(error)?.status ?? 500) >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
