import { buildContact, buildTask, TEST_NOW } from '../../../testing/recordBuilders';
import { createTestApp, type TestApp } from '../../../testing/testApp';

const HOUR_MS = 3_600_000;
const TASK_ROUTE = /PUT \/tasks/;

const listServerTitles = (app: TestApp) =>
  app.server.listRecords(app.email, 'tasks').map(({ title }) => title);

/** Both devices hold the same synced task. */
async function createTwoDevices(tabletClockErrorMs = 0) {
  const phone = await createTestApp();
  const task = await phone.services.tasks.createTask(buildTask({ title: 'Original' }));
  await phone.services.sync.syncNow();
  const now = new Date(TEST_NOW.getTime() + tabletClockErrorMs);
  const tablet = await createTestApp({ server: phone.server, now });

  async function editOffline(app: TestApp, title: string) {
    await Promise.all([phone, tablet].map((device) => device.phone.advanceClock(2 * 60_000)));
    app.phone.setAirplaneMode(true);
    await app.services.tasks.updateTask(task.id, { title });
  }

  async function reconnect(...apps: TestApp[]) {
    for (const app of apps) {
      app.phone.setAirplaneMode(false);
      await app.services.sync.syncNow();
    }
  }

  return { phone, tablet, task, editOffline, reconnect };
}

describe('a push', () => {
  it('sends an offline edit on reconnection while the app is closed', async () => {
    const { phone, editOffline } = await createTwoDevices();
    await editOffline(phone, 'Edited');
    await phone.services.sync.syncNow();

    phone.phone.setAirplaneMode(false);
    await phone.phone.runDueWork();

    expect(listServerTitles(phone)).toEqual(['Edited']);
  });

  it('is repeated a minute after a server error', async () => {
    const app = await createTestApp();
    app.server.addFault({ errorCode: 'service_unavailable' });
    await app.services.tasks.createTask(buildTask());
    await app.services.sync.syncNow();

    app.server.clearFaults();
    await app.phone.advanceClock(60_000);

    expect(listServerTitles(app)).toHaveLength(1);
    expect(app.services.sync.getSyncStatus().errorMessage).toBeNull();
  });

  it('is repeated when the outage began before the edit', async () => {
    const app = await createTestApp();
    app.server.addFault({ errorCode: 'service_unavailable' });
    await app.services.sync.syncNow();
    await app.services.tasks.createTask(buildTask());
    await app.services.sync.syncNow();

    app.server.clearFaults();
    await app.phone.advanceClock(60_000);

    expect(listServerTitles(app)).toHaveLength(1);
  });

  it('keeps an edit that was made while it was in flight', async () => {
    const { phone, task } = await createTwoDevices();
    const onRequest = () => phone.services.tasks.updateTask(task.id, { title: 'Second edit' });
    phone.server.addFault({ route: TASK_ROUTE, count: 1, onRequest });

    await phone.services.tasks.updateTask(task.id, { title: 'First edit' });
    await phone.services.sync.syncNow();
    await phone.services.sync.syncNow();

    expect(listServerTitles(phone)).toEqual(['Second edit']);
  });

  it('creates no copy when its response was lost', async () => {
    const app = await createTestApp();
    await app.seedRecords({ tasks: [buildTask()] });
    app.server.addFault({ route: TASK_ROUTE, count: 1, dropsResponse: true });
    await app.services.sync.syncNow();

    await app.services.sync.syncNow();

    expect(listServerTitles(app)).toHaveLength(1);
    expect(await app.services.account.countUnsyncedChanges()).toBe(0);
  });

  it('shows why one record was refused, keeps it, and sends the others', async () => {
    const app = await createTestApp();
    const validTasks = Array.from({ length: 20 }, () => buildTask());
    await app.seedRecords({ tasks: [buildTask({ title: '' }), ...validTasks] });

    await app.services.sync.syncNow();

    expect(listServerTitles(app)).toHaveLength(20);
    expect(app.services.sync.getSyncStatus().errorMessage).toBe('The title must not be empty.');
    expect(await app.services.account.countUnsyncedChanges()).toBe(1);
  });

  it("does not send the recording's file URI", async () => {
    const app = await createTestApp();
    const httpAdapter = jest.spyOn(app.platform, 'httpAdapter');
    await app.restart();

    await app.completeCall();

    const bodies = httpAdapter.mock.calls.map(([config]) => config.data).join();
    expect(bodies).toContain('durationSec');
    expect(bodies).not.toContain('file:');
  });
});

