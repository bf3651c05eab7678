import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { describe, expect } from 'vitest';

import { MULTIPART_END } from '../testing/apiClient.js';
import { EMAIL, test } from '../testing/fixtures.js';
import { buildEvent, EARLIER, LATER } from '../testing/recordBuilders.js';
import { dumpRows, holdLocks } from '../testing/testDatabase.js';

describe('PUT /account', () => {
  test('changes only the given settings', async ({ user }) => {
    await user.put('/account', { pushToken: 'push-token' });

    const { body } = await user.put('/account', { defaultReminderMin: null });

    expect(body).toMatchObject({ pushToken: 'push-token', defaultReminderMin: null, textScale: 1 });
  });

  test('reaches a device that has every record', async ({ user }) => {
    const { cursor } = (await user.get('/sync')).body;

    await user.put('/account', { textScale: 1.5 });

    expect((await user.get(`/sync?since=${cursor}`)).body.user.textScale).toBe(1.5);
  });

  test('keeps the later value of a setting', async ({ user }) => {
    await user.put('/account', { textScale: 1.2, updatedAt: LATER });

    const { body } = await user.put('/account', { textScale: 1.4, updatedAt: EARLIER });

    expect(body.textScale).toBe(1.2);
  });

  test('keeps an offline change when another setting changed later', async ({ user }) => {
    await user.put('/account', { pushToken: 'push-token', updatedAt: LATER });

    const { body } = await user.put('/account', { excludedNumbers: ['911'], updatedAt: EARLIER });

    expect(body).toMatchObject({ pushToken: 'push-token', excludedNumbers: ['911'] });
  });

  test('breaks a tie the same way in either order', async ({ user, otherUser }) => {
    await user.put('/account', { displayName: 'A', updatedAt: LATER });
    await otherUser.put('/account', { displayName: 'B', updatedAt: LATER });

    const first = await user.put('/account', { displayName: 'B', updatedAt: LATER });
    const second = await otherUser.put('/account', { displayName: 'A', updatedAt: LATER });

    expect(first.body.displayName).toBe(second.body.displayName);
  });

  test('lets no future timestamp block later changes', async ({ user }) => {
    await user.put('/account', { textScale: 1.4, updatedAt: '2099-01-01T00:00:00Z' });

    expect((await user.put('/account', { textScale: 1.2 })).body.textScale).toBe(1.2);
  });

  test('ignores the address and device-only fields', async ({ user }) => {
    const { body } = await user.put('/account', { email: 'x@example.com', recordingsPath: '/x' });

    expect(body.email).toBe(EMAIL);
    expect(body).not.toHaveProperty('recordingsPath');
  });

  test('refuses a text scale above 1.5', async ({ user }) => {
    expect((await user.put('/account', { textScale: 2 })).status).toBe(400);
  });
});

describe('DELETE /account', () => {
  test("leaves no row but the client address's counters", async ({ user, databaseUrl }) => {
    await user.put('/account', { pushToken: 'push-token' });
    await user.upload(await user.createCall());
    await user.post('/auth/code', { email: EMAIL });

    const response = await user.delete('/account');

    expect(response.status).toBe(204);
    expect((await dumpRows(databaseUrl)).filter((row) => !row.includes('PerClient'))).toEqual([]);
  });

  test('tells another device, also after a new sign-up', async ({ user, signIn }) => {
    const secondDevice = await signIn();

    await user.delete('/account');
    await signIn();

    expect(await secondDevice.get('/sync')).toMatchObject({ status: 401, code: 'account_deleted' });
  });

  test('gives an empty account to the next sign-in', async ({ user, signIn }) => {
    await user.createCall();

    await user.delete('/account');

    expect((await (await signIn()).get('/sync')).body).toMatchObject({ cursor: 0, calls: [] });
  });

  test('refuses a write that was waiting for the deletion', async ({ user, databaseUrl }) => {
    const deletion = await holdLocks(databaseUrl, 'delete from users');
    const write = user.put(`/events/${randomUUID()}`, buildEvent());
    await expect.poll(deletion.countBlockedQueries).toBe(1);

    await deletion.release();

    expect((await write).code).toBe('account_deleted');
  });

  test('deletes the audio of a running analysis before it responds', async ({
    user,
    transcriber,
    temporaryDirectory,
  }) => {
    transcriber.pause();
    const upload = user.upload(await user.createCall());
    await transcriber.waitForRequests();

    await user.delete('/account');

    expect(await readdir(temporaryDirectory)).toEqual([]);
    expect((await upload).code).toBe('account_deleted');
  });

  test('stops an analysis on another instance', async ({ user, transcriber, startInstance }) => {
    transcriber.pause();
    const upload = user.connectTo(await startInstance()).upload(await user.createCall());
    await transcriber.waitForRequests();

    await user.delete('/account');

    expect((await upload).code).toBe('account_deleted');
  });

  test('prevents the analysis of an upload that another instance is receiving', async ({
    user,
    transcriber,
    temporaryDirectory,
    startInstance,
  }) => {
    const upload = user.connectTo(await startInstance()).startUpload(await user.createCall());
    await expect.poll(() => readdir(temporaryDirectory)).toHaveLength(1);

    await user.delete('/account');
    upload.request.end(MULTIPART_END);

    expect(await upload.status).toBe(401);
    expect(transcriber.requests).toEqual([]);
  });
});
