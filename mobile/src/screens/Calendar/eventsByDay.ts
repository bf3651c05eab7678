import { eachDayOfInterval, endOfMonth, format, max, min, subMilliseconds } from 'date-fns';
import type { CalendarEvent } from '../../domain/records';

/** The local date as yyyy-MM-dd, which is how react-native-calendars names a day. */
export function formatDayKey(day: Date): string {
  return format(day, 'yyyy-MM-dd');
}

/** Lists each event under every day of `monthStart`'s month that it covers, in the given order. */
export function groupEventsByDay<Event extends CalendarEvent>(
  events: Event[],
  monthStart: Date,
): Map<string, Event[]> {
  const eventsByDay = new Map<string, Event[]>();
  for (const event of events) {
    // An event that ends at midnight does not cover the day that starts then.
    const lastInstant = max([event.startAt, subMilliseconds(event.endAt ?? event.startAt, 1)]);
    const start = max([event.startAt, monthStart]);
    const end = min([lastInstant, endOfMonth(monthStart)]);
    if (start > end) continue;

    for (const dayKey of eachDayOfInterval({ start, end }).map(formatDayKey)) {
      eventsByDay.set(dayKey, [...(eventsByDay.get(dayKey) ?? []), event]);
    }
  }
  return eventsByDay;
}

export function countActiveEvents(events: CalendarEvent[]): number {
  return events.filter((event) => event.status !== 'cancelled').length;
}
