import { addDays, set } from 'date-fns';
import { createId, deriveContactId } from '../src/domain/ids';
import type { CalendarEvent, Call, CallItem, Contact, Instant, Task } from '../src/domain/records';

/** Tuesday 12 January 2027, 10:00 local time. */
export const TEST_NOW = new Date(2027, 0, 12, 10);

/** Returns the local `time`, such as "14:30", on the day `dayOffset` days after `TEST_NOW`. */
export function getInstant(dayOffset: number, time: string): Instant {
  const [hours, minutes] = time.split(':').map(Number);
  return set(addDays(TEST_NOW, dayOffset), { hours, minutes }).toISOString();
}

function buildSyncedRecord() {
  return { id: createId(), updatedAt: getInstant(-1, '12:00'), deleted: false };
}

export function buildContact(values: Partial<Contact> = {}): Contact {
  const { phoneE164 = '+12025550101' } = values;
  return {
    ...buildSyncedRecord(),
    id: deriveContactId(phoneE164),
    phoneE164,
    displayName: 'Dana Reyes',
    lastCallAt: null,
    ...values,
  };
}

export function buildCall(values: Partial<Call> = {}): Call {
  return {
    ...buildSyncedRecord(),
    contactId: null,
    direction: 'incoming',
    startedAt: getInstant(0, '09:00'),
    durationSec: 120,
    timeZone: 'UTC',
    localFileUri: null,
    status: 'done',
    failReason: null,
    summary: 'Talked about the apartment on Elm Street.',
    summaryEdited: false,
    attempts: 0,
    items: [],
    createdAt: getInstant(0, '09:02'),
    ...values,
  };
}

export function buildCallItem(values: Partial<CallItem> & Pick<CallItem, 'callId'>): CallItem {
  const isTask = values.kind === 'task';
  return {
    id: createId(),
    kind: 'event',
    rawText: isTask ? 'send the quote by Thursday' : 'come and see it on Friday at two',
    outcome: 'added',
    rejectReason: null,
    targetId: null,
    title: isTask ? 'Send the quote' : 'Viewing',
    startAt: isTask ? null : getInstant(3, '14:00'),
    endAt: null,
    dueAt: null,
    allDay: false,
    location: null,
    previous: null,
    ...values,
  };
}

export function buildEvent(values: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...buildSyncedRecord(),
    contactId: null,
    sourceCallId: null,
    title: 'Viewing',
    startAt: getInstant(3, '14:00'),
    endAt: null,
    allDay: false,
    location: null,
    note: null,
    reminderMin: null,
    status: 'scheduled',
    origin: 'manual',
    decidedAt: null,
    ...values,
  };
}

export function buildTask(values: Partial<Task> = {}): Task {
  return {
    ...buildSyncedRecord(),
    contactId: null,
    sourceCallId: null,
    title: 'Send the quote',
    dueAt: null,
    allDay: false,
    note: null,
    done: false,
    doneAt: null,
    origin: 'manual',
    ...values,
  };
}

/** Items of an analysis. */
export const VIEWING_ITEM = {
  kind: 'event',
  title: 'Viewing',
  startAt: getInstant(3, '14:00'),
} as const;
export const QUOTE_ITEM = {
  kind: 'task',
  title: 'Send the quote',
  dueAt: getInstant(2, '17:00'),
} as const;
