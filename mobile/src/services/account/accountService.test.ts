import { runUntilKilled } from '../../../testing/killablePlatform';
import {
  buildCall,
  buildEvent,
  buildTask,
  QUOTE_ITEM,
  VIEWING_ITEM,
} from '../../../testing/recordBuilders';
import { createTestApp, stopTestApps, TEST_EMAIL, type TestApp } from '../../../testing/testApp';

const AUDIO_ROUTE = /POST .*\/audio/;

const NOTHING_STORED = {
  rows: [],
  token: null,
  pushToken: null,
  keyValues: {},
  callerSnapshots: {},
  widgetSnapshot: null,
  shownNotifications: [],
  scheduledNotifications: [],
  scheduledRuns: [],
  periodicRunDueAtMs: null,
};

async function readStoredState({ platform, phone }: TestApp) {
  const tables = await platform.database.query<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'migrations'`,
  );
  const rows = await Promise.all(
    tables.map(({ name }) => platform.database.query(`SELECT * FROM ${name}`)),
  );
  const state = { ...phone.getState(), rows: rows.flat() };
  return Object.fromEntries(Object.keys(NOTHING_STORED).map((key) => [key, state[key]]));
}

async function createAppWithData() {
  const app = await createTestApp();
  await app.services.settings.updateSettings({ showsDetailsWhenLocked: true });
  await app.completeCall({ items: [VIEWING_ITEM, QUOTE_ITEM] });
  return app;
}

describe('signing in', () => {
  it('opens Setup for a new account', async () => {
    const app = await createTestApp({ session: 'signedOut' });

    await app.signIn();

    expect(await app.services.account.getSession()).toMatchObject({
      status: 'signedIn',
      needsSetup: true,
    });
  });

  it("rejects a wrong code with the server's message", async () => {
    const { services, server } = await createTestApp({ session: 'signedOut' });
    await services.account.requestCode(TEST_EMAIL);
    const wrongCode = server.getCode(TEST_EMAIL) === '000000' ? '111111' : '000000';

    await expect(services.account.verifyCode(TEST_EMAIL, wrongCode)).rejects.toThrow('not right');
  });

  it('asks to check the connection while offline', async () => {
    const { services } = await createTestApp({ session: 'signedOut', isAirplaneMode: true });

    await expect(services.account.requestCode(TEST_EMAIL)).rejects.toThrow('Check your connection');
  });

  it('sends the push token to the server', async () => {
    const { server, phone } = await createTestApp();

    expect(server.getUser(TEST_EMAIL).pushToken).toEqual(expect.any(String));
    expect(server.getUser(TEST_EMAIL).pushToken).toBe(phone.getState().pushToken);
  });

  it('clears a token that outlived an earlier installation', async () => {
    const { phone } = await createTestApp({
      session: 'signedOut',
      os: 'ios',
      token: 'earlier-token',
    });

    expect(phone.getState().token).toBeNull();
  });
});

describe('restoring an account', () => {
  async function createNewDevice() {
    const first = await createTestApp({ syncPageSize: 2 });
    await first.seedRecords({
      calls: [buildCall()],
      events: [buildEvent()],
      tasks: [buildTask(), buildTask(), buildTask()],
    });
    await first.services.sync.syncNow();
    return { first, second: await createTestApp({ server: first.server, session: 'signedOut' }) };
  }

  it('brings back every record and skips Setup', async () => {
    const { first, second } = await createNewDevice();

    await second.signIn();

    for (const name of ['calls', 'events', 'tasks'] as const) {
      expect(await second.listRecords(name)).toEqual(await first.listRecords(name));
    }
    expect(await second.services.account.getSession()).toMatchObject({ needsSetup: false });
  });

  it('reports its progress', async () => {
    const { second } = await createNewDevice();
    const sessions = [];
    const onRequest = async () => void sessions.push(await second.services.account.getSession());
    second.server.addFault({ route: /GET \/sync/, onRequest });

    await second.signIn();

    expect(sessions).toEqual(
      [0, 2, 4].map((restoredCount) => ({ status: 'restoring', restoredCount })),
    );
  });

  it('resumes after a failure and a restart', async () => {
    const { second } = await createNewDevice();
    second.server.addFault({ route: /GET \/sync/, count: 1 });
    second.server.addFault({ route: /GET \/sync/, count: 1, errorCode: 'internal_error' });
    await second.signIn();

    await second.restart();
    await second.phone.advanceClock(60_000);

    expect(await second.listRecords('tasks')).toHaveLength(3);
    expect((await second.services.account.getSession()).status).toBe('signedIn');
  });
});

describe('an expired session', () => {
  async function createExpiredApp() {
    const app = await createTestApp();
    app.server.expireSessions();
    await app.services.tasks.createTask(buildTask());
    await app.services.sync.syncNow();
    return app;
  }

  it('asks for a sign-in, also with a notification', async () => {
    const { services, phone } = await createExpiredApp();

    expect(await services.account.getSession()).toEqual({ status: 'expired', email: TEST_EMAIL });
    expect(phone.getState().shownNotifications).toMatchObject([{ title: 'Sign in again' }]);
  });

  it('keeps local edits for the same user', async () => {
    const app = await createExpiredApp();

    await app.signIn();

    expect(app.server.listRecords(TEST_EMAIL, 'tasks')).toHaveLength(1);
  });

  it('gives none of them to another user', async () => {
    const app = await createExpiredApp();

    await app.signIn('other@example.com');

    expect(await app.listRecords('tasks')).toEqual([]);
    expect(app.server.listRecords('other@example.com', 'tasks')).toEqual([]);
  });
});

describe('signing out', () => {
  it('leaves nothing on the phone, also offline', async () => {
    const app = await createAppWithData();
    app.phone.setAirplaneMode(true);

    await app.services.account.signOut();

    expect(await readStoredState(app)).toEqual(NOTHING_STORED);
  });

  it('revokes the token and removes the push token', async () => {
    const app = await createTestApp();

    await app.services.account.signOut();

    expect(app.phone.requestLog).toContain('POST /auth/sign-out');
    expect(app.server.getUser(TEST_EMAIL).pushToken).toBeNull();
  });

  it('fails the calls that no device can upload any more', async () => {
    const app = await createTestApp();
    app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'internal_error' });
    await app.completeCall();

    await app.services.account.signOut();

    expect(app.server.listRecords(TEST_EMAIL, 'calls')).toMatchObject([{ status: 'failed' }]);
  });

  it('counts a queued call among the changes that it would lose', async () => {
    const app = await createTestApp();
    app.server.addFault({ route: AUDIO_ROUTE, errorCode: 'internal_error' });
    await app.completeCall();

    expect(await app.services.account.countUnsyncedChanges()).toBe(1);
  });

  it('is completed or not begun wherever the app is killed', async () => {
    let wasKilled = true;
    for (let effectCount = 0; wasKilled; effectCount += 1) {
      const app = await createAppWithData();

      wasKilled = await runUntilKilled(app.platform, effectCount, ({ account }) =>
        account.signOut(),
      );
      await app.restart();

      if ((await app.services.account.getSession()).status === 'signedIn') {
        expect(await app.listRecords('events')).toHaveLength(1);
      } else {
        expect(await readStoredState(app)).toEqual(NOTHING_STORED);
      }
      await stopTestApps();
    }
  }, 300_000);
});

describe.each(['signOut', 'deleteAccount'] as const)('%s', (method) => {
  it.each([
    ['a push', /PUT \/contacts/],
    ['a pull', /GET \/sync/],
    ['an upload', AUDIO_ROUTE],
  ])('leaves nothing on the phone during %s', async (_, route) => {
    const app = await createTestApp();
    let sessionEnded;
    app.server.addFault({
      route,
      count: 1,
      onRequest: () => (sessionEnded = app.services.account[method]()),
    });

    await app.completeCall({ items: [VIEWING_ITEM] });
    await sessionEnded;
    await app.services.runBackgroundSync();

    expect(await readStoredState(app)).toEqual(NOTHING_STORED);
  });
});

describe('deleting the account', () => {
  it('leaves an empty account for the next sign-in', async () => {
    const app = await createAppWithData();
    await app.services.account.deleteAccount();

    await app.signIn();

    expect(await app.listRecords('calls')).toEqual([]);
    expect(await app.services.account.getSession()).toMatchObject({ needsSetup: true });
  });

  it('succeeds when the response was lost', async () => {
    const app = await createAppWithData();
    app.server.addFault({ route: /DELETE/, dropsResponse: true });

    await app.services.account.deleteAccount();

    expect(await readStoredState(app)).toEqual(NOTHING_STORED);
  });

  it('keeps the data and reports the failure while offline', async () => {
    const app = await createAppWithData();
    app.phone.setAirplaneMode(true);

    await expect(app.services.account.deleteAccount()).rejects.toThrow('Check your connection');

    expect(await app.listRecords('events')).toHaveLength(1);
  });

  it('makes another device clear its data and upload nothing', async () => {
    const app = await createTestApp();
    const other = await createTestApp({ server: app.server });
    await app.services.account.deleteAccount();

    await other.completeCall();

    expect(other.phone.requestLog.join()).not.toContain('audio');
    expect(await readStoredState(other)).toEqual(NOTHING_STORED);
  });
});
