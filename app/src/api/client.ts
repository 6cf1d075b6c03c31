import { SERVER_URL } from '@constants/settings';
import { bearer, createClient } from './http';

export { ApiError } from './errors';

let caller: { token: string; requests: AbortController; onRefused: () => void } | null = null;

export const client = createClient(SERVER_URL, (token) => {
  if (token === caller?.token) caller.onRefused();
});

client.interceptors.request.use(
  (config) => {
    if (caller && !config.headers.has('Authorization')) {
      config.headers.set(bearer(caller.token));
      config.signal ??= caller.requests.signal;
    }
    return config;
  },
  null,
  { synchronous: true },
);

/** From now on requests carry `token`, and a 401 for it calls `onRefused`. */
export function adoptToken(token: string, onRefused: () => void): void {
  caller = { token, requests: new AbortController(), onRefused };
}

/** Also cancels what is still under way, so that no late reply reaches the next account. */
export function dropToken(): void {
  caller?.requests.abort();
  caller = null;
}
