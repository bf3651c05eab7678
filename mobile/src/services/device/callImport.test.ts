import { createPlaceholderAudio } from '../../../../dev/simulator/recordings';
import { createTestApp, DANA } from '../../../testing/testApp';

const MINUTE_MS = 60_000;
const MARCUS = { number: '+12025550102', name: 'Marcus Bell' };

async function getCall(app, id) {
  return app.services.calls.getCall(id);
}

function listUploadedCallIds(app) {
  return app.server.uploads.map((upload) => upload.callId);
}

describe('importing the call log', () => {
  test('a recorded call is stored with its contact and analyzed', async () => {
    const app = await createTestApp();

    const id = await app.completeCall({ type: 'incoming', durationSec: 95 });

    expect(await getCall(app, id)).toMatchObject({
      status: 'done',
      direction: 'incoming',
      durationSec: 95,
      contact: { phoneE164: DANA.number, displayName: DANA.name },
    });
  });

  test.each([
    ['missed', { type: 'missed' }],
    ['unanswered outgoing', { durationSec: 0 }],
  ])('a %s call is ignored', async (_description, call) => {
    const app = await createTestApp();

    await app.completeCall(call);

    expect(await app.listRecords('calls')).toEqual([]);
  });

  test('a call from before sign-in is ignored', async () => {
    const app = await createTestApp({ session: 'signedOut' });
    await app.completeCall();

    await app.signIn();
    await app.services.runBackgroundSync();

    expect(await app.listRecords('calls')).toEqual([]);
  });

  test('a call is analyzed after a clock that was fast at sign-in is set back', async () => {
    const app = await createTestApp();
    app.phone.setClock(app.platform.clock.now().getTime() - 180 * MINUTE_MS);
    await app.services.runBackgroundSync();

    const id = await app.completeCall();

    expect(listUploadedCallIds(app)).toEqual([id]);
  });

  test('a call from before sign-in stays ignored after the clock is set back', async () => {
    const app = await createTestApp({ session: 'signedOut' });
    await app.completeCall();
    await app.signIn();
    app.phone.setClock(app.platform.clock.now().getTime() - 180 * MINUTE_MS);

    await app.services.runBackgroundSync();

    expect(await app.listRecords('calls')).toEqual([]);
  });

  test('a name that the user gave outlasts the next call', async () => {
    const app = await createTestApp();
    const { contactId } = await getCall(app, await app.completeCall());
    await app.services.contacts.renameContact(contactId, 'Dana (agent)');

    const id = await app.completeCall();

    expect((await getCall(app, id)).contact.displayName).toBe('Dana (agent)');
  });

  test('two calls from withheld numbers are both analyzed and share no history', async () => {
    const app = await createTestApp();

    await app.completeCall({ number: '', type: 'incoming' });
    await app.completeCall({ number: '-2', type: 'incoming' });

    const analyzedCall = { status: 'done', contactId: null };
    expect(await app.listRecords('calls')).toMatchObject([analyzedCall, analyzedCall]);
  });
});

describe('limits', () => {
  test.each([
    [9, { status: 'skipped', failReason: 'too short' }],
    [10, { status: 'done' }],
    [3600, { status: 'done' }],
    [3601, { status: 'failed', failReason: 'too long' }],
  ])('a call of %i s ends as %j', async (durationSec, expected) => {
    const app = await createTestApp();

    const id = await app.completeCall({ durationSec });

    expect(await getCall(app, id)).toMatchObject(expected);
  });

  test('a file over 50 MB fails without an upload', async () => {
    const app = await createTestApp();
    const audio = { fileName: 'call.wav', bytes: new Uint8Array(50 * 1024 * 1024 + 1) };

    const id = await app.completeCall({ audio });

    expect(await getCall(app, id)).toMatchObject({ status: 'failed', failReason: 'too long' });
    expect(app.server.uploads).toEqual([]);
  });
});

