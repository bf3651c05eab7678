import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../testing/renderApp';
import { createTestApp, type TestAppOptions } from '../../../testing/testApp';

const withoutOverlay = { phone: true, recordings: true, notifications: true, overlay: false };

async function renderSetup(options: TestAppOptions = {}) {
  const app = await createTestApp({ session: 'needsSetup', ...options });
  await renderApp(app);
  return app;
}

test('counts the permissions that the phone has granted', async () => {
  await renderSetup({ permissions: withoutOverlay });

  expect(await screen.findByText('3 of 4')).toBeOnTheScreen();
});

test('Open settings requests the missing permission', async () => {
  await renderSetup({ permissions: withoutOverlay });

  await pressButton('Open settings: Display over other apps');

  expect(await screen.findByText('4 of 4')).toBeOnTheScreen();
});

test('notices a permission revoked while the app was in the background', async () => {
  const { phone } = await renderSetup();
  await screen.findByText('4 of 4');

  phone.setPermission('notifications', false);
  phone.bringToForeground();

  expect(await screen.findByText('3 of 4')).toBeOnTheScreen();
});

test('skipping opens Today with a banner for the missing step', async () => {
  await renderSetup({ permissions: withoutOverlay });

  await pressButton('Skip for now');

  expect(await screen.findByText('Finish setup: 1 step left')).toBeOnTheScreen();
});

test('Continue opens Today when everything is allowed', async () => {
  await renderSetup();

  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('says where the audio goes and that recording may need consent', async () => {
  await renderSetup();

  expect(await screen.findByText(/Audio goes to our server .* deleted there/)).toBeOnTheScreen();
  expect(screen.getByText(/may need the other person’s consent/)).toBeOnTheScreen();
});

test('confirms call recording after a recorded call', async () => {
  const app = await renderSetup();

  await app.completeCall();

  expect(await screen.findByText('Call recording is on')).toBeOnTheScreen();
});

test('reports call recording as off 10 minutes after a call without a file', async () => {
  const app = await renderSetup();

  await app.completeCall({ audio: null });
  await app.phone.advanceClock(11 * 60_000);
  app.phone.bringToForeground();

  expect(await screen.findByText('Call recording seems to be off')).toBeOnTheScreen();
});

test('explains a dialer that hides its recordings', async () => {
  await renderSetup({ dialer: { hidesRecordings: true, manufacturer: 'google' } });

  expect(await screen.findByText('Your Phone app hides its recordings')).toBeOnTheScreen();
});

test('opens the battery settings on a phone that limits background work', async () => {
  const openBatterySettings = jest.fn();
  await renderSetup({
    dialer: { hidesRecordings: false, manufacturer: 'xiaomi' },
    prompts: { openBatterySettings },
  });

  await pressButton('Open battery settings');

  expect(openBatterySettings).toHaveBeenCalledTimes(1);
});

test('on iOS, asks for notifications only', async () => {
  await renderSetup({ os: 'ios' });

  const buttons = await screen.findAllByRole('button', { name: /^Open settings/ });

  expect(buttons).toHaveLength(1);
  expect(buttons[0]).toHaveAccessibleName('Open settings: Notifications');
});
