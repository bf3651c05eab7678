import { isSameDay } from 'date-fns/isSameDay';
import { formatPhoneNumber, normalizePhoneNumber } from '../../mobile/src/domain/phoneNumber';
import type { CallerSnapshot, DatedText } from '../../mobile/src/domain/snapshots';
import type { PhoneState } from './phoneState';

export type CallerHistory = ReturnType<typeof selectHistory>;

export interface CallerContent {
  title: string;
  subtitle: string | null;
  link: string;
  body:
    { kind: 'empty' } | { kind: 'counts'; eventCount: number; taskCount: number } | CallerHistory;
}

const maxRowCount = 3;
const emptyContent = { link: 'ringnote://today', body: { kind: 'empty' } } as const;

function selectText(text: DatedText, nowMs: number) {
  return isSameDay(text.atMs, nowMs) ? text.sameDayText : text.otherDayText;
}

function listUnexpiredEvents(snapshot: CallerSnapshot, nowMs: number) {
  return snapshot.events.filter((event) => event.expiresAtMs > nowMs);
}

function selectHistory(snapshot: CallerSnapshot, nowMs: number) {
  const { tasks, lastCall } = snapshot;
  return {
    kind: 'history' as const,
    events: listUnexpiredEvents(snapshot, nowMs)
      .slice(0, maxRowCount)
      .map((event) => ({ ...event, isToday: isSameDay(event.startAtMs, nowMs) })),
    tasks: tasks.slice(0, maxRowCount).map(({ title, due, overdueAtMs }) => ({
      title,
      detail: due ? selectText(due, nowMs) : 'No due date',
      isOverdue: overdueAtMs !== null && overdueAtMs <= nowMs,
    })),
    lastCall: lastCall && { ...lastCall, heading: selectText(lastCall.heading, nowMs) },
  };
}

/** Selects what Android draws over the ringing screen at `nowMs`, or null when it draws nothing. */
export function selectCallerContent(state: PhoneState, nowMs: number): CallerContent | null {
  const { ringingCaller, overlayPreferences, locale } = state;
  if (!ringingCaller || !overlayPreferences || !state.permissions.phone) return null;

  const phoneNumber = normalizePhoneNumber(ringingCaller.number, locale.phoneRegion);
  if (phoneNumber === null) {
    return { ...emptyContent, title: 'Private number', subtitle: 'Caller ID is hidden' };
  }

  const snapshot = state.callerSnapshots[phoneNumber];
  if (!snapshot) {
    const title = formatPhoneNumber(phoneNumber, locale.phoneRegion);
    return { ...emptyContent, title, subtitle: 'New caller' };
  }

  const { title, subtitle, link, openTaskCount: taskCount } = snapshot;
  const eventCount = listUnexpiredEvents(snapshot, nowMs).length + snapshot.omittedEventCount;
  if (eventCount === 0 && taskCount === 0 && !snapshot.lastCall) {
    return { ...emptyContent, title, subtitle, link };
  }
  if (state.isLocked && !overlayPreferences.showsDetailsWhenLocked) {
    const body = { kind: 'counts', eventCount, taskCount } as const;
    return { title, subtitle: 'Unlock to see details', link, body };
  }
  return { title, subtitle, link, body: selectHistory(snapshot, nowMs) };
}
