// The caller overlay and the widget are drawn by Kotlin while JavaScript is not running. These
// snapshots hold their final text, and the instants at which that text changes.

/** Text about the instant `atMs`, worded for that day and for any other day. */
export interface DatedText {
  atMs: number;
  /** "Due today, 11:15 AM" */
  sameDayText: string;
  /** "Due Tue 12 Jan, 11:15 AM" */
  otherDayText: string;
}

export interface CallerEventRow {
  /** The date tile shows `weekday` over `dayOfMonth`, and is filled on the day of `startAtMs`. */
  weekday: string;
  dayOfMonth: string;
  startAtMs: number;
  title: string;
  /** "11:30 AM · 14 Alder Lane" */
  detail: string;
  expiresAtMs: number;
}

export interface CallerTaskRow {
  title: string;
  /** Null, like `overdueAtMs`, for a task without a due date. */
  due: DatedText | null;
  overdueAtMs: number | null;
}

export interface CallerSnapshot {
  phoneE164: string;
  /** The contact's name, or the formatted number when it has none. */
  title: string;
  /** The formatted number, or null when it is the title. */
  subtitle: string | null;
  link: string;
  /** More than the 3 that are shown, since rows expire. */
  events: CallerEventRow[];
  /** The number of upcoming events that `events` omits. */
  omittedEventCount: number;
  tasks: CallerTaskRow[];
  openTaskCount: number;
  lastCall: { heading: DatedText; summary: string } | null;
}

export interface OverlayPreferences {
  showsDetailsWhenLocked: boolean;
  textScale: number;
}

export interface WidgetEventRow {
  /** "11:30 AM" or "All day" */
  label: string;
  title: string;
  expiresAtMs: number;
}

export interface WidgetTaskRow {
  /** "11:15 AM", "Today", "Wed", "20 Jan" or "Anytime". From `overdueAtMs` on, "Overdue" is drawn. */
  label: string;
  title: string;
  isDueThisDay: boolean;
  overdueAtMs: number | null;
}

export interface WidgetDay {
  startAtMs: number;
  endAtMs: number;
  /** "Tuesday 12 January" */
  title: string;
  events: WidgetEventRow[];
  tasks: WidgetTaskRow[];
}

export interface WidgetSnapshot {
  days: WidgetDay[];
}
