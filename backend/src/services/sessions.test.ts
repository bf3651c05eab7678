import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { ApiClient } from '../testing/apiClient.js';
import { test } from '../testing/fixtures.js';
import { dumpRows } from '../testing/testDatabase.js';
import { authenticateToken } from './sessions.js';

test('several devices stay signed in', async ({ user, signIn }) => {
  await signIn();

  expect((await user.get('/sync')).status).toBe(200);
});

test('signing out revokes the token on every instance', async ({ user, startInstance }) => {
  await user.connectTo(await startInstance()).post('/auth/sign-out');

  expect(await user.get('/sync')).toMatchObject({ status: 401, code: 'session_expired' });
});

test('signing out leaves other devices signed in', async ({ user, signIn }) => {
  const secondDevice = await signIn();

  await user.post('/auth/sign-out');

  expect((await secondDevice.get('/sync')).status).toBe(200);
});

test('a session expires after 90 days without use', async ({ user, clock }) => {
  clock.advance({ hours: 90 * 24 });

  expect(await user.get('/sync')).toMatchObject({ status: 401, code: 'session_expired' });
});

test('use extends a session', async ({ user, clock }) => {
  clock.advance({ days: 60 });
  await user.get('/sync');
  clock.advance({ days: 60 });

  expect((await user.get('/sync')).status).toBe(200);
});

test('the database does not hold the token', async ({ user, databaseUrl }) => {
  const [, secret] = user.token.split('.');

  expect((await dumpRows(databaseUrl)).join()).not.toContain(secret);
});

test('a token with an altered user ID is not reported as a deleted account', async ({ user }) => {
  const alteredToken = user.token.replace(/^[^.]+/, randomUUID());

  const response = await new ApiClient(user.baseUrl, alteredToken).get('/sync');

  expect(response.code).toBe('session_expired');
});

test('an instance with another SECRET_KEY makes no device clear its data', async ({
  user,
  startInstance,
}) => {
  const instance = await startInstance({ variables: { SECRET_KEY: 'f'.repeat(64) } });

  expect((await user.connectTo(instance).get('/sync')).code).toBe('session_expired');
});

test('tokens that are checked in one batch each get their own result', async ({
  user,
  otherUser,
  instance,
}) => {
  const tokens = [otherUser.token, 'unknown', user.token];

  const results = await Promise.allSettled(
    tokens.map((token) => authenticateToken(instance.dependencies, token)),
  );

  expect(results).toMatchObject([
    { value: { userId: (await otherUser.get('/sync')).body.user.id } },
    { reason: { code: 'session_expired' } },
    { value: { userId: (await user.get('/sync')).body.user.id } },
  ]);
});
