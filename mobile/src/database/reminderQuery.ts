import type { ReminderSource } from '../domain/reminderPlan';
import type { SqlDatabase } from '../platform';

/**
 * Lists the events and open tasks whose reminders are the first `limit` after `time`. It runs on
 * every write, so it reads only the columns that a reminder shows.
 */
export function listReminderSources(
  database: SqlDatabase,
  time: Date,
  limit: number,
): Promise<ReminderSource[]> {
  return database.query<ReminderSource>(
    `SELECT 'events' AS collection, id, title, remindAt, startAt, allDay, location,
      NULL AS phoneE164, NULL AS displayName
    FROM events WHERE remindAt > ?
    UNION ALL
    SELECT 'tasks', tasks.id, title, sortKey, dueAt, allDay, NULL, phoneE164, displayName
    FROM tasks LEFT JOIN contacts ON contacts.id = contactId
    WHERE tasks.deleted = 0 AND done = 0 AND sortKey > ? AND dueAt IS NOT NULL
    ORDER BY remindAt LIMIT ?`,
    [time.toISOString(), time.toISOString(), limit],
  );
}
