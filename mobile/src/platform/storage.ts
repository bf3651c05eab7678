export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/**
 * SQLite 3.9, as Android 7 ships it: no UPSERT, RETURNING, JSON, row values or window functions,
 * and at most 999 parameters in a statement.
 */
export interface SqlDatabase {
  /** Runs a SELECT. Android binds each of its parameters as text, and cannot bind null. */
  query<Row = SqlRow>(sql: string, parameters?: (string | number)[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, which is rolled back if one of them fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  /** Resolves to null when no token is stored or the keychain cannot be read. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
