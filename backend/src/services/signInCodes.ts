import { randomInt, timingSafeEqual } from 'node:crypto';

import { addMilliseconds } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../database/connection.js';
import { signInCodes } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { CODE_LIFETIME_MS, MAX_GUESSES_PER_CODE } from '../limits.js';
import type { Cipher } from './cipher.js';

const CODE_LENGTH = 6;

/** Replaces the earlier code of `email`, and returns the new one. */
export async function createCode(
  { database, cipher, getCurrentTime }: Dependencies,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    emailHash: hashEmail(cipher, email),
    codeHash: hashCode(cipher, email, code),
    guessCount: 0,
    expiresAt: addMilliseconds(getCurrentTime(), CODE_LIFETIME_MS),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  return code;
}

/** Counts the guess before comparing it, so that concurrent guesses cannot exceed the limit. */
export async function checkCode(
  { database, cipher, getCurrentTime }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const [row] = await database
    .update(signInCodes)
    .set({ guessCount: sql`${signInCodes.guessCount} + 1` })
    .where(and(matchEmail(cipher, email), gt(signInCodes.expiresAt, getCurrentTime())))
    .returning();

  if (!row) throw new ApiError('code_expired');
  if (row.guessCount > MAX_GUESSES_PER_CODE) throw new ApiError('too_many_guesses');
  if (!timingSafeEqual(row.codeHash, hashCode(cipher, email, code))) {
    throw new ApiError(row.guessCount < MAX_GUESSES_PER_CODE ? 'wrong_code' : 'too_many_guesses');
  }
}

/** Returns whether `email` had a code. Of concurrent callers, only one gets true. */
export async function deleteCode(
  transaction: QueryExecutor,
  cipher: Cipher,
  email: string,
): Promise<boolean> {
  const { rowCount } = await transaction.delete(signInCodes).where(matchEmail(cipher, email));
  return rowCount === 1;
}

function matchEmail(cipher: Cipher, email: string) {
  return eq(signInCodes.emailHash, hashEmail(cipher, email));
}

function hashEmail(cipher: Cipher, email: string): Buffer {
  return cipher.hashText('email', email);
}

function hashCode(cipher: Cipher, email: string, code: string): Buffer {
  return cipher.hashText('code', `${code}:${email}`);
}
