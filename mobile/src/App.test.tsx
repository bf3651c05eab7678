import { render, screen } from '@testing-library/react-native';
import { App } from './App';
import { captureConsole } from '../testing/captureConsole';
import { buildEvent, buildTask } from '../testing/recordBuilders';
import { fillField, pressButton, renderApp } from '../testing/renderApp';
import { createTestApp } from '../testing/testApp';

afterEach(() => jest.restoreAllMocks());

describe('links', () => {
  test('the link that launched the app opens its record', async () => {
    const app = await createTestApp({ initialLink: 'ringnote://tasks/quote' });
    await app.seedRecords({ tasks: [buildTask({ id: 'quote' })] });

    await renderApp(app);

    expect(await screen.findByDisplayValue('Send the quote')).toBeOnTheScreen();
  });

  test('a link that arrives after the session expired opens after sign-in', async () => {
    const app = await createTestApp();
    app.server.expireSessions();
    await app.seedRecords({ tasks: [buildTask({ id: 'quote' })] });
    await app.services.sync.syncNow();
    await renderApp(app, { link: 'ringnote://tasks/quote' });

    await app.signIn();

    expect(await screen.findByDisplayValue('Send the quote')).toBeOnTheScreen();
  });

  test('the widget’s link opens Today from another tab', async () => {
    const app = await createTestApp();
    await renderApp(app, { tab: 'Settings' });

    app.phone.openLink('ringnote://today');

    expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  test('a link keeps the edits of an open editor', async () => {
    const app = await createTestApp();
    await app.seedRecords({
      events: [buildEvent({ id: 'first' }), buildEvent({ id: 'second', title: 'Valuation' })],
    });
    await renderApp(app, { link: 'ringnote://events/first' });
    await fillField('Title', 'Edited viewing');

    app.phone.openLink('ringnote://events/second');
    await screen.findByDisplayValue('Valuation');
    await pressButton('Close');

    expect(await screen.findByDisplayValue('Edited viewing')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  test('a failed start can be retried', async () => {
    const { platform, services } = await createTestApp();
    const loadServices = jest
      .fn()
      .mockRejectedValueOnce(new Error('database is locked'))
      .mockResolvedValue(services);
    render(<App platform={platform} loadServices={loadServices} />);

    await pressButton('Restart Ringnote');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a failed start is logged without the error message', async () => {
    const { platform } = await createTestApp();
    const getLog = captureConsole();
    const loadServices = () => Promise.reject(new Error('Cannot parse secret-token'));

    render(<App platform={platform} loadServices={loadServices} />);
    await screen.findByRole('button', { name: 'Restart Ringnote' });

    expect(getLog()).toContain('The app could not start');
    expect(getLog()).not.toContain('secret-token');
  });

  test('a restart after a crash opens Today, not the link that crashed', async () => {
    const app = await createTestApp({ initialLink: 'ringnote://events/corrupt' });
    const corruptEvent = {
      ...buildEvent({ id: 'corrupt' }),
      get title() {
        throw new Error('Corrupt event');
      },
    };
    jest.spyOn(app.services.events, 'getEvent').mockResolvedValue(corruptEvent);
    await renderApp(app);

    await pressButton('Restart Ringnote');

    expect(await screen.findByText('No calls analyzed yet.')).toBeOnTheScreen();
  });
});
