import pLimit from 'p-limit';
import type { RecordTables, Repositories } from '../database/repositories';
import type { LocalAccount } from '../domain/localAccount';
import {
  type RecordChanges,
  type RecordTypes,
  type SyncedRecord,
  TABLE_NAMES,
  type TableName,
} from '../domain/records';
import { UserFacingError } from '../domain/userFacingError';
import type { Platform, SqlStatement } from '../platform';
import type { ChangeEmitter } from './changeFeed';
import type { WriteOptions } from './context';

export interface RecordPair<Name extends TableName> {
  record: RecordTypes[Name];
  /** The stored row that `record` replaces. */
  previous: RecordTypes[Name] | undefined;
}

/** One table's part of a transaction. */
export interface TableWrite {
  name: TableName;
  statements: SqlStatement[];
  hasContentChange: boolean;
  /** The contacts of the changed records, before and after the change. */
  contactIds: string[];
}

interface Transaction {
  tableWrites?: TableWrite[];
  account?: LocalAccount;
  /** Leaves reminders and snapshots alone. They are all built when the restore ends. */
  isRestoring?: boolean;
}

interface LocalStoreOptions {
  platform: Platform;
  repositories: Repositories;
  changes: ChangeEmitter;
  /** Called under the write lock after records have changed, with the affected contacts. */
  onRecordsChanged(contactIds: string[]): Promise<void>;
  onLocalEdit(): void;
}

export type LocalStore = ReturnType<typeof createLocalStore>;

function hasSameContent(record: SyncedRecord, previous: SyncedRecord | undefined): boolean {
  return (
    previous !== undefined &&
    Object.entries(previous).every(
      ([field, value]) =>
        field === 'updatedAt' ||
        JSON.stringify(value) === JSON.stringify(record[field as keyof SyncedRecord]),
    )
  );
}

function getContactId(record: RecordTypes[TableName] | undefined): string | null {
  if (!record) return null;
  return 'contactId' in record ? record.contactId : record.id;
}

/** Owns the write lock, under which every read-modify-write of the database runs. */
export function createLocalStore({
  platform,
  repositories,
  changes,
  onRecordsChanged,
  onLocalEdit,
}: LocalStoreOptions) {
  const runExclusive = pLimit(1);
  const tables: RecordTables = repositories;

  async function loadStoredRecords<Name extends TableName>(name: Name, records: SyncedRecord[]) {
    const storedRecords = await tables[name].listByIds(records.map(({ id }) => id));
    return new Map(storedRecords.map((record) => [record.id, record]));
  }

  function prepareTableWrite<Name extends TableName>(
    name: Name,
    pairs: RecordPair<Name>[],
    options: { isUnsynced: boolean },
  ): TableWrite {
    const changedPairs = pairs.filter(({ record, previous }) => !hasSameContent(record, previous));
    const records = pairs.map(({ record }) => record);
    return {
      name,
      statements: tables[name].createSaveStatements(records, options),
      hasContentChange: changedPairs.length > 0,
      contactIds: changedPairs
        .flatMap(({ record, previous }) => [getContactId(record), getContactId(previous)])
        .filter((id) => id !== null),
    };
  }

  /** Saves everything in one transaction. The caller holds the write lock. */
  async function commit({ tableWrites = [], account, isRestoring }: Transaction): Promise<void> {
    const contactIds = isRestoring
      ? []
      : [...new Set(tableWrites.flatMap((tableWrite) => tableWrite.contactIds))];
    await platform.database.executeBatch([
      ...tableWrites.flatMap(({ statements }) => statements),
      ...contactIds.map(repositories.staleSnapshots.createSaveStatement),
      ...(account ? [repositories.account.createSaveStatement(account)] : []),
    ]);
    const changedTables = tableWrites.filter(({ hasContentChange }) => hasContentChange);
    changes.emit(changedTables.map(({ name }) => name));
    if (changedTables.length > 0 && !isRestoring) await onRecordsChanged(contactIds);
  }

  async function requireAccount(): Promise<LocalAccount> {
    const account = await repositories.account.getAccount();
    if (!account) throw new UserFacingError('You are signed out. Sign in to make changes.');
    return account;
  }

  async function prepareLocalEdits<Name extends TableName>(
    name: Name,
    records: RecordTypes[Name][],
    { editedAtMs, isBookkeeping }: WriteOptions & { editedAtMs: number },
  ): Promise<TableWrite> {
    const storedRecords = await loadStoredRecords(name, records);
    const pairs = records
      .filter((record) => !hasSameContent(record, storedRecords.get(record.id)))
      .map((record) => {
        const previous = storedRecords.get(record.id);
        // An edit is later than the value that it replaces, whatever this device's clock says.
        const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
        const updatedAtMs = isBookkeeping ? earliestMs : Math.max(earliestMs, editedAtMs);
        return { record: { ...record, updatedAt: new Date(updatedAtMs).toISOString() }, previous };
      });
    return prepareTableWrite(name, pairs, { isUnsynced: true });
  }

  function write(getChanges: () => Promise<RecordChanges>, options: WriteOptions = {}) {
    return runExclusive(async () => {
      const recordChanges = await getChanges();
      if (Object.values(recordChanges).every((records) => records.length === 0)) return;
      const editedAtMs = platform.clock.now().getTime() + (await requireAccount()).clockOffsetMs;
      const tableWrites = await Promise.all(
        TABLE_NAMES.map((name) =>
          prepareLocalEdits(name, recordChanges[name] ?? [], { ...options, editedAtMs }),
        ),
      );
      if (!tableWrites.some(({ hasContentChange }) => hasContentChange)) return;
      await commit({ tableWrites });
      onLocalEdit();
    });
  }

  return { runExclusive, requireAccount, loadStoredRecords, prepareTableWrite, commit, write };
}
