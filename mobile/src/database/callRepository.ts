import { getSuggestionExpiry } from '../domain/merge/suggestions';
import type { Call, Instant } from '../domain/records';
import { createSearchText } from '../domain/searchText';
import type { SqlDatabase } from '../platform';
import { countRows, createRecordTable, type SqlCondition } from './recordTable';
import { MATCH_ALL } from './searchConditions';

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

  /** Returns the calls newest first. `groupQuery` selects a `groupId` column. */
  function listLatestInGroups(groupQuery: SqlCondition, callCondition: SqlCondition) {
    return table.select(
      `JOIN (${groupQuery.sql}) AS selected ON calls.rowid IN (
        SELECT rowid FROM calls INDEXED BY callsByGroup
        WHERE groupId = selected.groupId AND deleted = 0 AND ${callCondition.sql}
        ORDER BY startedAt DESC LIMIT ${CALLS_PER_GROUP}
      ) ORDER BY calls.startedAt DESC`,
      [...groupQuery.parameters, ...callCondition.parameters],
    );
  }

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

    /** Lists the latest matching calls of the `limit` groups with the latest matching call. */
    listGroupsByCall(callCondition: SqlCondition, limit: number) {
      // The index yields the newest calls first, so DISTINCT keeps each group's latest.
      const sql = `SELECT DISTINCT groupId FROM calls INDEXED BY callsByStart
        WHERE deleted = 0 AND ${callCondition.sql} ORDER BY startedAt DESC LIMIT ?`;
      return listLatestInGroups(
        { sql, parameters: [...callCondition.parameters, limit] },
        callCondition,
      );
    },

    /** Lists the latest calls of the `limit` matching contacts with the latest call. */
    listGroupsByContact(contactCondition: SqlCondition, limit: number) {
      const sql = `SELECT id AS groupId FROM contacts WHERE ${contactCondition.sql}
        ORDER BY (SELECT MAX(startedAt) FROM calls WHERE groupId = contacts.id) DESC LIMIT ?`;
      return listLatestInGroups(
        { sql, parameters: [...contactCondition.parameters, limit] },
        MATCH_ALL,
      );
    },
  };
}
