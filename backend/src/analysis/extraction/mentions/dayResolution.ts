import { parseNumber } from '../text/numberWords.js';
import type { PhraseMatch } from '../text/phrases.js';
import { MONTHS, WEEKDAYS } from '../text/vocabulary.js';
import {
  countDaysBetween,
  findDayOfMonth,
  findNextWeekday,
  findWeekdayInWeek,
  getWeekday,
  shiftDate,
  type LocalDate,
} from './calendar.js';

export interface DayValue {
  date: LocalDate;
  /** The words have a second reading, as "next Friday" has on a Monday. */
  isAmbiguous?: boolean;
  /** The day is counted from the call's date, as "tomorrow" is. */
  isRelative?: boolean;
  /** Less likely readings of the words. */
  otherDates?: LocalDate[];
}

export interface DayContext {
  today: LocalDate;
  /** Dates that a bare weekday or ordinal can refer back to, the most recent last. */
  knownDates: LocalDate[];
  /** The known dates that were named only in passing, as a deadline or a birthday is. */
  passingDates?: ReadonlySet<LocalDate>;
  /** A day in the week under discussion, after a phrase such as "next week". */
  focus?: DayValue;
  /** The clause makes a new offer, so its weekday need not refer back to a known date. */
  isOffer?: boolean;
}

export type DayResolver = (
  groups: PhraseMatch['groups'],
  context: DayContext,
) => DayValue | undefined;

/** A month and day more than this far ahead is taken to be in the past. */
const MAX_DAYS_AHEAD = 270;

export function parseWeekday(name = ''): number {
  return WEEKDAYS.indexOf(name) + 1;
}

export function parseMonth(name: string): number {
  return MONTHS.findIndex((month) => month.startsWith(name));
}

export const resolveDayOfMonth: DayResolver = ({ day = '', month, weekday }, context) => {
  const dayOfMonth = parseNumber(day);
  const monthIndex = month ? parseMonth(month) : undefined;
  const hasWeekday = (date: LocalDate) => !weekday || getWeekday(date) === parseWeekday(weekday);
  const knownDate = month
    ? undefined
    : context.knownDates.findLast((date) => Number(date.slice(-2)) === dayOfMonth);
  const date = knownDate ?? findDayOfMonth(context.today, dayOfMonth, monthIndex);
  if (!date) return undefined;
  if (countDaysBetween(context.today, date) > MAX_DAYS_AHEAD) {
    return { date: shiftDate(date, -365) };
  }
  if (!month && !weekday) {
    // After "September 8th", "the 14th" can be in September.
    const monthStarts = context.knownDates.slice(-1).map((other) => `${other.slice(0, -2)}01`);
    const readings = monthStarts.map((monthStart) => findDayOfMonth(monthStart, dayOfMonth));
    return addReadings(
      { date },
      readings.filter((other) => other && other > date),
    );
  }
  if (hasWeekday(date)) return { date };
  const laterDate = month ? undefined : findDayOfMonth(shiftDate(date, 1), dayOfMonth);
  return laterDate && hasWeekday(laterDate) ? { date: laterDate } : { date, isAmbiguous: true };
};

function findLikelyWeekday(weekday: number, context: DayContext): DayValue {
  const { today, knownDates, passingDates, focus, isOffer } = context;
  const date = findNextWeekday(today, weekday);
  if (focus) {
    const focusedDate = findWeekdayInWeek(focus.date, weekday, 0);
    return { date: focusedDate, isAmbiguous: focus.isAmbiguous && focusedDate !== date };
  }
  const knownDate = knownDates.findLast(
    (other) => getWeekday(other) === weekday && !passingDates?.has(other),
  );
  if (knownDate)
    return isOffer && knownDate > date ? { date, isAmbiguous: true } : { date: knownDate };
  // On a Tuesday, "Not Tuesday. Wednesday?" would have been "tomorrow" if it meant this week.
  const followsNextWeeksDay =
    date === shiftDate(today, 1) && knownDates.at(-1) === shiftDate(today, 7);
  return followsNextWeeksDay ? { date: shiftDate(date, 7), isAmbiguous: true } : { date };
}

export function addReadings(value: DayValue, dates: (LocalDate | undefined)[]): DayValue {
  const otherDates = [...new Set(dates)].filter((date) => date !== undefined);
  return { ...value, otherDates: otherDates.filter((date) => date !== value.date) };
}

/** A bare weekday is the next one, one that was named, or the one in the week of a recent date. */
export const resolveWeekday: DayResolver = (groups, context) => {
  const weekday = parseWeekday(groups.weekday);
  const { today, knownDates } = context;
  const nextDate = findNextWeekday(today, weekday);
  const readings = [
    ...knownDates.slice(-1).map((date) => findNextWeekday(date, weekday)),
    knownDates.findLast((date) => getWeekday(date) === weekday),
    ...knownDates.slice(-2).map((date) => findWeekdayInWeek(date, weekday, 0)),
  ];
  return addReadings(findLikelyWeekday(weekday, context), [
    nextDate,
    ...readings.filter((date) => date && date > nextDate),
    getWeekday(today) === weekday ? today : undefined,
  ]);
};
