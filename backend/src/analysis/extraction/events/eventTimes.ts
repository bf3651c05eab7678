import type { Call, ScheduledEvent } from '../call.js';
import type { Agreement } from '../conversation/agreements.js';
import {
  ALL_DAY_MINUTE,
  MINUTES_PER_HOUR,
  NIGHT_END,
  NOON,
  shiftDate,
  type LocalDateTime,
} from '../mentions/calendar.js';
import { FIRST_MORNING_HOUR, resolveMeridiem } from '../mentions/meridiem.js';
import type { ClockTime, Meridiem } from '../mentions/timeMentions.js';
import type { Clause } from '../text/clauses.js';

export interface EventStart extends LocalDateTime {
  isAllDay: boolean;
  /** The day or the half of the day was assumed, not said. */
  isAssumed: boolean;
}

const MAX_USUAL_MOVE = 3 * MINUTES_PER_HOUR;

/** Returns the reading of `time` that is close to the old time of `event`, if there is one. */
function findNearbyMeridiem(
  { minuteOfHalfDay }: ClockTime,
  event: ScheduledEvent,
): Meridiem | undefined {
  const isNearby = (minuteOfDay: number) =>
    Math.abs(minuteOfDay - event.minuteOfDay) <= MAX_USUAL_MOVE;
  if (isNearby(minuteOfHalfDay)) return 'am';
  return isNearby(minuteOfHalfDay + NOON) ? 'pm' : undefined;
}

export function hasPassed({ date, minuteOfDay }: LocalDateTime, call: Call): boolean {
  return (
    date < call.start.date || (date === call.start.date && minuteOfDay < call.start.minuteOfDay)
  );
}

/** Completes the agreed day and time from `movedEvent`, or else from the time of the call. */
export function resolveStart(
  { day, time }: Agreement,
  clause: Clause,
  call: Call,
  movedEvent?: ScheduledEvent,
): EventStart {
  const date = day?.date ?? movedEvent?.date ?? call.start.date;
  const isDayAssumed = day
    ? call.start.minuteOfDay < NIGHT_END && day.isRelative === true
    : !movedEvent;
  if (!time) {
    const minuteOfDay = movedEvent?.minuteOfDay ?? ALL_DAY_MINUTE;
    return { date, minuteOfDay, isAllDay: !movedEvent, isAssumed: isDayAssumed };
  }

  const fallback = movedEvent && findNearbyMeridiem(time, movedEvent);
  const { minuteOfDay, isDefault } = resolveMeridiem(time, clause, call.clauses, fallback);
  const start = { date, minuteOfDay, isAllDay: false, isAssumed: isDayAssumed };
  if (minuteOfDay < NIGHT_END && clause.text.includes('night'))
    return { ...start, date: shiftDate(date, 1) };
  if (!hasPassed(start, call)) {
    const hour = Math.floor(time.minuteOfHalfDay / MINUTES_PER_HOUR);
    const isBorderline =
      hour === FIRST_MORNING_HOUR ||
      (hour === FIRST_MORNING_HOUR - 1 && time.minuteOfHalfDay % MINUTES_PER_HOUR > 0);
    return { ...start, isAssumed: isDayAssumed || (isDefault && isBorderline) };
  }
  if (isDefault && minuteOfDay < NOON) return { ...start, minuteOfDay: minuteOfDay + NOON };
  return day ? start : { ...start, date: shiftDate(date, 1), isAssumed: true };
}

export function resolveEnd(
  { time, endTime }: Agreement,
  start: LocalDateTime,
): LocalDateTime | undefined {
  if (!time || !endTime) return undefined;
  const duration = (endTime.minuteOfHalfDay - time.minuteOfHalfDay + NOON) % NOON;
  return duration > 0 ? { date: start.date, minuteOfDay: start.minuteOfDay + duration } : undefined;
}
