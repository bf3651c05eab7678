import SQLite, { type ResultSet, type SQLError } from 'react-native-sqlite-storage';
import type { SqlDatabase, SqlValue } from '..';

/** The library's callback API. Its published types omit `sqlBatch` and misstate `executeSql`. */
interface Connection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: (error: SQLError) => void,
  ): void;
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onError: (error: SQLError) => void,
  ): void;
}

function openConnection(): Promise<Connection> {
  return new Promise((resolve, reject) => {
    // On iOS, the default location is left out of iCloud backups.
    const connection = SQLite.openDatabase(
      { name: 'ringnote.db', location: 'default' },
      () => resolve(connection as unknown as Connection),
      (error) => reject(new Error(`Cannot open ringnote.db: ${error.message}`)),
    );
  });
}

export function createDatabase(): SqlDatabase {
  let connectionPromise: Promise<Connection> | undefined;

  function getConnection(): Promise<Connection> {
    connectionPromise ??= openConnection().catch((error: unknown) => {
      connectionPromise = undefined;
      throw error;
    });
    return connectionPromise;
  }

  return {
    async query(sql, parameters = []) {
      const connection = await getConnection();
      return new Promise((resolve, reject) => {
        connection.executeSql(
          sql,
          parameters,
          (result) => resolve(result.rows.raw()),
          (error) => reject(new Error(error.message)),
        );
      });
    },

    async executeBatch(statements) {
      const connection = await getConnection();
      return new Promise((resolve, reject) => {
        connection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          resolve,
          (error) => reject(new Error(error.message)),
        );
      });
    },
  };
}
