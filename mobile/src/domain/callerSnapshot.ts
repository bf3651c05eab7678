import { differenceInCalendarDays, getDate } from 'date-fns';
import type { LocaleSettings } from '../platform';
import {
  formatEventTime,
  formatMonthAndDay,
  formatShortDate,
  formatTime,
  formatWeekday,
} from './dateFormat';
import { buildRecordLink, joinDetails } from './deviceText';
import { formatContactName, formatPhoneNumber } from './phoneNumber';
import type { CalendarEvent, Contact, Instant, Task } from './records';
import { getEventEnd, getTaskOverdueTime } from './schedule';
import type { CallerEventRow, CallerSnapshot, CallerTaskRow } from './snapshots';

/** The overlay shows 3 events. The others replace them as they expire. */
const MAX_EVENT_ROW_COUNT = 20;
const MAX_TASK_ROW_COUNT = 3;

export interface CallerHistory {
  contact: Contact;
  /** In time order. */
  upcomingEvents: CalendarEvent[];
  /** By due date. */
  openTasks: Task[];
  lastCall: { startedAt: Instant; summary: string } | null;
}

function buildEventRow(event: CalendarEvent, now: Date, locale: LocaleSettings): CallerEventRow {
  const time = formatEventTime(event, locale);
  // The date tile has no month, which is clear enough only within a week.
  const isWithinWeek = differenceInCalendarDays(event.startAt, now) < 7;
  const when = isWithinWeek ? time : `${formatMonthAndDay(event.startAt, locale)}, ${time}`;
  return {
    weekday: formatWeekday(event.startAt),
    dayOfMonth: String(getDate(event.startAt)),
    startAtMs: Date.parse(event.startAt),
    title: event.title,
    detail: joinDetails(when, event.location),
    expiresAtMs: getEventEnd(event).getTime(),
  };
}

function buildTaskRow(task: Task, now: Date, locale: LocaleSettings): CallerTaskRow {
  if (task.dueAt === null) return { title: task.title, due: null, overdueAtMs: null };
  const timeSuffix = task.allDay ? '' : `, ${formatTime(task.dueAt, locale)}`;
  return {
    title: task.title,
    due: {
      atMs: Date.parse(task.dueAt),
      sameDayText: `Due today${timeSuffix}`,
      otherDayText: `Due ${formatShortDate(task.dueAt, now, locale)}${timeSuffix}`,
    },
    overdueAtMs: getTaskOverdueTime(task)?.getTime() ?? null,
  };
}

function buildLastCall(
  { startedAt, summary }: NonNullable<CallerHistory['lastCall']>,
  now: Date,
  locale: LocaleSettings,
): CallerSnapshot['lastCall'] {
  const time = formatTime(startedAt, locale);
  return {
    heading: {
      atMs: Date.parse(startedAt),
      sameDayText: `Last call · Today, ${time}`,
      otherDayText: `Last call · ${formatShortDate(startedAt, now, locale)}, ${time}`,
    },
    summary,
  };
}

export function buildCallerSnapshot(
  { contact, upcomingEvents, openTasks, lastCall }: CallerHistory,
  now: Date,
  locale: LocaleSettings,
): CallerSnapshot {
  const events = upcomingEvents.slice(0, MAX_EVENT_ROW_COUNT);
  return {
    phoneE164: contact.phoneE164,
    title: formatContactName(contact, locale.phoneRegion),
    subtitle: contact.displayName && formatPhoneNumber(contact.phoneE164, locale.phoneRegion),
    link: buildRecordLink('contacts', contact.id),
    events: events.map((event) => buildEventRow(event, now, locale)),
    omittedEventCount: upcomingEvents.length - events.length,
    tasks: openTasks.slice(0, MAX_TASK_ROW_COUNT).map((task) => buildTaskRow(task, now, locale)),
    openTaskCount: openTasks.length,
    lastCall: lastCall && buildLastCall(lastCall, now, locale),
  };
}
