import axios from 'axios';
import type { Platform } from '../platform';
import { createAccountApi } from './account';
import { createAnalysisApi } from './analysis';
import { type ApiError, convertToApiError } from './apiError';
import { createAuthApi } from './auth';
import { createSyncApi } from './sync';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiOptions {
  token?: string;
  /** Aborts the requests in flight and refuses later ones. */
  signal?: AbortSignal;
  /** Awaited before the request that got a 401 rejects. */
  onUnauthorized?(error: ApiError): Promise<void>;
}

export type Api = ReturnType<typeof createApi>;

/** Every request of the result rejects with `ApiError`. */
export function createApi(platform: Platform, { token, signal, onUnauthorized }: ApiOptions = {}) {
  const client = axios.create({
    baseURL: platform.apiUrl,
    adapter: platform.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  client.interceptors.request.use((config) => ({ ...config, signal }));
  client.interceptors.response.use(undefined, async (cause: unknown) => {
    const error = convertToApiError(cause);
    if (error.status === 401) await onUnauthorized?.(error);
    throw error;
  });

  return {
    auth: createAuthApi(client),
    account: createAccountApi(client),
    sync: createSyncApi(client),
    analysis: createAnalysisApi(client),
  };
}
