import { subDays } from 'date-fns';
import type { MergeContext } from '../../domain/merge/context';
import type { Call, SyncedRecord } from '../../domain/records';
import type { ServiceContext } from '../context';

/** A call can move an appointment that was missed a while before it. */
const PAST_EVENT_DAYS = 14;

function listDistinct<Stored extends SyncedRecord>(records: Stored[]): Stored[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return [...recordsById.values()].filter((record) => !record.deleted);
}

/** `itemIds` are those of items that are not on `call` yet. A withheld number has no history. */
export async function loadMergeContext(
  { platform, repositories, getSettings }: ServiceContext,
  call: Call,
  itemIds: string[] = [],
): Promise<MergeContext> {
  const { contactId, startedAt } = call;
  const ownIds = [...itemIds, ...call.items.flatMap(({ targetId }) => targetId ?? [])];
  const [settings, ownEvents, ownTasks, contact, events, tasks, laterCalls] = await Promise.all([
    getSettings(),
    repositories.events.listByIds(ownIds),
    repositories.tasks.listByIds(ownIds),
    contactId ? repositories.contacts.getById(contactId) : null,
    contactId
      ? repositories.events.listByContact(contactId, subDays(startedAt, PAST_EVENT_DAYS))
      : [],
    contactId ? repositories.tasks.listOpen({ contactId }) : [],
    contactId ? repositories.calls.listStartedAfter(contactId, startedAt) : [],
  ]);

  return {
    call,
    contactName: contact?.displayName ?? null,
    events: listDistinct([...events, ...ownEvents]),
    tasks: listDistinct([...tasks, ...ownTasks]),
    deletedIds: [...ownEvents, ...ownTasks].filter(({ deleted }) => deleted).map(({ id }) => id),
    laterItems: laterCalls.flatMap(({ items }) => items),
    now: platform.clock.now(),
    locale: platform.getLocale(),
    defaultReminderMin: settings.defaultReminderMin,
  };
}
