import type { TimeCorrection } from '../domain/merge/suggestions';
import type {
  CalendarEvent,
  Call,
  CallDirection,
  CallItem,
  Contact,
  Instant,
  Task,
  User,
  WithContact,
} from '../domain/records';
import type {
  ColorSchemePreference,
  PermissionName,
  RecordingDirectory,
  RecordingFile,
  Unsubscribe,
} from '../platform';

export type ChangeTopic =
  'session' | 'settings' | 'sync' | 'contacts' | 'calls' | 'events' | 'tasks';

export interface ChangeFeed {
  /** Calls `listener` after each committed change, local or remote. */
  subscribe(listener: (topics: ChangeTopic[]) => void): Unsubscribe;
}

export type Session =
  | { status: 'signedOut' }
  /** The server refused the token. Local edits are kept for the next sign-in as `email`. */
  | { status: 'expired'; email: string }
  | { status: 'restoring'; restoredCount: number }
  | { status: 'signedIn'; user: User; needsSetup: boolean };

export interface AccountService {
  getSession(): Promise<Session>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  finishSetup(): Promise<void>;
  countUnsyncedChanges(): Promise<number>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** Settings that stay on this device. */
export interface DeviceSettings {
  theme: ColorSchemePreference;
  showsDetailsWhenLocked: boolean;
  recordingDirectory: RecordingDirectory | null;
}

export type Settings = DeviceSettings &
  Pick<User, 'textScale' | 'defaultReminderMin' | 'excludedNumbers'>;

export interface SettingsService {
  /** Resolves to defaults while nobody is signed in. */
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Omit<Settings, 'excludedNumbers'>>): Promise<void>;
  /** Accepts any usual way of typing a number. */
  excludeNumber(typedNumber: string): Promise<void>;
  includeNumber(phoneE164: string): Promise<void>;
}

export interface SetupStatus {
  permissions: Record<PermissionName, boolean>;
  /** `off` after a call without a file within 10 minutes; `unknown` before the first call. */
  recording: 'on' | 'off' | 'unknown';
  /** The last 3 calls were all skipped for lack of a recording. */
  hasRepeatedSkips: boolean;
  dialerHidesRecordings: boolean;
  /** Steps that stop this vendor's battery manager from blocking background work. */
  batteryGuidance: string | null;
}

export interface SetupService {
  getSetupStatus(): Promise<SetupStatus>;
}

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last sync failed or a record was refused, in the user's words. */
  errorMessage: string | null;
}

export interface SyncService {
  getSyncStatus(): SyncStatus;
  /** Pushes and pulls records, without waiting for uploads. Failures go to the status. */
  syncNow(): Promise<void>;
}

export type EventDraft = Pick<
  CalendarEvent,
  'title' | 'startAt' | 'endAt' | 'allDay' | 'location' | 'contactId' | 'note' | 'reminderMin'
>;

export interface EventService {
  getEvent(id: string): Promise<WithContact<CalendarEvent> | null>;
  /** Events that start before `to` and end at or after `from`, cancelled ones included, in time order. */
  listEvents(from: Date, to: Date): Promise<WithContact<CalendarEvent>[]>;
  /** Scheduled events that are not over, in time order. */
  listUpcomingEvents(filter: {
    contactId?: string;
    limit: number;
  }): Promise<WithContact<CalendarEvent>[]>;
  listOverlappingEvents(
    event: Pick<CalendarEvent, 'startAt' | 'endAt' | 'allDay'> & { id?: string },
  ): Promise<CalendarEvent[]>;
  createEvent(draft: EventDraft): Promise<CalendarEvent>;
  updateEvent(id: string, changes: Partial<EventDraft>): Promise<void>;
  setEventCancelled(id: string, isCancelled: boolean): Promise<void>;
  deleteEvent(id: string): Promise<void>;
}

export type TaskDraft = Pick<Task, 'title' | 'dueAt' | 'allDay' | 'contactId' | 'note'>;

