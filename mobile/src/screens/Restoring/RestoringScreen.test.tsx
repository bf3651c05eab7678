import { screen } from '@testing-library/react-native';
import { buildTask, getInstant } from '../../../testing/recordBuilders';
import { pressButton, renderApp } from '../../../testing/renderApp';
import { createTestApp } from '../../../testing/testApp';

/** A signed-out phone, and an account with two tasks that arrive in separate pages. */
async function createSecondDevice() {
  const firstDevice = await createTestApp({ syncPageSize: 1 });
  const dueAt = getInstant(0, '15:00');
  await firstDevice.seedRecords({
    tasks: [buildTask({ dueAt }), buildTask({ title: 'Call the bank', dueAt })],
  });
  await firstDevice.services.sync.syncNow();
  return createTestApp({ server: firstDevice.server, session: 'signedOut' });
}

async function renderFailedRestore() {
  const app = await createSecondDevice();
  app.server.addFault({ route: /GET \/sync/, errorCode: 'internal_error' });
  await app.signIn();
  await renderApp(app);
  return app;
}

test('counts the records restored so far', async () => {
  const app = await createSecondDevice();
  let sendSecondPage;
  const secondPage = new Promise((resolve) => (sendSecondPage = resolve));
  app.server.addFault({ route: /GET \/sync/, count: 1 });
  app.server.addFault({ route: /GET \/sync/, onRequest: () => secondPage });
  await renderApp(app);

  const signIn = app.signIn();

  expect(await screen.findByRole('progressbar', { name: '1 item restored' })).toBeOnTheScreen();
  sendSecondPage();
  await signIn;
});

test('a failed restore opens Today with the data after a retry', async () => {
  const app = await renderFailedRestore();
  await app.services.runBackgroundSync();
  app.server.clearFaults();

  await pressButton('Try again');

  expect(await screen.findByText('Call the bank')).toBeOnTheScreen();
});

test('says that it waits for a connection', async () => {
  const app = await renderFailedRestore();

  app.phone.setAirplaneMode(true);

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('a paused restore can be left by signing out', async () => {
  const app = await renderFailedRestore();
  await app.services.runBackgroundSync();

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
});
