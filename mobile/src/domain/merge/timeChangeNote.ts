import type { LocaleSettings } from '../../platform';
import { formatDateAndTime, formatShortDate } from '../dateFormat';
import type { CalendarEvent } from '../records';

const NOTE_PREFIX = 'Time changed from';

/** Returns the event's note, with a line that records its present time. */
export function appendTimeChangeNote(event: CalendarEvent, now: Date, locale: LocaleSettings) {
  const formatStart = event.allDay ? formatShortDate : formatDateAndTime;
  const line = `${NOTE_PREFIX} ${formatStart(event.startAt, now, locale)}`;
  return event.note ? `${event.note}\n${line}` : line;
}

/** Removes the last such line, and keeps whatever the user has written since. */
export function removeTimeChangeNote(note: string | null): string | null {
  const lines = note?.split('\n') ?? [];
  const lastIndex = lines.map((line) => line.startsWith(NOTE_PREFIX)).lastIndexOf(true);
  return lines.filter((_, index) => index !== lastIndex).join('\n') || null;
}
