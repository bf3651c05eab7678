import { addDays, differenceInMinutes, isSameDay, startOfDay } from 'date-fns';
import type { CalendarEvent } from '../../domain/records';
import { isEventOver } from '../../domain/schedule';

/** The countdown covers this many minutes before an event. */
export const COUNTDOWN_MIN = 60;

export interface Agenda<Event> {
  /** The hero's event, which is on a later day when no timed event is left today. */
  nextEvent: Event | undefined;
  /** Today's other events that are not over. */
  remainingEvents: Event[];
  finishedEvents: Event[];
}

/** Zero or negative once `event` has started. */
export function getMinutesUntilStart(event: CalendarEvent, now: Date): number {
  return differenceInMinutes(event.startAt, now, { roundingMethod: 'ceil' });
}

/** `events` is in time order. An event about to start takes the hero from one in progress. */
export function createAgenda<Event extends CalendarEvent>(
  events: Event[],
  now: Date,
): Agenda<Event> {
  const tomorrow = addDays(startOfDay(now), 1);
  const startsBeforeTomorrow = (event: Event) => new Date(event.startAt) < tomorrow;
  const startsSoon = (event: Event) => {
    const minutes = getMinutesUntilStart(event, now);
    return !event.allDay && minutes > 0 && minutes <= COUNTDOWN_MIN;
  };

  const scheduledEvents = events.filter((event) => event.status !== 'cancelled');
  const openEvents = scheduledEvents.filter((event) => !isEventOver(event, now));
  const todayEvents = openEvents.filter(startsBeforeTomorrow);
  const nextEvent =
    openEvents.find(startsSoon) ?? todayEvents.find((event) => !event.allDay) ?? openEvents[0];

  return {
    nextEvent,
    remainingEvents: todayEvents.filter((event) => event !== nextEvent),
    finishedEvents: scheduledEvents.filter(
      (event) => isEventOver(event, now) && isSameDay(event.startAt, now),
    ),
  };
}
