import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 20_000;

/** The SQLSTATE classes for connection failures, rollbacks, exhausted resources and shutdown. */
const TRANSIENT_ERROR_CODE = /^(08|40|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

export type Database = ReturnType<typeof connectDatabase>;

/** The pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(connectionString: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool listens only to idle clients,
  // and emits their errors again.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return drizzle(pool);
}

/** Use this and not `database.transaction`, which leaks the pool's client when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: QueryExecutor) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new ApiError('service_unavailable', { cause });
  });
  try {
    const result = await drizzle(client).transaction(runQueries, config);
    client.release();
    return result;
  } catch (error) {
    // The connection's state is unknown, so it is closed instead of reused.
    client.release(true);
    throw error;
  }
}

/** Returns undefined unless `error` is a query failure that the client can act on. */
export function convertDatabaseError(error: unknown): ApiError | undefined {
  if (!(error instanceof DrizzleQueryError)) return undefined;
  const { cause } = error;
  if (!(cause instanceof pg.DatabaseError) || TRANSIENT_ERROR_CODE.test(cause.code ?? '')) {
    return new ApiError('service_unavailable', { cause });
  }
  // Every foreign key refers to `users`, so the account was deleted during the request.
  return cause.code === FOREIGN_KEY_VIOLATION ? new ApiError('account_deleted') : undefined;
}
