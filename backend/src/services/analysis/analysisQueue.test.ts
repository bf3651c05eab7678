import { once } from 'node:events';

import { expect, test } from 'vitest';

import { MAX_ANALYSES_PER_INSTANCE, MAX_ANALYSES_PER_USER } from '../../limits.js';
import { AnalysisQueue } from './analysisQueue.js';

async function waitForAbort(job) {
  await once(job.controller.signal, 'abort');
}

async function finishImmediately() {}

test('a full queue refuses a job with 503 and a delay', async () => {
  const queue = new AnalysisQueue();
  for (let index = 0; index < MAX_ANALYSES_PER_INSTANCE; index++) {
    queue.run(`user-${index}`, 'call', waitForAbort);
  }

  const job = queue.run('user', 'call', finishImmediately);

  await expect(job).rejects.toMatchObject({ status: 503, retryAfterSec: 30 });
});

test("one user's jobs do not block another user", async () => {
  const queue = new AnalysisQueue();
  for (let count = 0; count < MAX_ANALYSES_PER_USER; count++)
    queue.run('busy', 'call', waitForAbort);

  await expect(queue.run('user', 'call', finishImmediately)).resolves.toBeUndefined();
});

test('a failed job frees its slot', async () => {
  const queue = new AnalysisQueue();
  for (let count = 0; count < MAX_ANALYSES_PER_USER; count++) {
    await Promise.allSettled([queue.run('user', 'call', () => Promise.reject(new Error()))]);
  }

  await expect(queue.run('user', 'call', finishImmediately)).resolves.toBeUndefined();
});

test('a closed queue refuses a job', async () => {
  const queue = new AnalysisQueue();

  await queue.close(0);

  await expect(queue.run('user', 'call', finishImmediately)).rejects.toMatchObject({ status: 503 });
});
