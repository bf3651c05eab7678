import { logError } from '../utils/logError';

/** Runs a step whose failure must not stop its caller. The next background sync repeats it. */
export async function logFailure(stepName: string, step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch (error) {
    logError(`Step "${stepName}" failed`, error);
  }
}
