import axios from 'axios';
import { createSimulatedPhone } from './createSimulatedPhone';

const now = new Date('2026-03-09T10:00:00Z');
const minuteMs = 60_000;
const reminder = { id: 'r', title: 'Viewing', body: 'In 10 min', link: 'ringnote://today' };

const createPhone = () => createSimulatedPhone({ apiUrl: 'http://api.invalid', now });

test('binds the parameters of a SELECT as text, as Android does', async () => {
  const { platform } = await createPhone();

  const rows = await platform.database.query('SELECT typeof(?) AS type', [1]);

  expect(rows).toEqual([{ type: 'text' }]);
});

test.each([
  'INSERT INTO t VALUES (1) ON CONFLICT (id) DO NOTHING',
  'DELETE FROM t RETURNING id',
  'SELECT row_number() OVER (ORDER BY id) FROM t',
  'SELECT id FROM t ORDER BY id NULLS LAST',
  'DELETE FROM t; DELETE FROM t',
])('rejects syntax that Android 7 lacks: %s', async (sql) => {
  const { platform } = await createPhone();

  await expect(platform.database.executeBatch([{ sql }])).rejects.toThrow('does not support');
});

test('rolls a batch back when one statement fails', async () => {
  const { database } = (await createPhone()).platform;
  await database.executeBatch([{ sql: 'CREATE TABLE t (id INTEGER PRIMARY KEY)' }]);
  const insert = { sql: 'INSERT INTO t VALUES (1)' };

  await expect(database.executeBatch([insert, insert])).rejects.toThrow('UNIQUE');

  expect(await database.query('SELECT id FROM t')).toEqual([]);
});

test('fails requests in airplane mode', async () => {
  const phone = await createPhone();
  phone.setAirplaneMode(true);

  const request = axios.get('/health', { adapter: phone.platform.httpAdapter });

  await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('shows a scheduled notification when the clock reaches its time', async () => {
  const phone = await createPhone();
  await phone.platform.notifications.schedule({ ...reminder, fireAtMs: +now + 5 * minuteMs });

  await phone.advanceClock(5 * minuteMs);

  expect(phone.getState().shownNotifications).toEqual([reminder]);
});

test('runs scheduled work at its due time while the clock advances past it', async () => {
  const phone = await createPhone();
  const runTimes = [];
  phone.setBackgroundTask(async () => void runTimes.push(+phone.platform.clock.now()));
  const { backgroundScheduler } = phone.platform.telephony;
  await backgroundScheduler.scheduleRun(+now + minuteMs, { requiresNetwork: true });

  await phone.advanceClock(10 * minuteMs);

  expect(runTimes).toEqual([+now + minuteMs]);
});

test('writes the recording when the call ends', async () => {
  const phone = await createPhone();

  await phone.completeCall({ number: '+12025550101', durationSec: 55 });

  expect(await phone.platform.telephony.recordings.listFiles(null, 0)).toMatchObject([
    { name: expect.stringContaining('+12025550101'), modifiedAtMs: +now + minuteMs },
  ]);
});
