import type { ApiError } from '../../api/apiError';
import { type Api, createApi } from '../../api/client';
import type { Platform } from '../../platform';

/**
 * The API under one session token. It closes when the session ends, so that a response that was
 * still on its way is never saved: code that saves one calls `assertOpen` under the write lock.
 */
export interface Connection {
  api: Api;
  token: string;
  isOpen(): boolean;
  assertOpen(): void;
  close(): void;
}

export function openConnection(
  platform: Platform,
  token: string,
  onUnauthorized: (error: ApiError, connection: Connection) => Promise<void>,
): Connection {
  const controller = new AbortController();
  const connection: Connection = {
    api: createApi(platform, {
      token,
      signal: controller.signal,
      onUnauthorized: (error) => onUnauthorized(error, connection),
    }),
    token,
    isOpen: () => !controller.signal.aborted,
    assertOpen() {
      if (!connection.isOpen()) throw new Error('The session of this connection has ended');
    },
    close: () => controller.abort(),
  };
  return connection;
}
