import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** A calendar date in the call's time zone, as yyyy-MM-dd. */
export type LocalDate = string;

export interface LocalDateTime {
  date: LocalDate;
  /** Wall-clock minutes since midnight. */
  minuteOfDay: number;
}

export const FRIDAY = 5;
export const MINUTES_PER_HOUR = 60;
export const NOON = 12 * MINUTES_PER_HOUR;
export const ALL_DAY_MINUTE = 9 * MINUTES_PER_HOUR;

/** Before this time, "Friday night" is on Saturday, and "tomorrow" can mean the coming day. */
export const NIGHT_END = 4 * MINUTES_PER_HOUR;

/** Without an offset, a date and time is read in the zone that date-fns computes in. */
function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T00:00`);
}

function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function toLocalDateTime(instant: string, timeZone: string): LocalDateTime {
  const date = new TZDate(Date.parse(instant), timeZone);
  return {
    date: formatLocalDate(date),
    minuteOfDay: date.getHours() * MINUTES_PER_HOUR + date.getMinutes(),
  };
}

/** Returns ISO 8601 with the offset that `timeZone` has at that wall-clock time. */
export function formatInstant({ date, minuteOfDay }: LocalDateTime, timeZone: string): string {
  const day = parseLocalDate(date);
  return formatISO(
    new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), 0, minuteOfDay, timeZone),
  );
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(earlier: LocalDate, later: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(later), parseLocalDate(earlier));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return getISODay(parseLocalDate(date));
}

/** Returns the first `weekday` strictly after `date`. */
export function findNextWeekday(date: LocalDate, weekday: number): LocalDate {
  return shiftDate(date, ((weekday - getWeekday(date) + 6) % 7) + 1);
}

/** Returns `weekday` in the Monday-to-Sunday week that is `weekOffset` weeks after `date`'s. */
export function findWeekdayInWeek(date: LocalDate, weekday: number, weekOffset: number): LocalDate {
  return shiftDate(date, weekday - getWeekday(date) + 7 * weekOffset);
}

export function findEndOfMonth(date: LocalDate): LocalDate {
  return formatLocalDate(lastDayOfMonth(parseLocalDate(date)));
}

/** Returns the first date from `date` on with `dayOfMonth`, and with `monthIndex` when given. */
export function findDayOfMonth(
  date: LocalDate,
  dayOfMonth: number,
  monthIndex?: number,
): LocalDate | undefined {
  const start = parseLocalDate(date);
  return Array.from(
    { length: 13 },
    (_, offset) => new Date(start.getFullYear(), start.getMonth() + offset, dayOfMonth),
  )
    .filter((day) => day.getDate() === dayOfMonth)
    .filter((day) => monthIndex === undefined || day.getMonth() === monthIndex)
    .map(formatLocalDate)
    .find((candidate) => candidate >= date);
}
