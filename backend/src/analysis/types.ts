export interface TranscriptWord {
  text: string;
  /** The recognizer's probability that `text` is correct, from 0 to 1. */
  confidence: number;
}

/** One utterance, without a speaker label. */
export interface TranscriptSegment {
  text: string;
  /** The words of `text`, in order. Absent when the text is known to be exact. */
  words?: TranscriptWord[];
  startSec?: number;
  endSec?: number;
}

export interface ExistingEvent {
  id: string;
  title: string;
  startAt: string;
}

export interface CallContext {
  callId: string;
  /** ISO 8601 instant that relative dates are resolved against. */
  startedAt: string;
  /** IANA time zone name. */
  timeZone: string;
  direction: 'incoming' | 'outgoing';
  contactName: string | null;
  /** The contact's scheduled events, which the call can repeat, move or cancel. */
  existingEvents: ExistingEvent[];
}

/** Times are ISO 8601 with the UTC offset of the call's time zone. */
export interface AnalysisItem {
  kind: 'event' | 'task' | 'event_update' | 'event_cancel';
  title: string;
  startAt?: string;
  endAt?: string;
  location?: string;
  dueAt?: string;
  /** The call named a day but no time; `startAt` or `dueAt` is 09:00 on that day. */
  allDay?: boolean;
  refersToExisting?: boolean;
  existingEventId?: string;
  needsConfirmation?: boolean;
  quote: string;
}

export interface Analysis {
  callId: string;
  summary: string;
  items: AnalysisItem[];
}
