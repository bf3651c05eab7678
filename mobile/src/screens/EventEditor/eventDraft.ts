import { addHours, addMinutes, isSameDay, startOfHour } from 'date-fns';
import { combineDayAndTime } from '../../components/editor/timeEdits';
import type { CalendarEvent, Instant } from '../../domain/records';
import { DEFAULT_EVENT_DURATION_MIN, type EventTime, getAllDayTime } from '../../domain/schedule';
import type { EventDraft } from '../../services/types';

interface NewEventDefaults {
  day: Date;
  now: Date;
  contactId: string | null;
  reminderMin: number | null;
}

export function getDefaultEnd(startAt: Date | Instant): Instant {
  return addMinutes(startAt, DEFAULT_EVENT_DURATION_MIN).toISOString();
}

/** A new event starts at the next full hour when `day` is today, and in the morning otherwise. */
export function createEventDraft({ day, now, ...fields }: NewEventDefaults): EventDraft {
  const start = isSameDay(day, now) ? startOfHour(addHours(now, 1)) : getAllDayTime(day);
  return {
    title: '',
    startAt: start.toISOString(),
    endAt: getDefaultEnd(start),
    allDay: false,
    location: null,
    note: null,
    ...fields,
  };
}

export function getEventDraft(event: CalendarEvent): EventDraft {
  const { title, startAt, endAt, allDay, location, contactId, note, reminderMin } = event;
  return { title, startAt, endAt, allDay, location, contactId, note, reminderMin };
}

/** An all-day event hides its times, so its end takes the start's and only the days compare. */
export function setEventEnd({ startAt, allDay }: EventTime, endAt: Instant | null): EventTime {
  return { startAt, allDay, endAt: allDay && endAt ? combineDayAndTime(endAt, startAt) : endAt };
}

/** Keeps the times, so that switching back restores them. */
export function setEventAllDay({ startAt, endAt }: EventTime, allDay: boolean): EventTime {
  return { startAt, allDay, endAt: !allDay && endAt === startAt ? getDefaultEnd(startAt) : endAt };
}
