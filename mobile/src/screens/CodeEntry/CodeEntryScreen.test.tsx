import { screen, userEvent } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { fillField, pressButton, renderApp } from '../../../testing/renderApp';
import { createTestApp, TEST_EMAIL, type TestApp } from '../../../testing/testApp';

let app: TestApp;
const getMailedCode = () => app.server.getCode(TEST_EMAIL);
const getWrongCode = () => (getMailedCode() === '000000' ? '111111' : '000000');
const findSetupHeading = () => screen.findByRole('heading', { name: 'Set up Ringnote' });

beforeEach(async () => {
  app = await createTestApp({ session: 'signedOut' });
  await renderApp(app);
  await fillField('Your email', TEST_EMAIL);
  await pressButton('Email me a code');
  await screen.findByLabelText('6-digit code');
});

test('shows the address that the code was sent to', () => {
  expect(screen.getByLabelText(TEST_EMAIL)).toBeOnTheScreen();
});

test('the sixth digit signs a new member in and opens Setup', async () => {
  await userEvent.type(screen.getByLabelText('6-digit code'), getMailedCode());

  expect(await findSetupHeading()).toBeOnTheScreen();
});

test('accepts a code pasted with spaces', async () => {
  await fillField('6-digit code', ` ${getMailedCode().replace(/(...)/, '$1 ')} `);

  expect(await findSetupHeading()).toBeOnTheScreen();
});

test('a wrong code shows the server’s message and an error haptic', async () => {
  await fillField('6-digit code', getWrongCode());

  expect(await screen.findByRole('alert', { name: /code/ })).toBeOnTheScreen();
  expect(trigger).toHaveBeenCalledWith('notificationError');
});

test('typing after a wrong code starts a new one', async () => {
  await fillField('6-digit code', getWrongCode());
  await screen.findByRole('alert');

  await userEvent.type(screen.getByLabelText('6-digit code'), '42');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('42');
});

test('a code typed offline can be submitted again without retyping', async () => {
  app.phone.setAirplaneMode(true);
  await fillField('6-digit code', getMailedCode());
  await screen.findByRole('alert');
  app.phone.setAirplaneMode(false);

  await pressButton('Sign in');

  expect(await findSetupHeading()).toBeOnTheScreen();
});

test('requests a new code', async () => {
  await pressButton('Send a new code');

  expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
  expect(app.phone.requestLog.filter((request) => request === 'POST /auth/code')).toHaveLength(2);
});

test('Back returns to the typed address', async () => {
  await pressButton('Back');

  expect(await screen.findByLabelText('Your email')).toHaveDisplayValue(TEST_EMAIL);
});