describe('waiting for the recording', () => {
  test('a call without a file is skipped after 2 minutes', async () => {
    const app = await createTestApp();
    const id = await app.completeCall({ audio: null });
    expect((await getCall(app, id)).status).toBe('pending');

    await app.phone.advanceClock(2 * MINUTE_MS);

    expect(await getCall(app, id)).toMatchObject({ status: 'skipped', failReason: 'no recording' });
  });

  test('a file that appears a minute late is uploaded', async () => {
    const app = await createTestApp();
    const id = await app.completeCall({ audio: null });
    await app.phone.advanceClock(MINUTE_MS);

    app.phone.addRecording({ name: 'Dana Reyes-2701121000.mp3' });
    await app.phone.advanceClock(MINUTE_MS);

    expect((await getCall(app, id)).status).toBe('done');
  });

  test('a file that was just modified waits until it is stable', async () => {
    const app = await createTestApp();
    const id = await app.completeCall({ audio: null });
    app.phone.addRecording({ name: 'Dana Reyes-2701121000.mp3' });

    await app.services.runBackgroundSync();
    expect(app.server.uploads).toEqual([]);

    await app.phone.advanceClock(3000);
    expect(listUploadedCallIds(app)).toEqual([id]);
  });

  test('an empty file is never uploaded', async () => {
    const app = await createTestApp();
    const audio = { ...createPlaceholderAudio(), bytes: new Uint8Array(0) };
    const id = await app.completeCall({ audio });

    await app.phone.advanceClock(2 * MINUTE_MS);

    expect(await getCall(app, id)).toMatchObject({ status: 'skipped', failReason: 'no recording' });
  });

  test('work that runs a day late still finds the file', async () => {
    const app = await createTestApp();
    app.phone.setBackgroundTask(undefined);
    const id = await app.completeCall();
    await app.phone.advanceClock(24 * 60 * MINUTE_MS);

    await app.services.runBackgroundSync();

    expect((await getCall(app, id)).status).toBe('done');
  });

  test('analysis pauses without storage access, and resumes with it', async () => {
    const app = await createTestApp();
    app.phone.setPermission('recordings', false);
    const id = await app.completeCall();
    await app.phone.advanceClock(24 * 60 * MINUTE_MS);
    expect((await getCall(app, id)).status).toBe('pending');

    app.phone.setPermission('recordings', true);
    await app.services.runBackgroundSync();

    expect((await getCall(app, id)).status).toBe('done');
  });

  test('a picked directory is scanned without storage access', async () => {
    const app = await createTestApp();
    const recordingDirectory = { uri: 'content://tree/calls', name: 'Calls' };
    app.phone.setPermission('recordings', false);
    await app.services.settings.updateSettings({ recordingDirectory });
    const id = await app.completeCall({ audio: null });

    app.phone.addRecording({ name: 'call.m4a', directoryUri: recordingDirectory.uri });
    await app.phone.advanceClock(MINUTE_MS);

    expect((await getCall(app, id)).status).toBe('done');
  });

  test('the file of a call in progress is not given to the call before it', async () => {
    const app = await createTestApp();
    await app.completeCall({ audio: null });

    app.phone.startRinging(MARCUS);
    app.phone.addRecording({ name: 'Marcus Bell-2701121002.mp3' });
    await app.phone.advanceClock(MINUTE_MS);

    expect(app.server.uploads).toEqual([]);
  });
});

describe('assigning files', () => {
  test('a contact name with symbols is matched and uploaded', async () => {
    const app = await createTestApp();

    const id = await app.completeCall({ number: DANA.number, name: '$shop¥ #2 100%' });

    expect(listUploadedCallIds(app)).toEqual([id]);
  });

  test('an ignored second caller does not take the recording', async () => {
    const app = await createTestApp();
    app.phone.addCallLogEntry({
      number: MARCUS.number,
      cachedName: null,
      type: 'missed',
      startedAtMs: app.platform.clock.now().getTime() + 110_000,
      durationSec: 0,
    });

    const id = await app.completeCall({ durationSec: 120, recordingName: '20270112_100000.aac' });

    expect(listUploadedCallIds(app)).toEqual([id]);
  });

  test('a call without a file does not take the file of the short call after it', async () => {
    const app = await createTestApp();
    await app.completeCall({ audio: null });

    await app.completeCall({ ...MARCUS, durationSec: 5 });
    await app.phone.advanceClock(2 * MINUTE_MS);

    expect(app.server.uploads).toEqual([]);
  });
});

describe('excluded numbers', () => {
  test('a number is excluded in whichever format it was typed', async () => {
    const app = await createTestApp();
    await app.services.settings.excludeNumber('(202) 555-0101');

    const id = await app.completeCall({ number: '+12025550101' });

    expect(await getCall(app, id)).toMatchObject({ status: 'skipped', failReason: 'excluded' });
    expect(app.server.uploads).toEqual([]);
  });

  test("of two name-only files 50 s apart, only the other caller's is uploaded", async () => {
    const app = await createTestApp();
    await app.services.settings.excludeNumber(MARCUS.number);
    app.phone.setBackgroundTask(undefined);
    await app.completeCall({ ...MARCUS, audio: createPlaceholderAudio('marcus.m4a') });
    const id = await app.completeCall({
      durationSec: 40,
      audio: createPlaceholderAudio('dana.m4a'),
    });

    await app.services.runBackgroundSync();

    expect(app.server.uploads).toEqual([{ callId: id, fileName: 'dana.m4a' }]);
  });

  test("a call without a file never takes an excluded call's file", async () => {
    const app = await createTestApp();
    await app.services.settings.excludeNumber(MARCUS.number);
    await app.completeCall({ audio: null });

    await app.completeCall({ ...MARCUS, durationSec: 40, recordingName: '20270112_100215.aac' });
    await app.phone.advanceClock(2 * MINUTE_MS);

    expect(app.server.uploads).toEqual([]);
  });
});
