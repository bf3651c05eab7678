import { runUntilKilled } from '../../../testing/killablePlatform';
import { QUOTE_ITEM, VIEWING_ITEM } from '../../../testing/recordBuilders';
import { createTestApp, DANA, stopTestApps } from '../../../testing/testApp';

const AUDIO_ROUTE = /POST .*\/audio/;
const MINUTE_MS = 60_000;

describe('a failing server', () => {
  it('is retried after 1, 5, 30, 60 and 60 minutes, and then the call fails', async () => {
    const app = await createTestApp();
    const attemptTimes: number[] = [];
    const onRequest = () => void attemptTimes.push(app.platform.clock.now().getTime());
    app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'internal_error', onRequest });

    await app.completeCall();
    await app.phone.advanceClock(600 * MINUTE_MS);

    const delays = attemptTimes
      .slice(1)
      .map((time, index) => (time - attemptTimes[index]) / MINUTE_MS);
    expect(delays).toEqual([1, 5, 30, 60, 60]);
    expect(await app.listRecords('calls')).toMatchObject([{ status: 'failed', attempts: 6 }]);
  });

  it.each([
    'internal_error',
    'rate_limited',
    'upload_interrupted',
    'analysis_unavailable',
  ] as const)('is retried after %s', async (errorCode) => {
    const app = await createTestApp();
    app.server.addFault({ route: AUDIO_ROUTE, errorCode, count: 1 });
    await app.completeCall();

    await app.phone.advanceClock(MINUTE_MS);

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'done' }]);
  });

  it('is retried when it could not store the call', async () => {
    const app = await createTestApp();
    app.server.addFault({ route: /PUT \/calls/, errorCode: 'internal_error' });
    await app.completeCall();

    app.server.clearFaults();
    await app.phone.advanceClock(MINUTE_MS);

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'done' }]);
  });

  it.each([
    ['invalid_request', 'The request could not be read.'],
    ['too_long', 'too long'],
  ] as const)('fails the call at once with %s', async (errorCode, failReason) => {
    const app = await createTestApp();
    app.server.addFault({ route: AUDIO_ROUTE, errorCode });

    await app.completeCall();

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'failed', failReason }]);
  });

  it('notifies the user when the call has failed', async () => {
    const app = await createTestApp();
    app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'undecodable_audio' });

    const callId = await app.completeCall();

    expect(app.phone.getState().shownNotifications).toMatchObject([
      { title: 'A call could not be analyzed', link: `ringnote://calls/${callId}` },
    ]);
  });

  it('can be retried by hand', async () => {
    const app = await createTestApp();
    app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'invalid_request', count: 1 });
    const callId = await app.completeCall();

    await app.services.calls.analyzeAgain(callId);
    await app.services.runBackgroundSync();

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'done', failReason: null }]);
  });
});

describe('a slow server', () => {
  it('is polled without a second upload or a used attempt', async () => {
    const app = await createTestApp();
    app.server.setAnalysisPending(true);
    await app.completeCall();

    await app.phone.advanceClock(2 * MINUTE_MS);

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'analyzing', attempts: 0 }]);
    expect(app.server.uploads).toHaveLength(1);
  });

  it('delivers its analysis at the next poll', async () => {
    const app = await createTestApp();
    app.server.setAnalysisPending(true);
    await app.completeCall({ items: [VIEWING_ITEM] });

    app.server.setAnalysisPending(false);
    await app.phone.advanceClock(10_000);

    expect(await app.listRecords('events')).toHaveLength(1);
  });

  it('uses up the attempts when it keeps losing the analysis that it started', async () => {
    const app = await createTestApp();
    app.server.setAnalysisPending(true);
    app.server.addFault({ route: /GET .*\/analysis/, errorCode: 'analysis_not_found' });
    await app.completeCall();

    await app.phone.advanceClock(600 * MINUTE_MS);

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'failed', attempts: 6 }]);
  });

  it('is retried after the request times out', async () => {
    const app = await createTestApp();
    const { httpAdapter } = app.platform;
    app.platform.httpAdapter = (config) =>
      httpAdapter(config.url.endsWith('/audio') ? { ...config, timeout: 50 } : config);
    await app.restart();
    app.server.addFault({ route: AUDIO_ROUTE, delayMs: 600_000 });

    await app.completeCall();

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'uploading', attempts: 1 }]);
  });
});

it('fetches the stored analysis when the response to the upload was lost', async () => {
  const app = await createTestApp();
  app.server.addFault({ route: AUDIO_ROUTE, dropsResponse: true });
  await app.completeCall({ items: [VIEWING_ITEM] });

  await app.phone.advanceClock(MINUTE_MS);

  expect(app.server.uploads).toHaveLength(1);
  expect(await app.listRecords('events')).toHaveLength(1);
});

it('uses no attempt when the connection drops during the upload', async () => {
  const app = await createTestApp();
  app.server.addFault({ route: AUDIO_ROUTE, onRequest: () => app.phone.setAirplaneMode(true) });

  await app.completeCall();

  expect(await app.listRecords('calls')).toMatchObject([{ status: 'uploading', attempts: 0 }]);
});

it('uploads a call that was made while the session was expired, after the next sign-in', async () => {
  const app = await createTestApp();
  app.server.expireSessions();
  await app.completeCall();

  await app.signIn();
  await app.services.runBackgroundSync();

  expect(await app.listRecords('calls')).toMatchObject([{ status: 'done', attempts: 0 }]);
});

it('rebuilds a lost schedule from the calls', async () => {
  const app = await createTestApp();
  app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'internal_error', count: 1 });
  await app.completeCall();

  await app.platform.keyValueStore.removeItem('uploadSchedule');
  await app.services.runBackgroundSync();

  expect(await app.listRecords('calls')).toMatchObject([{ status: 'done' }]);
});

it('does not postpone a retry when the clock is set back by hours', async () => {
  const app = await createTestApp();
  app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'internal_error', count: 1 });
  const tablet = await createTestApp({ server: app.server });
  await tablet.completeCall();

  tablet.phone.setClock(tablet.platform.clock.now().getTime() - 300 * MINUTE_MS);
  await tablet.services.runBackgroundSync();

  expect(await tablet.listRecords('calls')).toMatchObject([{ status: 'done' }]);
});

it('ends with one upload, event, task, reminder and snapshot wherever the app is killed', async () => {
  let wasKilled = true;
  for (let effectCount = 0; wasKilled; effectCount += 1) {
    const app = await createTestApp();
    app.phone.setBackgroundTask(undefined);
    await app.completeCall({ items: [VIEWING_ITEM, QUOTE_ITEM] });

    wasKilled = await runUntilKilled(app.platform, effectCount, (services) =>
      services.runBackgroundSync(),
    );
    await app.restart();
    await app.services.runBackgroundSync();

    const { scheduledNotifications, callerSnapshots } = app.phone.getState();
    expect({
      effectCount,
      uploads: app.server.uploads,
      calls: app.server.listRecords(app.email, 'calls'),
      events: app.server.listRecords(app.email, 'events'),
      tasks: app.server.listRecords(app.email, 'tasks'),
      reminderCount: scheduledNotifications.length,
      snapshot: JSON.stringify(callerSnapshots[DANA.number]),
    }).toMatchObject({
      effectCount,
      uploads: [{}],
      calls: [{ status: 'done' }],
      events: [{ title: 'Viewing' }],
      tasks: [{ title: 'Send the quote' }],
      reminderCount: 2,
      snapshot: expect.stringContaining('Viewing'),
    });
    await stopTestApps();
  }
}, 300_000);
