import type { SyncedRecord, TableName } from '../domain/records';
import type { SqlDatabase, SqlRow, SqlStatement, SqlValue } from '../platform';
import { splitIntoChunks } from '../utils/splitIntoChunks';

const MAX_PARAMETER_COUNT = 999;

type ColumnType = 'scalar' | 'boolean' | 'json';

interface TableDefinition<Stored extends SyncedRecord> {
  name: TableName;
  /** One column per field, under the field's name. */
  columns: Record<Exclude<keyof Stored, keyof SyncedRecord>, ColumnType>;
  /** Columns that exist only to be searched or sorted. */
  derivedColumns: Record<string, (record: Stored) => SqlValue>;
}

export type QueryParameters = (string | number)[];

/** A SQL expression and the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: QueryParameters;
}

export interface RecordTable<Stored extends SyncedRecord> {
  /** `clauses` is the SQL after `FROM <table>`. */
  select(clauses: string, parameters?: QueryParameters): Promise<Stored[]>;
  /** Resolves to null for a tombstone. */
  getById(id: string): Promise<Stored | null>;
  /** Includes tombstones. */
  listByIds(ids: string[]): Promise<Stored[]>;
  listUnsynced(): Promise<Stored[]>;
  createSaveStatements(records: Stored[], options: { isUnsynced: boolean }): SqlStatement[];
}

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function joinConditions(conditions: SqlCondition[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export async function countRows(database: SqlDatabase, fromClause: string): Promise<number> {
  const [row] = await database.query<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM ${fromClause}`,
  );
  return row?.rowCount ?? 0;
}

function encodeValue(value: unknown, type: ColumnType): SqlValue {
  if (type === 'json') return JSON.stringify(value);
  return type === 'boolean' ? Number(value) : (value as SqlValue);
}

function decodeValue(value: SqlValue | undefined, type: ColumnType): unknown {
  if (type === 'json') return JSON.parse(String(value));
  return type === 'boolean' ? value === 1 : (value ?? null);
}

/** Creates the reads and writes that all synced tables share. */
export function createRecordTable<Stored extends SyncedRecord>(
  database: SqlDatabase,
  { name, columns, derivedColumns }: TableDefinition<Stored>,
): RecordTable<Stored> {
  const fields = Object.entries<ColumnType>({
    id: 'scalar',
    updatedAt: 'scalar',
    deleted: 'boolean',
    ...columns,
  });
  const fieldNames = fields.map(([field]) => field);
  const selectList = fieldNames.map((field) => `${name}.${field}`).join(', ');
  const columnNames = [...fieldNames, ...Object.keys(derivedColumns), 'isUnsynced'];
  const rowPlaceholders = `(${createPlaceholders(columnNames.length)})`;

  function decodeRow(row: SqlRow): Stored {
    const record: Record<string, unknown> = {};
    for (const [field, type] of fields) record[field] = decodeValue(row[field], type);
    return record as Stored;
  }

  function encodeRecord(record: Stored, isUnsynced: boolean): SqlValue[] {
    return [
      ...fields.map(([field, type]) => encodeValue(record[field as keyof Stored], type)),
      ...Object.values(derivedColumns).map((derive) => derive(record)),
      Number(isUnsynced),
    ];
  }

  async function select(clauses: string, parameters: QueryParameters = []) {
    const rows = await database.query(`SELECT ${selectList} FROM ${name} ${clauses}`, parameters);
    return rows.map(decodeRow);
  }

  return {
    select,
    getById: async (id) => (await select('WHERE id = ? AND deleted = 0', [id]))[0] ?? null,
    async listByIds(ids) {
      const selections = splitIntoChunks([...new Set(ids)], MAX_PARAMETER_COUNT).map((chunk) =>
        select(`WHERE id IN (${createPlaceholders(chunk.length)})`, chunk),
      );
      return (await Promise.all(selections)).flat();
    },
    listUnsynced: () => select('WHERE isUnsynced = 1'),
    createSaveStatements(records, { isUnsynced }) {
      const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columnNames.length);
      return splitIntoChunks(records, rowsPerStatement).map((chunk) => ({
        sql: `INSERT OR REPLACE INTO ${name} (${columnNames.join(', ')})
          VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
        parameters: chunk.flatMap((record) => encodeRecord(record, isUnsynced)),
      }));
    },
  };
}
