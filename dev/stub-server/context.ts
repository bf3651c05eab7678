import type { HttpBindings } from '@hono/node-server';
import type { ErrorCode } from '../../backend/src/errors';
import type { components } from '../../mobile/src/api/schema';

export type Schemas = components['schemas'];

export interface RecordsByCollection {
  contacts: Schemas['Contact'];
  calls: Schemas['Call'];
  events: Schemas['Event'];
  tasks: Schemas['Task'];
}

export type Collection = keyof RecordsByCollection;

export interface StoredRecord {
  collection: Collection;
  version: number;
  record: RecordsByCollection[Collection];
}

export type AnalysisResult = Omit<Schemas['Analysis'], 'callId'> | { errorCode: ErrorCode };

export interface Account {
  user: Schemas['User'];
  isDeleted: boolean;
  version: number;
  /** By `collection/id`. */
  records: Map<string, StoredRecord>;
  /** By call ID. */
  analyses: Map<string, AnalysisResult>;
}

export interface StubEnv {
  Bindings: HttpBindings;
  Variables: { account: Account; token: string };
}

/** Lists the records of `collection` that are not deleted. */
export function listRecords<Name extends Collection>(account: Account, collection: Name) {
  return [...account.records.values()]
    .filter((stored) => stored.collection === collection && !stored.record.deleted)
    .map((stored) => stored.record as RecordsByCollection[Name]);
}
