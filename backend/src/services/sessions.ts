import { randomBytes, timingSafeEqual } from 'node:crypto';

import { addMilliseconds, differenceInDays } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../database/connection.js';
import { sessions, users } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../limits.js';
import type { Cipher } from './cipher.js';

// A token is `<user ID>.<256 random bits>.<signature>`. Only its row in `sessions` grants access.
// The signature proves which user a token without a row belonged to, so the server can report a
// deleted account although deletion leaves nothing behind.

const SECRET_BYTES = 32;

export type Session = typeof sessions.$inferSelect;

/** Returns the new session's token. */
export async function createSession(
  { cipher, getCurrentTime }: Dependencies,
  transaction: QueryExecutor,
  userId: string,
): Promise<string> {
  const token = signToken(cipher, userId, randomBytes(SECRET_BYTES).toString('base64url'));
  await transaction.insert(sessions).values({
    tokenHash: hashToken(cipher, token),
    userId,
    expiresAt: addMilliseconds(getCurrentTime(), SESSION_IDLE_TIMEOUT_MS),
  });
  return token;
}

/** Throws `account_deleted` or `session_expired`. Extends the session at most once a day. */
export async function authenticateToken(
  dependencies: Dependencies,
  token: string,
): Promise<Session> {
  const { database, preparedQueries, cipher, getCurrentTime } = dependencies;
  const now = getCurrentTime();
  const tokenHash = hashToken(cipher, token);
  const session = await preparedQueries.findSession(tokenHash);
  if (!session || session.expiresAt <= now) {
    const userId = getSignedUserId(cipher, token);
    if (userId) await assertUserExists(database, userId);
    throw new ApiError('session_expired');
  }

  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (differenceInDays(expiresAt, session.expiresAt) >= 1) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session;
}

export async function revokeSession({ database }: Dependencies, session: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function assertUserExists(executor: QueryExecutor, userId: string): Promise<void> {
  const userCount = await executor.$count(users, eq(users.id, userId));
  if (userCount === 0) throw new ApiError('account_deleted');
}

function signToken(cipher: Cipher, userId: string, secret: string): string {
  const signature = cipher.hashText('token-signature', `${userId}.${secret}`);
  return `${userId}.${secret}.${signature.toString('base64url')}`;
}

function getSignedUserId(cipher: Cipher, token: string): string | undefined {
  const [userId = '', secret = ''] = token.split('.');
  const expectedToken = signToken(cipher, userId, secret);
  const isSigned = timingSafeEqual(hashToken(cipher, token), hashToken(cipher, expectedToken));
  return isSigned ? userId : undefined;
}

function hashToken(cipher: Cipher, token: string): Buffer {
  return cipher.hashText('token', token);
}
