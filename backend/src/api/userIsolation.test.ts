import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { EMAIL, test } from '../testing/fixtures.js';
import {
  buildCall,
  buildContact,
  buildEvent,
  LATER,
  RESOURCES,
} from '../testing/recordBuilders.js';
import { ROUTES } from './openApi.js';

const ID = randomUUID();
const PUBLIC_PATHS = ['/auth/code', '/auth/verify', '/health', '/openapi.json'];

test.for(ROUTES.filter(({ path }) => !PUBLIC_PATHS.includes(path)))(
  '$method $path needs a session',
  async ({ method, path }, { anonymous }) => {
    const response = await anonymous.send(path.replace('{id}', ID), { method });

    expect(response).toMatchObject({ status: 401, code: 'session_expired' });
  },
);

describe.for(RESOURCES)('$resource with the same ID', ({ resource, buildRecord, textField }) => {
  const path = `/${resource}/${ID}`;
  const ownRecord = buildRecord({ [textField]: 'Own' });

  test('are not synced to another user', async ({ user, otherUser }) => {
    await user.put(path, ownRecord);

    await otherUser.put(path, buildRecord({ [textField]: 'Other' }));

    expect((await otherUser.get('/sync')).body[resource]).toMatchObject([{ [textField]: 'Other' }]);
  });

  test('are not returned to another user as the winner', async ({ user, otherUser }) => {
    await user.put(path, { ...ownRecord, updatedAt: LATER });
    await otherUser.put(path, buildRecord({ [textField]: 'Other' }));

    const { body } = await otherUser.put(path, buildRecord({ updatedAt: '2020-01-01T00:00:00Z' }));

    expect(body[textField]).toBe('Other');
  });

  test('are not overwritten by another user', async ({ user, otherUser }) => {
    await user.put(path, ownRecord);
    const userId = (await user.get('/sync')).body.user.id;

    await otherUser.put(path, buildRecord({ userId, updatedAt: LATER }));

    expect((await user.get('/sync')).body[resource]).toMatchObject([ownRecord]);
  });
});

describe('another user cannot', () => {
  test('upload audio for a call', async ({ user, otherUser }) => {
    expect((await otherUser.upload(await user.createCall())).code).toBe('call_not_found');
  });

  test('read the analysis of a call with the same ID', async ({ user, otherUser }) => {
    const callId = await user.createCall();
    await user.upload(callId);

    await otherUser.put(`/calls/${callId}`, buildCall());

    expect((await otherUser.get(`/calls/${callId}/analysis`)).code).toBe('analysis_not_found');
  });

  test('replace or delete the analysis of a call with the same ID', async ({ user, otherUser }) => {
    const callId = await user.createCall();
    const { body } = await user.upload(callId, 'Please send the quote by Thursday.');

    await otherUser.put(`/calls/${callId}`, buildCall());
    await otherUser.upload(callId, 'Hello');
    await otherUser.put(`/calls/${callId}`, { deleted: true, updatedAt: LATER });

    expect((await user.get(`/calls/${callId}/analysis`)).body).toEqual(body);
  });

  test('bring a contact or its events into an analysis', async ({
    user,
    otherUser,
    transcriber,
  }) => {
    const eventId = randomUUID();
    await user.put(`/contacts/${ID}`, buildContact({ displayName: 'Priya' }));
    await user.put(`/events/${eventId}`, buildEvent({ contactId: ID }));

    const callId = await otherUser.createCall({ contactId: ID });
    const { status, body } = await otherUser.upload(callId, "Let's move Friday to 4 pm. Okay.");

    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toContain(eventId);
    expect(transcriber.requests).toMatchObject([{ contactName: null }]);
  });

  test('change the settings', async ({ user, otherUser }) => {
    const account = (await user.get('/sync')).body.user;

    await otherUser.put('/account', { id: account.id, email: EMAIL, textScale: 1.5 });

    expect((await user.get('/sync')).body.user).toEqual(account);
  });

  test('end the session by signing out', async ({ user, otherUser }) => {
    await otherUser.post('/auth/sign-out');

    expect((await user.get('/sync')).status).toBe(200);
  });

  test('delete the records by deleting their own account', async ({ user, otherUser }) => {
    await user.put(`/events/${ID}`, buildEvent());
    await otherUser.put(`/events/${ID}`, buildEvent());

    await otherUser.delete('/account');

    expect((await user.get('/sync')).body.events).toMatchObject([{ id: ID, deleted: false }]);
  });

  test('stop an analysis by deleting their own account', async ({
    user,
    otherUser,
    transcriber,
  }) => {
    transcriber.pause();
    const upload = user.upload(await user.createCall());
    await transcriber.waitForRequests();

    await otherUser.delete('/account');
    transcriber.resume();

    expect((await upload).status).toBe(200);
  });
});
