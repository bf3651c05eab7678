import { getInstant } from '../../../testing/recordBuilders';
import { createTestApp } from '../../../testing/testApp';

const items = [
  { kind: 'event', title: 'Viewing', startAt: getInstant(3, '14:00') },
  { kind: 'event', title: 'Signing', startAt: getInstant(6, '10:00') },
  { kind: 'task', title: 'Send the quote', dueAt: getInstant(2, '11:00') },
];

test('an analyzed call posts a notice that opens the call', async () => {
  const app = await createTestApp();

  const id = await app.completeCall({ items });

  expect(app.phone.getState().shownNotifications).toMatchObject([
    {
      title: '2 events, 1 task added',
      body: 'From your call with Dana Reyes',
      link: `ringnote://calls/${id}`,
    },
  ]);
});

test('a call that changes nothing posts no notice', async () => {
  const app = await createTestApp();

  await app.completeCall({ items: [] });

  expect(app.phone.getState().shownNotifications).toEqual([]);
});

test('the overlay follows the lock-screen setting', async () => {
  const app = await createTestApp();

  await app.services.settings.updateSettings({ showsDetailsWhenLocked: true });

  expect(app.phone.getState().overlayPreferences.showsDetailsWhenLocked).toBe(true);
});

test('signing out leaves no snapshot, notification or queued work', async () => {
  const app = await createTestApp();
  await app.completeCall({ items });
  await app.completeCall({ audio: null });

  await app.services.account.signOut();

  const { callerSnapshots, ...state } = app.phone.getState();
  expect(callerSnapshots).toEqual({});
  expect(state).toMatchObject({
    overlayPreferences: null,
    widgetSnapshot: null,
    shownNotifications: [],
    scheduledNotifications: [],
    scheduledRuns: [],
    periodicRunDueAtMs: null,
  });
});
