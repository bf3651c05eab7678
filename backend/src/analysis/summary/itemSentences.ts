import { parseISO } from 'date-fns/parseISO';
import type { Call } from '../extraction/call.js';
import {
  getWeekday,
  MINUTES_PER_HOUR,
  NOON,
  toLocalDateTime,
} from '../extraction/mentions/calendar.js';
import { capitalize } from '../extraction/text/spelling.js';
import { MONTHS, WEEKDAYS } from '../extraction/text/vocabulary.js';
import type { AnalysisItem } from '../types.js';

const MAX_LISTED_ITEMS = 3;

function formatClockTime(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR) % 12 || 12;
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour}${minuteText} ${minuteOfDay < NOON ? 'am' : 'pm'}`;
}

/** Dates are absolute, so that the summary is still true when it is read a week later. */
function formatWhen(instant: string, isAllDay: boolean | undefined, timeZone: string): string {
  const { date, minuteOfDay } = toLocalDateTime(instant, timeZone);
  const weekday = capitalize(WEEKDAYS[getWeekday(date) - 1] ?? '');
  const month = capitalize(MONTHS[parseISO(date).getMonth()] ?? '').slice(0, 3);
  const day = parseISO(date).getDate();
  const dayText = timeZone.startsWith('America/')
    ? `${weekday}, ${month} ${day}`
    : `${weekday} ${day} ${month}`;
  return isAllDay ? dayText : `${dayText} at ${formatClockTime(minuteOfDay)}`;
}

function getEventVerb({ kind, refersToExisting, needsConfirmation }: AnalysisItem): string {
  if (kind === 'event_cancel') return needsConfirmation ? 'possibly cancelled' : 'cancelled';
  if (kind === 'event_update') return needsConfirmation ? 'possibly moved to' : 'moved to';
  if (needsConfirmation) return 'possibly on';
  return refersToExisting ? 'confirmed for' : 'set for';
}

function describeEvent(item: AnalysisItem, call: Call): string {
  const { title, startAt, allDay, location } = item;
  const when = startAt ? ` ${formatWhen(startAt, allDay, call.timeZone)}` : '';
  const where =
    location && !title.toLowerCase().includes(location.toLowerCase()) ? ` (${location})` : '';
  return `${title} ${getEventVerb(item)}${when}${where}`;
}

function describeTask({ title, dueAt, allDay }: AnalysisItem, call: Call): string {
  const action = title.charAt(0).toLowerCase() + title.slice(1);
  return dueAt ? `${action} by ${formatWhen(dueAt, allDay, call.timeZone)}` : action;
}

function joinDescriptions(descriptions: string[]): string {
  const omittedCount = descriptions.length - MAX_LISTED_ITEMS;
  const parts = descriptions.slice(0, MAX_LISTED_ITEMS);
  return `${[...parts, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('; ')}.`;
}

/** Returns one sentence about the events in `items`, or an empty string. */
export function describeEvents(items: AnalysisItem[], call: Call): string {
  const events = items.filter(({ kind }) => kind !== 'task');
  return events.length > 0 ? joinDescriptions(events.map((item) => describeEvent(item, call))) : '';
}

/** Returns one sentence about the tasks in `items`, or an empty string. */
export function describeTasks(items: AnalysisItem[], call: Call): string {
  const tasks = items.filter(({ kind }) => kind === 'task');
  return tasks.length > 0
    ? `To do: ${joinDescriptions(tasks.map((item) => describeTask(item, call)))}`
    : '';
}
