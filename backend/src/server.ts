import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { UPLOAD_TIMEOUT_MS } from './limits.js';
import { startRetentionWorker } from './workers/retention.js';

/** Ends a stalled upload. It exceeds the time that a request waits for its analysis. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** Exceeds the 60 s of common proxies, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** The time after the shutdown grace period in which aborted uploads get their 503. */
const FINAL_RESPONSE_TIMEOUT_MS = 2_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Lets running requests end, deletes all audio and closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  address: { port: number; host?: string },
): Promise<RunningServer> {
  const { analysisQueue, database, timings } = dependencies;
  const stopRetentionWorker = await startRetentionWorker(dependencies);

  // The automatic cleanup resets a refused upload after 500 ms, before a phone reads the response.
  const listener = getRequestListener(createApp(dependencies).fetch, {
    autoCleanupIncoming: false,
  });
  const server = createServer(
    { requestTimeout: UPLOAD_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([
        closeHttpServer(server, timings.shutdownGraceMs + FINAL_RESPONSE_TIMEOUT_MS),
        analysisQueue.close(timings.shutdownGraceMs),
        stopRetentionWorker(),
      ]);
      await database.$client.end();
    },
  };
}

async function closeHttpServer(server: Server, timeoutMs: number): Promise<void> {
  // `close` leaves open the keep-alive connections that become idle after it is called.
  const poll = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(poll);
  clearTimeout(timeout);
}
