import { describeAnalysis } from '../../domain/analysisNotice';
import { buildRecordLink } from '../../domain/deviceText';
import { formatContactName } from '../../domain/phoneNumber';
import type { Call } from '../../domain/records';
import type { RecordingFile } from '../../platform';
import type { ServiceContext } from '../context';
import type { SetupService } from '../types';
import { createCallImporter } from './callImport';
import { clearIntakeProgress, loadIntakeProgress, saveIntakeProgress } from './intakeProgress';
import { createRecordingScanner } from './recordingScan';
import { createReminderUpdater } from './reminders';
import { createSetupService } from './setupService';
import { createSnapshotWriter } from './snapshots';

/**
 * The use cases that read from the phone or write to it. On iOS, only reminders do anything.
 * `applyChanges`, `refreshAll` and `clear` are called under the write lock, so they never overlap.
 */
export interface DeviceServices {
  setup: SetupService;
  /** Starts following the call log from now on, unless it is followed already. */
  activate(): Promise<void>;
  /** Leaves each new call `pending`, `skipped`, `failed` or `uploading`. */
  importCalls(): Promise<void>;
  findRecording(call: Call): Promise<RecordingFile | null>;
  /** Updates the reminders, the widget and the snapshots of the callers that a write affected. */
  applyChanges(contactIds: (string | null)[]): Promise<void>;
  /** Updates everything that depends on the current time, time zone or locale. */
  refreshAll(): Promise<void>;
  notifyCallAnalyzed(call: Call): Promise<void>;
  /** Removes the snapshots, notifications and queued work of the signed-in account. */
  clear(): Promise<void>;
}

export function createDeviceServices(context: ServiceContext): DeviceServices {
  const { platform, repositories } = context;
  const { telephony, keyValueStore, notifications } = platform;
  const scanner = telephony && createRecordingScanner(context, telephony);
  const importCalls = telephony && scanner && createCallImporter(context, telephony, scanner);
  const snapshots = telephony && createSnapshotWriter(context, telephony);
  const updateReminders = createReminderUpdater(context);

  async function applyChanges(contactIds: (string | null)[]) {
    await Promise.all([
      updateReminders(),
      snapshots?.updateWidget(),
      snapshots?.updateOverlayPreferences(),
      snapshots?.updateCallers(contactIds.filter((id) => id !== null)),
    ]);
  }

  return {
    setup: createSetupService(context, scanner),
    applyChanges,
    importCalls: async () => importCalls?.(),
    findRecording: async (call) => scanner?.findRecording(call) ?? null,

    async activate() {
      if (!telephony) return;
      if (!(await loadIntakeProgress(keyValueStore))) {
        const nowMs = platform.clock.now().getTime();
        await saveIntakeProgress(keyValueStore, {
          signedInAtMs: nowMs,
          earlierRowIds: [],
          importedUntilMs: nowMs,
          recentScans: [],
        });
      }
      await telephony.backgroundScheduler.start();
    },

    async refreshAll() {
      await applyChanges([]);
      await snapshots?.updateOutdatedCallers();
    },

    async notifyCallAnalyzed(call) {
      const title = describeAnalysis(call.items);
      if (title === null) return;
      const contact = call.contactId ? await repositories.contacts.getById(call.contactId) : null;
      const { phoneRegion } = platform.getLocale();
      const caller = contact ? formatContactName(contact, phoneRegion) : 'an unknown number';
      await notifications.show({
        id: `call-${call.id}`,
        title,
        body: `From your call with ${caller}`,
        link: buildRecordLink('calls', call.id),
      });
    },

    async clear() {
      await Promise.all([
        telephony?.backgroundScheduler.stop(),
        clearIntakeProgress(keyValueStore),
        notifications.cancelAll(),
        snapshots?.clear(),
      ]);
    },
  };
}
