import axios from 'axios';
import { startStubServer } from './startStubServer';

const email = 'alex@example.com';
const task = { title: 'Send the quote', updatedAt: '2026-03-09T10:00:00.000Z', deleted: false };

let server;
let api;

beforeEach(async () => {
  server = await startStubServer({ syncPageSize: 2 });
  api = axios.create({ baseURL: server.url });
  await api.post('/auth/code', { email });
  const { data } = await api.post('/auth/verify', { email, code: server.getCode(email) });
  api.defaults.headers.Authorization = `Bearer ${data.token}`;
});

afterEach(() => server.stop());

async function uploadAudio(fileName) {
  const startedAt = '2026-03-09T10:00:00.000Z';
  await api.put('/calls/1', { startedAt, updatedAt: startedAt, timeZone: 'Europe/London' });
  const body = new FormData();
  body.append('audio', new Blob(['audio']), fileName);
  return api.post('/calls/1/audio', body);
}

test('keeps the later of two edits', async () => {
  await api.put('/tasks/1', task);

  const olderEdit = { ...task, title: 'Older', updatedAt: '2026-03-08T10:00:00.000Z' };
  const { data } = await api.put('/tasks/1', olderEdit);

  expect(data.title).toBe(task.title);
});

test('keeps no content in a tombstone', async () => {
  const { data } = await api.put('/tasks/1', { ...task, deleted: true });

  expect(data).toMatchObject({ title: '', deleted: true });
});

test('continues a sync from its cursor', async () => {
  for (const id of ['1', '2', '3']) await api.put(`/tasks/${id}`, task);
  const { data: firstPage } = await api.get('/sync');

  const { data } = await api.get('/sync', { params: { since: firstPage.cursor } });

  expect(firstPage.hasMore).toBe(true);
  expect(data).toMatchObject({ hasMore: false, tasks: [{ id: '3' }] });
});

test('answers an upload with the queued analysis', async () => {
  server.queueAnalysis({ summary: 'Scripted.', items: [] });

  const { data } = await uploadAudio('call.m4a');

  expect(data).toEqual({ callId: '1', summary: 'Scripted.', items: [] });
});

test('resolves the canned analysis of a sample in the time zone of its call', async () => {
  const { data } = await uploadAudio('meeting-and-quote.m4a');

  expect(data.items[0]).toMatchObject({ kind: 'event', startAt: '2026-03-13T14:00:00+00:00' });
});

test('fails only as many requests as the fault states', async () => {
  server.addFault({ errorCode: 'internal_error', count: 1 });

  await expect(api.get('/sync')).rejects.toMatchObject({ status: 500 });
  await expect(api.get('/sync')).resolves.toMatchObject({ status: 200 });
});

test('commits a write whose response is dropped', async () => {
  server.addFault({ dropsResponse: true });

  await expect(api.put('/tasks/1', task)).rejects.toMatchObject({ code: 'ERR_NETWORK' });

  expect(server.listRecords(email, 'tasks')).toHaveLength(1);
});
