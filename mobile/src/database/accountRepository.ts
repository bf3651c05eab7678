import type { LocalAccount } from '../domain/localAccount';
import type { SqlDatabase, SqlStatement } from '../platform';

export function createAccountRepository(database: SqlDatabase) {
  return {
    /** Resolves to null while this device holds no account. */
    async getAccount(): Promise<LocalAccount | null> {
      const [row] = await database.query<{ json: string }>('SELECT json FROM account');
      return row ? (JSON.parse(row.json) as LocalAccount) : null;
    },

    createSaveStatement(account: LocalAccount): SqlStatement {
      return {
        sql: 'INSERT OR REPLACE INTO account (id, json) VALUES (1, ?)',
        parameters: [JSON.stringify(account)],
      };
    },
  };
}
