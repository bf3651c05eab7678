import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';

import type { Database } from './connection.js';
import { records, sessions, users } from './schema.js';

const MAX_SESSION_BATCH_SIZE = 100;

export type PreparedQueries = ReturnType<typeof prepareQueries>;

/** The two queries of every record write. Building and planning them costs more than running them. */
export function prepareQueries(database: Database) {
  return { findSession: prepareFindSession(database), upsertRecord: prepareUpsertRecord(database) };
}

/**
 * Finds the sessions of all requests of one event loop iteration in one query. Nothing is cached,
 * so a revocation on any instance takes effect at once.
 */
function prepareFindSession(database: Database) {
  const query = database
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions');

  const loader = new DataLoader(
    async (tokenHashes: readonly Buffer[]) => {
      const rows = await query.execute({ tokenHashes });
      return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash.equals(tokenHash)));
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: MAX_SESSION_BATCH_SIZE },
  );
  return (tokenHash: Buffer) => loader.load(tokenHash);
}

/**
 * Returns the stored `updatedAtMs` if the write wins, and no row otherwise. The later write wins,
 * then a tombstone, then the greater content hash. A future `updatedAtMs` is clamped to `nowMs`,
 * but stays later than the value that it replaces.
 */
function prepareUpsertRecord(database: Database) {
  const updatedAtMs = sql`${sql.placeholder('updatedAtMs')}::bigint`;
  const nowMs = sql`${sql.placeholder('nowMs')}::bigint`;
  const lockedUser = database.$with('locked_user').as(
    database
      .update(users)
      .set({ syncVersion: sql`${users.syncVersion} + 1` })
      .where(eq(users.id, sql.placeholder('userId')))
      .returning({ syncVersion: users.syncVersion }),
  );

  return database
    .with(lockedUser)
    .insert(records)
    .values({
      userId: sql.placeholder('userId'),
      kind: sql.placeholder('kind'),
      keyHash: sql.placeholder('keyHash'),
      // For a deleted user, the 0 lets the insert reach the foreign key check.
      version: sql`coalesce((select ${lockedUser.syncVersion} from ${lockedUser}), 0)`,
      updatedAtMs: sql`least(${updatedAtMs}, ${nowMs})`,
      deleted: sql.placeholder('deleted'),
      encryptedContent: sql.placeholder('encryptedContent'),
      contentHash: sql.placeholder('contentHash'),
      contactKeyHash: sql.placeholder('contactKeyHash'),
    })
    .onConflictDoUpdate({
      target: [records.userId, records.keyHash],
      set: {
        version: sql`excluded.version`,
        updatedAtMs: sql`least(${updatedAtMs}, greatest(${nowMs}, ${records.updatedAtMs} + 1))`,
        deleted: sql`excluded.deleted`,
        encryptedContent: sql`excluded.encrypted_content`,
        contentHash: sql`excluded.content_hash`,
        contactKeyHash: sql`excluded.contact_key_hash`,
      },
      setWhere: sql`(${updatedAtMs}, excluded.deleted, excluded.content_hash)
        > (${records.updatedAtMs}, ${records.deleted}, ${records.contentHash})`,
    })
    .returning({ updatedAtMs: records.updatedAtMs })
    .prepare('upsert_record');
}
