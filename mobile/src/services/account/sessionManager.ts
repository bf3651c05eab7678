import pLimit from 'p-limit';
import type { ApiError } from '../../api/apiError';
import type { SignIn } from '../../api/auth';
import { type LocalAccount, NO_PENDING_CHANGES } from '../../domain/localAccount';
import { TABLE_NAMES } from '../../domain/records';
import type { SessionContext } from '../context';
import { clearDeviceSettings } from '../deviceSettings';
import { logFailure } from '../logFailure';
import { clearUploadSchedule } from '../uploads/uploadSchedule';
import { type Connection, openConnection } from './connection';

/** The app mostly runs unattended, so nothing else would tell the user that it has stopped. */
const SESSION_EXPIRED_NOTICE = {
  id: 'session-expired',
  title: 'Sign in again',
  body: 'Ringnote cannot analyze your calls or sync until you do.',
  link: 'ringnote://today',
};

export interface SessionManager {
  /** Resolves to null while signed out, and while the session is expired. */
  getConnection(): Promise<Connection | null>;
  /** Keeps this device's data if it belongs to the same user, and erases it otherwise. */
  startSession(signIn: SignIn): Promise<void>;
  /** Erases everything that this device holds about the account. */
  endSession(): Promise<void>;
  /** Removes what outlives the database: an iOS keychain item, or an interrupted sign-out. */
  clearOrphanedState(): Promise<void>;
  /** Keeps the session from changing during `task`, which may write but not use the network. */
  holdSession(task: () => Promise<void>): Promise<void>;
}

function createLocalAccount({ user, isNewUser }: SignIn): LocalAccount {
  return {
    serverUser: user,
    pendingChanges: NO_PENDING_CHANGES,
    pushToken: null,
    syncCursor: null,
    clockOffsetMs: 0,
    isRestored: isNewUser,
    needsSetup: isNewUser,
  };
}

export function createSessionManager(context: Omit<SessionContext, 'session'>): SessionManager {
  const { platform, repositories, store, device, changes } = context;
  const { tokenStore, keyValueStore } = platform;
  const holdSession = pLimit(1);
  let currentConnection: Connection | null = null;

  /** Takes the session lock, then the write lock: the order in which `holdSession` tasks do. */
  function changeSession(change: () => Promise<void>) {
    return holdSession(() => store.runExclusive(change)).finally(() =>
      changes.emit(['session', 'settings', ...TABLE_NAMES]),
    );
  }

  function closeConnection() {
    currentConnection?.close();
    currentConnection = null;
  }

  async function clearOutsideDatabase() {
    await Promise.all([
      logFailure('clear token', () => tokenStore.clearToken()),
      logFailure('clear device', () => device.clear()),
      logFailure('clear upload schedule', () => clearUploadSchedule(keyValueStore)),
      logFailure('clear settings', () => clearDeviceSettings(keyValueStore)),
      logFailure('unregister push', () => platform.pushGateway.unregister()),
    ]);
  }

  async function eraseAccount() {
    closeConnection();
    await repositories.deleteAllRows();
    await clearOutsideDatabase();
  }

  function handleUnauthorized(error: ApiError, connection: Connection) {
    return changeSession(async () => {
      if (!connection.isOpen()) return;
      if (error.code === 'account_deleted') return eraseAccount();
      closeConnection();
      await tokenStore.clearToken();
      await logFailure('show notice', () => platform.notifications.show(SESSION_EXPIRED_NOTICE));
    });
  }

  async function loadConnection() {
    const token = (await repositories.account.getAccount()) && (await tokenStore.getToken());
    if (token) currentConnection ??= openConnection(platform, token, handleUnauthorized);
    return currentConnection;
  }

  return {
    holdSession,
    getConnection: async () => currentConnection ?? store.runExclusive(loadConnection),
    endSession: () => changeSession(eraseAccount),

    startSession: (signIn) =>
      changeSession(async () => {
        closeConnection();
        const account = await repositories.account.getAccount();
        if (account?.serverUser.id !== signIn.user.id) {
          if (account) await eraseAccount();
          await store.commit({ account: createLocalAccount(signIn) });
        }
        await tokenStore.setToken(signIn.token);
        await logFailure('activate device', () => device.activate());
      }),

    // The account row is the first-run marker: a new installation has none.
    async clearOrphanedState() {
      if (!(await repositories.account.getAccount())) await clearOutsideDatabase();
    },
  };
}
