import { getInstant, QUOTE_ITEM, VIEWING_ITEM } from '../../../testing/recordBuilders';
import { createTestApp, type TestApp, type TestCall } from '../../../testing/testApp';

const FRIDAY_4_PM = getInstant(3, '16:00');
const MOVE_ITEM = { kind: 'event_update', title: 'Viewing', startAt: FRIDAY_4_PM } as const;
const CANCEL_ITEM = { kind: 'event_cancel', title: 'Viewing' } as const;

/** Resolves to the call's ID and the item's ID. */
async function completeCallWith(app: TestApp, item: TestCall['items'][number]) {
  const callId = await app.completeCall({ items: [item] });
  const { items } = await app.services.calls.getCall(callId);
  return [callId, items[0].id] as const;
}

const createSuggestion = (app: TestApp, item) =>
  completeCallWith(app, { ...item, needsConfirmation: true });

describe('a suggestion', () => {
  it('is listed until its time has passed', async () => {
    const app = await createTestApp();
    await createSuggestion(app, VIEWING_ITEM);
    expect(await app.services.callItems.listSuggestions(5)).toMatchObject([
      { call: { contact: { displayName: 'Dana Reyes' } }, item: { title: 'Viewing' } },
    ]);

    app.phone.setClock(new Date(FRIDAY_4_PM));

    expect(await app.services.callItems.listSuggestions(5)).toEqual([]);
  });

  it('is added once when Add is tapped twice', async () => {
    const app = await createTestApp();
    const ids = await createSuggestion(app, QUOTE_ITEM);

    await Promise.all([1, 2].map(() => app.services.callItems.acceptSuggestion(...ids)));

    expect(await app.listRecords('tasks')).toHaveLength(1);
  });

  it('is added once when two offline devices accept it', async () => {
    const app = await createTestApp();
    const ids = await createSuggestion(app, VIEWING_ITEM);
    const devices = [app, await createTestApp({ server: app.server })];
    for (const { phone, services } of devices) {
      phone.setAirplaneMode(true);
      await services.callItems.acceptSuggestion(...ids);
    }

    for (const { phone, services } of devices) {
      phone.setAirplaneMode(false);
      await services.sync.syncNow();
    }

    expect(app.server.listRecords(app.email, 'events')).toHaveLength(1);
  });

  it('is added at a corrected time, with its duration', async () => {
    const app = await createTestApp();
    const ids = await createSuggestion(app, { ...VIEWING_ITEM, endAt: getInstant(3, '14:45') });

    await app.services.callItems.acceptSuggestion(...ids, { at: FRIDAY_4_PM, allDay: false });

    expect(await app.listRecords('events')).toMatchObject([
      { startAt: FRIDAY_4_PM, endAt: getInstant(3, '16:45') },
    ]);
  });

  it('is refused once its event is over', async () => {
    const app = await createTestApp();
    const ids = await createSuggestion(app, VIEWING_ITEM);
    app.phone.setClock(new Date(FRIDAY_4_PM));

    await expect(app.services.callItems.acceptSuggestion(...ids)).rejects.toThrow('has passed');
  });

  it('adds no copy of an event that a later call added', async () => {
    const app = await createTestApp();
    const ids = await createSuggestion(app, VIEWING_ITEM);
    await completeCallWith(app, VIEWING_ITEM);

    await app.services.callItems.acceptSuggestion(...ids);

    expect(await app.listRecords('events')).toHaveLength(1);
  });

  it('can still be moved by a call that was queued when it was accepted', async () => {
    const app = await createTestApp();
    const ids = await createSuggestion(app, VIEWING_ITEM);
    app.phone.setAirplaneMode(true);
    await app.completeCall({ items: [MOVE_ITEM] });
    await app.services.callItems.acceptSuggestion(...ids);

    app.phone.setAirplaneMode(false);
    await app.services.runBackgroundSync();

    expect(await app.listRecords('events')).toMatchObject([{ startAt: FRIDAY_4_PM }]);
  });

  it('leaves the list when it is dismissed', async () => {
    const app = await createTestApp();
    const ids = await createSuggestion(app, VIEWING_ITEM);

    await app.services.callItems.dismissSuggestion(...ids);

    expect(await app.services.callItems.listSuggestions(5)).toEqual([]);
    expect(await app.listRecords('events')).toEqual([]);
  });
});

describe('a suggested move', () => {
  async function createAppWithSuggestedMove() {
    const app = await createTestApp();
    const [, eventId] = await completeCallWith(app, VIEWING_ITEM);
    return { app, eventId, ids: await createSuggestion(app, MOVE_ITEM) };
  }

  it('moves the event when it is applied', async () => {
    const { app, eventId, ids } = await createAppWithSuggestedMove();

    await app.services.callItems.acceptSuggestion(...ids);

    expect(await app.listRecords('events')).toMatchObject([{ id: eventId, startAt: FRIDAY_4_PM }]);
  });

  it('can be added as a second event instead', async () => {
    const { app, ids } = await createAppWithSuggestedMove();

    await app.services.callItems.addSuggestionAsNew(...ids);

    const startTimes = (await app.listRecords('events')).map(({ startAt }) => startAt);
    expect(startTimes.sort()).toEqual([VIEWING_ITEM.startAt, FRIDAY_4_PM]);
  });

  it('adds an event when its target was deleted meanwhile', async () => {
    const { app, eventId, ids } = await createAppWithSuggestedMove();
    await app.services.events.deleteEvent(eventId);

    await app.services.callItems.acceptSuggestion(...ids);

    expect(await app.listRecords('events')).toMatchObject([{ startAt: FRIDAY_4_PM }]);
  });
});

describe('Undo', () => {
  it.each([
    ['events', VIEWING_ITEM],
    ['tasks', QUOTE_ITEM],
  ] as const)('removes what a call added to %s', async (name, item) => {
    const app = await createTestApp();
    const ids = await completeCallWith(app, item);

    await app.services.callItems.undoItem(...ids);

    expect(await app.listRecords(name)).toEqual([]);
    expect((await app.services.calls.getCall(ids[0])).items[0].rejectReason).toBe('undone');
  });

  it('restores the time, and keeps a note that the user added since', async () => {
    const app = await createTestApp();
    const [, eventId] = await completeCallWith(app, VIEWING_ITEM);
    const ids = await completeCallWith(app, MOVE_ITEM);
    const { note } = await app.services.events.getEvent(eventId);
    await app.services.events.updateEvent(eventId, { note: `${note}\nBring keys` });

    await app.services.callItems.undoItem(...ids);

    expect(await app.listRecords('events')).toMatchObject([
      { startAt: VIEWING_ITEM.startAt, note: 'Bring keys' },
    ]);
  });

  it('restores a cancelled event', async () => {
    const app = await createTestApp();
    await completeCallWith(app, VIEWING_ITEM);
    const ids = await completeCallWith(app, CANCEL_ITEM);
    expect(await app.listRecords('events')).toMatchObject([{ status: 'cancelled' }]);

    await app.services.callItems.undoItem(...ids);

    expect(await app.listRecords('events')).toMatchObject([{ status: 'scheduled' }]);
  });

  it('does not discard a later move', async () => {
    const app = await createTestApp();
    await completeCallWith(app, VIEWING_ITEM);
    const ids = await completeCallWith(app, MOVE_ITEM);
    await completeCallWith(app, { ...MOVE_ITEM, startAt: getInstant(3, '18:00') });

    await expect(app.services.callItems.undoItem(...ids)).rejects.toThrow('moved again');
  });
});
