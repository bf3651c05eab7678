import { destination } from 'pino';

import { createDependencies } from './dependencies.js';
import { parseEnvironment, serverEnvironmentSchema } from './environment.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const environment = parseEnvironment(serverEnvironmentSchema, process.env);
// Asynchronous writes are combined under load. Pino flushes them when the process exits.
const logger = createLogger(environment.LOG_LEVEL, destination({ sync: false }));

// Node's default handler would print the error's message, which can hold user data.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Uncaught exception');
  process.exit(1);
});

const server = await startServer(createDependencies(environment, logger), {
  port: environment.PORT,
  host: environment.HOST,
});

// The listeners stay registered, because Ctrl-C delivers a signal twice: directly and through npm.
const shutdownSignal = new Promise((resolve) =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
);
logger.info({ port: server.port }, 'Server started');

logger.info({ signal: await shutdownSignal }, 'Server stopping');
await server.stop();
logger.info('Server stopped');
