import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect } from 'vitest';

import { SYNC_PAGE_RECORD_COUNT } from '../limits.js';
import { test } from '../testing/fixtures.js';
import { buildCall, buildEvent, buildTask, EARLIER, LATER } from '../testing/recordBuilders.js';
import { saveRecord } from './records.js';

async function readAllPages(client, since = 0) {
  const { body } = await client.get(`/sync?since=${since}`);
  return body.hasMore ? [body, ...(await readAllPages(client, body.cursor))] : [body];
}

test('a new account has no records', async ({ user }) => {
  const { body } = await user.get('/sync');

  expect(body).toMatchObject({ hasMore: false, contacts: [], calls: [], events: [], tasks: [] });
});

test('a cursor selects only later changes', async ({ user }) => {
  await user.put(`/tasks/${randomUUID()}`, buildTask({ title: 'First' }));
  const { cursor } = (await user.get('/sync')).body;

  await user.put(`/tasks/${randomUUID()}`, buildTask({ title: 'Second' }));

  expect((await user.get(`/sync?since=${cursor}`)).body.tasks).toMatchObject([{ title: 'Second' }]);
});

test('a deletion arrives as a tombstone', async ({ user }) => {
  const id = await user.createCall();
  const { cursor } = (await user.get('/sync')).body;

  await user.put(`/calls/${id}`, { deleted: true, updatedAt: LATER });

  expect((await user.get(`/sync?since=${cursor}`)).body.calls).toMatchObject([
    { id, deleted: true },
  ]);
});

test.for(['-1', '1.5', 'yesterday', '1e30'])('since=%s is refused', async (since, { user }) => {
  expect((await user.get(`/sync?since=${since}`)).status).toBe(400);
});

test('a page ends at the record limit', async ({ user, instance }) => {
  const userId = (await user.get('/sync')).body.user.id;
  for (let count = 0; count <= SYNC_PAGE_RECORD_COUNT; count++) {
    const key = { userId, kind: 'task', id: randomUUID() };
    await saveRecord(instance.dependencies, key, buildTask({ deleted: false }));
  }

  const pages = await readAllPages(user);

  expect(pages.map((page) => page.tasks.length)).toEqual([SYNC_PAGE_RECORD_COUNT, 1]);
});

test('a page ends at the size limit', async ({ user }) => {
  const item = { id: '1', callId: randomUUID(), kind: 'task', outcome: 'added' };
  const items = Array(200).fill({ ...item, rawText: 'x'.repeat(2_000) });
  for (let count = 0; count < 6; count++) {
    await user.put(`/calls/${randomUUID()}`, buildCall({ items }));
  }

  const pages = await readAllPages(user);

  expect(pages.map((page) => page.calls.length)).toEqual([5, 1]);
});

test('a large page is compressed', async ({ user }) => {
  await user.createCall({ summary: 'x'.repeat(5_000) });

  expect((await user.get('/sync')).headers.get('Content-Encoding')).toBe('gzip');
});

test('a reader misses no write that two instances commit meanwhile', async ({
  user,
  startInstance,
}) => {
  const clients = [user, user.connectTo(await startInstance())];
  const writtenIds = Array.from({ length: 100 }, () => randomUUID());
  const writes = writtenIds.map((id, index) => clients[index % 2].put(`/tasks/${id}`, buildTask()));

  const readIds = [];
  for (let cursor = 0; cursor < writtenIds.length;) {
    const { body } = await user.get(`/sync?since=${cursor}`);
    readIds.push(...body.tasks.map((task) => task.id));
    cursor = body.cursor;
  }
  await Promise.all(writes);

  expect(readIds.sort()).toEqual(writtenIds.sort());
});

test('the winner does not depend on order, repeats or instance', async ({
  user,
  startInstance,
}) => {
  const clients = [user, user.connectTo(await startInstance())];
  const editArbitrary = fc.record({
    title: fc.constantFrom('A', 'B', 'C'),
    updatedAt: fc.constantFrom(EARLIER, LATER),
    deleted: fc.constantFrom(false, false, false, true),
  });

  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 2 }), async (edits) => {
    const [orderedId, concurrentId] = [randomUUID(), randomUUID()];
    for (const edit of edits) await user.put(`/events/${orderedId}`, buildEvent(edit));
    await Promise.all(
      [...edits.toReversed(), ...edits].map((edit, index) =>
        clients[index % 2].put(`/events/${concurrentId}`, buildEvent(edit)),
      ),
    );

    const [ordered, concurrent] = (await user.get('/sync')).body.events.slice(-2);
    expect({ ...concurrent, id: orderedId }).toEqual(ordered);
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
