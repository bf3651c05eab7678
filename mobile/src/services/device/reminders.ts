import { subHours } from 'date-fns';
import { listReminderSources } from '../../database/reminderQuery';
import {
  buildReminder,
  MAX_SCHEDULED_REMINDER_COUNT,
  planReminderChanges,
  selectNextReminders,
} from '../../domain/reminderPlan';
import type { ScheduledNotification } from '../../platform';
import type { ServiceContext } from '../context';

/** Android can delay an inexact alarm by this much. */
const MAX_ALARM_DELAY_HOURS = 1;
/** Leaves room for the reminders that were due within the delay. */
const QUERY_LIMIT = MAX_SCHEDULED_REMINDER_COUNT + 25;

export function createReminderUpdater({ platform }: ServiceContext) {
  const { notifications, clock } = platform;
  /** The UTC offset when this process last scheduled every reminder. */
  let scheduledUtcOffsetMin: number | null = null;

  async function listReminders(now: Date): Promise<ScheduledNotification[]> {
    const dueAfter = subHours(now, MAX_ALARM_DELAY_HOURS);
    const sources = await listReminderSources(platform.database, dueAfter, QUERY_LIMIT);
    const locale = platform.getLocale();
    return sources.map((source) => buildReminder(source, locale));
  }

  return async function updateReminders(): Promise<void> {
    const [reminders, existing] = await Promise.all([
      listReminders(clock.now()),
      notifications.listScheduled(),
    ]);
    const now = clock.now();
    const { cancelledIds, scheduled } = planReminderChanges(reminders, existing, now.getTime());
    // A force stop removes the app's alarms but leaves them listed, so a new process renews them.
    const renewsAll = scheduledUtcOffsetMin !== now.getTimezoneOffset();

    if (cancelledIds.length > 0) await notifications.cancel(cancelledIds);
    const toSchedule = renewsAll ? selectNextReminders(reminders, now.getTime()) : scheduled;
    await Promise.all(toSchedule.map((reminder) => notifications.schedule(reminder)));
    scheduledUtcOffsetMin = now.getTimezoneOffset();
  };
}
