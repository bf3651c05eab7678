import type { CalendarEvent, CallItem } from '../records';
import { createEventTombstone, createTaskTombstone } from '../tombstones';
import { UserFacingError } from '../userFacingError';
import type { ItemResult, MergeContext } from './context';
import { removeTimeChangeNote } from './timeChangeNote';

function revertChange(event: CalendarEvent, item: CallItem): CalendarEvent {
  const { previous } = item;
  if (item.kind === 'event_cancel' || !previous) return { ...event, status: 'scheduled' };
  if (event.startAt !== item.startAt) {
    throw new UserFacingError('This event has moved again since. Open it to change its time.');
  }
  const hasMoved = previous.startAt !== event.startAt || previous.allDay !== event.allDay;
  return {
    ...event,
    startAt: previous.startAt,
    endAt: previous.endAt,
    allDay: previous.allDay,
    location:
      item.location && event.location === item.location ? previous.location : event.location,
    note: hasMoved ? removeTimeChangeNote(event.note) : event.note,
  };
}

/** Reverts an item whose outcome is `added` or `updated`. Its target may be deleted already. */
export function undoItem(item: CallItem, { events, tasks }: MergeContext): ItemResult {
  const event = events.find(({ id }) => id === item.targetId);
  const task = tasks.find(({ id }) => id === item.targetId);
  const undone: CallItem = { ...item, outcome: 'rejected', rejectReason: 'undone' };
  if (item.outcome === 'added') {
    return {
      item: undone,
      event: event && createEventTombstone(event),
      task: task && createTaskTombstone(task),
    };
  }
  return { item: undone, event: event && revertChange(event, item) };
}
