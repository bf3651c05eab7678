import { captureConsole } from '../../testing/captureConsole';
import { createQueryStore } from './queryStore';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

afterEach(() => jest.restoreAllMocks());

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

test('a change reloads only the queries on its topic', async () => {
  const store = createQueryStore();
  const load = jest
    .fn()
    .mockResolvedValueOnce('old tasks')
    .mockResolvedValueOnce('old calls')
    .mockResolvedValue('new');
  store.getState().watch('tasks', ['tasks'], load);
  store.getState().watch('calls', ['calls'], load);

  store.getState().reloadTopics(['tasks']);
  await flushPromises();

  expect(store.getState().results).toEqual({
    tasks: { data: 'new' },
    calls: { data: 'old calls' },
  });
});

test('a slow load does not overwrite the result of a later one', async () => {
  const store = createQueryStore();
  const slowLoad = createDeferred();
  const load = jest.fn().mockReturnValueOnce(slowLoad.promise).mockResolvedValueOnce('new');
  store.getState().watch('tasks', ['tasks'], load);
  await store.getState().reload('tasks');

  slowLoad.resolve('old');
  await flushPromises();

  expect(store.getState().results.tasks).toEqual({ data: 'new' });
});

test('a failed load stores its error', async () => {
  const store = createQueryStore();
  const error = new Error('disk I/O error');
  jest.spyOn(console, 'warn').mockImplementation();

  store.getState().watch('tasks', ['tasks'], () => Promise.reject(error));
  await flushPromises();

  expect(store.getState().results.tasks).toEqual({ error });
});

test('a failed load is logged without its key or error message', async () => {
  const store = createQueryStore();
  const getLog = captureConsole();
  const error = new Error('Cannot search for Dana');

  store.getState().watch('["callGroups","Dana"]', ['calls'], () => Promise.reject(error));
  await flushPromises();

  expect(getLog()).toContain('Query on calls failed');
  expect(getLog()).not.toContain('Dana');
});

test('a result is kept while another watcher remains', async () => {
  const store = createQueryStore();
  const unwatch = store.getState().watch('tasks', ['tasks'], async () => 'tasks');
  store.getState().watch('tasks', ['tasks'], async () => 'tasks');
  await flushPromises();

  unwatch();

  expect(store.getState().results.tasks).toEqual({ data: 'tasks' });
});

test('a result is dropped with its last watcher', async () => {
  const store = createQueryStore();
  const unwatch = store.getState().watch('tasks', ['tasks'], async () => 'tasks');
  await flushPromises();

  unwatch();

  expect(store.getState().results).toEqual({});
});

test('a load that finishes after clear stores nothing', async () => {
  const store = createQueryStore();
  const slowLoad = createDeferred();
  store.getState().watch('tasks', ['tasks'], () => slowLoad.promise);

  store.getState().clear();
  slowLoad.resolve('tasks of the previous account');
  await flushPromises();

  expect(store.getState().results).toEqual({});
});
