import { getSuggestionExpiry } from '../domain/merge/suggestions';
import type { Call, Instant } from '../domain/records';
import { createSearchText } from '../domain/searchText';
import type { SqlDatabase } from '../platform';
import { countRows, createRecordTable, type SqlCondition } from './recordTable';

const CALLS_PER_GROUP = 3;
const IS_PROCESSING = `status IN ('uploading', 'analyzing') AND deleted = 0`;

/** Calls are grouped by contact. A call from a withheld number is a group of its own. */
export function getGroupId(call: Call): string {
  return call.contactId ?? call.id;
}

export function createCallRepository(database: SqlDatabase) {
  const table = createRecordTable<Call>(database, {
    name: 'calls',
    columns: {
      contactId: 'scalar',
      direction: 'scalar',
      startedAt: 'scalar',
      durationSec: 'scalar',
      timeZone: 'scalar',
      localFileUri: 'scalar',
      status: 'scalar',
      failReason: 'scalar',
      summary: 'scalar',
      summaryEdited: 'boolean',
      attempts: 'scalar',
      items: 'json',
      createdAt: 'scalar',
    },
    derivedColumns: {
      groupId: getGroupId,
      searchText: (call) => createSearchText(call.summary),
      suggestionsExpireAt: ({ items }) =>
        items
          .flatMap((item) => getSuggestionExpiry(item) ?? [])
          .sort()
          .pop() ?? null,
    },
  });

  return {
    ...table,

    /** Newest first. */
    listRecent({ contactId, limit }: { contactId?: string; limit: number }) {
      const order = 'deleted = 0 ORDER BY startedAt DESC LIMIT ?';
      return contactId
        ? table.select(`WHERE groupId = ? AND ${order}`, [contactId, limit])
        : table.select(`WHERE ${order}`, [limit]);
    },

    listStartedAfter(contactId: string, startedAt: Instant) {
      return table.select('WHERE groupId = ? AND startedAt > ?', [contactId, startedAt]);
    },

    /** The calls that this device has to upload, oldest first. Only it has their files. */
    listQueued() {
      return table.select(
        `WHERE ${IS_PROCESSING} AND localFileUri IS NOT NULL ORDER BY startedAt, id`,
      );
    },

    countProcessing: () => countRows(database, `calls WHERE ${IS_PROCESSING}`),

    /** Newest first. */
    listWithSuggestions(now: Date, limit: number) {
      return table.select(
        'INDEXED BY callsBySuggestionExpiry WHERE suggestionsExpireAt > ? ORDER BY startedAt DESC LIMIT ?',
        [now.toISOString(), limit],
      );
    },

    /**
     * Returns the latest calls that satisfy `condition` in each of the `limit` groups with the
     * latest such call, newest first.
     */
    listLatestPerGroup(condition: SqlCondition, limit: number) {
      const latestInGroup = `SELECT rowid FROM calls
        WHERE groupId = latest.groupId AND deleted = 0 AND ${condition.sql}
        ORDER BY startedAt DESC`;
      return table.select(
        `JOIN (
          SELECT groupId FROM calls AS latest INDEXED BY callsByStart
          WHERE ${condition.sql} AND rowid = (${latestInGroup} LIMIT 1)
          ORDER BY startedAt DESC LIMIT ?
        ) AS latest ON calls.rowid IN (${latestInGroup} LIMIT ${CALLS_PER_GROUP})
        ORDER BY calls.startedAt DESC`,
        [...condition.parameters, ...condition.parameters, limit, ...condition.parameters],
      );
    },
  };
}
