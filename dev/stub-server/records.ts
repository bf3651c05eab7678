import { Hono } from 'hono';
import { ApiError } from '../../backend/src/errors';
import type { Call } from '../../mobile/src/domain/records';
import {
  createCallTombstone,
  createEventTombstone,
  createTaskTombstone,
} from '../../mobile/src/domain/tombstones';
import type { Collection, RecordsByCollection, Schemas, StoredRecord, StubEnv } from './context';

interface RecordOptions {
  getNow(): Date;
  syncPageSize: number;
}

type SyncedRecord = StoredRecord['record'];

const collections: Collection[] = ['contacts', 'calls', 'events', 'tasks'];

function createTombstone(collection: Collection, id: string, updatedAt: string): SyncedRecord {
  const base = { id, updatedAt, deleted: true };
  switch (collection) {
    case 'contacts':
      return { ...base, phoneE164: '', displayName: null, lastCallAt: null };
    case 'calls': {
      const { localFileUri, ...tombstone } = createCallTombstone(base as Call);
      return tombstone;
    }
    case 'events':
      return createEventTombstone(base);
    case 'tasks':
      return createTaskTombstone(base);
  }
}

/** Clamps a future `updatedAt`, and keeps only the fields that the collection defines. */
function buildRecord(collection: Collection, id: string, input: SyncedRecord, now: Date) {
  const updatedAt = new Date(Math.min(Date.parse(input.updatedAt), now.getTime())).toISOString();
  const tombstone = createTombstone(collection, id, updatedAt);
  if (input.deleted) return tombstone;
  const content = Object.entries(input).filter(([field]) => field in tombstone);
  return { ...tombstone, ...Object.fromEntries(content), id, updatedAt, deleted: false };
}

function validateRecord(record: SyncedRecord) {
  if (record.deleted) return;
  if ('title' in record && record.title.trim() === '') {
    throw new ApiError('invalid_request', { message: 'The title must not be empty.' });
  }
  if ('endAt' in record && record.endAt !== null && record.endAt < record.startAt) {
    throw new ApiError('invalid_request', { message: 'The end must not be before the start.' });
  }
}

/** The later edit wins. Content breaks a tie, so that the order of arrival does not matter. */
function isNewer(candidate: SyncedRecord, current: SyncedRecord) {
  return candidate.updatedAt === current.updatedAt
    ? JSON.stringify(candidate) > JSON.stringify(current)
    : candidate.updatedAt > current.updatedAt;
}

export function createRecordRoutes({ getNow, syncPageSize }: RecordOptions) {
  const routes = new Hono<StubEnv>();

  for (const collection of collections) {
    routes.put(`/${collection}/:id`, async (context) => {
      const { account } = context.var;
      const id = context.req.param('id');
      const record = buildRecord(collection, id, await context.req.json(), getNow());
      validateRecord(record);

      const key = `${collection}/${id}`;
      const current = account.records.get(key)?.record;
      if (current && !isNewer(record, current)) return context.json(current);
      account.version += 1;
      account.records.set(key, { collection, version: account.version, record });
      return context.json(record);
    });
  }

  routes.get('/sync', (context) => {
    const { account } = context.var;
    const since = Number(context.req.query('since') ?? 0);
    const changes = [...account.records.values()]
      .filter((stored) => stored.version > since)
      .sort((a, b) => a.version - b.version);
    const page = changes.slice(0, syncPageSize);
    const listChanges = <Name extends Collection>(collection: Name) =>
      page
        .filter((stored) => stored.collection === collection)
        .map((stored) => stored.record as RecordsByCollection[Name]);

    return context.json({
      cursor: page.at(-1)?.version ?? account.version,
      hasMore: changes.length > page.length,
      user: account.user,
      contacts: listChanges('contacts'),
      calls: listChanges('calls'),
      events: listChanges('events'),
      tasks: listChanges('tasks'),
    } satisfies Schemas['SyncPage']);
  });

  return routes;
}
