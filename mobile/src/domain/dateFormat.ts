import { differenceInCalendarDays, isSameDay } from 'date-fns';
import type { LocaleSettings } from '../platform';
import type { CalendarEvent, Instant, Task } from './records';

// The app's text is English, so day and month names are too. The phone's region decides their
// order and the first weekday. Each edit words dozens of reminders and widget rows, for which
// date-fns's format and Intl.DateTimeFormat are too slow on an interpreter such as Hermes.

type DateInput = Date | Instant;
type NameWidth = 'short' | 'long';

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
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

function getName(names: string[], index: number, width: NameWidth): string {
  const name = names[index] ?? '';
  return width === 'short' ? name.slice(0, 3) : name;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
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
  const localDate = new Date(date);
  const hours = localDate.getHours();
  const minutes = padTwoDigits(localDate.getMinutes());
  return locale.uses24HourClock
    ? { time: `${padTwoDigits(hours)}:${minutes}`, period: null }
    : { time: `${hours % 12 || 12}:${minutes}`, period: hours < 12 ? 'AM' : 'PM' };
}

/** "2:00 PM" or "14:00". */
export function formatTime(date: DateInput, locale: LocaleSettings): string {
  const { time, period } = formatTimeParts(date, locale);
  return period ? `${time} ${period}` : time;
}

/** "Tue" or "Tuesday". */
export function formatWeekday(date: DateInput, width: NameWidth = 'short'): string {
  return getName(WEEKDAY_NAMES, new Date(date).getDay(), width);
}

/** "January" or "Jan". */
export function formatMonth(date: DateInput, width: NameWidth = 'long'): string {
  return getName(MONTH_NAMES, new Date(date).getMonth(), width);
}

/** "12 Jan" or "Jan 12". */
export function formatMonthAndDay(
  date: DateInput,
  locale: LocaleSettings,
  width: NameWidth = 'short',
): string {
  const [month, day] = [formatMonth(date, width), new Date(date).getDate()];
  return isMonthFirst(locale) ? `${month} ${day}` : `${day} ${month}`;
}

function joinDateParts(parts: (string | number)[], locale: LocaleSettings): string {
  return parts.join(isMonthFirst(locale) ? ', ' : ' ');
}

/** "Tue 12 Jan" or "Tue, Jan 12", with the year when it is not that of `now`. */
export function formatShortDate(date: DateInput, now: Date, locale: LocaleSettings): string {
  const parts = [formatWeekday(date), formatMonthAndDay(date, locale)];
  const year = new Date(date).getFullYear();
  return joinDateParts(year === now.getFullYear() ? parts : [...parts, year], locale);
}

/** "Tuesday 12 January" or "Tuesday, January 12". */
export function formatLongDate(date: DateInput, locale: LocaleSettings): string {
  return joinDateParts(
    [formatWeekday(date, 'long'), formatMonthAndDay(date, locale, 'long')],
    locale,
  );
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
  if (!dayName) return formatLongDate(date, locale);
  return `${dayName}, ${formatWeekday(date, 'long')} ${new Date(date).getDate()}`;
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
