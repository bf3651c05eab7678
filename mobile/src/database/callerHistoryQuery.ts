import { startOfDay } from 'date-fns';
import type { CallerHistory } from '../domain/callerSnapshot';
import type { Contact } from '../domain/records';
import { isEventOver } from '../domain/schedule';
import { createPlaceholders } from './recordTable';
import type { Repositories } from './repositories';

/** Reads the histories of up to 998 `contacts` with one query per table. */
export async function listCallerHistories(
  repositories: Repositories,
  contacts: Contact[],
  now: Date,
): Promise<CallerHistory[]> {
  const contactIds = contacts.map(({ id }) => id);
  const placeholders = createPlaceholders(contactIds.length);
  const [events, tasks, lastCalls] = await Promise.all([
    repositories.events.select(
      `INDEXED BY eventsByContact
      WHERE contactId IN (${placeholders}) AND endsAt >= ? AND deleted = 0 AND status = 'scheduled'
      ORDER BY startAt, id`,
      [...contactIds, startOfDay(now).toISOString()],
    ),
    repositories.tasks.select(
      `INDEXED BY tasksByContact
      WHERE contactId IN (${placeholders}) AND deleted = 0 AND done = 0 ORDER BY sortKey, id`,
      contactIds,
    ),
    repositories.calls.select(
      `WHERE rowid IN (
        SELECT (
          SELECT rowid FROM calls WHERE groupId = contacts.id AND deleted = 0 AND summary <> ''
          ORDER BY startedAt DESC LIMIT 1
        ) FROM contacts WHERE id IN (${placeholders})
      )`,
      contactIds,
    ),
  ]);

  return contacts.map((contact) => {
    const isOwned = ({ contactId }: { contactId: string | null }) => contactId === contact.id;
    const call = lastCalls.find(isOwned);
    return {
      contact,
      upcomingEvents: events.filter((event) => isOwned(event) && !isEventOver(event, now)),
      openTasks: tasks.filter(isOwned),
      lastCall: call?.summary ? { startedAt: call.startedAt, summary: call.summary } : null,
    };
  });
}
