import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { expect } from 'vitest';

import { startDatabaseProxy } from '../testing/databaseProxy.js';
import { EMAIL, test as baseTest } from '../testing/fixtures.js';
import { buildEvent } from '../testing/recordBuilders.js';
import { holdLocks, queryDatabase } from '../testing/testDatabase.js';

const EVENT_PATH = `/events/${randomUUID()}`;
const UNAVAILABLE = { status: 503, code: 'service_unavailable' };

const test = baseTest
  .extend('proxy', ({ databaseUrl }) => startDatabaseProxy(databaseUrl))
  .extend('proxiedInstance', ({ proxy, startInstance }) =>
    startInstance({ variables: { DATABASE_URL: proxy.url } }),
  )
  .extend('proxiedUser', ({ user, proxiedInstance }) => user.connectTo(proxiedInstance));

test.for(['/health', '/sync'])(
  '%s gets 503 while the database is down',
  async (path, { proxy, proxiedUser }) => {
    proxy.options.isDown = true;
    proxy.cutConnections();

    expect(await proxiedUser.get(path)).toMatchObject(UNAVAILABLE);
  },
);

test('an instance that starts without the database recovers', async ({ proxy, startInstance }) => {
  proxy.options.isDown = true;
  const { anonymous } = await startInstance({ variables: { DATABASE_URL: proxy.url } });

  proxy.options.isDown = false;

  expect((await anonymous.get('/health')).status).toBe(200);
});

test('a write whose backend is terminated gets 503', async ({ user, databaseUrl }) => {
  const lock = await holdLocks(databaseUrl, 'select from users for update');
  const write = user.put(EVENT_PATH, buildEvent());
  await expect.poll(lock.countBlockedQueries).toBe(1);

  await queryDatabase(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );

  expect(await write).toMatchObject(UNAVAILABLE);
  await lock.release();
});

test('retrying a write whose result was lost stores one record', async ({ proxy, proxiedUser }) => {
  proxy.options.cutAfterText = 'INSERT 0 1';
  expect(await proxiedUser.put(EVENT_PATH, buildEvent())).toMatchObject(UNAVAILABLE);
  proxy.options.cutAfterText = '';

  await proxiedUser.put(EVENT_PATH, buildEvent());

  expect((await proxiedUser.get('/sync')).body.events).toMatchObject([buildEvent()]);
});

test.for(['begin', 'from "users"', 'commit'])(
  'a transaction that is cut at %s leaks no connection',
  async (text, { proxy, proxiedUser, proxiedInstance }) => {
    proxy.options.cutBeforeText = text;

    expect(await proxiedUser.get('/sync')).toMatchObject(UNAVAILABLE);

    const pool = proxiedInstance.dependencies.database.$client;
    expect(pool.totalCount).toBe(pool.idleCount);
  },
);

test('a sign-in that is cut keeps its code', async ({ proxy, proxiedUser, mailServer }) => {
  await proxiedUser.post('/auth/code', { email: EMAIL });
  const credentials = { email: EMAIL, code: mailServer.getLatestCode(EMAIL) };
  proxy.options.cutBeforeText = 'insert into "sessions"';
  expect(await proxiedUser.post('/auth/verify', credentials)).toMatchObject(UNAVAILABLE);

  proxy.options.cutBeforeText = '';

  expect((await proxiedUser.post('/auth/verify', credentials)).status).toBe(200);
});

test('an analysis survives a database restart', async ({
  proxy,
  proxiedUser,
  transcriber,
  logLines,
}) => {
  transcriber.pause();
  const upload = proxiedUser.upload(await proxiedUser.createCall());
  await transcriber.waitForRequests();

  proxy.options.isDown = true;
  proxy.cutConnections();
  await expect.poll(() => logLines.join()).toContain('Lease update failed');
  proxy.options.isDown = false;
  transcriber.resume();

  expect((await upload).status).toBe(200);
});

test('an analysis that cannot be stored leaves no audio and expires', async ({
  proxy,
  proxiedUser,
  temporaryDirectory,
  clock,
}) => {
  const callId = await proxiedUser.createCall();
  proxy.options.cutBeforeText = '"analyses"."job_id"';
  await proxiedUser.upload(callId);

  clock.advance({ seconds: 30 });

  expect(await readdir(temporaryDirectory)).toEqual([]);
  expect((await proxiedUser.get(`/calls/${callId}/analysis`)).code).toBe('analysis_not_found');
});
