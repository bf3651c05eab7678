import { isSameDay } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import type { CalendarEvent, CallItem, Instant } from '../records';
import { type EventTime, getEventStatus } from '../schedule';
import { splitWords } from '../searchText';
import type { MergeContext } from './context';
import type { Proposal } from './proposals';
import { compareEventTitles, type TitleMatch } from './titles';

const DUPLICATE_TOLERANCE_MS = 30 * millisecondsInMinute;

export type TimedItem = CallItem & { startAt: Instant };

export function hasStartTime(item: CallItem): item is TimedItem {
  return item.startAt !== null;
}

export function getDistanceMs(first: EventTime, second: EventTime): number {
  return Math.abs(Date.parse(first.startAt) - Date.parse(second.startAt));
}

export function sortByDistance(events: CalendarEvent[], item: TimedItem): CalendarEvent[] {
  return [...events].sort((a, b) => getDistanceMs(a, item) - getDistanceMs(b, item));
}

/** Whether `event` can still be moved or cancelled. */
export function isEventActive(event: CalendarEvent, now: Date): boolean {
  return !event.deleted && getEventStatus(event, now) === 'scheduled';
}

/** The server's reference to an event counts as the same title. */
export function matchTitle(
  { item, existingEventId }: Proposal,
  event: CalendarEvent,
  context: MergeContext,
): TitleMatch {
  if (event.id === existingEventId) return 'same';
  return compareEventTitles(item.title, event.title, context.contactName);
}

/** A day without a time repeats any event on that day. A time adds to an all-day event. */
export function doesRepeatTime(item: TimedItem, event: EventTime): boolean {
  if (item.allDay) return isSameDay(item.startAt, event.startAt);
  return !event.allDay && getDistanceMs(item, event) <= DUPLICATE_TOLERANCE_MS;
}

/** Whether moving `event` to `item` would change nothing that the call stated. */
export function isAlreadyApplied(item: TimedItem, event: CalendarEvent): boolean {
  const locationWords = splitWords(event.location ?? '');
  const hasSameLocation = splitWords(item.location ?? '').every(
    (word) => word === 'the' || locationWords.includes(word),
  );
  const hasSameStart = item.allDay
    ? isSameDay(item.startAt, event.startAt)
    : !event.allDay && item.startAt === event.startAt;
  return hasSameStart && hasSameLocation && (item.endAt ?? event.endAt) === event.endAt;
}

/** Returns the nearest of `events` that the proposal repeats. */
export function findDuplicateEvent(
  proposal: Proposal,
  events: CalendarEvent[],
  context: MergeContext,
): CalendarEvent | undefined {
  const { item } = proposal;
  if (!hasStartTime(item)) return undefined;
  return sortByDistance(events, item).find((event) => {
    // One call can agree on viewings at 14:00 and at 14:30.
    const isSibling = event.sourceCallId === item.callId && !item.allDay;
    if (isSibling && event.startAt !== item.startAt) return false;
    return doesRepeatTime(item, event) && matchTitle(proposal, event, context) !== 'different';
  });
}
