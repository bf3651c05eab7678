import { addDays, addMinutes, set, startOfDay } from 'date-fns';
import type { CalendarEvent, Instant, Task } from './records';

export type EventTime = Pick<CalendarEvent, 'startAt' | 'endAt' | 'allDay'>;
export type TaskTime = Pick<Task, 'dueAt' | 'allDay'>;

/** An all-day event or task is stored at this local hour, which is also when it reminds. */
const ALL_DAY_HOUR = 9;
/** The assumed length of an event without `endAt`. */
export const DEFAULT_EVENT_DURATION_MIN = 60;
export const REMINDER_OFFSETS_MIN = [null, 10, 30, 60, 1440] as const;

export function getAllDayTime(day: Date): Date {
  return set(day, { hours: ALL_DAY_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
}

/** Returns `instant` as it is stored: in UTC, and at `ALL_DAY_HOUR` when `allDay` is true. */
export function normalizeTime(instant: string, allDay: boolean): Instant {
  const time = new Date(instant);
  return (allDay ? getAllDayTime(time) : time).toISOString();
}

function getStartOfNextDay(instant: string): Date {
  return addDays(startOfDay(new Date(instant)), 1);
}

/** Returns the instant from which `event` is over. */
export function getEventEnd(event: EventTime): Date {
  if (event.allDay) return getStartOfNextDay(event.endAt ?? event.startAt);
  if (event.endAt) return new Date(event.endAt);
  return addMinutes(new Date(event.startAt), DEFAULT_EVENT_DURATION_MIN);
}

export function isEventOver(event: EventTime, now: Date): boolean {
  return getEventEnd(event) <= now;
}

/** The stored status is never `past`: that would rewrite and sync every event as it ends. */
export function getEventStatus(
  event: EventTime & Pick<CalendarEvent, 'status'>,
  now: Date,
): CalendarEvent['status'] {
  return event.status === 'scheduled' && isEventOver(event, now) ? 'past' : event.status;
}

/** Compares days when `allDay` is true, so that today is not past after 09:00. */
export function isTimePast(instant: string, allDay: boolean, now: Date): boolean {
  return allDay ? getStartOfNextDay(instant) <= now : new Date(instant) < now;
}

/** Returns the instant from which `task` is overdue, or null when it has no due date. */
export function getTaskOverdueTime({ dueAt, allDay }: TaskTime): Date | null {
  if (dueAt === null) return null;
  return allDay ? getStartOfNextDay(dueAt) : new Date(dueAt);
}

export function isTaskOverdue(task: TaskTime & Pick<Task, 'done'>, now: Date): boolean {
  return !task.done && task.dueAt !== null && isTimePast(task.dueAt, task.allDay, now);
}

/** An all-day event has no fixed time, so it overlaps nothing. */
export function doEventsOverlap(first: EventTime, second: EventTime): boolean {
  if (first.allDay || second.allDay) return false;
  return (
    new Date(first.startAt) < getEventEnd(second) && new Date(second.startAt) < getEventEnd(first)
  );
}
