import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

function createExpiresAtColumn() {
  return timestamp('expires_at', { withTimezone: true }).notNull();
}

function createUserIdColumn() {
  return uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  encryptedSettings: bytea('encrypted_settings').notNull(),
  /** Incremented by each record write, under this row's lock, so versions commit in order. */
  syncVersion: bigint('sync_version', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytea('token_hash').primaryKey(),
    userId: createUserIdColumn(),
    expiresAt: createExpiresAtColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: bytea('email_hash').primaryKey(),
  codeHash: bytea('code_hash').notNull(),
  guessCount: integer('guess_count').notNull(),
  expiresAt: createExpiresAtColumn(),
});

export const rateLimits = pgTable(
  'rate_limits',
  {
    /** The keyed hash of an email address, a client address or a user ID. */
    subjectHash: bytea('subject_hash').notNull(),
    name: text('name').notNull(),
    count: integer('count').notNull(),
    expiresAt: createExpiresAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);

export const recordKind = pgEnum('record_kind', ['contact', 'call', 'event', 'task']);

/**
 * Every synced record. The server does not query by content, so the content is one encrypted JSON
 * document. Records arrive in any order, so there are no foreign keys between them.
 */
export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn(),
    kind: recordKind('kind').notNull(),
    /** Stands for the ID, which for a contact would reveal its phone number to a brute-force search. */
    keyHash: bytea('key_hash').notNull(),
    version: bigint('version', { mode: 'number' }).notNull(),
    updatedAtMs: bigint('updated_at_ms', { mode: 'number' }).notNull(),
    deleted: boolean('deleted').notNull(),
    /** The ID and the content. A tombstone has only the ID. */
    encryptedContent: bytea('encrypted_content').notNull(),
    /** Breaks ties between writes with the same `updatedAtMs`. */
    contentHash: bytea('content_hash').notNull(),
    /** For an event, the `keyHash` of its contact. */
    contactKeyHash: bytea('contact_key_hash'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.keyHash] }),
    uniqueIndex().on(table.userId, table.version),
    index()
      .on(table.userId, table.contactKeyHash)
      .where(sql`${table.contactKeyHash} is not null`),
  ],
);

/** The latest analysis of each call, kept so that a phone can fetch a response that it missed. */
export const analyses = pgTable(
  'analyses',
  {
    userId: createUserIdColumn(),
    callId: uuid('call_id').notNull(),
    /** The job that may write this row. A later upload replaces it. */
    jobId: uuid('job_id').notNull(),
    /** Null while the job runs. */
    encryptedOutcome: bytea('encrypted_outcome'),
    /** The end of the lease while the job runs, and of the retention period afterwards. */
    expiresAt: createExpiresAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.callId] }), index().on(table.expiresAt)],
);
