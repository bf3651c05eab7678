import { randomBytes } from 'node:crypto';

import pg from 'pg';

const ADMIN_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export async function queryDatabase<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an unmigrated database on the server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const name = `ringnote_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  await queryDatabase(ADMIN_URL, `create database ${name}`);
  return {
    url: url.href,
    drop: () => queryDatabase(ADMIN_URL, `drop database ${name} with (force)`),
  };
}

export async function listTables(url: string): Promise<string[]> {
  const tables = await queryDatabase<{ tablename: string }>(
    url,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  return tables.map((table) => table.tablename);
}

/** Returns one line per row of every table, with binary values decoded as text. */
export async function dumpRows(url: string): Promise<string[]> {
  const lines = [];
  for (const table of await listTables(url)) {
    const rows = await queryDatabase(url, `select * from ${table}`);
    lines.push(...rows.map((row) => `${table} ${Object.values(row).join(' ')}`));
  }
  return lines;
}

/** Holds the locks of `statement` until `release`, so that a request blocks at a known query. */
export async function holdLocks(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  await client.query(`begin; ${statement}`);
  return {
    async countBlockedQueries() {
      const rows = await queryDatabase(
        url,
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      return rows.length;
    },
    async release() {
      await client.query('commit');
      await client.end();
    },
  };
}
