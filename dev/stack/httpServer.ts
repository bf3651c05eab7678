import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const loopbackHost = '127.0.0.1';

/** Listens on the loopback interface. A `port` of 0 selects a free one. */
export async function startHttpServer(listener: RequestListener, port: number) {
  const server = createServer(listener).listen(port, loopbackHost);
  await once(server, 'listening');

  return {
    url: `http://${loopbackHost}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Resolves to `port` if it is free, or to any free port if it is 0. */
export async function probePort(port: number) {
  const server = await startHttpServer(() => {}, port);
  await server.stop();
  return Number(new URL(server.url).port);
}
