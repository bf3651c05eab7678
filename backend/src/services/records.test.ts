import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { test } from '../testing/fixtures.js';
import {
  buildCall,
  buildEvent,
  buildTask,
  EARLIER,
  LATER,
  RESOURCES,
  START_TIME,
} from '../testing/recordBuilders.js';
import { dumpRows, queryDatabase } from '../testing/testDatabase.js';
import { createCipher } from './cipher.js';

const ID = randomUUID();
const ENCRYPTED_ID_BYTES = createCipher('0'.repeat(64)).encryptJson({ id: ID }, '').length;
const EVENT_PATH = `/events/${ID}`;

describe.for(RESOURCES)('PUT /$resource/:id', ({ resource, buildRecord, textField }) => {
  const path = `/${resource}/${ID}`;

  test('stores a record that has only the required fields', async ({ user }) => {
    const { body } = await user.put(path, buildRecord());

    expect(body).toMatchObject({ ...buildRecord(), id: ID, deleted: false });
    expect((await user.get('/sync')).body[resource]).toEqual([body]);
  });

  test('encrypts the content', async ({ user, databaseUrl }) => {
    await user.put(path, buildRecord({ [textField]: 'Confidential' }));

    expect((await dumpRows(databaseUrl)).join()).not.toContain('Confidential');
  });

  test("stores neither its own ID nor its contact's in plain text", async ({
    user,
    databaseUrl,
  }) => {
    await user.put(path, buildRecord({ contactId: ID }));

    expect((await dumpRows(databaseUrl)).join()).not.toContain(ID);
  });

  test('keeps no content in a tombstone', async ({ user, databaseUrl }) => {
    const record = buildRecord({ [textField]: 'Confidential', contactId: randomUUID() });
    await user.put(path, record);

    const { body } = await user.put(path, { ...record, deleted: true, updatedAt: LATER });

    expect(body.deleted).toBe(true);
    expect(JSON.stringify(body)).not.toContain('Confidential');
    const [row] = await queryDatabase(databaseUrl, 'select * from records');
    expect(row.contact_key_hash).toBeNull();
    expect(row.encrypted_content).toHaveLength(ENCRYPTED_ID_BYTES);
  });

  test('revives a tombstone with a later edit', async ({ user }) => {
    await user.put(path, { deleted: true, updatedAt: EARLIER });

    const { body } = await user.put(path, buildRecord({ [textField]: 'Back', updatedAt: LATER }));

    expect(body).toMatchObject({ deleted: false, [textField]: 'Back' });
  });
});

describe('conflicts', () => {
  test('an earlier write gets the stored record back', async ({ user }) => {
    await user.put(EVENT_PATH, buildEvent({ title: 'Later', updatedAt: LATER }));

    const { body } = await user.put(EVENT_PATH, buildEvent({ title: 'Earlier' }));

    expect(body).toMatchObject({ title: 'Later', updatedAt: LATER });
  });

  test('a tombstone wins a tie', async ({ user }) => {
    await user.put(EVENT_PATH, { deleted: true, updatedAt: EARLIER });

    expect((await user.put(EVENT_PATH, buildEvent())).body.deleted).toBe(true);
  });

  test('a repeated write is not reported as a change', async ({ user }) => {
    await user.put(EVENT_PATH, buildEvent());
    const { cursor } = (await user.get('/sync')).body;

    await user.put(EVENT_PATH, buildEvent());

    expect((await user.get(`/sync?since=${cursor}`)).body.events).toEqual([]);
  });

  test("a future timestamp is clamped to the server's time", async ({ user }) => {
    const { body } = await user.put(EVENT_PATH, buildEvent({ updatedAt: '2026-03-02T15:00:00Z' }));

    expect(body.updatedAt).toBe(START_TIME);
  });

  test("an edit wins although this instance's clock is behind", async ({ user, clock }) => {
    await user.put(EVENT_PATH, buildEvent({ updatedAt: START_TIME }));
    clock.advance({ hours: -5 });

    const edit = buildEvent({ title: 'Edited', updatedAt: '2026-03-02T10:00:00.001Z' });

    expect((await user.put(EVENT_PATH, edit)).body).toMatchObject(edit);
  });
});

