import { screen } from '@testing-library/react-native';
import { buildTask } from '../../../testing/recordBuilders';
import { fillField, pressButton, renderApp } from '../../../testing/renderApp';
import { createTestApp, TEST_EMAIL } from '../../../testing/testApp';

test('mails a code to an address typed with capitals and spaces', async () => {
  const app = await createTestApp({ session: 'signedOut' });
  await renderApp(app);

  await fillField('Your email', ' Alex@Example.com ');
  await pressButton('Email me a code');

  expect(await screen.findByLabelText('alex@example.com')).toBeOnTheScreen();
  expect(app.server.getCode('alex@example.com')).toMatch(/^\d{6}$/);
});

test('explains an incomplete address beside the field', async () => {
  await renderApp(await createTestApp({ session: 'signedOut' }));

  await fillField('Your email', 'alex@');
  await pressButton('Email me a code');

  expect(await screen.findByRole('alert', { name: /like name@example.com/ })).toBeOnTheScreen();
});

test('keeps the address when the phone is offline', async () => {
  await renderApp(await createTestApp({ session: 'signedOut', isAirplaneMode: true }));

  await fillField('Your email', 'alex@example.com');
  await pressButton('Email me a code');

  expect(await screen.findByRole('alert', { name: /connection/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('alex@example.com');
});

describe('after the session expired with an unsynced task', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    app.server.expireSessions();
    await app.seedRecords({ tasks: [buildTask()] });
    await app.services.sync.syncNow();
    await renderApp(app);
  });

  test('asks for a new sign-in with the address filled in', () => {
    expect(screen.getByRole('heading', { name: 'Please sign in again.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your email')).toHaveDisplayValue(TEST_EMAIL);
  });

  test('warns that another address loses the task', async () => {
    await fillField('Your email', 'other@example.com');
    await pressButton('Email me a code');

    expect(
      await screen.findByText(/1 change made as sam@example.com will be lost/),
    ).toBeOnTheScreen();
  });

  test('continues with another address once the user accepts the loss', async () => {
    await fillField('Your email', 'other@example.com');
    await pressButton('Email me a code');

    await pressButton('Switch anyway');

    expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
  });
});
