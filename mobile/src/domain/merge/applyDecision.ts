import type { CalendarEvent, CallItem, Instant, Task } from '../records';
import type { EventTime } from '../schedule';
import type { Decision, ItemResult, MergeContext } from './context';
import { hasStartTime, isAlreadyApplied, type TimedItem } from './eventMatching';
import { appendTimeChangeNote } from './timeChangeNote';

function createExtractedFields(item: CallItem, { call, now }: MergeContext) {
  return {
    id: item.id,
    updatedAt: now.toISOString(),
    deleted: false,
    contactId: call.contactId,
    sourceCallId: call.id,
    title: item.title,
    allDay: item.allDay,
    note: null,
    origin: 'extracted',
  } as const;
}

function addRecord(item: CallItem, context: MergeContext): ItemResult {
  const fields = createExtractedFields(item, context);
  const added: CallItem = { ...item, outcome: 'added', targetId: item.id, previous: null };
  if (!hasStartTime(item)) {
    const task: Task = { ...fields, dueAt: item.dueAt, done: false, doneAt: null };
    return { item: added, task };
  }
  const event: CalendarEvent = {
    ...fields,
    startAt: item.startAt,
    endAt: item.endAt,
    location: item.location,
    reminderMin: context.defaultReminderMin,
    status: 'scheduled',
    decidedAt: context.call.startedAt,
  };
  return { item: { ...added, kind: 'event' }, event };
}

/** Returns the end that keeps the duration of `event` when it moves to `newTime`. */
export function getMovedEnd(event: EventTime, newTime: Omit<EventTime, 'endAt'>): Instant | null {
  if (event.endAt === null || event.allDay !== newTime.allDay) return null;
  const durationMs = Date.parse(event.endAt) - Date.parse(event.startAt);
  return new Date(Date.parse(newTime.startAt) + durationMs).toISOString();
}

function moveEvent(event: CalendarEvent, item: TimedItem, context: MergeContext): CalendarEvent {
  const location = item.location ?? event.location;
  const keepsStart = isAlreadyApplied({ ...item, endAt: null, location: null }, event);
  if (keepsStart) return { ...event, location, endAt: item.endAt ?? event.endAt };
  return {
    ...event,
    location,
    startAt: item.startAt,
    endAt: item.endAt ?? getMovedEnd(event, item),
    allDay: item.allDay,
    note: appendTimeChangeNote(event, context.now, context.locale),
  };
}

function changeEvent(target: CalendarEvent, item: CallItem, context: MergeContext): CalendarEvent {
  const changed: CalendarEvent =
    item.kind !== 'event_cancel' && hasStartTime(item)
      ? moveEvent(target, item, context)
      : { ...target, status: 'cancelled' };
  return { ...changed, decidedAt: context.call.startedAt };
}

/** Makes `item` describe a change to `target`. */
function linkToTarget(item: CallItem, target: CalendarEvent): CallItem {
  const { startAt, endAt, allDay, location, note } = target;
  const link = { targetId: target.id, previous: { startAt, endAt, allDay, location, note } };
  return item.kind === 'event_cancel'
    ? { ...item, ...link, title: target.title, startAt, endAt, allDay }
    : { ...item, ...link, kind: 'event_update' };
}

export function applyDecision(
  item: CallItem,
  decision: Decision,
  context: MergeContext,
): ItemResult {
  const { outcome } = decision;
  switch (outcome) {
    case 'added':
      return addRecord(item, context);
    case 'updated': {
      const event = changeEvent(decision.target, item, context);
      const { title, startAt, allDay } = event;
      const linkedItem = linkToTarget(item, decision.target);
      return { item: { ...linkedItem, outcome, title, startAt, allDay }, event };
    }
    case 'suggested':
      return {
        item: { ...(decision.target ? linkToTarget(item, decision.target) : item), outcome },
      };
    case 'duplicate':
      return { item: { ...item, outcome, targetId: decision.targetId } };
    case 'rejected': {
      const { reason, targetId = null } = decision;
      return { item: { ...item, outcome, rejectReason: reason, targetId } };
    }
  }
}
