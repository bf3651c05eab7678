import { createTestApp, DANA } from '../../testing/testApp';

it('finds the contact of an earlier call by a typed number, and keeps its name', async () => {
  const app = await createTestApp();
  await app.completeCall();

  await app.services.contacts.findOrCreateContact('(202) 555-0101', 'Someone else');

  expect(await app.listRecords('contacts')).toMatchObject([{ displayName: DANA.name }]);
});

it('keeps a new name from another device when this one records a call offline', async () => {
  const app = await createTestApp();
  const { id } = await app.services.contacts.findOrCreateContact(DANA.number);
  await app.services.sync.syncNow();
  const tablet = await createTestApp({ server: app.server });
  await tablet.phone.advanceClock(5000);
  app.phone.setAirplaneMode(true);
  await tablet.services.contacts.renameContact(id, 'Dana (buyer)');
  await tablet.services.sync.syncNow();
  await app.completeCall();

  app.phone.setAirplaneMode(false);
  await app.services.sync.syncNow();

  expect(await app.listRecords('contacts')).toMatchObject([{ displayName: 'Dana (buyer)' }]);
});

it("keeps the name of another device's new contact when this one records its first call", async () => {
  const app = await createTestApp();
  const tablet = await createTestApp({ server: app.server });
  await tablet.services.contacts.findOrCreateContact(DANA.number, 'Dana (buyer)');
  await tablet.services.sync.syncNow();

  await app.completeCall();

  expect(await app.listRecords('contacts')).toMatchObject([{ displayName: 'Dana (buyer)' }]);
});
