import { startOfDay, subMinutes } from 'date-fns';
import type { CalendarEvent } from '../domain/records';
import { getEventEnd } from '../domain/schedule';
import type { SqlDatabase } from '../platform';
import { createRecordTable } from './recordTable';

const IS_SCHEDULED = `deleted = 0 AND status = 'scheduled'`;

export function createEventRepository(database: SqlDatabase) {
  const table = createRecordTable<CalendarEvent>(database, {
    name: 'events',
    columns: {
      contactId: 'scalar',
      sourceCallId: 'scalar',
      title: 'scalar',
      startAt: 'scalar',
      endAt: 'scalar',
      allDay: 'boolean',
      location: 'scalar',
      note: 'scalar',
      reminderMin: 'scalar',
      status: 'scalar',
      origin: 'scalar',
      decidedAt: 'scalar',
    },
    derivedColumns: {
      // The end of an all-day event depends on the time zone, so an instant on its last day is kept.
      endsAt: (event) =>
        event.allDay ? (event.endAt ?? event.startAt) : getEventEnd(event).toISOString(),
      remindAt: ({ deleted, status, startAt, reminderMin }) =>
        deleted || status !== 'scheduled' || reminderMin === null
          ? null
          : subMinutes(startAt, reminderMin).toISOString(),
    },
  });

  /** Scheduled events that started before `startsBefore` and are not over at `time`. */
  function listUnfinished(time: Date, startsBefore: Date) {
    return table.select(
      `INDEXED BY eventsByEnd
      WHERE endsAt >= ? AND startAt < ? AND (allDay = 1 OR endsAt > ?) AND ${IS_SCHEDULED}
      ORDER BY startAt, id`,
      [startOfDay(time).toISOString(), startsBefore.toISOString(), time.toISOString()],
    );
  }

  return {
    ...table,
    listUnfinished,

    /** Includes cancelled events. */
    listInRange(from: Date, to: Date) {
      return table.select(
        `INDEXED BY eventsByEnd
        WHERE endsAt >= ? AND startAt < ? AND deleted = 0 ORDER BY startAt, id`,
        [from.toISOString(), to.toISOString()],
      );
    },

    /** Scheduled events that are not over at `now`, in time order. */
    async listUpcoming(now: Date, { contactId, limit }: { contactId?: string; limit: number }) {
      const order = `${IS_SCHEDULED} ORDER BY startAt, id LIMIT ?`;
      if (contactId) {
        return table.select(
          `WHERE contactId = ? AND endsAt >= ? AND (allDay = 1 OR endsAt > ?) AND ${order}`,
          [contactId, startOfDay(now).toISOString(), now.toISOString(), limit],
        );
      }
      const [started, future] = await Promise.all([
        listUnfinished(now, now),
        table.select(`WHERE startAt >= ? AND ${order}`, [now.toISOString(), limit]),
      ]);
      return [...started, ...future].slice(0, limit);
    },

    /** Includes cancelled events. */
    listByContact(contactId: string, endsFrom: Date) {
      return table.select('WHERE contactId = ? AND endsAt >= ? ORDER BY startAt, id', [
        contactId,
        endsFrom.toISOString(),
      ]);
    },
  };
}
