import type { LocaleSettings, ScheduledNotification } from '../platform';
import { formatDay, formatDayAndTime } from './dateFormat';
import { buildRecordLink, joinDetails } from './deviceText';
import { formatContactName } from './phoneNumber';
import type { Instant } from './records';

/** Android allows an app 500 alarms, and iOS 64. Each update schedules the next ones. */
export const MAX_SCHEDULED_REMINDER_COUNT = 50;
/** The system refuses a time that has passed by the moment that it receives the request. */
const MIN_LEAD_TIME_MS = 1000;

export interface ReminderChanges {
  cancelledIds: string[];
  scheduled: ScheduledNotification[];
}

/** A scheduled event with a reminder, or an open task with a due date. */
export interface ReminderSource {
  collection: 'events' | 'tasks';
  id: string;
  title: string;
  remindAt: Instant;
  /** A task's due date. */
  startAt: Instant;
  allDay: 0 | 1;
  /** Only an event has a location, and only a task has its contact's fields. */
  location: string | null;
  phoneE164: string | null;
  displayName: string | null;
}

function describeEvent(event: ReminderSource, locale: LocaleSettings): string {
  const formatStart = event.allDay ? formatDay : formatDayAndTime;
  return joinDetails(formatStart(event.startAt, new Date(event.remindAt), locale), event.location);
}

function describeTask(task: ReminderSource, locale: LocaleSettings): string {
  const { phoneE164, displayName } = task;
  const contactName =
    phoneE164 && formatContactName({ phoneE164, displayName }, locale.phoneRegion);
  return joinDetails(task.allDay ? 'Due today' : 'Due now', contactName);
}

/** The text is worded for the moment at which the reminder fires. */
export function buildReminder(
  source: ReminderSource,
  locale: LocaleSettings,
): ScheduledNotification {
  const { collection, id, title, remindAt } = source;
  return {
    id: `${collection}-${id}`,
    title,
    body: collection === 'events' ? describeEvent(source, locale) : describeTask(source, locale),
    link: buildRecordLink(collection, id),
    fireAtMs: Date.parse(remindAt),
  };
}

function isSameReminder(first: ScheduledNotification, second?: ScheduledNotification): boolean {
  return (
    first.fireAtMs === second?.fireAtMs &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Returns the nearest reminders that can still be scheduled, in time order. */
export function selectNextReminders(
  reminders: ScheduledNotification[],
  nowMs: number,
): ScheduledNotification[] {
  return reminders
    .filter((reminder) => reminder.fireAtMs > nowMs + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}

/** Returns the changes that turn the system's `existing` reminders into the nearest `reminders`. */
export function planReminderChanges(
  reminders: ScheduledNotification[],
  existing: ScheduledNotification[],
  nowMs: number,
): ReminderChanges {
  const nextReminders = selectNextReminders(reminders, nowMs);
  const existingById = new Map(existing.map((reminder) => [reminder.id, reminder]));
  const isScheduled = (reminder: ScheduledNotification) =>
    isSameReminder(reminder, existingById.get(reminder.id));
  // An inexact alarm fires late. Cancelling one that is due would lose its reminder.
  const dueReminders = reminders.filter(
    (reminder) => reminder.fireAtMs <= nowMs + MIN_LEAD_TIME_MS && isScheduled(reminder),
  );
  const keptIds = new Set([...nextReminders, ...dueReminders].map(({ id }) => id));

  return {
    cancelledIds: [...existingById.keys()].filter((id) => !keptIds.has(id)),
    scheduled: nextReminders.filter((reminder) => !isScheduled(reminder)),
  };
}
