import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { describe, expect } from 'vitest';

import { test } from './testing/fixtures.js';
import { buildEvent } from './testing/recordBuilders.js';
import { holdLocks } from './testing/testDatabase.js';

describe('stopping the server', () => {
  test('completes a running write', async ({ user, startInstance, databaseUrl }) => {
    const instance = await startInstance({ timings: { shutdownGraceMs: 60_000 } });
    const lock = await holdLocks(databaseUrl, 'select from users for update');
    const write = user.connectTo(instance).put(`/events/${randomUUID()}`, buildEvent());
    await expect.poll(lock.countBlockedQueries).toBe(1);

    await Promise.all([instance.stop(), lock.release()]);

    expect((await write).status).toBe(200);
  });

  test('completes an analysis within the grace period', async ({
    user,
    startInstance,
    transcriber,
  }) => {
    const instance = await startInstance({ timings: { shutdownGraceMs: 60_000 } });
    transcriber.pause();
    const upload = user.connectTo(instance).upload(await user.createCall());
    await transcriber.waitForRequests();

    const stopped = instance.stop();
    transcriber.resume();
    await stopped;

    expect((await upload).status).toBe(200);
  });

  test('lets the phone upload an aborted analysis again', async ({
    user,
    startInstance,
    transcriber,
  }) => {
    const instance = await startInstance();
    const callId = await user.createCall();
    transcriber.pause();
    const upload = user.connectTo(instance).upload(callId);
    await transcriber.waitForRequests();

    await instance.stop();

    expect((await upload).status).toBe(503);
    expect((await user.get(`/calls/${callId}/analysis`)).code).toBe('analysis_not_found');
  });

  test('deletes an incomplete upload', async ({ user, instance, temporaryDirectory }) => {
    const upload = user.startUpload(await user.createCall());
    await expect.poll(() => readdir(temporaryDirectory)).toHaveLength(1);

    await instance.stop();

    expect(await upload.status).toBe(503);
    expect(await readdir(temporaryDirectory)).toEqual([]);
  });
});
