import { act, screen } from '@testing-library/react-native';
import type { CalendarEvent, RecordChanges } from '../../domain/records';
import { UserFacingError } from '../../domain/userFacingError';
import { buildCall, buildContact, buildEvent, getInstant } from '../../../testing/recordBuilders';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForTextToDisappear,
} from '../../../testing/renderApp';
import { pickDateOrTime } from '../../../testing/systemPicker';
import { createTestApp, type TestApp } from '../../../testing/testApp';

const EVENT_ID = buildEvent().id;

async function openEvent(values: Partial<CalendarEvent> = {}, records: RecordChanges = {}) {
  const app = await createTestApp();
  const event = buildEvent({ id: EVENT_ID, endAt: getInstant(3, '14:45'), ...values });
  await app.seedRecords({ ...records, events: [event, ...(records.events ?? [])] });
  await renderApp(app, { link: `ringnote://events/${EVENT_ID}` });
  await screen.findByText('Edit event');
  return app;
}

async function saveEvent(app: TestApp) {
  await pressButton('Save');
  await waitForTextToDisappear(/^(Edit|New) event$/);
  return app.listRecords('events');
}

describe('saving', () => {
  test('creates an event with the default reminder', async () => {
    const app = await createTestApp();
    await app.services.settings.updateSettings({ defaultReminderMin: 60 });
    await renderApp(app, { tab: 'Calendar' });
    await pressButton('Add event');

    await fillField('Title', ' Dentist ');

    expect(await saveEvent(app)).toMatchObject([{ title: 'Dentist', reminderMin: 60 }]);
  });

  test('stores the location, note and reminder', async () => {
    const app = await openEvent();

    await fillField('Location', 'Elm Street');
    await fillField('Note', 'Bring the keys');
    await pressControl('radio', '1 day');

    expect(await saveEvent(app)).toMatchObject([
      { location: 'Elm Street', note: 'Bring the keys', reminderMin: 1440 },
    ]);
  });

  test('keeps the duration when the start moves', async () => {
    const app = await openEvent();

    await pickDateOrTime(app, /^Starts time/, getInstant(0, '16:00'));

    expect(await saveEvent(app)).toMatchObject([
      { startAt: getInstant(3, '16:00'), endAt: getInstant(3, '16:45') },
    ]);
  });

  test.each([
    ['Today', 0],
    ['Tomorrow', 1],
    ['Next week', 7],
  ])('moves the event to %s at the same time', async (shortcut, dayOffset) => {
    const app = await openEvent();

    await pressControl('radio', shortcut);

    expect(await saveEvent(app)).toMatchObject([{ startAt: getInstant(dayOffset, '14:00') }]);
  });

  test('makes the event all-day', async () => {
    const app = await openEvent();

    await pressControl('switch', 'All day');

    expect(await saveEvent(app)).toMatchObject([{ allDay: true, startAt: getInstant(3, '09:00') }]);
  });

  test('removes the end', async () => {
    const app = await openEvent();

    await pressButton('Remove the end');

    expect(await saveEvent(app)).toMatchObject([{ endAt: null }]);
  });

  test('writes nothing when nothing changed', async () => {
    const app = await openEvent();

    expect(await saveEvent(app)).toMatchObject([{ updatedAt: buildEvent().updatedAt }]);
  });

  test('keeps the edits and says why when the save fails', async () => {
    const app = await openEvent();
    const error = new UserFacingError('The phone is out of storage.');
    jest.spyOn(app.services.events, 'updateEvent').mockRejectedValueOnce(error);
    await fillField('Title', 'Second viewing');

    await pressButton('Save');

    expect(await screen.findByText(error.message)).toBeOnTheScreen();
    expect(await saveEvent(app)).toMatchObject([{ title: 'Second viewing' }]);
  });
});

describe('validation', () => {
  test('refuses a blank title', async () => {
    const app = await openEvent();
    await fillField('Title', '  ');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter a title.' })).toBeOnTheScreen();
    expect(await app.listRecords('events')).toMatchObject([{ title: 'Viewing' }]);
  });

  test('reports an end before the start at once', async () => {
    const app = await openEvent();

    await pickDateOrTime(app, /^Ends time/, getInstant(3, '13:00'));

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
  });

  test('names the event that a new time overlaps', async () => {
    const dentist = buildEvent({ title: 'Dentist', startAt: getInstant(1, '14:30') });
    await openEvent({}, { events: [dentist] });

    await pressControl('radio', 'Tomorrow');

    expect(await screen.findByText('Overlaps “Dentist” at 2:30 PM')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('does not ask when an edit has been typed back', async () => {
    await openEvent();
    await fillField('Title', 'Other');
    await fillField('Title', 'Viewing');

    await pressButton('Close');

    expect(screen.queryByText('Edit event')).not.toBeOnTheScreen();
  });

  test('keeps the edits when the user goes on editing', async () => {
    await openEvent();
    await fillField('Title', 'Second viewing');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second viewing');
  });

  test('stores nothing when the user discards the edits', async () => {
    const app = await openEvent();
    await fillField('Title', 'Second viewing');

    await pressButton('Close');
    await pressButton('Discard changes');

    await waitForTextToDisappear('Edit event');
    expect(await app.listRecords('events')).toMatchObject([{ title: 'Viewing' }]);
  });
});

describe('a change from elsewhere during an edit', () => {
  test('updates only the fields that the user has not touched', async () => {
    const app = await openEvent();
    await fillField('Title', 'Typed here');

    await act(() =>
      app.services.events.updateEvent(EVENT_ID, { title: 'Synced', location: 'Pier 3' }),
    );
    await screen.findByDisplayValue('Pier 3');

    expect(await saveEvent(app)).toMatchObject([{ title: 'Typed here', location: 'Pier 3' }]);
  });

  test('saves the edits of a deleted event as a new one', async () => {
    const app = await openEvent();
    await fillField('Title', 'Typed here');

    await act(() => app.services.events.deleteEvent(EVENT_ID));
    await screen.findByText('This was just deleted');

    expect(await saveEvent(app)).toMatchObject([{ title: 'Typed here' }]);
  });
});

describe('actions', () => {
  test('marks the event cancelled', async () => {
    const app = await openEvent();

    await pressButton('Mark cancelled');

    await screen.findByText('This event is cancelled');
    expect(await app.listRecords('events')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('restores a cancelled event', async () => {
    const app = await openEvent({ status: 'cancelled' });

    await pressButton('Restore event');

    await screen.findByText('Event restored');
    expect(await app.listRecords('events')).toMatchObject([{ status: 'scheduled' }]);
  });

  test('deletes the event only after confirmation', async () => {
    const app = await openEvent();

    await pressButton('Delete');
    expect(await app.listRecords('events')).toHaveLength(1);
    await pressButton('Delete event');

    await waitForTextToDisappear('Edit event');
    expect(await app.listRecords('events')).toEqual([]);
  });

  test('opens the call that the event came from', async () => {
    const contact = buildContact();
    const call = buildCall({ contactId: contact.id, summary: 'Booked a viewing.' });
    await openEvent({ sourceCallId: call.id }, { contacts: [contact], calls: [call] });

    await pressButton(/From an incoming call/);

    expect(await screen.findByRole('button', { name: 'Edit summary' })).toBeOnTheScreen();
  });
});

test('says so when the event no longer exists', async () => {
  await renderApp(await createTestApp(), { link: `ringnote://events/${EVENT_ID}` });

  expect(await screen.findByText('This event no longer exists')).toBeOnTheScreen();
});
