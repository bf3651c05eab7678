import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildTask } from '../../../testing/recordBuilders';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/renderApp';
import { createTestApp, TEST_EMAIL, type TestAppOptions } from '../../../testing/testApp';
import { darkColors } from '../../theme/colors';

async function renderSettings(options: TestAppOptions = {}) {
  const app = await createTestApp(options);
  await renderApp(app, { tab: 'Settings' });
  return app;
}

function findSheetButton(sheetTitle: string, name: string) {
  return within(screen.getByLabelText(sheetTitle)).findByRole('button', { name });
}

describe('preferences', () => {
  test('Larger text enlarges the text', async () => {
    await renderSettings();

    await pressButton('Larger text');

    expect(await screen.findByText('110%')).toBeOnTheScreen();
  });

  test('a screen reader can adjust the text size slider', async () => {
    const { services } = await renderSettings();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await screen.findByRole('slider', { value: { now: 110 } });
    expect(await services.settings.getSettings()).toMatchObject({ textScale: 1.1 });
  });

  test('the dark theme applies at once', async () => {
    await renderSettings();

    await pressControl('radio', 'Dark');

    await waitFor(() => expect(screen.getByText('Theme')).toHaveStyle({ color: darkColors.text }));
  });

  test('the chosen theme is passed to the system', async () => {
    const { phone } = await renderSettings();

    await pressControl('radio', 'Dark');

    await waitFor(() => expect(phone.getState().appColorScheme).toBe('dark'));
  });

  test('changes the default reminder', async () => {
    const { services } = await renderSettings();

    await pressButton(/^Default reminder/);
    await pressControl('radio', '1 day before');

    await screen.findByRole('button', { name: /1 day before/ });
    expect(await services.settings.getSettings()).toMatchObject({ defaultReminderMin: 1440 });
  });

  test('shows the chosen recordings folder', async () => {
    const pickDirectory = async () => ({
      uri: 'content://directories/cube',
      name: 'Cube recorder',
    });
    await renderSettings({ prompts: { pickDirectory } });

    await pressButton(/^Recordings folder/);
    await pressButton('Choose a folder');

    expect(await screen.findByText('Cube recorder')).toBeOnTheScreen();
  });

  test('returns to finding recordings automatically', async () => {
    const { services } = await renderSettings();
    await services.settings.updateSettings({
      recordingDirectory: { uri: 'content://directories/cube', name: 'Cube' },
    });

    await pressButton(/Cube/);
    await pressButton('Find automatically');

    expect(await screen.findByText('Found automatically')).toBeOnTheScreen();
  });

  test('turns on details on the lock screen', async () => {
    const { services } = await renderSettings();

    await pressControl('switch', /Show details on lock screen/);

    await screen.findByRole('switch', { checked: true });
    expect(await services.settings.getSettings()).toMatchObject({ showsDetailsWhenLocked: true });
  });

  test('on iOS, offers no call settings', async () => {
    await renderSettings({ os: 'ios' });

    expect(screen.getByText('Default reminder')).toBeOnTheScreen();
    expect(screen.queryByText(/Recordings folder|Excluded numbers|lock screen/)).toBeNull();
  });
});

test('shows the address of the account', async () => {
  await renderSettings();

  expect(await screen.findByLabelText(TEST_EMAIL)).toBeOnTheScreen();
});

describe('signing out', () => {
  test('returns to Welcome', async () => {
    await renderSettings();

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(await findSheetButton('Sign out?', 'Sign out'));

    expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
  });

  test('warns about unsynced changes', async () => {
    const app = await renderSettings();
    app.phone.setAirplaneMode(true);
    await app.seedRecords({ tasks: [buildTask(), buildTask()] });

    await pressButton('Sign out');

    expect(await screen.findByText('2 changes not synced yet')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  const findDeleteButton = () => findSheetButton('Delete your account?', 'Delete account');

  test('is disabled until DELETE is typed', async () => {
    await renderSettings();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(await findDeleteButton()).toBeDisabled();
  });

  test('removes it from the server and returns to Welcome', async () => {
    const { server } = await renderSettings();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELETE ');
    fireEvent.press(await findDeleteButton());

    expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
    expect(server.getUser(TEST_EMAIL)).toBeUndefined();
  });

  test('says in the sheet that it needs a connection', async () => {
    const { phone } = await renderSettings();
    phone.setAirplaneMode(true);
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELETE');
    fireEvent.press(await findDeleteButton());

    expect(await screen.findByRole('alert', { name: /connection/ })).toBeOnTheScreen();
  });
});
