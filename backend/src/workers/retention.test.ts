import { expect } from 'vitest';

import { EMAIL, test as baseTest } from '../testing/fixtures.js';
import { dumpRows } from '../testing/testDatabase.js';
import { runRetention } from './retention.js';

const test = baseTest.extend('listTablesAfter', async ({ user, instance, clock, databaseUrl }) => {
  await user.upload(await user.createCall());
  await user.post('/auth/code', { email: EMAIL });

  return async (duration) => {
    clock.advance(duration);
    await runRetention(instance.dependencies);
    return new Set((await dumpRows(databaseUrl)).map((row) => row.match(/^\w+/)[0]));
  };
});

test.for([
  { table: 'sign_in_codes', minutes: 10 },
  { table: 'rate_limits', minutes: 24 * 60 },
  { table: 'analyses', minutes: 7 * 24 * 60 },
  { table: 'sessions', minutes: 90 * 24 * 60 },
])('empties $table after $minutes minutes', async ({ table, minutes }, { listTablesAfter }) => {
  expect(await listTablesAfter({ minutes: minutes - 1 })).toContain(table);
  expect(await listTablesAfter({ minutes: 1 })).not.toContain(table);
});

test('keeps accounts and their records', async ({ listTablesAfter }) => {
  expect(await listTablesAfter({ years: 10 })).toEqual(new Set(['users', 'records']));
});
