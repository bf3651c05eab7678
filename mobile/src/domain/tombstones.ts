import type { CalendarEvent, Call, SyncedRecord, Task } from './records';

const EPOCH = new Date(0).toISOString();

const DELETED_ITEM_FIELDS = {
  deleted: true,
  contactId: null,
  sourceCallId: null,
  title: '',
  allDay: false,
  note: null,
  origin: 'manual',
} as const;

export function createEventTombstone({ id, updatedAt }: SyncedRecord): CalendarEvent {
  return {
    ...DELETED_ITEM_FIELDS,
    id,
    updatedAt,
    startAt: EPOCH,
    endAt: null,
    location: null,
    reminderMin: null,
    status: 'cancelled',
    decidedAt: null,
  };
}

export function createTaskTombstone({ id, updatedAt }: SyncedRecord): Task {
  return { ...DELETED_ITEM_FIELDS, id, updatedAt, dueAt: null, done: false, doneAt: null };
}

/** Keeps `localFileUri`, which stays on this device, so that no other call claims the file. */
export function createCallTombstone({ id, updatedAt, localFileUri }: Call): Call {
  return {
    id,
    updatedAt,
    deleted: true,
    contactId: null,
    direction: 'incoming',
    startedAt: EPOCH,
    durationSec: 0,
    timeZone: 'UTC',
    localFileUri,
    status: 'skipped',
    failReason: null,
    summary: null,
    summaryEdited: false,
    attempts: 0,
    items: [],
    createdAt: EPOCH,
  };
}
