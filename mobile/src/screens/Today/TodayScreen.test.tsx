import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { RecordChanges } from '../../domain/records';
import {
  buildCall,
  buildCallItem,
  buildEvent,
  buildTask,
  getInstant,
} from '../../../testing/recordBuilders';
import {
  pressButton,
  pressControl,
  renderApp,
  waitForTextToDisappear,
} from '../../../testing/renderApp';
import { createTestApp, type TestAppOptions } from '../../../testing/testApp';

async function renderToday(records: RecordChanges = {}, options: TestAppOptions = {}) {
  const app = await createTestApp(options);
  await app.seedRecords(records);
  await renderApp(app);
  return app;
}

describe('content', () => {
  test('says that no call has been analyzed yet', async () => {
    await renderToday();

    expect(await screen.findByText('No calls analyzed yet.')).toBeOnTheScreen();
    expect(screen.getByText('Make a call and it will appear here.')).toBeOnTheScreen();
  });

  test('the empty state opens the Phone app', async () => {
    const openDialer = jest.fn();
    await renderToday({}, { prompts: { openDialer } });

    await pressButton('Open Phone app');

    expect(openDialer).toHaveBeenCalledWith(undefined);
  });

  test('counts down to the next appointment', async () => {
    await renderToday({
      events: [buildEvent({ startAt: getInstant(0, '10:40'), location: '14 Alder Lane' })],
    });

    const name = 'Next, in 40 min, 10:40 AM, Viewing, 14 Alder Lane';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('the next appointment opens its editor', async () => {
    await renderToday({ events: [buildEvent({ startAt: getInstant(0, '14:00') })] });

    await pressButton(/^Next appointment/);

    expect(await screen.findByDisplayValue('Viewing')).toBeOnTheScreen();
  });

  test('follows the phone’s 24-hour clock', async () => {
    const locale = { languageTag: 'en-GB', phoneRegion: 'GB', uses24HourClock: true };

    await renderToday({ events: [buildEvent({ startAt: getInstant(0, '14:00') })] }, { locale });

    expect(await screen.findByText('14:00')).toBeOnTheScreen();
  });

  test('lists only the tasks that are overdue or due today', async () => {
    await renderToday({
      tasks: [
        buildTask({ title: 'Task for today', dueAt: getInstant(0, '23:30') }),
        buildTask({ title: 'Task for yesterday', dueAt: getInstant(-1, '09:00') }),
        buildTask({ title: 'Task for tomorrow', dueAt: getInstant(1, '00:00') }),
        buildTask({ title: 'Task for any day' }),
      ],
    });

    const titles = (await screen.findAllByText(/^Task for/)).map((title) => title.props.children);

    expect(titles).toEqual(['Task for yesterday', 'Task for today']);
  });

  test('a completed task leaves the list', async () => {
    const app = await renderToday({ tasks: [buildTask({ dueAt: getInstant(0, '15:00') })] });

    await pressControl('checkbox', /Send the quote/);

    await waitForTextToDisappear('Tasks due');
    expect(await app.listRecords('tasks')).toMatchObject([{ done: true }]);
  });

  test('shows the summaries of the 5 most recent calls', async () => {
    const calls = [1, 2, 3, 4, 5, 6].map((hour) =>
      buildCall({ startedAt: getInstant(0, `0${hour}:00`), summary: `Summary ${hour}` }),
    );

    await renderToday({ calls });

    expect(await screen.findAllByText(/^Summary \d/)).toHaveLength(5);
    expect(screen.queryByText('Summary 1')).toBeNull();
  });

  test('adds a pending suggestion to the calendar', async () => {
    const item = buildCallItem({ callId: 'call', outcome: 'suggested' });
    const app = await renderToday({ calls: [buildCall({ id: 'call', items: [item] })] });

    await pressButton(/^Add\b(?! an event)/);

    await waitForTextToDisappear('To confirm');
    expect(await app.listRecords('events')).toMatchObject([{ title: 'Viewing' }]);
  });

  test('shows the Processing chip while a call waits for its upload', async () => {
    const app = await renderToday();
    app.phone.setAirplaneMode(true);

    await app.completeCall();

    expect(await screen.findByRole('status', { name: 'Processing 1 call' })).toBeOnTheScreen();
  });

  test('says that a recent call’s upload is delayed', async () => {
    await renderToday({ calls: [buildCall({ status: 'uploading', attempts: 1 })] });

    expect(await screen.findByText('Upload delayed')).toBeOnTheScreen();
  });

  test('pulling down fetches another device’s changes', async () => {
    const { server, services } = await renderToday();
    await services.runBackgroundSync();
    const otherDevice = await createTestApp({ server });
    await otherDevice.seedRecords({ tasks: [buildTask({ dueAt: getInstant(0, '15:00') })] });
    await otherDevice.services.sync.syncNow();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Send the quote')).toBeOnTheScreen();
  });

  test('rolls over at midnight while it is open', async () => {
    const now = new Date(2027, 0, 12, 23, 59, 59);
    const app = await renderToday(
      { tasks: [buildTask({ dueAt: getInstant(1, '09:00') })] },
      { now },
    );
    await screen.findByText(/^Tuesday/);

    app.phone.setClock(new Date(2027, 0, 13));

    expect(await screen.findByText('Send the quote')).toBeOnTheScreen();
    expect(screen.getByText(/^Wednesday/)).toBeOnTheScreen();
  });

  test('on iOS, shows the notice and no Calls tab', async () => {
    await renderToday({}, { os: 'ios' });

    expect(await screen.findByText('Call features need Android')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Calls' })).toBeNull();
  });
});

describe('problems', () => {
  test('the setup banner opens the checklist', async () => {
    const permissions = { phone: true, recordings: false, notifications: true, overlay: true };
    await renderToday({}, { permissions });

    await pressButton(/Call analysis is paused/);

    expect(await screen.findByRole('heading', { name: 'Setup checklist' })).toBeOnTheScreen();
  });

  test('warns after 3 calls without a recording', async () => {
    const app = await renderToday();

    for (let count = 0; count < 3; count++) {
      await app.completeCall({ audio: null, durationSec: 20 });
      await app.phone.advanceClock(150_000);
    }

    expect(await screen.findByText('No recording found')).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const app = await renderToday();

    app.phone.setAirplaneMode(true);

    expect(await screen.findByRole('status', { name: /You’re offline/ })).toBeOnTheScreen();
  });

  test('the sync error banner retries', async () => {
    const app = await renderToday();
    app.server.addFault({ errorCode: 'internal_error' });
    await app.services.runBackgroundSync();
    await screen.findByText(/Couldn’t sync/);
    app.server.clearFaults();

    await pressButton(/Couldn’t sync/);

    await waitForTextToDisappear(/Couldn’t sync/);
    expect(app.services.sync.getSyncStatus().errorMessage).toBeNull();
  });

  test('a failed read can be retried', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await createTestApp();
    const listCalls = jest
      .spyOn(app.services.calls, 'listCalls')
      .mockRejectedValue(new Error('disk I/O error'));
    await renderApp(app);
    await screen.findByText('This didn’t load');
    listCalls.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('No calls analyzed yet.')).toBeOnTheScreen();
  });
});
