import { requiresStorageAccess } from '../../domain/callIntake';
import type { Call } from '../../domain/records';
import { getReconnectionDueTime, isRetryDue } from '../../domain/retrySchedule';
import type { Telephony } from '../../platform';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { Connection } from '../account/connection';
import { isContactExcluded } from '../calls/callRules';
import type { SessionContext } from '../context';
import type { SyncEngine } from '../sync/syncEngine';
import { attemptUpload } from './uploadAttempt';
import { clearUploadSchedule, loadScheduleEntry } from './uploadSchedule';

export interface UploadQueue {
  skipExcludedCalls(): Promise<void>;
  /** Attempts each due upload once, oldest call first, and schedules the next run. */
  processQueue(): Promise<void>;
}

export function createUploadQueue(
  context: SessionContext,
  { syncEngine, telephony }: { syncEngine: SyncEngine; telephony: Telephony },
): UploadQueue {
  const { platform, repositories, store, session } = context;
  const { backgroundScheduler, recordings } = telephony;

  function skipExcludedCalls() {
    return context.write(
      async () => {
        const calls: Call[] = [];
        for (const call of await repositories.calls.listQueued()) {
          if (await isContactExcluded(context, call.contactId)) {
            calls.push({ ...call, status: 'skipped', failReason: 'excluded' });
          }
        }
        return { calls };
      },
      { isBookkeeping: true },
    );
  }

  /** Without storage access, only files from a picker can be read. The others stay queued. */
  async function listReadableUploads() {
    const canReadStorage = await platform.permissions.isGranted('recordings');
    const calls = (await repositories.calls.listQueued()).filter(
      (call) => canReadStorage || !requiresStorageAccess(call),
    );
    return Promise.all(
      calls.map(async ({ id }) => ({
        callId: id,
        ...(await loadScheduleEntry(platform.keyValueStore, id)),
      })),
    );
  }

  async function uploadCalls(connection: Connection, callIds: string[]) {
    for (const callId of callIds) {
      if (!connection.isOpen() || !(await platform.connectivity.isOnline())) return;
      await attemptUpload({ context, connection, syncEngine, recordings, callId });
    }
  }

  /** JavaScript timers do not run in the background, so the system wakes the app instead. */
  function scheduleNextRun(connection: Connection) {
    return store.runExclusive(async () => {
      if (!connection.isOpen()) return;
      if ((await repositories.calls.listQueued()).length === 0) {
        return clearUploadSchedule(platform.keyValueStore);
      }
      const dueTimes = (await listReadableUploads()).map(({ dueAtMs }) => dueAtMs);
      if (dueTimes.length === 0) return;
      const dueAtMs = Math.max(Math.min(...dueTimes), getReconnectionDueTime(platform.clock.now()));
      await backgroundScheduler.scheduleRun(dueAtMs, { requiresNetwork: true });
    });
  }

  const processQueue = coalesceCalls(async () => {
    const connection = await session.getConnection();
    if (!connection) return;
    const nowMs = platform.clock.now().getTime();
    const dueCallIds = (await listReadableUploads())
      .filter(({ dueAtMs }) => isRetryDue(dueAtMs, nowMs))
      .map(({ callId }) => callId);
    if (dueCallIds.length > 0 && (await platform.connectivity.isOnline())) {
      await backgroundScheduler.keepAlive(() => uploadCalls(connection, dueCallIds));
      await skipExcludedCalls();
      await syncEngine.syncNow();
    }
    await scheduleNextRun(connection);
  });

  return { skipExcludedCalls, processQueue };
}
