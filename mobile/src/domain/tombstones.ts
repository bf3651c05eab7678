import type { CalendarEvent, Call, SyncedRecord, Task } from './records';

const EPOCH = new Date(0).toISOString();

export function createEventTombstone({ id, updatedAt }: SyncedRecord): CalendarEvent {
  return {
    id,
    updatedAt,
    deleted: true,
    contactId: null,
    sourceCallId: null,
    title: '',
    startAt: EPOCH,
    endAt: null,
    allDay: false,
    location: null,
    note: null,
    reminderMin: null,
    status: 'cancelled',
    origin: 'manual',
    decidedAt: null,
  };
}

export function createTaskTombstone({ id, updatedAt }: SyncedRecord): Task {
  return {
    id,
    updatedAt,
    deleted: true,
    contactId: null,
    sourceCallId: null,
    title: '',
    dueAt: null,
    allDay: false,
    note: null,
    done: false,
    doneAt: null,
    origin: 'manual',
  };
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
