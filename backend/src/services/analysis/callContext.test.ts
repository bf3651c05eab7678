import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { test as baseTest } from '../../testing/fixtures.js';
import { buildCall, buildEvent } from '../../testing/recordBuilders.js';
import { loadCallContext } from './callContext.js';

const CALL = buildCall({ id: randomUUID(), contactId: randomUUID(), timeZone: 'Asia/Tokyo' });

const test = baseTest.extend('loadEventsAfterPut', ({ user, instance }) => async (eventFields) => {
  await user.put(
    `/events/${randomUUID()}`,
    buildEvent({ contactId: CALL.contactId, ...eventFields }),
  );
  const userId = (await user.get('/sync')).body.user.id;
  return (await loadCallContext(instance.dependencies, userId, CALL)).existingEvents;
});

test("includes an event from the start of the call's local day", async ({ loadEventsAfterPut }) => {
  expect(await loadEventsAfterPut({ startAt: '2026-03-02T00:00:00+09:00' })).toHaveLength(1);
});

test.for([
  ['of an earlier day', { startAt: '2026-03-01T23:59:00+09:00' }],
  ['that is cancelled', { status: 'cancelled' }],
  ['that is deleted', { deleted: true }],
  ['of another contact', { contactId: randomUUID() }],
  ['that this call created', { sourceCallId: CALL.id }],
])('omits an event %s', async ([, eventFields], { loadEventsAfterPut }) => {
  expect(await loadEventsAfterPut(eventFields)).toEqual([]);
});
