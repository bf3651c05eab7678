/** An instant as `Date.prototype.toISOString` writes it, so that string order is time order. */
export type Instant = string;

export interface SyncedRecord {
  id: string;
  updatedAt: Instant;
  deleted: boolean;
}

export interface User {
  id: string;
  email: string;
  displayName: string;
  createdAt: Instant;
  updatedAt: Instant;
  /** From 1 to 1.5. */
  textScale: number;
  defaultReminderMin: number | null;
  excludedNumbers: string[];
  pushToken: string | null;
}

export interface Contact extends SyncedRecord {
  /** E.164, or the bare digits of a short code. */
  phoneE164: string;
  displayName: string | null;
  lastCallAt: Instant | null;
}

export type CallDirection = 'incoming' | 'outgoing';
export type CallStatus = 'pending' | 'uploading' | 'analyzing' | 'done' | 'failed' | 'skipped';

/** The `failReason` of a skipped call. A failed call holds "too long" or a message for the user. */
export type SkipReason = 'no recording' | 'excluded' | 'too short';

export interface Call extends SyncedRecord {
  /** Null for a withheld number, or an import without a contact. Such calls share no history. */
  contactId: string | null;
  direction: CallDirection;
  startedAt: Instant;
  durationSec: number;
  timeZone: string;
  /** Stays on this device. */
  localFileUri: string | null;
  status: CallStatus;
  failReason: string | null;
  summary: string | null;
  /** The user wrote `summary`, so another analysis keeps it. */
  summaryEdited: boolean;
  attempts: number;
  items: CallItem[];
  createdAt: Instant;
}

export type ItemKind = 'event' | 'task' | 'event_update' | 'event_cancel';
export type ItemOutcome = 'added' | 'updated' | 'duplicate' | 'rejected' | 'suggested';
export type RejectReason = 'past' | 'outdated' | 'no_target' | 'deleted' | 'dismissed' | 'undone';

/** Something that the analysis found in a call, and what the merge did with it. */
export interface CallItem {
  id: string;
  callId: string;
  kind: ItemKind;
  /** The quote from the call. */
  rawText: string;
  outcome: ItemOutcome;
  rejectReason: RejectReason | null;
  /** The event or task that the item added, changed, repeats or proposes to change. */
  targetId: string | null;
  title: string;
  startAt: Instant | null;
  endAt: Instant | null;
  dueAt: Instant | null;
  allDay: boolean;
  location: string | null;
  /** The target's values before the change, for display and Undo. */
  previous: Pick<CalendarEvent, 'startAt' | 'endAt' | 'allDay' | 'location' | 'note'> | null;
}

export type Origin = 'extracted' | 'manual';

export interface CalendarEvent extends SyncedRecord {
  contactId: string | null;
  sourceCallId: string | null;
  title: string;
  startAt: Instant;
  endAt: Instant | null;
  allDay: boolean;
  location: string | null;
  note: string | null;
  reminderMin: number | null;
  status: 'scheduled' | 'cancelled' | 'past';
  origin: Origin;
  /** When the time was last agreed or edited. A call that started earlier cannot change it. */
  decidedAt: Instant | null;
}

export interface Task extends SyncedRecord {
  contactId: string | null;
  sourceCallId: string | null;
  title: string;
  dueAt: Instant | null;
  allDay: boolean;
  note: string | null;
  done: boolean;
  doneAt: Instant | null;
  origin: Origin;
}

export type WithContact<Record> = Record & { contact: Contact | null };

export interface RecordTypes {
  contacts: Contact;
  calls: Call;
  events: CalendarEvent;
  tasks: Task;
}

export type TableName = keyof RecordTypes;

export const TABLE_NAMES: TableName[] = ['contacts', 'calls', 'events', 'tasks'];

/** New or changed records, in full. */
export type RecordChanges = { [Name in TableName]?: RecordTypes[Name][] };
