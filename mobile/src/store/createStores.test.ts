import { createTestApp } from '../../testing/testApp';
import { connectStores, createStores } from './createStores';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

let disconnect;
afterEach(() => disconnect());

test('signing out clears the query results', async () => {
  const { services, platform } = await createTestApp();
  const stores = await createStores(services, platform);
  disconnect = connectStores(stores, services, platform);
  stores.queries.getState().watch('tasks', ['tasks'], async () => 'tasks');

  await services.account.signOut();
  await flushPromises();

  expect(stores.queries.getState().results).toEqual({});
});

test('a slow read of the session does not replace a later one', async () => {
  const { services, platform } = await createTestApp();
  const stores = await createStores(services, platform);
  let finishSlowRead;
  const slowRead = new Promise((resolve) => (finishSlowRead = resolve));
  jest.spyOn(services.account, 'getSession').mockReturnValueOnce(slowRead);
  disconnect = connectStores(stores, services, platform);
  await services.account.finishSetup();
  await flushPromises();

  finishSlowRead({ status: 'restoring', restoredCount: 1 });
  await flushPromises();

  expect(stores.session.getState().status).toBe('signedIn');
});

test('returning to the foreground reads the clock format again', async () => {
  const { services, platform, phone } = await createTestApp();
  const stores = await createStores(services, platform);
  disconnect = connectStores(stores, services, platform);

  phone.store.setState({ locale: { ...platform.getLocale(), uses24HourClock: true } });
  phone.bringToForeground();

  expect(stores.locale.getState().uses24HourClock).toBe(true);
});
