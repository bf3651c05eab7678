import type { Database } from 'sql.js';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../mobile/src/platform';

const maxParameterCount = 999;

/** Syntax that sql.js accepts and that SQLite 3.9, as Android 7 builds it, does not. */
const unsupportedSyntax: Record<string, RegExp> = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'JSON functions': /\bjsonb?(_\w+)?\s*\(|->/i,
  'window functions': /\bOVER\s*\(|\bWINDOW\s+\w+\s+AS\b/i,
  'aggregate FILTER': /\)\s*FILTER\s*\(/i,
  'row values': /\b(WHERE|AND|OR|ON|SET)\s+\(\s*[\w.]+(\s*,\s*[\w.]+)+\s*\)\s*([=<>]|IN\b)/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'newer scalar functions': /\b(iif|unixepoch|format|concat|concat_ws|string_agg)\s*\(/i,
  'DROP or RENAME COLUMN': /\b(DROP|RENAME)\s+COLUMN\b/i,
  'STRICT tables': /\)\s*STRICT\b/i,
  'generated columns': /\bGENERATED\s+ALWAYS\b/i,
  'RIGHT and FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'table-valued pragmas': /\bpragma_\w+/i,
  'several statements in one string': /^(?!\s*CREATE\s+TRIGGER)[^;]*;\s*\S/i,
};

function assertSupported(sql: string, parameters: SqlValue[]) {
  const sqlWithoutLiterals = sql.replace(/'[^']*'|--.*/g, '');
  for (const [feature, pattern] of Object.entries(unsupportedSyntax)) {
    if (pattern.test(sqlWithoutLiterals)) {
      throw new Error(`Android's SQLite does not support ${feature}: ${sql}`);
    }
  }
  if (parameters.length > maxParameterCount) {
    throw new Error(`${parameters.length} parameters exceed the limit of ${maxParameterCount}`);
  }
  for (const value of parameters) {
    if (value !== null && typeof value !== 'string' && typeof value !== 'number') {
      throw new Error(`Cannot bind a parameter of type ${typeof value}: ${sql}`);
    }
  }
}

/** Android binds by type only in INSERT, UPDATE and DELETE, and as text everywhere else. */
function convertParameters(sql: string, parameters: SqlValue[]): SqlValue[] {
  if (/^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)) return parameters;
  if (parameters.includes(null)) throw new Error(`Android cannot bind null in: ${sql}`);
  return parameters.map(String);
}

/** Restricts `database` to what react-native-sqlite-storage permits on Android. */
export function createSqlDatabase(database: Database, onCommit: () => void): SqlDatabase {
  function runStatement({ sql, parameters = [] }: SqlStatement) {
    assertSupported(sql, parameters);
    const statement = database.prepare(sql, convertParameters(sql, parameters));
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async query<Row>(sql: string, parameters?: SqlValue[]) {
      if (!/^\s*(SELECT|WITH|PRAGMA|EXPLAIN)\b/i.test(sql)) {
        throw new Error(`query() only reads; use executeBatch() for: ${sql}`);
      }
      return runStatement({ sql, parameters }) as Row[];
    },

    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(runStatement);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      onCommit();
    },
  };
}