export interface TaskService {
  getTask(id: string): Promise<WithContact<Task> | null>;
  /** By due date, with undated tasks last. */
  listOpenTasks(filter: {
    contactId?: string;
    dueBefore?: Date;
    limit: number;
  }): Promise<WithContact<Task>[]>;
  /** The most recently completed first. */
  listDoneTasks(limit: number): Promise<WithContact<Task>[]>;
  countTasks(): Promise<{ openCount: number; doneCount: number }>;
  createTask(draft: TaskDraft): Promise<Task>;
  updateTask(id: string, changes: Partial<TaskDraft>): Promise<void>;
  setTaskDone(id: string, done: boolean): Promise<void>;
  deleteTask(id: string): Promise<void>;
  /** Undoes `deleteTask`. A tombstone keeps no content, so the caller supplies it. */
  restoreTask(task: Task): Promise<void>;
}

export interface CallGroup {
  /** Null for a call from a withheld number, which forms its own group. */
  contact: Contact | null;
  /** At most 3 calls, newest first: the latest ones, or those that match the search. */
  calls: Call[];
}

export interface RecordingImport {
  /** The stored call that the recording belongs to. Without it, a new call is created. */
  callId?: string;
  file: RecordingFile & { durationSec: number | null };
  contactId: string | null;
  direction: CallDirection;
  startedAt: Instant;
}

export interface CallService {
  getCall(id: string): Promise<WithContact<Call> | null>;
  /** Newest first. */
  listCalls(filter: { contactId?: string; limit: number }): Promise<WithContact<Call>[]>;
  /** `searchText` matches names, numbers and summaries, ignoring accents and number formatting. */
  listCallGroups(filter: { searchText: string; limit: number }): Promise<CallGroup[]>;
  countProcessingCalls(): Promise<number>;
  /** Whether the call's recording still exists on this phone. */
  hasRecording(id: string): Promise<boolean>;
  /** Retries a failed or skipped call, or re-runs the analysis of a finished one. */
  analyzeAgain(id: string): Promise<void>;
  updateSummary(id: string, summary: string): Promise<void>;
  deleteCall(id: string): Promise<void>;
  /** Resolves to the ID of the queued call. */
  importRecording(recording: RecordingImport): Promise<string>;
}

export interface CallItemService {
  /** Suggestions that await an answer and are not in the past, newest call first. */
  listSuggestions(limit: number): Promise<{ call: WithContact<Call>; item: CallItem }[]>;
  /** `correction` replaces the suggested start or due time. */
  acceptSuggestion(callId: string, itemId: string, correction?: TimeCorrection): Promise<void>;
  /** Adds a suggested move as a second event, and leaves its target unchanged. */
  addSuggestionAsNew(callId: string, itemId: string, correction?: TimeCorrection): Promise<void>;
  dismissSuggestion(callId: string, itemId: string): Promise<void>;
  /** Reverts an item whose outcome is `added` or `updated`. */
  undoItem(callId: string, itemId: string): Promise<void>;
}

export interface ContactService {
  getContact(id: string): Promise<Contact | null>;
  /** Matches names and numbers. An empty `searchText` lists the most recently called. */
  searchContacts(filter: { searchText: string; limit: number }): Promise<Contact[]>;
  findOrCreateContact(typedNumber: string, displayName?: string): Promise<Contact>;
  renameContact(id: string, displayName: string): Promise<void>;
}

/** The app's use cases. A failure that the user can act on rejects with `UserFacingError`. */
export interface Services {
  changes: ChangeFeed;
  account: AccountService;
  settings: SettingsService;
  setup: SetupService;
  sync: SyncService;
  events: EventService;
  tasks: TaskService;
  calls: CallService;
  callItems: CallItemService;
  contacts: ContactService;
  /** Imports calls, syncs, uploads, and updates reminders and snapshots. Never rejects. */
  runBackgroundSync(): Promise<void>;
  /** Runs the background sync now, and on each reconnection, foregrounding and push message. */
  start(): Unsubscribe;
}
