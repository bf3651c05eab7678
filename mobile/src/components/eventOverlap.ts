import type { CalendarEvent } from '../domain/records';
import { doEventsOverlap } from '../domain/schedule';

export const OVERLAP_MESSAGE = 'Overlaps another event';

/** Whether `event` overlaps another of `events`. Cancelled events overlap nothing. */
export function hasOverlap(event: CalendarEvent, events: CalendarEvent[]): boolean {
  return (
    event.status !== 'cancelled' &&
    events.some(
      (other) =>
        other.id !== event.id && other.status !== 'cancelled' && doEventsOverlap(event, other),
    )
  );
}
