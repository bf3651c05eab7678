import type { ServerRecord } from '../../api/sync';
import type { RecordTypes, TableName } from '../../domain/records';
import type { RecordPair } from '../localStore';

/** Pairs a record from the server with the row that it replaces, and keeps the row's file URI. */
export function pairServerRecord<Name extends TableName>(
  name: Name,
  serverRecord: ServerRecord<Name>,
  previous: RecordTypes[Name] | undefined,
): RecordPair<Name> {
  const localFileUri = previous && 'localFileUri' in previous ? previous.localFileUri : null;
  const record = name === 'calls' ? { ...serverRecord, localFileUri } : serverRecord;
  return { record: record as RecordTypes[Name], previous };
}
