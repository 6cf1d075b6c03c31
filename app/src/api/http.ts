import axios, { AxiosError, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { toApiError } from './errors';

const SCHEME = 'Bearer ';

export const bearer = (token: string) => ({ Authorization: SCHEME + token });

/** A web page in place of JSON comes from something between us and the server, whatever its status. */
function requireJson(response: AxiosResponse<unknown>) {
  if (typeof response.data === 'string' && response.data !== '') throw toApiError(new AxiosError());
  return response;
}

export function createClient(
  origin: string,
  onTokenRefused: (token: string) => void,
): AxiosInstance {
  const http = axios.create({
    baseURL: `${origin}/api`,
    timeout: 15_000,
    // There are no cookies, and looking for one holds a request back until after the next render.
    withXSRFToken: false,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(requireJson, (error: unknown) => {
    const failure = toApiError(error);
    const sent = isAxiosError(error) && error.config?.headers.get('Authorization');
    if (failure.status === 401 && typeof sent === 'string')
      onTokenRefused(sent.slice(SCHEME.length));
    throw failure;
  });
  return http;
}
