import { millisecondsInMinute } from 'date-fns/constants';
import type { ServerRecord, SyncPage } from '../../api/sync';
import type { RecordTables } from '../../database/repositories';
import type { LocalAccount } from '../../domain/localAccount';
import { TABLE_NAMES, type TableName } from '../../domain/records';
import type { Connection } from '../account/connection';
import type { SessionContext } from '../context';
import type { TableWrite } from '../localStore';
import { pairServerRecord } from './serverRecords';

/** A smaller difference between the clocks can be the response's own delay. */
const CLOCK_TOLERANCE_MS = millisecondsInMinute;

interface FetchedPage {
  page: SyncPage;
  clockOffsetMs: number;
}

function getClockOffsetMs(serverTimeMs: number | null, now: Date): number {
  const offsetMs = serverTimeMs === null ? 0 : serverTimeMs - now.getTime();
  return Math.abs(offsetMs) < CLOCK_TOLERANCE_MS ? 0 : offsetMs;
}

/** Skips rows with an unsynced edit. Their push returns the record that won. */
async function preparePulledRecords<Name extends TableName>(
  { repositories, store }: SessionContext,
  name: Name,
  serverRecords: ServerRecord<Name>[],
): Promise<TableWrite> {
  const tables: RecordTables = repositories;
  const unsyncedIds = new Set((await tables[name].listUnsynced()).map(({ id }) => id));
  const storedRecords = await store.loadStoredRecords(name, serverRecords);
  const pairs = serverRecords
    .filter(({ id }) => !unsyncedIds.has(id))
    .map((record) => pairServerRecord(name, record, storedRecords.get(record.id)));
  return store.prepareTableWrite(name, pairs, { isUnsynced: false });
}

/** Saves the page and its cursor in one transaction. */
async function savePage(context: SessionContext, page: SyncPage, clockOffsetMs: number) {
  const { store, changes } = context;
  const previous = await store.requireAccount();
  const account: LocalAccount = {
    ...previous,
    serverUser: page.user,
    syncCursor: page.cursor,
    clockOffsetMs,
    isRestored: previous.isRestored || !page.hasMore,
  };
  const tableWrites = await Promise.all(
    TABLE_NAMES.filter((name) => page[name].length > 0).map((name) =>
      preparePulledRecords(context, name, page[name]),
    ),
  );
  await store.commit({ tableWrites, account, isRestoring: !previous.isRestored });

  if (JSON.stringify(page.user) !== JSON.stringify(previous.serverUser)) changes.emit(['settings']);
  if (!previous.isRestored) changes.emit(['session']);
}

export async function pullChanges(context: SessionContext, connection: Connection) {
  const { platform, store } = context;

  async function fetchPage(cursor: LocalAccount['syncCursor']): Promise<FetchedPage> {
    const { page, serverTimeMs } = await connection.api.sync.getPage(cursor);
    return { page, clockOffsetMs: getClockOffsetMs(serverTimeMs, platform.clock.now()) };
  }

  const { syncCursor } = await store.requireAccount();
  let request: Promise<FetchedPage> | null = fetchPage(syncCursor);
  while (request) {
    const { page, clockOffsetMs }: FetchedPage = await request;
    // The next page downloads while this one is saved. Its failure surfaces at the `await` above.
    request = page.hasMore ? fetchPage(page.cursor) : null;
    request?.catch(() => {});
    await store.runExclusive(async () => {
      connection.assertOpen();
      await savePage(context, page, clockOffsetMs);
    });
  }
}
