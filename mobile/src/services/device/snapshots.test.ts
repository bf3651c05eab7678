import { selectWidgetContent } from '../../../../dev/simulator/widgetContent';
import { buildContact, buildEvent, buildTask, getInstant } from '../../../testing/recordBuilders';
import { createTestApp, DANA } from '../../../testing/testApp';

const dana = buildContact();

function getDanaSnapshot(app) {
  return app.phone.getState().callerSnapshots[DANA.number];
}

function drawWidget(app, instant = getInstant(0, '10:00')) {
  return selectWidgetContent(app.phone.getState().widgetSnapshot, Date.parse(instant));
}

function listRows(rows) {
  return rows.map(({ label, title }) => `${label} ${title}`);
}

async function createAppWith(records, options) {
  const app = await createTestApp(options);
  await app.seedRecords(records);
  await app.services.runBackgroundSync();
  return app;
}

describe('caller snapshots', () => {
  test("hold the events, tasks and summary of the caller's last call", async () => {
    const app = await createTestApp();

    await app.completeCall({
      summary: 'Agreed to meet on Friday.',
      items: [
        { kind: 'event', title: 'Viewing', startAt: getInstant(3, '14:00'), location: 'café' },
        { kind: 'task', title: 'Send the quote', dueAt: getInstant(2, '11:00') },
      ],
    });

    expect(getDanaSnapshot(app)).toMatchObject({
      title: 'Dana Reyes',
      subtitle: '(202) 555-0101',
      events: [{ weekday: 'Fri', dayOfMonth: '15', title: 'Viewing', detail: '2:00 PM · café' }],
      tasks: [{ title: 'Send the quote', due: { otherDayText: 'Due Thu, Jan 14, 11:00 AM' } }],
      lastCall: { summary: 'Agreed to meet on Friday.' },
    });
  });

  test('keep the last summary after a call that has none', async () => {
    const app = await createTestApp();
    await app.completeCall({ summary: 'Discussed the lease.', items: [] });

    await app.completeCall({ durationSec: 5 });

    expect(getDanaSnapshot(app).lastCall.summary).toBe('Discussed the lease.');
  });

  test('name the month of an event that is over a week away', async () => {
    const app = await createAppWith({ contacts: [dana] });

    await app.services.events.createEvent(
      buildEvent({ contactId: dana.id, startAt: getInstant(30, '14:00') }),
    );

    expect(getDanaSnapshot(app).events).toMatchObject([{ detail: 'Feb 11, 2:00 PM' }]);
  });

  test('drop an event that moves to another contact', async () => {
    const app = await createAppWith({ contacts: [dana] });
    const event = await app.services.events.createEvent(buildEvent({ contactId: dana.id }));

    await app.services.events.updateEvent(event.id, { contactId: null });

    expect(getDanaSnapshot(app).events).toEqual([]);
  });

  test('count the open tasks beyond the three that they list', async () => {
    const tasks = Array.from({ length: 4 }, () => buildTask({ contactId: dana.id }));
    const app = await createAppWith({ contacts: [dana], tasks });

    await app.services.tasks.createTask(buildTask({ contactId: dana.id }));

    expect(getDanaSnapshot(app)).toMatchObject({ tasks: [{}, {}, {}], openTaskCount: 5 });
  });

  test('are written on a new device after the restore', async () => {
    const events = [buildEvent({ contactId: dana.id })];
    const { server } = await createAppWith({ contacts: [dana], events });

    const newDevice = await createTestApp({ server });
    await newDevice.services.runBackgroundSync();

    expect(getDanaSnapshot(newDevice).events).toMatchObject([{ title: 'Viewing' }]);
  });

  test('are rewritten when the phone changes to a 24-hour clock', async () => {
    const app = await createAppWith({ contacts: [dana] });
    await app.services.events.createEvent(buildEvent({ contactId: dana.id }));

    app.phone.store.setState({ locale: { ...app.platform.getLocale(), uses24HourClock: true } });
    await app.services.runBackgroundSync();

    expect(getDanaSnapshot(app).events).toMatchObject([{ detail: '14:00' }]);
  });
});

describe('the widget', () => {
  const buildEventsAt = (dayOffset, times) =>
    times.map((time) => buildEvent({ startAt: getInstant(dayOffset, time) }));

  test('shows the next three events once the first of four is over', async () => {
    const events = buildEventsAt(0, ['10:30', '12:00', '14:00', '16:00']);
    const app = await createAppWith({ events });

    const content = drawWidget(app, getInstant(0, '11:45'));

    expect(content.events.map(({ label }) => label)).toEqual(['12:00 PM', '2:00 PM', '4:00 PM']);
  });

  test("shows the new day's items at 00:10 from a snapshot written at 23:50", async () => {
    const events = buildEventsAt(1, ['09:00']);
    const tasks = [buildTask({ dueAt: getInstant(1, '09:00'), allDay: true })];
    const app = await createAppWith({ events, tasks }, { now: new Date(getInstant(0, '23:50')) });

    const content = drawWidget(app, getInstant(1, '00:10'));

    expect(content.title).toBe('Wednesday, January 13');
    expect(listRows([...content.events, ...content.tasks])).toEqual([
      '9:00 AM Viewing',
      'Today Send the quote',
    ]);
  });

  test('labels tasks by their due date', async () => {
    const tasks = [
      buildTask({ title: 'Call back' }),
      buildTask({ title: 'Book', dueAt: getInstant(1, '09:00') }),
      buildTask({ title: 'Return keys', dueAt: getInstant(-1, '09:00') }),
    ];

    const content = drawWidget(await createAppWith({ tasks }));

    expect(listRows(content.tasks)).toEqual([
      'Overdue Return keys',
      'Wed Book',
      'Anytime Call back',
    ]);
  });

  test('shows a new task for today even when three are overdue', async () => {
    const tasks = [-3, -2, -1].map((day) => buildTask({ dueAt: getInstant(day, '09:00') }));
    const app = await createAppWith({ tasks });

    await app.services.tasks.createTask(
      buildTask({ title: 'Sign', dueAt: getInstant(0, '15:00') }),
    );

    expect(listRows(drawWidget(app).tasks).at(-1)).toBe('3:00 PM Sign');
  });

  test('omits a cancelled event', async () => {
    const [event] = buildEventsAt(0, ['14:00']);
    const app = await createAppWith({ events: [event] });

    await app.services.events.setEventCancelled(event.id, true);

    expect(drawWidget(app).events).toEqual([]);
  });
});
