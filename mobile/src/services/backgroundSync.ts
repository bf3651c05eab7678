import { millisecondsInMinute } from 'date-fns/constants';
import { addPendingChanges } from '../domain/localAccount';
import { coalesceCalls } from '../utils/coalesceCalls';
import type { SessionContext } from './context';
import { logFailure } from './logFailure';
import type { SyncEngine } from './sync/syncEngine';
import { createUploadQueue } from './uploads/uploadQueue';

/** While the app is open. iOS has no background scheduler, and a push message may never come. */
const FOREGROUND_SYNC_INTERVAL_MS = 5 * millisecondsInMinute;

export function createBackgroundSync(context: SessionContext, syncEngine: SyncEngine) {
  const { platform, repositories, store, session, device } = context;
  const { telephony, connectivity, pushGateway } = platform;
  const uploadQueue = telephony && createUploadQueue(context, { syncEngine, telephony });

  async function isAccountRestored(): Promise<boolean> {
    return (await repositories.account.getAccount())?.isRestored ?? false;
  }

  /** Waits for the restore, or a new contact would overwrite the name that the user gave it. */
  function importCalls() {
    return session.holdSession(async () => {
      if (!(await isAccountRestored())) return;
      await device.activate();
      await device.importCalls();
    });
  }

  function refreshDevice() {
    return store.runExclusive(async () => {
      if (!(await isAccountRestored())) return;
      await device.refreshAll();
      const staleContactIds = await repositories.staleSnapshots.listContactIds();
      if (staleContactIds.length === 0) return;
      await device.applyChanges(staleContactIds);
      await repositories.staleSnapshots.clear();
    });
  }

  /** Queues a new or rotated push token for the next sync. */
  async function registerForPush() {
    const connection = await session.getConnection();
    const pushToken = connection && (await pushGateway.register());
    if (!pushToken) return;
    await store.runExclusive(async () => {
      if (!connection.isOpen()) return pushGateway.unregister();
      const account = await store.requireAccount();
      if (account.pushToken === pushToken && account.serverUser.pushToken !== null) return;
      const pendingAccount = addPendingChanges(account, { values: { pushToken } });
      await store.commit({ account: { ...pendingAccount, pushToken } });
    });
  }

  const updateRecords = coalesceCalls(async () => {
    await logFailure('register for push', registerForPush);
    const wasRestored = await isAccountRestored();
    if (!wasRestored) await syncEngine.syncNow();
    await logFailure('import calls', importCalls);
    await logFailure('skip excluded calls', async () => uploadQueue?.skipExcludedCalls());
    if (wasRestored) await syncEngine.syncNow();
    await logFailure('refresh device', refreshDevice);
  });

  /** Uploads have their own mutex, so that a long one does not delay the next import or sync. */
  async function runBackgroundSync() {
    await logFailure('update records', updateRecords);
    await logFailure('upload calls', async () => uploadQueue?.processQueue());
  }

  /** Resolves when the records are up to date. Uploads continue afterwards. */
  async function resumeSession() {
    await logFailure('update records', updateRecords);
    void logFailure('upload calls', async () => uploadQueue?.processQueue());
  }

  function start() {
    const interval = setInterval(runBackgroundSync, FOREGROUND_SYNC_INTERVAL_MS);
    const subscriptions = [
      platform.lifecycle.onForeground(runBackgroundSync),
      pushGateway.onMessage(runBackgroundSync),
      connectivity.onChange((isOnline) => {
        syncEngine.setOnline(isOnline);
        if (isOnline) void runBackgroundSync();
      }),
    ];
    void resumeSession();

    return () => {
      clearInterval(interval);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { runBackgroundSync, resumeSession, start };
}
