import { createTestApp } from '../../testing/testApp';

it("syncs the account's settings and keeps the device's own", async () => {
  const app = await createTestApp();
  await app.services.settings.updateSettings({
    textScale: 1.5,
    defaultReminderMin: null,
    theme: 'dark',
  });
  await app.services.sync.syncNow();

  const tablet = await createTestApp({ server: app.server });

  expect(await tablet.services.settings.getSettings()).toMatchObject({
    textScale: 1.5,
    defaultReminderMin: null,
    theme: 'auto',
  });
});

it('stores a number once however it is typed', async () => {
  const { settings } = (await createTestApp()).services;

  await settings.excludeNumber('(202) 555-0101');
  await settings.excludeNumber('+1 202 555 0101');

  expect((await settings.getSettings()).excludedNumbers).toEqual(['+12025550101']);
});

it('keeps a change that was made while the settings were being pushed', async () => {
  const { services, server, email } = await createTestApp();
  const onRequest = () => services.settings.updateSettings({ textScale: 1.4 });
  server.addFault({ route: /PUT \/account/, count: 1, onRequest });

  await services.settings.updateSettings({ textScale: 1.2 });
  await services.sync.syncNow();
  await services.sync.syncNow();

  expect(server.getUser(email).textScale).toBe(1.4);
});
