import { randomUUID } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';

import { describe, expect } from 'vitest';

import {
  InvalidAudioError,
  TranscriberUnavailableError,
} from '../../analysis/transcription/transcriber.js';
import { MAX_ANALYSES_PER_USER, RATE_LIMITS } from '../../limits.js';
import { MULTIPART_END } from '../../testing/apiClient.js';
import { test as baseTest } from '../../testing/fixtures.js';
import { buildContact, buildEvent, LATER } from '../../testing/recordBuilders.js';
import { dumpRows } from '../../testing/testDatabase.js';
import { consumeRateLimit } from '../rateLimits.js';

const MEETING = "Let's meet Friday at 2 pm at the café. Okay, see you then.";
const TOMBSTONE = { deleted: true, updatedAt: LATER };

const test = baseTest
  .extend('callId', ({ user }) => user.createCall())
  .extend(
    'getAnalysis',
    ({ user, callId }) =>
      () =>
        user.get(`/calls/${callId}/analysis`),
  )
  .extend('zeroTimeoutUser', async ({ user, startInstance }) =>
    user.connectTo(await startInstance({ timings: { analysisResponseTimeoutMs: 0 } })),
  );

describe('a completed analysis', () => {
  test("is resolved in the call's time zone", async ({ user }) => {
    const callId = await user.createCall({ timeZone: 'America/New_York' });

    const { body } = await user.upload(callId, MEETING);

    expect(body).toMatchObject({ callId, items: [{ startAt: '2026-03-06T14:00:00-05:00' }] });
  });

  test("refers to the contact's scheduled event", async ({ user }) => {
    const [contactId, eventId] = [randomUUID(), randomUUID()];
    await user.put(`/events/${eventId}`, buildEvent({ contactId }));

    const callId = await user.createCall({ contactId });
    const { body } = await user.upload(callId, "Let's move Friday to 4 pm. Okay, that works.");

    expect(body.items).toMatchObject([{ kind: 'event_update', existingEventId: eventId }]);
  });

  test("gave the contact's name to the transcriber", async ({ user, transcriber }) => {
    const contactId = randomUUID();
    await user.put(`/contacts/${contactId}`, buildContact({ displayName: 'Priya' }));

    await user.upload(await user.createCall({ contactId }));

    expect(transcriber.requests).toMatchObject([{ contactName: 'Priya' }]);
  });

  test('can be read on another instance', async ({ user, callId, startInstance }) => {
    const uploaded = await user.upload(callId, MEETING);

    const stored = await user.connectTo(await startInstance()).get(`/calls/${callId}/analysis`);

    expect(stored.body).toEqual(uploaded.body);
  });

  test('is encrypted', async ({ user, callId, databaseUrl }) => {
    await user.upload(callId, MEETING);

    expect((await dumpRows(databaseUrl)).join()).not.toContain('Friday');
  });

  test('is replaced by a second upload', async ({ user, callId, getAnalysis }) => {
    await user.upload(callId, MEETING);

    await user.upload(callId, 'Hello');

    expect((await getAnalysis()).body.items).toEqual([]);
  });

  test('is deleted with its call', async ({ user, callId, getAnalysis }) => {
    await user.upload(callId, MEETING);

    await user.put(`/calls/${callId}`, TOMBSTONE);

    expect((await getAnalysis()).code).toBe('analysis_not_found');
  });
});

describe('a slow analysis', () => {
  test('gets 202 with Retry-After', async ({ zeroTimeoutUser, callId, transcriber }) => {
    transcriber.pause();

    const response = await zeroTimeoutUser.upload(callId);

    expect(response.status).toBe(202);
    expect(response.headers.get('Retry-After')).toBe('5');
  });

  test('is delivered by polling', async ({ zeroTimeoutUser, callId, transcriber, getAnalysis }) => {
    transcriber.pause();
    await zeroTimeoutUser.upload(callId);
    expect((await getAnalysis()).status).toBe(202);

    transcriber.resume();

    await expect.poll(getAnalysis).toMatchObject({ status: 200 });
  });

  test('renews its lease', async ({ zeroTimeoutUser, callId, transcriber, getAnalysis, clock }) => {
    transcriber.pause();
    await zeroTimeoutUser.upload(callId);

    clock.advance({ minutes: 10 });

    await expect.poll(getAnalysis).toMatchObject({ status: 202 });
  });

  test('continues after the client disconnects', async ({
    user,
    callId,
    transcriber,
    getAnalysis,
  }) => {
    transcriber.pause();
    const upload = user.startUpload(callId);
    upload.request.end(MULTIPART_END);
    await transcriber.waitForRequests();

    upload.request.destroy();
    await upload.status;
    transcriber.resume();

    await expect.poll(getAnalysis).toMatchObject({ status: 200 });
  });

  test('is aborted by a later upload', async ({ user, zeroTimeoutUser, callId, transcriber }) => {
    transcriber.pause();
    await zeroTimeoutUser.upload(callId);

    const secondUpload = user.upload(callId, MEETING);
    await transcriber.waitForRequests(2);
    await expect.poll(() => transcriber.requests[0].signal.aborted).toBe(true);
    transcriber.resume();

    expect((await secondUpload).body.items).toHaveLength(1);
  });

  test('is aborted when its call is deleted', async ({ user, callId, transcriber }) => {
    transcriber.pause();
    const upload = user.upload(callId);
    await transcriber.waitForRequests();

    await user.put(`/calls/${callId}`, TOMBSTONE);

    expect((await upload).code).toBe('call_not_found');
  });
});

