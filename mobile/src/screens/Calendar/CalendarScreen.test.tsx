import { screen } from '@testing-library/react-native';
import type { CalendarEvent } from '../../domain/records';
import { buildEvent, getInstant } from '../../../testing/recordBuilders';
import { fillField, pressButton, renderApp } from '../../../testing/renderApp';
import { createTestApp, type TestAppOptions } from '../../../testing/testApp';

async function openCalendar(events: CalendarEvent[] = [], options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.seedRecords({ events });
  await renderApp(app, { tab: 'Calendar' });
  return app;
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('says that today has no events', async () => {
  await openCalendar();

  expect(await screen.findByText('No events')).toBeOnTheScreen();
});

test('counts the events of a day without the cancelled ones', async () => {
  await openCalendar([buildEvent(), buildEvent(), buildEvent({ status: 'cancelled' })]);

  expect(await findButton('Friday, January 15, 2 events')).toBeOnTheScreen();
});

test('lists the events of the selected day in time order', async () => {
  await openCalendar([
    buildEvent({ title: 'Viewing', startAt: getInstant(3, '14:00'), location: 'Elm Street' }),
    buildEvent({ title: 'Dentist', startAt: getInstant(3, '08:30') }),
  ]);

  await pressButton(/^Friday, January 15/);

  const rows = await screen.findAllByRole('button', { name: /, \d+:\d\d [AP]M/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Dentist, 8:30 AM',
    'Viewing, 2:00 PM, Elm Street',
  ]);
});

test('lists a running event that began months ago', async () => {
  const startAt = getInstant(-90, '09:00');
  await openCalendar([buildEvent({ title: 'Renovation', startAt, endAt: getInstant(5, '17:00') })]);

  expect(await findButton(/^Renovation/)).toBeOnTheScreen();
});

test('marks events that overlap', async () => {
  await openCalendar([
    buildEvent({ startAt: getInstant(0, '14:00') }),
    buildEvent({ startAt: getInstant(0, '14:30') }),
    buildEvent({ startAt: getInstant(0, '18:00') }),
  ]);

  expect(await screen.findAllByText('Overlaps another event')).toHaveLength(2);
});

test('loads the events of the next month', async () => {
  await openCalendar([buildEvent({ startAt: getInstant(20, '14:00') })]);

  await pressButton('Next month');

  expect(await findButton('Viewing, 2:00 PM')).toBeOnTheScreen();
});

test('returns from another month to today', async () => {
  await openCalendar();
  await pressButton('Previous month');

  await pressButton('Back to today');

  expect(await findButton(/^Today, Tuesday, January 12/)).toBeSelected();
});

test.each([
  ['en-US', 'SMTWTFS'],
  ['en-GB', 'MTWTFSS'],
])('orders the weekdays for %s as %s', async (languageTag, expectedOrder) => {
  await openCalendar([], { locale: { languageTag, phoneRegion: 'US', uses24HourClock: false } });

  const weekdays = await screen.findAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

  expect(weekdays.map((weekday) => weekday.props.children).join('')).toBe(expectedOrder);
});

test('shows an event that was added on the selected day', async () => {
  await openCalendar();
  await pressButton(/^Friday, January 15/);

  await pressButton('Add event');
  await fillField('Title', 'Dentist');
  await pressButton('Save');

  expect(await findButton('Friday, January 15, 1 event')).toBeOnTheScreen();
});

test('loads the month again after a failure', async () => {
  const app = await openCalendar();
  await screen.findByText('No events');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.services.events, 'listEvents').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await pressButton('Next month');

  await pressButton('Try again');

  expect(await screen.findByText('No events')).toBeOnTheScreen();
});
