import { and, eq } from 'drizzle-orm';

import type { RecordInput, RecordKind, RecordsByKind } from '../api/schemas/records.js';
import { analyses, records } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import type { Cipher } from './cipher.js';
import { decryptRecord, encryptRecord, hashRecordKey, type RecordKey } from './recordCodec.js';

/** Returns the record that won: `input`, or the stored record if that is later. */
export async function saveRecord<Kind extends RecordKind>(
  dependencies: Dependencies,
  key: RecordKey<Kind>,
  input: RecordInput<Kind>,
): Promise<RecordsByKind[Kind]> {
  const { database, preparedQueries, cipher, getCurrentTime } = dependencies;
  const row = encryptRecord(cipher, key, input);
  const nowMs = getCurrentTime().getTime();
  const [written] = await preparedQueries.upsertRecord.execute({ ...row, nowMs });
  const winner = written
    ? decryptRecord(cipher, key.kind, { ...row, ...written })
    : await findRecord(dependencies, key);
  if (!winner) throw new ApiError('account_deleted');

  if (key.kind === 'call' && winner.deleted) {
    await database
      .delete(analyses)
      .where(and(eq(analyses.userId, key.userId), eq(analyses.callId, key.id)));
  }
  return winner;
}

/** The result may be a tombstone. */
export async function findRecord<Kind extends RecordKind>(
  { database, cipher }: Dependencies,
  key: RecordKey<Kind>,
): Promise<RecordsByKind[Kind] | undefined> {
  const [row] = await database.select().from(records).where(matchRecord(cipher, key));
  return row && decryptRecord(cipher, key.kind, row);
}

export async function listContactEvents(
  { database, cipher }: Dependencies,
  userId: string,
  contactId: string,
): Promise<RecordsByKind['event'][]> {
  const contactKeyHash = hashRecordKey(cipher, { userId, kind: 'contact', id: contactId });
  const rows = await database
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.contactKeyHash, contactKeyHash)));
  return rows.map((row) => decryptRecord(cipher, 'event', row));
}

export function matchRecord(cipher: Cipher, key: RecordKey) {
  return and(eq(records.userId, key.userId), eq(records.keyHash, hashRecordKey(cipher, key)));
}
