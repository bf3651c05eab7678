import { subMilliseconds } from 'date-fns';
import { listCallerHistories } from '../../database/callerHistoryQuery';
import { buildCallerSnapshot } from '../../domain/callerSnapshot';
import type { Contact } from '../../domain/records';
import {
  buildWidgetSnapshot,
  getWidgetRange,
  WIDGET_TASK_COUNT,
} from '../../domain/widgetSnapshot';
import type { Telephony } from '../../platform';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { ServiceContext } from '../context';

const FORMAT_STORAGE_KEY = 'callerSnapshotFormat';
const CONTACTS_PER_BATCH = 200;

export function createSnapshotWriter(context: ServiceContext, telephony: Telephony) {
  const { platform, repositories, getSettings } = context;
  const { clock, keyValueStore } = platform;

  async function saveCallerSnapshots(contacts: Contact[]): Promise<void> {
    const now = clock.now();
    const locale = platform.getLocale();
    const liveContacts = contacts.filter((contact) => !contact.deleted);
    for (const batch of splitIntoChunks(liveContacts, CONTACTS_PER_BATCH)) {
      const histories = await listCallerHistories(repositories, batch, now);
      await telephony.callerOverlay.saveSnapshots(
        histories.map((history) => buildCallerSnapshot(history, now, locale)),
      );
    }
  }

  return {
    async updateCallers(contactIds: string[]): Promise<void> {
      await saveCallerSnapshots(await repositories.contacts.listByIds(contactIds));
    },

    /** Rewrites every caller snapshot if there are none, or if their dates would now read wrong. */
    async updateOutdatedCallers(): Promise<void> {
      const format = JSON.stringify([
        clock.getTimeZone(),
        // Hermes keeps the old offset after a zone change, until its process restarts.
        clock.now().getTimezoneOffset(),
        clock.now().getFullYear(),
        platform.getLocale(),
      ]);
      if ((await keyValueStore.getItem(FORMAT_STORAGE_KEY)) === format) return;
      await saveCallerSnapshots(await repositories.contacts.select('WHERE deleted = 0'));
      await keyValueStore.setItem(FORMAT_STORAGE_KEY, format);
    },

    async updateOverlayPreferences(): Promise<void> {
      const { showsDetailsWhenLocked, textScale } = await getSettings();
      await telephony.callerOverlay.savePreferences({ showsDetailsWhenLocked, textScale });
    },

    async updateWidget(): Promise<void> {
      const now = clock.now();
      const { from, to } = getWidgetRange(now);
      const [events, dueTasks, firstOpenTasks] = await Promise.all([
        repositories.events.listUnfinished(now, to),
        repositories.tasks.listOpen({ dueAfter: subMilliseconds(from, 1), dueBefore: to }),
        repositories.tasks.listOpen({ limit: WIDGET_TASK_COUNT }),
      ]);
      await telephony.widget.saveSnapshot(
        buildWidgetSnapshot({ events, dueTasks, firstOpenTasks }, now, platform.getLocale()),
      );
    },

    async clear(): Promise<void> {
      await keyValueStore.removeItem(FORMAT_STORAGE_KEY);
      await Promise.all([telephony.callerOverlay.clear(), telephony.widget.clear()]);
    },
  };
}
