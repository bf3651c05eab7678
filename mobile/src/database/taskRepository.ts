import type { Task } from '../domain/records';
import type { SqlDatabase } from '../platform';
import { countRows, createRecordTable, joinConditions, type SqlCondition } from './recordTable';

/** Sorts after every instant. */
const UNDATED_SORT_KEY = 'undated';

export interface OpenTaskFilter {
  contactId?: string;
  dueAfter?: Date;
  dueBefore?: Date;
  limit?: number;
}

export function createTaskRepository(database: SqlDatabase) {
  const table = createRecordTable<Task>(database, {
    name: 'tasks',
    columns: {
      contactId: 'scalar',
      sourceCallId: 'scalar',
      title: 'scalar',
      dueAt: 'scalar',
      allDay: 'boolean',
      note: 'scalar',
      done: 'boolean',
      doneAt: 'scalar',
      origin: 'scalar',
    },
    derivedColumns: {
      sortKey: (task) => (task.done ? task.doneAt : task.dueAt) ?? UNDATED_SORT_KEY,
    },
  });

  return {
    ...table,

    /** By due date, with undated tasks last. They count as due after any date. */
    listOpen({ contactId, dueAfter, dueBefore, limit = -1 }: OpenTaskFilter) {
      const conditions: SqlCondition[] = [{ sql: 'deleted = 0 AND done = 0', parameters: [] }];
      if (contactId) conditions.push({ sql: 'contactId = ?', parameters: [contactId] });
      if (dueAfter) conditions.push({ sql: 'sortKey > ?', parameters: [dueAfter.toISOString()] });
      if (dueBefore) conditions.push({ sql: 'sortKey < ?', parameters: [dueBefore.toISOString()] });
      const { sql, parameters } = joinConditions(conditions, 'AND');
      return table.select(`WHERE ${sql} ORDER BY sortKey, id LIMIT ?`, [...parameters, limit]);
    },

    /** The most recently completed first. */
    listDone(limit: number) {
      return table.select('WHERE deleted = 0 AND done = 1 ORDER BY sortKey DESC, id DESC LIMIT ?', [
        limit,
      ]);
    },

    countOpen: () => countRows(database, 'tasks WHERE deleted = 0 AND done = 0'),
    countDone: () => countRows(database, 'tasks WHERE deleted = 0 AND done = 1'),
  };
}
