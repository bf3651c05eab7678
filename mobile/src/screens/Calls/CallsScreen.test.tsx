import { screen } from '@testing-library/react-native';
import type { Call } from '../../domain/records';
import { buildCall, buildContact, getInstant } from '../../../testing/recordBuilders';
import {
  fillField,
  pressButton,
  renderApp,
  waitForTextToDisappear,
} from '../../../testing/renderApp';
import { createTestApp } from '../../../testing/testApp';

const dana = buildContact({ lastCallAt: getInstant(0, '09:00') });
const tomas = buildContact({
  displayName: 'Tomás Núñez',
  phoneE164: '+14155550127',
  lastCallAt: getInstant(-1, '16:05'),
});
const danaCall = buildCall({ contactId: dana.id });
const tomasCall = buildCall({
  contactId: tomas.id,
  direction: 'outgoing',
  startedAt: getInstant(-1, '16:05'),
  durationSec: 480,
  summary: 'Wants a garden.',
});

async function openCalls(calls: Call[]) {
  const app = await createTestApp();
  await app.seedRecords({ contacts: [dana, tomas], calls });
  await renderApp(app, { tab: 'Calls' });
  return app;
}

test('says what to do when there are no calls', async () => {
  await openCalls([]);

  expect(await screen.findByText(/^Make a call and it will appear here/)).toBeOnTheScreen();
});

test("shows a call's date, direction, duration and status", async () => {
  await openCalls([tomasCall]);

  const row = await screen.findByRole('button', { name: /Yesterday, 4:05 PM/ });

  expect(row).toHaveTextContent(/Outgoing · 8 min.*Done/);
});

test('groups calls by contact, the most recent first', async () => {
  await openCalls([tomasCall, danaCall, buildCall({ contactId: dana.id })]);

  const headers = await screen.findAllByRole('button', { name: /, history$/ });

  expect(headers.map((header) => header.props.accessibilityLabel)).toEqual([
    'Dana Reyes, history',
    'Tomás Núñez, history',
  ]);
});

test('offers no history for a withheld number', async () => {
  await openCalls([buildCall({ contactId: null })]);

  expect(await screen.findByText('Unknown number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /history$/ })).not.toBeOnTheScreen();
});

test.each(['nunez', '(415) 555-01 27', 'garden'])('finds a call by "%s"', async (searchText) => {
  await openCalls([danaCall, tomasCall]);
  await screen.findByText('Dana Reyes');

  await fillField('Search name or number', searchText);

  await waitForTextToDisappear('Dana Reyes');
  expect(screen.getByText('Wants a garden.')).toBeOnTheScreen();
});

test('says when nothing matches the search', async () => {
  await openCalls([danaCall]);

  await fillField('Search name or number', 'zzzz');

  expect(await screen.findByText('No matching calls')).toBeOnTheScreen();
});

test('opens a call', async () => {
  await openCalls([tomasCall]);

  await pressButton(/Yesterday, 4:05 PM/);

  expect(await screen.findByText('Wants a garden.')).toBeOnTheScreen();
});

describe('an unfinished call', () => {
  const findRow = (status: RegExp) => screen.findByRole('button', { name: status });

  test('changes from processing to waiting when the connection is lost', async () => {
    const app = await openCalls([{ ...danaCall, status: 'uploading' }]);
    await findRow(/Processing/);

    app.phone.setAirplaneMode(true);

    expect(await findRow(/Waiting for connection/)).toBeOnTheScreen();
  });

  test('is delayed after a failed attempt', async () => {
    await openCalls([{ ...danaCall, status: 'uploading', attempts: 1 }]);

    expect(await findRow(/Upload delayed/)).toBeOnTheScreen();
  });

  test('is paused without access to recordings', async () => {
    const app = await openCalls([]);
    app.phone.setPermission('recordings', false);

    await app.completeCall();

    expect(await findRow(/Paused/)).toBeOnTheScreen();
  });
});
