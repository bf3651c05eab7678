import { type RecordTypes, TABLE_NAMES, type TableName } from '../domain/records';
import type { SqlDatabase } from '../platform';
import { createAccountRepository } from './accountRepository';
import { createCallRepository } from './callRepository';
import { createContactRepository } from './contactRepository';
import { createEventRepository } from './eventRepository';
import { countRows, type RecordTable } from './recordTable';
import { createStaleSnapshotRepository } from './staleSnapshotRepository';
import { createTaskRepository } from './taskRepository';

export type Repositories = ReturnType<typeof createRepositories>;

/** The view of `Repositories` for code that treats all synced tables alike. */
export type RecordTables = { [Name in TableName]: RecordTable<RecordTypes[Name]> };

export function createRepositories(database: SqlDatabase) {
  async function countInAllTables(condition: string): Promise<number> {
    const counts = TABLE_NAMES.map((name) => countRows(database, `${name} WHERE ${condition}`));
    return (await Promise.all(counts)).reduce((sum, count) => sum + count);
  }

  return {
    account: createAccountRepository(database),
    staleSnapshots: createStaleSnapshotRepository(database),
    contacts: createContactRepository(database),
    calls: createCallRepository(database),
    events: createEventRepository(database),
    tasks: createTaskRepository(database),

    countRecords: () => countInAllTables('deleted = 0'),
    countUnsyncedRecords: () => countInAllTables('isUnsynced = 1'),

    deleteAllRows() {
      const tableNames = ['account', 'staleSnapshots', ...TABLE_NAMES];
      return database.executeBatch(tableNames.map((name) => ({ sql: `DELETE FROM ${name}` })));
    },
  };
}