describe('accepted input', () => {
  test('an instant with any UTC offset is converted to UTC', async ({ user }) => {
    const { body } = await user.put(
      EVENT_PATH,
      buildEvent({ startAt: '2026-03-06T19:45:00+05:45' }),
    );

    expect(body.startAt).toBe('2026-03-06T14:00:00.000Z');
  });

  test('a record may refer to records that have not arrived', async ({ user }) => {
    const references = { contactId: randomUUID(), sourceCallId: randomUUID() };

    expect((await user.put(`/tasks/${ID}`, buildTask(references))).body).toMatchObject(references);
  });

  test("a record may have time 0, as the app's bookkeeping does", async ({ user }) => {
    const call = buildCall({ updatedAt: new Date(0).toISOString() });

    expect((await user.put(`/calls/${ID}`, call)).body).toMatchObject(call);
  });

  test('a call item needs only its basic fields', async ({ user }) => {
    const item = { id: randomUUID(), callId: ID, kind: 'task', rawText: 'Quote', outcome: 'added' };

    const { body } = await user.put(`/calls/${ID}`, buildCall({ items: [item] }));

    expect(body.items).toMatchObject([{ ...item, title: '', targetId: null, previous: null }]);
  });

  test('the path of the recording is not stored', async ({ user }) => {
    const { body } = await user.put(`/calls/${ID}`, buildCall({ localFileUri: 'content://call' }));

    expect(body).not.toHaveProperty('localFileUri');
  });

  test('an upper-case ID names the same record', async ({ user }) => {
    await user.put(`/events/${ID.toUpperCase()}`, buildEvent());

    expect((await user.get('/sync')).body.events).toMatchObject([{ id: ID }]);
  });

  test.for(['a\0b', 'half \ud83d', 'Café 会議 👩‍⚕️', "'); drop table records; --"])(
    'the text %j is returned unchanged',
    async (text, { user }) => {
      await user.put(EVENT_PATH, buildEvent({ title: text }));
      await user.put('/account', { displayName: text });

      const { body } = await user.get('/sync');

      expect(body).toMatchObject({ events: [{ title: text }], user: { displayName: text } });
    },
  );

  test('invalid content does not block a deletion', async ({ user }) => {
    const response = await user.put(EVENT_PATH, buildEvent({ title: '', deleted: true }));

    expect(response.body.deleted).toBe(true);
  });
});

describe('refused input', () => {
  test.for([
    [{ title: '' }, 'The title must not be empty.'],
    [{ title: undefined }, 'The title is missing or not valid.'],
    [{ note: 'x'.repeat(10_001) }, 'The note must be at most 10000 characters.'],
    [{ endAt: EARLIER }, 'The endAt must not be before the start.'],
    [{ contactId: '7' }, 'The contactId must be a UUID.'],
    [{ startAt: '2026-03-06 14:00' }, 'The startAt must look like 2026-03-06T14:00:00+01:00.'],
    [{ startAt: '2026-02-30T14:00:00Z' }, 'The startAt must look like 2026-03-06T14:00:00+01:00.'],
    [{ startAt: '9999-12-31T23:00:00-05:00' }, 'The startAt must be in the years 0 to 9999.'],
  ])('case %# gets a message that names the field', async ([fields, message], { user }) => {
    const response = await user.put(EVENT_PATH, buildEvent(fields));

    expect(response).toMatchObject({ status: 400, body: { error: { message } } });
  });

  test('a call needs a known time zone', async ({ user }) => {
    const { body } = await user.put(`/calls/${ID}`, buildCall({ timeZone: 'Mars/Olympus' }));

    expect(body.error.message).toBe(
      'The timeZone must be a time zone name, such as Europe/London.',
    );
  });
});
