import { getInstant, QUOTE_ITEM, VIEWING_ITEM } from '../../../testing/recordBuilders';
import { createTestApp, DANA } from '../../../testing/testApp';

const AUDIO_ROUTE = /POST .*\/audio/;

describe('a recorded call', () => {
  it('becomes an event, a task and a summary on the server', async () => {
    const app = await createTestApp();

    await app.completeCall({ items: [VIEWING_ITEM, QUOTE_ITEM], summary: 'Agreed to meet.' });

    const listOnServer = (name) => app.server.listRecords(app.email, name);
    expect(listOnServer('calls')).toMatchObject([{ status: 'done', summary: 'Agreed to meet.' }]);
    expect(listOnServer('events')).toMatchObject([{ title: 'Viewing' }]);
    expect(listOnServer('tasks')).toMatchObject([{ title: 'Send the quote' }]);
  });

  it('is not merged with the events of another contact', async () => {
    const app = await createTestApp();
    await app.completeCall({ items: [VIEWING_ITEM] });

    await app.completeCall({ number: '+12025550199', items: [VIEWING_ITEM] });

    expect(await app.listRecords('events')).toHaveLength(2);
  });

  it('shares no history with another call from a withheld number', async () => {
    const app = await createTestApp();
    await app.completeCall({ number: '', items: [QUOTE_ITEM] });

    await app.completeCall({ number: '', items: [QUOTE_ITEM] });

    expect(await app.listRecords('tasks')).toHaveLength(2);
  });

  it('adds nothing when it is deleted during its upload', async () => {
    const app = await createTestApp();
    const deleteCall = async () =>
      app.services.calls.deleteCall((await app.listRecords('calls'))[0].id);
    app.server.addFault({ route: AUDIO_ROUTE, onRequest: deleteCall });

    await app.completeCall({ items: [VIEWING_ITEM] });

    expect(await app.listRecords('calls')).toEqual([]);
    expect(await app.listRecords('events')).toEqual([]);
  });

  it('does not delay a sync while it uploads', async () => {
    const app = await createTestApp();
    let tasksDuringUpload;
    async function syncNewTask() {
      await app.services.tasks.createTask({
        ...QUOTE_ITEM,
        allDay: false,
        contactId: null,
        note: null,
      });
      await app.services.sync.syncNow();
      tasksDuringUpload = app.server.listRecords(app.email, 'tasks');
    }
    app.server.addFault({ route: AUDIO_ROUTE, onRequest: syncNewTask });

    await app.completeCall();

    expect(tasksDuringUpload).toHaveLength(1);
  });

  it('is uploaded once when several background syncs overlap', async () => {
    const app = await createTestApp();
    app.phone.setAirplaneMode(true);
    await app.completeCall();
    app.phone.setAirplaneMode(false);

    await Promise.all([1, 2, 3].map(() => app.services.runBackgroundSync()));

    expect(app.server.uploads).toHaveLength(1);
  });
});

describe('a call finished offline', () => {
  async function createOfflineApp() {
    const app = await createTestApp();
    app.phone.setAirplaneMode(true);
    return app;
  }

  it('stays uploading for a day without using an attempt', async () => {
    const app = await createOfflineApp();
    await app.completeCall();

    await app.phone.advanceClock(24 * 3_600_000);

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'uploading', attempts: 0 }]);
  });

  it('reaches done after reconnection while the app is closed', async () => {
    const app = await createOfflineApp();
    await app.completeCall();

    app.phone.setAirplaneMode(false);
    await app.phone.runDueWork();

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'done' }]);
  });

  it('is merged before a later call that moves its event', async () => {
    const app = await createOfflineApp();
    const startAt = getInstant(3, '16:00');
    await app.completeCall({ items: [VIEWING_ITEM] });
    await app.completeCall({ items: [{ kind: 'event_update', title: 'Viewing', startAt }] });

    app.phone.setAirplaneMode(false);
    await app.phone.runDueWork();

    expect(await app.listRecords('events')).toMatchObject([{ startAt }]);
  });

  it('is never uploaded when its number is excluded meanwhile', async () => {
    const app = await createOfflineApp();
    await app.completeCall();

    await app.services.settings.excludeNumber('(202) 555-0101');
    app.phone.setAirplaneMode(false);
    await app.services.runBackgroundSync();

    expect(app.server.uploads).toEqual([]);
    expect(await app.listRecords('calls')).toMatchObject([
      { status: 'skipped', failReason: 'excluded' },
    ]);
  });

  it('is never uploaded when another device excluded its number', async () => {
    const app = await createOfflineApp();
    const tablet = await createTestApp({ server: app.server });
    await tablet.services.settings.excludeNumber(DANA.number);
    await tablet.services.sync.syncNow();
    await app.completeCall();

    app.phone.setAirplaneMode(false);
    await app.phone.runDueWork();

    expect(app.server.uploads).toEqual([]);
  });

  it('waits while storage access is revoked', async () => {
    const app = await createOfflineApp();
    await app.completeCall();

    app.phone.setPermission('recordings', false);
    app.phone.setAirplaneMode(false);
    await app.phone.runDueWork();

    expect(await app.listRecords('calls')).toMatchObject([{ status: 'uploading', attempts: 0 }]);
  });

  it('fails with a reason when its file was deleted meanwhile', async () => {
    const app = await createOfflineApp();
    await app.completeCall();

    app.phone.removeRecording(app.phone.getState().recordings[0].uri);
    app.phone.setAirplaneMode(false);
    await app.phone.runDueWork();

    expect(await app.listRecords('calls')).toMatchObject([
      { status: 'failed', failReason: 'The recording is no longer on this phone.' },
    ]);
  });
});

describe('a second device', () => {
  async function queueCallOnFirstDevice() {
    const app = await createTestApp();
    const tablet = await createTestApp({ server: app.server });
    app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'internal_error', count: 1 });
    const callId = await app.completeCall();
    return { app, tablet, callId };
  }

  it('neither uploads nor skips a call whose file it does not have', async () => {
    const { tablet } = await queueCallOnFirstDevice();

    await tablet.phone.advanceClock(3_600_000);

    expect(await tablet.listRecords('calls')).toMatchObject([
      { status: 'uploading', localFileUri: null },
    ]);
    expect(tablet.phone.requestLog.join()).not.toMatch(/audio|analysis/);
  });

  it("does not erase the first device's file URI with an edit", async () => {
    const { app, tablet, callId } = await queueCallOnFirstDevice();
    await tablet.services.sync.syncNow();
    await tablet.services.calls.updateSummary(callId, 'My notes');
    await tablet.services.sync.syncNow();

    await app.phone.advanceClock(60_000);

    expect(await app.services.calls.getCall(callId)).toMatchObject({
      status: 'done',
      summary: 'My notes',
      localFileUri: app.phone.getState().recordings[0].uri,
    });
  });

  it('keeps a call deleted although the first device changed its status later', async () => {
    const { app, tablet, callId } = await queueCallOnFirstDevice();
    await tablet.services.sync.syncNow();
    tablet.phone.setAirplaneMode(true);
    await tablet.services.calls.deleteCall(callId);
    app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'internal_error' });
    await app.phone.advanceClock(10 * 60_000);

    tablet.phone.setAirplaneMode(false);
    await tablet.services.sync.syncNow();

    expect(app.server.listRecords(app.email, 'calls')).toEqual([]);
  });
});
