import { buildEvent, getInstant } from '../../testing/recordBuilders';
import { createTestApp } from '../../testing/testApp';

const listTitles = (events) => events.map(({ title }) => title);

it('stores an all-day event at 09:00', async () => {
  const { services } = await createTestApp();

  const event = await services.events.createEvent(
    buildEvent({ allDay: true, endAt: getInstant(3, '15:00') }),
  );

  expect(event).toMatchObject({ startAt: getInstant(3, '09:00'), endAt: null });
});

it('keeps both of two simultaneous edits', async () => {
  const { events } = (await createTestApp()).services;
  const { id } = await events.createEvent(buildEvent());

  await Promise.all([
    events.updateEvent(id, { title: 'Signing' }),
    events.updateEvent(id, { note: 'Bring ID' }),
  ]);

  expect(await events.getEvent(id)).toMatchObject({ title: 'Signing', note: 'Bring ID' });
});

it('refuses a start after the stored end', async () => {
  const { events } = (await createTestApp()).services;
  const { id } = await events.createEvent(buildEvent({ endAt: getInstant(3, '15:00') }));

  await expect(events.updateEvent(id, { startAt: getInstant(3, '16:00') })).rejects.toThrow(
    'The end must be after',
  );
});

it('refuses to edit a deleted event', async () => {
  const { events } = (await createTestApp()).services;
  const { id } = await events.createEvent(buildEvent());
  await events.deleteEvent(id);

  await expect(events.updateEvent(id, { title: 'Signing' })).rejects.toThrow('has been deleted');
});

it('keeps no content of a deleted event', async () => {
  const { services, platform } = await createTestApp();
  const { id } = await services.events.createEvent(
    buildEvent({ title: 'Secret', note: 'Secret', location: 'Secret' }),
  );

  await services.events.deleteEvent(id);

  expect(JSON.stringify(await platform.database.query('SELECT * FROM events'))).not.toContain(
    'Secret',
  );
});

it('lists as upcoming the events that are running, all day today or ahead', async () => {
  const app = await createTestApp();
  await app.seedRecords({
    events: [
      buildEvent({ title: 'Ahead' }),
      buildEvent({ title: 'Over', startAt: getInstant(0, '08:00') }),
      buildEvent({
        title: 'Running',
        startAt: getInstant(-2, '08:00'),
        endAt: getInstant(1, '08:00'),
      }),
      buildEvent({ title: 'All day', startAt: getInstant(0, '09:00'), allDay: true }),
      buildEvent({ title: 'Cancelled', status: 'cancelled' }),
    ],
  });

  const events = await app.services.events.listUpcomingEvents({ limit: 10 });

  expect(listTitles(events)).toEqual(['Running', 'All day', 'Ahead']);
});

it('lists the other scheduled events that overlap an event', async () => {
  const app = await createTestApp();
  const viewing = buildEvent();
  await app.seedRecords({
    events: [
      viewing,
      buildEvent({ title: 'Overlapping', startAt: getInstant(3, '13:30') }),
      buildEvent({ title: 'Adjacent', startAt: getInstant(3, '15:00') }),
      buildEvent({ title: 'Cancelled', status: 'cancelled' }),
    ],
  });

  expect(listTitles(await app.services.events.listOverlappingEvents(viewing))).toEqual([
    'Overlapping',
  ]);
});
