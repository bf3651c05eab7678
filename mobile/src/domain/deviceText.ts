import { getEventEnd, type TaskTime } from './schedule';

/** Returns the link that opens a record from a notification or the caller overlay. */
export function buildRecordLink(
  collection: 'events' | 'tasks' | 'calls' | 'contacts',
  id: string,
): string {
  return `ringnote://${collection}/${id}`;
}

/** "11:30 AM · 14 Alder Lane", without the details that are absent. */
export function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the instant from which a task is overdue, or null when it has no due date. */
export function getOverdueAtMs({ dueAt, allDay }: TaskTime): number | null {
  if (dueAt === null) return null;
  // An all-day task lasts as long as an all-day event on its date.
  return allDay
    ? getEventEnd({ startAt: dueAt, endAt: null, allDay }).getTime()
    : Date.parse(dueAt);
}
