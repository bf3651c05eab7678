import { startOfMinute } from 'date-fns';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

export const MAX_UPLOAD_ATTEMPTS = 6;
const MAX_RETRY_DELAY_MS = 60 * millisecondsInMinute;

const FIRST_RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * millisecondsInMinute);

/** Returns 1, 5 and 30 minutes, then an hour. The server's `retryAfterSec` can lengthen it. */
export function getRetryDelayMs(failureCount: number, retryAfterSec: number | null = null): number {
  const delayMs = FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
  const requestedDelayMs = (retryAfterSec ?? 0) * millisecondsInSecond;
  return Math.min(Math.max(delayMs, requestedDelayMs), MAX_RETRY_DELAY_MS);
}

/** A due time further ahead than any delay means that the clock has been set back since. */
export function isRetryDue(dueAtMs: number, nowMs: number): boolean {
  return dueAtMs <= nowMs || dueAtMs > nowMs + MAX_RETRY_DELAY_MS;
}

/**
 * Returns the due time of a run that only waits for a network. It is the start of this minute, so
 * that the scheduler, which keeps one run per due time, merges a burst of requests.
 */
export function getReconnectionDueTime(now: Date): number {
  return startOfMinute(now).getTime();
}
