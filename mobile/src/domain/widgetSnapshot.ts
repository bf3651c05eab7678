import { addDays, differenceInCalendarDays, startOfDay } from 'date-fns';
import type { LocaleSettings } from '../platform';
import {
  formatEventTime,
  formatLongDate,
  formatMonthAndDay,
  formatTime,
  formatWeekday,
} from './dateFormat';
import type { CalendarEvent, Task } from './records';
import { getEventEnd, getTaskOverdueTime } from './schedule';
import type { WidgetDay, WidgetEventRow, WidgetSnapshot, WidgetTaskRow } from './snapshots';

/** The widget stays correct for this many days without the app running. */
const DAY_COUNT = 4;
export const WIDGET_TASK_COUNT = 3;

export interface WidgetSource {
  /** Scheduled events that are not over and start before the range's end, in time order. */
  events: CalendarEvent[];
  /** Open tasks that are due in the range, by due date. */
  dueTasks: Task[];
  /** The first `WIDGET_TASK_COUNT` of all open tasks, by due date. */
  firstOpenTasks: Task[];
}

export function getWidgetRange(now: Date): { from: Date; to: Date } {
  const from = startOfDay(now);
  return { from, to: addDays(from, DAY_COUNT) };
}

function buildEventRow(event: CalendarEvent, day: Date, locale: LocaleSettings): WidgetEventRow {
  const continuesFromEarlierDay = !event.allDay && new Date(event.startAt) < day;
  return {
    label: continuesFromEarlierDay ? 'Ongoing' : formatEventTime(event, locale),
    title: event.title,
    expiresAtMs: getEventEnd(event).getTime(),
  };
}

function formatTaskLabel({ dueAt, allDay }: Task, day: Date, locale: LocaleSettings): string {
  if (dueAt === null) return 'Anytime';
  const dayCount = differenceInCalendarDays(dueAt, day);
  if (dayCount === 0) return allDay ? 'Today' : formatTime(dueAt, locale);
  return dayCount < 7 ? formatWeekday(dueAt) : formatMonthAndDay(dueAt, locale);
}

function buildDay(source: WidgetSource, day: Date, locale: LocaleSettings): WidgetDay {
  const nextDay = addDays(day, 1);
  const [from, to] = [day.toISOString(), nextDay.toISOString()];
  const isDueThisDay = ({ dueAt }: Task) => dueAt !== null && dueAt >= from && dueAt < to;
  const buildTaskRow = (task: Task): WidgetTaskRow => ({
    label: formatTaskLabel(task, day, locale),
    title: task.title,
    isDueThisDay: isDueThisDay(task),
    overdueAtMs: getTaskOverdueTime(task)?.getTime() ?? null,
  });

  // The day's own tasks take their rows first, so that old overdue tasks cannot hide them.
  const tasks = [
    ...source.dueTasks.filter(isDueThisDay),
    ...source.firstOpenTasks.filter((task) => !isDueThisDay(task)),
  ].slice(0, WIDGET_TASK_COUNT);
  const isOverdue = ({ dueAt }: Task) => dueAt !== null && dueAt < from;

  return {
    startAtMs: day.getTime(),
    endAtMs: nextDay.getTime(),
    title: formatLongDate(day, locale),
    events: source.events
      .filter((event) => event.startAt < to && getEventEnd(event) > day)
      .map((event) => buildEventRow(event, day, locale)),
    tasks: [...tasks.filter(isOverdue), ...tasks.filter((task) => !isOverdue(task))].map(
      buildTaskRow,
    ),
  };
}

export function buildWidgetSnapshot(
  source: WidgetSource,
  now: Date,
  locale: LocaleSettings,
): WidgetSnapshot {
  const { from } = getWidgetRange(now);
  return {
    days: Array.from({ length: DAY_COUNT }, (_, index) =>
      buildDay(source, addDays(from, index), locale),
    ),
  };
}
