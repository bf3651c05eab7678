import { createId } from '../domain/ids';
import type { CalendarEvent } from '../domain/records';
import { doEventsOverlap, getEventEnd, normalizeTime } from '../domain/schedule';
import { createEventTombstone } from '../domain/tombstones';
import { UserFacingError } from '../domain/userFacingError';
import { eventDraftSchema, parseInput } from '../domain/validation';
import type { ServiceContext } from './context';
import type { EventDraft, EventService } from './types';

function parseDraft(draft: EventDraft): EventDraft {
  const parsed = parseInput(eventDraftSchema, draft);
  const startAt = normalizeTime(parsed.startAt, parsed.allDay);
  const endAt = parsed.endAt && normalizeTime(parsed.endAt, parsed.allDay);
  return { ...parsed, startAt, endAt: endAt === startAt ? null : endAt };
}

export function createEventService({
  platform,
  repositories,
  write,
}: ServiceContext): EventService {
  const { events, contacts } = repositories;
  const getNowInstant = () => platform.clock.now().toISOString();

  function changeEvent(id: string, change: (event: CalendarEvent) => CalendarEvent) {
    return write(async () => {
      const event = await events.getById(id);
      if (!event) throw new UserFacingError('This event has been deleted.');
      const changed = change(event);
      const isDecision =
        changed.startAt !== event.startAt ||
        changed.allDay !== event.allDay ||
        changed.status !== event.status;
      return { events: [isDecision ? { ...changed, decidedAt: getNowInstant() } : changed] };
    });
  }

  return {
    getEvent: async (id) => contacts.attachContact(await events.getById(id)),

    listEvents: async (from, to) => contacts.attachContacts(await events.listInRange(from, to)),

    listUpcomingEvents: async (filter) =>
      contacts.attachContacts(await events.listUpcoming(platform.clock.now(), filter)),

    async listOverlappingEvents(event) {
      const candidates = await events.listUnfinished(new Date(event.startAt), getEventEnd(event));
      return candidates.filter((other) => other.id !== event.id && doEventsOverlap(event, other));
    },

    async createEvent(draft) {
      const now = getNowInstant();
      const event: CalendarEvent = {
        ...parseDraft(draft),
        id: createId(),
        updatedAt: now,
        deleted: false,
        sourceCallId: null,
        status: 'scheduled',
        origin: 'manual',
        decidedAt: now,
      };
      await write(async () => ({ events: [event] }));
      return event;
    },

    updateEvent: (id, changes) =>
      changeEvent(id, (event) => ({ ...event, ...parseDraft({ ...event, ...changes }) })),

    setEventCancelled: (id, isCancelled) =>
      changeEvent(id, (event) => ({ ...event, status: isCancelled ? 'cancelled' : 'scheduled' })),

    deleteEvent: (id) =>
      write(async () => {
        const event = await events.getById(id);
        return event ? { events: [createEventTombstone(event)] } : {};
      }),
  };
}
