import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { EMAIL, test } from './testing/fixtures.js';
import { buildContact } from './testing/recordBuilders.js';
import { queryDatabase } from './testing/testDatabase.js';

test('a request is logged with its ID, route and status', async ({ user, logLines }) => {
  const { headers } = await user.put(`/contacts/${randomUUID()}`, buildContact());

  expect(JSON.parse(logLines.at(-1))).toMatchObject({
    requestId: headers.get('X-Request-Id'),
    route: '/contacts/:id',
    status: 200,
  });
});

test('no code, token, number or call content is logged', async ({ user, mailServer, logLines }) => {
  const contactId = randomUUID();
  await user.put(`/contacts/${contactId}`, buildContact({ displayName: 'Priya' }));
  await user.upload(await user.createCall({ contactId }), 'Send the invoice by Friday.');
  await user.get('/unknown/+14155550123?number=+14155550123');

  const log = logLines.join('').replace(/"(time|pid|requestId|jobId|hostname)":[^,]+/g, '');

  const code = mailServer.getLatestCode(EMAIL);
  for (const secret of [EMAIL, code, user.token, contactId, '4155550123', 'Priya', 'invoice']) {
    expect(log).not.toContain(secret);
  }
});

test('an SMTP error is logged without the recipient', async ({
  anonymous,
  mailServer,
  logLines,
}) => {
  mailServer.options.isRejecting = true;

  await anonymous.post('/auth/code', { email: EMAIL });

  expect(logLines.join()).toContain('EENVELOPE');
  expect(logLines.join()).not.toContain(EMAIL);
});

test('an analysis error is logged without its message', async ({ user, transcriber, logLines }) => {
  transcriber.error = new RangeError('Cannot parse:\n    at the café');

  await user.upload(await user.createCall());

  expect(logLines.join()).toContain('RangeError');
  expect(logLines.join()).not.toContain('café');
});

test('a query error is logged without its parameters', async ({
  signIn,
  databaseUrl,
  logLines,
  onTestFinished,
}) => {
  await queryDatabase(databaseUrl, 'alter table users add constraint reject_all check (false)');
  onTestFinished(() => queryDatabase(databaseUrl, 'alter table users drop constraint reject_all'));

  await expect(signIn()).rejects.toThrow('status 500');

  expect(logLines.join()).toContain('"code":"23514"');
  expect(logLines.join()).not.toContain(EMAIL);
});