describe('a failure', () => {
  test.for([
    { reason: 'undecodable', expected: { status: 422, code: 'undecodable_audio' } },
    { reason: 'too_long', expected: { status: 413, code: 'too_long' } },
  ])(
    'of $reason audio is stored',
    async ({ reason, expected }, { user, callId, transcriber, getAnalysis }) => {
      transcriber.error = new InvalidAudioError(reason, reason);

      expect(await user.upload(callId)).toMatchObject(expected);
      expect(await getAnalysis()).toMatchObject(expected);
    },
  );

  test('of the transcriber asks for another upload', async ({
    user,
    callId,
    transcriber,
    getAnalysis,
  }) => {
    transcriber.error = new TranscriberUnavailableError('ECONNREFUSED');

    expect(await user.upload(callId)).toMatchObject({ status: 503, code: 'analysis_unavailable' });
    expect(await getAnalysis()).toMatchObject({ status: 404, code: 'analysis_not_found' });
  });
});

describe('the audio', () => {
  test('is readable only by its owner', async ({ zeroTimeoutUser, callId, transcriber }) => {
    transcriber.pause();
    await zeroTimeoutUser.upload(callId);
    await transcriber.waitForRequests();

    const [{ workingDirectory, audioPath }] = transcriber.requests;

    expect((await stat(workingDirectory)).mode & 0o777).toBe(0o700);
    expect((await stat(audioPath)).mode & 0o777).toBe(0o600);
  });

  test.for([
    ['success', undefined],
    ['invalid audio', new InvalidAudioError('undecodable', 'No audio stream')],
    ['an unexpected error', new TypeError('Unexpected')],
  ])(
    'is deleted after %s',
    async ([, error], { user, callId, transcriber, temporaryDirectory }) => {
      transcriber.error = error;

      await user.upload(callId);

      expect(transcriber.requests).toHaveLength(1);
      expect(await readdir(temporaryDirectory)).toEqual([]);
    },
  );
});

describe('an upload is refused', () => {
  test('for an unknown call', async ({ user }) => {
    expect((await user.upload(randomUUID())).code).toBe('call_not_found');
  });

  test('for a call that was deleted meanwhile', async ({ user, callId, temporaryDirectory }) => {
    const upload = user.startUpload(callId);
    await expect.poll(() => readdir(temporaryDirectory)).toHaveLength(1);

    await user.put(`/calls/${callId}`, TOMBSTONE);
    upload.request.end(MULTIPART_END);

    expect(await upload.status).toBe(404);
  });

  test('for a call of over 60 minutes', async ({ user }) => {
    const { body } = await user.upload(await user.createCall({ durationSec: 3_601 }));

    expect(body.error.message).toContain('too long');
  });

  test("past the user's concurrent limit", async ({ user, callId, transcriber }) => {
    transcriber.pause();
    for (let count = 0; count < MAX_ANALYSES_PER_USER; count++) {
      user.startUpload(await user.createCall()).request.end(MULTIPART_END);
    }
    await transcriber.waitForRequests(MAX_ANALYSES_PER_USER);

    const response = await user.upload(callId);

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toBe('30');
  });

  test("past the user's daily limit", async ({ user, callId, instance }) => {
    const userId = (await user.get('/sync')).body.user.id;
    for (let count = 0; count < RATE_LIMITS.uploadsPerUser.maxCount; count++) {
      await consumeRateLimit(instance.dependencies, 'uploadsPerUser', userId);
    }

    expect((await user.upload(callId)).code).toBe('rate_limited');
  });
});
