import { add, type Duration } from 'date-fns';
import { test as baseTest } from 'vitest';

import { migrateDatabase } from '../database/migrate.js';
import { createDependencies, DEFAULT_TIMINGS, type Dependencies } from '../dependencies.js';
import { parseEnvironment, serverEnvironmentSchema } from '../environment.js';
import { createLogger } from '../logger.js';
import { startServer } from '../server.js';
import { ApiClient, signInByMail } from './apiClient.js';
import { createTemporaryDirectory } from './audioFiles.js';
import { FakeTranscriber } from './fakeTranscriber.js';
import { startMailServer } from './mailServer.js';
import { START_TIME } from './recordBuilders.js';
import { createTestDatabase, listTables, queryDatabase } from './testDatabase.js';
import { buildEnvironment } from './testEnvironment.js';

export const EMAIL = 'dana@example.com';

const TEST_TIMINGS = { ...DEFAULT_TIMINGS, leaseRenewalIntervalMs: 50, shutdownGraceMs: 0 };

class FakeClock {
  time = new Date(START_TIME);

  advance(duration: Duration): void {
    this.time = add(this.time, duration);
  }
}

interface InstanceOptions {
  variables?: Record<string, string>;
  timings?: Partial<Dependencies['timings']>;
}

/** Each test gets empty tables, and real PostgreSQL, SMTP and HTTP servers. */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from the pattern.
  .extend('fileDatabaseUrl', { scope: 'file' }, async ({}, { onCleanup }) => {
    const database = await createTestDatabase();
    onCleanup(async () => void (await database.drop()));
    await migrateDatabase(database.url);
    return database.url;
  })
  .extend('databaseUrl', async ({ fileDatabaseUrl }) => {
    const tables = await listTables(fileDatabaseUrl);
    await queryDatabase(fileDatabaseUrl, tables.map((table) => `delete from ${table};`).join(''));
    return fileDatabaseUrl;
  })
  .extend('mailServer', async ({ onTestFinished }) => {
    const mailServer = await startMailServer();
    onTestFinished(mailServer.stop);
    return mailServer;
  })
  .extend('temporaryDirectory', () => createTemporaryDirectory())
  .extend('clock', () => new FakeClock())
  .extend('transcriber', () => new FakeTranscriber())
  .extend('logLines', (): string[] => [])
  .extend(
    'startInstance',
    ({
      databaseUrl,
      mailServer,
      temporaryDirectory,
      clock,
      transcriber,
      logLines,
      onTestFinished,
    }) =>
      async ({ variables, timings }: InstanceOptions = {}) => {
        const environment = parseEnvironment(serverEnvironmentSchema, {
          ...buildEnvironment(databaseUrl, mailServer.url),
          ...variables,
        });
        const logger = createLogger('info', { write: (line) => logLines.push(line) });
        const dependencies = {
          ...createDependencies(environment, logger),
          transcriber,
          getCurrentTime: () => clock.time,
          temporaryDirectory,
          timings: { ...TEST_TIMINGS, ...timings },
        };
        const server = await startServer(dependencies, { port: 0, host: environment.HOST });
        let stopped: Promise<void> | undefined;
        const stop = () => (stopped ??= server.stop());
        onTestFinished(stop);
        const url = `http://127.0.0.1:${server.port}`;
        return { url, dependencies, stop, anonymous: new ApiClient(url) };
      },
  )
  .extend('instance', ({ startInstance }) => startInstance())
  .extend('anonymous', ({ instance }) => instance.anonymous)
  .extend('signIn', ({ instance, mailServer }) => {
    return (email = EMAIL) => signInByMail(instance.url, mailServer, email);
  })
  .extend('user', ({ signIn }) => signIn())
  .extend('otherUser', ({ signIn }) => signIn('sam@example.com'));
