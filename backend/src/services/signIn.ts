import type { SignIn } from '../api/schemas/account.js';
import { runTransaction } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { findOrCreateUser } from './accounts.js';
import { clearRateLimits, consumeRateLimit, refundRateLimit } from './rateLimits.js';
import { createSession } from './sessions.js';
import { checkCode, createCode, deleteCode } from './signInCodes.js';

/** Does not read `users`, so neither the response nor its timing reveals a known address. */
export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(dependencies, 'codesPerClient', clientAddress);
  await consumeRateLimit(dependencies, 'codesPerEmail', email);
  const code = await createCode(dependencies, email);
  try {
    await dependencies.mailer.sendSignInCode(email, code);
  } catch (cause) {
    await refundRateLimit(dependencies, 'codesPerEmail', email);
    throw new ApiError('mail_unavailable', { cause });
  }
}

export async function signInWithCode(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
  clientAddress: string,
): Promise<SignIn> {
  const { database, cipher } = dependencies;
  await consumeRateLimit(dependencies, 'guessesPerClient', clientAddress);
  await consumeRateLimit(dependencies, 'hourlyGuessesPerEmail', email);
  await consumeRateLimit(dependencies, 'dailyGuessesPerEmail', email);
  await checkCode(dependencies, email, code);

  return runTransaction(database, async (transaction) => {
    if (!(await deleteCode(transaction, cipher, email))) throw new ApiError('code_expired');
    await clearRateLimits(transaction, cipher, email);
    const { user, isNewUser } = await findOrCreateUser(dependencies, transaction, email);
    const token = await createSession(dependencies, transaction, user.id);
    return { token, user, isNewUser };
  });
}
