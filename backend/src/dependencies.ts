import { tmpdir } from 'node:os';

import type { Logger } from 'pino';

import { createTranscriber } from './analysis/transcription/createTranscriber.js';
import type { Transcriber } from './analysis/transcription/transcriber.js';
import { connectDatabase, type Database } from './database/connection.js';
import { type PreparedQueries, prepareQueries } from './database/preparedQueries.js';
import type { ServerEnvironment } from './environment.js';
import { AnalysisQueue } from './services/analysis/analysisQueue.js';
import { type Cipher, createCipher } from './services/cipher.js';
import { createMailer, type Mailer } from './services/mailer.js';

export const DEFAULT_TIMINGS = {
  /** From the start of an upload to its 202. The app's timeout is 120 s. */
  analysisResponseTimeoutMs: 100_000,
  leaseRenewalIntervalMs: 2_000,
  /** How long running work may continue after SIGTERM. Docker sends SIGKILL after 10 s. */
  shutdownGraceMs: 5_000,
};

export interface Dependencies {
  database: Database;
  preparedQueries: PreparedQueries;
  cipher: Cipher;
  mailer: Mailer;
  transcriber: Transcriber;
  analysisQueue: AnalysisQueue;
  logger: Logger;
  getCurrentTime: () => Date;
  temporaryDirectory: string;
  trustedProxies: string[];
  timings: typeof DEFAULT_TIMINGS;
}

export function createDependencies(environment: ServerEnvironment, logger: Logger): Dependencies {
  const database = connectDatabase(environment.DATABASE_URL, logger);
  return {
    database,
    preparedQueries: prepareQueries(database),
    cipher: createCipher(environment.SECRET_KEY),
    mailer: createMailer(environment.SMTP_URL, environment.MAIL_FROM),
    transcriber: createTranscriber({
      url: environment.TRANSCRIPTION_URL,
      model: environment.TRANSCRIPTION_MODEL,
    }),
    analysisQueue: new AnalysisQueue(),
    logger,
    getCurrentTime: () => new Date(),
    temporaryDirectory: tmpdir(),
    trustedProxies: environment.TRUSTED_PROXIES,
    timings: DEFAULT_TIMINGS,
  };
}
