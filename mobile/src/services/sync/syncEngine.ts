import { ApiError } from '../../api/apiError';
import { countPendingChanges } from '../../domain/localAccount';
import { getReconnectionDueTime, getRetryDelayMs, isRetryDue } from '../../domain/retrySchedule';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { logError } from '../../utils/logError';
import type { Connection } from '../account/connection';
import type { SessionContext } from '../context';
import { logFailure } from '../logFailure';
import type { SyncService, SyncStatus } from '../types';
import { pullChanges } from './pull';
import { type PushFailures, pushRecords, pushUserChanges } from './push';

const UNEXPECTED_ERROR_MESSAGE = 'Your changes could not be synced. They are safe on this phone.';

export class OfflineError extends Error {
  override name = 'OfflineError';
}

export interface SyncEngine extends SyncService {
  /** Like `syncNow`, but rejects when the sync did not complete. */
  syncOrThrow(): Promise<PushFailures>;
  setOnline(isOnline: boolean): void;
}

export function createSyncEngine(context: SessionContext, isInitiallyOnline: boolean): SyncEngine {
  const { platform, repositories, store, session, changes } = context;
  let status: SyncStatus = { isOnline: isInitiallyOnline, isSyncing: false, errorMessage: null };
  let failureCount = 0;
  let retryDueAtMs = 0;

  function updateStatus(values: Partial<SyncStatus>) {
    const nextStatus = { ...status, ...values };
    if (JSON.stringify(nextStatus) === JSON.stringify(status)) return;
    status = nextStatus;
    changes.emit(['sync']);
  }

  async function checkOnline(): Promise<boolean> {
    updateStatus({ isOnline: await platform.connectivity.isOnline() });
    return status.isOnline;
  }

  /** Has the system run a sync later, even if the app is closed by then. */
  function scheduleSync(connection: Connection, dueAtMs: number) {
    return store.runExclusive(async () => {
      const account = connection.isOpen() && (await repositories.account.getAccount());
      if (!account) return;
      const unsyncedCount =
        countPendingChanges(account.pendingChanges) + (await repositories.countUnsyncedRecords());
      if (unsyncedCount === 0 && account.isRestored) return;
      await platform.telephony?.backgroundScheduler.scheduleRun(dueAtMs, { requiresNetwork: true });
    });
  }

  async function reportFailure(connection: Connection, error: unknown) {
    if (!connection.isOpen()) return;
    if (error instanceof OfflineError || !(await checkOnline())) {
      return scheduleSync(connection, getReconnectionDueTime(platform.clock.now()));
    }
    if (!(error instanceof ApiError)) logError('Sync failed', error);
    updateStatus({
      errorMessage: error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE,
    });

    if (!(error instanceof ApiError && error.isRetryable)) return;
    const nowMs = platform.clock.now().getTime();
    if (isRetryDue(retryDueAtMs, nowMs)) {
      failureCount += 1;
      retryDueAtMs = nowMs + getRetryDelayMs(failureCount, error.retryAfterSec);
    }
    await scheduleSync(connection, retryDueAtMs);
  }

  async function exchangeChanges(connection: Connection): Promise<PushFailures> {
    const recordFailures = await pushRecords(context, connection);
    await pullChanges(context, connection);
    return new Map([...recordFailures, ...(await pushUserChanges(context, connection))]);
  }

  const syncOrThrow = coalesceCalls(async (): Promise<PushFailures> => {
    const connection = await session.getConnection();
    if (!connection) throw new Error('Cannot sync without a session');
    try {
      if (!(await checkOnline())) throw new OfflineError('Cannot sync while offline');
      updateStatus({ isSyncing: true });
      const failures = await exchangeChanges(connection);
      const [firstError] = failures.values();
      if (firstError) {
        await reportFailure(connection, firstError);
      } else {
        failureCount = 0;
        retryDueAtMs = 0;
        updateStatus({ errorMessage: null });
      }
      return failures;
    } catch (error) {
      await logFailure('schedule sync', () => reportFailure(connection, error));
      throw error;
    } finally {
      updateStatus({ isSyncing: false });
    }
  });

  // An error of one session must not be shown in the next.
  changes.subscribe((topics) => {
    if (topics.includes('session')) updateStatus({ errorMessage: null });
  });

  return {
    syncOrThrow,
    getSyncStatus: () => status,
    setOnline: (isOnline) => updateStatus({ isOnline }),
    async syncNow() {
      await syncOrThrow().catch(() => {});
    },
  };
}
