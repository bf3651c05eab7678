import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

import { listenOnLoopback } from './listenOnLoopback.js';

/** A TCP proxy to PostgreSQL whose connections a test can cut, as a database restart would. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const options = {
    isDown: false,
    /** A connection is cut when the client sends this text, before PostgreSQL receives it. */
    cutBeforeText: '',
    /** A connection is cut when PostgreSQL answers with this text, before the client receives it. */
    cutAfterText: '',
  };

  const server = createServer((client) => {
    if (options.isDown) return client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forwardData(client, upstream, () => options.cutBeforeText);
    forwardData(upstream, client, () => options.cutAfterText);
  });

  function forwardData(source: Socket, destination: Socket, getCutText: () => string) {
    sockets.add(source);
    source.on('data', (data) => {
      if (getCutText() && data.includes(getCutText())) source.destroy();
      else destination.write(data);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function cutConnections() {
    sockets.forEach((socket) => socket.destroy());
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  onTestFinished(() => {
    server.close();
    cutConnections();
  });
  return { url: url.href, options, cutConnections };
}
