import { getInstant, QUOTE_ITEM, VIEWING_ITEM } from '../../../testing/recordBuilders';
import { createTestApp, DANA } from '../../../testing/testApp';

describe('re-running an analysis', () => {
  async function createAppWithCall() {
    const app = await createTestApp();
    const items = [VIEWING_ITEM, QUOTE_ITEM].map((item) => ({ ...item, quote: item.title }));
    const callId = await app.completeCall({ items });

    async function rerunAnalysis() {
      app.server.queueAnalysis({ summary: 'Second summary.', items });
      await app.services.calls.analyzeAgain(callId);
      await app.services.runBackgroundSync();
    }
    return { app, callId, rerunAnalysis };
  }

  it('replaces the summary and adds no copies', async () => {
    const { app, rerunAnalysis } = await createAppWithCall();

    await rerunAnalysis();

    expect(await app.listRecords('calls')).toMatchObject([
      { summary: 'Second summary.', items: [{}, {}] },
    ]);
    expect(await app.listRecords('events')).toHaveLength(1);
    expect(await app.listRecords('tasks')).toHaveLength(1);
  });

  it('restores nothing that the user deleted or completed', async () => {
    const { app, rerunAnalysis } = await createAppWithCall();
    await app.services.events.deleteEvent((await app.listRecords('events'))[0].id);
    await app.services.tasks.setTaskDone((await app.listRecords('tasks'))[0].id, true);

    await rerunAnalysis();

    expect(await app.listRecords('events')).toEqual([]);
    expect(await app.listRecords('tasks')).toMatchObject([{ done: true }]);
  });

  it('keeps an edited summary', async () => {
    const { app, callId, rerunAnalysis } = await createAppWithCall();
    await app.services.calls.updateSummary(callId, 'My own words.');

    await rerunAnalysis();

    expect(await app.listRecords('calls')).toMatchObject([
      { status: 'done', summary: 'My own words.' },
    ]);
  });

  it('is refused when the recording is gone', async () => {
    const { app, callId } = await createAppWithCall();
    app.phone.removeRecording(app.phone.getState().recordings[0].uri);

    expect(await app.services.calls.hasRecording(callId)).toBe(false);
    await expect(app.services.calls.analyzeAgain(callId)).rejects.toThrow(
      'no longer on this phone',
    );
  });

  it('is refused while the number is excluded', async () => {
    const { app, callId } = await createAppWithCall();
    await app.services.settings.excludeNumber(DANA.number);

    await expect(app.services.calls.analyzeAgain(callId)).rejects.toThrow('excluded');
  });
});

it('analyzes a skipped call after its number is included again', async () => {
  const app = await createTestApp();
  await app.services.settings.excludeNumber(DANA.number);
  const callId = await app.completeCall();
  await app.services.settings.includeNumber(DANA.number);

  await app.services.calls.analyzeAgain(callId);
  await app.services.runBackgroundSync();

  expect(await app.listRecords('calls')).toMatchObject([{ status: 'done' }]);
});

it('does not import a deleted call again, and keeps its event', async () => {
  const app = await createTestApp();
  const callId = await app.completeCall({ items: [VIEWING_ITEM] });

  await app.services.calls.deleteCall(callId);
  await app.services.runBackgroundSync();

  expect(await app.listRecords('calls')).toEqual([]);
  expect(await app.listRecords('events')).toHaveLength(1);
});

describe('importing a recording', () => {
  async function importRecording({ startedAt = getInstant(-1, '15:00'), ...fileValues }) {
    const app = await createTestApp();
    const contact = await app.services.contacts.findOrCreateContact(DANA.number);
    const file = {
      ...app.phone.addRecording({ name: 'memo.m4a' }),
      durationSec: 61.4,
      ...fileValues,
    };
    await app.services.calls.importRecording({
      file,
      contactId: contact.id,
      direction: 'incoming',
      startedAt,
    });
    await app.services.runBackgroundSync();
    return app;
  }

  it('analyzes it as a call at the chosen time', async () => {
    const app = await importRecording({});

    expect(await app.listRecords('calls')).toMatchObject([
      { status: 'done', startedAt: getInstant(-1, '15:00'), durationSec: 61 },
    ]);
  });

  it.each([
    [{ durationSec: 3601 }, 'too long'],
    [{ sizeBytes: 51 * 1024 * 1024 }, 'too long'],
    [{ durationSec: 9 }, 'shorter than 10 seconds'],
    [{ startedAt: getInstant(1, '10:00') }, 'in the future'],
  ])('refuses %j', async (values, message) => {
    await expect(importRecording(values)).rejects.toThrow(message);
  });
});
