import { addMilliseconds, differenceInMilliseconds, set } from 'date-fns';
import type { Instant } from '../../domain/records';
import type { EventTime } from '../../domain/schedule';

/** Returns the local date of `day` at the local hour and minute of `time`. */
export function combineDayAndTime(day: Date | Instant, time: Date | Instant): Instant {
  const timeOfDay = new Date(time);
  return set(day, {
    hours: timeOfDay.getHours(),
    minutes: timeOfDay.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

/** Moves the end with the start, so that the event keeps its duration. */
export function moveEventStart(event: EventTime, startAt: Instant): EventTime {
  const offsetMs = differenceInMilliseconds(startAt, event.startAt);
  const endAt = event.endAt && addMilliseconds(event.endAt, offsetMs).toISOString();
  return { startAt, endAt, allDay: event.allDay };
}
