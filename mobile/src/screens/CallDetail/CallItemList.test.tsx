import { screen } from '@testing-library/react-native';
import { buildContact, buildEvent, getInstant } from '../../../testing/recordBuilders';
import { pressButton, renderApp } from '../../../testing/renderApp';
import { pickDateOrTime } from '../../../testing/systemPicker';
import { createTestApp, type TestApp, type TestCall } from '../../../testing/testApp';

const viewing = { kind: 'event', title: 'Viewing', startAt: getInstant(3, '14:00') } as const;
const move = { ...viewing, kind: 'event_update', startAt: getInstant(3, '16:00') } as const;
const tentativeViewing = { ...viewing, needsConfirmation: true };
const dana = buildContact();
const manualViewing = buildEvent({ contactId: dana.id, origin: 'manual' });

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function openCallWith(...items: NonNullable<TestCall['items']>) {
  const callId = await app.completeCall({ items });
  await renderApp(app, { link: `ringnote://calls/${callId}` });
  await screen.findByText('Found in this call');
}

test('says when nothing was found', async () => {
  await openCallWith();

  expect(screen.getByText('No appointments or tasks')).toBeOnTheScreen();
});

describe('outcomes', () => {
  test('shows an added item with its quote', async () => {
    await openCallWith({ ...viewing, quote: 'Friday at two' });

    expect(screen.getByText('Added')).toBeOnTheScreen();
    expect(screen.getByText('“Friday at two”')).toBeOnTheScreen();
  });

  test('shows a repeated event as a duplicate', async () => {
    await app.completeCall({ items: [viewing] });

    await openCallWith(viewing);

    expect(screen.getByText('Duplicate')).toBeOnTheScreen();
  });

  test('shows both times of a move', async () => {
    await app.completeCall({ items: [viewing] });

    await openCallWith(move);

    expect(screen.getByLabelText('Fri, Jan 15, from 2:00 PM to 4:00 PM')).toBeOnTheScreen();
  });

  test('explains why a past time was not added', async () => {
    await openCallWith({ ...viewing, startAt: getInstant(-1, '14:00') });

    expect(screen.getByText('This time had already passed.')).toBeOnTheScreen();
  });

  test('opens the added event', async () => {
    await openCallWith(viewing);

    await pressButton('Open event Viewing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Viewing');
  });

  test('moves the event back on Undo', async () => {
    await app.completeCall({ items: [viewing] });
    await openCallWith(move);

    await pressButton('Undo Viewing');

    await screen.findByText('Undone');
    expect(await app.listRecords('events')).toMatchObject([{ startAt: viewing.startAt }]);
  });
});

describe('suggestions', () => {
  test('adds the event at a corrected time', async () => {
    await openCallWith(tentativeViewing);

    await pressButton('Change the time of Viewing');
    await pickDateOrTime(app, /^Starts time/, getInstant(3, '15:30'));
    await pressButton('Add Viewing');

    await screen.findByText('Added');
    expect(await app.listRecords('events')).toMatchObject([{ startAt: getInstant(3, '15:30') }]);
  });

  test('adds nothing on Dismiss', async () => {
    await openCallWith(tentativeViewing);

    await pressButton('Dismiss Viewing');

    await screen.findByText('Dismissed');
    expect(await app.listRecords('events')).toEqual([]);
  });

  test('warns of an overlap', async () => {
    await app.seedRecords({ events: [buildEvent({ title: 'Dentist' })] });

    await openCallWith(tentativeViewing);

    expect(await screen.findByText('Overlaps “Dentist” at 2:00 PM')).toBeOnTheScreen();
  });

  test('moves a manual event on Apply', async () => {
    await app.seedRecords({ contacts: [dana], events: [manualViewing] });
    await openCallWith(move);

    await pressButton('Apply Viewing');

    await screen.findByText('Time changed');
    expect(await app.listRecords('events')).toMatchObject([{ startAt: move.startAt }]);
  });

  test('adds a suggested move as a second event', async () => {
    await app.seedRecords({ contacts: [dana], events: [manualViewing] });
    await openCallWith(move);

    await pressButton('Add as a new event');

    await screen.findByText('Added');
    expect(await app.listRecords('events')).toHaveLength(2);
  });
});
