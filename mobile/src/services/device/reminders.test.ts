import { buildEvent, buildTask, getInstant } from '../../../testing/recordBuilders';
import { createTestApp } from '../../../testing/testApp';

const MINUTE_MS = 60_000;

function createEvent(app, values) {
  return app.services.events.createEvent(buildEvent({ reminderMin: 30, ...values }));
}

function listFireTimes(app) {
  const { scheduledNotifications } = app.phone.getState();
  return scheduledNotifications.map(({ fireAtMs }) => new Date(fireAtMs).toISOString());
}

test.each(['android', 'ios'])('an event reminds before its start on %s', async (os) => {
  const app = await createTestApp({ os });
  const event = await createEvent(app, {
    startAt: getInstant(0, '10:15'),
    reminderMin: 10,
    location: 'Fern Café',
  });

  await app.phone.advanceClock(5 * MINUTE_MS);

  expect(app.phone.getState().shownNotifications).toMatchObject([
    {
      title: 'Viewing',
      body: 'Today, 10:15 AM · Fern Café',
      link: `ringnote://events/${event.id}`,
    },
  ]);
});

test('a reminder a day ahead says "Tomorrow"', async () => {
  const app = await createTestApp();

  await createEvent(app, { startAt: getInstant(3, '14:00'), reminderMin: 1440 });

  expect(app.phone.getState().scheduledNotifications).toMatchObject([
    { body: 'Tomorrow, 2:00 PM' },
  ]);
});

test('a task reminds when it is due', async () => {
  const app = await createTestApp();

  await app.services.tasks.createTask(buildTask({ dueAt: getInstant(1, '11:00') }));

  expect(listFireTimes(app)).toEqual([getInstant(1, '11:00')]);
});

test('a moved event has exactly one reminder, at the new time', async () => {
  const app = await createTestApp();
  const event = await createEvent(app, { startAt: getInstant(0, '14:00') });

  await app.services.events.updateEvent(event.id, { startAt: getInstant(0, '16:00') });

  expect(listFireTimes(app)).toEqual([getInstant(0, '15:30')]);
});

test.each([
  ['cancelling', (events, id) => events.setEventCancelled(id, true)],
  ['deleting', (events, id) => events.deleteEvent(id)],
])('%s an event cancels its reminder', async (_description, change) => {
  const app = await createTestApp();
  const event = await createEvent(app);

  await change(app.services.events, event.id);

  expect(listFireTimes(app)).toEqual([]);
});

test('completing a task cancels its reminder', async () => {
  const app = await createTestApp();
  const task = await app.services.tasks.createTask(buildTask({ dueAt: getInstant(1, '11:00') }));

  await app.services.tasks.setTaskDone(task.id, true);

  expect(listFireTimes(app)).toEqual([]);
});

test('an event that is nearer than its reminder offset causes no error', async () => {
  const app = await createTestApp();
  const schedule = jest.spyOn(app.platform.notifications, 'schedule');

  await createEvent(app, { startAt: getInstant(0, '10:20'), reminderMin: 30 });

  expect(schedule).not.toHaveBeenCalled();
});

test('a reminder whose alarm is late is not cancelled', async () => {
  const app = await createTestApp();
  await createEvent(app, { startAt: getInstant(0, '11:00') });

  app.phone.setClock(Date.parse(getInstant(0, '10:35')));
  await app.services.runBackgroundSync();

  expect(listFireTimes(app)).toEqual([getInstant(0, '10:30')]);
});

test('a new process renews the alarms, which a force stop removes', async () => {
  const app = await createTestApp();
  await createEvent(app);
  await app.services.runBackgroundSync();
  const schedule = jest.spyOn(app.platform.notifications, 'schedule');

  await app.restart();
  await app.services.runBackgroundSync();

  expect(schedule).toHaveBeenCalledTimes(1);
});

describe('with 600 future events', () => {
  const listDailyTimes = (firstDay, count, time) =>
    Array.from({ length: count }, (_, index) => getInstant(firstDay + index, time));

  async function createAppWithEvents() {
    const app = await createTestApp();
    const events = listDailyTimes(1, 600, '09:00').map((startAt) =>
      buildEvent({ startAt, reminderMin: 30 }),
    );
    await app.seedRecords({ events });
    await app.services.runBackgroundSync();
    return app;
  }

  test('a restore schedules the nearest 50', async () => {
    const { server } = await createAppWithEvents();

    const newDevice = await createTestApp({ server });
    await newDevice.services.runBackgroundSync();

    expect(listFireTimes(newDevice)).toEqual(listDailyTimes(1, 50, '08:30'));
  });

  test('a background run replaces the reminders that have fired', async () => {
    const app = await createAppWithEvents();

    await app.phone.advanceClock(24 * 60 * MINUTE_MS);

    expect(listFireTimes(app)).toEqual(listDailyTimes(2, 50, '08:30'));
  });
});
