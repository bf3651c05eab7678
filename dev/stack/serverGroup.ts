interface Stoppable {
  stop(): Promise<void>;
}

/** Collects started servers, to stop them in reverse order. */
export function createServerGroup() {
  const servers: Stoppable[] = [];
  return {
    add<Server extends Stoppable>(server: Server) {
      servers.unshift(server);
      return server;
    },
    async stopAll() {
      for (const server of servers.splice(0)) await server.stop();
    },
  };
}
