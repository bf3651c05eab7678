import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';

import type { AccountInput, User } from '../api/schemas/account.js';
import { type QueryExecutor, runTransaction } from '../database/connection.js';
import { users } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import type { Cipher } from './cipher.js';
import { clearRateLimits } from './rateLimits.js';
import { DEFAULT_SETTINGS, mergeSettings, type StoredSettings } from './settings.js';
import { deleteCode } from './signInCodes.js';

type UserRow = typeof users.$inferSelect;

export async function findOrCreateUser(
  { cipher, getCurrentTime }: Dependencies,
  transaction: QueryExecutor,
  email: string,
): Promise<{ user: User; isNewUser: boolean }> {
  const id = randomUUID();
  const now = getCurrentTime();
  const encryptedSettings = cipher.encryptJson(DEFAULT_SETTINGS, id);
  const row = getUserRow(
    await transaction
      .insert(users)
      .values({ id, email, encryptedSettings, createdAt: now, updatedAt: now })
      // Unlike DO NOTHING, this update returns and locks the existing row.
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
  return { user: decryptUser(cipher, row), isNewUser: row.id === id };
}

export function updateAccount(
  { database, cipher, getCurrentTime }: Dependencies,
  userId: string,
  { updatedAt, ...changes }: AccountInput,
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    const row = getUserRow(await selectUser(transaction, userId).for('no key update'));
    const latestMs = Math.max(getCurrentTime().getTime(), row.updatedAt.getTime() + 1);
    const changedAtMs = updatedAt ? Math.min(Date.parse(updatedAt), latestMs) : latestMs;
    const stored = cipher.decryptJson<StoredSettings>(row.encryptedSettings, userId);
    const merged = mergeSettings(stored, changes, changedAtMs);
    if (isDeepStrictEqual(merged, stored)) return decryptUser(cipher, row);

    const update = {
      encryptedSettings: cipher.encryptJson(merged, userId),
      updatedAt: new Date(Math.max(changedAtMs, row.updatedAt.getTime() + 1)),
    };
    await transaction.update(users).set(update).where(eq(users.id, userId));
    return decryptUser(cipher, { ...row, ...update });
  });
}

/** Jobs on other instances stop at their next lease renewal, when they find their row deleted. */
export async function deleteAccount(
  { database, cipher, analysisQueue }: Dependencies,
  userId: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // Locks rows in the same order as sign-in, to avoid a deadlock with it.
    const { email } = getUserRow(await selectUser(transaction, userId));
    await deleteCode(transaction, cipher, email);
    await clearRateLimits(transaction, cipher, email);
    await clearRateLimits(transaction, cipher, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
  await analysisQueue.abortUserJobs(userId);
}

export function selectUser(executor: QueryExecutor, userId: string) {
  return executor.select().from(users).where(eq(users.id, userId));
}

/** A query for an authenticated user returns no row only if the account has just been deleted. */
export function getUserRow([row]: UserRow[]): UserRow {
  if (!row) throw new ApiError('account_deleted');
  return row;
}

export function decryptUser(cipher: Cipher, row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    ...cipher.decryptJson<StoredSettings>(row.encryptedSettings, row.id).values,
  };
}