describe('a pull', () => {
  it('takes one request when nothing changed', async () => {
    const { phone } = await createTwoDevices();
    phone.phone.requestLog.length = 0;

    await phone.services.runBackgroundSync();

    expect(phone.phone.requestLog).toEqual(['GET /sync']);
  });

  it('keeps an edit that was made while it was in flight', async () => {
    const { phone, tablet, task } = await createTwoDevices();
    await phone.services.tasks.updateTask(task.id, { title: 'Earlier edit' });
    await phone.services.sync.syncNow();
    await tablet.phone.advanceClock(5000);
    const onRequest = () => tablet.services.tasks.updateTask(task.id, { title: 'Later edit' });
    phone.server.addFault({ route: /GET \/sync/, count: 1, onRequest });

    await tablet.services.sync.syncNow();

    expect(await tablet.listRecords('tasks')).toMatchObject([{ title: 'Later edit' }]);
  });

  it('notifies screens only of the tables that changed', async () => {
    const { phone, tablet } = await createTwoDevices();
    await phone.seedRecords({ contacts: [buildContact()] });
    await phone.services.sync.syncNow();
    const topics = [];
    tablet.services.changes.subscribe((changedTopics) => topics.push(...changedTopics));

    await tablet.services.sync.syncNow();

    expect(topics.filter((topic) => topic !== 'sync')).toEqual(['contacts']);
  });

  it('runs on each push message', async () => {
    const { phone, tablet, task } = await createTwoDevices();
    const stop = tablet.services.start();
    await tablet.services.runBackgroundSync();
    await phone.services.tasks.deleteTask(task.id);
    await phone.services.sync.syncNow();
    const tasksChanged = new Promise((resolve) =>
      tablet.services.changes.subscribe((topics) => topics.includes('tasks') && resolve(null)),
    );

    tablet.phone.sendPushMessage();
    await tasksChanged.finally(stop);

    expect(await tablet.listRecords('tasks')).toEqual([]);
  });
});

describe('a conflict', () => {
  it.each([
    ['is right', 0],
    ['is 5 hours fast', 5 * HOUR_MS],
  ])("goes to the phone's later edit when the tablet's clock %s", async (_, clockErrorMs) => {
    const { phone, tablet, editOffline, reconnect } = await createTwoDevices(clockErrorMs);
    await editOffline(tablet, 'Earlier');
    await editOffline(phone, 'Later');

    await reconnect(phone, tablet);

    expect(await tablet.listRecords('tasks')).toMatchObject([{ title: 'Later' }]);
  });

  it("goes to the tablet's later edit when its clock is 5 hours slow", async () => {
    const { phone, tablet, editOffline, reconnect } = await createTwoDevices(-5 * HOUR_MS);
    await editOffline(phone, 'Earlier');
    await editOffline(tablet, 'Later');

    await reconnect(phone, tablet);

    expect(listServerTitles(phone)).toEqual(['Later']);
  });

  it('does not arise when the clock is set back just before an edit', async () => {
    const { tablet, task } = await createTwoDevices();
    tablet.phone.setClock(TEST_NOW.getTime() - 5 * HOUR_MS);

    await tablet.services.tasks.updateTask(task.id, { title: 'Edited' });
    await tablet.services.sync.syncNow();

    expect(listServerTitles(tablet)).toEqual(['Edited']);
  });

  it('loses neither of two numbers that two devices excluded offline', async () => {
    const { phone, tablet, reconnect } = await createTwoDevices();
    [phone, tablet].forEach((app) => app.phone.setAirplaneMode(true));
    await phone.services.settings.excludeNumber('202 555 0101');
    await tablet.services.settings.excludeNumber('202 555 0102');

    await reconnect(phone, tablet, phone);

    expect((await phone.services.settings.getSettings()).excludedNumbers).toEqual([
      '+12025550101',
      '+12025550102',
    ]);
  });
});
