import { differenceInCalendarDays, format, isSameDay, isSameYear } from 'date-fns';
import type { LocaleSettings } from '../platform';
import type { CalendarEvent, Instant, Task } from './records';

// The app's text is English, so day and month names are too. The phone's region decides their
// order and the first weekday. date-fns does the formatting because an Intl.DateTimeFormat is slow
// to create on Hermes, and a cached one keeps the time zone that it was created in.

type DateInput = Date | Instant;

const MONTH_FIRST_REGIONS = new Set('US CA PH PR CN HK HU JP KR TW'.split(' '));
const SUNDAY_FIRST_REGIONS = new Set(
  'US CA PH PR BR CO HK ID IL IN JP KE KR MX PE PK SA SG TH TW ZA'.split(' '),
);
const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function getRegion({ languageTag, phoneRegion }: LocaleSettings): string {
  return /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? phoneRegion;
}

function isMonthFirst(locale: LocaleSettings): boolean {
  return MONTH_FIRST_REGIONS.has(getRegion(locale));
}

function getAdjacentDayName(date: DateInput, now: Date): string | undefined {
  return ADJACENT_DAY_NAMES[differenceInCalendarDays(date, now)];
}

/** 0 for Sunday, 1 for Monday. */
export function getFirstWeekday(locale: LocaleSettings): 0 | 1 {
  return SUNDAY_FIRST_REGIONS.has(getRegion(locale)) ? 0 : 1;
}

/** "11:30" and "AM", for layouts that style them apart. `period` is null on a 24-hour clock. */
export function formatTimeParts(
  date: DateInput,
  locale: LocaleSettings,
): { time: string; period: string | null } {
  return locale.uses24HourClock
    ? { time: format(date, 'HH:mm'), period: null }
    : { time: format(date, 'h:mm'), period: format(date, 'a') };
}

/** "2:00 PM" or "14:00". */
export function formatTime(date: DateInput, locale: LocaleSettings): string {
  return format(date, locale.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "Tue" or "Tuesday". */
export function formatWeekday(date: DateInput, width: 'short' | 'long' = 'short'): string {
  return format(date, width === 'short' ? 'EEE' : 'EEEE');
}

/** "January". */
export function formatMonth(date: DateInput): string {
  return format(date, 'MMMM');
}

/** "12 Jan" or "Jan 12". */
export function formatMonthAndDay(date: DateInput, locale: LocaleSettings): string {
  return format(date, isMonthFirst(locale) ? 'MMM d' : 'd MMM');
}

/** "Tue 12 Jan" or "Tue, Jan 12", with the year when it is not that of `now`. */
export function formatShortDate(date: DateInput, now: Date, locale: LocaleSettings): string {
  if (isSameYear(date, now)) {
    return format(date, isMonthFirst(locale) ? 'EEE, MMM d' : 'EEE d MMM');
  }
  return format(date, isMonthFirst(locale) ? 'EEE, MMM d, y' : 'EEE d MMM y');
}

/** "Tuesday 12 January" or "Tuesday, January 12". */
export function formatLongDate(date: DateInput, locale: LocaleSettings): string {
  return format(date, isMonthFirst(locale) ? 'EEEE, MMMM d' : 'EEEE d MMMM');
}

/** "Fri 15 Jan, 2:00 PM". For text that is stored, and must stay true on later days. */
export function formatDateAndTime(date: DateInput, now: Date, locale: LocaleSettings): string {
  return `${formatShortDate(date, now, locale)}, ${formatTime(date, locale)}`;
}

/** "Yesterday", "Today", "Tomorrow" or "Fri 15 Jan". */
export function formatDay(date: DateInput, now: Date, locale: LocaleSettings): string {
  return getAdjacentDayName(date, now) ?? formatShortDate(date, now, locale);
}

/** "Today, 9:12 AM" or "Fri 8 Jan, 3:30 PM". */
export function formatDayAndTime(date: DateInput, now: Date, locale: LocaleSettings): string {
  return `${formatDay(date, now, locale)}, ${formatTime(date, locale)}`;
}

/** "Today, Tuesday 12" or "Friday 15 January". */
export function formatDayHeading(date: DateInput, now: Date, locale: LocaleSettings): string {
  const dayName = getAdjacentDayName(date, now);
  return dayName ? `${dayName}, ${format(date, 'EEEE d')}` : formatLongDate(date, locale);
}

/** "10:42 AM" on the day of `now`, else "Yesterday" or "Fri 8 Jan". */
export function formatTimeOrDay(date: DateInput, now: Date, locale: LocaleSettings): string {
  return isSameDay(date, now) ? formatTime(date, locale) : formatDay(date, now, locale);
}

/** "2:00 PM" or "All day". */
export function formatEventTime(
  event: Pick<CalendarEvent, 'startAt' | 'allDay'>,
  locale: LocaleSettings,
): string {
  return event.allDay ? 'All day' : formatTime(event.startAt, locale);
}

/** "Today, 11:15 AM", "Tomorrow" for an all-day task, or "No due date". */
export function formatDueDate(
  { dueAt, allDay }: Pick<Task, 'dueAt' | 'allDay'>,
  now: Date,
  locale: LocaleSettings,
): string {
  if (dueAt === null) return 'No due date';
  return allDay ? formatDay(dueAt, now, locale) : formatDayAndTime(dueAt, now, locale);
}

/** "10 min", "1 h", "1 h 30 min" or "1 day". */
export function formatMinutes(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  const parts = [];
  if (days > 0) parts.push(days === 1 ? '1 day' : `${days} days`);
  if (hours > 0) parts.push(`${hours} h`);
  if (minutes > 0 || parts.length === 0) parts.push(`${minutes} min`);
  return parts.join(' ');
}

/** "45 s", "4 min" or "1 h 5 min". */
export function formatDuration(durationSec: number): string {
  return durationSec < 60 ? `${durationSec} s` : formatMinutes(Math.round(durationSec / 60));
}
