import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { RecordKind } from '../api/schemas/records.js';
import type { SyncPage } from '../api/schemas/sync.js';
import { type QueryExecutor, runTransaction } from '../database/connection.js';
import { records } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { SYNC_PAGE_BYTES, SYNC_PAGE_RECORD_COUNT } from '../limits.js';
import { decryptUser, getUserRow, selectUser } from './accounts.js';
import { decryptRecord } from './recordCodec.js';

export async function getChanges(
  { database, cipher }: Dependencies,
  userId: string,
  since: number,
): Promise<SyncPage> {
  const { userRow, rows, cursor, hasMore } = await runTransaction(
    database,
    (transaction) => readPage(transaction, userId, since),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

  function decryptRecords<Kind extends RecordKind>(kind: Kind) {
    return rows
      .filter((row) => row.kind === kind)
      .map((row) => decryptRecord(cipher, kind, { ...row, userId }));
  }

  return {
    cursor,
    hasMore,
    user: decryptUser(cipher, userRow),
    contacts: decryptRecords('contact'),
    calls: decryptRecords('call'),
    events: decryptRecords('event'),
    tasks: decryptRecords('task'),
  };
}

async function readPage(transaction: QueryExecutor, userId: string, since: number) {
  const userRow = getUserRow(await selectUser(transaction, userId));
  const rows = since < userRow.syncVersion ? await selectPageRows(transaction, userId, since) : [];
  const lastVersion = rows.at(-1)?.version;
  if (lastVersion !== undefined && (await hasChanges(transaction, userId, lastVersion))) {
    return { userRow, rows, cursor: lastVersion, hasMore: true };
  }
  return { userRow, rows, cursor: userRow.syncVersion, hasMore: false };
}

async function hasChanges(transaction: QueryExecutor, userId: string, since: number) {
  const rows = await transaction
    .select({ version: records.version })
    .from(records)
    .where(matchChanges(userId, since))
    .orderBy(records.version)
    .limit(1);
  return rows.length > 0;
}

/** A page ends at `SYNC_PAGE_RECORD_COUNT`, or with the record that reaches `SYNC_PAGE_BYTES`. */
function selectPageRows(transaction: QueryExecutor, userId: string, since: number) {
  const byteCount = sql`octet_length(${records.encryptedContent})`;
  const candidates = transaction
    .select({
      kind: records.kind,
      keyHash: records.keyHash,
      deleted: records.deleted,
      version: records.version,
      updatedAtMs: records.updatedAtMs,
      encryptedContent: records.encryptedContent,
      byteOffset: sql`sum(${byteCount}) over (order by ${records.version}) - ${byteCount}`.as(
        'byte_offset',
      ),
    })
    .from(records)
    .where(matchChanges(userId, since))
    .orderBy(records.version)
    .limit(SYNC_PAGE_RECORD_COUNT)
    .as('candidates');
  return transaction
    .select()
    .from(candidates)
    .where(lt(candidates.byteOffset, SYNC_PAGE_BYTES))
    .orderBy(candidates.version);
}

function matchChanges(userId: string, since: number) {
  return and(eq(records.userId, userId), gt(records.version, since));
}
