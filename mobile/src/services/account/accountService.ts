import { ApiError } from '../../api/apiError';
import { createApi } from '../../api/client';
import { countPendingChanges, getCurrentUser } from '../../domain/localAccount';
import type { Call } from '../../domain/records';
import { UserFacingError } from '../../domain/userFacingError';
import { emailSchema, parseInput, signInCodeSchema } from '../../domain/validation';
import type { SessionContext } from '../context';
import type { SyncEngine } from '../sync/syncEngine';
import type { AccountService, Session } from '../types';

const SIGNED_OUT_REASON = 'You signed out before this call was analyzed.';

interface AccountOptions {
  syncEngine: SyncEngine;
  /** Restores the account's data and registers this device. */
  onSignedIn(): Promise<void>;
}

export function createAccountService(
  { platform, repositories, store, session, changes }: SessionContext,
  { syncEngine, onSignedIn }: AccountOptions,
): AccountService {
  const publicApi = createApi(platform);

  async function getSession(): Promise<Session> {
    const connection = await session.getConnection();
    const account = await repositories.account.getAccount();
    if (!account) return { status: 'signedOut' };
    if (!connection) return { status: 'expired', email: account.serverUser.email };
    if (!account.isRestored) {
      return { status: 'restoring', restoredCount: await repositories.countRecords() };
    }
    return { status: 'signedIn', user: getCurrentUser(account), needsSetup: account.needsSetup };
  }

  /** Counts what signing out would lose: edits, settings, and calls that await their upload. */
  async function countUnsyncedChanges() {
    const account = await repositories.account.getAccount();
    if (!account) return 0;
    const { pushToken, ...values } = account.pendingChanges.values;
    const unsyncedCallIds = (await repositories.calls.listUnsynced()).map(({ id }) => id);
    const queuedCalls = await repositories.calls.listQueued();
    return (
      countPendingChanges({ ...account.pendingChanges, values }) +
      (await repositories.countUnsyncedRecords()) +
      queuedCalls.filter(({ id }) => !unsyncedCallIds.includes(id)).length
    );
  }

  /** No device can upload `abandonedCalls` any more, so they must not stay "Processing". */
  async function releaseServerSession(
    token: string,
    abandonedCalls: Call[],
    hasPushToken: boolean,
  ) {
    const api = createApi(platform, { token });
    const failCall = (call: Call) =>
      api.sync.putRecord('calls', {
        ...call,
        status: 'failed',
        failReason: SIGNED_OUT_REASON,
        updatedAt: new Date(Date.parse(call.updatedAt) + 1).toISOString(),
      });
    await Promise.allSettled([
      ...abandonedCalls.map(failCall),
      hasPushToken && api.account.updateUser({ pushToken: null }),
    ]);
    await api.auth.revokeToken();
  }

  async function signOut() {
    const connection = await session.getConnection();
    const account = await repositories.account.getAccount();
    const abandonedCalls = await repositories.calls.listQueued();
    const hasPushToken =
      Boolean(account?.pushToken) && account?.pushToken === account?.serverUser.pushToken;
    await session.endSession();
    // Signing out works offline. A token that could not be revoked is erased, and expires.
    if (connection)
      await releaseServerSession(connection.token, abandonedCalls, hasPushToken).catch(() => {});
  }

  async function deleteAccount() {
    const connection = await session.getConnection();
    if (!connection) throw new UserFacingError('Sign in again to delete your account.');
    try {
      await connection.api.account.deleteAccount();
    } catch (error) {
      if (error instanceof ApiError && error.status === null) {
        // If only the response was lost, this request gets `account_deleted`.
        await syncEngine.syncNow();
      }
      if (await repositories.account.getAccount()) throw error;
      return;
    }
    await session.endSession();
  }

  return {
    getSession,
    signOut,
    deleteAccount,

    async requestCode(email) {
      await publicApi.auth.requestCode({ email: parseInput(emailSchema, email) });
    },

    async verifyCode(email, code) {
      const signIn = await publicApi.auth.verifyCode({
        email: parseInput(emailSchema, email),
        code: parseInput(signInCodeSchema, code),
      });
      await session.startSession(signIn);
      await onSignedIn();
    },

    async finishSetup() {
      await store.runExclusive(async () => {
        await store.commit({ account: { ...(await store.requireAccount()), needsSetup: false } });
      });
      changes.emit(['session']);
    },

    countUnsyncedChanges,
  };
}
