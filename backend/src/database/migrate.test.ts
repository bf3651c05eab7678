import { expect, test } from 'vitest';

import { createTestDatabase, listTables } from '../testing/testDatabase.js';
import { migrateDatabase } from './migrate.js';

test('two instances can migrate at the same time', async ({ onTestFinished }) => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  await Promise.all([migrateDatabase(database.url), migrateDatabase(database.url)]);

  expect(await listTables(database.url)).toContain('records');
});
