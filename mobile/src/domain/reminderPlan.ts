import type { LocaleSettings, ScheduledNotification } from '../platform';
import { formatDay, formatDayAndTime } from './dateFormat';
import { buildRecordLink, joinDetails } from './deviceText';
import { formatContactName } from './phoneNumber';
import type { CalendarEvent, Task, WithContact } from './records';

/** Android allows an app 500 alarms, and iOS 64. Each update schedules the next ones. */
export const MAX_SCHEDULED_REMINDER_COUNT = 50;
/** The system refuses a time that has passed by the moment that it receives the request. */
const MIN_LEAD_TIME_MS = 1000;

export interface ReminderChanges {
  cancelledIds: string[];
  scheduled: ScheduledNotification[];
}

/** Returns null when `event` needs no reminder. The text is worded for the moment that it fires. */
export function buildEventReminder(
  event: CalendarEvent,
  locale: LocaleSettings,
): ScheduledNotification | null {
  if (event.deleted || event.status !== 'scheduled' || event.reminderMin === null) return null;
  const fireAt = new Date(Date.parse(event.startAt) - event.reminderMin * 60_000);
  const formatStart = event.allDay ? formatDay : formatDayAndTime;
  return {
    id: `event-${event.id}`,
    title: event.title,
    body: joinDetails(formatStart(event.startAt, fireAt, locale), event.location),
    link: buildRecordLink('events', event.id),
    fireAtMs: fireAt.getTime(),
  };
}

export function buildTaskReminder(
  task: WithContact<Task>,
  locale: LocaleSettings,
): ScheduledNotification | null {
  if (task.deleted || task.done || task.dueAt === null) return null;
  const contactName = task.contact && formatContactName(task.contact, locale.phoneRegion);
  return {
    id: `task-${task.id}`,
    title: task.title,
    body: joinDetails(task.allDay ? 'Due today' : 'Due now', contactName),
    link: buildRecordLink('tasks', task.id),
    fireAtMs: Date.parse(task.dueAt),
  };
}

function isSameReminder(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id &&
    first.fireAtMs === second.fireAtMs &&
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
  // An inexact alarm fires late. Cancelling one that is due would lose its reminder.
  const dueReminders = reminders.filter(({ fireAtMs }) => fireAtMs <= nowMs + MIN_LEAD_TIME_MS);
  const isKept = (old: ScheduledNotification) =>
    nextReminders.some((reminder) => reminder.id === old.id) ||
    dueReminders.some((reminder) => isSameReminder(reminder, old));

  return {
    cancelledIds: existing.filter((old) => !isKept(old)).map((old) => old.id),
    scheduled: nextReminders.filter((next) => !existing.some((old) => isSameReminder(next, old))),
  };
}
