import type { LocaleSettings } from '../../platform';
import type { CalendarEvent, Call, CallItem, RejectReason, Task } from '../records';

/** The state that a call's items are merged into. */
export interface MergeContext {
  call: Call;
  contactName: string | null;
  /** The contact's events that had not ended before the call, and the call's own. */
  events: CalendarEvent[];
  /** The contact's open tasks, and the call's own. */
  tasks: Task[];
  /** The IDs of the call's own events and tasks that have been deleted. */
  deletedIds: string[];
  /** The items of the contact's calls that started after this one. */
  laterItems: CallItem[];
  now: Date;
  locale: LocaleSettings;
  defaultReminderMin: number | null;
}

export type Decision =
  | { outcome: 'added' }
  | { outcome: 'updated'; target: CalendarEvent }
  | { outcome: 'duplicate'; targetId: string }
  | { outcome: 'suggested'; target: CalendarEvent | null }
  | { outcome: 'rejected'; reason: RejectReason; targetId?: string };

/** An item with its outcome, and the record that it added or changed. */
export interface ItemResult {
  item: CallItem;
  event?: CalendarEvent;
  task?: Task;
}
