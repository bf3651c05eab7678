import { randomUUID } from 'node:crypto';

import { ApiError } from '../../errors.js';
import { MAX_ANALYSES_PER_INSTANCE, MAX_ANALYSES_PER_USER } from '../../limits.js';

const USER_LIMIT_RETRY_AFTER_SEC = 30;

export interface AnalysisJob {
  id: string;
  userId: string;
  callId: string;
  controller: AbortController;
}

/**
 * The uploads and analyses in progress on this instance. It bounds their number, and with it the
 * temporary disk space. The transcriber schedules the CPU among them.
 */
export class AnalysisQueue {
  /** Each promise resolves when its job has ended, whatever the outcome. */
  readonly #completions = new Map<AnalysisJob, Promise<unknown>>();
  #isClosed = false;

  /** Rejects without calling `runJob` when a limit is reached. */
  async run(
    userId: string,
    callId: string,
    runJob: (job: AnalysisJob) => Promise<void>,
  ): Promise<void> {
    if (this.#isClosed || this.#completions.size >= MAX_ANALYSES_PER_INSTANCE) {
      throw new ApiError('analysis_unavailable');
    }
    if (this.#listUserJobs(userId).length >= MAX_ANALYSES_PER_USER) {
      throw new ApiError('rate_limited', {
        message: 'Your other calls are still being analyzed. Please try again soon.',
        retryAfterSec: USER_LIMIT_RETRY_AFTER_SEC,
      });
    }

    const job = { id: randomUUID(), userId, callId, controller: new AbortController() };
    const completion = runJob(job).finally(() => this.#completions.delete(job));
    this.#completions.set(job, Promise.allSettled([completion]));
    await completion;
  }

  /** Resolves when the jobs have ended and deleted their audio. */
  async abortUserJobs(userId: string): Promise<void> {
    const jobs = this.#listUserJobs(userId);
    jobs.forEach((job) => job.controller.abort(new ApiError('account_deleted')));
    await Promise.all(jobs.map((job) => this.#completions.get(job)));
  }

  /** Refuses new jobs, aborts those that outlast `graceMs`, and resolves when all have ended. */
  async close(graceMs: number): Promise<void> {
    this.#isClosed = true;
    const timer = setTimeout(() => {
      for (const job of this.#completions.keys()) {
        job.controller.abort(new ApiError('analysis_unavailable'));
      }
    }, graceMs);
    await Promise.all(this.#completions.values());
    clearTimeout(timer);
  }

  #listUserJobs(userId: string): AnalysisJob[] {
    return [...this.#completions.keys()].filter((job) => job.userId === userId);
  }
}
