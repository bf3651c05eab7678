import type { SqlDatabase } from '../platform';

const SYNC_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  isUnsynced INTEGER NOT NULL`;

// There are no foreign keys: a pulled record can arrive before the record that it refers to.
const INITIAL_SCHEMA = [
  `CREATE TABLE account (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)`,
  `CREATE TABLE staleSnapshots (contactId TEXT PRIMARY KEY NOT NULL)`,

  `CREATE TABLE contacts (${SYNC_COLUMNS},
    phoneE164 TEXT NOT NULL,
    displayName TEXT,
    lastCallAt TEXT,
    searchText TEXT NOT NULL)`,
  `CREATE INDEX contactsUnsynced ON contacts (id) WHERE isUnsynced = 1`,
  `CREATE INDEX contactsByLastCall ON contacts (lastCallAt)`,

  `CREATE TABLE calls (${SYNC_COLUMNS},
    contactId TEXT,
    groupId TEXT NOT NULL,
    direction TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    timeZone TEXT NOT NULL,
    localFileUri TEXT,
    status TEXT NOT NULL,
    failReason TEXT,
    attempts INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    suggestionsExpireAt TEXT,
    searchText TEXT NOT NULL,
    summary TEXT,
    summaryEdited INTEGER NOT NULL,
    items TEXT NOT NULL)`,
  `CREATE INDEX callsUnsynced ON calls (id) WHERE isUnsynced = 1`,
  `CREATE INDEX callsByStart ON calls (startedAt, groupId, deleted, searchText)`,
  `CREATE INDEX callsByGroup ON calls (groupId, startedAt, deleted)`,
  `CREATE INDEX callsByStatus ON calls (status, startedAt)`,
  `CREATE INDEX callsBySuggestionExpiry ON calls (suggestionsExpireAt)`,

  `CREATE TABLE events (${SYNC_COLUMNS},
    contactId TEXT,
    sourceCallId TEXT,
    title TEXT NOT NULL,
    startAt TEXT NOT NULL,
    endAt TEXT,
    endsAt TEXT NOT NULL,
    allDay INTEGER NOT NULL,
    reminderMin INTEGER,
    remindAt TEXT,
    status TEXT NOT NULL,
    origin TEXT NOT NULL,
    decidedAt TEXT,
    location TEXT,
    note TEXT)`,
  `CREATE INDEX eventsUnsynced ON events (id) WHERE isUnsynced = 1`,
  `CREATE INDEX eventsByStart ON events (startAt)`,
  `CREATE INDEX eventsByEnd ON events (endsAt, startAt)`,
  `CREATE INDEX eventsByReminder ON events (remindAt)`,
  `CREATE INDEX eventsByContact ON events (contactId, startAt)`,

  `CREATE TABLE tasks (${SYNC_COLUMNS},
    contactId TEXT,
    sourceCallId TEXT,
    title TEXT NOT NULL,
    dueAt TEXT,
    sortKey TEXT NOT NULL,
    allDay INTEGER NOT NULL,
    done INTEGER NOT NULL,
    doneAt TEXT,
    origin TEXT NOT NULL,
    note TEXT)`,
  `CREATE INDEX tasksUnsynced ON tasks (id) WHERE isUnsynced = 1`,
  `CREATE INDEX tasksInOrder ON tasks (deleted, done, sortKey, id)`,
  `CREATE INDEX tasksByContact ON tasks (contactId, deleted, done, sortKey, id)`,
];

/** Append only: a device applies the migrations after the last one that it recorded. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  await database.executeBatch([
    { sql: 'CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)' },
  ]);
  const appliedCount = (await database.query('SELECT version FROM migrations')).length;
  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version < appliedCount) continue;
    await database.executeBatch([
      ...statements.map((sql) => ({ sql })),
      { sql: 'INSERT INTO migrations (version) VALUES (?)', parameters: [version] },
    ]);
  }
}
