import { tz } from '@date-fns/tz';
import { isBefore, startOfDay } from 'date-fns';

import type { CallContext, ExistingEvent } from '../../analysis/types.js';
import type { RecordsByKind } from '../../api/schemas/records.js';
import type { Dependencies } from '../../dependencies.js';
import { findRecord, listContactEvents } from '../records.js';

type Call = RecordsByKind['call'];

export async function loadCallContext(
  dependencies: Dependencies,
  userId: string,
  call: Call,
): Promise<CallContext> {
  const { id: callId, contactId, startedAt, timeZone, direction } = call;
  const context = { callId, startedAt, timeZone, direction };
  if (contactId === null) return { ...context, contactName: null, existingEvents: [] };

  const contact = await findRecord(dependencies, { userId, kind: 'contact', id: contactId });
  const events = await listContactEvents(dependencies, userId, contactId);
  return {
    ...context,
    contactName: contact?.displayName ?? null,
    existingEvents: selectExistingEvents(call, events),
  };
}

/** Omits the events that the call itself created, so that a re-run repeats the first result. */
function selectExistingEvents(call: Call, events: RecordsByKind['event'][]): ExistingEvent[] {
  const callDayStart = startOfDay(call.startedAt, { in: tz(call.timeZone) });
  return events
    .filter((event) => event.status === 'scheduled' && event.sourceCallId !== call.id)
    .filter((event) => !isBefore(event.startAt, callDayStart))
    .sort((first, second) => first.startAt.localeCompare(second.startAt))
    .map(({ id, title, startAt }) => ({ id, title, startAt }));
}
