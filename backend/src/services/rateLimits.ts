import { addMilliseconds, differenceInSeconds, formatDistanceStrict } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../database/connection.js';
import { rateLimits } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { RATE_LIMITS } from '../limits.js';
import type { Cipher } from './cipher.js';

type RateLimitName = keyof typeof RATE_LIMITS;

/** Counts one request by `subject`, and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  { database, cipher, getCurrentTime }: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const now = getCurrentTime();
  const isExpired = sql`${rateLimits.expiresAt} <= ${now}`;
  const [counter] = await database
    .insert(rateLimits)
    .values({
      subjectHash: hashSubject(cipher, subject),
      name,
      count: 1,
      expiresAt: addMilliseconds(now, windowMs),
    })
    .onConflictDoUpdate({
      target: [rateLimits.subjectHash, rateLimits.name],
      set: {
        count: sql`case when ${isExpired} then 1 else ${rateLimits.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();

  if (counter && counter.count > maxCount) {
    const delay = formatDistanceStrict(counter.expiresAt, now, { roundingMethod: 'ceil' });
    throw new ApiError('rate_limited', {
      message: `Too many requests. Please try again in ${delay}.`,
      retryAfterSec: differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' }),
    });
  }
}

/** Reverses one `consumeRateLimit`, for a request that failed on the server's side. */
export async function refundRateLimit(
  { database, cipher }: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ count: sql`${rateLimits.count} - 1` })
    .where(
      and(eq(rateLimits.subjectHash, hashSubject(cipher, subject)), eq(rateLimits.name, name)),
    );
}

export async function clearRateLimits(
  executor: QueryExecutor,
  cipher: Cipher,
  subject: string,
): Promise<void> {
  await executor.delete(rateLimits).where(eq(rateLimits.subjectHash, hashSubject(cipher, subject)));
}

function hashSubject(cipher: Cipher, subject: string): Buffer {
  return cipher.hashText('rate-limit', subject);
}
