import { screen } from '@testing-library/react-native';
import { createPlaceholderAudio } from '../../../../dev/simulator/recordings';
import { buildCall, buildContact, getInstant } from '../../../testing/recordBuilders';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';
import { pickDateOrTime } from '../../../testing/systemPicker';
import { createTestApp, type TestApp } from '../../../testing/testApp';

const dana = buildContact();

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await app.seedRecords({ contacts: [dana] });
  app.server.queueAnalysis({ summary: 'Booked a viewing.', items: [] });
});

async function openImport() {
  await renderApp(app, { tab: 'Calls' });
  await pressButton('Import a recording');
}

async function chooseFile(durationSec = 120) {
  app.phone.prompts.pickFile = async () => ({ audio: createPlaceholderAudio(), durationSec });
  await pressButton(/Choose a file/);
  await screen.findByText('call.m4a');
}

test('analyzes the file as a call with the chosen contact, time and direction', async () => {
  await openImport();
  await chooseFile();
  await pressButton(/^Contact, /);
  await pressButton(/^Dana Reyes/);
  await pickDateOrTime(app, /^Started date/, getInstant(-1, '00:00'));
  await pressControl('radio', 'Outgoing');

  await pressButton('Analyze recording');

  await screen.findByText('Booked a viewing.');
  expect(await app.listRecords('calls')).toMatchObject([
    { contactId: dana.id, direction: 'outgoing', startedAt: getInstant(-1, '09:58') },
  ]);
});

test('starts from the details of a call that has no recording', async () => {
  const call = buildCall({ contactId: dana.id, status: 'skipped', failReason: 'no recording' });
  await app.seedRecords({ calls: [call] });
  await renderApp(app, { link: `ringnote://calls/${call.id}` });

  await pressButton('Import a recording');
  await chooseFile();

  expect(screen.getByRole('button', { name: 'Contact, Dana Reyes' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Started time, 9:00 AM' })).toBeOnTheScreen();
});

test('completes a skipped call instead of adding another', async () => {
  const call = buildCall({ status: 'skipped', failReason: 'no recording', summary: null });
  await app.seedRecords({ calls: [call] });
  await renderApp(app, { link: `ringnote://calls/${call.id}` });
  await pressButton('Import a recording');
  await chooseFile();

  await pressButton('Analyze recording');

  await screen.findByText('Booked a viewing.');
  expect(await app.listRecords('calls')).toMatchObject([{ id: call.id, status: 'done' }]);
});

test('does not label a call without a contact as private', async () => {
  await openImport();
  await chooseFile();

  await pressButton('Analyze recording');

  expect(await screen.findByRole('heading', { name: 'Unknown number' })).toBeOnTheScreen();
});

test('asks for a file', async () => {
  await openImport();

  await pressButton('Analyze recording');

  expect(screen.getByRole('alert', { name: 'Choose a recording.' })).toBeOnTheScreen();
});

test('reports a file that is too long as soon as it is chosen', async () => {
  await openImport();

  await chooseFile(61 * 60);

  expect(screen.getByRole('alert', { name: /too long/ })).toBeOnTheScreen();
});

test('reports a time in the future', async () => {
  await openImport();

  await pickDateOrTime(app, /^Started date/, getInstant(1, '00:00'));

  expect(screen.getByText('The call cannot be in the future.')).toBeOnTheScreen();
});

test('keeps the chosen file when the import is refused', async () => {
  await openImport();
  await chooseFile(5);

  await pressButton('Analyze recording');

  expect(await screen.findByText(/shorter than 10 seconds/)).toBeOnTheScreen();
  expect(screen.getByText('call.m4a')).toBeOnTheScreen();
});
