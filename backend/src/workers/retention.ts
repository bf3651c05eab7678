import { millisecondsInMinute } from 'date-fns/constants';
import { lte } from 'drizzle-orm';

import { analyses, rateLimits, sessions, signInCodes } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { deleteOrphanedAudio } from '../services/analysis/audioDirectories.js';

/** Runs now and then every minute, on every instance. Returns a function that stops it. */
export async function startRetentionWorker(dependencies: Dependencies) {
  let currentRun = runRetention(dependencies);
  await currentRun;
  const timer = setInterval(() => {
    currentRun = runRetention(dependencies);
  }, millisecondsInMinute);

  return async function stopRetentionWorker(): Promise<void> {
    clearInterval(timer);
    await currentRun;
  };
}

/** A failure of one task does not prevent the other. The next run repeats it. */
export async function runRetention(dependencies: Dependencies): Promise<void> {
  const logError = (error: unknown) => dependencies.logger.error({ error }, 'Retention failed');
  await deleteOrphanedAudio(dependencies.temporaryDirectory).catch(logError);
  await deleteExpiredRows(dependencies).catch(logError);
}

async function deleteExpiredRows({ database, getCurrentTime }: Dependencies): Promise<void> {
  for (const table of [signInCodes, sessions, rateLimits, analyses]) {
    await database.delete(table).where(lte(table.expiresAt, getCurrentTime()));
  }
}
