import type { SqlDatabase, SqlStatement } from '../platform';

/**
 * Lists the contacts whose records changed since the last background sync. Caller snapshots are
 * files outside the transaction, so the process can be killed before they are rewritten.
 */
export function createStaleSnapshotRepository(database: SqlDatabase) {
  return {
    async listContactIds(): Promise<string[]> {
      const rows = await database.query<{ contactId: string }>(
        'SELECT contactId FROM staleSnapshots',
      );
      return rows.map(({ contactId }) => contactId);
    },

    createSaveStatement(contactId: string): SqlStatement {
      return {
        sql: 'INSERT OR IGNORE INTO staleSnapshots (contactId) VALUES (?)',
        parameters: [contactId],
      };
    },

    clear: () => database.executeBatch([{ sql: 'DELETE FROM staleSnapshots' }]),
  };
}
