import { ApiError } from '../../api/apiError';
import type { ServerRecord } from '../../api/sync';
import type { RecordTables } from '../../database/repositories';
import {
  countPendingChanges,
  getCurrentUser,
  removePushedChanges,
} from '../../domain/localAccount';
import { type SyncedRecord, TABLE_NAMES, type TableName } from '../../domain/records';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { Connection } from '../account/connection';
import type { SessionContext } from '../context';
import { pairServerRecord } from './serverRecords';

const CONCURRENT_REQUEST_COUNT = 8;

/** The errors of the records that the server did not store, by record ID. They stay unsynced. */
export type PushFailures = Map<string, ApiError>;

interface PushedRecord<Name extends TableName> {
  sent: SyncedRecord;
  winner: ServerRecord<Name>;
}

/** Whether the next record can succeed where this one failed, unlike during an outage. */
function isRecordError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === 401) return false;
  return !error.isRetryable || error.status === 500;
}

function saveWinners<Name extends TableName>(
  { store }: SessionContext,
  connection: Connection,
  { name, pushed }: { name: Name; pushed: PushedRecord<Name>[] },
) {
  return store.runExclusive(async () => {
    connection.assertOpen();
    const storedRecords = await store.loadStoredRecords(
      name,
      pushed.map(({ sent }) => sent),
    );
    // A record that was edited during its request has a later `updatedAt`, and stays unsynced.
    const pairs = pushed
      .filter(({ sent }) => storedRecords.get(sent.id)?.updatedAt === sent.updatedAt)
      .map(({ sent, winner }) => pairServerRecord(name, winner, storedRecords.get(sent.id)));
    await store.commit({
      tableWrites: [store.prepareTableWrite(name, pairs, { isUnsynced: false })],
    });
  });
}

async function pushTable<Name extends TableName>(
  context: SessionContext,
  connection: Connection,
  name: Name,
): Promise<[string, ApiError][]> {
  const tables: RecordTables = context.repositories;
  const failures: [string, ApiError][] = [];

  for (const chunk of splitIntoChunks(
    await tables[name].listUnsynced(),
    CONCURRENT_REQUEST_COUNT,
  )) {
    const pushed: PushedRecord<Name>[] = [];
    const outageErrors: unknown[] = [];
    await Promise.all(
      chunk.map(async (sent) => {
        try {
          pushed.push({ sent, winner: await connection.api.sync.putRecord(name, sent) });
        } catch (error) {
          if (isRecordError(error)) failures.push([sent.id, error]);
          else outageErrors.push(error);
        }
      }),
    );
    if (pushed.length > 0) await saveWinners(context, connection, { name, pushed });
    if (outageErrors.length > 0) throw outageErrors[0];
  }
  return failures;
}

export async function pushRecords(
  context: SessionContext,
  connection: Connection,
): Promise<PushFailures> {
  const failures: [string, ApiError][] = [];
  for (const name of TABLE_NAMES) failures.push(...(await pushTable(context, connection, name)));
  return new Map(failures);
}

/** Runs after a pull, so that exclusions are applied to the server's latest list. */
export async function pushUserChanges(
  { store }: SessionContext,
  connection: Connection,
): Promise<PushFailures> {
  const account = await store.requireAccount();
  const pushed = account.pendingChanges;
  if (countPendingChanges(pushed) === 0) return new Map();

  const hasExclusions = Object.keys(pushed.exclusions).length > 0;
  const excludedNumbers = hasExclusions ? getCurrentUser(account).excludedNumbers : undefined;
  try {
    const serverUser = await connection.api.account.updateUser({
      ...pushed.values,
      excludedNumbers,
    });
    await store.runExclusive(async () => {
      connection.assertOpen();
      const current = await store.requireAccount();
      const pendingChanges = removePushedChanges(current.pendingChanges, pushed);
      await store.commit({ account: { ...current, serverUser, pendingChanges } });
    });
    return new Map();
  } catch (error) {
    if (!isRecordError(error)) throw error;
    return new Map([[account.serverUser.id, error]]);
  }
}
